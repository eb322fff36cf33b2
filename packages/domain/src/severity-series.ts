import { addDays, type Day, daysBetween, monthStart, weekStart } from "./calendar";
import { roundToTenth } from "./scores";

export type SeriesStep = "day" | "week" | "month";

/** A stretch of days, both ends included. */
export interface DaySpan {
  from: Day;
  to: Day;
}

/** A period cut into the slots of a chart. The first and last may be short of a whole week or month. */
export interface Slots {
  step: SeriesStep;
  slots: DaySpan[];
}

/** Beyond these, a bar would be too thin to tap. */
const MOST_DAYS = { day: 100, week: 366 };
const STEP_START = { day: (day: Day) => day, week: weekStart, month: monthStart };
const LONGEST_STEP = { day: 1, week: 7, month: 31 };

/** Days; over a long period, weeks or months. */
export function slotsOf({ from, to }: DaySpan): Slots {
  const length = daysBetween(from, to) + 1;
  const step = length <= MOST_DAYS.day ? "day" : length <= MOST_DAYS.week ? "week" : "month";
  const startOf = STEP_START[step];
  const slots: DaySpan[] = [];
  for (let start = from; start <= to;) {
    const next = startOf(addDays(startOf(start), LONGEST_STEP[step]));
    slots.push({ from: start, to: next > to ? to : addDays(next, -1) });
    start = next;
  }
  return { step, slots };
}

/** Each slot's mean over the days that have a value. A slot without any is null: a gap, never 0. */
export function meansOver({ step, slots }: Slots, valueByDay: ReadonlyMap<Day, number>) {
  const sums = new Map(slots.map(({ from }) => [STEP_START[step](from), { total: 0, count: 0 }]));
  for (const [day, value] of valueByDay) {
    const sum = sums.get(STEP_START[step](day));
    if (!sum) continue;
    sum.total += value;
    sum.count += 1;
  }
  return [...sums.values()].map(({ total, count }) => (count ? roundToTenth(total / count) : null));
}

/** 52 weeks back, so that each day keeps its weekday. */
export const yearBefore = ({ from, to }: DaySpan): DaySpan => ({ from: addDays(from, -364), to: addDays(to, -364) });
