import { type Day, riskScore, SENSITIVITIES, type Sensitivity } from "@allergy-diary/domain";
import { type DayAhead, scoreSource } from "@allergy-diary/domain/places";
import clsx from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useFormats } from "~/hooks/use-formats";
import { useTextScale } from "~/lib/text-scale";
import { marked } from "./estimate-note";

interface DayStripProps {
  days: DayAhead[];
  sensitivities: readonly Sensitivity[];
  chosen: Day;
  onChoose: (day: Day) => void;
}

function riskOn({ conditions }: DayAhead, sensitivities: readonly Sensitivity[]) {
  if (!conditions) return null;
  const risk =
    sensitivities.length > 0
      ? riskScore(conditions, sensitivities)
      : riskScore({ ...conditions, aqi: null }, SENSITIVITIES);
  return risk && { ...risk, isEstimate: scoreSource(conditions, risk) === "estimate" };
}

/** Each day's score, or its highest level for someone with no sensitivities. Large text turns the columns into rows. */
export function DayStrip({ days, sensitivities, chosen, onChoose }: DayStripProps) {
  const { t } = useTranslation(["forecast", "common"]);
  const formats = useFormats();
  const inRows = useTextScale() > 1.15;

  return (
    <View className="gap-1.5 px-2">
      {sensitivities.length === 0 && (
        <Text variant="caption" tone="faint" className="px-2">
          {t("strip.highest")}
        </Text>
      )}
      <View role="radiogroup" aria-label={t("strip.label")} className={inRows ? "flex-col" : "flex-row"}>
        {days.map((day, step) => {
          const { date } = day;
          const risk = riskOn(day, sensitivities);
          const isChosen = date === chosen;
          const name = step === 0 ? t("strip.today") : formats.day(date, "weekday");
          const figure = risk ? formats.number(risk.score, 1) : "–";
          const spoken = risk
            ? [figure, t(`common:band.${risk.band}`), risk.isEstimate && t("estimated")]
            : [t("common:noData")];
          return (
            <Touchable
              key={date}
              fill={!inRows}
              role="radio"
              aria-checked={isChosen}
              aria-label={[name, formats.day(date, "short"), ...spoken].filter(Boolean).join(", ")}
              onPress={() => onChoose(date)}
              className={clsx(
                "items-center rounded-md border pb-2 pt-1.5",
                inRows ? "flex-row gap-3 px-2" : "flex-col gap-0.5",
                isChosen ? "border-edge bg-raised" : "border-card bg-card",
              )}
            >
              <Text variant="caption" tone={isChosen ? "chalk" : "soft"} className={clsx(inRows && "w-2/5")}>
                {name}
              </Text>
              <Text variant="control" tone={risk ? "chalk" : "faint"} className={clsx(inRows && "w-1/3")}>
                {marked(figure, risk?.isEstimate)}
              </Text>
              <View className={inRows ? "flex-1" : "w-8"}>
                <ProgressLine share={(risk?.score ?? 0) / 10} colour={risk?.band} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
