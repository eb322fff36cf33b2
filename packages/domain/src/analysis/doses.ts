import type { DiaryDay } from "../diary-days";
import type { Timeline } from "./timeline";

/** The readings at which a reaction starts and at which it is full. */
export type Ramp = readonly [start: number, full: number];

/** How a day's exposure is shared between that day, the next and the one after. */
export type Lag = readonly [number, number, number];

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

/** 1 on the days that have something, and 0 on those that lack it. Any other day has it as often as those did. */
export function doseOfDays({ rows }: Timeline, has: (day: DiaryDay) => boolean | undefined) {
  const dose = new Float64Array(rows.length);
  const unknown: number[] = [];
  let daysWith = 0;
  for (let row = 0, count = dose.length; row < count; row++) {
    const logged = rows[row]?.logged;
    const present = logged && has(logged);
    if (present === undefined) unknown.push(row);
    else if (present) {
      dose[row] = 1;
      daysWith++;
    }
  }
  for (const row of unknown) dose[row] = daysWith / (rows.length - unknown.length);
  return dose;
}
