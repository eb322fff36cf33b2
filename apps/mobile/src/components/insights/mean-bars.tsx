import { severityBand } from "@allergy-diary/domain";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { Text } from "~/components/ui/text";
import { useFindingWords } from "./use-finding-words";

/** The mean severities of groups of days, on the 0–5 scale. */
export function MeanBars({ groups }: { groups: { label: string; mean: number }[] }) {
  const words = useFindingWords();
  return (
    <View className="gap-2">
      {groups.map(({ label, mean }) => (
        <View key={label} className="gap-1">
          <View accessible className="flex-row items-end justify-between gap-3">
            <Text variant="caption" tone="soft" className="shrink">
              {label}
            </Text>
            <Text variant="control">{words.mean(mean)}</Text>
          </View>
          <ProgressLine share={mean / 5} colour={severityBand(Math.round(mean))} />
        </View>
      ))}
    </View>
  );
}
