import type { Conditions } from "./records";
import { type Source, SOURCES } from "./vocabulary";

/** Higher is better; no source is lowest. */
const sourceRank = (source: Source | null) => (source === null ? -1 : SOURCES.indexOf(source));

/** Two records of one day and place as one: per group the better source wins, and the later fetch among equals. */
export function mergeConditions(a: Conditions, b: Conditions): Conditions {
  const [older, newer] = Date.parse(a.fetchedAt) <= Date.parse(b.fetchedAt) ? [a, b] : [b, a];
  const better = (group: keyof Conditions["source"]) =>
    sourceRank(older.source[group]) > sourceRank(newer.source[group]) ? older : newer;
  const [pollen, weather, air] = [better("pollen"), better("weather"), better("air")];
  return {
    ...weather,
    pollen: pollen.pollen,
    dominant: pollen.dominant,
    aqi: air.aqi,
    source: { pollen: pollen.source.pollen, weather: weather.source.weather, air: air.source.air },
    fetchedAt: newer.fetchedAt,
  };
}
