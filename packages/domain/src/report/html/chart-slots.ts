import { type Day, dayNumber } from "../../calendar";
import type { DaySpan } from "../../severity-series";
import { groupBy } from "../lists";
import { isWithin, lengthOf } from "../period";
import type { TimeAxis } from "./time-axis";

/** A stretch of the axis, a day or a week, with what was recorded in it. */
export interface Slot<Item> {
  x: number;
  width: number;
  items: Item[];
}

/** One slot for each day that has an item or, given `weeks`, for each such week. Left to right. */
export function slotsOf<Item>(
  items: readonly Item[],
  dayOf: (item: Item) => Day,
  axis: TimeAxis,
  weeks?: readonly DaySpan[],
): Slot<Item>[] {
  const shown = items.filter((item) => isWithin(axis.period, dayOf(item)));
  const [firstWeek] = weeks ?? [];
  if (!weeks || !firstWeek)
    return shown
      .map((item) => ({ x: axis.x(dayOf(item)), width: axis.dayWidth, items: [item] }))
      .sort((a, b) => a.x - b.x);

  const firstEnd = dayNumber(firstWeek.to);
  const byWeek = groupBy(shown, (item) => Math.max(0, Math.ceil((dayNumber(dayOf(item)) - firstEnd) / 7)));
  return weeks.flatMap((week, index) => {
    const inWeek = byWeek.get(index);
    return inWeek ? { x: axis.x(week.from), width: lengthOf(week) * axis.dayWidth, items: inWeek } : [];
  });
}

/** Below this width, a day has room for nothing but a plain bar. */
export const THIN = 4;
const WIDEST_BAR = 26;

const rounded = (value: number) => Math.round(value * 100) / 100;

/** Path data for a bar that stands on `base`. Narrow bars touch, since a gap between them would print as grey. */
export function bar({ x, width }: Slot<unknown>, base: number, height: number) {
  const drawn = rounded(width < THIN ? width : Math.min(WIDEST_BAR, width * 0.72));
  return height > 0
    ? `M${rounded(x + (width - drawn) / 2)} ${rounded(base)}v${-rounded(height)}h${drawn}V${rounded(base)}z`
    : "";
}

/** Path data for a disc in the middle of the slot. */
export function disc({ x, width }: Slot<unknown>, y: number, radius: number) {
  const r = rounded(Math.min(radius, width * 0.44));
  return `M${rounded(x + width / 2 - r)} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

/** Path data for a line through the slots' heights, broken wherever slots do not touch. */
export function line(points: readonly { slot: Slot<unknown>; y: number }[]) {
  let end = -Infinity;
  return points
    .map(({ slot, y }, index) => {
      const joins = Math.abs(slot.x - end) < 0.01;
      end = slot.x + slot.width;
      const [middle, height] = [rounded(slot.x + slot.width / 2), rounded(y)];
      const start = joins ? `L${middle} ${height}` : `M${rounded(slot.x)} ${height}H${middle}`;
      const isLast = Math.abs((points[index + 1]?.slot.x ?? Infinity) - end) >= 0.01;
      return isLast ? `${start}H${rounded(end)}` : start;
    })
    .join("");
}
