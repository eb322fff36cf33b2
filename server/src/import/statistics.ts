import type { Statistic } from "./quantities";
import { MS_PER_HOUR, type Timeline } from "./timeline";

/** NaN where a file says nothing, and `WITHDRAWN` where it says that there is no value. */
export type Samples = Float32Array;
type Span = { from: number; to: number };

export function coveredHours(
  samples: Samples,
  { hours }: Timeline,
  { from, to }: Span,
  counts: (value: unknown) => boolean = Number.isFinite,
) {
  let covered = 0;
  for (let at = from; at < to; at++) if (counts(samples[at])) covered += hours[at] ?? NaN;
  return covered;
}

export function statistic(by: Statistic, samples: Samples, timeline: Timeline, span: Span): number {
  if (by === "max8h") return highestEightHours(samples, timeline, span);
  let [sum, weighted, covered, max, min] = [0, 0, 0, -Infinity, Infinity];
  for (let at = span.from; at < span.to; at++) {
    const value = samples[at] ?? NaN;
    if (!Number.isFinite(value)) continue;
    const hours = timeline.hours[at] ?? NaN;
    sum += value;
    weighted += value * hours;
    covered += hours;
    if (value > max) max = value;
    if (value < min) min = value;
  }
  return by === "mean" ? weighted / covered : by === "sum" ? sum : by === "max" ? max : min;
}

function highestEightHours(samples: Samples, timeline: Timeline, span: Span) {
  const { times, hours } = timeline;
  let [highest, weighted, covered, start] = [-Infinity, 0, 0, span.from];
  const include = (at: number, sign: number) => {
    if (!Number.isFinite(samples[at])) return;
    weighted += sign * (samples[at] ?? NaN) * (hours[at] ?? NaN);
    covered += sign * (hours[at] ?? NaN);
  };
  for (let end = span.from; end < span.to; end++) {
    include(end, 1);
    while ((times[end] ?? NaN) - (times[start] ?? NaN) >= 8 * MS_PER_HOUR) include(start++, -1);
    const full = (times[end] ?? NaN) - (times[span.from] ?? NaN) + (hours[end] ?? NaN) * MS_PER_HOUR;
    if (covered >= 6 && full >= 8 * MS_PER_HOUR) highest = Math.max(highest, weighted / covered);
  }
  return highest === -Infinity ? statistic("mean", samples, timeline, span) : highest;
}
