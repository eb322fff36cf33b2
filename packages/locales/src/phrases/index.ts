import { createInstance } from "i18next";
import deCommon from "../de/common.json";
import de from "../de/phrases.json";
import enCommon from "../en/common.json";
import en from "../en/phrases.json";
import esCommon from "../es/common.json";
import es from "../es/phrases.json";
import frCommon from "../fr/common.json";
import fr from "../fr/phrases.json";
import ptCommon from "../pt/common.json";
import pt from "../pt/phrases.json";
import ruCommon from "../ru/common.json";
import ru from "../ru/phrases.json";

const resources = {
  en: { phrases: en, common: enCommon },
  es: { phrases: es, common: esCommon },
  pt: { phrases: pt, common: ptCommon },
  fr: { phrases: fr, common: frCommon },
  de: { phrases: de, common: deCommon },
  ru: { phrases: ru, common: ruCommon },
};

const i18n = createInstance({
  resources,
  defaultNS: "phrases",
  interpolation: { escapeValue: false },
  initAsync: false,
});
void i18n.init();

export type Say = (key: string, values?: Record<string, string>) => string;

/** The sentences that the backend builds briefs from. */
export const phrasesIn =
  (language: keyof typeof resources): Say =>
  (key, values) =>
    String(i18n.t(key as never, { lng: language, replace: values }));
