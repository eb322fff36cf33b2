import type { RestorePlan } from "@allergy-diary/domain/backup";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { FieldError } from "~/components/ui/field";
import { Screen } from "~/components/ui/screen";
import { Text } from "~/components/ui/text";
import { useTask } from "~/hooks/use-task";
import { replaceUnreadableDiary } from "~/session/erase";
import { openSession } from "~/session/session";
import { askForNotifications } from "./ask-for-notifications";
import { BackupContents } from "./backup-contents";
import { DamagedRecords } from "./damaged-records";
import { RestoreFlow } from "./restore-flow";
import { RestoreOutcome } from "./restore-outcome";
import type { OpenedBackup } from "./use-backup-file";
import { WorkProgress } from "./work-progress";

interface ReplacementProps extends OpenedBackup {
  onChooseAnother: () => void;
  onBack: () => void;
}

function Replacement({ backup, damaged, copyKey, onChooseAnother, onBack }: ReplacementProps) {
  const { t } = useTranslation(["backup", "common"]);
  const { running, failed, share, run } = useTask<"write">();
  const [restored, setRestored] = useState<RestorePlan>();
  const title = t("restore.title");
  const restore = () =>
    run("write", async (onProgress) => {
      const plan = await replaceUnreadableDiary(backup, copyKey, onProgress);
      askForNotifications(plan);
      setRestored(plan);
    });

  if (restored) {
    const done = <Button writes={false} label={t("common:actions.done")} onPress={() => void openSession()} />;
    return (
      <Screen title={title} onBack={null} footer={done}>
        <RestoreOutcome plan={restored} />
      </Screen>
    );
  }
  const footer = (
    <>
      <FieldError message={failed && t("refused.write")} />
      {running && <WorkProgress label={t("work.write")} share={share} />}
      <Button
        label={t(damaged.length > 0 ? "restore.confirmRest" : "restore.confirm")}
        busy={Boolean(running)}
        onPress={restore}
      />
    </>
  );
  return (
    <Screen title={title} onBack={running ? null : onBack} footer={footer}>
      {damaged.length > 0 && <DamagedRecords records={damaged} />}
      <Text tone="soft">{t("restore.effect.replace")}</Text>
      <BackupContents backup={backup} />
      <Button
        writes={false}
        look="quiet"
        label={t("restore.chooseAnother")}
        disabled={Boolean(running)}
        onPress={onChooseAnother}
      />
    </Screen>
  );
}

/** Restoring where the diary does not open, so there is nothing to compare with or to go back to. */
export function RecoveryRestore({ startsWithCopy, onBack }: { startsWithCopy: boolean; onBack: () => void }) {
  return (
    <RestoreFlow startsWithCopy={startsWithCopy} onBack={onBack}>
      {(opened, chooseAnother) => <Replacement {...opened} onChooseAnother={chooseAnother} onBack={onBack} />}
    </RestoreFlow>
  );
}
