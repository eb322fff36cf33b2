import { characterCount, type Language, LANGUAGES, LIMITS } from "@allergy-diary/domain";
import { PLACEHOLDER } from "@allergy-diary/domain/brief";
import { phrasesIn } from "@allergy-diary/locales/phrases";
import { detect } from "tinyld";
import { type Draft, textOf } from "../phrases";
import { tellsTheFacts } from "./faithful";
import { DIARY, MEDICINE, NUMBER_WORDS, WRONG_VOICE } from "./lexicon";
import { finderOf, numbersAmong, termsOf } from "./terms";

export type Fault = "length" | "unfinished" | "markup" | "language" | "medicine" | "number" | "voice" | "facts";

const mentionsMedicine = finderOf(MEDICINE);
const spellsNumber = finderOf(NUMBER_WORDS);
const mentionsDiary = finderOf(DIARY);
const hasWrongVoice = finderOf(WRONG_VOICE);

const NOT_PROSE = /[^\p{L}\d\s.,:;!?¡¿'’"“”„«»()/–—-]/u;
const NOT_LATIN = /(?!\p{Script=Latin})\p{L}/u;
const NOT_CYRILLIC = /(?!\p{Script=Cyrillic})\p{L}/u;

function isInLanguage(text: string, language: Language) {
  const words = text.replace(PLACEHOLDER, "").replaceAll("AQI", "");
  if (language === "ru") return !NOT_CYRILLIC.test(words) && detect(words, { only: ["ru", "uk", "bg"] }) === "ru";
  return !NOT_LATIN.test(words) && detect(words, { only: [...LANGUAGES] }) === language;
}

/** The first reason not to show a model's text, or null if there is none. */
export function faultOf(text: string, draft: Draft): Fault | null {
  const { language } = draft;
  if (characterCount(text) > LIMITS.briefLength) return "length";
  if (!/[.!]["”»]?$/.test(text)) return "unfinished";
  if (NOT_PROSE.test(text)) return "markup";
  if (!isInLanguage(text, language)) return "language";
  if (mentionsMedicine(text, language)) return "medicine";

  const known = numbersAmong(termsOf(textOf(draft), language));
  const numbers = numbersAmong(termsOf(text, language));
  if (spellsNumber(text, language) || numbers.some((number) => !known.includes(number))) return "number";
  if (hasWrongVoice(text, language)) return "voice";

  // A sentence with no term in it tells no fact, so it is the model's own idea.
  const sentences = text.replace(phrasesIn(language)("greeting"), "").split(/(?<=[.!?])\s+/);
  const strays = sentences.some((sentence) => termsOf(sentence, language).length === 0);
  const citingDiary = (all: string[]) => all.filter((sentence) => mentionsDiary(sentence, language)).length;
  const miscredits = citingDiary(sentences) > citingDiary(draft.statements.map((statement) => statement.text));
  return strays || miscredits || !tellsTheFacts(text, draft) ? "facts" : null;
}
