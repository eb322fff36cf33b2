import { quoted, Refusal } from "../refusal";
import { mayBeRunningTotal, runningTotalOf } from "../running-total";
import { isDaily, MS_PER_DAY, MS_PER_HOUR } from "../timeline";
import type { Axes } from "./axes";
import { textAttribute, type Variable } from "./variable";

function hasRain(everySeries: Iterable<Float32Array>, steps: number) {
  for (const samples of everySeries) if (samples.subarray(0, steps).some((value) => value > 0.01)) return true;
  return false;
}

/** Which kind of running total a variable of rain is, if any. */
export function totalIn(
  variable: Variable,
  { times, countsDays, run }: Axes,
  everySeries: () => Iterable<Float32Array>,
) {
  if (!mayBeRunningTotal(`${variable.name} ${textAttribute(variable, "long_name")}`)) return undefined;
  const kind = runningTotalOf(times, everySeries());
  if (isDaily(times)) {
    if (kind === "run" && (run !== undefined || !hasRain(everySeries(), 1))) return kind;
    // Daily sums count their time in days. ERA5-Land's own values at 00 UTC are the totals of the day before.
    return variable.name === "tp" && !countsDays && times.every((time) => time % MS_PER_DAY === 0) ? "day" : undefined;
  }
  const skipsHours = times.some((time, at) => time - (times[at - 1] ?? time) > MS_PER_HOUR);
  if (
    !kind &&
    skipsHours &&
    textAttribute(variable, "GRIB_stepType") === "accum" &&
    hasRain(everySeries(), times.length)
  ) {
    throw new Refusal(
      `${quoted(variable.name)} holds single hours' rain, and the file skips hours. Download them all.`,
    );
  }
  return kind;
}
