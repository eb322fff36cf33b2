import type { SqlValue } from "../database/connection";

export const ANY_MEDICINE = "";

/** An entry must meet every part that is set. */
export interface EntryFilter {
  tagId: string | null;
  /** A medicine's id, or `ANY_MEDICINE`. */
  medicineId: string | null;
  /** Each word must be somewhere in the note, or in the name of one of the entry's tags or medicines. */
  words: string;
  /** The tags and medicines, as they are named on screen. */
  named?: { id: string; name: string }[];
}

export const NO_FILTER: EntryFilter = { tagId: null, medicineId: null, words: "" };

export const TOOK_MEDICINE = "(record ->> 'medication' OR json_array_length(record, '$.medicines') > 0)";

/** One sign that is typed as two letters. Both the note and the words are spelled out before they are compared. */
const SPELLED_OUT = { ß: "ss", ẞ: "ss", œ: "oe", Œ: "oe", æ: "ae", Æ: "ae" };
const NOTE = Object.entries(SPELLED_OUT).reduce(
  (note, [sign, letters]) => `replace(${note}, '${sign}', '${letters}')`,
  "record ->> 'note'",
);
const spelledOut = (text: string) =>
  Object.entries(SPELLED_OUT).reduce((rest, [sign, letters]) => rest.replaceAll(sign, letters), text);

/** Each stands for the first of its group. Unicode does not take these apart into a letter and an accent. */
const LOOKALIKES = ["'’‘ʼ`´", '"“”„«»', "iı", "oøØ", "lłŁ", "dđĐ", "еёЁ"];
const LATIN = Array.from({ length: 0x180 - 0xc0 }, (_, step) => String.fromCodePoint(0xc0 + step));

function plainForm(character: string) {
  const bare = LATIN.includes(character) ? character.normalize("NFD").charAt(0) : character;
  return LOOKALIKES.find((group) => group.includes(bare))?.charAt(0) ?? bare.toLowerCase();
}

/** SQLite's LIKE ignores case only in ASCII, so each letter becomes the set of its cases and accents. */
function anyFormOf(character: string) {
  if ("*?[".includes(character)) return `[${character}]`;
  const plain = plainForm(character);
  const others = [...LATIN, ...LOOKALIKES.join(""), plain.toUpperCase()].filter((form) => plainForm(form) === plain);
  const forms = [...new Set([character, plain, ...others])];
  return forms.length > 1 ? `[${forms.join("")}]` : character;
}

const plainText = (text: string) => [...spelledOut(text)].map(plainForm).join("");

const wordsOf = ({ words }: EntryFilter) => spelledOut(words.normalize("NFC")).split(/\s+/).filter(Boolean);

export const isFiltering = (filter: EntryFilter) =>
  filter.tagId !== null || filter.medicineId !== null || wordsOf(filter).length > 0;

/** What to add to a WHERE on the entries. */
export function conditionOf(filter: EntryFilter) {
  const [tests, params]: [string[], SqlValue[]] = [[], []];
  function demand(test: string, ...values: SqlValue[]) {
    tests.push(`AND ${test}`);
    params.push(...values);
  }
  const listsAny = (field: string) =>
    `EXISTS (SELECT 1 FROM json_each(record, '$.${field}') WHERE value IN (SELECT value FROM json_each(?)))`;

  if (filter.tagId !== null) demand(listsAny("triggerTags"), JSON.stringify([filter.tagId]));
  if (filter.medicineId === ANY_MEDICINE) demand(TOOK_MEDICINE);
  else if (filter.medicineId !== null) demand(listsAny("medicines"), JSON.stringify([filter.medicineId]));
  for (const word of wordsOf(filter)) {
    const inNote = `*${[...word].map(anyFormOf).join("")}*`;
    const ids = filter.named?.filter(({ name }) => plainText(name).includes(plainText(word))).map(({ id }) => id) ?? [];
    const list = JSON.stringify(ids);
    if (ids.length === 0) demand(`${NOTE} GLOB ?`, inNote);
    else demand(`(${listsAny("triggerTags")} OR ${listsAny("medicines")} OR ${NOTE} GLOB ?)`, list, list, inNote);
  }
  return { condition: tests.join(" "), params };
}
