import CircleAlert from "lucide-react-native/icons/circle-alert";
import FolderOpen from "lucide-react-native/icons/folder-open";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { FieldError } from "~/components/ui/field";
import { Screen } from "~/components/ui/screen";
import { EmptyView } from "~/components/ui/states";
import { PassphrasePrompt } from "./passphrase-prompt";
import { type BackupSource, type OpenedBackup, useBackupFile } from "./use-backup-file";
import { WorkProgress } from "./work-progress";

interface RestoreFlowProps extends BackupSource {
  onBack: () => void;
  /** The screen for a backup that has been opened. */
  children: (opened: OpenedBackup, chooseAnother: () => void) => ReactNode;
}

/** Choosing a backup and unlocking it. */
export function RestoreFlow({ onBack, children, ...source }: RestoreFlowProps) {
  const { t } = useTranslation("backup");
  const { locked, isCopy, opened, failure, running, isReading, share, choose, unlock } = useBackupFile(source);
  const title = t("restore.title");
  const refusal = failure && t(`refused.${failure.reason}`, { detail: failure.detail });

  if (opened) return children(opened, choose);
  if (locked)
    return (
      <PassphrasePrompt
        title={title}
        body={t(isCopy ? "found.body" : "restore.locked")}
        action={t("restore.unlock")}
        share={running === "unlock" ? share : null}
        error={refusal}
        onSubmit={(passphrase) => unlock(locked, passphrase)}
        onBack={onBack}
      >
        <Button
          writes={false}
          look="quiet"
          label={t("restore.chooseAnother")}
          disabled={Boolean(running)}
          onPress={choose}
        />
      </PassphrasePrompt>
    );

  const footer = (
    <>
      {isReading && <WorkProgress label={t("restore.reading")} share={share} />}
      <Button
        writes={false}
        label={t(failure ? "restore.chooseAnother" : "restore.choose")}
        busy={Boolean(running)}
        onPress={choose}
      />
    </>
  );
  return (
    <Screen title={title} onBack={onBack} footer={footer}>
      {failure ? (
        <EmptyView icon={CircleAlert} title={t("refused.title")}>
          <Card>
            <FieldError message={refusal} />
          </Card>
        </EmptyView>
      ) : (
        <EmptyView icon={FolderOpen} title={t("restore.chooseTitle")} body={t("restore.chooseBody")} />
      )}
    </Screen>
  );
}
