import { type Day, dayFromNumber, dayNumber } from "../calendar";
import { type DiaryDay, isSymptomDay } from "../diary-days";
import { groupBy, meanOf } from "./figures";
import { lengthOf, overlap, type Period } from "./period";

/** Doctors ask whether symptoms come on four or more days a week, and for how many weeks running. */
const FREQUENT_DAYS = 4;
/** One week does not stand for several. */
const FEWEST_WEEKS = 2;

/** Seven days, counted back from the period's end, so that only the first week can be cut short. */
export interface Week extends Period {
  daysLogged: number;
  symptomDays: number;
  /** Null for a week that is cut short, or whose unlogged days could tip it either way. */
  isFrequent: boolean | null;
}

export interface WeeklyPattern {
  weeks: Week[];
  wholeWeeks: number;
  /** The weeks that are known to be frequent or not, on which the figures below rest. */
  known: { weeks: number; daysLogged: number };
  /** Null where those weeks are too few. It is a minimum where they have unlogged days. */
  daysPerWeek: { value: number; isMinimum: boolean } | null;
  /** Of frequent weeks; the latest among equals. */
  longestRun: (Period & { weeks: number }) | null;
}

function longestRunOf(weeks: readonly Week[]) {
  let longest: WeeklyPattern["longestRun"] = null;
  let run: { from: Day; weeks: number } | null = null;
  for (const week of weeks) {
    if (!week.isFrequent) {
      run = null;
      continue;
    }
    run ??= { from: week.from, weeks: 0 };
    run.weeks += 1;
    if (!longest || run.weeks >= longest.weeks) longest = { ...run, to: week.to };
  }
  return longest;
}

function weeksOf(days: readonly DiaryDay[], period: Period) {
  const last = dayNumber(period.to);
  const count = Math.ceil(lengthOf(period) / 7);
  const logged = groupBy(days, ({ day }) => Math.floor((last - dayNumber(day)) / 7));
  return Array.from({ length: count }, (_, index): Week => {
    const back = count - 1 - index;
    const span = overlap(period, { from: dayFromNumber(last - 7 * back - 6), to: dayFromNumber(last - 7 * back) });
    const inWeek = logged.get(back) ?? [];
    const symptomDays = inWeek.filter(isSymptomDay).length;
    const isKnown = lengthOf(span) === 7 && Math.max(symptomDays, inWeek.length - symptomDays) >= FREQUENT_DAYS;
    return {
      ...span,
      daysLogged: inWeek.length,
      symptomDays,
      isFrequent: isKnown ? symptomDays >= FREQUENT_DAYS : null,
    };
  });
}

export function weeklyPattern(days: readonly DiaryDay[], period: Period): WeeklyPattern {
  const weeks = weeksOf(days, period);
  const wholeWeeks = Math.floor(lengthOf(period) / 7);
  const known = weeks.filter(({ isFrequent }) => isFrequent !== null);
  const daysLogged = known.reduce((sum, week) => sum + week.daysLogged, 0);
  const value =
    known.length < Math.min(FEWEST_WEEKS, wholeWeeks) ? null : meanOf(known.map((week) => week.symptomDays));
  return {
    weeks,
    wholeWeeks,
    known: { weeks: known.length, daysLogged },
    daysPerWeek: value === null ? null : { value, isMinimum: daysLogged < 7 * known.length },
    longestRun: longestRunOf(weeks),
  };
}
