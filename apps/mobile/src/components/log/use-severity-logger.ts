import { changeEntries, deleteEntry, newId, splitEntry } from "@allergy-diary/data";
import { type Day, EMPTY_DRAFT, eveningOf, localDay, problemsOf, type Severity } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { showToast, showWriteFailure, TOAST_MS, undoAction } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { haptics } from "~/lib/haptics";
import { openRecord } from "~/lib/navigation";
import { topicOf, useDayToast } from "./use-day-toast";
import { useDayBeforeOffer, useEntrySaver } from "./use-entry-actions";

interface Tap {
  id: string;
  severity: Severity;
  day: Day;
  /** Null for the present moment. */
  loggedAt: string | null;
  at: number;
  /** The tap that this one corrected. */
  before?: Tap;
}

/** The taps whose toasts are showing, by topic. */
const lastTaps = new Map<string, Tap>();

/**
 * Logs a severity for now, or for the evening of a past day. While its toast shows, another number for the same day
 * corrects it.
 */
export function useSeverityLogger() {
  const { t } = useTranslation("log");
  const db = useDatabase();
  const saveEntry = useEntrySaver();
  const showDayToast = useDayToast();
  const dayBeforeOffer = useDayBeforeOffer();
  const draftOf = ({ severity, loggedAt }: Tap) => ({ ...EMPTY_DRAFT, severity, loggedAt });

  async function store(tap: Tap, isCorrection: boolean) {
    const { id, severity } = tap;
    // A correction keeps whatever was answered meanwhile.
    if (isCorrection && (await changeEntries(db, [{ id, severity }], new Date())).length > 0) haptics.saved();
    else await saveEntry(id, draftOf(tap), { isNew: true });
  }

  async function takeBack({ id, before }: Tap) {
    if (!before) return void (await deleteEntry(db, id));
    await changeEntries(db, [{ id, severity: before.severity }], new Date());
    confirm({ ...before, at: Date.now() });
  }

  async function keepBoth(tap: Tap, before: Tap) {
    const second = { ...tap, id: newId(), at: Date.now(), before: undefined };
    await splitEntry(db, { id: before.id, severity: before.severity }, second.id, draftOf(second), new Date());
    confirm(second, t("quick.keptBoth", { before: before.severity, severity: tap.severity }));
  }

  function confirm(tap: Tap, said?: string) {
    const { id, severity, day, loggedAt, before } = tap;
    const topic = topicOf(day);
    lastTaps.set(topic, tap);
    const message = said ?? t(before ? "quick.corrected" : "quick.logged", { severity, before: before?.severity });
    showDayToast(day, message, {
      topic,
      actions: [
        undoAction(() => takeBack(tap)),
        ...(before
          ? [{ label: t("quick.keepBoth"), onPress: () => void keepBoth(tap, before).catch(showWriteFailure) }]
          : []),
        { label: t("quick.addDetails"), onPress: () => openRecord("/log", id) },
        ...dayBeforeOffer(id, loggedAt),
      ],
      onClose() {
        if (lastTaps.get(topic) === tap) lastTaps.delete(topic);
      },
    });
  }

  return async (severity: Severity, chosenDay?: Day) => {
    const now = new Date();
    const day = chosenDay ?? localDay(now);
    const loggedAt = day === localDay(now) ? null : eveningOf(day);
    const { time } = problemsOf({ ...EMPTY_DRAFT, loggedAt }, now);
    if (time) return showToast(t(`time.${time}`), { tone: "danger" });

    const topic = topicOf(day);
    const last = lastTaps.get(topic);
    // The clock can be set while a toast shows, so the toast alone does not prove that the last tap was recent.
    const corrected = last?.loggedAt === loggedAt && Math.abs(+now - last.at) < 2 * TOAST_MS ? last : undefined;
    const before = corrected?.severity === severity ? corrected.before : corrected;
    const tap = { id: corrected?.id ?? newId(), severity, day, loggedAt, at: +now, before };
    lastTaps.set(topic, tap);
    try {
      await store(tap, corrected !== undefined);
    } catch {
      if (corrected) lastTaps.set(topic, corrected);
      else lastTaps.delete(topic);
      return showWriteFailure();
    }
    confirm(tap);
  };
}
