import type { Point } from "@allergy-diary/domain";
import type { Moment } from "../timeline";

/** `run` is its forecast's, or NaN. `bare` is a date without a time. Its values start with that of `reading`. */
export type Row = Point & Moment & Record<"measured" | "run" | "bare" | "reading" | "line", number>;

/** The first four tell one place, source and run from another. */
const KEYS = ["lat", "lon", "measured", "run", "written", "offset", "bare", "reading", "line"] as const;

/** A table's rows as numbers: a million rows as objects would not fit in memory. */
export function rowStore(capacity: number, width: number) {
  const [keys, values] = [new Float64Array(capacity * KEYS.length), new Float32Array(capacity * width)];
  const order: number[] = [];
  const key = (row: number, at: number) => keys[row * KEYS.length + at] ?? NaN;
  const differ = (a: number, b: number, at: number) => (key(a, at) || 0) - (key(b, at) || 0);
  const compare = (a: number, b: number) => differ(a, b, 0) || differ(a, b, 1) || differ(a, b, 2) || differ(a, b, 3);
  function get(row: number) {
    const [lat, lon, measured, run, written] = [key(row, 0), key(row, 1), key(row, 2), key(row, 3), key(row, 4)];
    const [offset, bare, reading, line] = [key(row, 5), key(row, 6), key(row, 7), key(row, 8)];
    const own = values.subarray(row * width, (row + 1) * width);
    return { lat, lon, measured, run, written, offset, bare, reading, line, values: own };
  }
  function push(row: Row, own: number[]) {
    KEYS.forEach((name, at) => (keys[order.length * KEYS.length + at] = row[name]));
    values.set(own, order.length * width);
    order.push(order.length);
  }
  /** The rows of each place, source and forecast run in turn, in file order. */
  function* places() {
    order.sort(compare);
    for (let from = 0, to = 1; from < order.length; to++) {
      if (to < order.length && compare(order[from] ?? 0, order[to] ?? 0) === 0) continue;
      yield { place: get(order[from] ?? 0), members: order.slice(from, to).map(get), share: to / order.length };
      from = to;
    }
  }
  return { push, places, count: () => order.length };
}
