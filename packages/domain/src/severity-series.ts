import { type Day, daysBetween, eachDay, monthStart, weekStart } from "./calendar";
import { roundToTenth } from "./scores";

export type SeriesStep = "day" | "week" | "month";

export interface SeveritySeries {
  step: SeriesStep;
  /** A step without entries is null: a gap, never 0. */
  points: { start: Day; severity: number | null }[];
}

const MOST_BARS = 100;
const STEP_START = { day: (day: Day) => day, week: weekStart, month: monthStart };

/** Each day's severity; over a long period, the mean of the logged days of each week or month. */
export function severitySeries(severityByDay: ReadonlyMap<Day, number>, from: Day, to: Day): SeveritySeries {
  const length = daysBetween(from, to) + 1;
  const step = length <= MOST_BARS ? "day" : length <= 7 * MOST_BARS ? "week" : "month";
  const steps = new Map<Day, { total: number; logged: number }>();
  for (const day of eachDay(from, to)) {
    const start = STEP_START[step](day);
    const { total, logged } = steps.get(start) ?? { total: 0, logged: 0 };
    const severity = severityByDay.get(day);
    steps.set(start, severity === undefined ? { total, logged } : { total: total + severity, logged: logged + 1 });
  }
  const points = [...steps].map(([start, { total, logged }]) => ({
    start,
    severity: logged ? roundToTenth(total / logged) : null,
  }));
  return { step, points };
}
