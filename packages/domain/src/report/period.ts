import { addDays, believableDays, type Day, dayOf, daysBetween, periodStart } from "../calendar";
import type { Diary } from "../record-kinds";
import type { Entry } from "../records";

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

type Dated = Pick<Entry, "loggedAt">;

export const isWithin = ({ from, to }: Period, day: Day) => from <= day && day <= to;

export const lengthOf = ({ from, to }: Period) => daysBetween(from, to) + 1;

export const overlap = (a: Period, b: Period): Period => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

export const entriesWithin = <Item extends Dated>(entries: readonly Item[], period: Period) =>
  entries.filter(({ loggedAt }) => isWithin(period, dayOf(loggedAt)));

/** The diary as if it had been kept during `period` alone. */
export const diaryWithin = (diary: Diary, period: Period): Diary => ({
  ...diary,
  entries: entriesWithin(diary.entries, period),
  conditions: diary.conditions.filter(({ date }) => isWithin(period, date)),
});

/** No period holds these entries. */
export const countMisdated = (entries: readonly Dated[], today: Day) =>
  entries.length - entriesWithin(entries, believableDays(today)).length;

/**
 * The last `length` days, or the whole diary for null. After a flight west, the newest entry can be dated tomorrow, and
 * the period then reaches to it.
 */
export function recentPeriod(entries: readonly Dated[], today: Day, length: number | null): Period {
  let [first, last] = [null as Day | null, today];
  for (const { loggedAt } of entriesWithin(entries, believableDays(today))) {
    const day = dayOf(loggedAt);
    if (first === null || day < first) first = day;
    if (day > last) last = day;
  }
  return { from: length === null ? (first ?? today) : periodStart(today, length), to: last };
}

/** Two dates as they were chosen, less the future and any years before their first entry, which would only be blank. */
export function chosenPeriod(dates: Period, entries: readonly Dated[], today: Day): Period {
  const logged = recentPeriod(entriesWithin(entries, dates), today, null);
  const isLongBefore = dates.from < addDays(logged.from, -366);
  return overlap(dates, { from: isLongBefore ? logged.from : dates.from, to: logged.to });
}

/** 52 weeks, so that weekdays line up. */
export const YEAR_OF_WEEKS = 364;

/** The period, or its last 52 weeks, and the same weeks a year earlier. */
export function comparedYears(period: Period) {
  const later = overlap(period, { from: periodStart(period.to, YEAR_OF_WEEKS), to: period.to });
  return { later, earlier: { from: addDays(later.from, -YEAR_OF_WEEKS), to: addDays(later.to, -YEAR_OF_WEEKS) } };
}
