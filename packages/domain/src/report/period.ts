import { addDays, believableDays, type Day, dayOf, daysBetween, monthStart } from "../calendar";
import type { Diary } from "../record-kinds";
import type { Entry } from "../records";
import type { DaySpan } from "../severity-series";

type Dated = Pick<Entry, "loggedAt">;

export const isWithin = ({ from, to }: DaySpan, day: Day) => from <= day && day <= to;

export const lengthOf = ({ from, to }: DaySpan) => daysBetween(from, to) + 1;

export const overlap = (a: DaySpan, b: DaySpan): DaySpan => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

export const entriesWithin = <Item extends Dated>(entries: readonly Item[], period: DaySpan) =>
  entries.filter(({ loggedAt }) => isWithin(period, dayOf(loggedAt)));

/** The diary as if it had been kept during `period` alone. */
export const diaryWithin = (diary: Diary, period: DaySpan): Diary => ({
  ...diary,
  entries: entriesWithin(diary.entries, period),
  conditions: diary.conditions.filter(({ date }) => isWithin(period, date)),
});

/** A few days that stand this long before a whole diary have a mistyped year, or were logged under a wrong clock. */
const STRAYS = { most: 3, gap: 3 * 365, before: 14 };

/** From the first entry to today. After a flight west the newest can be dated tomorrow, and the period reaches to it. */
export function wholePeriod(entries: readonly Dated[], today: Day): DaySpan {
  const believable = believableDays(today);
  const days = [...new Set(entries.map(({ loggedAt }) => dayOf(loggedAt)))].filter((day) => isWithin(believable, day));
  const starts = days.sort().slice(0, Math.max(1, Math.min(STRAYS.most, days.length - STRAYS.before) + 1));
  const from = starts.filter((day, index) => daysBetween(starts[index - 1] ?? day, day) > STRAYS.gap).at(-1);
  return { from: from ?? days[0] ?? today, to: days.at(-1) === believable.to ? believable.to : today };
}

/** The entries that the report of the whole diary leaves out. */
export const countMisdated = (entries: readonly Dated[], today: Day) =>
  entries.length - entriesWithin(entries, wholePeriod(entries, today)).length;

/** Two dates as they were chosen, less the future and any years before their first entry, which would only be blank. */
export function chosenPeriod(dates: DaySpan, entries: readonly Dated[], today: Day): DaySpan {
  const chosen = entriesWithin(entries, overlap(dates, believableDays(today)));
  const first = chosen.reduce((day, { loggedAt }) => (dayOf(loggedAt) < day ? dayOf(loggedAt) : day), today);
  const isLongBefore = dates.from < addDays(first, -366);
  return overlap(dates, { from: isLongBefore ? first : dates.from, to: wholePeriod(chosen, today).to });
}

export const YEAR = 365;

/** The calendar month that holds `day`. */
export const monthOf = (day: Day): DaySpan => ({
  from: monthStart(day),
  to: addDays(monthStart(addDays(monthStart(day), 31)), -1),
});
