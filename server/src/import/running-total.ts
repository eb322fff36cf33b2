import type { ImportOptions } from "./options";
import { quoted, Refusal } from "./refusal";
import { MS_PER_DAY } from "./timeline";

/** Millimetres by which packed values may wobble. */
const NOISE = 0.05;

/** The value at midnight still belongs to the day before. */
const passesMidnight = (from: number, to: number) => Math.ceil(from / MS_PER_DAY) < Math.ceil(to / MS_PER_DAY);

/**
 * Turns running totals of rain into the rain from each time until the next, in place. ECMWF gives hourly amounts and
 * both kinds of total under one name, so the operator must say which these are.
 */
export function toAmounts(
  name: string,
  times: readonly number[],
  samples: Float32Array,
  { accumulated }: ImportOptions,
) {
  if (!accumulated && /accumulated|cumulative|_acc\b|^tp\b/i.test(name)) {
    throw new Refusal(
      `${quoted(name)} may be a running total. Add --accumulated run (since the forecast's start), ` +
        "--accumulated day (since 00 UTC, as in ERA5-Land) or --accumulated no (each step's own rain, as in ERA5).",
    );
  }
  if (!accumulated || accumulated === "no") return samples;
  const [first = 0, second = 0] = times;
  // A series that starts one step after midnight has that step's rain in its first value.
  const startsDay = accumulated === "day" && (2 * first - second) % MS_PER_DAY === 0 && first % MS_PER_DAY !== 0;
  const firstStep = startsDay ? (samples[0] ?? 0) : 0;
  times.forEach((time, at) => {
    const restarts = accumulated === "day" && passesMidnight(time, times[at + 1] ?? time);
    const before = restarts ? (time % MS_PER_DAY === 0 ? 0 : NaN) : (samples[at] ?? NaN);
    const amount = (samples[at + 1] ?? NaN) - before;
    if (Number.isFinite(amount) && amount < -NOISE) {
      throw new Refusal(`${quoted(name)} falls, which a total cannot: --accumulated ${accumulated} does not fit it.`);
    }
    samples[at] = Number.isFinite(amount) ? Math.max(0, amount) + (at === 0 ? firstStep : 0) : NaN;
  });
  return samples;
}
