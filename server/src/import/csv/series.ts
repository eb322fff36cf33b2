import type { Point } from "@allergy-diary/domain";
import { isPollen, QUANTITIES } from "../quantities";
import { quoted, Refusal } from "../refusal";
import { mayBeRunningTotal, runningTotalOf, toAmounts } from "../running-total";
import { dayInZone, isDaily, MS_PER_DAY, timelineOf, zoneOf } from "../timeline";
import type { ConvertedReading } from "./row-units";
import type { Rows } from "./rows";

const item = (column: ArrayLike<number>, row: number) => column[row] as number;

/** The rows of each place, source and forecast run in turn, in file order. */
export function* groupByPlace({ count, lat, lon, measured, run }: Rows) {
  const compare = (a: number, b: number) =>
    item(lat, a) - item(lat, b) ||
    item(lon, a) - item(lon, b) ||
    item(measured, a) - item(measured, b) ||
    (run[a] || 0) - (run[b] || 0);
  const order = Array.from({ length: count }, (_, row) => row).sort(compare);
  for (let from = 0, to = 1; from < count; to++) {
    const first = item(order, from);
    if (to < count && compare(first, item(order, to)) === 0) continue;
    const point = { lat: item(lat, first), lon: item(lon, first) };
    yield {
      point,
      measured: measured[first] === 1,
      run: run[first] || undefined,
      members: order.slice(from, to),
      share: to / count,
    };
    from = to;
  }
}

const ascending = (times: number[]) => [...new Set(times)].sort((a, b) => a - b);
const timeOfDay = (time: number) => time - Math.floor(time / MS_PER_DAY) * MS_PER_DAY;

/** A day's value keeps a date that was written with 00:00 or 23:59. Any other moment has the place's date. */
function onPlaceDate(written: number, offset: number, point: Point) {
  const time = timeOfDay(written);
  if (Number.isNaN(offset) || time === 0 || time >= MS_PER_DAY - 60_000) return written;
  return dayInZone(written - offset, zoneOf(point)) * MS_PER_DAY + time;
}

/** Rows that share a timeline, with a run of samples for each of their readings. */
function sample(rows: Rows, members: number[], point: Point) {
  const { written, offset, firstReading, width } = rows;
  const stamps = ascending(members.map((row) => item(written, row)));
  const isPollutant = ({ quantity, final }: ConvertedReading) =>
    !final && QUANTITIES[quantity].gives[0]?.field === "aqi";
  const first = item(firstReading, item(members, 0));
  // Pollen is read once a day at some hour, but a pollutant's one value with a time is that hour's.
  const oneHour =
    stamps.length === 1 &&
    timeOfDay(item(stamps, 0)) !== 0 &&
    rows.readings.slice(first, first + width).every(isPollutant);
  const daily = isDaily(stamps) && !oneHour;
  const zoned = !daily && members.every((row) => !Number.isNaN(offset[row]));
  const timeOf = (row: number) =>
    daily
      ? onPlaceDate(item(written, row), item(offset, row), point)
      : item(written, row) - (zoned ? item(offset, row) : 0);
  const moments = members.map(timeOf);
  const times = ascending(moments);
  const slots = new Map(times.map((time, slot) => [time, slot]));
  const timeline = timelineOf(times, daily, zoned ? zoneOf(point) : undefined);

  const runs: Float32Array[] = [];
  members.forEach((row, member) => {
    const slot = slots.get(item(moments, member)) as number;
    for (let at = 0; at < width; at++) {
      const [reading, value] = [item(firstReading, row) + at, item(rows.values, row * width + at)];
      const run = (runs[reading] ??= new Float32Array(times.length).fill(NaN));
      if (!Number.isFinite(run[slot])) run[slot] = value;
      else if (!Number.isFinite(value) || value === run[slot]) continue;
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
  });
  return runs.flatMap((samples, at) => {
    const reading = rows.readings[at] as ConvertedReading;
    const total =
      !daily && reading.quantity === "precipMm" && mayBeRunningTotal(reading.name) && runningTotalOf(times, [samples]);
    return { reading, timeline, samples: total ? toAmounts(total, times, samples) : samples };
  });
}

/** One place's series. In a long file the taxa share their times, and each other reading has its own. */
export function seriesOf(rows: Rows, members: number[], point: Point) {
  if (rows.width === rows.readings.length) return sample(rows, members, point);
  const groups: number[][] = [];
  for (const row of members) {
    const reading = item(rows.firstReading, row);
    (groups[isPollen((rows.readings[reading] as ConvertedReading).quantity) ? 0 : reading + 1] ??= []).push(row);
  }
  return groups.flatMap((group) => sample(rows, group, point));
}

function contradiction(rows: Rows, row: number, sameTime: number[], reading: number) {
  const earlier = sameTime.find((other) => rows.firstReading[other] === rows.firstReading[row]) as number;
  const name = quoted(rows.readings[reading]?.name ?? "");
  return new Refusal(
    `Line ${rows.line[row]}: line ${rows.line[earlier]} gives ${name} another value for the same place and time.`,
  );
}
