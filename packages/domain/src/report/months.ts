import { addDays, type Day, monthStart } from "../calendar";
import { SENSITIVITIES } from "../vocabulary";
import { figuresOf, groupBy, recordOf } from "./figures";
import { meanLevel } from "./levels";
import type { Report } from "./model";
import { overlap } from "./period";

/** For each month that has an entry, a function that adds it up. A preview of page one only counts them. */
export function monthsOf({ days, conditions, period }: Report) {
  const conditionsIn = groupBy(conditions.values(), ({ date }) => monthStart(date));
  const monthFrom = (from: Day) => overlap(period, { from, to: addDays(monthStart(addDays(from, 31)), -1) });
  return [...groupBy(days, ({ day }) => monthStart(day))].map(([from, logged]) => () => ({
    ...figuresOf(logged),
    span: monthFrom(from),
    levels: recordOf(SENSITIVITIES, (type) => meanLevel(conditionsIn.get(from) ?? [], type)),
  }));
}

export type Month = ReturnType<ReturnType<typeof monthsOf>[number]>;
