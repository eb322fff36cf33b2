import { type Band, bandOf, type Conditions, levelOf, type Sensitivity, aqiBand } from "@allergy-diary/domain";
import { scoreSource } from "@allergy-diary/domain/places";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressLine } from "~/components/ui/progress-line";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { marked } from "./estimate-note";

/** Where the AQI's bar is full: "very unhealthy" begins above it. */
const FULL_AQI = 200;

interface LevelRowProps {
  name: string;
  reading: { figure: string; word: string; band: Band; share: number } | null;
  isEstimate?: boolean;
  /** Without its bar. */
  compact?: boolean;
}

function LevelRow({ name, reading, isEstimate, compact }: LevelRowProps) {
  const { t } = useTranslation(["common", "forecast"]);
  const spoken = reading
    ? [name, reading.figure, reading.word, isEstimate && t("forecast:estimated")]
    : [name, t("noData")];
  return (
    <View accessible role="group" aria-label={spoken.filter(Boolean).join(", ")} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
        <Text variant="control" className="shrink grow">
          {name}
        </Text>
        <Text variant="detail" tone={reading?.band ?? "faint"} className="shrink">
          {reading?.word ?? t("noData")}
        </Text>
        {reading && <Text variant="control">{marked(reading.figure, isEstimate)}</Text>}
      </View>
      {!compact && <ProgressLine share={reading?.share ?? 0} colour={reading?.band} />}
    </View>
  );
}

export function AllergenRow({ day, type, compact }: { day: Conditions; type: Sensitivity; compact?: boolean }) {
  const { t } = useTranslation(["forecast", "common"]);
  const { number } = useFormats();
  const level = levelOf(day, type);
  const isEstimate = scoreSource(day, { driver: type }) === "estimate";
  const outdoors = type === "dustMite" && level !== null && t("levels.outdoors");
  const reading = (value: number, band: Band) => ({
    figure: number(value, 1),
    word: t(`common:band.${band}`),
    band,
    share: value / 10,
  });
  return (
    <View className="gap-1">
      <LevelRow
        name={t(`common:allergen.${type}`)}
        reading={level === null ? null : reading(level, bandOf(level))}
        isEstimate={isEstimate}
        compact={compact}
      />
      {outdoors && (
        <Text variant="caption" tone="faint">
          {outdoors}
        </Text>
      )}
    </View>
  );
}

export function AirRow({ day: { aqi } }: { day: Conditions }) {
  const { t } = useTranslation("forecast");
  const { number } = useFormats();
  const reading = (value: number, band: Band) => ({
    figure: number(value),
    word: t(`air.${band}`),
    band,
    share: value / FULL_AQI,
  });
  return <LevelRow name={t("levels.aqi")} reading={aqi === null ? null : reading(aqi, aqiBand(aqi))} />;
}
