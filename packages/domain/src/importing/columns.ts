import { isDate, readClock } from "../spellings";
import { meaningOf } from "./headings";
import { ImportError } from "./import-error";
import { plainNote } from "./plain-note";
import { shorten } from "./shorten";
import { cellOf, dateReader, SAMPLE_ROWS, type Table } from "./table";

export const COLUMN_ROLES = ["date", "severity", "time", "tags", "note"] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The place of each column in the table, or null where there is none or it is not clear which. */
export type Columns = Record<ColumnRole, number | null>;

/** Notes and tags may be rare. */
const ROWS_FOR_EXAMPLES = 500;

const theOnly = ([column, other]: number[]) => (column !== undefined && other === undefined ? column : null);

/** What the headings and the first rows make plain. Throws an `ImportError` if no column could be the date. */
export function suggestColumns({ headings, rows }: Table): Columns {
  if (rows.length === 0) throw new ImportError("empty");
  const sample = rows.slice(0, SAMPLE_ROWS);
  const all = headings.map((_, column) => column);
  const meanings = headings.map(meaningOf);
  const named = (...wanted: typeof meanings) => all.filter((column) => wanted.includes(meanings[column]));

  const dateIn = dateReader(headings);
  const dated = all.filter((column) => sample.some((row) => isDate(dateIn(row, column))));
  if (dated.length === 0) throw new ImportError("noDates");
  const datedAmong = (columns: number[]) => theOnly(columns.filter((column) => dated.includes(column)));
  const date = datedAmong(named("date")) ?? datedAmong(named("date", "day", "time")) ?? theOnly(dated);

  const others = all.filter((column) => column !== date && sample.some((row) => cellOf(row, column)));
  const isClock = (column: number) => column !== date && sample.some((row) => readClock(cellOf(row, column)));
  return {
    date,
    severity: theOnly(named("severity")) ?? (others.some((column) => meanings[column]) ? null : theOnly(others)),
    time: theOnly(named("time").filter(isClock)),
    tags: named("tags")[0] ?? null,
    note: named("note")[0] ?? null,
  };
}

/** Gives a column a role, and takes it from any other that had it. */
export function withColumn(columns: Columns, role: ColumnRole, column: number | null): Columns {
  const changed = { ...columns };
  for (const other of COLUMN_ROLES) if (changed[other] === column) changed[other] = null;
  return { ...changed, [role]: column };
}

/** A column's first few values, each on one short line. */
export function examplesOf({ rows }: Table, column: number) {
  const cells = rows.slice(0, ROWS_FOR_EXAMPLES).map((row) => cellOf(row, column));
  const first = [...new Set(cells)].filter(Boolean).slice(0, 3);
  return first.map((cell) => shorten(plainNote(cell).replace(/\s+/g, " "), 24));
}

/** The headings of the columns that hold something and give nothing to an entry. */
export function unusedHeadings(table: Table, columns: Columns) {
  const used = Object.values(columns);
  const isDatePart = (heading: string) => ["date", "year", "month", "day"].includes(meaningOf(heading) ?? "");
  return table.headings.filter(
    (heading, column) => heading && !used.includes(column) && !isDatePart(heading) && examplesOf(table, column)[0],
  );
}
