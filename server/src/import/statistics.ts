import { MS_PER_HOUR, type Timeline } from "./timeline";

export type Statistic = "mean" | "max" | "min" | "sum" | "max8h";
type Span = { from: number; to: number };

/** What the samples of a span add up to. A sample is NaN where a file says nothing, and -Infinity where it withdraws. */
export function summarise(samples: Float32Array, { hours }: Timeline, { from, to }: Span) {
  let [sum, weighted, covered, withdrawn, max, min] = [0, 0, 0, 0, -Infinity, Infinity];
  for (let at = from; at < to; at++) {
    const value = samples[at] ?? NaN;
    const length = hours[at] ?? 0;
    if (value === -Infinity) withdrawn += length;
    if (!Number.isFinite(value)) continue;
    sum += value;
    weighted += value * length;
    covered += length;
    if (value > max) max = value;
    if (value < min) min = value;
  }
  return { mean: weighted / covered, sum, max, min, covered, withdrawn };
}

/** The highest mean of eight hours of which six have readings, or else the mean of all. */
export function highestEightHours(samples: Float32Array, timeline: Timeline, span: Span) {
  const { times, hours } = timeline;
  let highest = -Infinity;
  for (let from = span.from, last = from; last < span.to; last++) {
    const [time, start] = [times[last] ?? NaN, times[span.from] ?? NaN];
    while (time - (times[from] ?? NaN) >= 8 * MS_PER_HOUR) from++;
    if ((time - start) / MS_PER_HOUR + (hours[last] ?? 0) < 8) continue;
    const { mean, covered } = summarise(samples, timeline, { from, to: last + 1 });
    if (covered >= 6) highest = Math.max(highest, mean);
  }
  return highest === -Infinity ? summarise(samples, timeline, span).mean : highest;
}
