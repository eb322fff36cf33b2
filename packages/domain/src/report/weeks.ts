import { type Day, dayFromNumber, dayNumber, daysBetween, weekStart } from "../calendar";
import { type DiaryDay, isSymptomDay } from "../diary-days";
import { groupBy, meanOf } from "./figures";
import { overlap, type Period } from "./period";

/** Doctors ask whether symptoms come on four or more days a week, and for how many weeks running. */
export const FREQUENT_DAYS = 4;

/** A week from Monday to Sunday, cut to the period. */
export interface Week extends Period {
  /** Null for a week without an entry. */
  symptomDays: number | null;
}

export interface WeeklyPattern {
  weeks: Week[];
  /** Over the whole weeks that have an entry; null without any. */
  meanSymptomDays: number | null;
  frequentWeeks: number;
  /** The latest among equals. A week without an entry ends a run. */
  longestRun: (Period & { weeks: number }) | null;
}

const isFrequent = ({ symptomDays }: Week) => (symptomDays ?? 0) >= FREQUENT_DAYS;

function longestRunOf(weeks: readonly Week[]) {
  let longest: WeeklyPattern["longestRun"] = null;
  let run: { from: Day; weeks: number } | null = null;
  for (const week of weeks) {
    if (!isFrequent(week)) {
      run = null;
      continue;
    }
    run ??= { from: week.from, weeks: 0 };
    run.weeks += 1;
    if (!longest || run.weeks >= longest.weeks) longest = { ...run, to: week.to };
  }
  return longest;
}

export function weeklyPattern(days: readonly DiaryDay[], period: Period): WeeklyPattern {
  const firstMonday = dayNumber(weekStart(period.from));
  const weekOf = (day: Day) => Math.floor((dayNumber(day) - firstMonday) / 7);
  const logged = groupBy(days, ({ day }) => weekOf(day));
  const weeks = Array.from({ length: weekOf(period.to) + 1 }, (_, index): Week => {
    const monday = firstMonday + 7 * index;
    const span = overlap(period, { from: dayFromNumber(monday), to: dayFromNumber(monday + 6) });
    return { ...span, symptomDays: logged.get(index)?.filter(isSymptomDay).length ?? null };
  });
  const whole = weeks.filter(({ from, to }) => daysBetween(from, to) === 6);
  return {
    weeks,
    meanSymptomDays: meanOf(whole.flatMap(({ symptomDays }) => symptomDays ?? [])),
    frequentWeeks: weeks.filter(isFrequent).length,
    longestRun: longestRunOf(weeks),
  };
}
