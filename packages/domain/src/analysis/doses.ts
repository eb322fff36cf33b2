import { type Family, readerOf, sourceGroupOf } from "./factors";
import type { Timeline } from "./timeline";

/** The readings at which a reaction starts and at which it is full. */
export type Ramp = readonly [start: number, full: number];

/** How a day's exposure is shared between that day, the next and the one after. */
export type Lag = readonly [number, number, number];

/** How much of a reading's distance from its mean is left after a day without a reading. */
const PERSISTENCE = 0.99;

/** A family's real or estimated readings on the lived days, with the gaps filled. Null if it has none. */
export function readingsOf({ lived }: Timeline, family: Family, estimated: boolean) {
  const [read, group] = [readerOf(family), sourceGroupOf(family)];
  const values = new Float64Array(lived.length);
  let [sum, count] = [0, 0];
  for (let at = 0; at < lived.length; at++) {
    const conditions = lived[at]?.conditions;
    const value = conditions && (conditions.source[group] === "estimate") === estimated ? read(conditions) : null;
    values[at] = value ?? NaN;
    if (value === null) continue;
    sum += value;
    count++;
  }
  if (count === 0) return null;
  if (count === lived.length) return values;

  const mean = sum / count;
  let [last, lastDay] = [mean, -Infinity];
  lived.forEach(({ number }, at) => {
    const value = values[at] ?? NaN;
    if (Number.isNaN(value)) values[at] = mean + (last - mean) * PERSISTENCE ** (number - lastDay);
    else {
      last = value;
      lastDay = number;
    }
  });
  return values;
}

/** From 0 to 1 for each reading. */
export function exposureTo(readings: Float64Array, [start, full]: Ramp) {
  const exposure = new Float64Array(readings.length);
  for (let at = 0, count = exposure.length; at < count; at++) {
    const level = ((readings[at] ?? 0) - start) / (full - start);
    if (level > 0) exposure[at] = level < 1 ? level : 1;
  }
  return exposure;
}

/** The exposure that is felt on each row. The days before the first are taken to have been like it. */
export function doseOf(exposure: Float64Array, { rows }: Timeline, [sameDay, nextDay, dayAfter]: Lag) {
  const dose = new Float64Array(rows.length);
  const first = exposure[0] ?? 0;
  for (let row = 0, count = dose.length; row < count; row++) {
    const at = rows[row]?.at ?? 0;
    dose[row] =
      sameDay * (exposure[at] ?? first) +
      nextDay * (exposure[at - 1] ?? first) +
      dayAfter * (exposure[at - 2] ?? first);
  }
  return dose;
}

/** 1 on the days with the tag. A day that is not logged yet may have it as often as the logged ones did. */
export function doseOfTag(tagId: string, { rows, loggedDays, outlook }: Timeline) {
  const dose = new Float64Array(rows.length);
  let tagged = 0;
  for (let row = 0, count = dose.length; row < count; row++) {
    if (!rows[row]?.logged?.tagIds.includes(tagId)) continue;
    dose[row] = 1;
    tagged++;
  }
  for (let row = outlook.start; row < outlook.end; row++) if (!rows[row]?.logged) dose[row] = tagged / loggedDays;
  return dose;
}
