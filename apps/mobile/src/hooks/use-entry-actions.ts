import { attachLocation, deleteEntry, reinstateEntry, saveEntry } from "@allergy-diary/data";
import type { CompleteDraft } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { showToast, undoAction } from "~/components/ui/toast";
import { haptics } from "~/lib/haptics";
import { currentLocation } from "~/lib/location";
import { useDatabase } from "./use-database";

/** Saves a new entry or an edit. It waits for the database alone, and rejects if that fails. */
export function useEntrySaver() {
  const db = useDatabase();
  return async (id: string, draft: CompleteDraft, { isNew }: { isNew: boolean }) => {
    // Not a mutation, whose changes of status would each draw the whole form again.
    await saveEntry(db, id, draft, new Date());
    haptics.saved();
    if (!isNew || draft.loggedAt !== null) return;
    // The entry is whole without a location, so a failure here is not the person's concern.
    currentLocation()
      .then((point) => point && attachLocation(db, id, point, new Date()))
      .catch(() => undefined);
  };
}

/** Deletes an entry and offers Undo. It rejects if the write fails. */
export function useEntryDeleter() {
  const db = useDatabase();
  const { t } = useTranslation("log");
  return async (id: string) => {
    const entry = await deleteEntry(db, id);
    if (entry) showToast(t("deleted"), { actions: [undoAction(() => reinstateEntry(db, entry))] });
  };
}
