import { type Family, readerOf, sourceGroupOf } from "./factors";
import type { Timeline } from "./timeline";
import { READINGS } from "./tuning";

/** Each day with the value of `days` later, or the nearest to that. */
function shifted(values: Float64Array, lived: Timeline["lived"], days: number) {
  let source = 0;
  return Float64Array.from(lived, ({ number }) => {
    while ((lived[source + 1]?.number ?? Infinity) <= number + days) source++;
    return values[source] ?? 0;
  });
}

/**
 * A family's value on each lived day. A day without a reading takes the typical season's pollen, else a reading of the
 * last few days, else the mean. Where that leaves many days to guesswork, a second series has them at the lowest
 * reading, and the diary decides between the two. Estimated weather is never used.
 */
export function readingsOf({ lived, rows, outlook }: Timeline, family: Family) {
  const [read, group] = [readerOf(family), sourceGroupOf(family)];
  const values = new Float64Array(lived.length);
  const [unknown, seasonal]: [number[], number[]] = [[], []];
  let [sum, count, lowest, last, lastDay] = [0, 0, Infinity, 0, -Infinity];
  lived.forEach(({ number, conditions }, at) => {
    const estimated = conditions?.source[group] === "estimate";
    const value = conditions && (!estimated || group === "pollen") ? read(conditions) : null;
    values[at] = value ?? last;
    if (value === null) {
      if (number - lastDay > READINGS.heldDays) unknown.push(at);
      return;
    }
    if (estimated) seasonal.push(at);
    if (value < lowest) lowest = value;
    sum += value;
    count++;
    last = value;
    lastDay = number;
  });
  if (count === 0) return { series: [], seasonOnly: false };
  for (const at of unknown) values[at] = sum / count;

  const seasonOnly = seasonal.length > 0 && count - seasonal.length < READINGS.fewest;
  if (seasonOnly)
    return { series: [values, ...READINGS.seasonShifts.map((days) => shifted(values, lived, days))], seasonOnly };
  const today = rows[outlook.start]?.at ?? lived.length;
  const guessed = [...unknown, ...seasonal.filter((at) => at < today)];
  if (group !== "pollen" || guessed.length <= READINGS.heldDays + outlook.end - outlook.start)
    return { series: [values], seasonOnly };
  const quiet = values.slice();
  for (const at of guessed) quiet[at] = lowest;
  return { series: [values, quiet], seasonOnly };
}
