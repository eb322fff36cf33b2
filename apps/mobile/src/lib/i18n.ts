import { isOneOf, type Language, LANGUAGES, type Profile } from "@allergy-diary/domain";
import { appResources } from "@allergy-diary/locales";
import { localeFor } from "@allergy-diary/locales/formats";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { useConventionsStore } from "~/stores/conventions-store";

export const deviceLanguage =
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => isOneOf(LANGUAGES, code)) ?? "en";

/** The locale that writes a language with the phone's date order and clock. */
export const localeOf = (language: Language) => localeFor(language, useConventionsStore.getState());

/** The units chosen in Settings, or else the phone's. */
export const unitsOf = (profile: Pick<Profile, "units">) => profile.units ?? useConventionsStore.getState().units;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: appResources,
  lng: deviceLanguage,
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React shows text as text.
  interpolation: { escapeValue: false },
});
