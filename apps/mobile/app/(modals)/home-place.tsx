export { HomePlaceSheet as default } from "~/components/places/home-place-sheet";
