import type { Point } from "@allergy-diary/domain";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { type Camera, cameraOn, keyOf } from "./camera";

/** `live` follows a gesture without rendering; `camera` catches up when it ends, and is what gets drawn and fetched. */
export function useCamera({ lat, lon }: Point) {
  const [camera, settle] = useState(() => cameraOn({ lat, lon }));
  const live = useSharedValue(camera);
  const jumpTo = useCallback(
    (next: Camera) => {
      live.set(next);
      settle(next);
    },
    [live],
  );

  // The map opens on home at once, and goes to the phone's location when that comes, unless the person has moved it.
  const opening = useRef(camera);
  useEffect(() => {
    const next = cameraOn({ lat, lon });
    if (keyOf(live.get()) === keyOf(opening.current) && keyOf(next) !== keyOf(opening.current)) jumpTo(next);
  }, [lat, lon, live, jumpTo]);

  return useMemo(() => ({ camera, live, settle, jumpTo }), [camera, live, jumpTo]);
}

export type CameraControl = ReturnType<typeof useCamera>;
