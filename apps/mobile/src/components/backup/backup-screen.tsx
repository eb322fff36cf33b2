import { MIN_PASSPHRASE_LENGTH, passphraseProblem } from "@allergy-diary/domain/backup";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, View } from "react-native";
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
import { PassphraseField } from "./passphrase-field";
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
  const [passphrase, setPassphrase] = useState("");
  const [repeated, setRepeated] = useState("");
  const [wasSubmitted, setSubmitted] = useState(false);
  const problem = isLocked ? passphraseProblem(passphrase, repeated) : null;
  const shownProblem = wasSubmitted ? problem : null;

  function submit(route: BackupRoute) {
    setSubmitted(true);
    if (problem || isPreparing) return;
    Keyboard.dismiss();
    void start(route, isLocked ? passphrase : null);
  }

  const footer = (
    <>
      <FieldError message={failure && t(`notMade.${failure}`)} />
      {isPreparing && isLocked && <WorkProgress label={t("locking")} share={share} />}
      <Button label={t("create")} icon={Download} busy={isPreparing} onPress={() => submit("save")} />
      {/* Android's folder picker offers neither mail nor most cloud drives. */}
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
          {isLocked && (
            <>
              <PassphraseField
                label={t("passphrase.label")}
                autoComplete="new-password"
                editable={!isPreparing}
                value={passphrase}
                onChangeText={setPassphrase}
                error={shownProblem === "tooShort" && t("passphrase.tooShort", { length: MIN_PASSPHRASE_LENGTH })}
              />
              <PassphraseField
                label={t("passphrase.repeat")}
                autoComplete="new-password"
                editable={!isPreparing}
                value={repeated}
                onChangeText={setRepeated}
                onSubmitEditing={() => submit("save")}
                error={shownProblem === "mismatch" && t("passphrase.mismatch")}
              />
              <Text variant="detail" tone="faint">
                {t("passphrase.hint")}
              </Text>
            </>
          )}
        </Card>
      </Screen>
      {unconfirmed && <SavedQuestion name={unconfirmed.name} onAnswer={answer} />}
    </>
  );
}
