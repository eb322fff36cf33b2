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
  const { location, isLocating, home, marks, locate } = useWhereabouts();
  const start = location ?? home;
  if (start) return <CellMap start={start} marks={marks} locate={locate} />;

  return (
    <Screen title={t("common:screens.map")}>
      {!isOnline ? (
        <MapUnavailable />
      ) : isLocating ? (
        <LoadingView />
      ) : (
        <EmptyView
          icon={MapPinOff}
          title={t("nowhere.title")}
          body={t("nowhere.body")}
          action={{ label: t("locate"), onPress: () => void locate() }}
        >
          <Button look="secondary" label={t("nowhere.setHome")} onPress={() => router.navigate("/home-place")} />
        </EmptyView>
      )}
    </Screen>
  );
}
