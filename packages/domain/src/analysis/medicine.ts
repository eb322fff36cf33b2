import type { Row } from "./timeline";

/**
 * The points that a medicine is assumed to take off a day. A diary cannot show this, since medicine is taken on bad
 * days: as a factor it would seem to cause them.
 */
export const MEDICINE_RELIEF = 0.7;

/** The severity to expect once this person has taken what they tend to take on such a day. */
export function afterMedicine(untreated: number, rows: readonly Row[]) {
  let [relief, weights] = [0, 1];
  for (const row of rows) {
    if (!row.logged) continue;
    const weight = Math.exp(-((row.untreated - untreated) ** 2));
    relief += weight * (row.untreated - row.logged.severity);
    weights += weight;
  }
  return untreated - relief / weights;
}
