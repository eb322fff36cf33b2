import { eachDay, monthStart } from "../calendar";
import { SENSITIVITIES } from "../vocabulary";
import { figuresOf } from "./figures";
import { meanLevel } from "./levels";
import { groupBy, recordOf } from "./lists";
import type { Report } from "./model";
import { isWithin, lengthOf, monthOf, overlap, YEAR } from "./period";

/** A function that adds up each month, or past a year each that has an entry. A preview only counts them. */
export function monthsOf({ days, conditions, period }: Report) {
  const conditionsIn = groupBy(conditions.values(), ({ date }) => isWithin(period, date) && monthStart(date));
  const daysIn = groupBy(days, ({ day }) => monthStart(day));
  const starts = lengthOf(period) > YEAR + 1 ? daysIn.keys() : new Set(eachDay(period.from, period.to).map(monthStart));
  return [...starts].map((from) => () => ({
    ...figuresOf(daysIn.get(from) ?? []),
    span: overlap(period, monthOf(from)),
    levels: recordOf(SENSITIVITIES, (type) => meanLevel(conditionsIn.get(from) ?? [], type)),
  }));
}

export type Month = ReturnType<ReturnType<typeof monthsOf>[number]>;
