import { addDays, type Day, eachDay } from "../calendar";

const DAYS_UNANSWERED = 14;

/**
 * The days from today on that get an evening reminder: those not yet logged, up to two weeks after the last entry or
 * after the reminder was switched on.
 */
export function reminderDays(switchedOn: Day, recentlyLogged: readonly Day[], today: Day): Day[] {
  const answered = [addDays(switchedOn, -1), ...recentlyLogged].reduce((a, b) => (a > b ? a : b));
  const last = addDays(answered, DAYS_UNANSWERED);
  return last < today ? [] : eachDay(today, last).filter((day) => !recentlyLogged.includes(day));
}

/** The logged days that bear on `reminderDays`. An entry from further east can be dated tomorrow. */
export const reminderWindow = (today: Day) => ({ from: addDays(today, -DAYS_UNANSWERED), to: addDays(today, 1) });
