import Papa from "papaparse";
import type { Conditions } from "../records";
import { POLLEN_TYPES, CORE_SYMPTOMS } from "../vocabulary";
import type { Report, ReportEntry } from "./model";
import { nameOfTag, type Wording } from "./wording";

type Cell = string | number | null | undefined;
type Column = [heading: string, cell: (entry: ReportEntry, conditions: Conditions | undefined) => Cell];

const BYTE_ORDER_MARK = "\ufeff";
const WEATHER = ["tempMaxC", "tempMinC", "humidityPct", "precipMm", "windKph"] as const;

// Papa's own guard cannot tell a note from "-3,5", and misses a formula that runs over several lines.
const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
const asText = (text: string) => (FORMULA_START.test(text) ? `'${text}` : text);

function columnsOf(withNotes: boolean, wording: Wording): Column[] {
  const { t } = wording;
  const source = (group: keyof Conditions["source"]): Column => [
    t(`csv.source.${group}`),
    (_, day) => day?.source[group] && t(`common:source.${day.source[group]}`),
  ];
  const note: Column = [t("entries.note"), (entry) => asText(entry.note)];
  return [
    [t("entries.date"), (entry) => entry.day],
    [t("entries.time"), (entry) => entry.time],
    [t("csv.offset"), (entry) => `UTC${entry.offset}`],
    [`${t("severity")} (0-5)`, (entry) => entry.severity],
    ...CORE_SYMPTOMS.map((code): Column => [`${t(`common:symptom.${code}`)} (0-3)`, (entry) => entry.symptoms[code]]),
    [t("entries.tags"), (entry) => asText(entry.tags.map((tag) => nameOfTag(wording, tag)).join(" | "))],
    [t("medication"), ({ medication }) => (medication === null ? null : t(medication ? "yes" : "no"))],
    ...(withNotes ? [note] : []),
    ...POLLEN_TYPES.map((type): Column => [`${t(`level.${type}`)} (0-10)`, (_, day) => day?.pollen[type]]),
    source("pollen"),
    [`${t("level.dustMite")} (0-10)`, (_, day) => day?.dustMiteRisk],
    ...WEATHER.map((reading): Column => [t(`csv.${reading}`), (_, day) => day?.[reading]]),
    source("weather"),
    [t("csv.aqi"), (_, day) => day?.aqi],
    source("air"),
  ];
}

/** The heading row, then one row for each entry. */
export function csvRows(report: Report, wording: Wording, decimalComma: boolean): string[][] {
  const columns = columnsOf(report.withNotes, wording);
  const write = (cell: Cell) =>
    typeof cell === "number" && decimalComma ? String(cell).replace(".", ",") : String(cell ?? "");
  const rows = report.entries.map((entry) => {
    const conditions = report.conditions.get(entry.day);
    return columns.map(([, cell]) => write(cell(entry, conditions)));
  });
  return [columns.map(([heading]) => heading), ...rows];
}

/** Spreadsheets that read decimal commas expect semicolons between the cells. */
export function renderCsv(report: Report, wording: Wording, decimalComma: boolean) {
  const table = Papa.unparse(csvRows(report, wording, decimalComma), {
    delimiter: decimalComma ? ";" : ",",
    // An import dialog may split on any of these at once.
    quotes: (cell: string) => /[;\t]|,(?!\d+$)/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
