export { PlacesScreen as default } from "~/components/places/places-screen";
