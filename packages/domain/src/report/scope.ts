import type { Analysis } from "../analysis";
import { believableDays, type Day, dayOf, periodStart } from "../calendar";
import type { Diary } from "../record-kinds";
import type { DaySpan } from "../severity-series";
import { comparedSeasons, yearBefore } from "./comparison";
import { chosenPeriod, entriesWithin, overlap, wholePeriod, YEAR } from "./period";

/** What a report is to cover. */
export interface Scope {
  /** The last so many days, the last 12 months, the whole diary, or two dates. */
  days: number | "year" | "all" | DaySpan;
  today: Day;
  /**
   * Adds what rests on days outside the period: the year before, the start and verdict of each treatment, and findings
   * from the whole diary. Without it, the report holds nothing from outside.
   */
  wholeDiary?: boolean;
}

export const usesWholeDiary = ({ days, wholeDiary = false }: Scope) => days === "all" || wholeDiary;

/** The most that the period can be, whatever the diary holds. */
export function boundsOf({ days, today }: Scope): DaySpan {
  const believable = believableDays(today);
  if (days === "all") return believable;
  if (typeof days === "object") return overlap(believable, days);
  return { ...believable, from: periodStart(today, days === "year" ? YEAR : days) };
}

export function periodOf({ entries, profile }: Diary, scope: Scope): DaySpan {
  const { days, today } = scope;
  if (typeof days === "object") return chosenPeriod(days, entries, today);
  const bounds = boundsOf(scope);
  const logged = wholePeriod(entriesWithin(entries, bounds), today);
  if (days === "all") return logged;
  if (days !== "year") return { ...logged, from: bounds.from };
  // The months before a young diary was begun are no gap in it.
  const begun = dayOf(profile.disclaimerAcceptedAt);
  return overlap(bounds, { ...logged, from: begun < logged.from ? begun : logged.from });
}

/** The days that a report reads. `analysis` is the whole diary's, where the report can use it as it is. */
export function daysToRead(scope: Scope, analysis: Analysis | null): Partial<DaySpan> {
  // Misdated entries too, so that they can be counted.
  if (scope.days === "all") return {};
  const bounds = boundsOf(scope);
  if (!scope.wholeDiary) return bounds;
  if (!analysis) return believableDays(scope.today);
  const seasons = comparedSeasons(analysis, bounds).flatMap(({ earlier, later }) => [earlier, later]);
  const ends = [bounds, yearBefore(bounds), ...seasons].flatMap(({ from, to }) => [from, to]).sort();
  return { from: ends[0] ?? bounds.from, to: ends.at(-1) ?? bounds.to };
}
