import { useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { REACH, type Spot, useTapStore } from "~/stores/tap-store";

const takeTouch = () => true;
const squareAt = (x: number, y: number) => ({ left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH });

/** A fingertip's worth of glass over a resting spot. It also covers text fields, the map and the system's pickers. */
export function TapShield() {
  const spot = useTapStore(({ spot, isResting }) => (isResting ? spot : null));
  return (
    spot && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={takeTouch}
        className="absolute web:fixed web:touch-manipulation web:select-none"
        style={squareAt(spot.pageX, spot.pageY)}
      />
    )
  );
}

/** The part of the glass that lies on one control, which may still be sliding in. */
function Patch({ spot: { pageX, pageY } }: { spot: Spot }) {
  const frame = useRef<View>(null);
  const [at, setAt] = useState<{ x: number; y: number }>();
  useLayoutEffect(() => {
    let next = 0;
    function follow() {
      frame.current?.measureInWindow((left, top) => {
        const [x, y] = [pageX - left, pageY - top];
        setAt((last) => (last?.x === x && last.y === y ? last : { x, y }));
      });
      next = requestAnimationFrame(follow);
    }
    follow();
    return () => cancelAnimationFrame(next);
  }, [pageX, pageY]);
  return (
    <View
      ref={frame}
      aria-hidden
      collapsable={false}
      pointerEvents="box-none"
      className="absolute bottom-0 left-0 right-0 top-0 overflow-hidden"
    >
      <View
        collapsable={false}
        onStartShouldSetResponder={takeTouch}
        className="absolute web:touch-manipulation web:select-none"
        style={at ? squareAt(at.x, at.y) : StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Lies on a control that writes, shares or deletes, and keeps the glass there for the longer rest. */
export function WriteShield() {
  const spot = useTapStore(({ spot, isResting, hasScreenChanged }) => (hasScreenChanged && !isResting ? spot : null));
  return spot && <Patch spot={spot} />;
}
