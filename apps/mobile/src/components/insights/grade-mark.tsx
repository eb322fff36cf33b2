import { EVIDENCE, type Evidence } from "@allergy-diary/domain/analysis";
import clsx from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "~/components/ui/text";

const LOOKS = {
  hint: { box: "border-edge", bar: "bg-soft", empty: "bg-edge", tone: "soft" },
  likely: { box: "border-edge bg-line", bar: "bg-chalk", empty: "bg-edge", tone: "chalk" },
  strong: { box: "border-chalk bg-chalk", bar: "bg-page", empty: "bg-page", tone: "page" },
} as const;

/** The grade as a word beside rising bars. It has no colour, since colour stands for severity. */
export function GradeMark({ evidence }: { evidence: Evidence }) {
  const { t } = useTranslation("insights");
  const { box, bar, empty, tone } = LOOKS[evidence];
  return (
    <View className={clsx("max-w-full flex-row items-center gap-1.5 rounded-full border px-2.5 py-1", box)}>
      <View aria-hidden className="flex-row items-end gap-0.5">
        {EVIDENCE.map((grade, rank) => (
          <View
            key={grade}
            className={clsx("w-[3px] rounded-full", rank <= EVIDENCE.indexOf(evidence) ? bar : empty)}
            style={{ height: 5 + 3 * rank }}
          />
        ))}
      </View>
      <Text variant="caption" tone={tone} className="shrink">
        {t(`evidence.${evidence}`)}
      </Text>
    </View>
  );
}
