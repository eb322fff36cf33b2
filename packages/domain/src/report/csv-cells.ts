// What the app's own CSV is written with, and read back with.
import type { Impact, Symptom } from "../vocabulary";
import { labelled, type Wording } from "./wording";

// Papa's own guard cannot tell a note from "-3,5", and misses a formula that runs over several lines.
const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
// A spreadsheet would turn a medicine called "1-2" into a date, and "007" into 7.
const LIKE_A_VALUE =
  /^'*\s*(?:[$€£(.,]*\d[\d\s.,:/%$€£)e+-]*|true|false|wahr|falsch|vrai|faux|verdad[a-z]+ro|falso|истина|ложь)\s*$/i;
export const asText = (text: string) => (FORMULA_START.test(text) || LIKE_A_VALUE.test(text) ? `'${text}` : text);

/** Takes off what `asText` put on. */
export const fromText = (cell: string) =>
  cell.startsWith("'") && asText(cell.slice(1)) === cell ? cell.slice(1) : cell;

export const LIST_SEPARATOR = " | ";

export const asList = (names: readonly string[]) => asText(names.join(LIST_SEPARATOR));

/** The headings of the columns that hold an entry's own fields. */
export function entryHeadings(wording: Wording) {
  const { t } = wording;
  return {
    date: t("entries.date"),
    time: t("entries.time"),
    offset: t("csv.offset"),
    severity: `${t("severity")} (0-5)`,
    tags: t("entries.tags"),
    medication: t("medication"),
    note: t("entries.note"),
    medicines: t("csv.medicines"),
    kinds: t("csv.kinds"),
    answeredYes: t("answered.yes"),
    answeredNo: t("answered.no"),
    remedies: t("remedies.title"),
    ill: t("csv.ill"),
    symptom: (code: Symptom) => `${t(`common:symptom.${code}`)} (0-3)`,
    impact: (area: Impact) => labelled(wording, t("affected"), t(`common:impact.${area}`)),
  };
}
