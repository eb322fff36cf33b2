import type { Language } from "@allergy-diary/domain";
import { phrasesIn } from "@allergy-diary/locales/phrases";
import type { Draft } from "../phrases";

const LANGUAGES: Record<Language, string> = {
  en: "British English",
  es: "Spanish",
  pt: "Brazilian Portuguese",
  fr: "French",
  de: "German",
  ru: "Russian",
};

// "/no_think" turns off the reasoning pass of the models that have one, which would use up the time allowed.
export const INSTRUCTIONS = `You write the briefs of an allergy diary app. Turn the facts into one short paragraph, in your own friendly words, joining sentences where that reads better.
- Tell every fact, in the order given, with the same numbers in digits and the same words for levels.
- Keep estimates as estimates, and keep anything in quotation marks exactly as it is.
- Address the reader as the facts do, and never speak of yourself.
- Add no facts, causes or advice of your own. Never mention medicine.
- Reply with the paragraph alone, in plain text, without emoji. /no_think`;

export function promptFor({ kind, language, statements }: Draft) {
  const facts = statements.map(({ text }) => `- ${text}`).join("\n");
  return `Facts:\n${facts}\n\nWrite the ${kind} brief in ${LANGUAGES[language]}. Go straight to the first fact, and stop after the last.`;
}

/** The reply's first words. They keep a small model in the language, and from introducing what it is about to write. */
export const openingFor = ({ language, statements }: Draft) =>
  `${phrasesIn(language)("greeting")} ${statements[0]?.text.split(" ", 2).join(" ") ?? ""}`;
