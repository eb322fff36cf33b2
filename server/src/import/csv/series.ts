import type { ImportOptions } from "../options";
import { isPollen } from "../quantities";
import { quoted, Refusal } from "../refusal";
import { toAmounts } from "../running-total";
import { instantOf, MS_PER_HOUR, timelineOf, timeOfDay } from "../timeline";
import type { ReadTable } from "./read-table";
import type { Row as Keys } from "./row-store";

type Row = Keys & { values: Float32Array };

/** On a place's own clock, an hour of the night comes twice when summer time ends. */
const mayComeTwice = ({ bare, offset, written }: Row) => !bare && offset !== 0 && timeOfDay(written) <= 3 * MS_PER_HOUR;

/** Rows that share a timeline, with a run of samples for each of their readings. */
function sample(rows: [Row, ...Row[]], { readings, columns }: ReadTable, options: ImportOptions) {
  rows.sort((a, b) => instantOf(a) - instantOf(b));
  const moments = rows.filter((row, at) => at === 0 || instantOf(row) !== instantOf(rows[at - 1] ?? row));
  const timeline = timelineOf(moments, rows[0], rows[0].bare === 1 || options.daily);
  const runs = new Map<number, Float32Array>();
  let slot = -1;
  for (const row of rows) {
    if (row === moments[slot + 1]) slot++;
    for (let at = 0; at < row.values.length; at++) {
      const [value = NaN, reading] = [row.values[at], readings[row.reading + at]];
      const run = runs.get(row.reading + at) ?? new Float32Array(moments.length).fill(NaN);
      runs.set(row.reading + at, run);
      const held = run[slot] ?? NaN;
      // Two rows of one type may be two of its taxa, even where their counts are equal.
      const mayBeAnother = columns.long && reading?.final && isPollen(reading.quantity) && value > 0;
      if (!Number.isFinite(held)) run[slot] = value;
      else if (!Number.isFinite(value) || (value === held && !mayBeAnother)) continue;
      else if (timeline.hours[slot] !== 24 && moments.length > 1 && mayComeTwice(row)) run[slot] = (held + value) / 2;
      else {
        const earlier = rows.find((other) => instantOf(other) === instantOf(row) && other.reading === row.reading);
        const clash = `line ${earlier?.line} gives ${quoted(reading?.name ?? "")} another value`;
        throw new Refusal(`Line ${row.line}: ${clash} for the same place and time.`);
      }
    }
  }
  return readings.flatMap((reading, at) => {
    const samples = runs.get(at);
    if (samples && reading.quantity === "precipMm") toAmounts(reading.name, timeline.times, samples, options);
    return samples ? { reading, timeline, samples } : [];
  });
}

/** One place's series. Dates and times are apart. In a long file the taxa share their times, and no other readings do. */
export function seriesOf(rows: Row[], table: ReadTable, options: ImportOptions) {
  const groups = new Map<number, [Row, ...Row[]]>();
  for (const row of rows) {
    const quantity = table.readings[row.reading]?.quantity;
    const key = 2 * (quantity && isPollen(quantity) ? 0 : row.reading + 1) + row.bare;
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return [...groups.values()].flatMap((group) => sample(group, table, options));
}
