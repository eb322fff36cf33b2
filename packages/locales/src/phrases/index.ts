import { createInstance } from "i18next";
import de from "../de/phrases.json";
import en from "../en/phrases.json";
import es from "../es/phrases.json";
import fr from "../fr/phrases.json";
import pt from "../pt/phrases.json";
import ru from "../ru/phrases.json";

const phrases = { en, es, pt, fr, de, ru };

const i18n = createInstance({
  resources: Object.fromEntries(Object.entries(phrases).map(([language, translation]) => [language, { translation }])),
  interpolation: { escapeValue: false },
  initAsync: false,
});
void i18n.init();

export type Say = (key: string, values?: Record<string, string | number>) => string;

/** The sentences that the backend builds briefs from. */
export const phrasesIn =
  (language: keyof typeof phrases): Say =>
  (key, values) =>
    String(i18n.t(key as never, { lng: language, replace: values }));
