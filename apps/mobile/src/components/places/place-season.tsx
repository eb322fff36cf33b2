import { seasonQuery } from "@allergy-diary/data/forecast";
import type { Sensitivity } from "@allergy-diary/domain";
import { isHome, monthLevel, type Place, type SeasonMonth } from "@allergy-diary/domain/places";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoAnswerYet } from "~/components/forecast/no-answer-yet";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { api } from "~/session/api";
import { AllergenChoice, useAllergenChoice } from "./allergen-choice";
import { SeasonBars } from "./season-bars";
import { SeasonScale } from "./season-scale";
import { useSeasonWords } from "./season-words";
import { useHomePlace } from "./use-home-place";
import { useSeasonOf } from "./use-season-of";

interface MonthsProps {
  place: Place;
  season: SeasonMonth[];
  types: readonly Sensitivity[];
}

function Months({ place, season, types }: MonthsProps) {
  const { t } = useTranslation("places");
  const words = useSeasonWords();
  const [picked, setPicked] = useState<number | null>(null);
  const home = useHomePlace();
  const homeSeason = useSeasonOf(isHome(place, home) ? null : home);
  const rows = [{ name: place.name, season }];
  if (home && homeSeason) rows.push({ name: t("home.named", { name: home.name }), season: homeSeason });

  return (
    <>
      <View>
        <Text variant="strong">{words.easiest(season, types)}</Text>
        <Text variant="caption" tone="soft">
          {words.notes(season, types)}
        </Text>
      </View>
      <SeasonBars levels={season.map((month) => monthLevel(month, types))} picked={picked} onPick={setPicked} />
      <View role="status" aria-live="polite">
        <Text variant={picked === null ? "detail" : "strong"} tone={picked === null ? "soft" : "chalk"}>
          {picked === null ? t("season.tapMonth") : words.monthTitle(picked + 1)}
        </Text>
        {picked !== null &&
          rows.map((row) => (
            <Text key={row.name} variant="detail">
              {`${row.name} · ${words.month(row.season[picked], types)}`}
            </Text>
          ))}
      </View>
      <SeasonScale types={types} />
    </>
  );
}

export function PlaceSeason({ place }: { place: Place }) {
  const { t } = useTranslation("places");
  const query = useQuery(seasonQuery(api, place.providerId));
  const choice = useAllergenChoice();
  return (
    <Section label={t("season.title")}>
      <AllergenChoice {...choice} />
      <Card>
        {query.data ? (
          <Months place={place} season={query.data} types={choice.types} />
        ) : (
          <NoAnswerYet queries={[query]} failed={t("season.failed")} offline={t("season.offline")} />
        )}
      </Card>
    </Section>
  );
}
