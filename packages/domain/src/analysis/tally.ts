import type { Day } from "../calendar";
import type { History } from "./history";

/** A bad day has at least this severity. */
export const BAD_SEVERITY = 3;
/** Two sets of days are compared once each has this many. */
export const COMPARED_DAYS = 14;

/** Some logged days, from the first to the last. Colds are left out. */
export interface Tally {
  from: Day;
  to: Day;
  days: number;
  mean: number;
  badDays: number;
  /** Days on which an as-needed medicine was noted. There may have been more. */
  asNeededDays: number;
}

/** The very same dates of two years, each logged in both, so that counts can be set side by side. */
export interface LikeDays {
  earlier: Tally;
  later: Tally;
}

/** `places` are ascending places in the history's days. */
export function tallyOf({ days, severities, treated }: History, places: readonly number[]): Tally | null {
  const [first, last] = [days[places[0] ?? -1], days[places.at(-1) ?? -1]];
  if (!first || !last) return null;
  let [sum, badDays, asNeededDays] = [0, 0, 0];
  for (const place of places) {
    const severity = severities[place] ?? 0;
    sum += severity;
    if (severity >= BAD_SEVERITY) badDays++;
    if (treated[place]) asNeededDays++;
  }
  return { from: first.day, to: last.day, days: places.length, mean: sum / places.length, badDays, asNeededDays };
}

export const yearOf = (day: Day) => Number(day.slice(0, 4));

/** The same date in another year. It sorts rightly, but may be a 29 February that does not exist. */
export const yearsOn = (day: Day, years: number) => `${yearOf(day) + years}${day.slice(4)}`;

/** How many of the logged days are before this one. */
function daysBefore({ days }: History, day: Day) {
  let [low, high] = [0, days.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((days[middle]?.day ?? day) < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function placesWithin(history: History, from: Day, to: Day) {
  const places: number[] = [];
  for (let place = daysBefore(history, from); place < history.days.length; place++) {
    if ((history.days[place]?.day ?? to) > to) break;
    places.push(place);
  }
  return places;
}

export type Pair = readonly [earlier: number, later: number];

/** Each of these days with the same date some years on, where that was logged too. */
export function pairsOf({ days, places }: History, earlier: readonly number[], years: number) {
  const pairs: Pair[] = [];
  for (const place of earlier) {
    const later = places.get(yearsOn(days[place]?.day ?? "", years));
    if (later !== undefined) pairs.push([place, later]);
  }
  return pairs;
}

/** Null with too few pairs to compare. */
export function likeDaysOf(history: History, pairs: readonly Pair[]): LikeDays | null {
  const side = (which: 0 | 1) =>
    tallyOf(
      history,
      pairs.map((pair) => pair[which]),
    );
  const [earlier, later] = [side(0), side(1)];
  return earlier && later && pairs.length >= COMPARED_DAYS ? { earlier, later } : null;
}
