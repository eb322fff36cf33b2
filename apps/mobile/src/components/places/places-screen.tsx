import { LIMITS } from "@allergy-diary/domain";
import { withHome } from "@allergy-diary/domain/places";
import { router } from "expo-router";
import Columns from "lucide-react-native/icons/columns-3";
import MapPin from "lucide-react-native/icons/map-pin";
import { Fragment, memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "~/components/ui/button";
import { Card } from "~/components/ui/card";
import { Divider } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { Section } from "~/components/ui/section";
import { EmptyView, PendingView } from "~/components/ui/states";
import { Text } from "~/components/ui/text";
import { useIsOpening } from "~/hooks/use-is-opening";
import { useOpenPlace } from "./open-place";
import { SearchField, SearchResults } from "./place-search";
import { PlaceLink, SavedPlaceRow } from "./saved-place-row";
import { useHomePlace } from "./use-home-place";
import { useSavedPlaces } from "./use-saved-places";
import { useSeasonOf } from "./use-season-of";

const SavedPlaces = memo(function SavedPlaces({ canCompare }: { canCompare: boolean }) {
  const { t } = useTranslation("places");
  const query = useSavedPlaces();
  const places = query.data;
  const isOpening = useIsOpening();
  if (!places) return <PendingView reads={[query]} />;
  if (places.length === 0) return <EmptyView icon={MapPin} title={t("empty.title")} body={t("empty.body")} />;
  return (
    <Section
      label={t("saved.title")}
      aside={
        <Text variant="caption" tone="faint">
          {t("saved.used", { used: places.length, limit: LIMITS.savedPlaces })}
        </Text>
      }
    >
      <Card flush>
        {places.map((place, at) => (
          <Fragment key={place.providerId}>
            {at > 0 && <Divider />}
            {isOpening ? <PlaceLink place={place} /> : <SavedPlaceRow place={place} />}
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" tone="faint">
        {t(canCompare ? "saved.hint" : "saved.oneMore")}
      </Text>
    </Section>
  );
});

export function PlacesScreen() {
  const { t } = useTranslation(["places", "common"]);
  const [text, setText] = useState("");
  const isSearching = text.trim() !== "";
  const openPlace = useOpenPlace();
  const home = useHomePlace();
  const canCompare = withHome(useSavedPlaces().data ?? [], home).length >= 2;
  // So that home can be compared offline too.
  useSeasonOf(canCompare ? home : null);

  return (
    <Screen
      title={t("common:screens.places")}
      footer={
        canCompare &&
        !isSearching && <Button icon={Columns} label={t("compare.title")} onPress={() => router.navigate("/compare")} />
      }
    >
      <SearchField text={text} onChange={setText} />
      {isSearching && (
        <SearchResults
          text={text.trim()}
          onChoose={(place) => {
            openPlace(place);
            setText("");
          }}
        />
      )}
      {/* Hidden, not unmounted: building ten rows anew would slow the tap that ends a search. */}
      <View className="grow" style={{ display: isSearching ? "none" : "flex" }}>
        <SavedPlaces canCompare={canCompare} />
      </View>
    </Screen>
  );
}
