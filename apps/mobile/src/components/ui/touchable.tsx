import clsx from "clsx";
import { createContext, useContext, useState } from "react";
import { Animated, Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { haptics } from "~/lib/haptics";
import { noteTouch } from "~/lib/touches";
import { isSecondTap, restSpot } from "~/stores/tap-store";
import { PRESS_SPRING } from "~/styles/tokens";
import { WriteShield } from "./tap-shield";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Takes an equal share of its row. */
  fill?: boolean;
  /** Takes taps in quick succession, as a zoom button must. Checkboxes, radios and switches do by default. */
  repeatable?: boolean;
  /** A tap on it writes, shares or deletes, so it waits longer for a double tap to end. Switches do by default. */
  writes?: boolean;
}

/** True inside a row that is being swiped: a mouse that is released there would also click it. */
export const DragContext = createContext(false);

/** React Native's own animations cost next to nothing until they run, which counts with dozens of controls a screen. */
function createPressSpring(isMotionReduced: boolean) {
  const pressed = new Animated.Value(0);
  const towards = (end: number) => pressed.interpolate({ inputRange: [0, 1], outputRange: [1, end] });
  return {
    style: { opacity: towards(0.75), transform: isMotionReduced ? [] : [{ scale: towards(0.97) }] },
    to: (toValue: number) =>
      Animated.spring(pressed, { ...PRESS_SPRING, toValue, useNativeDriver: Platform.OS !== "web" }).start(),
  };
}

/** Every control is built on this: a 44 px target, a short spring and a haptic. */
export function Touchable({
  onPress,
  fill,
  className,
  role = "button",
  repeatable = role !== "button" && role !== "link",
  writes = role === "switch",
  disabled,
  ...props
}: TouchableProps) {
  const isDragged = useContext(DragContext);
  const isMotionReduced = useReducedMotion();
  const [spring] = useState(() => createPressSpring(isMotionReduced));
  return (
    <Animated.View style={[fill ? { flex: 1 } : { maxWidth: "100%" }, spring.style]}>
      <Pressable
        {...props}
        role={role}
        disabled={disabled}
        className={clsx("min-h-11 min-w-11 grow", disabled ? "opacity-40" : "opacity-100", className)}
        onPressIn={() => {
          noteTouch();
          spring.to(1);
        }}
        onPressOut={() => spring.to(0)}
        onPress={(event) => {
          if (isDragged || isSecondTap(event, writes)) return;
          if (!repeatable) restSpot(event);
          noteTouch();
          haptics.tap();
          onPress();
        }}
      />
      {writes && <WriteShield />}
    </Animated.View>
  );
}
