import { distanceKm, type Point } from "@allergy-diary/domain";
// Metro evaluates a module at its first use, so the list costs nothing until a town is asked for.
import list from "../../assets/map/towns.generated.json";

export interface Town extends Point {
  name: string;
}

let towns: Town[] | undefined;

/** The bundled towns, largest first. scripts/map-assets.mjs chooses them. */
export const allTowns = () =>
  (towns ??= list.names.map((name, at) => ({
    name,
    lat: (list.lats[at] ?? 0) / 100,
    lon: (list.lons[at] ?? 0) / 100,
  })));

const KM_PER_DEGREE = 111;

/** Found on the phone, since the system's geocoder would send the position to its vendor. */
export function nearestTown(point: Point): Town & { distanceKm: number } {
  let nearest = { ...point, name: "", distanceKm: Infinity };
  for (const town of allTowns()) {
    if (Math.abs(town.lat - point.lat) * KM_PER_DEGREE > nearest.distanceKm) continue;
    const distance = distanceKm(point, town);
    if (distance < nearest.distanceKm) nearest = { ...town, distanceKm: distance };
  }
  return nearest;
}
