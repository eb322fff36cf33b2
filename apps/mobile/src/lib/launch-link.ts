import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { Linking, Platform } from "react-native";

const LOG_LINK = /^allergy-diary:\/+log\/?$/;

// expo-linking's copy outlives Android's activity.
const readLink = async () => (Platform.OS === "android" ? Linking.getInitialURL() : getLinkingURL());

/**
 * The router waits only 150 ms for the link that started the app, and drops one that comes while the diary opens. So
 * the link is read once more in each window, when the screens are there.
 */
export function useLaunchLink(hasScreens: boolean) {
  const isRead = useRef(false);
  useEffect(() => {
    if (!hasScreens || isRead.current) return;
    isRead.current = true;
    void readLink().then((link) => LOG_LINK.test(link ?? "") && router.navigate("/log"));
  }, [hasScreens]);
}
