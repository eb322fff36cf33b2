import { believableDays, type Day, type DaySpan, periodStart } from "@allergy-diary/domain";

export const PERIODS = [7, 30, 90, "all"] as const;

/** One of the choices, or a week or month that was tapped in the chart. */
export type Period = (typeof PERIODS)[number] | DaySpan;

/** The days whose entries are listed. Tomorrow is among them, for an entry that was logged further east. */
export function listedDays(period: Period, today: Day): DaySpan {
  if (typeof period === "object") return period;
  const believable = believableDays(today);
  return period === "all" ? believable : { ...believable, from: periodStart(today, period) };
}

/** The days that the chart draws: tomorrow only if it is logged, and for the whole diary at least a week. */
export function chartedDays(period: Period, today: Day, logged: ReadonlyMap<Day, unknown>): DaySpan {
  if (typeof period === "object") return period;
  const { from, to } = listedDays(period, today);
  const [first = today] = logged.keys();
  const weekAgo = periodStart(today, 7);
  return { from: period !== "all" ? from : first < weekAgo ? first : weekAgo, to: logged.has(to) ? to : today };
}
