import clsx from "clsx";
import { useFocusEffect } from "expo-router";
import { type ComponentProps, type ReactNode, useCallback, useEffect, useId, useRef, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { noteScreenChange } from "~/stores/tap-store";
import { noteHeight } from "~/stores/toast-room-store";

export interface BodyProps {
  children: ReactNode;
  /** Stays at the bottom, in thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a list or the map; it then gets no gutters. */
  scroll?: boolean;
  /** For a form that must fit the screen: its parts stand close together. */
  dense?: boolean;
  scrollRef?: ComponentProps<typeof KeyboardAwareScrollView>["ref"];
  refreshControl?: ComponentProps<typeof KeyboardAwareScrollView>["refreshControl"];
}

const SPACING = { page: "gap-6 pb-6 pt-2", card: "gap-3 pb-3 pt-2", dense: "gap-1.5 pb-1 pt-1" };

interface SurfaceProps {
  surface: "page" | "card";
  /** Room that is kept clear for toasts, above the footer. */
  toastRoom?: number;
  /** The height that toasts stay above, where that is not the footer's. */
  toastFloor?: number;
}

/** Tells the tap guard when this screen or sheet comes and goes, and the toasts where to stand while it is on top. */
function useLayer(toastFloor: number) {
  const id = useId();
  const layer = useRef({ toastFloor, isFocused: false });
  useFocusEffect(
    useCallback(() => {
      function setFocused(isFocused: boolean) {
        layer.current.isFocused = isFocused;
        noteScreenChange();
        noteHeight("floors", id, isFocused ? layer.current.toastFloor : null);
      }
      setFocused(true);
      return () => setFocused(false);
    }, [id]),
  );
  useEffect(() => {
    layer.current.toastFloor = toastFloor;
    if (layer.current.isFocused) noteHeight("floors", id, toastFloor);
  }, [id, toastFloor]);
}

/** What lies below the title of a screen or a sheet. */
export function Body({
  children,
  footer,
  scroll = true,
  dense,
  scrollRef,
  refreshControl,
  surface,
  toastRoom = 0,
  toastFloor,
}: BodyProps & SurfaceProps) {
  const { bottom } = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useLayer(toastFloor ?? footerHeight);

  return (
    <>
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          bottomOffset={footerHeight + 12}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottom }}
        >
          <View className={clsx("grow px-5", SPACING[dense ? "dense" : surface])}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {toastRoom > 0 && <View style={{ height: toastRoom + (footer ? 0 : bottom) }} />}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
            className={clsx("gap-2 border-t border-line px-5 pt-3", surface === "page" ? "bg-page" : "bg-card")}
            style={{ paddingBottom: Math.max(bottom, 12) }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
