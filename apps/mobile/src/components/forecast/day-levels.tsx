import {
  aqiBand,
  type Band,
  bandOf,
  type Conditions,
  levelOf,
  POLLEN_TYPES,
  type Sensitivity,
  type Source,
} from "@allergy-diary/domain";
import clsx from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { ProgressLine } from "~/components/ui/progress-line";
import { Divider } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useTextScale } from "~/lib/text-scale";
import { WeatherLine } from "./weather-line";

/** Where the AQI's bar is full: "very unhealthy" begins above it. */
const FULL_AQI = 200;

interface LevelProps {
  name: string;
  reading: { figure: string; word: string; band: Band; share: number } | null;
  isMine?: boolean;
  /** For a reading that stands outside a group with one source. */
  source?: string;
}

function Level({ name, reading, isMine, source }: LevelProps) {
  const { t } = useTranslation(["forecast", "common"]);
  const spoken = reading ? `${reading.figure}, ${reading.word}` : t("common:noData");
  return (
    <View
      accessible
      role="group"
      aria-label={[name, spoken, source, isMine && t("levels.mine")].filter(Boolean).join(", ")}
      className={clsx("grow gap-1.5", useTextScale() > 1.15 ? "basis-full" : "basis-2/5")}
    >
      <Text variant="control" tone={isMine ? "chalk" : "soft"}>
        {name}
      </Text>
      <ProgressLine share={reading?.share ?? 0} colour={reading?.band} />
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        {reading && <Text variant="lead">{reading.figure}</Text>}
        <Text variant="detail" tone={reading?.band ?? "faint"} className="shrink">
          {reading?.word ?? spoken}
        </Text>
        {source && (
          <Text variant="caption" tone="faint" className="w-full">
            {source}
          </Text>
        )}
      </View>
    </View>
  );
}

const GRID = "flex-row flex-wrap gap-x-5 gap-y-3";

/** A day's readings, each with its source. */
export function DayLevels({ day, sensitivities }: { day: Conditions; sensitivities: readonly Sensitivity[] }) {
  const { t } = useTranslation(["forecast", "common"]);
  const formats = useFormats();
  const { aqi, source } = day;

  const sourceName = (of: Source | null) => (of ? t(`common:source.${of}`) : undefined);

  function allergen(type: Sensitivity) {
    const level = levelOf(day, type);
    const reading = (value: number, band: Band) => ({
      figure: formats.number(value, 1),
      word: t(`common:band.${band}`),
      band,
      share: value / 10,
    });
    return (
      <Level
        key={type}
        name={t(`common:allergen.${type}`)}
        source={type === "dustMite" && level !== null ? sourceName(source.weather) : undefined}
        isMine={sensitivities.includes(type)}
        reading={level === null ? null : reading(level, bandOf(level))}
      />
    );
  }

  const air = (value: number, band: Band) => ({
    figure: formats.number(value),
    word: t(`air.${band}`),
    band,
    share: value / FULL_AQI,
  });

  return (
    <Card>
      <Section
        label={t("levels.pollen")}
        aside={
          <Text variant="caption" tone="faint" className="shrink">
            {sourceName(source.pollen)}
          </Text>
        }
      >
        <View className={GRID}>{POLLEN_TYPES.map(allergen)}</View>
      </Section>
      <Divider />
      <View className={GRID}>
        {allergen("dustMite")}
        <Level
          name={t("levels.aqi")}
          reading={aqi === null ? null : air(aqi, aqiBand(aqi))}
          source={sourceName(source.air)}
        />
      </View>
      <WeatherLine day={day} />
    </Card>
  );
}
