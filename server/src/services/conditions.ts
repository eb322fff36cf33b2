import type { Api } from "@allergy-diary/contract";
import { type Day, dayNumber, type Point, roundPoint } from "@allergy-diary/domain";
import { inStep } from "./in-step";
import { dateOf, timeZoneAt, todayIn } from "./local-day";
import { climateOf, isWhole, readingsOf, type Sources } from "./readings";

/** The dust mite rule looks at the two days before. */
const LOOK_BACK = 2;

export async function conditionsAt({ atlas, store, now }: Sources, exact: Point, days: number, start?: Day) {
  await inStep();
  const point = roundPoint(exact);
  const moment = now();
  const timeZone = timeZoneAt(point);
  const first = dayNumber(start ?? todayIn(timeZone, moment));
  const loaded = await store.readDays(point, dateOf(first - LOOK_BACK), days + LOOK_BACK);
  const climate = loaded.slice(LOOK_BACK).every(isWhole) ? null : climateOf(atlas, point);
  const fetchedAt = moment.toISOString();

  const records: Api["Conditions"][] = [];
  for (let step = 0; step < days; step++) {
    const humidityBefore = [loaded[step]?.humidityPct ?? null, loaded[step + 1]?.humidityPct ?? null] as const;
    const readings = readingsOf(first + step, climate, loaded[step + LOOK_BACK], humidityBefore);
    // Spelt out, because spreading the readings here costs as much as estimating them.
    records.push({
      date: dateOf(first + step),
      lat: point.lat,
      lon: point.lon,
      timeZone,
      pollen: readings.pollen,
      dominant: readings.dominant,
      aqi: readings.aqi,
      tempMaxC: readings.tempMaxC,
      tempMinC: readings.tempMinC,
      humidityPct: readings.humidityPct,
      precipMm: readings.precipMm,
      windKph: readings.windKph,
      dustMiteRisk: readings.dustMiteRisk,
      source: readings.source,
      fetchedAt,
    });
  }
  return records;
}
