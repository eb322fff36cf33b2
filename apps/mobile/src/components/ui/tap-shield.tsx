import { View } from "react-native";
import { create } from "zustand";

interface Spot {
  pageX: number;
  pageY: number;
}

/** A press by keyboard or screen reader has no spot. */
type Press = { nativeEvent: Partial<Spot> } | undefined;

// A gap of 800 ms, and the time that the finger is down.
const SHIELD_MS = 950;
const REACH = 24;

const useShieldStore = create<{ spot: Spot | null }>(() => ({ spot: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Call it for a tap that may change what lies under the finger. For a moment, nothing at that spot takes another. */
export function shieldSpot(press: Press) {
  const { pageX, pageY } = press?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  useShieldStore.setState({ spot: { pageX, pageY } });
  clearTimeout(timer);
  timer = setTimeout(() => useShieldStore.setState({ spot: null }), SHIELD_MS);
}

/** A busy phone can take the second touch before it has drawn the shield. */
export function isSecondTap(press: Press) {
  const { spot } = useShieldStore.getState();
  const { pageX, pageY } = press?.nativeEvent ?? {};
  if (!spot || !pageX || !pageY) return false;
  // Clear of the shield's edge, so that a tap just outside it is never taken for one inside.
  return Math.max(Math.abs(pageX - spot.pageX), Math.abs(pageY - spot.pageY)) < REACH - 1;
}

/** A fingertip's worth of glass over the last tap. It also covers text fields, the map and the system's pickers. */
export function TapShield() {
  const { spot } = useShieldStore();
  return (
    spot && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        className="absolute web:fixed web:touch-manipulation web:select-none"
        style={{ left: spot.pageX - REACH, top: spot.pageY - REACH, width: 2 * REACH, height: 2 * REACH }}
      />
    )
  );
}
