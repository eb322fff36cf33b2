import { forecastQuery, renewSeasons } from "@allergy-diary/data/forecast";
import { type Place, whereIs } from "@allergy-diary/domain/places";
import { useQueryClient } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { Forecast } from "~/components/forecast/forecast";
import { Button } from "~/components/ui/button";
import { Screen } from "~/components/ui/screen";
import { Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { api } from "~/session/api";
import { useOpenedPlace } from "./open-place";
import { PlaceSeason } from "./place-season";
import { usePlaceActions, useSavedPlaces } from "./use-saved-places";

function SaveOrDelete({ place }: { place: Place }) {
  const { t } = useTranslation("places");
  const { save, remove } = usePlaceActions();
  const saved = useSavedPlaces().data?.find(({ providerId }) => providerId === place.providerId);
  return saved ? (
    <Button
      look="secondary"
      icon={Trash}
      label={t("saved.delete")}
      onPress={() => void remove(saved).catch(showWriteFailure)}
    />
  ) : (
    <Button icon={Bookmark} label={t("saved.add")} onPress={() => void save(place).catch(showWriteFailure)} />
  );
}

export function PlaceScreen() {
  const client = useQueryClient();
  const place = useOpenedPlace();
  if (!place) return <Redirect href="/places" />;
  const refresh = () => Promise.all([client.refetchQueries(forecastQuery(api, place)), renewSeasons(client)]);
  const header = (
    <Text variant="control" tone="soft" className="shrink py-3 pl-4">
      {whereIs(place)}
    </Text>
  );
  return (
    <Screen title={place.name} footer={<SaveOrDelete place={place} />}>
      <Forecast point={place} header={header} onRefresh={refresh} />
      <PlaceSeason place={place} />
    </Screen>
  );
}
