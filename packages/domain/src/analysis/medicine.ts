import type { Row } from "./timeline";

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
