import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { FieldError } from "~/components/ui/field";
import { SwitchRow } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { Sheet } from "~/components/ui/sheet";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { useLastBackupText } from "~/hooks/use-backup-status";
import { type BackupRoute, useBackupSteps } from "~/hooks/use-backup-steps";
import { goBack } from "~/lib/navigation";
import { NewPassphraseFields, useNewPassphrase } from "./new-passphrase";
import { WorkProgress } from "./work-progress";

function SavedQuestion({ name, onAnswer }: { name: string; onAnswer: (isSaved: boolean) => void }) {
  const { t } = useTranslation("backup");
  return (
    <Sheet
      title={t("saved.question")}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button label={t("saved.yes")} onPress={() => onAnswer(true)} />
          <Button look="secondary" label={t("saved.no")} onPress={() => onAnswer(false)} />
        </>
      }
    >
      <Text tone="soft">{t("saved.body")}</Text>
      <Text variant="control">{name}</Text>
    </Sheet>
  );
}

export function BackupScreen() {
  const { t } = useTranslation("backup");
  const lastBackup = useLastBackupText();
  const { isPreparing, share, failure, unconfirmed, start, answer } = useBackupSteps(() => {
    showToast(t("made"));
    goBack();
  });
  const [isLocked, setLocked] = useState(true);
  const form = useNewPassphrase();

  function submit(route: BackupRoute) {
    if (isPreparing) return;
    if (isLocked) form.submit((passphrase) => void start(route, passphrase));
    else void start(route, null);
  }

  const footer = (
    <>
      <FieldError message={failure && t(`notMade.${failure}`)} />
      {isPreparing && <WorkProgress label={t(isLocked ? "locking" : "writing")} share={share} />}
      <Button label={t("create")} icon={Download} busy={isPreparing} onPress={() => submit("save")} />
      {/* Android's dialog for saving offers neither mail nor messengers. */}
      {Platform.OS === "android" && (
        <Button look="quiet" label={t("send")} disabled={isPreparing} onPress={() => submit("send")} />
      )}
    </>
  );

  return (
    <>
      <Screen title={t("title")} footer={footer}>
        <View className="gap-2">
          <Text tone="soft">{t("why")}</Text>
          <Text variant="control">{lastBackup}</Text>
        </View>
        <Card>
          <SwitchRow
            bare
            title={t("lock.title")}
            detail={t(isLocked ? "lock.on" : "lock.off")}
            value={isLocked}
            disabled={isPreparing}
            onChange={setLocked}
          />
          {isLocked && <NewPassphraseFields form={form} editable={!isPreparing} onSubmit={() => submit("save")} />}
        </Card>
      </Screen>
      {unconfirmed && <SavedQuestion name={unconfirmed.name} onAnswer={answer} />}
    </>
  );
}
