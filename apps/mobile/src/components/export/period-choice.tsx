import type { Season } from "@allergy-diary/domain/analysis";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAnalysis } from "~/components/insights/use-analysis";
import { Chip, ChipRow } from "~/components/ui/chip";
import { useFormats } from "~/hooks/use-formats";
import { type ChoicesProps, PERIODS } from "./choices";
import { seasonNear } from "./seasons";

const LATEST_SEASONS = 2;

export function PeriodChoice({ choices: { period }, onChange }: ChoicesProps) {
  const { t } = useTranslation(["sharing", "common"]);
  const { day } = useFormats();
  const [showsAll, setShowsAll] = useState(false);
  const seasons = [...(useAnalysis().analysis?.seasons ?? [])].reverse();
  const chosen = typeof period === "object" ? seasonNear(seasons, period.season) : undefined;
  const offered = seasons.filter((season, index) => showsAll || index < LATEST_SEASONS || season === chosen);

  function nameOf(season: Season) {
    const isOneOfSeveral = seasons.some(
      (other) => other !== season && other.peak.slice(0, 4) === season.peak.slice(0, 4),
    );
    return t("season", { when: day(season.peak, isOneOfSeveral ? "monthYear" : "year") });
  }
  return (
    <View>
      <ChipRow role="radiogroup" label={t("period")}>
        {PERIODS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={typeof option === "number" ? t("common:days", { count: option }) : t(option)}
            selected={option === period}
            onPress={() => onChange({ period: option })}
          />
        ))}
        {offered.map((season) => (
          <Chip
            key={season.from}
            role="radio"
            label={nameOf(season)}
            selected={season === chosen}
            onPress={() => onChange({ period: { season: season.from } })}
          />
        ))}
      </ChipRow>
      {offered.length < seasons.length && (
        <View className="flex-row">
          <Chip role="button" label={t("earlierSeasons")} onPress={() => setShowsAll(true)} />
        </View>
      )}
    </View>
  );
}
