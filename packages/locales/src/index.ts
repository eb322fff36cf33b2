import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { pt } from "./pt";
import { ru } from "./ru";

/** The app's texts. The report's and the briefs' own texts have their own entry points, so the app starts without them. */
export const appResources = { en, es, pt, fr, de, ru };

/** Each language in its own words. */
export const LANGUAGE_NAMES = {
  en: "English",
  es: "Español",
  pt: "Português",
  fr: "Français",
  de: "Deutsch",
  ru: "Русский",
};
