import type { Day, Point } from "@allergy-diary/domain";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { Divider } from "~/components/ui/row";
import { useProfile } from "~/hooks/use-profile";
import { NoAnswerYet } from "./no-answer-yet";
import { DayLevels } from "./day-levels";
import { DayStrip } from "./day-strip";
import { Freshness } from "./freshness";
import { RiskSummary, SensitivitiesPrompt } from "./risk-summary";
import { useForecast } from "./use-forecast";

/** A place's score and five days, then the readings of the day that is chosen among them. */
export function Forecast({ point, header }: { point: Point; header?: ReactNode }) {
  const { t } = useTranslation("forecast");
  const { sensitivities } = useProfile();
  const { query, days } = useForecast(point);
  const [chosen, setChosen] = useState<Day>();
  const day = days.find(({ date }) => date === chosen) ?? days[0];

  return (
    <View className="gap-3">
      <Card flush>
        {header}
        <View className={header ? "px-4 pb-3" : "px-4 pb-3 pt-4"}>
          {!day ? (
            <NoAnswerYet queries={[query]} failed={t("failed")} offline={t("offline")} />
          ) : sensitivities.length === 0 ? (
            <SensitivitiesPrompt />
          ) : (
            <RiskSummary day={day} isToday={day === days[0]} sensitivities={sensitivities} />
          )}
        </View>
        {day && (
          <>
            <View className="px-2 pb-2">
              <DayStrip days={days} sensitivities={sensitivities} chosen={day.date} onChoose={setChosen} />
            </View>
            <Divider />
            <Freshness query={query} />
          </>
        )}
      </Card>
      {day?.conditions && <DayLevels day={day.conditions} sensitivities={sensitivities} />}
    </View>
  );
}
