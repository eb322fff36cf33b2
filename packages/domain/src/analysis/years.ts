import { type Day, dayFromNumber, dayNumber } from "../calendar";
import type { History } from "./history";
import type { Season } from "./seasons";
import { mapInSteps, type Steps } from "./steps";
import { type LikeDays, likeDaysOf, pairsOf, placesWithin, tallyOf, yearsOn } from "./tally";

/**
 * The dates of each season in two years running, oldest first. They reach from the earlier start to the later end, and
 * are compared also where only one of the two years had a season, as after a treatment that worked.
 */
export function* compareYears(history: History, seasons: readonly Season[]): Steps<LikeDays[]> {
  const spans = seasons
    .flatMap(({ from, to }) => [-1, 0].map((years) => ({ from: yearsOn(from, years), to: yearsOn(to, years) })))
    .sort((a, b) => a.from.localeCompare(b.from));
  const joined: typeof spans = [];
  for (const span of spans) {
    const open = joined.at(-1);
    if (!open || span.from > open.to) joined.push(span);
    else if (span.to > open.to) open.to = span.to;
  }
  const compared = yield* mapInSteps(joined, ({ from, to }) =>
    likeDaysOf(history, pairsOf(history, placesWithin(history, from, to), 1)),
  );
  return compared.filter((likeDays) => likeDays !== null);
}

export const WEEKS_IN_YEAR = 52;

export interface Week {
  from: Day;
  days: number;
  /** Null where no day was logged. */
  mean: number | null;
}

/** The two years of weeks that end today. */
export function latestWeeks(history: History, today: Day): Week[] {
  const start = dayNumber(today) + 1 - 2 * 7 * WEEKS_IN_YEAR;
  return Array.from({ length: 2 * WEEKS_IN_YEAR }, (_, week) => {
    const [from, to] = [dayFromNumber(start + 7 * week), dayFromNumber(start + 7 * week + 6)];
    const tally = tallyOf(history, placesWithin(history, from, to));
    return { from, days: tally?.days ?? 0, mean: tally?.mean ?? null };
  });
}
