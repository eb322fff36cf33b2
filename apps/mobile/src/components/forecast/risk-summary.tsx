import { riskScore, type RiskScore, type Sensitivity } from "@allergy-diary/domain";
import { type DayAhead, scoreSource } from "@allergy-diary/domain/places";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Text } from "~/components/ui/text";
import { useToday } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { ScoreDial } from "./score-dial";

export function SensitivitiesPrompt() {
  const { t } = useTranslation("forecast");
  return (
    <View className="gap-3">
      <Text tone="soft">{t("sensitivities.ask")}</Text>
      <Button look="secondary" label={t("sensitivities.choose")} onPress={() => router.navigate("/settings")} />
    </View>
  );
}

interface RiskSummaryProps {
  day: DayAhead;
  /** Today at the place, which need not be the phone's. */
  isToday: boolean;
  sensitivities: readonly Sensitivity[];
}

export function RiskSummary({ day: { date, conditions }, isToday, sensitivities }: RiskSummaryProps) {
  const { t } = useTranslation(["forecast", "common"]);
  const formats = useFormats();
  const phoneToday = useToday();
  const risk = conditions && riskScore(conditions, sensitivities);
  const isEstimate = Boolean(risk && scoreSource(conditions, risk) === "estimate");

  const when = !isToday ? "onDay" : date === phoneToday ? "today" : "todayThere";
  const title = t(`risk.${when}`, { date: formats.day(date, "withWeekday") });
  const verdict = risk ? t(`common:band.${risk.band}`) : t("common:noData");
  const missing = (types: readonly Sensitivity[]) =>
    t("risk.missing", { types: types.map((type) => t(`common:allergen.${type}`)).join(", ") });

  function explain({ driver, score, raisedByAir, missing: unknown }: RiskScore) {
    return [
      score > (raisedByAir ? 1 : 0) ? t(`driver.${driver}`) : t("risk.nothing"),
      raisedByAir && t("risk.air"),
      unknown.length > 0 && missing(unknown),
    ].filter((reason) => reason !== false);
  }
  const reasons = risk ? explain(risk) : [conditions ? missing(sensitivities) : t("risk.outrun")];
  const score = risk && t("outOfTen", { value: formats.number(risk.score, 1) });

  return (
    <View
      accessible
      role="group"
      aria-label={[title, score, verdict, ...reasons, isEstimate && t("estimated")].filter(Boolean).join(", ")}
      className="flex-row flex-wrap items-center gap-x-4 gap-y-2"
    >
      <ScoreDial score={risk?.score ?? null} isEstimate={isEstimate} />
      <View className="shrink grow basis-36">
        <Text variant="control" tone="soft">
          {title}
        </Text>
        <Text variant="title" tone={risk?.band ?? "soft"}>
          {verdict}
        </Text>
        {reasons.map((reason) => (
          <Text key={reason} variant="detail" tone="soft">
            {reason}
          </Text>
        ))}
      </View>
    </View>
  );
}
