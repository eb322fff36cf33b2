import { type Place, placeToLink } from "@allergy-diary/domain/places";
import { router } from "expo-router";

export const openPlace = (place: Place) => router.navigate({ pathname: "/place", params: placeToLink(place) });
