import type { Conditions, Sensitivity } from "@allergy-diary/domain";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "~/components/ui/card";
import { EstimateNote, hasEstimate } from "./estimate-note";
import { FactLine } from "./fact-line";
import { AirRow, AllergenRow, DustMiteNote } from "./level-row";
import { WeatherLine } from "./weather-line";

const GROUP_NAMES = { pollen: "levels.pollen", air: "levels.aqi", weather: "levels.weather" } as const;
const GROUPS = ["pollen", "air", "weather"] as const;

interface DayLevelsProps {
  day: Conditions;
  types: readonly Sensitivity[];
  /** Whether the screen has already said what "≈" means. */
  isMarkExplained?: boolean;
}

/** A day's levels of some allergens, its air and its weather, and where each comes from. */
export function DayLevels({ day, types, isMarkExplained }: DayLevelsProps) {
  const { t } = useTranslation(["forecast", "common"]);
  const sources = GROUPS.flatMap((group) => {
    const source = day.source[group];
    if (!source || source === "estimate") return [];
    return t("levels.source", { group: t(GROUP_NAMES[group]), source: t(`common:source.${source}`) });
  });
  return (
    <Card>
      {types.map((type) => (
        <View key={type} className="gap-1">
          <AllergenRow day={day} type={type} />
          {type === "dustMite" && <DustMiteNote day={day} />}
        </View>
      ))}
      <AirRow day={day} />
      <WeatherLine day={day} />
      {sources.length > 0 && <FactLine facts={sources} variant="caption" tone="faint" />}
      {hasEstimate(day) && !isMarkExplained && <EstimateNote />}
    </Card>
  );
}
