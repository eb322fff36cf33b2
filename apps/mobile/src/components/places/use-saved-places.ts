import { deletePlace, keepPlace, savedPlacesQuery, savePlace } from "@allergy-diary/data/places";
import { LIMITS, type SavedPlace } from "@allergy-diary/domain";
import type { Place } from "@allergy-diary/domain/places";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast, undoAction } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";

export const useSavedPlaces = () => useQuery(savedPlacesQuery(useDatabase()));

/** Both reject if the write fails. */
export function usePlaceActions() {
  const { t } = useTranslation("places");
  const db = useDatabase();
  const sayFull = () => showToast(t("saved.full", { limit: LIMITS.savedPlaces }), { tone: "danger" });
  return {
    async save(place: Place) {
      if (await savePlace(db, place, new Date())) showToast(t("saved.added", { name: place.name }));
      else sayFull();
    },
    async remove(place: SavedPlace) {
      await deletePlace(db, place.providerId);
      const undo = undoAction(async () => (await keepPlace(db, place)) || sayFull());
      showToast(t("saved.deleted", { name: place.name }), { actions: [undo] });
    },
  };
}
