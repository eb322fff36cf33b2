import type { RestoreChoices } from "@allergy-diary/data/backup";
import { changesNothing, DELETABLE, type RestorePlan, visibleChanges } from "@allergy-diary/domain/backup";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { EmptyView } from "~/components/ui/states";
import { useFormats } from "~/hooks/use-formats";

interface RestoreOutcomeProps {
  plan: RestorePlan;
  choices?: RestoreChoices;
  isUndone?: boolean;
  undo?: { busy: boolean; onPress: () => void };
}

export const withholdsNothing = ({ deletedHere, placesLeftOut }: RestorePlan) =>
  placesLeftOut.length === 0 && DELETABLE.every((name) => deletedHere[name].length === 0);

export function RestoreOutcome({ plan, choices = {}, isUndone, undo }: RestoreOutcomeProps) {
  const { t } = useTranslation(["backup", "common"]);
  const { number } = useFormats();
  if (isUndone) return <EmptyView icon={Undo} title={t("result.undone")} body={t("result.asItWas")} />;

  const isImport = choices.mode === "import";
  if (changesNothing(plan.changes))
    return (
      <EmptyView
        icon={CircleCheck}
        title={t("refused.title")}
        body={withholdsNothing(plan) ? t("result.nothingNew") : undefined}
      />
    );

  const entries = visibleChanges(plan.changes.entries);
  const lines = [
    ...(["added", "updated", "removed"] as const)
      .filter((way) => entries[way].length > 0)
      .map((way) => t(`result.${way}`, { number: number(entries[way].length) })),
    ...(plan.after.profile ? [] : [t("result.setUp")]),
  ];
  return (
    <EmptyView icon={CircleCheck} title={t(isImport ? "import.done" : "restore.done")} body={lines.join(" ")}>
      {undo && <Button look="secondary" icon={Undo} label={t("common:actions.undo")} {...undo} />}
    </EmptyView>
  );
}
