import type { Steps } from "../analysis/steps";
import type { OnProgress } from "../backup/progress";
import { type Day, dayFromNumber } from "../calendar";
import { type DateOrder, DateSurvey, isBlank, isDate, orderInHeading, readStamp } from "../spellings";
import { labelKey } from "../tags";
import { SEVERITIES, type Severity } from "../vocabulary";
import { shorten } from "./shorten";
import { cellOf, dateReader, eachRow, type Row, type Table } from "./table";

/** The severity that each of a column's values stands for, by `valueKey`. Rows with any other value are left out. */
export type Scale = ReadonlyMap<string, Severity>;

/** A scale of 0 to 100 is the finest. A column with more values holds something else. */
export const MAX_VALUES = 101;

const numberIn = (text: string) =>
  /^[-+]?\d+([.,]\d+)?(e[-+]\d\d)?$/i.test(text) ? Number(text.replace(",", ".")) : NaN;

/** "Meh " and "meh" are one value, as are "3" and "3,0". */
export function valueKey(cell: string) {
  const number = numberIn(cell.trim());
  return Number.isNaN(number) ? labelKey(cell) : String(number);
}

export const severityIn = (key: string) => SEVERITIES.find((severity) => String(severity) === key);

export interface Survey {
  /** The order of day and month, where the file settles it. */
  order: DateOrder | null;
  /** Otherwise, one of its dates and each way to read it. */
  doubt: { example: string; readings: { order: DateOrder; day: Day | null }[] };
  /** The severity column's values as first written: numbers in rising order, then words. */
  values: { key: string; text: string }[];
  /** Whether the column is on the app's own scale, but for a few stray values. */
  isPlain: boolean;
  suggested: Scale;
  /** The top of the scale that the numbers are suggested by, or null for words. */
  top: number | null;
}

function suggestScale(heading: string, counts: Map<string, { rows: number }>) {
  const keys = [...counts.keys()];
  const numbers = keys.map(numberIn).filter((number) => !Number.isNaN(number));
  const stated = Number(/\b[01] ?(?:[-–…]|\.\.|to|bis) ?(\d+)\b/.exec(heading)?.[1] ?? 0);
  const highest = Math.max(0, ...numbers);
  const top = stated >= highest && stated > 0 ? stated : [5, 10, 100].find((top) => highest <= top);
  const rowsOf = (some: string[]) => some.reduce((sum, key) => sum + (counts.get(key)?.rows ?? 0), 0);
  const exact = keys.filter((key) => severityIn(key) !== undefined);
  const suggested = new Map<string, Severity>();
  if (!top || numbers.length === 0 || numbers.some((number) => number < 0))
    return { isPlain: false, suggested, top: null };
  for (const number of numbers) {
    // A half on the app's own scale lies between two steps. On a finer one, anything above 0 is still a symptom.
    const step = top === 5 ? number : Math.max(Math.sign(number), Math.round((5 * number) / top));
    const severity = severityIn(String(step));
    if (severity !== undefined) suggested.set(String(number), severity);
  }
  return { isPlain: top === 5 && 2 * rowsOf(exact) >= rowsOf(keys), suggested, top };
}

/** What the date and severity columns hold, and so what is left to ask. */
export function* surveyColumns(
  { headings, rows }: Table,
  date: number,
  severity: number,
  onProgress?: OnProgress,
): Steps<Survey> {
  const dates = new DateSurvey();
  const dateIn = dateReader(headings);
  const counts = new Map<string, { text: string; rows: number }>();
  function observe(row: Row) {
    const [written, text] = [dateIn(row, date), cellOf(row, severity)];
    dates.observe(written);
    // A row of totals has a value, and no date.
    if (isBlank(text) || counts.size > MAX_VALUES || !isDate(written)) return;
    const key = valueKey(text);
    const count = counts.get(key) ?? { text: shorten(text, 40), rows: 0 };
    counts.set(key, count);
    count.rows++;
  }
  yield* eachRow(rows, observe, onProgress);

  const { orders, example } = dates.result();
  const readings = orders.map((order) => {
    const stamp = readStamp(example, order);
    return { order, day: stamp && dayFromNumber(stamp.day) };
  });
  const rank = (key: string) => (Number.isNaN(numberIn(key)) ? Number.MAX_VALUE : numberIn(key));
  return {
    order: orders.length === 1 ? orders[0] : (orderInHeading(headings[date] ?? "") ?? null),
    doubt: { example, readings },
    values: [...counts].map(([key, { text }]) => ({ key, text })).sort((a, b) => rank(a.key) - rank(b.key)),
    ...suggestScale(headings[severity] ?? "", counts),
  };
}
