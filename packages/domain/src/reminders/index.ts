import { addDays, type Day, eachDay } from "../calendar";
import type { Profile } from "../records";

const DAYS_UNANSWERED = 14;
/** With the reminders, this leaves eight of iOS's 64 pending notifications for those that come once. */
const MORNINGS_AFTER_REST = 42;
const LONGEST_REST = 366;

type Rest = Pick<Profile, "restUntil">;

/** The day of the last or present rest's end. One that is over a year away was set under a fast clock. */
const restEnd = ({ restUntil }: Rest, today: Day) =>
  restUntil && restUntil <= addDays(today, LONGEST_REST) ? restUntil : null;

/** The day on which the daily notifications come back, while they rest. */
export function restingUntil(profile: Rest, today: Day) {
  const end = restEnd(profile, today);
  return end && end > today ? end : null;
}

/** The days that get a morning notification, or null for every day. A daily repeat cannot be made to start later. */
export function morningDays(profile: Rest, today: Day): Day[] | null {
  const first = restingUntil(profile, today);
  return first ? eachDay(first, addDays(first, MORNINGS_AFTER_REST - 1)) : null;
}

/**
 * The days from today on that get an evening reminder: those not yet logged, up to two weeks after the last entry, after
 * the reminder was switched on, or after a rest.
 */
export function reminderDays(profile: Rest, switchedOn: Day, recentlyLogged: readonly Day[], today: Day): Day[] {
  const starts = [switchedOn, restEnd(profile, today) ?? switchedOn].map((day) => addDays(day, -1));
  const answered = [...starts, ...recentlyLogged].reduce((a, b) => (a > b ? a : b));
  const [first, last] = [restingUntil(profile, today) ?? today, addDays(answered, DAYS_UNANSWERED)];
  return last < first ? [] : eachDay(first, last).filter((day) => !recentlyLogged.includes(day));
}

/** The logged days that bear on `reminderDays`. An entry from further east can be dated tomorrow. */
export const reminderWindow = (today: Day) => ({ from: addDays(today, -DAYS_UNANSWERED), to: addDays(today, 1) });
