export { RemediesScreen as default } from "~/components/remedies/remedies-screen";
