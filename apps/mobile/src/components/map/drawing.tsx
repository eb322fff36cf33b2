import { BANDS } from "@allergy-diary/domain";
import { useMemo } from "react";
import { View } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useTextScale } from "~/lib/text-scale";
import { palette } from "~/styles/tokens";
import { type Camera, drawnSize, type Size } from "./camera";
import { bandPaths, cellOutliner } from "./cell-paths";
import { type Mark, placeLabels } from "./labels";
import type { Cell, Layer } from "./layers";
import { MapLabel } from "./map-label";
import type { Basemap } from "./load-basemap";

export const CELL_OPACITY = 0.55;

export interface DrawingProps {
  /** The camera that the drawing is made for. */
  camera: Camera;
  /** The camera under the person's fingers. */
  live: SharedValue<Camera>;
  screen: Size;
  /** The cells do not wait for it. */
  basemap: Basemap | undefined;
  cells: readonly Cell[];
  layer: Layer;
  marks: Mark[];
  outlined: Cell | undefined;
}

/** Drawn once for a camera. During a gesture only its transform changes. */
export function Drawing({ camera, live, screen, basemap, cells, layer, marks, outlined }: DrawingProps) {
  const { width, height } = drawnSize(screen);
  const textScale = Math.min(useTextScale(), 2);
  const bands = useMemo(() => bandPaths(camera, cells, layer), [camera, cells, layer]);
  const [coasts, borders] = useMemo(
    () => (["coasts", "borders"] as const).map((kind) => basemap?.outlinePath(kind, camera, screen) ?? ""),
    [basemap, camera, screen],
  );
  const labels = useMemo(
    () =>
      placeLabels(camera, screen, marks, basemap?.allTowns() ?? [], textScale)
        .map((label, at) => <MapLabel key={at} {...label} />)
        .reverse(),
    [basemap, camera, screen, marks, textScale],
  );
  const following = useAnimatedStyle(() => {
    const { x, y, zoom } = live.value;
    return {
      transform: [
        { translateX: (camera.x - x) * zoom },
        { translateY: (camera.y - y) * zoom },
        { scale: zoom / camera.zoom },
      ],
    };
  });

  const centred = { left: "50%", top: "50%", marginLeft: -width / 2, marginTop: -height / 2, width, height } as const;
  return (
    <Animated.View aria-hidden style={[{ position: "absolute", pointerEvents: "none" }, centred, following]}>
      <View className="web:select-none web:will-change-transform">
        <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
          {BANDS.filter((band) => bands[band]).map((band) => (
            <Path key={band} testID={`cells-${band}`} d={bands[band]} fill={palette[band]} fillOpacity={CELL_OPACITY} />
          ))}
          <Path d={borders} fill="none" stroke={palette.chalk} strokeOpacity={0.65} strokeLinejoin="round" />
          <Path d={coasts} fill="none" stroke={palette.chalk} strokeOpacity={0.9} strokeLinejoin="round" />
          {outlined && (
            <Path
              d={cellOutliner(camera, outlined.size)(outlined)}
              fill="none"
              stroke={palette.chalk}
              strokeWidth={2}
            />
          )}
        </Svg>
        <View className="absolute left-1/2 top-1/2">{labels}</View>
      </View>
    </Animated.View>
  );
}
