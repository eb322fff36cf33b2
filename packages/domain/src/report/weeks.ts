import { dayFromNumber, dayNumber } from "../calendar";
import { type DiaryDay, isSymptomDay } from "../diary-days";
import type { DaySpan } from "../severity-series";
import { groupBy, runsOf } from "./lists";
import { lengthOf, overlap } from "./period";

/** Doctors ask whether symptoms come on four or more days a week, and for how many weeks running. */
const FREQUENT_DAYS = 4;

/** Seven days, counted back from the period's end, so that only the first week can be cut short. */
export interface Week extends DaySpan {
  daysKnown: number;
  symptomDays: number;
}

export interface WeeklyPattern {
  weeks: Week[];
  /** Of whole weeks that are known to be frequent; the latest among equals. */
  longestRun: (DaySpan & { weeks: number }) | null;
  /** The days that are not known could have made a longer one. */
  mayBeLonger: boolean;
}

function weeksOf(days: readonly DiaryDay[], period: DaySpan) {
  const last = dayNumber(period.to);
  const count = Math.ceil(lengthOf(period) / 7);
  const logged = groupBy(days, ({ day }) => Math.floor((last - dayNumber(day)) / 7));
  return Array.from({ length: count }, (_, index): Week => {
    const back = count - 1 - index;
    const span = overlap(period, { from: dayFromNumber(last - 7 * back - 6), to: dayFromNumber(last - 7 * back) });
    const inWeek = logged.get(back) ?? [];
    return { ...span, daysKnown: inWeek.length, symptomDays: inWeek.filter(isSymptomDay).length };
  });
}

const longestRunOf = (weeks: readonly Week[], holds: (week: Week) => boolean) =>
  runsOf(weeks, (before, week) => holds(before) === holds(week))
    .filter((run) => run.every(holds))
    .reduce((longest, run) => (run.length >= longest.length ? run : longest), []);

/** `days` are those that tell about the allergy, so no colds. */
export function weeklyPattern(days: readonly DiaryDay[], period: DaySpan): WeeklyPattern {
  const weeks = weeksOf(days, period);
  const whole = weeks.slice(lengthOf(period) % 7 === 0 ? 0 : 1);
  const known = longestRunOf(whole, ({ symptomDays }) => symptomDays >= FREQUENT_DAYS);
  const possible = longestRunOf(whole, ({ symptomDays, daysKnown }) => symptomDays + 7 - daysKnown >= FREQUENT_DAYS);
  const [first, last] = [known[0], known.at(-1)];
  return {
    weeks,
    longestRun: first && last ? { from: first.from, to: last.to, weeks: known.length } : null,
    mayBeLonger: possible.length > known.length,
  };
}
