import { backUp } from "@allergy-diary/data/backup";
import { BackupError, MIN_PASSPHRASE_LENGTH, passphraseProblem } from "@allergy-diary/domain/backup";
import { useMutation } from "@tanstack/react-query";
import { getRandomValues } from "expo-crypto";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { FieldError } from "~/components/ui/field";
import { SwitchRow } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { useLastBackupText } from "~/hooks/use-backup-status";
import { useDatabase } from "~/hooks/use-database";
import { useKeyProgress } from "~/hooks/use-key-progress";
import { shareFile } from "~/lib/files";
import { goBack } from "~/lib/navigation";
import { ShareError } from "~/lib/outgoing-file";
import { PassphraseField } from "./passphrase-field";
import { WorkProgress } from "./work-progress";

const randomBytes = (count: number) => getRandomValues(new Uint8Array(count));

const causeOf = (error: Error) =>
  error instanceof ShareError ? error.reason : error instanceof BackupError ? "tooLarge" : "write";

export function BackupScreen() {
  const { t } = useTranslation("backup");
  const db = useDatabase();
  const lastBackup = useLastBackupText();
  const { share, onProgress } = useKeyProgress();
  const [isLocked, setLocked] = useState(true);
  const [passphrase, setPassphrase] = useState("");
  const [repeated, setRepeated] = useState("");
  const [wasSubmitted, setSubmitted] = useState(false);
  const problem = isLocked ? passphraseProblem(passphrase, repeated) : null;
  const shownProblem = wasSubmitted ? problem : null;

  const { mutate, isPending, error } = useMutation({
    // The passphrase is not kept once the screen has closed.
    gcTime: 0,
    mutationFn: () =>
      backUp(db, {
        now: new Date(),
        locking: isLocked ? { passphrase, randomBytes, onProgress } : null,
        deliver: (file) => shareFile({ ...file, mimeType: "application/json", uti: "public.json" }),
      }),
  });

  function submit() {
    setSubmitted(true);
    if (problem || isPending) return;
    Keyboard.dismiss();
    mutate(undefined, {
      onSuccess() {
        showToast(t("made"));
        goBack();
      },
    });
  }

  return (
    <Screen
      title={t("title")}
      footer={
        <>
          <FieldError message={error && t(`notMade.${causeOf(error)}`)} />
          {isPending && isLocked && <WorkProgress label={t("locking")} share={share} />}
          <Button label={t("create")} icon={Share} busy={isPending} onPress={submit} />
        </>
      }
    >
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
          disabled={isPending}
          onChange={setLocked}
        />
        {isLocked && (
          <>
            <PassphraseField
              label={t("passphrase.label")}
              autoComplete="new-password"
              editable={!isPending}
              value={passphrase}
              onChangeText={setPassphrase}
              error={shownProblem === "tooShort" && t("passphrase.tooShort", { length: MIN_PASSPHRASE_LENGTH })}
            />
            <PassphraseField
              label={t("passphrase.repeat")}
              autoComplete="new-password"
              editable={!isPending}
              value={repeated}
              onChangeText={setRepeated}
              onSubmitEditing={submit}
              error={shownProblem === "mismatch" && t("passphrase.mismatch")}
            />
            <Text variant="detail" tone="faint">
              {t("passphrase.hint")}
            </Text>
          </>
        )}
      </Card>
    </Screen>
  );
}
