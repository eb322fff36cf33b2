import { severityBand } from "@allergy-diary/domain";
import type { Comparison } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { Text } from "~/components/ui/text";
import { useFindingWords } from "./use-finding-words";

/** The mean severity with the factor and without, on the 0–5 scale. */
export function MeanBars({ comparison }: { comparison: Comparison }) {
  const { t } = useTranslation("insights");
  const words = useFindingWords();
  const groups = [
    { label: t("with"), mean: comparison.meanWith, days: comparison.daysWith },
    { label: t("without"), mean: comparison.meanWithout, days: comparison.daysWithout },
  ];
  return (
    <View className="gap-2">
      {groups.map(({ label, mean, days }) => (
        <View key={label} className="gap-1">
          <View className="flex-row items-end justify-between gap-3">
            <Text variant="caption" tone="soft" className="shrink">
              {label} · {words.days(days)}
            </Text>
            <Text variant="control">{words.mean(mean)}</Text>
          </View>
          <ProgressLine share={mean / 5} colour={severityBand(Math.round(mean))} />
        </View>
      ))}
    </View>
  );
}
