import type { Candidate, Fit, Regression } from "./regression";
import type { Steps } from "./steps";
import { BASELINE, type Suspect } from "./suspects";
import { SEARCH } from "./tuning";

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

/**
 * The probable explanations, found best first: each visit tries adding any suspect to the best explanation not yet
 * visited, and swapping any of its members for another. Each has one baseline. Nothing is random, so a diary always gets
 * the same answer.
 */
export function* findExplanations({ empty, scoreWith, extend, solveWith }: Regression<Suspect>): Steps<Explanation[]> {
  const { negligible, idleVisits } = SEARCH;
  const placesOf = (baseline: boolean) =>
    empty.candidates.flatMap(({ term }, place) => ((term.subject === BASELINE) === baseline ? place : []));
  const [baselines, others] = [placesOf(true), placesOf(false)];
  const found = new Map<string, Found>();
  let best = -Infinity;
  function consider(fit: Fit<Suspect>, candidate: Candidate<Suspect>, place: number) {
    const score = scoreWith(fit, candidate);
    if (!(score > best - negligible) || fit.members.some(({ term }) => term.subject === candidate.term.subject)) return;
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
    for (const place of places.some((place) => baselines.includes(place)) ? others : baselines) {
      const candidate = fit.candidates[place];
      if (candidate) consider(fit, candidate, place);
    }
    yield;
  }

  yield* grow([]);
  for (let idle = 0; idle < idleVisits;) {
    let next: Found | undefined;
    for (const explanation of found.values())
      if (!explanation.visited && explanation.score > (next?.score ?? best - negligible)) next = explanation;
    if (!next) break;
    next.visited = true;
    const bestBefore = best;
    yield* grow(next.places);
    for (const leaving of next.places) yield* grow(next.places.filter((place) => place !== leaving));
    if (best === bestBefore) idle++;
  }
  return [...found.values()];
}
