import type { Api } from "@allergy-diary/contract";
import { dustMiteRisk, type Point, POLLEN_TYPES } from "@allergy-diary/domain";
import type { Atlas } from "../atlas";
import { type Climate, climateAt, typicalHumidity, typicalPollen, typicalWeather } from "../estimate";
import type { LoadedDay, Store } from "../store";

export interface Sources {
  atlas: Atlas;
  store: Store;
  now: () => Date;
}

export type Readings = Omit<Api["Conditions"], "date" | "lat" | "lon" | "timeZone" | "fetchedAt">;

export const NO_POLLEN = { tree: 0, grass: 0, weed: 0, mould: 0 };
const NO_WEATHER = { tempMaxC: null, tempMinC: null, humidityPct: null, precipMm: null, windKph: null };

/** Null at sea. */
export function climateOf(atlas: Atlas, point: Point) {
  const elevationM = atlas.elevationAt(point);
  return elevationM === null ? null : climateAt(point, elevationM);
}

function dominantOf(pollen: Api["Pollen"]) {
  let dominant = null;
  let highest = 0;
  for (const type of POLLEN_TYPES) {
    const index = pollen[type] ?? 0;
    if (index <= highest) continue;
    dominant = type;
    highest = index;
  }
  return dominant;
}

/**
 * One day at one place. Pollen and weather each come whole from the loaded files or whole from the estimate, so a
 * value that the files lack stays null, and an estimated day never counts towards a loaded day's damp spell.
 */
export function readingsOf(
  day: number,
  climate: Climate | null,
  loaded: LoadedDay | undefined,
  loadedHumidityBefore: readonly [number | null, number | null],
): Readings {
  const pollen = loaded?.source.pollen ? loaded.pollen : climate ? typicalPollen(climate, day) : NO_POLLEN;
  const weather = loaded?.source.weather ? loaded : climate ? typicalWeather(climate, day) : NO_WEATHER;
  const humidityBefore =
    climate && weather !== loaded
      ? ([typicalHumidity(climate, day - 2), typicalHumidity(climate, day - 1)] as const)
      : loadedHumidityBefore;
  return {
    pollen,
    dominant: dominantOf(pollen),
    aqi: loaded?.aqi == null ? null : Math.round(loaded.aqi),
    tempMaxC: weather.tempMaxC,
    tempMinC: weather.tempMinC,
    humidityPct: weather.humidityPct,
    precipMm: weather.precipMm,
    windKph: weather.windKph,
    dustMiteRisk: dustMiteRisk(weather, humidityBefore),
    source: {
      pollen: loaded?.source.pollen ?? "estimate",
      weather: loaded?.source.weather ?? (climate ? "estimate" : null),
      air: loaded?.source.air ?? null,
    },
  };
}
