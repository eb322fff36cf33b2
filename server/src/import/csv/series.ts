import type { Point } from "@allergy-diary/domain";
import { quoted, Refusal } from "../refusal";
import { isDaily, timelineOf, zoneOf } from "../timeline";
import type { Rows } from "./rows";

const item = (column: ArrayLike<number>, row: number) => column[row] as number;

/** The rows of each place and source in turn, in file order. */
export function* groupByPlace({ count, lat, lon, measured }: Rows) {
  const compare = (a: number, b: number) =>
    item(lat, a) - item(lat, b) || item(lon, a) - item(lon, b) || item(measured, a) - item(measured, b);
  const order = Array.from({ length: count }, (_, row) => row).sort(compare);
  for (let from = 0, to = 1; from < count; to++) {
    const first = item(order, from);
    if (to < count && compare(first, item(order, to)) === 0) continue;
    const point = { lat: item(lat, first), lon: item(lon, first) };
    yield { point, measured: measured[first] === 1, members: order.slice(from, to), share: to / count };
    from = to;
  }
}

const ascending = (times: number[]) => [...new Set(times)].sort((a, b) => a - b);

/** One place's rows as a timeline, with a run of samples for each reading. */
export function seriesOf(rows: Rows, members: number[], point: Point) {
  const daily = isDaily(ascending(members.map((row) => item(rows.written, row))));
  // A day's value keeps the date it was written with, whatever its offset.
  const zoned = !daily && members.every((row) => !Number.isNaN(rows.offset[row]));
  const timeOf = (row: number) => item(rows.written, row) - (zoned ? item(rows.offset, row) : 0);
  const times = ascending(members.map(timeOf));
  const slots = new Map(times.map((time, slot) => [time, slot]));

  const samples = rows.readings.map(() => new Float32Array(times.length).fill(NaN));
  for (const row of members) {
    const slot = slots.get(timeOf(row)) as number;
    for (let at = 0; at < rows.width; at++) {
      const [reading, value] = [item(rows.firstReading, row) + at, item(rows.values, row * rows.width + at)];
      const run = samples[reading] as Float32Array;
      if (Number.isNaN(value) || value === run[slot]) continue;
      if (Number.isNaN(run[slot])) run[slot] = value;
      // On a place's own clock, an hour of the night comes twice when summer time ends.
      else if (!daily && !zoned && new Date(timeOf(row)).getUTCHours() <= 3) run[slot] = (item(run, slot) + value) / 2;
      else
        throw contradiction(
          rows,
          row,
          members.filter((other) => timeOf(other) === timeOf(row)),
          reading,
        );
    }
  }
  return { timeline: timelineOf(times, daily, zoned ? zoneOf(point) : undefined), samples };
}

function contradiction(rows: Rows, row: number, sameTime: number[], reading: number) {
  const earlier = sameTime.find((other) => rows.firstReading[other] === rows.firstReading[row]) as number;
  const name = quoted(rows.readings[reading]?.name ?? "");
  return new Refusal(
    `Line ${rows.line[row]}: line ${rows.line[earlier]} gives ${name} another value for the same place and time.`,
  );
}
