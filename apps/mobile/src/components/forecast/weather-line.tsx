import type { Conditions } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider } from "~/components/ui/row";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { useFormats } from "~/hooks/use-formats";

export function WeatherLine({
  day: { tempMaxC, tempMinC, humidityPct, windKph, precipMm, source },
}: {
  day: Conditions;
}) {
  const { t } = useTranslation(["forecast", "common"]);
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
  ].filter((fact) => fact !== false);
  if (!source.weather || facts.length === 0) return null;
  return (
    <>
      <Divider />
      <Section
        label={t("levels.weather")}
        aside={
          <Text variant="caption" tone="faint" className="shrink">
            {t(`common:source.${source.weather}`)}
          </Text>
        }
      >
        <View className="flex-row flex-wrap gap-x-4">
          {facts.map((fact) => (
            <Text key={fact} variant="detail" tone="soft" className="shrink">
              {fact}
            </Text>
          ))}
        </View>
      </Section>
    </>
  );
}
