import clsx from "clsx";
import { createContext, useContext } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { haptics } from "~/lib/haptics";
import { noteTouch } from "~/lib/touches";
import { PRESS_SPRING } from "~/styles/tokens";
import { isSecondTap, shieldSpot } from "./tap-shield";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Takes an equal share of its row. */
  fill?: boolean;
  /** Takes taps in quick succession, as a zoom button must. Checkboxes, radios and switches do by default. */
  repeatable?: boolean;
}

/** True inside a row that is being swiped: a mouse that is released there would also click it. */
export const DragContext = createContext(false);

/** Every control is built on this: a 44 px target, a short spring and a haptic. Reanimated respects reduced motion. */
export function Touchable({
  onPress,
  fill,
  className,
  role = "button",
  repeatable = role !== "button" && role !== "link",
  disabled,
  ...props
}: TouchableProps) {
  const isDragged = useContext(DragContext);
  const pressed = useSharedValue(0);
  const spring = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressed.value,
    transform: [{ scale: 1 - 0.03 * pressed.value }],
  }));
  return (
    <Animated.View style={[fill ? { flex: 1 } : { maxWidth: "100%" }, spring]}>
      <Pressable
        {...props}
        role={role}
        disabled={disabled}
        className={clsx("min-h-11 min-w-11 grow", disabled ? "opacity-40" : "opacity-100", className)}
        onPressIn={() => {
          noteTouch();
          pressed.set(withSpring(1, PRESS_SPRING));
        }}
        onPressOut={() => pressed.set(withSpring(0, PRESS_SPRING))}
        onPress={(event) => {
          if (isDragged || isSecondTap(event)) return;
          if (!repeatable) shieldSpot(event);
          noteTouch();
          haptics.tap();
          onPress();
        }}
      />
    </Animated.View>
  );
}
