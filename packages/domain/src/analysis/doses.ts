import type { Timeline } from "./timeline";
import type { Lag, Ramp } from "./tuning";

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

/**
 * A yes is 1 more than a no, and the answers add up to 0, which a day without one has. So they can explain only how yes
 * days differ from no days, and never the person's level.
 */
export function doseOfAnswers({ rows }: Timeline, tagId: string) {
  const answers = rows.map(({ logged }) => logged?.tagAnswers[tagId]);
  const given = answers.filter((answer) => answer !== undefined);
  const shareOfYes = given.filter(Boolean).length / given.length;
  return Float64Array.from(answers, (answer) => (answer === undefined ? 0 : Number(answer) - shareOfYes));
}
