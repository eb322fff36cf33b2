import Lock from "lucide-react-native/icons/lock";
import { Fragment, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { EmptyView } from "~/components/ui/states";
import { Heading } from "~/components/ui/text";
import { dismissToasts } from "~/components/ui/toast";
import { useAppLock } from "~/hooks/use-app-lock";

// On iOS this also lies over what the system presents, such as a share sheet with its preview.
const Overlay = Platform.OS === "ios" ? FullWindowOverlay : Fragment;

function Cover({ children }: { children?: ReactNode }) {
  return (
    <Overlay>
      <View testID="cover" className="absolute bottom-0 left-0 right-0 top-0 bg-page px-5">
        {children}
      </View>
    </Overlay>
  );
}

function LockedView({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation(["privacy", "common"]);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    Keyboard.dismiss();
    dismissToasts();
    // Android's Back would otherwise work on the screens underneath.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return (
    <View role="main" className="flex-1" style={{ paddingTop: top }}>
      <Heading level={1} variant="heading" className="py-3.5">
        {t("common:appName")}
      </Heading>
      <EmptyView icon={Lock} title={t("lock.locked")} action={{ label: t("lock.unlock"), onPress: onUnlock }} />
    </View>
  );
}

function AwayView() {
  const { t } = useTranslation();
  return <EmptyView icon={Lock} title={t("appName")} />;
}

/** The screens stay mounted under the cover, so that a half-written entry is still there after unlocking. */
export function AppLock({ children }: { children: ReactNode }) {
  const { isLocked, isUndecided, isAway, unlock } = useAppLock();
  const isHidden = isLocked || isUndecided;
  // With the lock on or off, iOS's app switcher pictures the cover. Android's gets no picture at all.
  const isPictured = isAway && Platform.OS === "ios";
  return (
    <>
      <View collapsable={false} aria-hidden={isHidden} className="flex-1">
        {children}
      </View>
      {(isHidden || isPictured) && (
        <Cover>{isLocked ? <LockedView onUnlock={unlock} /> : isPictured && <AwayView />}</Cover>
      )}
    </>
  );
}
