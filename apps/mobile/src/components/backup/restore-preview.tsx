import type { RestorePlan } from "@allergy-diary/domain/backup";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { OptionRow } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { Heading, Text } from "~/components/ui/text";
import { useDatabase } from "~/hooks/use-database";
import { goBack } from "~/lib/navigation";
import { goOnWithCopy } from "~/session/locked-copy";
import { askForNotifications } from "./ask-for-notifications";
import { BackupContents } from "./backup-contents";
import { DamagedRecords } from "./damaged-records";
import { PlanScreen } from "./plan-screen";
import { RestoreChanges } from "./restore-changes";
import type { OpenedBackup } from "./use-backup-file";
import { type RestoreState, useRestorePlan } from "./use-restore-plan";

function ModeChoice({ state }: { state: RestoreState }) {
  const { t } = useTranslation("backup");
  return (
    <View role="radiogroup" aria-label={t("restore.title")} className="gap-2">
      {(["add", "replace"] as const).map((mode) => (
        <OptionRow
          key={mode}
          role="radio"
          title={t(`mode.${mode}`)}
          selected={state.choices.mode === mode}
          onPress={() => state.choose({ mode })}
        />
      ))}
    </View>
  );
}

function OwnerQuestion({ backup, onYes }: Pick<OpenedBackup, "backup"> & { onYes: () => void }) {
  const { t } = useTranslation("backup");
  const footer = (
    <>
      <Button label={t("whose.yes")} onPress={onYes} />
      <Button writes={false} look="secondary" label={t("whose.no")} onPress={goBack} />
    </>
  );
  return (
    <Screen title={t("restore.title")} footer={footer}>
      <View className="gap-2">
        <Heading variant="title">{t("whose.question")}</Heading>
        <Text tone="soft">{t("whose.body")}</Text>
      </View>
      <BackupContents backup={backup} />
    </Screen>
  );
}

const isBlank = ({ before }: RestorePlan) => !before.profile && before.entries.length === 0;

export function RestorePreview({
  backup,
  damaged,
  copyKey,
  onChooseAnother,
}: OpenedBackup & { onChooseAnother: () => void }) {
  const { t } = useTranslation("backup");
  const db = useDatabase();
  const state = useRestorePlan(backup, { mode: "add", isLockedCopy: Boolean(copyKey) }, async (restored) => {
    askForNotifications(restored);
    if (copyKey) await goOnWithCopy(db, copyKey);
  });
  // The copy's passphrase has shown whose it is.
  const [isMine, setMine] = useState(Boolean(copyKey));
  if (state.plan?.mayBeForeign && !isMine) return <OwnerQuestion backup={backup} onYes={() => setMine(true)} />;

  const confirm = state.choices.mode === "replace" ? "confirmReplace" : damaged.length > 0 ? "confirmRest" : "confirm";
  return (
    <PlanScreen title={t("restore.title")} confirm={t(`restore.${confirm}`)} state={state} onBack={goBack}>
      {(plan) => (
        <>
          {damaged.length > 0 && <DamagedRecords records={damaged} />}
          {/* Replacing with a damaged file would delete the intact records here. */}
          {!isBlank(plan) && damaged.length === 0 && <ModeChoice state={state} />}
          {!isBlank(plan) && <RestoreChanges plan={plan} state={state} />}
          {isBlank(plan) && backup.profile && <Text tone="soft">{t("restore.effect.fresh")}</Text>}
          <BackupContents backup={backup} />
          <Button
            writes={false}
            look="quiet"
            label={t("restore.chooseAnother")}
            disabled={Boolean(state.running)}
            onPress={onChooseAnother}
          />
        </>
      )}
    </PlanScreen>
  );
}
