export interface Point {
  lat: number;
  lon: number;
}

/** To 0.1°, about 11 km. Adding 0 turns −0 into 0. */
export const roundCoordinate = (degrees: number) => Math.round(degrees * 10) / 10 + 0;

export const roundPoint = ({ lat, lon }: Point): Point => ({ lat: roundCoordinate(lat), lon: roundCoordinate(lon) });

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const EARTH_RADIUS_KM = 6371;

export function distanceKm(a: Point, b: Point) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
