import { seasonQuery } from "@allergy-diary/data/forecast";
import { bandOf, type PollenType } from "@allergy-diary/domain";
import { monthLevel, type SeasonMonth } from "@allergy-diary/domain/places";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoAnswerYet } from "~/components/forecast/no-answer-yet";
import { BarPlot } from "~/components/ui/bar-plot";
import { Card } from "~/components/ui/card";
import { Section } from "~/components/ui/section";
import { Text } from "~/components/ui/text";
import { api } from "~/lib/api";
import { palette } from "~/styles/tokens";
import { PollenChoice, usePollenChoice } from "./pollen-choice";
import { SeasonScale } from "./season-scale";
import { useSeasonWords } from "./season-words";

function SeasonBars({ season, types }: { season: SeasonMonth[]; types: readonly PollenType[] }) {
  const words = useSeasonWords();
  const bars = season.map((month) => ({ name: words.monthName(month.month), level: monthLevel(month, types) }));
  return (
    <>
      <View>
        <Text variant="strong">{words.easiest(season, types)}</Text>
        <Text variant="caption" tone="soft">
          {words.notes(season, types)}
        </Text>
      </View>
      <BarPlot
        description={bars.map(({ name, level }) => `${name} ${words.level(level)}`).join(". ")}
        data={bars}
        xKey="name"
        yKey="level"
        height={168}
        yDomain={[0, 10]}
        yTickCount={3}
        barWidthRatio={0.72}
        labelStrategy="show"
        formatXLabel={(name) => String(name).charAt(0).toUpperCase()}
        colourOf={(level) => palette[bandOf(level)]}
      />
    </>
  );
}

export function PlaceSeason({ providerId }: { providerId: string }) {
  const { t } = useTranslation("places");
  const query = useQuery(seasonQuery(api, providerId));
  const choice = usePollenChoice();
  return (
    <Section label={t("season.title")}>
      <PollenChoice {...choice} />
      <Card>
        {query.data ? (
          <>
            <SeasonBars season={query.data} types={choice.types} />
            <SeasonScale omitsDustMite={choice.omitsDustMite} />
          </>
        ) : (
          <NoAnswerYet queries={[query]} failed={t("season.failed")} offline={t("season.offline")} />
        )}
      </Card>
    </Section>
  );
}
