import { bandOf, type Day, riskScore, SENSITIVITIES, type Sensitivity } from "@allergy-diary/domain";
import type { DayAhead } from "@allergy-diary/domain/places";
import clsx from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { Text } from "~/components/ui/text";
import { Touchable } from "~/components/ui/touchable";
import { useFormats } from "~/hooks/use-formats";
import { useTextScale } from "~/lib/text-scale";
import { palette } from "~/styles/tokens";

interface DayStripProps {
  days: DayAhead[];
  sensitivities: readonly Sensitivity[];
  chosen: Day;
  onChoose: (day: Day) => void;
}

const BAR_HEIGHT = 40;
const BAR_WIDTH = 8;

const Bar = ({ value }: { value: number | null }) => (
  <View className="justify-end rounded-full bg-line" style={{ width: BAR_WIDTH, height: BAR_HEIGHT }}>
    {value !== null && (
      <View
        className="rounded-full"
        style={{
          height: BAR_WIDTH + (value / 10) * (BAR_HEIGHT - BAR_WIDTH),
          backgroundColor: palette[bandOf(value)],
        }}
      />
    )}
  </View>
);

/** Each day's score, or its highest level for someone with no sensitivities. Large text turns the columns into rows. */
export function DayStrip({ days, sensitivities, chosen, onChoose }: DayStripProps) {
  const { t } = useTranslation(["forecast", "common"]);
  const formats = useFormats();
  const inRows = useTextScale() > 1.15;
  const isPersonal = sensitivities.length > 0;

  function valueOf({ conditions }: DayAhead) {
    if (!conditions) return null;
    const risk = isPersonal
      ? riskScore(conditions, sensitivities)
      : riskScore({ ...conditions, aqi: null }, SENSITIVITIES);
    return risk?.score ?? null;
  }

  return (
    <View className="gap-1">
      {!isPersonal && (
        <Text variant="caption" tone="faint" className="px-2">
          {t("strip.highest")}
        </Text>
      )}
      <View role="radiogroup" aria-label={t("strip.label")} className={inRows ? "flex-col" : "flex-row"}>
        {days.map((day, step) => {
          const value = valueOf(day);
          const isChosen = day.date === chosen;
          const name = step === 0 ? t("strip.today") : formats.day(day.date, "weekday");
          const figure = value === null ? "–" : formats.number(value, 1);
          const spoken = value === null ? t("common:noData") : `${figure}, ${t(`common:band.${bandOf(value)}`)}`;
          return (
            <Touchable
              key={day.date}
              fill={!inRows}
              role="radio"
              aria-checked={isChosen}
              aria-label={`${name}, ${formats.day(day.date, "short")}, ${spoken}`}
              onPress={() => onChoose(day.date)}
              className={clsx(
                "items-center rounded-md border py-2",
                inRows ? "flex-row gap-3 px-2" : "flex-col gap-1.5",
                isChosen ? "border-edge bg-raised" : "border-card bg-card",
              )}
            >
              <Text variant="caption" tone={isChosen ? "chalk" : "soft"} className={clsx(inRows && "w-2/5")}>
                {name}
              </Text>
              {inRows ? (
                <View className="flex-1">
                  <ProgressLine share={(value ?? 0) / 10} colour={bandOf(value ?? 0)} />
                </View>
              ) : (
                <Bar value={value} />
              )}
              <Text
                variant="control"
                tone={value === null ? "faint" : "chalk"}
                className={clsx(inRows && "w-1/4 text-right")}
              >
                {figure}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
