import type { Api } from "@allergy-diary/contract";
import { type Day, dayFromNumber, dayNumber, type Point, roundPoint } from "@allergy-diary/domain";
import { timeZoneAt, todayIn } from "./local-day";
import { climateOf, readingsOf, type Sources } from "./readings";

/** The dust mite rule looks at the two days before. */
const LOOK_BACK = 2;

export async function conditionsAt({ atlas, store, now }: Sources, exact: Point, days: number, start?: Day) {
  const point = roundPoint(exact);
  const moment = now();
  const timeZone = timeZoneAt(point);
  const first = dayNumber(start ?? todayIn(timeZone, moment));
  const climate = climateOf(atlas, point);
  const loaded = await store.readDays(point, dayFromNumber(first - LOOK_BACK), days + LOOK_BACK);
  const fetchedAt = moment.toISOString();

  const records: Api["Conditions"][] = [];
  for (let step = 0; step < days; step++) {
    const humidityBefore = [loaded[step]?.humidityPct ?? null, loaded[step + 1]?.humidityPct ?? null] as const;
    const readings = readingsOf(first + step, climate, loaded[step + LOOK_BACK], humidityBefore);
    records.push({
      date: dayFromNumber(first + step),
      lat: point.lat,
      lon: point.lon,
      timeZone,
      ...readings,
      fetchedAt,
    });
  }
  return records;
}
