import Papa from "papaparse";
import type { Conditions, Tag } from "../records";
import { CORE_SYMPTOMS, EXTRA_SYMPTOMS, IMPACTS, type Language, POLLEN_TYPES, type Symptom } from "../vocabulary";
import type { Report, ReportEntry } from "./model";
import { isWithin } from "./period";
import { labelled, tagNamer, type Wording } from "./wording";

type Cell = string | number | null | undefined;
type Column = [heading: string, cell: (entry: ReportEntry, conditions: Conditions | undefined) => Cell];

const BYTE_ORDER_MARK = "\ufeff";
const WEATHER = ["tempMaxC", "tempMinC", "humidityPct", "precipMm", "windKph"] as const;

// Papa's own guard cannot tell a note from "-3,5", and misses a formula that runs over several lines.
const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
// A spreadsheet would turn a medicine called "1-2" into a date, and "007" into 7.
const LIKE_A_VALUE =
  /^'*\s*(?:[$€£(.,]*\d[\d\s.,:/%$€£)e+-]*|true|false|wahr|falsch|vrai|faux|verdad[a-z]+ro|falso|истина|ложь)\s*$/i;
const asText = (text: string) => (FORMULA_START.test(text) || LIKE_A_VALUE.test(text) ? `'${text}` : text);
const asList = (names: readonly string[]) => asText(names.join(" | "));

/** Programs read these by position, so a new column goes at the end. */
function columnsOf({ withNotes, days, remedies, includedTags }: Report, wording: Wording): Column[] {
  const { t } = wording;
  const source = (group: keyof Conditions["source"]): Column => [
    t(`csv.source.${group}`),
    (_, day) => day?.source[group] && t(`common:source.${day.source[group]}`),
  ];
  const symptom = (code: Symptom): Column => [`${t(`common:symptom.${code}`)} (0-3)`, (entry) => entry.symptoms[code]];
  const answer = (yes: boolean | null) => (yes === null ? null : t(yes ? "yes" : "no"));
  const nameOfTag = tagNamer(wording, includedTags);
  const tags = (list: readonly Tag[]) => asList(list.map(nameOfTag));
  const note: Column = [t("entries.note"), (entry) => asText(entry.note)];
  const csmsOn = new Map(days.map(({ day, csms }) => [day, csms && Math.round(csms * 100) / 100]));
  return [
    [t("entries.date"), (entry) => entry.day],
    [t("entries.time"), (entry) => entry.time],
    [t("csv.offset"), (entry) => `UTC${entry.offset}`],
    [`${t("severity")} (0-5)`, (entry) => entry.severity],
    ...CORE_SYMPTOMS.map(symptom),
    [t("entries.tags"), (entry) => tags(entry.tags)],
    [t("medication"), (entry) => answer(entry.medication)],
    ...(withNotes ? [note] : []),
    ...POLLEN_TYPES.map((type): Column => [`${t(`level.${type}`)} (0-10)`, (_, day) => day?.pollen[type]]),
    source("pollen"),
    [`${t("level.dustMite")} (0-10)`, (_, day) => day?.dustMiteRisk],
    ...WEATHER.map((reading): Column => [t(`csv.${reading}`), (_, day) => day?.[reading]]),
    source("weather"),
    [t("csv.aqi"), (_, day) => day?.aqi],
    source("air"),
    ...EXTRA_SYMPTOMS.map(symptom),
    [t("csv.medicines"), (entry) => asList(entry.medicines.map(({ name }) => name))],
    [t("csv.kinds"), (entry) => asList(entry.medicines.map(({ kind }) => t(`common:medicineKind.${kind}`)))],
    ...IMPACTS.map((area): Column => [
      labelled(wording, t("affected"), t(`common:impact.${area}`)),
      ({ impact }) => answer(impact && impact.includes(area)),
    ]),
    [t("answered.yes"), (entry) => tags(entry.answered.yes)],
    [t("answered.no"), (entry) => tags(entry.answered.no)],
    [
      t("remedies.title"),
      ({ day }) => asList(remedies.filter(({ span }) => isWithin(span, day)).map(({ label }) => label)),
    ],
    [t("csv.csms"), ({ day }) => csmsOn.get(day)],
    [t("csv.ill"), (entry) => answer(entry.ill)],
  ];
}

/** The heading row, then one row for each entry. */
export function csvRows(report: Report, wording: Wording, decimalComma: boolean): string[][] {
  const columns = columnsOf(report, wording);
  const write = (cell: Cell) =>
    typeof cell === "number" && decimalComma ? String(cell).replace(".", ",") : String(cell ?? "");
  const rows = report.entries.map((entry) => {
    const conditions = report.conditions.get(entry.day);
    return columns.map(([, cell]) => write(cell(entry, conditions)));
  });
  return [columns.map(([heading]) => heading), ...rows];
}

/** Of the six languages, only English writes decimal points. */
export const writesDecimalComma = (language: Language) => language !== "en";

/** Spreadsheets that read decimal commas expect semicolons between the cells. */
export function renderCsv(report: Report, wording: Wording, decimalComma: boolean) {
  const table = Papa.unparse(csvRows(report, wording, decimalComma), {
    delimiter: decimalComma ? ";" : ",",
    // An import dialog may split on any of these at once.
    quotes: (cell: string) => /[;\t]|,(?!\d+$)/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
