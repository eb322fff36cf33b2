import type { History } from "./history";
import type { Steps } from "./steps";
import { SEASON } from "./tuning";

const DAYS_PER_STEP = 300;
const ROUNDS = 3;

/** A run of logged days that lie well above the person's quiet level, by its first and last place in the history. */
export interface Spell {
  first: number;
  last: number;
}

export interface Spells {
  spells: Spell[];
  /** The mean untreated severity outside them. */
  quiet: number;
  /** Each logged day's untreated severity, averaged with its neighbours'. */
  levels: number[];
}

function* smooth({ numbers, untreated }: History): Steps<number[]> {
  const { reach } = SEASON;
  const levels: number[] = [];
  for (let place = 0, first = 0; place < numbers.length; place++) {
    const centre = numbers[place] ?? 0;
    while ((numbers[first] ?? 0) <= centre - reach) first++;
    let [sum, weights] = [0, 0];
    for (let other = first; (numbers[other] ?? Infinity) < centre + reach; other++) {
      const weight = reach - Math.abs((numbers[other] ?? 0) - centre);
      sum += weight * (untreated[other] ?? 0);
      weights += weight;
    }
    levels.push(sum / weights);
    if (place % DAYS_PER_STEP === 0) yield;
  }
  return levels;
}

/** The runs of days above the edge, each without a lull. */
function runsAbove(edge: number, levels: readonly number[], { numbers, untreated }: History) {
  const runs: Spell[] = [];
  let open: Spell | undefined;
  for (let place = 0; place < levels.length; place++) {
    if ((levels[place] ?? 0) < edge) open = undefined;
    else if ((untreated[place] ?? 0) >= edge) {
      if (open && (numbers[place] ?? 0) - (numbers[open.last] ?? 0) - 1 <= SEASON.gap) open.last = place;
      else runs.push((open = { first: place, last: place }));
    }
  }
  return runs;
}

/** Runs are joined across short lulls. A few bad days on their own neither begin a spell nor prolong one. */
function spellsAbove(edge: number, levels: readonly number[], history: History) {
  const daysFrom = (first: number, last: number) => (history.numbers[last] ?? 0) - (history.numbers[first] ?? 0) + 1;
  const spells: Spell[] = [];
  for (const run of runsAbove(edge, levels, history)) {
    const open = spells.at(-1);
    if (daysFrom(run.first, run.last) < SEASON.shortestRun) continue;
    if (open && daysFrom(open.last, run.first) - 2 <= SEASON.lull) open.last = run.last;
    else spells.push(run);
  }
  return spells.filter(
    ({ first, last }) => last - first + 1 >= SEASON.fewestDays && daysFrom(first, last) >= SEASON.shortest,
  );
}

/** The places of the logged days that lie in none of the spells. */
export function placesOutside(spells: readonly Spell[], { days }: History) {
  const places: number[] = [];
  let place = 0;
  for (const { first, last } of [...spells, { first: days.length, last: days.length }]) {
    while (place < first) places.push(place++);
    place = last + 1;
  }
  return places;
}

const meanAt = (places: readonly number[], values: readonly number[]) =>
  places.reduce((sum, place) => sum + (values[place] ?? 0), 0) / places.length;

/** The spells say which days are quiet, and the quiet level says what a spell is, so the two are settled in turns. */
export function* findSpells(history: History): Steps<Spells> {
  const levels = yield* smooth(history);
  let quiet = Float64Array.from(levels).sort()[Math.floor(SEASON.quietShare * levels.length)] ?? 0;
  let spells: Spell[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    yield;
    spells = spellsAbove(quiet + SEASON.edge, levels, history);
    const outside = placesOutside(spells, history);
    if (outside.length > 0) quiet = meanAt(outside, history.untreated);
  }
  return { spells, quiet, levels };
}
