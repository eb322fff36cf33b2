import { roundToTenth } from "../scores";
import { afterMedicine } from "./medicine";
import type { History } from "./history";
import type { Model } from "./model";
import type { OutlookDay } from "./results";
import type { Steps } from "./steps";

export function* outlookOf(
  { timeline: { rows, lived, outlook }, withTicks }: Model,
  { colds }: History,
): Steps<OutlookDay[]> {
  const days: OutlookDay[] = [];
  for (const { day, logged, at } of rows.slice(outlook.start, outlook.end)) {
    const expected = Math.min(5, afterMedicine(withTicks.outlook[days.length] ?? 0, rows));
    // A day's severity is its highest, so it cannot end below what is already logged.
    const severity = roundToTenth(
      Math.max(expected, (logged ?? colds.find((cold) => cold.day === day))?.severity ?? 0),
    );
    days.push({ day, severity, estimated: lived[at]?.conditions?.source.pollen === "estimate" });
    yield;
  }
  return days;
}
