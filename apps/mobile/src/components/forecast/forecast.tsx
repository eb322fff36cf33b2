import { type Day, type Point, SENSITIVITIES } from "@allergy-diary/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { useFormats } from "~/hooks/use-formats";
import { useProfile } from "~/hooks/use-profile";
import { DayLevels } from "./day-levels";
import { DayStrip } from "./day-strip";
import { Freshness } from "./freshness";
import { AllergenRow } from "./level-row";
import { NoAnswerYet } from "./no-answer-yet";
import { RiskSummary, SensitivitiesPrompt } from "./risk-summary";
import { useForecast } from "./use-forecast";

interface ForecastProps {
  point: Point;
  header?: ReactNode;
  /** By default, only this forecast is asked for again. */
  onRefresh?: () => Promise<unknown>;
  /** What matters more than the readings that the person does not react to. */
  children?: ReactNode;
}

/** A place's score, the person's own allergens and five days, then the other readings of the day that is chosen. */
export function Forecast({ point, header, onRefresh, children }: ForecastProps) {
  const { t } = useTranslation("forecast");
  const formats = useFormats();
  const { sensitivities } = useProfile();
  const { query, days } = useForecast(point);
  const [chosen, setChosen] = useState<Day>();
  const day = days.find(({ date }) => date === chosen) ?? days[0];
  const conditions = day?.conditions;
  const isPersonal = sensitivities.length > 0;
  // More rows with bars would push the brief out of view.
  const isCrowded = sensitivities.length > 2;

  return (
    <View className="gap-4">
      <Card flush>
        <View className="flex-row flex-wrap items-center pr-1">
          {header}
          {day && <Freshness query={query} onRefresh={onRefresh ?? query.refetch} />}
        </View>
        <View className="gap-3 px-4 pb-3">
          {!day ? (
            <NoAnswerYet queries={[query]} failed={t("failed")} offline={t("offline")} />
          ) : isPersonal ? (
            <RiskSummary day={day} isToday={day === days[0]} sensitivities={sensitivities} />
          ) : (
            <SensitivitiesPrompt />
          )}
          {conditions && isPersonal && (
            <View role="group" aria-label={t("levels.yours")} className={isCrowded ? "gap-0.5" : "gap-2"}>
              {sensitivities.map((type) => (
                <AllergenRow key={type} day={conditions} type={type} compact={isCrowded} />
              ))}
            </View>
          )}
        </View>
        {day && <DayStrip days={days} sensitivities={sensitivities} chosen={day.date} onChoose={setChosen} />}
      </Card>
      {children}
      {conditions && (
        <Section
          label={t(isPersonal ? "levels.others" : "levels.all")}
          aside={formats.day(conditions.date, "withWeekday")}
        >
          <DayLevels day={conditions} types={SENSITIVITIES.filter((type) => !sensitivities.includes(type))} />
        </Section>
      )}
    </View>
  );
}
