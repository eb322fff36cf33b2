import { z } from "zod";
import { type Point, roundPoint } from "../coordinates";
import { type SavedPlace, savedPlaceSchema } from "../records";

/** A town as search finds it, saved or not. */
export type Place = Omit<SavedPlace, "id" | "createdAt">;

export type NamedPoint = Point & { name: string };

/** What tells a town from its namesakes. */
export const whereIs = ({ region, country }: Place) => [...new Set([region, country])].filter(Boolean).join(", ");

export function placeToLink(place: Place) {
  const { providerId, name, region, country } = place;
  return { providerId, name, ...(region && { region }), ...(country && { country }), ...roundPoint(place) };
}

/** Null for a link that was cut short or edited. */
export function placeFromLink(params: Record<string, unknown>): Place | null {
  const { lat, lon } = savedPlaceSchema.shape;
  const degrees = z.string().trim().min(1).transform(Number);
  const link = savedPlaceSchema
    .omit({ id: true, createdAt: true })
    .extend({ lat: degrees.pipe(lat), lon: degrees.pipe(lon) });
  return link.safeParse(params).data ?? null;
}
