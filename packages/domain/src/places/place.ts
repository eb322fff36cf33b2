import { type Point, roundPoint } from "../coordinates";
import type { SavedPlace } from "../records";

/** A town as search finds it, saved or not. */
export type Place = Omit<SavedPlace, "id" | "createdAt">;

export type NamedPoint = Point & { name: string };

/** What tells a town from its namesakes. */
export const whereIs = ({ region, country }: Place) => [...new Set([region, country])].filter(Boolean).join(", ");

/** "Paris", or "Paris, Texas" beside another Paris. */
export function distinctName(place: Place, among: readonly Place[]) {
  const hasNamesake = among.some(({ name, providerId }) => name === place.name && providerId !== place.providerId);
  return [place.name, hasNamesake && (place.region ?? place.country)].filter(Boolean).join(", ");
}

/** Stands for a `providerId` where there is no town to name, as for home: "49.6,6.1". */
export function idOfPoint(point: Point) {
  const { lat, lon } = roundPoint(point);
  return `${lat},${lon}`;
}

export function pointOfId(id: string): Point | null {
  const [, lat = NaN, lon = NaN] = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/.exec(id)?.map(Number) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

export const isHome = (place: Place, home: Place | null) =>
  place.name === home?.name && idOfPoint(place) === home.providerId;

/** What Compare offers: the saved places, and home unless it is one of them. */
export const withHome = (saved: readonly Place[], home: Place | null) =>
  home && !saved.some((place) => isHome(place, home)) ? [...saved, home] : saved;
