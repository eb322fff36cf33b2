import { believableDays, type Day, type DaySpan, daysBetween, isTimestamp, periodStart } from "@allergy-diary/domain";
import { router } from "expo-router";

export const PERIODS = [7, 30, 90, "all"] as const;

export const FIRST_PERIOD = 30;

/** One of the choices, or a week or month that was tapped in the chart. */
export type HistoryRange = (typeof PERIODS)[number] | DaySpan;

/** The days whose entries are listed. Tomorrow is among them, for an entry that was logged further east. */
export function listedDays(period: HistoryRange, today: Day): DaySpan {
  if (typeof period === "object") return period;
  const believable = believableDays(today);
  return period === "all" ? believable : { ...believable, from: periodStart(today, period) };
}

/** The days that the chart draws: tomorrow only if it is logged, and for the whole diary at least a week. */
export function chartedDays(period: HistoryRange, today: Day, logged: ReadonlyMap<Day, unknown>): DaySpan {
  if (typeof period === "object") return period;
  const { from, to } = listedDays(period, today);
  const [first = today] = logged.keys();
  const weekAgo = periodStart(today, 7);
  return { from: period !== "all" ? from : first < weekAgo ? first : weekAgo, to: logged.has(to) ? to : today };
}

/** A tapped week or month has a screen of its own, so that every way back leads to the chart that it was tapped in. */
export const openSpan = ({ from, to }: DaySpan) => router.push(`/history#${from}_${to}`);

export function spanInKey(key: string | undefined): DaySpan | null {
  const [from = "", to = ""] = key?.split("_") ?? [];
  const isSpan = [from, to].every((day) => isTimestamp(`${day}T00:00:00Z`)) && from <= to;
  return isSpan && daysBetween(from, to) <= 31 ? { from, to } : null;
}
