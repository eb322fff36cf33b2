import type { Day } from "../calendar";
import { roundToTenth } from "../scores";
import type { Sensitivity } from "../vocabulary";
import { CARRY_OVERS } from "./carry-over";
import { type Explanation, findExplanations, NEGLIGIBLE } from "./explanations";
import type { History } from "./history";
import type { OutlookDay } from "./results";
import type { Steps } from "./steps";
import { listSuspects } from "./suspects";
import { layOut } from "./timeline";

/** A smaller effect at full exposure does not back a finding, however sure a long diary makes it. */
const SMALLEST_EFFECT = 0.6;
const EXPLANATIONS_PER_STEP = 50;

export interface Model {
  /** The probability that severity really rises (or falls) with at least one of the subjects. */
  support(subjects: readonly string[], rising: boolean): number;
  outlook: OutlookDay[];
}

/** Averages over every probable explanation of the diary, each weighed by its probability. */
export function* fitModel(
  history: History,
  tagIds: readonly string[],
  sensitivities: readonly Sensitivity[],
  outlookDays: readonly Day[],
): Steps<Model> {
  const timeline = yield* layOut(history, outlookDays);
  const suspects = yield* listSuspects(timeline, tagIds, sensitivities);
  const severities = Float64Array.from(timeline.rows, ({ logged }) => logged?.severity ?? 0);
  let explanations: Explanation[] = [];
  for (const carryOver of CARRY_OVERS)
    explanations = explanations.concat(yield* findExplanations(timeline, severities, suspects, carryOver));

  const best = explanations.reduce((highest, { score }) => Math.max(highest, score), -Infinity);
  const weighed: { weight: number; acting: { subject: string; rising: boolean }[] }[] = [];
  let expected = outlookDays.map(() => 0);
  let total = 0;
  for (const { score, solve } of explanations) {
    if (score < best - NEGLIGIBLE) continue;
    const weight = Math.exp(score - best);
    const { effects, outlook } = solve();
    const acting = effects.filter(({ term, size }) => size * Math.sign(term.effect.mean) >= SMALLEST_EFFECT);
    weighed.push({ weight, acting: acting.map(({ term }) => term) });
    expected = expected.map((sum, day) => sum + weight * Math.min(5, Math.max(0, outlook[day] ?? 0)));
    total += weight;
    if (weighed.length % EXPLANATIONS_PER_STEP === 0) yield;
  }

  return {
    support(subjects, rising) {
      const names = (suspect: { subject: string; rising: boolean }) =>
        suspect.rising === rising && subjects.includes(suspect.subject);
      return weighed.reduce((sum, { weight, acting }) => (acting.some(names) ? sum + weight : sum), 0) / total;
    },
    // A day's severity is its highest, so it cannot end below what is already logged.
    outlook: outlookDays.map((day, at) => ({
      day,
      severity: roundToTenth(Math.max((expected[at] ?? 0) / total, severities[timeline.outlook.start + at] ?? 0)),
    })),
  };
}
