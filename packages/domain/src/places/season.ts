import { roundToTenth } from "../scores";
import type { PollenType, Sensitivity, Source } from "../vocabulary";

/** Each allergen's mean daily index in one month; January is 1. An older backend leaves dust mite out. */
export interface SeasonMonth extends Record<PollenType, number | null> {
  month: number;
  source: Source | null;
  dustMite?: number | null;
  dustMiteSource?: Source | null;
}

/** The first and last of consecutive months, which may run over the new year. */
export type MonthSpan = [first: number, last: number];

const AS_EASY_WITHIN = 0.5;
const FEWEST_KNOWN_MONTHS = 6;

/** The highest of the types, as in the risk score; null when none has a value. */
export function monthLevel(month: SeasonMonth | undefined, types: readonly Sensitivity[]) {
  const known = types.flatMap((type) => month?.[type] ?? []);
  return known.length > 0 ? roundToTenth(Math.max(...known)) : null;
}

/** The source of the reading that a month's level rests on. */
export function monthSource(month: SeasonMonth | undefined, types: readonly Sensitivity[]) {
  const level = monthLevel(month, types);
  if (!month || level === null) return null;
  const driver = types.find((type) => monthLevel(month, [type]) === level);
  return (driver === "dustMite" ? month.dustMiteSource : month.source) ?? null;
}

/**
 * The months whose level is within half a point of the lowest. One that lacks any of the types may be that type's
 * peak, so it is never named, and none is where most of the year is like that.
 */
export function easiestMonths(season: readonly SeasonMonth[], types: readonly Sensitivity[]) {
  const known = season.filter((month) => types.every((type) => monthLevel(month, [type]) !== null));
  if (known.length < FEWEST_KNOWN_MONTHS) return [];
  const levelOf = (month: SeasonMonth) => monthLevel(month, types) ?? 0;
  const lowest = Math.min(...known.map(levelOf));
  return known.filter((month) => roundToTenth(levelOf(month) - lowest) <= AS_EASY_WITHIN).map(({ month }) => month);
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
