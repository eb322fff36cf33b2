export { PlaceScreen as default } from "~/components/places/place-screen";
