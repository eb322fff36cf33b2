import type { LikeDays, Tally } from "@allergy-diary/domain/analysis";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useFindingWords } from "./use-finding-words";

const CELL = "w-1/4 text-right";

/** A season beside the year before, on the dates that both years logged. */
export function YearTable({ earlier, later }: LikeDays) {
  const { t } = useTranslation("season");
  const formats = useFormats();
  const words = useFindingWords();
  const yearOf = ({ to }: Tally) => to.slice(0, 4);
  const rows: [string, (tally: Tally) => string | number][] = [
    [t("mean"), ({ mean }) => `${words.mean(mean)}/5`],
    [t("table.bad"), ({ badDays }) => badDays],
  ];
  if (earlier.asNeededDays + later.asNeededDays > 0) rows.push([t("table.asNeeded"), (tally) => tally.asNeededDays]);
  return (
    <View className="gap-1.5">
      <Text variant="detail" tone="soft">
        {t("table.basis", {
          days: later.days,
          from: formats.day(later.from, "short"),
          to: formats.day(later.to, "short"),
        })}
      </Text>
      <View aria-hidden className="flex-row justify-end">
        {[earlier, later].map((tally) => (
          <Text key={tally.to} variant="caption" tone="soft" className={CELL}>
            {yearOf(tally)}
          </Text>
        ))}
      </View>
      {rows.map(([label, figure]) => (
        <View
          key={label}
          accessible
          role="img"
          aria-label={`${label}. ${[earlier, later].map((tally) => `${yearOf(tally)}: ${figure(tally)}`).join(", ")}`}
          className="flex-row items-center"
        >
          <Text variant="detail" className="flex-1">
            {label}
          </Text>
          <Text variant="detail" tone="soft" className={CELL}>
            {figure(earlier)}
          </Text>
          <Text variant="control" className={CELL}>
            {figure(later)}
          </Text>
        </View>
      ))}
    </View>
  );
}
