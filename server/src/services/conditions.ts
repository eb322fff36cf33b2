import type { Api } from "@allergy-diary/contract";
import { type Day, dayFromNumber, dayNumber, type Point, roundPoint } from "@allergy-diary/domain";
import { calendarAt } from "./local-day";
import { climateOf, readingsOf, type Sources } from "./readings";

/** The dust mite rule looks at the two days before. */
const LOOK_BACK = 2;

export async function conditionsAt({ atlas, store, now }: Sources, exact: Point, days: number, start?: Day) {
  const point = roundPoint(exact);
  const moment = now();
  const { timeZone, today } = calendarAt(point, moment);
  const first = dayNumber(start ?? today);
  const loaded = await store.readDays(point, dayFromNumber(first - LOOK_BACK), days + LOOK_BACK);
  const climate = climateOf(atlas, point);
  const fetchedAt = moment.toISOString();

  return Array.from({ length: days }, (_, step): Api["Conditions"] => {
    const humidityBefore = [loaded[step]?.humidityPct ?? null, loaded[step + 1]?.humidityPct ?? null] as const;
    const readings = readingsOf(first + step, climate, loaded[step + LOOK_BACK], humidityBefore);
    return { date: dayFromNumber(first + step), ...point, timeZone, ...readings, fetchedAt };
  });
}
