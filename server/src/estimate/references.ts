import type { Point, PollenType } from "@allergy-diary/domain";
import { knotsOf } from "./curves";
import { type Quarterly, type Region, REGIONS } from "./regions";

/** A region's pollen year, and the climate that it was written for. */
export interface Calendar extends Record<PollenType, Float64Array> {
  meanTempC: Quarterly;
  /** The quarter whose warmth sets the season's timing, or null in the tropics, where rain does. */
  spring: 1 | 3 | null;
}

const TROPIC = 23.5;
const EARTH_RADIUS_KM = 6371;
/** A kilometre of height separates two climates as much as this many on the level. */
const KM_PER_KM_OF_HEIGHT = 250;
const BLENDED = 4;

function calendarOf({ tree, grass, weed, mould, places: [[, lat, , , meanTempC]] }: Region): Calendar {
  const spring = Math.abs(lat) < TROPIC ? null : lat > 0 ? 1 : 3;
  return { tree: knotsOf(tree), grass: knotsOf(grass), weed: knotsOf(weed), mould: knotsOf(mould), meanTempC, spring };
}

function positionOf({ lat, lon }: Point, elevationM: number) {
  const [north, east] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
  const fromAxis = EARTH_RADIUS_KM * Math.cos(north);
  return {
    x: fromAxis * Math.cos(east),
    y: fromAxis * Math.sin(east),
    z: EARTH_RADIUS_KM * Math.sin(north),
    height: (elevationM / 1000) * KM_PER_KM_OF_HEIGHT,
  };
}

const REFERENCES = REGIONS.flatMap((region) => {
  const calendar = calendarOf(region);
  return region.places.map(([, lat, lon, elevationM, meanTempC, humidityPct, rainMm, dailyRangeC, windKph]) => {
    return { lat, lon, elevationM, meanTempC, humidityPct, rainMm, dailyRangeC, windKph, calendar };
  });
});

export type Reference = (typeof REFERENCES)[number];

// Flat, because each request scans them all.
const POSITIONS = Float64Array.from(
  REFERENCES.flatMap((reference) => Object.values(positionOf(reference, reference.elevationM))),
);

/**
 * The nearest reference places, with weights that sum to 1. A weight falls to 0 just as its place drops out of the
 * nearest few (Franke and Little's form of inverse distance), so the blend has no seams.
 */
export function referencesNear(point: Point, elevationM: number) {
  const { x, y, z, height } = positionOf(point, elevationM);
  const nearest: { index: number; squared: number }[] = [];
  let bound = Infinity;
  for (let at = 0; at < POSITIONS.length; at += 4) {
    const squared =
      ((POSITIONS[at] as number) - x) ** 2 +
      ((POSITIONS[at + 1] as number) - y) ** 2 +
      ((POSITIONS[at + 2] as number) - z) ** 2 +
      ((POSITIONS[at + 3] as number) - height) ** 2;
    if (squared >= bound) continue;
    let rank = Math.min(nearest.length, BLENDED);
    for (let before; rank > 0 && (before = nearest[rank - 1]) && before.squared > squared; rank--)
      nearest[rank] = before;
    nearest[rank] = { index: at / 4, squared };
    bound = nearest[BLENDED]?.squared ?? Infinity;
  }

  const near = nearest.slice(0, BLENDED).map(({ index, squared }) => ({
    reference: REFERENCES[index] as Reference,
    weight: (1 / Math.sqrt(squared + 1) - 1 / Math.sqrt(bound + 2)) ** 2,
  }));
  const total = near.reduce((sum, { weight }) => sum + weight, 0);
  for (const one of near) one.weight /= total;
  return near;
}
