import { monthStart } from "../calendar";
import { SENSITIVITIES } from "../vocabulary";
import { figuresOf } from "./figures";
import { meanLevel } from "./levels";
import { groupBy, recordOf } from "./lists";
import type { Report } from "./model";
import { isWithin, monthOf, overlap } from "./period";

/** For each month that has an entry, a function that adds it up. A preview of page one only counts them. */
export function monthsOf({ days, conditions, period }: Report) {
  const conditionsIn = groupBy(conditions.values(), ({ date }) => isWithin(period, date) && monthStart(date));
  return [...groupBy(days, ({ day }) => monthStart(day))].map(([from, logged]) => () => ({
    ...figuresOf(logged),
    span: overlap(period, monthOf(from)),
    levels: recordOf(SENSITIVITIES, (type) => meanLevel(conditionsIn.get(from) ?? [], type)),
  }));
}

export type Month = ReturnType<ReturnType<typeof monthsOf>[number]>;
