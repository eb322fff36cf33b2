import { type Explanation, findExplanations } from "./explanations";
import type { Regression } from "./regression";
import type { Steps } from "./steps";
import type { Suspect } from "./suspects";
import { GRADE, SEARCH } from "./tuning";

const EXPLANATIONS_PER_STEP = 50;

/** The average of every probable explanation of a diary, each weighed by its probability. */
export interface Weighing {
  /** The probability that severity really rises (or falls) with at least one of the subjects. */
  support(subjects: readonly string[], rising: boolean): number;
  /** How probable each suspect is, and its effect times that. */
  shares: Map<Suspect, { chance: number; effect: number }>;
  /** The untreated severities of the outlook's days. */
  outlook: number[];
}

export function* explain(regressions: readonly Regression<Suspect>[]) {
  let explanations: Explanation[] = [];
  for (const regression of regressions) explanations = explanations.concat(yield* findExplanations(regression));
  const best = explanations.reduce((highest, { score }) => Math.max(highest, score), -Infinity);
  const probable = explanations.filter(({ score }) => score >= best - SEARCH.negligible);
  /** The log of how probable the diary is, all its explanations taken together. */
  const score = best + Math.log(probable.reduce((sum, { score }) => sum + Math.exp(score - best), 0));
  return { probable, score };
}

export function* weigh(regressions: readonly Regression<Suspect>[]): Steps<Weighing> {
  const { probable, score: total } = yield* explain(regressions);
  const weighed: { weight: number; acting: Suspect[] }[] = [];
  const shares: Weighing["shares"] = new Map();
  let expected: number[] = [];
  for (const { score, solve } of probable) {
    const weight = Math.exp(score - total);
    const { effects, outlook } = solve();
    const acting: Suspect[] = [];
    for (const { term, size } of effects) {
      if (size * Math.sign(term.effect.mean) >= GRADE.smallestEffect) acting.push(term);
      const { chance, effect } = shares.get(term) ?? { chance: 0, effect: 0 };
      shares.set(term, { chance: chance + weight, effect: effect + weight * size });
    }
    weighed.push({ weight, acting });
    expected = outlook.map((severity, day) => (expected[day] ?? 0) + weight * Math.max(0, severity));
    if (weighed.length % EXPLANATIONS_PER_STEP === 0) yield;
  }
  return {
    support(subjects, rising) {
      const names = (suspect: Suspect) => suspect.rising === rising && subjects.includes(suspect.subject);
      return weighed.reduce((sum, { weight, acting }) => (acting.some(names) ? sum + weight : sum), 0);
    },
    shares,
    outlook: expected,
  };
}
