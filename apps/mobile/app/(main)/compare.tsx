export { CompareScreen as default } from "~/components/places/compare-screen";
