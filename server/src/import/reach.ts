import { distanceKm, type Point } from "@allergy-diary/domain";
import { cellAt, cellOf, CELLS_PER_DEGREE, centreOf, COLUMNS, EQUATOR_ROW } from "../store";

/** Coordinates are often 32-bit, so that 4.45 arrives as 4.4499998. */
export const TOLERANCE = 1e-4;
const KM_PER_CELL = 11.1;

/** The cell that holds a station, and every cell whose centre lies within `radiusKm` of it. */
export function cellsServed(station: Point, radiusKm: number) {
  const own = cellAt({ lat: station.lat + TOLERANCE, lon: station.lon + TOLERANCE });
  if (radiusKm === 0) return [{ cell: own, km: 0 }];

  const [row, column] = [Math.round(station.lat * CELLS_PER_DEGREE), Math.round(station.lon * CELLS_PER_DEGREE)];
  const rowReach = Math.ceil(radiusKm / KM_PER_CELL) + 1;
  const served = [];
  for (let lat = Math.max(row - rowReach, -EQUATOR_ROW); lat <= Math.min(row + rowReach, EQUATOR_ROW); lat++) {
    const narrowing = Math.cos((lat / CELLS_PER_DEGREE) * (Math.PI / 180));
    const columnReach = Math.min(Math.ceil(rowReach / narrowing), COLUMNS / 2 - 1);
    for (let lon = column - columnReach; lon <= column + columnReach; lon++) {
      const cell = cellOf(lat, lon);
      const km = distanceKm(station, centreOf(cell));
      if (km <= radiusKm || cell === own) served.push({ cell, km });
    }
  }
  return served;
}

/** A number for a station's position, to a hundredth of a degree, by which its later files are known. */
export const stationAt = ({ lat, lon }: Point) =>
  1 + Math.round((lat + 90) * 100) * 36_000 + (Math.round((lon + 360) * 100) % 36_000);
