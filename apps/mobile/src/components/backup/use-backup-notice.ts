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

function useCopyNotice(): NoticeProps | null {
  const { t } = useTranslation("backup");
  const db = useDatabase();
  const today = useToday();
  const [status, found] = [useCopyStatus(), useFoundCopyNotice()];
  const dismissedOn = useQuery(copyNoticeDismissal.query(db)).data;
  const firstDay = useQuery(firstLoggedDayQuery(db)).data ?? null;
  const onPress = () => router.navigate("/automatic-copy");

  if (status?.failure) return { icon: CircleAlert, title: t("copy.title"), detail: t("copy.failed"), onPress };
  if (!status || status.isOn || dismissedOn === undefined || isNoticeResting(dismissedOn, today)) return null;
  const dismiss = {
    label: t("reminder.dismiss"),
    onPress: () => void copyNoticeDismissal.write(db, today).catch(showWriteFailure),
  };
  if (found) return { ...found, dismiss };
  return hasLoggedAWeek(firstDay, today) ? { icon: Archive, title: t("copy.offer"), onPress, dismiss } : null;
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
export const useBackupNotice = CAN_KEEP_COPY ? useCopyNotice : useFileReminder;
