import {
  type Band,
  bandOf,
  type Conditions,
  levelOf,
  riskScore,
  type Sensitivity,
  aqiBand,
} from "@allergy-diary/domain";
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
  /** Only its name and figure, to stand beside others. */
  compact?: boolean;
}

function LevelRow({ name, reading, isEstimate, compact }: LevelRowProps) {
  const { t } = useTranslation(["common", "forecast"]);
  const spoken = reading
    ? [name, reading.figure, reading.word, isEstimate && t("forecast:estimated")]
    : [name, t("noData")];
  const group = { accessible: true, role: "group", "aria-label": spoken.filter(Boolean).join(", ") } as const;
  if (compact && reading)
    return (
      <View {...group} className="max-w-full flex-row flex-wrap gap-x-1.5">
        <Text variant="detail" tone="soft" className="shrink">
          {name}
        </Text>
        <Text variant="control" tone={reading.band}>
          {marked(reading.figure, isEstimate)}
        </Text>
      </View>
    );
  return (
    <View {...group} className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
        <Text variant="control" className="shrink grow">
          {name}
        </Text>
        <Text variant="detail" tone={reading?.band ?? "faint"} className="shrink">
          {reading?.word ?? t("noData")}
        </Text>
        {reading && <Text variant="control">{marked(reading.figure, isEstimate)}</Text>}
      </View>
      <ProgressLine share={reading?.share ?? 0} colour={reading?.band} />
    </View>
  );
}

export function AllergenRow({ day, type, compact }: { day: Conditions; type: Sensitivity; compact?: boolean }) {
  const { t } = useTranslation(["forecast", "common"]);
  const { number } = useFormats();
  const level = levelOf(day, type);
  const isEstimate = scoreSource(day, { driver: type }) === "estimate";
  const reading = (value: number, band: Band) => ({
    figure: number(value, 1),
    word: t(`common:band.${band}`),
    band,
    share: value / 10,
  });
  return (
    <LevelRow
      name={t(`common:allergen.${type}`)}
      reading={level === null ? null : reading(level, bandOf(level))}
      isEstimate={isEstimate}
      compact={compact}
    />
  );
}

/** The person's allergens, but for what the score has said: the one whose level it is, and those without a reading. */
export function OwnLevels({ day, sensitivities }: { day: Conditions; sensitivities: readonly Sensitivity[] }) {
  const { t } = useTranslation("forecast");
  const risk = riskScore(day, sensitivities);
  if (!risk || risk.score === 0) return null;
  const types = sensitivities.filter(
    (type) => !risk.missing.includes(type) && (type !== risk.driver || risk.raisedByAir),
  );
  if (types.length === 0) return null;
  return (
    <View role="group" aria-label={t("levels.yours")} className="flex-row flex-wrap gap-x-4">
      {types.map((type) => (
        <AllergenRow key={type} day={day} type={type} compact />
      ))}
    </View>
  );
}

/** Where the dust mite risk comes from, or why a day that has weather has none. */
export function DustMiteNote({ day: { dustMiteRisk, humidityPct, source } }: { day: Conditions }) {
  const { t } = useTranslation("forecast");
  if (!source.weather) return null;
  const lacking = humidityPct === null ? "noHumidity" : "noTemperature";
  return (
    <Text variant="caption" tone={dustMiteRisk === null ? "soft" : "faint"} className="shrink">
      {t(`levels.${dustMiteRisk === null ? lacking : "outdoors"}`)}
    </Text>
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
