import type { CarryOver } from "./carry-over";
import { type Candidate, type Fit, regression } from "./regression";
import type { Steps } from "./steps";
import type { Suspect } from "./suspects";
import type { Timeline } from "./timeline";

/** A set of suspects that together might account for the diary. */
export interface Explanation {
  /** The log of its probability, up to a constant that all explanations of a diary share. */
  score: number;
  solve(): { effects: { term: Suspect; size: number }[]; outlook: number[] };
}

interface Found extends Explanation {
  /** Its terms' places, in ascending order. */
  places: number[];
  visited: boolean;
}

/** The severity of a day with no trigger: slight for most people, but some are never free of symptoms. */
const BASELINES = [
  { effect: { mean: 1, spread: 0.5 }, chance: 0.95 },
  { effect: { mean: 3, spread: 1 }, chance: 0.05 },
];
/** Explanations whose score is this far below the best, some 3,000 times less probable, are dropped. */
export const NEGLIGIBLE = 8;
/** The search ends after visiting this many explanations without finding a better one. */
const IDLE_VISITS = 6;

/**
 * The probable explanations, found best first: each visit tries adding any suspect to the best explanation not yet
 * visited, and swapping any of its members for another. Nothing is random, so a diary always gets the same answer.
 */
export function* findExplanations(
  timeline: Timeline,
  severities: Float64Array,
  suspects: readonly Suspect[],
  carryOver: CarryOver & { chance: number },
): Steps<Explanation[]> {
  const dose = new Float64Array(severities.length).fill(1);
  const baselines = BASELINES.map(({ effect, chance }) => {
    return { subject: "baseline", rising: true, dose, effect, logOdds: Math.log(chance * carryOver.chance) };
  });
  const terms = [...baselines, ...suspects];
  const { empty, scoreWith, extend, solveWith } = yield* regression(timeline, severities, terms, carryOver);

  const found = new Map<string, Found>();
  let best = -Infinity;
  function consider(fit: Fit<Suspect>, candidate: Candidate<Suspect>, place: number) {
    const score = scoreWith(fit, candidate);
    if (!(score > best - NEGLIGIBLE) || fit.members.some(({ term }) => term.subject === candidate.term.subject)) return;
    const places = [...fit.members.map((member) => member.place), place].sort((a, b) => a - b);
    const key = places.join();
    if (!found.has(key))
      found.set(key, { score, places, visited: false, solve: () => solveWith(fit, candidate, place) });
    best = Math.max(best, score);
  }

  const fits = new Map<string, Fit<Suspect>>([["", empty]]);
  function* fitOf(places: readonly number[]): Steps<Fit<Suspect>> {
    const key = places.join();
    const fit = fits.get(key) ?? (yield* extend(yield* fitOf(places.slice(0, -1)), places.at(-1) ?? 0));
    fits.set(key, fit);
    return fit;
  }

  const grown = new Set<Fit<Suspect>>();
  function* grow(places: readonly number[]): Steps<void> {
    const fit = yield* fitOf(places);
    if (grown.has(fit)) return;
    grown.add(fit);
    const hasBaseline = places.some((place) => place < baselines.length);
    const open = hasBaseline ? fit.candidates : fit.candidates.slice(0, baselines.length);
    open.forEach((candidate, place) => consider(fit, candidate, place));
    yield;
  }

  yield* grow([]);
  for (let idle = 0; idle < IDLE_VISITS;) {
    let next: Found | undefined;
    for (const explanation of found.values())
      if (!explanation.visited && explanation.score > (next?.score ?? best - NEGLIGIBLE)) next = explanation;
    if (!next) break;
    next.visited = true;
    const bestBefore = best;
    yield* grow(next.places);
    for (const leaving of next.places) yield* grow(next.places.filter((place) => place !== leaving));
    if (best === bestBefore) idle++;
  }
  return [...found.values()];
}
