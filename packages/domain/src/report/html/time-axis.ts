import { addDays, type Day, dayNumber, eachDay, monthStart } from "../../calendar";
import type { DaySpan } from "../../severity-series";
import { lengthOf } from "../period";
import type { Wording } from "../wording";

export interface Tick {
  x: number;
  label: string;
  /** The label names the stretch around `x`, not the one that starts there. */
  centred?: boolean;
}

/** Where each day of a period starts, between two x positions. */
export function timeAxis(period: DaySpan, left: number, right: number) {
  const first = dayNumber(period.from);
  const dayWidth = (right - left) / lengthOf(period);
  return { period, left, right, dayWidth, x: (day: Day) => left + (dayNumber(day) - first) * dayWidth };
}

export type TimeAxis = ReturnType<typeof timeAxis>;

/** Room for the widest label of each kind in any language. */
const ROOM = { date: 50, month: 32 };

function steps(first: Day, { from, to }: DaySpan, next: (day: Day) => Day) {
  const days: Day[] = [];
  for (let day = first; dayNumber(day) <= dayNumber(to); day = next(day)) if (day >= from) days.push(day);
  return days;
}

/** Days, weeks, months or years, whichever is the finest that has room. A tick without a label is a grid line. */
export function ticksOf({ period, right, dayWidth, x }: TimeAxis, { day: format }: Wording): Tick[] {
  if (dayWidth >= ROOM.date)
    return eachDay(period.from, period.to).flatMap((day) => [
      { x: x(day), label: "" },
      { x: x(day) + dayWidth / 2, label: format(day, "short"), centred: true },
    ]);

  const tick = (day: Day, label: string, room: number) => ({
    x: x(day),
    label: x(day) + room > right + 18 ? "" : label,
  });
  if (14 * dayWidth >= ROOM.date) {
    const every = Math.ceil(ROOM.date / (7 * dayWidth));
    const weeks = steps(addDays(period.from, lengthOf(period) % 7), period, (day) => addDays(day, 7));
    return weeks.map((day, index) => tick(day, index % every === 0 ? format(day, "short") : "", ROOM.date));
  }

  const every = [1, 2, 3, 6, 12, 24, 60, 120].find((months) => months * 30 * dayWidth >= ROOM.month) ?? 1200;
  const crossesYears = period.from.slice(0, 4) !== period.to.slice(0, 4);
  return steps(monthStart(period.from), period, (day) => monthStart(addDays(day, 31)))
    .filter((day) => (Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1) % every === 0)
    .map((day) => {
      const opensYear = crossesYears && day.endsWith("-01-01");
      return tick(day, opensYear ? day.slice(0, 4) : format(day, "monthShort"), ROOM.month);
    });
}
