import Papa from "papaparse";
import type { Steps } from "../analysis/steps";
import { eachInSteps, type OnProgress } from "../backup/progress";
import { isDate, joinDate } from "../spellings";
import { meaningOf } from "./headings";
import { ImportError } from "./import-error";
import { textOf } from "./text";

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  /** One for each column, and empty where the file gives none. */
  headings: string[];
  /** Those under the header that hold anything. */
  rows: Row[];
}

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_ROWS = 100_000;
const CHARACTERS_PER_STEP = 20_000;
/** The header and the kind of each column are judged from so many rows. */
export const SAMPLE_ROWS = 30;

export const cellOf = ({ cells }: Row, column: number | null | undefined) => cells[column ?? -1]?.trim() ?? "";

/** Visits rows a few at a time, and reports the share that is done. */
export function eachRow<Item>(rows: readonly Item[], visit: (row: Item) => void, onProgress?: OnProgress) {
  let done = 0;
  return eachInSteps(rows, visit, (count) => onProgress?.((done += count) / rows.length));
}

const isFilled = (cell: string) => /\S/.test(cell);
const countOf = (cells: string[], test: (cell: string) => unknown) => cells.filter(test).length;

/** The rows that hold anything, a slice of the text at a time. */
function* slicesOf(text: string, delimiter: string) {
  const newline = text.includes("\n") ? "\n" : "\r";
  for (let [start, before] = [0, 0]; start < text.length;) {
    let [end, size, parsed] = [start, CHARACTERS_PER_STEP, Papa.parse<string[]>("", { delimiter })];
    // A slice that ends inside a quoted note is taken again, longer.
    do {
      end = text.indexOf(newline, start + size) + 1 || text.length;
      parsed = Papa.parse<string[]>(text.slice(start, end).replace(/\r?\n?$/, ""), { delimiter, newline });
      size *= 2;
    } while (parsed.errors[0]?.code === "MissingQuotes" && end < text.length);
    const rows = parsed.data.map((cells, at) => ({ number: before + at + 1, cells }));
    yield {
      share: end / text.length,
      rows: rows.filter(({ cells }) => cells.some(isFilled)),
      brokenRow: parsed.errors[0] && before + (parsed.errors[0].row ?? 0) + 1,
    };
    [start, before] = [end, before + rows.length];
  }
}

/** Reads a row's date, with the year and month where they have columns of their own. */
export function dateReader(headings: string[]) {
  const meanings = headings.map(meaningOf);
  const [year, month] = [meanings.indexOf("year"), meanings.indexOf("month")];
  return (row: Row, column: number) => joinDate(cellOf(row, column), cellOf(row, year), cellOf(row, month));
}

/** The row with most known names, or else the last row of words above the first date. */
function findHeader(rows: Row[]) {
  const dated = rows.map(({ cells }) => cells.length > 1 && cells.some(isDate));
  const worded = rows.filter(({ cells }, at) => !dated[at] && countOf(cells, isFilled) > 1);
  const known = worded.map(({ cells }) => countOf(cells, meaningOf));
  const firstDate = rows.find((_, at) => dated[at] && dated[at + 1] !== false) ?? rows[dated.indexOf(true)];
  const above = worded.filter(({ number }) => number < (firstDate?.number ?? 0));
  const most = Math.max(0, ...known);
  const named = worded.filter((row, at) => most > 0 && known[at] === most && (most > 1 || above.includes(row)));
  const header = (most > 1 ? named[0] : named.at(-1)) ?? above.at(-1);
  return { header, score: 100 * most + dated.filter(Boolean).length };
}

function* layoutOf(text: string) {
  const layouts = [];
  for (const separator of SEPARATORS) {
    const [first] = slicesOf(text.slice(0, 5 * CHARACTERS_PER_STEP), separator);
    layouts.push({ separator, ...findHeader(first?.rows.slice(0, SAMPLE_ROWS) ?? []) });
    yield;
  }
  const best = layouts.reduce((best, layout) => (layout.score > best.score ? layout : best));
  if (best.score > 0) return best;
  throw new ImportError(text.split(/[\r\n]+/, SAMPLE_ROWS).some(isDate) ? "oneColumn" : "noDates");
}

/** Throws an `ImportError` that names the cause. */
export function* readTable(bytes: Uint8Array, onProgress?: OnProgress): Steps<Table> {
  const text = textOf(bytes);
  yield;
  const { separator, header } = yield* layoutOf(text);
  const named = header?.cells.map((cell) => cell.trim()) ?? [];
  const isHeader = (row: Row) => header && named.every((heading, column) => cellOf(row, column) === heading);
  const rows: Row[] = [];
  for (const slice of slicesOf(text, separator)) {
    if (slice.brokenRow) throw new ImportError("quote", slice.brokenRow);
    for (const row of slice.rows) if (row.number > (header?.number ?? 0) && !isHeader(row)) rows.push(row);
    if (rows.length > MAX_ROWS) throw new ImportError("tooManyRows");
    onProgress?.(slice.share);
    yield;
  }
  const width = Math.max(0, ...rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.length));
  return { headings: header ? named : Array.from({ length: width }, () => ""), rows };
}
