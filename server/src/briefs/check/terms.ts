import { type Language, LANGUAGES } from "@allergy-diary/domain";
import { PLACEHOLDER } from "@allergy-diary/domain/brief";
import { MEANINGS, type Patterns } from "./lexicon";

const wordPattern = (source: string) => `(?<!\\p{L})(?:${source.replaceAll("$", "(?!\\p{L})")})`;

function forEachLanguage(sourceIn: (language: Language) => string, flags: string) {
  const entries = LANGUAGES.map((language) => [language, new RegExp(sourceIn(language), flags)]);
  return Object.fromEntries(entries) as Record<Language, RegExp>;
}

export function finderOf(patterns: Patterns) {
  const compiled = forEachLanguage((language) => wordPattern(patterns[language]), "iu");
  return (text: string, language: Language) => compiled[language].test(text);
}

const TERMS = forEachLanguage(
  (language) =>
    [
      `["“„«]\\s*(?<quoted>[^"“”„«»]+?)\\s*["“”»]`,
      `(?<placeholder>${PLACEHOLDER.source})`,
      "(?<number>\\d+(?:[.,]\\d+)?)",
      ...Object.entries(MEANINGS).map(([name, patterns]) => `(?<${name}>${wordPattern(patterns[language])})`),
    ].join("|"),
  "giu",
);

/** A number, a tag in quotation marks, or the name of a meaning. */
export type Term = number | string;

/** What a text says, in order: "Grass pollen is high, at 7,0" gives `grass`, `high`, 7. */
export function termsOf(text: string, language: Language): Term[] {
  return [...text.matchAll(TERMS[language])].map(({ groups = {} }) => {
    const tag = groups.quoted ?? groups.placeholder;
    if (tag) return `"${tag.replace(/[.,]$/, "")}"`;
    if (groups.number) return Number(groups.number.replace(",", "."));
    return Object.keys(MEANINGS).find((name) => groups[name] !== undefined) ?? "";
  });
}

export const numbersAmong = (terms: Term[]) => terms.filter((term) => typeof term === "number");
