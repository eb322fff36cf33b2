import type { ImportOptions } from "./options";
import { quoted, Refusal } from "./refusal";
import { MS_PER_DAY } from "./timeline";

/** Millimetres by which packed values may wobble. */
const NOISE = 0.05;
const KINDS =
  "run (since the forecast's start), day (since 00 UTC, as in ERA5-Land) or no (each step's own, as in ERA5)";

/** Turns totals into the rain from each time until the next, in place. ECMWF gives every kind under one name. */
export function toAmounts(name: string, times: readonly number[], samples: Float32Array, options: ImportOptions) {
  const kind = options.accumulated ?? (/accumulated|cumulative|_acc\b|^tp\b/i.test(name) ? undefined : "no");
  if (!kind) throw new Refusal(`${quoted(name)} may be a running total of rain. Add --accumulated ${KINDS}.`);
  if (kind === "no") return;
  const [first = 0, second = 0] = times;
  // A series that starts one step after midnight has that step's rain in its first value.
  const startsDay = kind === "day" && (2 * first - second) % MS_PER_DAY === 0 && first % MS_PER_DAY !== 0;
  const firstStep = startsDay ? (samples[0] ?? 0) : 0;
  times.forEach((time, at) => {
    // The value at midnight still belongs to the day before.
    const restarts = kind === "day" && Math.ceil(time / MS_PER_DAY) < Math.ceil((times[at + 1] ?? 0) / MS_PER_DAY);
    const amount = (samples[at + 1] ?? NaN) - (restarts ? (time % MS_PER_DAY === 0 ? 0 : NaN) : (samples[at] ?? NaN));
    samples[at] = Number.isFinite(amount) ? Math.max(0, amount) + (at === 0 ? firstStep : 0) : NaN;
    if (amount < -NOISE && amount > -Infinity) throw new Refusal(`${quoted(name)} falls, so it is no ${kind}'s total.`);
  });
}
