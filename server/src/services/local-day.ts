import { type Day, dayFromNumber, type Point } from "@allergy-diary/domain";
import lookUpZone from "@photostructure/tz-lookup";

/** Every zone's midnight falls on a quarter of an hour, so no date changes within one. */
const QUARTER_HOUR_MS = 15 * 60_000;

const latest = new Map<string, { quarter: number; day: Day }>();

export const timeZoneAt = ({ lat, lon }: Point): string => lookUpZone(lat, lon);

/** Remembered, since formatting in a zone takes as long as all the rest of a request. */
export function todayIn(timeZone: string, now: Date): Day {
  const quarter = Math.floor(now.getTime() / QUARTER_HOUR_MS);
  let known = latest.get(timeZone);
  if (known?.quarter !== quarter) {
    // Swedish writes dates as YYYY-MM-DD.
    known = { quarter, day: now.toLocaleDateString("sv", { timeZone }) };
    latest.set(timeZone, known);
  }
  return known.day;
}

const written = new Map<number, Day>();

/** `dayFromNumber`, remembered: writing a date takes longer than estimating its day. */
export function dateOf(day: number): Day {
  let date = written.get(day);
  if (!date) written.set(day, (date = dayFromNumber(day)));
  return date;
}
