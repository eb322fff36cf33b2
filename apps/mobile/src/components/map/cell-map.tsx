import { cellsQuery } from "@allergy-diary/data/cells";
import type { Point } from "@allergy-diary/domain";
import { useQuery } from "@tanstack/react-query";
import Crosshair from "lucide-react-native/icons/crosshair";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "~/components/ui/card";
import { ChipChoice } from "~/components/ui/chip";
import { Row } from "~/components/ui/row";
import { Screen } from "~/components/ui/screen";
import { useNow } from "~/hooks/use-clock";
import { useFormats } from "~/hooks/use-formats";
import { useOnline } from "~/lib/online";
import { api } from "~/session/api";
import { palette } from "~/styles/tokens";
import { centreOf, drawnBox, keyOf, pointAt } from "./camera";
import { CellSheet, useLevelText } from "./cell-sheet";
import { Drawing } from "./drawing";
import { GestureSurface } from "./gesture-surface";
import { type Cell, cellUnder, type Layer, LAYERS, sourceIn, valueIn } from "./layers";
import { Legend } from "./legend";
import { MapButtons } from "./map-buttons";
import { MapUnavailable } from "./map-unavailable";
import { useBasemap } from "./use-basemap";
import { useCamera } from "./use-camera";
import type { Whereabouts } from "./use-whereabouts";

const NO_CELLS: Cell[] = [];
/** Further from any town than this, a place is named by its coordinates. */
const NEAR_KM = 100;

const LayerChoice = memo(function LayerChoice({ layer, onChange }: { layer: Layer; onChange: (layer: Layer) => void }) {
  const { t } = useTranslation("map");
  return (
    <View className="px-5 pb-1.5">
      <ChipChoice
        label={t("layers")}
        options={LAYERS}
        value={layer}
        nameOf={(name) => t(`layer.${name}`)}
        onChange={onChange}
      />
    </View>
  );
});

interface CellMapProps extends Pick<Whereabouts, "marks" | "locate"> {
  start: Point;
}

export const CellMap = memo(function CellMap({ start, marks, locate }: CellMapProps) {
  const { t } = useTranslation(["map", "places", "common"]);
  const formats = useFormats();
  const levelText = useLevelText();
  const isOnline = useOnline();
  const { bottom } = useSafeAreaInsets();
  const [layer, setLayer] = useState<Layer>("pollen");
  const screen = useWindowDimensions();
  const [opened, setOpened] = useState<Point | null>(null);
  const control = useCamera(start);
  const { camera, live } = control;
  const cells = useQuery(cellsQuery(api, drawnBox(camera, screen), useNow()));
  const basemap = useBasemap(!cells.isPending);
  const error = cells.error ?? basemap.error;

  if (!isOnline || error) {
    const retry = () => [cells, basemap].forEach((read) => void read.refetch());
    return (
      <Screen title={t("common:screens.map")}>
        <MapUnavailable failure={isOnline && error ? { error, retry } : undefined} />
      </Screen>
    );
  }

  function nameOf(point: Point) {
    const town = basemap.data?.nearestTown(point);
    if (town && town.distanceKm <= NEAR_KM) return t("places:near", { name: town.name });
    return `${formats.number(point.lat, 1)}° / ${formats.number(point.lon, 1)}°`;
  }

  const shown = cells.data ?? NO_CELLS;
  const centre = centreOf(camera);
  const centreCell = cellUnder(centre, shown);
  const selected = opened ? cellUnder(opened, shown) : undefined;
  const isWaiting = cells.isPending || cells.isPlaceholderData || basemap.isPending;
  const centreLevel = centreCell
    ? levelText(layer, valueIn(layer, centreCell), sourceIn(layer, centreCell))
    : t(isWaiting ? "common:loading" : "common:noData");
  // Until its cells arrive, a spot cannot be said to have no data.
  const open = (point: Point) => (!isWaiting || cellUnder(point, shown)) && setOpened(point);

  return (
    <>
      <Screen
        title={t("common:screens.map")}
        scroll={false}
        action={
          isWaiting && <ActivityIndicator aria-label={t("common:loading")} color={palette.soft} className="px-2.5" />
        }
      >
        <LayerChoice layer={layer} onChange={setLayer} />
        <View className="min-h-[160px] flex-1 overflow-hidden border-y border-line">
          <GestureSurface
            label={t("picture", { layer: t(`layer.${layer}`) })}
            control={control}
            screen={screen}
            onTap={(at) => open(pointAt(live.get(), at))}
          >
            {/* A new drawing brings its own transform, so the two can never be a frame apart. */}
            <Drawing
              key={keyOf(camera)}
              {...{ camera, live, screen, layer }}
              outlined={opened ? selected : centreCell}
              basemap={basemap.data}
              cells={shown}
              marks={marks}
            />
          </GestureSurface>
          <MapButtons control={control} screen={screen} locate={locate} />
        </View>
        <ScrollView
          tabIndex={0}
          className="h-auto grow-0"
          contentContainerStyle={{ paddingBottom: Math.max(bottom, 12) }}
        >
          <View className="gap-3 px-5 pt-3">
            <Card flush>
              <Row
                icon={Crosshair}
                title={t("centre", { level: centreLevel })}
                detail={nameOf(centreCell ?? centre)}
                onPress={() => open(centre)}
              />
            </Card>
            <Legend layer={layer} cells={cells.data} />
          </View>
        </ScrollView>
      </Screen>
      {opened && <CellSheet title={nameOf(selected ?? opened)} cell={selected} onClose={() => setOpened(null)} />}
    </>
  );
});
