import { LIMITS } from "@allergy-diary/domain";
import { type Backup, isLocked, type RestoreOutcome } from "@allergy-diary/domain/backup";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { FieldError } from "~/components/ui/field";
import { Screen } from "~/components/ui/screen";
import { EmptyView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useRestoreSteps } from "~/hooks/use-restore-steps";
import { requestNotificationPermission } from "~/lib/notifications";
import { BackupContents } from "./backup-contents";
import { PassphraseField } from "./passphrase-field";
import { WorkProgress } from "./work-progress";

interface RestoreFlowProps {
  /** What restoring will do to the diary that is here. */
  effect: "merge" | "fresh" | "replace";
  apply: (backup: Backup) => Promise<RestoreOutcome>;
  onBack: () => void;
  onDone: () => void;
}

function Outcome({ outcome }: { outcome: RestoreOutcome }) {
  const { t } = useTranslation("backup");
  const { number } = useFormats();
  const { entriesAdded, entriesUpdated, placesLeftOut, changedAnything } = outcome;
  const counts = t("restore.counts", { added: number(entriesAdded), updated: number(entriesUpdated) });
  const hadEverything = !changedAnything && placesLeftOut.length === 0;
  return (
    <EmptyView icon={CircleCheck} title={t("restore.done")} body={hadEverything ? t("restore.nothingNew") : counts}>
      {placesLeftOut.length > 0 && (
        <Text className="text-center">
          {t("restore.placesLeftOut", { limit: LIMITS.savedPlaces, names: placesLeftOut.join(", ") })}
        </Text>
      )}
    </EmptyView>
  );
}

export function RestoreFlow({ effect, apply, onBack, onDone }: RestoreFlowProps) {
  const { t } = useTranslation(["backup", "common"]);
  const { file, outcome, failure, running, share, choose, unlock, restore } = useRestoreSteps(async (backup) => {
    const restored = await apply(backup);
    // The profile's notifications come back with it, but the phone's permission does not.
    const { notifyBrief, notifyInsights } = backup.profile;
    if (effect !== "merge" && (notifyBrief || notifyInsights))
      void requestNotificationPermission().catch(() => undefined);
    return restored;
  });
  const [passphrase, setPassphrase] = useState("");
  const title = t("restore.title");
  const refusal = failure && t(`refused.${failure.reason}`, { detail: failure.detail });
  const chooseAnother = (
    <Button look="quiet" label={t("restore.chooseAnother")} disabled={Boolean(running)} onPress={choose} />
  );

  if (outcome) {
    return (
      <Screen title={title} onBack={null} footer={<Button label={t("common:actions.done")} onPress={onDone} />}>
        <Outcome outcome={outcome} />
      </Screen>
    );
  }

  if (!file) {
    const label = t(failure ? "restore.chooseAnother" : "restore.choose");
    return (
      <Screen title={title} onBack={onBack} footer={<Button label={label} busy={Boolean(running)} onPress={choose} />}>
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

  if (isLocked(file)) {
    const submit = () => unlock(file, passphrase);
    const footer = (
      <>
        {running === "unlock" && <WorkProgress label={t("restore.unlocking")} share={share} />}
        <Button label={t("restore.unlock")} disabled={!passphrase} busy={Boolean(running)} onPress={submit} />
      </>
    );
    return (
      <Screen title={title} onBack={onBack} footer={footer}>
        <Text tone="soft">{t("restore.locked")}</Text>
        <PassphraseField
          label={t("passphrase.label")}
          autoComplete="current-password"
          editable={!running}
          value={passphrase}
          onChangeText={setPassphrase}
          onSubmitEditing={submit}
          error={refusal}
        />
        {chooseAnother}
      </Screen>
    );
  }

  const footer = (
    <>
      <FieldError message={refusal} />
      <Button label={t("restore.confirm")} busy={Boolean(running)} onPress={() => restore(file)} />
    </>
  );
  return (
    <Screen title={title} onBack={running === "restore" ? null : onBack} footer={footer}>
      <BackupContents backup={file} />
      <Text tone="soft">{t(`restore.effect.${effect}`)}</Text>
      {chooseAnother}
    </Screen>
  );
}
