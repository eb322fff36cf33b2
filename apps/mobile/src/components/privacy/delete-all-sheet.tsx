import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { useBackupStatus, useLastBackupText } from "~/hooks/use-backup-status";
import { hasCopy } from "~/lib/copy-storage";
import { goBack } from "~/lib/navigation";
import { eraseEverything } from "~/session/erase";
import { eraseWithNotice } from "./erase-with-notice";

function backUpFirst() {
  goBack();
  router.navigate("/backup");
}

export function DeleteAllSheet() {
  const { t } = useTranslation(["privacy", "backup"]);
  const status = useBackupStatus();
  const lastBackup = useLastBackupText();

  return (
    <Sheet
      title={t("erase.question")}
      footer={
        <>
          <Button writes={false} look="secondary" label={t("erase.backUpFirst")} onPress={backUpFirst} />
          <Button look="danger" label={t("erase.confirm")} onPress={() => eraseWithNotice(eraseEverything)} />
        </>
      }
    >
      <Text>{t("erase.body")}</Text>
      {hasCopy() && <Text>{t("erase.copy")}</Text>}
      {status && (
        <View>
          <Text variant="strong">{lastBackup}</Text>
          {status.entriesSince > 0 && <Text>{t("backup:reminder.text", { count: status.entriesSince })}</Text>}
          {status.lastAt && status.hasOtherChanges && <Text>{t("erase.changedSince")}</Text>}
        </View>
      )}
      <Text tone="soft">{t("erase.elsewhere")}</Text>
    </Sheet>
  );
}
