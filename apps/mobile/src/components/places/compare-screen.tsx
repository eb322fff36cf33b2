import { seasonQuery } from "@allergy-diary/data/forecast";
import type { SavedPlace } from "@allergy-diary/domain";
import { distinctName } from "@allergy-diary/domain/places";
import { useQueries } from "@tanstack/react-query";
import { router } from "expo-router";
import Columns from "lucide-react-native/icons/columns-3";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NoAnswerYet } from "~/components/forecast/no-answer-yet";
import { Card } from "~/components/ui/card";
import { Chip, ChipRow } from "~/components/ui/chip";
import { Screen } from "~/components/ui/screen";
import { Section } from "~/components/ui/section";
import { EmptyView, PendingView } from "~/components/ui/states";
import { Heading, Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import { api } from "~/lib/api";
import { PollenChoice, usePollenChoice } from "./pollen-choice";
import { SeasonScale } from "./season-scale";
import { SeasonTable } from "./season-table";
import { useSeasonWords } from "./season-words";
import { useSavedPlaces } from "./use-saved-places";

const FEWEST = 2;
const MOST = 3;

function Seasons({ places, choice }: { places: SavedPlace[]; choice: ReturnType<typeof usePollenChoice> }) {
  const { t } = useTranslation("places");
  const words = useSeasonWords();
  const queries = useQueries({ queries: places.map(({ providerId }) => seasonQuery(api, providerId)) });
  const seasons = places.flatMap(({ providerId, name }, at) => {
    const season = queries[at]?.data;
    return season ? { providerId, name, season } : [];
  });

  if (seasons.length < places.length) {
    const awaited = queries.filter(({ data }) => !data);
    return (
      <Card>
        <NoAnswerYet queries={awaited} failed={t("season.failed")} offline={t("season.offline")} />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <SeasonTable places={seasons} types={choice.types} />
        <SeasonScale omitsDustMite={choice.omitsDustMite} />
      </Card>
      <Card>
        {seasons.map(({ providerId, name, season }) => (
          <View key={providerId}>
            <Heading level={3} variant="strong">
              {name}
            </Heading>
            <Text variant="detail">{words.easiest(season, choice.types)}</Text>
            <Text variant="caption" tone="soft">
              {words.notes(season, choice.types)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

function Comparison({ saved }: { saved: SavedPlace[] }) {
  const { t } = useTranslation("places");
  const choice = usePollenChoice();
  const [ids, setIds] = useState(() => saved.slice(0, FEWEST).map(({ providerId }) => providerId));
  const places = saved.map((place) => ({ ...place, name: distinctName(place, saved) }));
  const chosen = places.filter(({ providerId }) => ids.includes(providerId));

  function toggle(id: string) {
    if (ids.includes(id)) setIds(ids.filter((other) => other !== id));
    else if (chosen.length < MOST) setIds([...ids, id]);
    else showToast(t("compare.tooMany"));
  }

  return (
    <>
      <Section label={t("compare.pick")}>
        <ChipRow label={t("compare.pick")}>
          {places.map(({ providerId, name }) => (
            <Chip
              key={providerId}
              label={name}
              selected={ids.includes(providerId)}
              onPress={() => toggle(providerId)}
            />
          ))}
        </ChipRow>
      </Section>
      {chosen.length < FEWEST ? (
        <EmptyView icon={Columns} title={t("compare.tooFew")} />
      ) : (
        <Section label={t("season.title")}>
          <PollenChoice {...choice} />
          <Seasons places={chosen} choice={choice} />
        </Section>
      )}
    </>
  );
}

export function CompareScreen() {
  const { t } = useTranslation("places");
  const query = useSavedPlaces();
  const search = { label: t("search.label"), onPress: () => router.dismissTo("/places") };
  return (
    <Screen title={t("compare.title")}>
      {!query.data ? (
        <PendingView reads={[query]} />
      ) : query.data.length < FEWEST ? (
        <EmptyView icon={Columns} title={t("compare.saveFirst")} action={search} />
      ) : (
        <Comparison saved={query.data} />
      )}
    </Screen>
  );
}
