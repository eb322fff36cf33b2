import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "~/components/ui/button";
import { cameraOn, type Size, zoomed, zoomLimits } from "./camera";
import type { CameraControl } from "./use-camera";
import type { Whereabouts } from "./use-whereabouts";

interface MapButtonsProps {
  control: CameraControl;
  screen: Size;
  locate: Whereabouts["locate"];
}

export const MapButtons = memo(function MapButtons({
  control: { camera, live, jumpTo },
  screen,
  locate,
}: MapButtonsProps) {
  const { t } = useTranslation("map");
  const [locating, setLocating] = useState(false);
  const limits = zoomLimits(screen);
  const zoomBy = (factor: number) => jumpTo(zoomed(camera, factor, { x: 0, y: 0 }, limits));

  async function recentre() {
    setLocating(true);
    const point = await locate();
    setLocating(false);
    if (point) jumpTo(cameraOn(point, live.get().zoom));
  }

  return (
    <View className="absolute bottom-3 right-3 rounded-lg border border-edge bg-card">
      <IconButton
        repeatable
        icon={Plus}
        label={t("zoomIn")}
        disabled={camera.zoom >= limits.most}
        onPress={() => zoomBy(2)}
      />
      <IconButton
        repeatable
        icon={Minus}
        label={t("zoomOut")}
        disabled={camera.zoom <= limits.least}
        onPress={() => zoomBy(0.5)}
      />
      <IconButton icon={LocateFixed} label={t("locate")} disabled={locating} onPress={() => void recentre()} />
    </View>
  );
});
