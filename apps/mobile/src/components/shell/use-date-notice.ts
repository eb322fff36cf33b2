import { changeEntries, diaryExtentQuery } from "@allergy-diary/data";
import { keepStrayEntries, strayEntryQuery } from "@allergy-diary/data/clock";
import { dayOf, type Entry } from "@allergy-diary/domain";
import { trueTimeOf } from "@allergy-diary/domain/clock";
import { useQuery } from "@tanstack/react-query";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";
import type { NoticeProps } from "~/components/ui/notice";
import { showToast, showWriteFailure, undoAction } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useClockDoubt } from "~/hooks/use-clock-doubt";
import { useDatabase } from "~/hooks/use-database";
import { useFormats } from "~/hooks/use-formats";
import { openRecord } from "~/lib/navigation";

/** Home's word about an entry that a wrong clock has put on the wrong day, once the clock is no longer in doubt. */
export function useDateNotice(): NoticeProps | null {
  const { t } = useTranslation(["device", "common"]);
  const [db, today, formats, doubt] = [useDatabase(), useToday(), useFormats(), useClockDoubt()];
  const stray = useQuery(strayEntryQuery(db, today)).data;
  const [misdated] = useQuery(diaryExtentQuery(db, today)).data?.misdated ?? [];
  if (doubt !== null) return null;

  const about = ({ loggedAt }: Entry) => ({
    icon: CalendarClock,
    title: t("clock.entry", { day: formats.day(dayOf(loggedAt)) }),
  });
  if (misdated) return { ...about(misdated), detail: t("clock.fix"), onPress: () => openRecord("/log", misdated.id) };
  if (!stray) return null;

  const loggedAt = trueTimeOf(stray.entry.loggedAt, stray.doubt, new Date());
  const [change, day] = [{ id: stray.entry.id, loggedAt }, formats.day(dayOf(loggedAt))];
  async function move() {
    const undo = await changeEntries(db, [change], new Date());
    showToast(t("clock.moved", { day }), { actions: [undoAction(() => changeEntries(db, undo, new Date()))] });
  }
  return {
    ...about(stray.entry),
    detail: t("clock.move", { day }),
    onPress: () => void move().catch(showWriteFailure),
    dismiss: { label: t("clock.confirm"), onPress: () => void keepStrayEntries(db).catch(showWriteFailure) },
  };
}
