import Papa from "papaparse";
import type { Steps } from "../analysis";
import type { Conditions, Tag } from "../records";
import { CORE_SYMPTOMS, EXTRA_SYMPTOMS, IMPACTS, type Language, POLLEN_TYPES, type Symptom } from "../vocabulary";
import { asList, asText, entryHeadings } from "./csv-cells";
import type { ReportEntry } from "./entries";
import { chunksOf } from "./lists";
import type { Report } from "./model";
import { isWithin } from "./period";
import { mapWithProgress, type OnProgress } from "./progress";
import { tagNamer, type Wording } from "./wording";

export interface CsvStyle {
  wording: Wording;
  decimalComma: boolean;
}

type Cell = string | number | null | undefined;
type Column = [heading: string, cell: (entry: ReportEntry, conditions: Conditions | undefined) => Cell];

const BYTE_ORDER_MARK = "\ufeff";
const WEATHER = ["tempMaxC", "tempMinC", "humidityPct", "precipMm", "windKph"] as const;

/** Programs read these by position, so a new column goes at the end. */
function columnsOf({ withNotes, days, treatments, includedTags }: Report, wording: Wording): Column[] {
  const { t } = wording;
  const heading = entryHeadings(wording);
  const source = (group: keyof Conditions["source"]): Column => [
    t(`csv.source.${group}`),
    (_, day) => day?.source[group] && t(`common:source.${day.source[group]}`),
  ];
  const symptom = (code: Symptom): Column => [heading.symptom(code), (entry) => entry.symptoms[code]];
  const answer = (yes: boolean | null) => (yes === null ? null : t(yes ? "yes" : "no"));
  const nameOfTag = tagNamer(wording, includedTags);
  const tags = (list: readonly Tag[]) => asList(list.map(nameOfTag));
  const note: Column = [heading.note, (entry) => asText(entry.note)];
  const remedies = treatments.regular.filter(({ medicine }) => !medicine).sort((a, b) => (a.name < b.name ? -1 : 1));
  const csmsOn = new Map(days.map(({ day, csms }) => [day, csms && Math.round(csms * 100) / 100]));
  return [
    [heading.date, (entry) => entry.day],
    [heading.time, (entry) => entry.time],
    [heading.offset, (entry) => `UTC${entry.offset}`],
    [heading.severity, (entry) => entry.severity],
    ...CORE_SYMPTOMS.map(symptom),
    [heading.tags, (entry) => tags(entry.tags)],
    [heading.medication, (entry) => answer(entry.medication)],
    ...(withNotes ? [note] : []),
    ...POLLEN_TYPES.map((type): Column => [`${t(`level.${type}`)} (0-10)`, (_, day) => day?.pollen[type]]),
    source("pollen"),
    [`${t("level.dustMite")} (0-10)`, (_, day) => day?.dustMiteRisk],
    ...WEATHER.map((reading): Column => [t(`csv.${reading}`), (_, day) => day?.[reading]]),
    source("weather"),
    [t("csv.aqi"), (_, day) => day?.aqi],
    source("air"),
    ...EXTRA_SYMPTOMS.map(symptom),
    [heading.medicines, (entry) => asList(entry.medicines.map(({ name }) => name))],
    [heading.kinds, (entry) => asList(entry.medicines.map(({ kind }) => t(`common:medicineKind.${kind}`)))],
    ...IMPACTS.map((area): Column => [heading.impact(area), ({ impact }) => answer(impact && impact.includes(area))]),
    [heading.answeredYes, (entry) => tags(entry.answered.yes)],
    [heading.answeredNo, (entry) => tags(entry.answered.no)],
    [
      heading.remedies,
      ({ day }) =>
        asList(remedies.filter(({ spans }) => spans.some((span) => isWithin(span, day))).map(({ name }) => name)),
    ],
    [t("csv.csms"), ({ day }) => csmsOn.get(day)],
    [heading.ill, (entry) => answer(entry.ill)],
  ];
}

const ROWS_PER_STEP = 50;

/** Hands `collect` the heading row, and then the entries' rows, a few at a time. */
function* inRows<Part>(report: Report, style: CsvStyle, collect: (rows: string[][]) => Part, onProgress?: OnProgress) {
  const columns = columnsOf(report, style.wording);
  const write = (cell: Cell) =>
    typeof cell === "number" && style.decimalComma ? String(cell).replace(".", ",") : String(cell ?? "");
  function rowOf(entry: ReportEntry) {
    const conditions = report.conditions.get(entry.day);
    return columns.map(([, cell]) => write(cell(entry, conditions)));
  }
  const chunks = chunksOf(report.entries, ROWS_PER_STEP);
  const parts = yield* mapWithProgress(chunks, (entries) => collect(entries.map(rowOf)), onProgress);
  return [collect([columns.map(([heading]) => heading)]), ...parts];
}

/** The heading row, then one row for each entry. */
export function* csvRows(report: Report, style: CsvStyle, onProgress?: OnProgress): Steps<string[][]> {
  return (yield* inRows(report, style, (rows) => rows, onProgress)).flat();
}

/** Of the six languages, only English writes decimal points. */
export const writesDecimalComma = (language: Language) => language !== "en";

/** Spreadsheets that read decimal commas expect semicolons between the cells. */
export function* renderCsv(report: Report, style: CsvStyle, onProgress?: OnProgress): Steps<string> {
  const options = {
    delimiter: style.decimalComma ? ";" : ",",
    // An import dialog may split on any of these at once.
    quotes: (cell: string) => /[;\t]|,(?!\d+$)/.test(cell),
  };
  const parts = yield* inRows(report, style, (rows) => Papa.unparse(rows, options), onProgress);
  return `${BYTE_ORDER_MARK}${parts.join("\r\n")}\r\n`;
}
