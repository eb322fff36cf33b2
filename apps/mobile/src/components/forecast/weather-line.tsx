import type { Conditions } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { Divider } from "~/components/ui/row";
import { useFormats, useMeasures } from "~/hooks/use-formats";
import { marked } from "./estimate-note";
import { FactLine } from "./fact-line";

export function WeatherLine({
  day: { tempMaxC, tempMinC, humidityPct, windKph, precipMm, source },
}: {
  day: Conditions;
}) {
  const { t } = useTranslation("forecast");
  const { number } = useFormats();
  const { amount, measure } = useMeasures();
  const isEstimate = source.weather === "estimate";
  const about = (figure: string) => marked(figure, isEstimate);
  // An estimate spreads the month's rain over its days, which says nothing of this one.
  const rain = isEstimate ? null : precipMm;
  const facts = [
    tempMaxC !== null &&
      tempMinC !== null &&
      t("weather.temperature", { min: about(amount("temp", tempMinC)), max: measure("temp", tempMaxC) }),
    humidityPct !== null && t("weather.humidity", { value: about(number(humidityPct)) }),
    windKph !== null && t("weather.wind", { value: about(measure("wind", windKph)) }),
    rain !== null && rain > 0 && t("weather.rain", { value: measure("rain", rain) }),
  ].filter((fact) => fact !== false);
  if (!source.weather || facts.length === 0) return null;
  return (
    <>
      <Divider />
      <FactLine facts={facts} variant="detail" tone="soft" />
    </>
  );
}
