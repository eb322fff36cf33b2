import { type Language, LIMITS, localTimestamp, roundPoint, type SavedPlace } from "@allergy-diary/domain";
import type { Place } from "@allergy-diary/domain/places";
import { queryOptions } from "@tanstack/react-query";
import type { ApiClient } from "../api";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { putRecords, readRecords } from "../database/records";
import { newId } from "../ids";

/** In the order of saving, to which Undo returns a place. */
export const readSavedPlaces = (sql: Sql) =>
  readRecords(sql, "places", "ORDER BY julianday(json_extract(record, '$.createdAt')), rowid");

export const savedPlacesQuery = (db: Database) => localQuery(["places"], ["places"], () => readSavedPlaces(db));

/** False if the list is full. A place that is there already stays as it is. */
export function keepPlace(db: Database, place: SavedPlace) {
  return db.transaction(async (sql) => {
    const saved = await readSavedPlaces(sql);
    if (saved.some(({ providerId }) => providerId === place.providerId)) return true;
    if (saved.length >= LIMITS.savedPlaces) return false;
    await putRecords(sql, "places", [place]);
    return true;
  });
}

export const savePlace = (db: Database, place: Place, now: Date) =>
  keepPlace(db, { ...place, ...roundPoint(place), id: newId(), createdAt: localTimestamp(now) });

export const deletePlace = (db: Database, providerId: string) =>
  db.write("places", "DELETE FROM places WHERE provider_id = ?", [providerId]);

/** What was typed is never written to the offline cache. A failure shows at once, offline too, with its own retry. */
export function placeSearchQuery(api: ApiClient, text: string, language: Language) {
  return queryOptions({
    queryKey: ["search", language, text],
    queryFn: ({ signal }) => api.searchPlaces(text, language, signal),
    networkMode: "always",
    refetchOnReconnect: true,
    retry: false,
    staleTime: Infinity,
  });
}
