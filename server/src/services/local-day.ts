import type { Point } from "@allergy-diary/domain";
import { todayAt } from "@allergy-diary/domain/places";
import lookUpZone from "@photostructure/tz-lookup";

/** A point's time zone, and the date there. */
export function calendarAt({ lat, lon }: Point, now: Date) {
  const timeZone: string = lookUpZone(lat, lon);
  return { timeZone, today: todayAt({ timeZone, lon }, now) };
}
