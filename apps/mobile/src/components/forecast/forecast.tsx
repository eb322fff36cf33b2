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
import { EstimateNote, hasEstimate } from "./estimate-note";
import { LastUpdated, RefreshButton } from "./freshness";
import { DustMiteNote, OwnLevels } from "./level-row";
import { NoAnswerYet } from "./no-answer-yet";
import { RiskSummary, SensitivitiesPrompt } from "./risk-summary";
import { useForecast } from "./use-forecast";

interface ForecastProps {
  point: Point;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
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

  return (
    <View className="gap-3">
      <Card flush>
        <View className="min-h-11 flex-row items-center pr-1">
          <View className="flex-1 items-start">{header}</View>
          {day && <RefreshButton query={query} onRefresh={onRefresh} />}
        </View>
        {day ? (
          <>
            <View className="gap-2 px-4 pb-2">
              {isPersonal ? (
                <RiskSummary day={day} isToday={day === days[0]} sensitivities={sensitivities} />
              ) : (
                <SensitivitiesPrompt />
              )}
              {conditions && <OwnLevels day={conditions} sensitivities={sensitivities} />}
            </View>
            <DayStrip days={days} sensitivities={sensitivities} chosen={day.date} onChoose={setChosen} />
            <View className="flex-row flex-wrap items-center gap-x-3 px-4 pb-2.5 pt-1.5">
              <LastUpdated query={query} />
              {days.some((one) => one.conditions && hasEstimate(one.conditions)) && <EstimateNote />}
              {conditions && sensitivities.includes("dustMite") && <DustMiteNote day={conditions} />}
            </View>
          </>
        ) : (
          <View className="px-4 pb-3">
            <NoAnswerYet queries={[query]} failed={t("failed")} offline={t("offline")} />
          </View>
        )}
      </Card>
      {children}
      {conditions && (
        <View className="pt-1">
          <Section
            label={t(isPersonal ? "levels.others" : "levels.all")}
            aside={formats.day(conditions.date, "withWeekday")}
          >
            <DayLevels
              day={conditions}
              types={SENSITIVITIES.filter((type) => !sensitivities.includes(type))}
              isMarkExplained
            />
          </Section>
        </View>
      )}
    </View>
  );
}
