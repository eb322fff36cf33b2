import { severityBand } from "@allergy-diary/domain";
import type { Tally } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { Text } from "~/components/ui/text";
import { useFindingWords } from "./use-finding-words";

/** The mean severities of groups of days, on the 0–5 scale. */
export function MeanBars({ groups }: { groups: { label: string; mean: number; note?: string }[] }) {
  const words = useFindingWords();
  return (
    <View className="gap-3">
      {groups.map(({ label, mean, note }) => (
        <View key={label} accessible className="gap-1">
          <View className="flex-row items-end justify-between gap-3">
            <Text variant="detail" className="shrink">
              {label}
            </Text>
            <Text variant="control" className="shrink-0">
              {words.mean(mean)}
              <Text variant="caption" tone="faint">
                /5
              </Text>
            </Text>
          </View>
          <ProgressLine share={mean / 5} colour={severityBand(Math.round(mean))} />
          {note ? (
            <Text variant="caption" tone="soft">
              {note}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

/** The same, with each group's bad days and days on as-needed medicine. */
export function TallyBars({ groups }: { groups: [label: string, tally: Tally | null][] }) {
  const { t } = useTranslation("season");
  const { days } = useFindingWords();
  function bar(label: string, { mean, badDays, asNeededDays, days: logged }: Tally) {
    const medicine = asNeededDays > 0 ? ` ${t("asNeeded", { days: days(asNeededDays) })}` : "";
    return { label, mean, note: t("badOf", { bad: badDays, days: logged }) + medicine };
  }
  return <MeanBars groups={groups.flatMap(([label, tally]) => (tally ? bar(label, tally) : []))} />;
}
