import { addDays, type Day, dayOf, daysBetween, periodStart } from "../calendar";
import type { Entry } from "../records";

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const isWithin = ({ from, to }: Period, day: Day) => from <= day && day <= to;

export const lengthOf = ({ from, to }: Period) => daysBetween(from, to) + 1;

export const overlap = (a: Period, b: Period): Period => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

/**
 * The last `length` days, or the whole diary for null. After a flight west, the newest entry can be dated later than
 * today, and the period then reaches to it.
 */
export function recentPeriod(entries: readonly Pick<Entry, "loggedAt">[], today: Day, length: number | null): Period {
  let [first, last] = [null as Day | null, today];
  for (const { loggedAt } of entries) {
    const day = dayOf(loggedAt);
    if (first === null || day < first) first = day;
    if (day > last) last = day;
  }
  return { from: length === null ? (first ?? today) : periodStart(today, length), to: last };
}

/** Two dates as they were chosen, less the future and any years before the diary began, which would only be blank. */
export function chosenPeriod(dates: Period, entries: readonly Pick<Entry, "loggedAt">[], today: Day): Period {
  const logged = recentPeriod(entries, today, null);
  const isLongBefore = dates.from < addDays(logged.from, -366);
  return overlap(dates, { from: isLongBefore ? logged.from : dates.from, to: logged.to });
}
