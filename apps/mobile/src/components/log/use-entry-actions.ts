import { addEntry, attachLocation, changeEntries, deleteEntry, reinstateEntry, saveEntry } from "@allergy-diary/data";
import { clockTimeOf, type CompleteDraft, dayBeforeTime, dayOf, localDay, type Tag } from "@allergy-diary/domain";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { showWriteFailure, type ToastAction, undoAction } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useDayName, useFormats } from "~/hooks/use-formats";
import { haptics } from "~/lib/haptics";
import { currentLocation } from "~/lib/location";
import { noteLoggedDay } from "~/stores/quick-log-store";
import { topicOf, useDayToast } from "./use-day-toast";

/** Saves a new entry or an edit. It waits for the database alone, and rejects if that fails. */
export function useEntrySaver() {
  const db = useDatabase();
  return async (id: string, draft: CompleteDraft, { isNew, newTags }: { isNew: boolean; newTags?: Tag[] }) => {
    // Not a mutation, whose changes of status would each draw the whole form again.
    if (isNew && !newTags?.length) await addEntry(db, id, draft, new Date());
    else await saveEntry(db, id, draft, new Date(), newTags);
    haptics.saved();
    if (!isNew) return;
    noteLoggedDay(draft.loggedAt ? dayOf(draft.loggedAt) : localDay(new Date()));
    if (draft.loggedAt !== null) return;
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
  const dayName = useDayName();
  const formats = useFormats();
  const showDayToast = useDayToast();
  return useCallback(
    async (id: string) => {
      const entry = await deleteEntry(db, id);
      if (!entry) return;
      const { loggedAt, severity } = entry;
      showDayToast(dayOf(loggedAt), t("deleted"), {
        namesDay: true,
        detail: t("deletedWhich", {
          day: dayName(dayOf(loggedAt)),
          time: formats.time(clockTimeOf(loggedAt)),
          severity,
        }),
        actions: [undoAction(() => reinstateEntry(db, entry))],
      });
    },
    [db, t, dayName, formats, showDayToast],
  );
}

/** For an entry logged just after midnight, the toast's offer to count it for the day before. Otherwise none. */
export function useDayBeforeOffer() {
  const db = useDatabase();
  const { t } = useTranslation("log");
  const showDayToast = useDayToast();
  async function move(id: string, loggedAt: string) {
    const day = dayOf(loggedAt);
    const undo = await changeEntries(db, [{ id, loggedAt }], new Date());
    noteLoggedDay(day);
    const actions = [undoAction(() => changeEntries(db, undo, new Date()))];
    showDayToast(day, t("dayBefore.done"), { topic: topicOf(day), namesDay: true, actions });
  }
  return (id: string, loggedAt: string | null): ToastAction[] => {
    const time = dayBeforeTime(loggedAt, new Date());
    return time ? [{ label: t("dayBefore.offer"), onPress: () => void move(id, time).catch(showWriteFailure) }] : [];
  };
}
