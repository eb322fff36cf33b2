import { router } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { Button } from "~/components/ui/button";
import { Screen } from "~/components/ui/screen";
import { EmptyView, LoadingView } from "~/components/ui/states";
import { useOnline } from "~/lib/online";
import { CellMap } from "./cell-map";
import { MapUnavailable } from "./map-unavailable";
import { useWhereabouts } from "./use-whereabouts";

export function MapScreen() {
  const { t } = useTranslation(["map", "common"]);
  const isOnline = useOnline();
  const whereabouts = useWhereabouts();
  const start = whereabouts.location ?? whereabouts.home;
  if (start) return <CellMap start={start} whereabouts={whereabouts} />;

  return (
    <Screen title={t("common:screens.map")}>
      {!isOnline ? (
        <MapUnavailable />
      ) : whereabouts.location === undefined ? (
        <LoadingView />
      ) : (
        <EmptyView
          icon={MapPinOff}
          title={t("nowhere.title")}
          body={t("nowhere.body")}
          action={{ label: t("locate"), onPress: () => void whereabouts.locate() }}
        >
          <Button look="secondary" label={t("nowhere.setHome")} onPress={() => router.navigate("/home-place")} />
        </EmptyView>
      )}
    </Screen>
  );
}
