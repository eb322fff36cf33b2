import { BackupError, keyFor, newKey, partOf } from "@allergy-diary/domain/backup";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { FieldError } from "~/components/ui/field";
import { Screen } from "~/components/ui/screen";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { useDatabase } from "~/hooks/use-database";
import { useTask } from "~/hooks/use-task";
import { readCopyKey } from "~/lib/copy-storage";
import { randomBytes } from "~/lib/random-bytes";
import { copyFailureOf, lockCopyWith } from "~/session/locked-copy";
import { NewPassphraseFields, useNewPassphrase } from "./new-passphrase";
import { PassphrasePrompt } from "./passphrase-prompt";
import { WorkProgress } from "./work-progress";

interface SetPassphraseProps {
  title: string;
  body: string;
  action: string;
  onBack: () => void;
  onDone?: () => void;
  children?: ReactNode;
}

/** Writes the copy at once under a new passphrase, which also switches it on. */
export function SetCopyPassphrase({ title, body, action, onBack, onDone, children }: SetPassphraseProps) {
  const { t } = useTranslation("backup");
  const db = useDatabase();
  const form = useNewPassphrase();
  const { running, failed, share, run } = useTask<"lock">();
  const submit = () =>
    form.submit((passphrase) =>
      run("lock", async (onProgress) => {
        const key = await newKey({ passphrase, randomBytes, onProgress: partOf(onProgress, 0, 0.5) });
        await lockCopyWith(db, key, partOf(onProgress, 0.5, 1));
        onDone?.();
      }),
    );
  const footer = (
    <>
      <FieldError message={failed && t(`copy.failure.${copyFailureOf(failed.error)}`)} />
      {running && <WorkProgress label={t("locking")} share={share} />}
      <Button label={action} busy={Boolean(running)} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} onBack={onBack} footer={footer}>
      <Text tone="soft">{body}</Text>
      <Card>
        <Text variant="detail">{t("copy.noReset")}</Text>
        <NewPassphraseFields form={form} editable={!running} onSubmit={submit} />
      </Card>
      {children}
    </Screen>
  );
}

export function CheckCopyPassphrase({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation("backup");
  const { running, failed, share, run } = useTask<"check">();
  const check = (passphrase: string) =>
    run("check", async (onProgress) => {
      const key = await readCopyKey();
      if (!key) throw new Error("The copy's key is gone");
      await keyFor(key, passphrase, onProgress);
      showToast(t("copy.isRight"));
      onDone();
    });
  return (
    <PassphrasePrompt
      title={t("copy.check")}
      body={t("copy.checkBody")}
      action={t("copy.checkAction")}
      share={running ? share : null}
      error={failed && t(failed.error instanceof BackupError ? "copy.isWrong" : "copy.failure.keyLost")}
      onSubmit={check}
      onBack={onDone}
    />
  );
}
