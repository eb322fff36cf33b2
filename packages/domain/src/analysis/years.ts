import { type Day, dayNumber, daysBetween } from "../calendar";
import type { History } from "./history";
import type { Season } from "./seasons";
import { mapInSteps, type Steps } from "./steps";
import { type LikeDays, likeDaysOf, pairsOf, placesWithin, tallyOf, yearOf, yearsOn } from "./tally";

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
const DRAWN_YEARS = 3;

/** A calendar year's mean severities, week by week from 1 January. Null where no day was logged. */
export interface YearOfWeeks {
  year: number;
  means: (number | null)[];
}

/** From 0. The last week takes the year's odd days. */
export const weekOfYear = (day: Day) =>
  Math.min(WEEKS_IN_YEAR - 1, Math.floor(daysBetween(`${yearOf(day)}-01-01`, day) / 7));

function weeksOf(year: number, history: History): YearOfWeeks {
  const first = dayNumber(`${year}-01-01`);
  const weeks = Array.from({ length: WEEKS_IN_YEAR }, (): number[] => []);
  for (const place of placesWithin(history, `${year}-01-01`, `${year}-12-31`))
    (weeks[Math.floor(((history.numbers[place] ?? 0) - first) / 7)] ?? weeks.at(-1))?.push(place);
  return { year, means: weeks.map((places) => tallyOf(history, places)?.mean ?? null) };
}

/** The last years that were logged, latest first. */
export function latestYears(history: History) {
  const years = [...new Set(history.days.map(({ day }) => yearOf(day)))];
  return mapInSteps(years.slice(-DRAWN_YEARS).reverse(), (year) => weeksOf(year, history));
}
