import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack, useAndroidBack } from "~/lib/navigation";
import { isSecondTap, restSpot } from "~/stores/tap-store";
import { TOAST_MARGIN, useToastsHeight } from "~/stores/toast-room-store";
import { Body, type BodyProps } from "./body";
import { IconButton } from "./button";
import { Heading } from "./text";
import { dismissLocalToasts } from "./toast";

interface SheetProps extends BodyProps {
  title: string;
  action?: ReactNode;
  /** Stays below the title while the rest scrolls. */
  pinned?: ReactNode;
  /** As tall as the screen allows, in place of as tall as its content. A sheet that opens the keyboard needs it. */
  full?: boolean;
  /** While a sibling lies over it, a screen reader finds only that one. */
  isCovered?: boolean;
  onClose?: () => void;
}

const HANDLE_HEIGHT = 16;
const TOP_GAP = 8;
// Sized by its content, it would wait to be measured, and could miss its place when the window changes.
const FULL_HEIGHT = { enableDynamicSizing: false, snapPoints: ["100%"] };
export const SLIDE = { duration: 180 };

// The library's own handle and background are announced as sliders.
const Handle = () => (
  <View className="items-center justify-end" style={{ height: HANDLE_HEIGHT }}>
    <View className="mb-1 h-1 w-9 rounded-full bg-edge" />
  </View>
);

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-sheet border-t border-line bg-card" />
);

/** The whole of a route in `(modals)`, or a sibling that follows a `Screen`. */
export function Sheet({ title, action, pinned, full, isCovered, onClose = goBack, ...body }: SheetProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const [available, setAvailable] = useState(useWindowDimensions().height);
  useAndroidBack(onClose);
  useEffect(dismissLocalToasts, []);
  const room = available - top - TOP_GAP - HANDLE_HEIGHT;
  // Toasts stand above a short sheet. A tall one clears room for them, so that they cover nothing of it.
  const [height, setHeight] = useState(0);
  const toastsHeight = useToastsHeight();
  const hasRoomAbove = !full && height + toastsHeight + TOAST_MARGIN <= room;
  return (
    <View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      aria-label={title}
      onAccessibilityEscape={onClose}
      onLayout={({ nativeEvent }) => setAvailable(nativeEvent.layout.height)}
      className="absolute bottom-0 left-0 right-0 top-0"
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={(event) => {
          if (isSecondTap(event)) return;
          restSpot(event);
          onClose();
        }}
        className="flex-1 bg-scrim/70"
      />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        {...(full && { ...FULL_HEIGHT, topInset: top + TOP_GAP })}
        animationConfigs={SLIDE}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={false}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <BottomSheetView
          style={full ? { height: room } : { maxHeight: room }}
          onLayout={full ? undefined : ({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <View className="flex-row items-center gap-1 pl-5 pr-2.5">
            <Heading level={1} variant="lead" className="flex-1">
              {title}
            </Heading>
            {action}
            <IconButton icon={X} tone="soft" label={t("actions.close")} onPress={onClose} />
          </View>
          {pinned ? <View className="px-5 pb-1">{pinned}</View> : null}
          <Body
            surface="card"
            {...(hasRoomAbove ? { toastFloor: height + HANDLE_HEIGHT } : { toastRoom: toastsHeight })}
            {...body}
          />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
