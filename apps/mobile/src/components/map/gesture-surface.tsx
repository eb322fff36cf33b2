import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { isSecondTap, restSpot } from "~/stores/tap-store";
import { type Offset, panned, type Size, zoomed, zoomLimits } from "./camera";
import type { CameraControl } from "./use-camera";
import { useBrowserInput } from "./use-browser-input";

interface GestureSurfaceProps {
  label: string;
  control: CameraControl;
  screen: Size;
  onTap: (at: Offset) => void;
  children: ReactNode;
}

const TAP_SLOP = 8;

export function GestureSurface({ label, control: { live, settle }, screen, onTap, children }: GestureSurfaceProps) {
  const surface = useRef<View>(null);
  const [view, setView] = useState(screen);
  const limits = zoomLimits(screen);
  useBrowserInput(
    surface,
    (factor, focus) => live.set(zoomed(live.get(), factor, focus, limits)),
    () => settle(live.get()),
  );

  // A pinch is also a pan, and the two end apart. The map settles after the last.
  const underWay = useSharedValue(0);
  const start = () => {
    "worklet";
    underWay.set(underWay.get() + 1);
  };
  const end = () => {
    "worklet";
    underWay.set(underWay.get() - 1);
    if (underWay.get() === 0) scheduleOnRN(settle, live.get());
  };

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onStart(start)
    .onChange(({ changeX, changeY }) => live.set(panned(live.get(), { x: changeX, y: changeY })))
    .onEnd(end);
  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .onStart(start)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - view.width / 2, y: focalY - view.height / 2 };
      live.set(zoomed(live.get(), scaleChange, focus, limits));
    })
    .onEnd(end);
  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      const press = { nativeEvent: { pageX: absoluteX, pageY: absoluteY } };
      // On Android a gesture passes through the shield, which has no background.
      if (isSecondTap(press)) return;
      restSpot(press);
      onTap({ x: x - view.width / 2, y: y - view.height / 2 });
    });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View
        ref={surface}
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={({ nativeEvent }) => setView(nativeEvent.layout)}
        style={{ flex: 1 }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
