import type { UnitSystem } from "@allergy-diary/domain";
import { habitsOf } from "@allergy-diary/locales/formats";
import { getCalendars, getLocales } from "expo-localization";
import { create } from "zustand";

function readConventions() {
  const [{ languageCode, regionCode, measurementSystem }] = getLocales();
  // A browser states no measurement system.
  const units: UnitSystem = (measurementSystem ?? regionCode?.toLowerCase()) === "us" ? "us" : "metric";
  return { ...habitsOf(languageCode, regionCode, getCalendars()[0].uses24hourClock), units };
}

/** The phone's own date order, clock and units. */
export const useConventionsStore = create(readConventions);

/** They can be changed in the phone's settings while the app is in the background. */
export const rereadConventions = () => useConventionsStore.setState(readConventions());
