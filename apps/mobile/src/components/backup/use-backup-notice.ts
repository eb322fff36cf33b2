import { firstLoggedDayQuery } from "@allergy-diary/data";
import {
  backupStatusQuery,
  copyNoticeDismissal,
  dismissBackupReminder,
  hasLoggedAWeek,
  isNoticeResting,
} from "@allergy-diary/data/backup";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import type { NoticeProps } from "~/components/ui/notice";
import { showWriteFailure } from "~/components/ui/toast";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { CAN_KEEP_COPY } from "~/lib/copy-storage";
import { useCopyStatus } from "./use-copy-status";

export function useFoundCopyNotice(): NoticeProps | null {
  const { t } = useTranslation("backup");
  if (!useCopyStatus()?.isFound) return null;
  return {
    icon: ArchiveRestore,
    title: t("found.title"),
    detail: t("found.restore"),
    onPress: () => router.navigate("/restore"),
  };
}

const openCopy = () => router.navigate("/automatic-copy");

/** Null while the person's last dismissal holds. */
function useDismissal(): NoticeProps["dismiss"] | null {
  const { t } = useTranslation("backup");
  const db = useDatabase();
  const today = useToday();
  const dismissedOn = useQuery(copyNoticeDismissal.query(db)).data;
  if (dismissedOn === undefined || isNoticeResting(dismissedOn, today)) return null;
  return {
    label: t("reminder.dismiss"),
    onPress: () => void copyNoticeDismissal.write(db, today).catch(showWriteFailure),
  };
}

/** A copy that has failed, or that waits to be restored. It goes before any news. */
export function useCopyAlert(): NoticeProps | null {
  const { t } = useTranslation("backup");
  const [status, found, dismiss] = [useCopyStatus(), useFoundCopyNotice(), useDismissal()];
  if (status?.failure)
    return { icon: CircleAlert, title: t("copy.title"), detail: t("copy.failed"), onPress: openCopy };
  return found && dismiss ? { ...found, dismiss } : null;
}

function useCopyOffer(): NoticeProps | null {
  const { t } = useTranslation("backup");
  const [status, dismiss, today] = [useCopyStatus(), useDismissal(), useToday()];
  const firstDay = useQuery(firstLoggedDayQuery(useDatabase())).data ?? null;
  if (!status || status.isOn || status.isFound || !dismiss || !hasLoggedAWeek(firstDay, today)) return null;
  return { icon: Archive, title: t("copy.offer"), onPress: openCopy, dismiss };
}

function useFileReminder(): NoticeProps | null {
  const { t } = useTranslation("backup");
  const db = useDatabase();
  const status = useQuery(backupStatusQuery(db)).data;
  if (!status?.isReminderDue) return null;
  return {
    icon: Archive,
    title: t("title"),
    detail: t("reminder.text", { count: status.entriesSince }),
    onPress: () => router.navigate("/backup"),
    dismiss: { label: t("reminder.dismiss"), onPress: () => void dismissBackupReminder(db).catch(showWriteFailure) },
  };
}

/** A phone offers the copy that keeps itself. A browser can only remind of a file. */
export const useBackupNotice = CAN_KEEP_COPY ? useCopyOffer : useFileReminder;
