import { format } from "date-fns/format";

/** A calendar date, `YYYY-MM-DD`. It has no time zone, so its arithmetic never meets a clock change. */
export type Day = string;

const MS_PER_DAY = 86_400_000;

/** The date written in a timestamp, wherever the phone is now. */
export const dayOf = (timestamp: string): Day => timestamp.slice(0, 10);

/** The `HH:mm` written in a timestamp. */
export const clockTimeOf = (timestamp: string) => timestamp.slice(11, 16);

/** The `+HH:mm` written in a timestamp. */
export const offsetOf = (timestamp: string) => (timestamp.endsWith("Z") ? "+00:00" : timestamp.slice(-6));

/** A moment as the device's clock shows it, with the offset in force at that moment. */
export const localTimestamp = (moment: Date) => format(moment, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");

export const localDay = (moment: Date): Day => dayOf(localTimestamp(moment));

/** When a record was changed. It always follows the change before, also one made under a clock that ran ahead. */
export const stampAfter = (previous: string | undefined, now: Date) =>
  localTimestamp(previous && Date.parse(previous) >= +now ? new Date(Date.parse(previous) + 1) : now);

/** Days since 1970-01-01. */
export const dayNumber = (day: Day) => Date.parse(day) / MS_PER_DAY;

export const dayFromNumber = (number: number): Day => dayOf(new Date(number * MS_PER_DAY).toISOString());

export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);

export const daysBetween = (from: Day, to: Day) => dayNumber(to) - dayNumber(from);

/** Every day from `from` to `to`, both included. */
export function eachDay(from: Day, to: Day): Day[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, step) => dayFromNumber(first + step));
}

/** The Monday of the day's week. */
export const weekStart = (day: Day): Day => addDays(day, -((new Date(day).getUTCDay() + 6) % 7));

export const monthStart = (day: Day): Day => `${day.slice(0, 7)}-01`;

/** The first day of a period of `length` days that ends today: "7 days" is today and the six before. */
export const periodStart = (today: Day, length: number): Day => addDays(today, 1 - length);

/** A clock that was reset shows 1970. */
export const EARLIEST_DAY: Day = "1971-01-01";

/** The days that an entry can truly have. One logged further east can be dated tomorrow. */
export const believableDays = (today: Day) => ({ from: EARLIEST_DAY, to: addDays(today, 1) });

/** Such a day comes from a wrong clock or a mistyped year. */
export function isMisdated(day: Day, today: Day) {
  const { from, to } = believableDays(today);
  return day < from || day > to;
}
