import { LIMITS } from "@allergy-diary/domain";
import { type RestoreOutcome } from "@allergy-diary/domain/backup";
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
import { type RestoreTarget, useRestoreSteps } from "~/hooks/use-restore-steps";
import { requestNotificationPermission } from "~/lib/notifications";
import { BackupContents } from "./backup-contents";
import { DamagedRecords } from "./damaged-records";
import { PassphraseField } from "./passphrase-field";
import { RestoreChanges } from "./restore-changes";
import { WorkProgress } from "./work-progress";

interface RestoreFlowProps extends RestoreTarget {
  /** What restoring will do to the diary that is here. */
  effect: "merge" | "fresh" | "replace";
  onBack: () => void;
  onDone: () => void;
}

function Outcome({ outcome }: { outcome: RestoreOutcome }) {
  const { t } = useTranslation("backup");
  const { number } = useFormats();
  const { entriesAdded, entriesUpdated, stayDeleted, placesLeftOut, changedAnything } = outcome;
  const counts = t("restore.counts", { added: number(entriesAdded), updated: number(entriesUpdated) });
  const hadEverything = !changedAnything && placesLeftOut.length + stayDeleted.length === 0;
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

export function RestoreFlow({ effect, preview, apply, onBack, onDone }: RestoreFlowProps) {
  const { t } = useTranslation(["backup", "common"]);
  const { locked, opened, outcome, failure, running, share, choose, unlock, restore } = useRestoreSteps({
    preview,
    async apply(backup, choices) {
      const restored = await apply(backup, choices);
      // The profile's notifications come back with it, but the phone's permission does not.
      const { profile } = backup;
      if (effect !== "merge" && (profile?.notifyBrief || profile?.notifyInsights || profile?.notifyReminder))
        void requestNotificationPermission().catch(() => undefined);
      return restored;
    },
  });
  // It holds the file that was ticked, so that choosing another starts unticked.
  const [bringBackFrom, setBringBackFrom] = useState<typeof opened>();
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

  if (locked) {
    const submit = () => unlock(locked, passphrase);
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

  if (!opened) {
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

  const { backup, damaged, changes } = opened;
  const bringBackDeleted = bringBackFrom === opened;
  const footer = (
    <>
      <FieldError message={refusal} />
      <Button
        label={t(damaged.length > 0 ? "restore.confirmRest" : "restore.confirm")}
        busy={Boolean(running)}
        onPress={() => restore(backup, { bringBackDeleted })}
      />
    </>
  );
  return (
    <Screen title={title} onBack={running === "restore" ? null : onBack} footer={footer}>
      {damaged.length > 0 && <DamagedRecords records={damaged} />}
      {changes && (
        <RestoreChanges
          changes={changes}
          bringBack={bringBackDeleted}
          onBringBack={(isTicked) => setBringBackFrom(isTicked ? opened : undefined)}
          disabled={Boolean(running)}
        />
      )}
      {(backup.profile || effect !== "fresh") && <Text tone="soft">{t(`restore.effect.${effect}`)}</Text>}
      <BackupContents backup={backup} />
      {chooseAnother}
    </Screen>
  );
}
