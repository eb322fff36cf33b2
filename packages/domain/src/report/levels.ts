import type { Conditions } from "../records";
import { levelOf } from "../scores";
import { type Sensitivity, type Source, SOURCES } from "../vocabulary";
import { meanOf } from "./figures";
import { lengthOf, type Period } from "./period";

export interface Level {
  value: number;
  source: Source | null;
}

/** Dust mite risk is worked out from the weather, so it has the weather's source. */
const sourceOf = ({ source }: Conditions, type: Sensitivity) => source[type === "dustMite" ? "weather" : "pollen"];

/** It takes the weakest source among its days. */
export function meanLevel(days: readonly Conditions[], type: Sensitivity): Level | null {
  const known = days.filter((day) => levelOf(day, type) !== null);
  const value = meanOf(known.map((day) => levelOf(day, type) ?? 0));
  const source = SOURCES.find((weakest) => known.some((day) => sourceOf(day, type) === weakest)) ?? null;
  return value === null ? null : { value, source };
}

/** The period's days by where their levels came from. */
export function countSources(conditions: Iterable<Conditions>, types: readonly Sensitivity[], period: Period) {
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
