import { type Day, dayOf, type Entry, type EntryDraft, isMisdated, localDay } from "@allergy-diary/domain";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { SLIDE } from "~/components/ui/sheet";
import { openRecord, useRecordKey } from "~/lib/navigation";
import { type FormContent, useDraftStore } from "~/stores/draft-store";
import { dismissOffers, topicOf, useDayToast } from "./use-day-toast";
import { useDayBeforeOffer } from "./use-entry-actions";

const dayOfDraft = ({ loggedAt }: EntryDraft): Day => (loggedAt ? dayOf(loggedAt) : localDay(new Date()));

/** What is said once the form has closed. `original` is the entry that was edited, if any. */
export function useFormToasts(id: string, original: Entry | undefined) {
  const { t } = useTranslation(["log", "common"]);
  const formKey = useRecordKey();
  const showDayToast = useDayToast();
  const dayBeforeOffer = useDayBeforeOffer();

  const dismissal = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    dismissal.current = setTimeout(dismissOffers, SLIDE.duration);
    return () => clearTimeout(dismissal.current);
  }, []);

  function saved(draft: EntryDraft) {
    // On a busy phone that timer can still be waiting, and would take this toast with the earlier ones.
    clearTimeout(dismissal.current);
    const day = dayOfDraft(draft);
    const isWheezing = draft.symptoms.wheeze === 3 && original?.symptoms.wheeze !== 3;
    const isTimeChosen = draft.loggedAt !== null && draft.loggedAt !== original?.loggedAt;
    const actions = [
      ...(isTimeChosen ? [] : dayBeforeOffer(id, draft.loggedAt)),
      ...(draft.ill && !original?.ill ? [{ label: t("cold.earlier"), onPress: () => openRecord("/cold", day) }] : []),
    ];
    showDayToast(day, t("saved"), {
      ...(isWheezing && { detail: t("wheezeCare"), topic: "care" }),
      ...(actions.length > 0 && { actions, topic: topicOf(day) }),
    });
  }

  function discarded(content: FormContent) {
    const day = dayOfDraft(content.draft);
    function reopen() {
      useDraftStore.setState({ recovered: content });
      openRecord("/log", formKey);
    }
    showDayToast(day, t("discarded"), {
      topic: topicOf(day),
      // A date that was refused is not worth naming.
      namesDay: isMisdated(day, localDay(new Date())),
      actions: [{ label: t("common:actions.undo"), onPress: reopen }],
    });
  }

  /** Opening the form took the toast away that offered to count the entry for the day before. */
  function unchanged() {
    const actions = original ? dayBeforeOffer(id, original.loggedAt) : [];
    if (!original || actions.length === 0) return;
    const day = dayOf(original.loggedAt);
    showDayToast(day, t("quick.logged", { severity: original.severity }), { topic: topicOf(day), actions });
  }

  return { saved, discarded, unchanged };
}
