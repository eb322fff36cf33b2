import { dismissBackupReminder } from "@allergy-diary/data/backup";
import { router } from "expo-router";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, IconButton } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { useBackupStatus } from "~/hooks/use-backup-status";
import { useDatabase } from "~/hooks/use-database";

export function BackupReminder() {
  const { t } = useTranslation("backup");
  const db = useDatabase();
  const status = useBackupStatus();
  if (!status?.isReminderDue) return null;
  return (
    <Card flush className="flex-row items-start py-1 pl-2 pr-1">
      <View className="flex-1 items-start">
        <Text variant="detail" tone="soft" className="px-2 pt-3">
          {t("reminder.text", { count: status.entriesSince })}
        </Text>
        <Button look="quiet" label={t("title")} onPress={() => router.navigate("/backup")} />
      </View>
      <IconButton
        icon={X}
        tone="soft"
        label={t("reminder.dismiss")}
        onPress={() => void dismissBackupReminder(db).catch(showWriteFailure)}
      />
    </Card>
  );
}
