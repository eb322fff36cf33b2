import { roundToTenth } from "../scores";
import type { History } from "./history";
import type { Model } from "./model";
import type { OutlookDay } from "./results";
import type { Steps } from "./steps";
import type { Row } from "./timeline";

/** The severity to expect once this person has taken what they tend to take on such a day. */
function afterMedicine(untreated: number, rows: readonly Row[]) {
  let [relief, weights] = [0, 1];
  for (const row of rows) {
    if (!row.logged) continue;
    const weight = Math.exp(-((row.untreated - untreated) ** 2));
    relief += weight * (row.untreated - row.logged.severity);
    weights += weight;
  }
  return untreated - relief / weights;
}

export function* outlookOf({ timeline, outlook }: Model, { places, severities }: History): Steps<OutlookDay[]> {
  const { rows, lived } = timeline;
  const days: OutlookDay[] = [];
  for (const { day, at } of rows.slice(timeline.outlook.start, timeline.outlook.end)) {
    const expected = Math.min(5, afterMedicine(outlook[days.length] ?? 0, rows));
    // A day's severity is its highest, so it cannot end below what is already logged.
    const severity = roundToTenth(Math.max(expected, severities[places.get(day) ?? -1] ?? 0));
    days.push({ day, severity, estimated: lived[at]?.conditions?.source.pollen === "estimate" });
    yield;
  }
  return days;
}
