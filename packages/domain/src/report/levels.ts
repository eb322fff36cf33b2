import type { Conditions } from "../records";
import { levelOf } from "../scores";
import type { DaySpan } from "../severity-series";
import { SENSITIVITIES, type Sensitivity, type Source, SOURCES } from "../vocabulary";
import { meanOf } from "./lists";
import { lengthOf } from "./period";

export interface Level {
  value: number;
  source: Source | null;
  /** Those that have a value. */
  days: number;
}

/** Dust mite risk is worked out from the weather, so it has the weather's source. */
const sourceOf = ({ source }: Conditions, type: Sensitivity) => source[type === "dustMite" ? "weather" : "pollen"];

/** It takes the weakest source among its days. */
export function meanLevel(days: readonly Conditions[], type: Sensitivity): Level | null {
  const known = days.filter((day) => levelOf(day, type) !== null);
  const value = meanOf(known.map((day) => levelOf(day, type) ?? 0));
  const source = SOURCES.find((weakest) => known.some((day) => sourceOf(day, type) === weakest)) ?? null;
  return value === null ? null : { value, source, days: known.length };
}

/** The period's days by where their levels came from. */
export function countSources(conditions: Iterable<Conditions>, types: readonly Sensitivity[], period: DaySpan) {
  const counts = { measured: 0, forecast: 0, estimate: 0, none: lengthOf(period) };
  for (const day of conditions) {
    const known = types.find((type) => levelOf(day, type) !== null);
    const source = known && sourceOf(day, known);
    if (!source) continue;
    counts[source] += 1;
    counts.none -= 1;
  }
  return counts;
}

/** The allergens that have something to show. An estimate of one that the person does not have says nothing. */
export const shownLevels = (days: readonly Conditions[], stated: readonly Sensitivity[]) =>
  SENSITIVITIES.filter((type) =>
    days.some((day) => levelOf(day, type) !== null && (stated.includes(type) || sourceOf(day, type) !== "estimate")),
  );
