/** A name's words, without case, accents or punctuation. */
export const wordsOf = (name: string) =>
  name
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** The form in which names are compared: `Temp max (C)` and `tempMaxC` are the same. */
export const fold = (name: string) => wordsOf(name).join("");

/** Turns pairs of a meaning and its spellings, such as `{ lat: "lat latitude" }`, into a map from spelling to meaning. */
export function bySpelling<Meaning extends string>(lists: Record<Meaning, string>) {
  const meanings = new Map<string, Meaning>();
  for (const meaning in lists) for (const spelling of lists[meaning].split(/\s+/)) meanings.set(spelling, meaning);
  return meanings;
}

/** The headings of a date and its parts, folded, in the app's languages. */
export const DATE_HEADINGS = {
  date: "date datetime timestamp fulldate datum fecha data дата",
  year: "year yr yyyy yy jahr annee ano год",
  month: "month mo mm mon monat mois mes месяц",
  day: "day dy dd jour dia день",
  time: "time hour hr hh stunde uhrzeit zeit heure hora время",
};

const BRACKETS = /[([]([^)\]]*)[)\]]/g;
export const bracketsIn = (name: string) => [...name.matchAll(BRACKETS)].map(([, inside = ""]) => inside.trim());
export const withoutBrackets = (name: string) => name.replace(BRACKETS, " ");

const NO_VALUE =
  /^(|-+|[–—.?*]|n[./]?[ad]\.?|#n\/a|<na>|nan|null|missing|no ?data|not (collected|measured|available))$/i;
/** Whether a cell says that there is no value. */
export const isBlank = (cell: string) => NO_VALUE.test(cell);
