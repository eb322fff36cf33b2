import type { SqlValue } from "../database/connection";

export const ANY_MEDICINE = "";

/** An entry must meet every part that is set. */
export interface EntryFilter {
  tagId: string | null;
  /** A medicine's id, or `ANY_MEDICINE`. */
  medicineId: string | null;
  /** Each word must be somewhere in the note. */
  words: string;
}

export const NO_FILTER: EntryFilter = { tagId: null, medicineId: null, words: "" };

export const TOOK_MEDICINE = "(record ->> 'medication' OR json_array_length(record, '$.medicines') > 0)";

const ACCENTED = "àáâãäåçèéêëìíîïñòóôõöùúûüýÿё";
const bare = (letter: string) => (ACCENTED.includes(letter) ? letter.normalize("NFD").charAt(0) : letter);

/** SQLite's LIKE ignores case only in ASCII, so each letter becomes the set of its cases and accents. */
function anyFormOf(character: string) {
  if ("*?[".includes(character)) return `[${character}]`;
  const letter = bare(character.toLowerCase());
  const forms = [letter, ...[...ACCENTED].filter((accented) => bare(accented) === letter)].join("");
  // The capital of ß is two letters.
  const capitals = forms.toUpperCase().length === forms.length ? forms.toUpperCase() : "";
  return capitals === forms ? character : `[${character}${forms}${capitals}]`;
}

const wordsOf = ({ words }: EntryFilter) => words.normalize("NFC").split(/\s+/).filter(Boolean);

export const isFiltering = (filter: EntryFilter) =>
  filter.tagId !== null || filter.medicineId !== null || wordsOf(filter).length > 0;

/** What to add to a WHERE on the entries. */
export function conditionOf(filter: EntryFilter) {
  const [tests, params]: [string[], SqlValue[]] = [[], []];
  function demand(test: string, ...values: SqlValue[]) {
    tests.push(`AND ${test}`);
    params.push(...values);
  }
  const lists = (field: string) => `EXISTS (SELECT 1 FROM json_each(record, '$.${field}') WHERE value = ?)`;

  if (filter.tagId !== null) demand(lists("triggerTags"), filter.tagId);
  if (filter.medicineId === ANY_MEDICINE) demand(TOOK_MEDICINE);
  else if (filter.medicineId !== null) demand(lists("medicines"), filter.medicineId);
  for (const word of wordsOf(filter)) demand("record ->> 'note' GLOB ?", `*${[...word].map(anyFormOf).join("")}*`);
  return { condition: tests.join(" "), params };
}
