import type { RestoreChoices } from "@allergy-diary/data/backup";
import type { RecordOf } from "@allergy-diary/domain";
import { changedSettings, isEmpty, type RestorePlan, visibleChanges } from "@allergy-diary/domain/backup";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { EmptyView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { OWN_KINDS, type OwnKind } from "./use-change-words";

interface RestoreOutcomeProps {
  plan: RestorePlan;
  choices?: RestoreChoices;
  isUndone?: boolean;
  undo?: { busy: boolean; onPress: () => void };
}

export function RestoreOutcome({ plan, choices = {}, isUndone, undo }: RestoreOutcomeProps) {
  const { t } = useTranslation(["backup", "common"]);
  const { number } = useFormats();
  if (isUndone) return <EmptyView icon={Undo} title={t("result.undone")} body={t("result.asItWas")} />;

  const isImport = choices.mode === "import";
  const entries = visibleChanges(plan.changes.entries);
  const hasChanged = (name: OwnKind) =>
    name !== "entries" && !isEmpty(visibleChanges<RecordOf<OwnKind>>(plan.changes[name]));
  const others = [
    ...OWN_KINDS.filter(hasChanged),
    ...(changedSettings(plan.changes.profile).length > 0 ? (["settings"] as const) : []),
  ].map((name) => t(`kinds.${name}`));
  const lines = [
    ...(["added", "updated", "removed"] as const)
      .filter((way) => entries[way].length > 0)
      .map((way) => t(`result.${way}`, { number: number(entries[way].length) })),
    ...(plan.after.profile ? [] : [t("result.setUp")]),
  ];
  return (
    <EmptyView icon={CircleCheck} title={t(isImport ? "import.done" : "restore.done")} body={lines.join(" ")}>
      {plan.before.profile && others.length > 0 && (
        <Text variant="detail" tone="soft" className="-mt-3 mb-3 text-center">
          {t("result.others", { kinds: others.join(", ") })}
        </Text>
      )}
      {undo && (
        <View className="self-center">
          <Button look="secondary" icon={Undo} label={t("common:actions.undo")} {...undo} />
        </View>
      )}
    </EmptyView>
  );
}
