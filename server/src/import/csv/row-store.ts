import type { Point } from "@allergy-diary/domain";
import type { Moment } from "../timeline";

export interface Row extends Point, Moment {
  measured: boolean;
  /** The time of its forecast's run, or NaN. */
  run: number;
  /** A date without a time. */
  bare: boolean;
  /** The reading that its first value belongs to. A wide row has a value for each, and a long row has one. */
  reading: number;
  line: number;
  values: ArrayLike<number>;
}

const KEYS = 9;
/** The first so many keys tell one place, source and run from another. */
const PLACE_KEYS = 4;

/** A table's rows as numbers: a million rows as objects would not fit in memory. */
export class RowStore {
  count = 0;
  private readonly keys: Float64Array;
  private readonly values: Float32Array;

  constructor(
    capacity: number,
    private readonly width: number,
  ) {
    this.keys = new Float64Array(capacity * KEYS);
    this.values = new Float32Array(capacity * width);
  }

  push({ lat, lon, measured, run, written, offset, bare, reading, line, values }: Row) {
    this.keys.set([lat, lon, +measured, run, written, offset, +bare, reading, line], this.count * KEYS);
    this.values.set(values, this.count++ * this.width);
  }

  get(row: number): Row {
    const key = (at: number) => this.keys[row * KEYS + at] ?? NaN;
    const values = this.values.subarray(row * this.width, (row + 1) * this.width);
    const [lat, lon, measured, run, written] = [key(0), key(1), key(2) === 1, key(3), key(4)];
    return {
      lat,
      lon,
      measured,
      run,
      written,
      offset: key(5),
      bare: key(6) === 1,
      reading: key(7),
      line: key(8),
      values,
    };
  }

  /** The rows of each place, source and forecast run in turn, in file order. */
  *places(): Generator<[Row, ...Row[]]> {
    const compare = (a: number, b: number) => {
      let difference = 0;
      for (let at = 0; at < PLACE_KEYS && !difference; at++)
        difference = (this.keys[a * KEYS + at] || 0) - (this.keys[b * KEYS + at] || 0);
      return difference;
    };
    const order = Array.from({ length: this.count }, (_, row) => row).sort(compare);
    for (let from = 0, to = 1; from < this.count; to++) {
      const first = order[from] ?? 0;
      if (to < this.count && compare(first, order[to] ?? 0) === 0) continue;
      yield [this.get(first), ...order.slice(from + 1, to).map((row) => this.get(row))];
      from = to;
    }
  }
}
