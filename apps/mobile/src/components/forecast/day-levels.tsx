import type { Conditions, Sensitivity } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { EstimateNote } from "./estimate-note";
import { FactLine } from "./fact-line";
import { AirRow, AllergenRow } from "./level-row";
import { WeatherLine } from "./weather-line";

const GROUP_NAMES = { pollen: "levels.pollen", air: "levels.aqi", weather: "levels.weather" } as const;
const GROUPS = ["pollen", "air", "weather"] as const;

/** A day's levels of some allergens, its air and its weather, and where each comes from. */
export function DayLevels({ day, types }: { day: Conditions; types: readonly Sensitivity[] }) {
  const { t } = useTranslation(["forecast", "common"]);
  const sources = GROUPS.flatMap((group) => {
    const source = day.source[group];
    if (!source) return [];
    const name = source === "estimate" ? t("estimated") : t(`common:source.${source}`);
    return t("levels.source", { group: t(GROUP_NAMES[group]), source: name });
  });
  return (
    <Card>
      {types.map((type) => (
        <AllergenRow key={type} day={day} type={type} />
      ))}
      <AirRow day={day} />
      <WeatherLine day={day} />
      <View className="gap-1">
        <FactLine facts={sources} variant="caption" tone="faint" />
        {Object.values(day.source).includes("estimate") && <EstimateNote />}
      </View>
    </Card>
  );
}
