import { roundToTenth } from "../scores";
import { POLLEN_TYPES, type PollenType, type Sensitivity, type Source } from "../vocabulary";

/** Each type's mean daily index in one month; January is 1. */
export type SeasonMonth = Record<PollenType, number | null> & { month: number; source: Source | null };

/** The first and last of consecutive months, which may run over the new year. */
export type MonthSpan = [first: number, last: number];

const AS_EASY_WITHIN = 0.5;

/** Dust mite has no season. */
export const pollenAmong = (sensitivities: readonly Sensitivity[]) =>
  POLLEN_TYPES.filter((type) => sensitivities.includes(type));

const readings = (month: SeasonMonth, types: readonly PollenType[]) => types.flatMap((type) => month[type] ?? []);

/** The highest of the types, as in the risk score; null when none has a value. */
export function monthLevel(month: SeasonMonth, types: readonly PollenType[]) {
  const known = readings(month, types);
  return known.length > 0 ? roundToTenth(Math.max(...known)) : null;
}

/**
 * The months within half a point of the lowest. A month that lacks a type which others have may only look easy, so it
 * is left out.
 */
export function easiestMonths(season: readonly SeasonMonth[], types: readonly PollenType[]) {
  const mostKnown = Math.max(1, ...season.map((month) => readings(month, types).length));
  const comparable = season
    .filter((month) => readings(month, types).length === mostKnown)
    .map((month) => ({ month: month.month, level: monthLevel(month, types) ?? 0 }));
  const lowest = Math.min(...comparable.map(({ level }) => level));
  return comparable.filter(({ level }) => roundToTenth(level - lowest) <= AS_EASY_WITHIN).map(({ month }) => month);
}

export function monthSpans(months: readonly number[]): MonthSpan[] {
  if (months.length === 12) return [[1, 12]];
  const next = (month: number) => (month % 12) + 1;
  return months
    .filter((month) => !months.some((other) => next(other) === month))
    .map((first) => {
      let last = first;
      while (months.includes(next(last))) last = next(last);
      return [first, last];
    });
}
