import { carryOverFilter, type Surprises } from "./carry-over";
import type { Steps } from "./steps";
import type { Term } from "./suspects";
import type { Timeline } from "./timeline";
import { type CarryOver, NOISE } from "./tuning";

/** A term as it stands once a fit's members are allowed for. */
export interface Candidate<T extends Term> {
  term: T;
  surprises: Surprises;
  /** Its effect would be `pull / precision`. */
  pull: number;
  precision: number;
}

interface Member<T extends Term> extends Candidate<T> {
  place: number;
  /** How far a unit of each candidate's effect stands in for this member's. */
  overlap: number[];
}

/**
 * A Bayesian linear regression with a normal prior on each effect and an inverse-gamma prior on the variance. Terms are
 * taken in one at a time by Gaussian elimination, so every further candidate is scored without reading the diary again.
 */
export interface Fit<T extends Term> {
  members: Member<T>[];
  candidates: Candidate<T>[];
  unexplained: number;
  logWeight: number;
}

function dot(a: Float64Array, b: Float64Array) {
  let sum = 0;
  for (let row = 0, count = a.length; row < count; row++) sum += (a[row] ?? 0) * (b[row] ?? 0);
  return sum;
}

const priorPrecision = ({ effect }: Term) => NOISE.variance / (effect.spread * effect.spread);

export function* regression<T extends Term>(timeline: Timeline, terms: readonly T[], carryOver: CarryOver) {
  const severities = Float64Array.from(timeline.rows, ({ untreated }) => untreated);
  const filter = carryOverFilter(timeline, carryOver);
  const observed = filter.surprises(severities);
  const candidates: Candidate<T>[] = [];
  let shared: { dose: Float64Array; surprises: Surprises; withItself: number; withSeverity: number } | undefined;
  for (const term of terms) {
    if (shared?.dose !== term.dose) {
      yield;
      const surprises = filter.surprises(term.dose);
      const { logged } = surprises;
      shared = {
        dose: term.dose,
        surprises,
        withItself: dot(logged, logged),
        withSeverity: dot(logged, observed.logged),
      };
    }
    const prior = priorPrecision(term);
    const { surprises, withItself, withSeverity } = shared;
    candidates.push({ term, surprises, precision: withItself + prior, pull: withSeverity + prior * term.effect.mean });
  }
  const empty: Fit<T> = {
    members: [],
    candidates,
    unexplained: dot(observed.logged, observed.logged) + NOISE.variance * NOISE.days,
    logWeight: Math.log(carryOver.chance) - filter.logDeterminant / 2,
  };

  // Few terms ever join a fit, so only their products with the others are worked out.
  const products = new Map<Surprises, number[]>();
  function* productsWith(one: Surprises, place: number): Steps<number[]> {
    const known = products.get(one);
    if (known) return known;
    const row: number[] = [];
    let [previous, product] = [null as Surprises | null, 0];
    for (const { surprises } of candidates) {
      if (surprises !== previous) {
        product = products.get(surprises)?.[place] ?? dot(one.logged, surprises.logged);
        previous = surprises;
        yield;
      }
      row.push(product);
    }
    products.set(one, row);
    return row;
  }

  const unexplainedWith = (fit: Fit<T>, { term, pull, precision }: Candidate<T>) =>
    fit.unexplained + priorPrecision(term) * term.effect.mean * term.effect.mean - (pull * pull) / precision;
  const logWeightWith = (fit: Fit<T>, { term, precision }: Candidate<T>) =>
    fit.logWeight + term.logOdds - Math.log(precision / priorPrecision(term)) / 2;

  /** The log of how probable the fit is with this candidate added, up to a constant that all fits share. */
  const scoreWith = (fit: Fit<T>, candidate: Candidate<T>) =>
    logWeightWith(fit, candidate) -
    ((timeline.loggedDays + NOISE.days) / 2) * Math.log(unexplainedWith(fit, candidate));

  function* extend(fit: Fit<T>, place: number): Steps<Fit<T>> {
    const joining = fit.candidates[place];
    if (!joining) return fit;
    const overlap = (yield* productsWith(joining.surprises, place)).map((product, other) => {
      for (const { overlap, precision } of fit.members)
        product -= (overlap[place] ?? 0) * (overlap[other] ?? 0) * precision;
      return product / joining.precision;
    });
    return {
      members: [...fit.members, { ...joining, place, overlap }],
      candidates: fit.candidates.map(({ term, surprises, pull, precision }, other) => {
        const share = overlap[other] ?? 0;
        return {
          term,
          surprises,
          pull: pull - share * joining.pull,
          precision: precision - share * share * joining.precision,
        };
      }),
      unexplained: unexplainedWith(fit, joining),
      logWeight: logWeightWith(fit, joining),
    };
  }

  /** The effects, and the severities expected on the outlook's days, of the fit with this candidate added. */
  function solveWith(fit: Fit<T>, candidate: Candidate<T>, place: number) {
    const { term, surprises, pull, precision } = candidate;
    const effects = [{ term, surprises, place, size: pull / precision }];
    for (const member of [...fit.members].reverse()) {
      let size = member.pull / member.precision;
      for (const later of effects) size -= (member.overlap[later.place] ?? 0) * later.size;
      effects.push({ term: member.term, surprises: member.surprises, place: member.place, size });
    }
    const outlook = observed.ahead.map((surprise, day) => {
      let expected = (severities[timeline.outlook.start + day] ?? 0) - surprise;
      for (const { size, surprises } of effects) expected += size * (surprises.ahead[day] ?? 0);
      return expected;
    });
    return { effects, outlook };
  }

  return { empty, scoreWith, extend, solveWith };
}

export type Regression<T extends Term> = ReturnType<typeof regression<T>> extends Steps<infer Result> ? Result : never;
