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
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { ProgressLine } from "~/components/ui/progress-line";
import { Divider } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";
import { useTextScale } from "~/lib/text-scale";

/** Where the AQI's bar is full: "very unhealthy" begins above it. */
const FULL_AQI = 200;

interface LevelProps {
  name: string;
  reading: { figure: string; word: string; band: Band; share: number } | null;
  isMine?: boolean;
}

function Level({ name, reading, isMine }: LevelProps) {
  const { t } = useTranslation(["forecast", "common"]);
  const spoken = reading ? `${reading.figure}, ${reading.word}` : t("common:noData");
  return (
    <View
      accessible
      role="group"
      aria-label={[name, spoken, isMine && t("levels.mine")].filter(Boolean).join(", ")}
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
      </View>
    </View>
  );
}

function Group({ label, source, children }: { label: string; source: Source | null; children: ReactNode }) {
  const { t } = useTranslation();
  const aside = source && (
    <Text variant="caption" tone="soft" className="shrink">
      {t(`source.${source}`)}
    </Text>
  );
  return (
    <Section label={label} aside={aside}>
      <View className="flex-row flex-wrap gap-x-5 gap-y-3">{children}</View>
    </Section>
  );
}

function Weather({ day: { tempMaxC, tempMinC, humidityPct, windKph, precipMm, source } }: { day: Conditions }) {
  const { t } = useTranslation("forecast");
  const { number } = useFormats();
  // Adding 0 keeps −0.3 from reading "−0".
  const degrees = (value: number) => number(Math.round(value) + 0);
  // An estimate spreads the month's rain over its days, which says nothing of this one.
  const rain = source.weather === "estimate" ? null : precipMm;
  const facts = [
    tempMaxC !== null &&
      tempMinC !== null &&
      t("weather.temperature", { min: degrees(tempMinC), max: degrees(tempMaxC) }),
    humidityPct !== null && t("weather.humidity", { value: number(humidityPct) }),
    windKph !== null && t("weather.wind", { value: number(windKph) }),
    rain !== null && rain > 0 && t("weather.rain", { value: number(rain, 1) }),
  ].filter(Boolean);
  return facts.length > 0 ? (
    <Text variant="detail" tone="soft" className="basis-full">
      {facts.join(" · ")}
    </Text>
  ) : null;
}

/** A day's readings in their three groups, each with its source. */
export function DayLevels({ day, sensitivities }: { day: Conditions; sensitivities: readonly Sensitivity[] }) {
  const { t } = useTranslation(["forecast", "common"]);
  const formats = useFormats();
  const { aqi, source } = day;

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
      <Group label={t("levels.pollen")} source={source.pollen}>
        {POLLEN_TYPES.map(allergen)}
      </Group>
      <Divider />
      <Group label={t("levels.weather")} source={source.weather}>
        {allergen("dustMite")}
        <Weather day={day} />
      </Group>
      <Divider />
      <Group label={t("levels.air")} source={source.air}>
        <Level name={t("levels.aqi")} reading={aqi === null ? null : air(aqi, aqiBand(aqi))} />
      </Group>
    </Card>
  );
}
