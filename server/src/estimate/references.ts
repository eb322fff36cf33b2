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

type Position = ReturnType<typeof positionOf>;

function kmBetween(a: Position, b: Position) {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2 + (a.height - b.height) ** 2);
}

const REFERENCES = REGIONS.flatMap((region) => {
  const calendar = calendarOf(region);
  return region.places.map(([, lat, lon, elevationM, meanTempC, humidityPct, rainMm, dailyRangeC, windKph]) => {
    const position = positionOf({ lat, lon }, elevationM);
    return { lat, position, elevationM, meanTempC, humidityPct, rainMm, dailyRangeC, windKph, calendar };
  });
});

type Ranked = { reference: (typeof REFERENCES)[number]; km: number };

/**
 * The nearest reference places, nearest first, with weights that sum to 1. A weight falls to 0 just as its place drops
 * out of the nearest few (Franke and Little's form of inverse distance), so the blend has no seams.
 */
export function referencesNear(point: Point, elevationM: number, without?: Calendar) {
  const here = positionOf(point, elevationM);
  const nearest: Ranked[] = [];
  let reach = Infinity;
  for (const reference of REFERENCES) {
    const km = kmBetween(here, reference.position);
    if (km >= reach || reference.calendar === without) continue;
    let rank = Math.min(nearest.length, BLENDED);
    for (; rank > 0 && (nearest[rank - 1] as Ranked).km > km; rank--) nearest[rank] = nearest[rank - 1] as Ranked;
    nearest[rank] = { reference, km };
    reach = nearest[BLENDED]?.km ?? Infinity;
  }

  // The added kilometres keep a weight finite at a reference place, and above 0 in a tie.
  const near = nearest
    .slice(0, BLENDED)
    .map(({ reference, km }) => ({ reference, weight: (1 / (km + 1) - 1 / (reach + 1.01)) ** 2 }));
  const total = near.reduce((sum, { weight }) => sum + weight, 0);
  for (const one of near) one.weight /= total;
  return near;
}
