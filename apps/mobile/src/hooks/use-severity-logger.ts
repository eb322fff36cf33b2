import { changeEntries, deleteEntry, newId } from "@allergy-diary/data";
import { type Day, EMPTY_DRAFT, eveningOf, localDay, problemsOf, type Severity } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { showToast, showWriteFailure, TOAST_MS, undoAction } from "~/components/ui/toast";
import { haptics } from "~/lib/haptics";
import { openRecord } from "~/lib/navigation";
import { useDatabase } from "./use-database";
import { dayBeforeOffer, useEntrySaver } from "./use-entry-actions";
import { useDayName } from "./use-formats";

interface Tap {
  id: string;
  severity: Severity;
  /** Null for the present moment. */
  loggedAt: string | null;
  at: number;
}

/** The tap whose toast is showing. */
let lastTap: Tap | null = null;

/**
 * Logs a severity for now, or for the evening of a past day. While its toast shows, another tap for the same day
 * corrects it. Resolves to whether it was stored; the toast says why not.
 */
export function useSeverityLogger() {
  const { t } = useTranslation("log");
  const db = useDatabase();
  const saveEntry = useEntrySaver();
  const dayName = useDayName();

  async function store({ id, severity, loggedAt }: Tap, isCorrection: boolean) {
    // A correction keeps whatever was answered meanwhile.
    if (isCorrection && (await changeEntries(db, [{ id, severity }], new Date())).length > 0) haptics.saved();
    else await saveEntry(id, { ...EMPTY_DRAFT, severity, loggedAt }, { isNew: true });
  }

  function confirm(tap: Tap, before: Severity | undefined, pastDay: Day | undefined) {
    const { id, severity } = tap;
    const said = t(before === undefined || before === severity ? "quick.logged" : "quick.corrected", {
      severity,
      before,
    });
    showToast(pastDay ? `${said} · ${dayName(pastDay)}` : said, {
      topic: "logging",
      actions: [
        undoAction(() => deleteEntry(db, id)),
        { label: t("quick.addDetails"), onPress: () => openRecord("/log", id) },
        ...(pastDay ? [] : dayBeforeOffer(db, id)),
      ],
      onClose() {
        if (lastTap === tap) lastTap = null;
      },
    });
  }

  return async (severity: Severity, day?: Day) => {
    const now = new Date();
    const pastDay = day === localDay(now) ? undefined : day;
    const loggedAt = pastDay ? eveningOf(pastDay) : null;
    const { time } = problemsOf({ ...EMPTY_DRAFT, loggedAt }, now);
    if (time) {
      showToast(t(`time.${time}`), { tone: "danger" });
      return false;
    }
    // Timers stand still while a phone sleeps, so the toast alone does not prove that the last tap was recent.
    const corrected = lastTap?.loggedAt === loggedAt && Math.abs(+now - lastTap.at) < 2 * TOAST_MS ? lastTap : null;
    const tap = (lastTap = { id: corrected?.id ?? newId(), severity, loggedAt, at: +now });
    try {
      await store(tap, corrected !== null);
    } catch {
      lastTap = corrected;
      showWriteFailure();
      return false;
    }
    confirm(tap, corrected?.severity, pastDay);
    return true;
  };
}
