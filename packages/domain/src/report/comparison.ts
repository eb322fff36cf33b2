import { type Analysis, COMPARED_DAYS } from "../analysis";
import { yearsOn } from "../analysis/tally";
import { addDays, periodStart } from "../calendar";
import type { DaySpan } from "../severity-series";
import type { ReportDay } from "./days";
import { type Figures, figuresOf } from "./figures";
import { isWithin, lengthOf, overlap, YEAR } from "./period";

export type ComparedPeriods = Record<"earlier" | "later", DaySpan>;

/** One year's half of a comparison. */
export interface Side {
  period: DaySpan;
  days: ReportDay[];
  figures: Figures;
}

/** The same dates of two years, each logged in both and in neither a cold. */
export type LikeSides = Record<"earlier" | "later", Side>;

/** Page one has room for a spring's pair and an autumn's. */
const MOST_SEASONS = 2;
/** A stretch that follows the latest one's dates more closely than this is last year's end of the same season. */
const OWN_SEASON_DAYS = 21;

export const yearBefore = ({ from, to }: DaySpan): DaySpan => ({ from: yearsOn(from, -1), to: yearsOn(to, -1) });

/** The analysis's latest pairs of seasons that the period is about: half of the one lies in the other. */
export function comparedSeasons({ yearOnYear }: Analysis, period: DaySpan): ComparedPeriods[] {
  const isAbout = (season: DaySpan) =>
    2 * lengthOf(overlap(season, period)) >= Math.min(lengthOf(season), lengthOf(period));
  const pairs = yearOnYear.filter(({ later }) => isAbout(later));
  const since = addDays(pairs.at(-1)?.later.to ?? period.to, OWN_SEASON_DAYS - YEAR);
  return pairs.filter(({ later }) => later.from > since).slice(-MOST_SEASONS);
}

/** For a person without seasons: the period, or its last 12 months, and the same dates a year earlier. */
export function comparedYears(period: DaySpan): ComparedPeriods {
  const later = overlap(period, { from: periodStart(period.to, YEAR), to: period.to });
  return { later, earlier: yearBefore(later) };
}

function sideOf(days: ReportDay[]): Side {
  const period = { from: days[0]?.day ?? "", to: days.at(-1)?.day ?? "" };
  return { period, days, figures: figuresOf(days) };
}

/** Null with too few like days. */
export function likeSides(days: readonly ReportDay[], periods: ComparedPeriods): LikeSides | null {
  const within = (period: DaySpan) => days.filter(({ day, ill }) => !ill && isWithin(period, day));
  const before = new Map(within(periods.earlier).map((logged) => [yearsOn(logged.day, 1), logged]));
  const later = within(periods.later).filter(({ day }) => before.has(day));
  if (later.length < COMPARED_DAYS) return null;
  return { earlier: sideOf(later.flatMap(({ day }) => before.get(day) ?? [])), later: sideOf(later) };
}
