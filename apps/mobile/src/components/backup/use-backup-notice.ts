import { dismissBackupReminder } from "@allergy-diary/data/backup";
import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import { useTranslation } from "react-i18next";
import type { NoticeProps } from "~/components/ui/notice";
import { showWriteFailure } from "~/components/ui/toast";
import { useBackupStatus } from "~/hooks/use-backup-status";
import { useDatabase } from "~/hooks/use-database";

export function useBackupNotice(): NoticeProps | null {
  const { t } = useTranslation("backup");
  const db = useDatabase();
  const status = useBackupStatus();
  if (!status?.isReminderDue) return null;
  return {
    icon: Archive,
    title: t("title"),
    detail: t("reminder.text", { count: status.entriesSince }),
    onPress: () => router.navigate("/backup"),
    dismiss: { label: t("reminder.dismiss"), onPress: () => void dismissBackupReminder(db).catch(showWriteFailure) },
  };
}
