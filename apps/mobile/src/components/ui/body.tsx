import clsx from "clsx";
import { useFocusEffect } from "expo-router";
import { type ComponentProps, type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFooterStore } from "~/stores/footer-store";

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

/** What lies below the title of a screen or a sheet. */
export function Body({
  children,
  footer,
  scroll = true,
  dense,
  scrollRef,
  refreshControl,
  surface,
}: BodyProps & { surface: "page" | "card" }) {
  const { bottom } = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useFocusEffect(useCallback(() => useFooterStore.setState({ height: footerHeight }), [footerHeight]));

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
