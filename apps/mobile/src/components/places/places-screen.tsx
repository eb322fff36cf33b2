import { LIMITS } from "@allergy-diary/domain";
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
import { openPlace } from "./open-place";
import { SearchField, SearchResults } from "./place-search";
import { SavedPlaceRow } from "./saved-place-row";
import { useSavedPlaces } from "./use-saved-places";

const SavedPlaces = memo(function SavedPlaces() {
  const { t } = useTranslation("places");
  const query = useSavedPlaces();
  const places = query.data;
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
            <SavedPlaceRow place={place} />
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" tone="faint">
        {t(places.length === 1 ? "saved.oneMore" : "saved.hint")}
      </Text>
    </Section>
  );
});

export function PlacesScreen() {
  const { t } = useTranslation(["places", "common"]);
  const [text, setText] = useState("");
  const isSearching = text.trim() !== "";
  const canCompare = (useSavedPlaces().data?.length ?? 0) >= 2;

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
        <SavedPlaces />
      </View>
    </Screen>
  );
}
