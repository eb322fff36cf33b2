import { focusManager, onlineManager } from "@tanstack/react-query";
import { DarkTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { DiaryGate } from "~/components/shell/diary-gate";
import { TapShield } from "~/components/ui/tap-shield";
import { ToastHost } from "~/components/ui/toast";
import { watchConnection } from "~/lib/connectivity";
import { clearSharedFiles } from "~/lib/files";
import { i18n } from "~/lib/i18n";
import { declareLanguage } from "~/lib/page-language";
import { startClock } from "~/stores/clock-store";
import { palette } from "~/styles/tokens";

// Transparent, so that a sheet's route lets the screen behind it show.
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: "transparent" } };

onlineManager.setEventListener(watchConnection);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => subscription.remove();
});

export function Providers({ children }: { children: ReactNode }) {
  const { t } = useTranslation("common", { i18n });
  useEffect(() => declareLanguage(i18n.language, t("appName")), [t]);
  useEffect(startClock, []);
  useEffect(clearSharedFiles, []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <DiaryGate>{children}</DiaryGate>
          <ToastHost />
          <TapShield />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
