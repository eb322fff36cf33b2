import { isOneOf, type Language, LANGUAGES } from "@allergy-diary/domain";
import { appResources } from "@allergy-diary/locales";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

const deviceLocales = getLocales();

export const deviceLanguage =
  deviceLocales.map(({ languageCode }) => languageCode).find((code) => isOneOf(LANGUAGES, code)) ?? "en";

/** The language with the device's region, if it has one for it, so that English in Britain writes "6 Jan". */
export function localeOf(language: Language) {
  const region = deviceLocales.find(({ languageCode }) => languageCode === language)?.regionCode;
  return region ? `${language}-${region}` : language;
}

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
