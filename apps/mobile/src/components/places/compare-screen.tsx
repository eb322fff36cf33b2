import { seasonQuery } from "@allergy-diary/data/forecast";
import type { Sensitivity } from "@allergy-diary/domain";
import { distinctName, type Place, withHome } from "@allergy-diary/domain/places";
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
import { api } from "~/session/api";
import { AllergenChoice, useAllergenChoice } from "./allergen-choice";
import { SeasonScale } from "./season-scale";
import { SeasonTable } from "./season-table";
import { useSeasonWords } from "./season-words";
import { useHomePlace } from "./use-home-place";
import { useSavedPlaces } from "./use-saved-places";

const FEWEST = 2;
const MOST = 3;

function Seasons({ places, types }: { places: Place[]; types: readonly Sensitivity[] }) {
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
        <SeasonTable places={seasons} types={types} />
        <SeasonScale types={types} />
      </Card>
      <Card>
        {seasons.map(({ providerId, name, season }) => (
          <View key={providerId}>
            <Heading level={3} variant="strong">
              {name}
            </Heading>
            <Text variant="detail">{words.easiest(season, types)}</Text>
            <Text variant="caption" tone="soft">
              {words.notes(season, types)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

function Comparison({ places }: { places: Place[] }) {
  const { t } = useTranslation("places");
  const choice = useAllergenChoice();
  const [ids, setIds] = useState(() => places.slice(0, FEWEST).map(({ providerId }) => providerId));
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
          <AllergenChoice {...choice} />
          <Seasons places={chosen} types={choice.types} />
        </Section>
      )}
    </>
  );
}

export function CompareScreen() {
  const { t } = useTranslation("places");
  const query = useSavedPlaces();
  const home = useHomePlace();
  const saved = query.data ?? [];
  const places = withHome(saved, home).map((place) => ({
    ...place,
    name: place === home ? t("home.named", { name: place.name }) : distinctName(place, saved),
  }));
  const search = { label: t("search.label"), onPress: () => router.dismissTo("/places") };
  return (
    <Screen title={t("compare.title")}>
      {!query.data ? (
        <PendingView reads={[query]} />
      ) : places.length < FEWEST ? (
        <EmptyView icon={Columns} title={t("compare.saveFirst")} action={search} />
      ) : (
        <Comparison places={places} />
      )}
    </Screen>
  );
}
