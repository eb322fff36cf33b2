import { MS_PER_DAY } from "./timeline";

/** Rain added up since the forecast's start, or since 00 UTC of each day as in ERA5-Land. */
export type RunningTotal = "run" | "day";

/** Millimetres by which packed values may wobble. */
const NOISE = 0.01;

export const mayBeRunningTotal = (description: string) => /accumulated|cumulative|_acc\b|^tp\b/i.test(description);

/** ECMWF gives hourly amounts and both kinds of total under one name, so only the values tell which these are. */
export function runningTotalOf(times: readonly number[], everySeries: Iterable<Float32Array>) {
  let kind: RunningTotal | undefined;
  for (const samples of everySeries) {
    for (let at = 1; at < times.length; at++) {
      const change = (samples[at] as number) - (samples[at - 1] as number);
      if (!Number.isFinite(change)) continue;
      if (change > NOISE) kind ??= "run";
      if (change >= -NOISE) continue;
      if (!passesMidnight(times, at)) return undefined;
      kind = "day";
    }
  }
  return kind;
}

/** The value at midnight still belongs to the day before. */
const passesMidnight = (times: readonly number[], at: number) =>
  Math.ceil((times[at - 1] as number) / MS_PER_DAY) < Math.ceil((times[at] as number) / MS_PER_DAY);

/** Turns totals into the rain from each time until the next, in place. */
export function toAmounts(kind: RunningTotal, times: readonly number[], samples: Float32Array) {
  const [first = 0, second = 0] = times;
  const firstStep = (2 * first - second) % MS_PER_DAY === 0 && first % MS_PER_DAY !== 0 ? (samples[0] as number) : 0;
  for (let at = 1; at < times.length; at++) {
    let before = samples[at - 1] as number;
    if (kind === "day" && passesMidnight(times, at)) before = (times[at - 1] as number) % MS_PER_DAY === 0 ? 0 : NaN;
    const amount = (samples[at] as number) - before;
    samples[at - 1] = Number.isFinite(amount) ? Math.max(0, amount) : NaN;
  }
  samples[times.length - 1] = NaN;
  // A series that starts one step after midnight has that step's rain in its first value.
  if (kind === "day") samples[0] = (samples[0] as number) + firstStep;
  return samples;
}
