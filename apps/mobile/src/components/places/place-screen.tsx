import { forecastQuery, renewSeasons } from "@allergy-diary/data/forecast";
import { whereIs } from "@allergy-diary/domain/places";
import { useQueryClient } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import Bookmark from "lucide-react-native/icons/bookmark";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { Forecast } from "~/components/forecast/forecast";
import { Button, IconButton } from "~/components/ui/button";
import { Screen } from "~/components/ui/screen";
import { Text } from "~/components/ui/text";
import { showWriteFailure } from "~/components/ui/toast";
import { api } from "~/session/api";
import { useOpenedPlace } from "./open-place";
import { PlaceSeason } from "./place-season";
import { usePlaceActions, useSavedPlaces } from "./use-saved-places";

export function PlaceScreen() {
  const { t } = useTranslation("places");
  const client = useQueryClient();
  const { save, remove } = usePlaceActions();
  const places = useSavedPlaces().data;
  const place = useOpenedPlace();
  if (!place) return <Redirect href="/places" />;
  const saved = places?.find(({ providerId }) => providerId === place.providerId);
  const refresh = () => Promise.all([client.refetchQueries(forecastQuery(api, place)), renewSeasons(client)]);
  const header = (
    <Text variant="control" tone="soft" className="shrink py-3 pl-4">
      {whereIs(place)}
    </Text>
  );
  return (
    // Delete stands far from Save, so that a second tap cannot undo the first.
    <Screen
      title={place.name}
      action={
        saved && (
          <IconButton
            writes
            icon={Trash}
            tone="soft"
            label={t("saved.delete")}
            onPress={() => void remove(saved).catch(showWriteFailure)}
          />
        )
      }
      footer={
        !saved && (
          <Button icon={Bookmark} label={t("saved.add")} onPress={() => void save(place).catch(showWriteFailure)} />
        )
      }
    >
      <Forecast point={place} header={header} onRefresh={refresh} />
      <PlaceSeason place={place} />
    </Screen>
  );
}
