import { setItems } from "expo-quick-actions";
import { useQuickActionRouting } from "expo-quick-actions/router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

/** A long press on the app's icon offers "Log now". */
export function useLogShortcut() {
  const { t } = useTranslation("log");
  useQuickActionRouting();
  useEffect(() => {
    void setItems([
      { id: "log", title: t("quick.logNow"), icon: Platform.select({ ios: "compose" }), params: { href: "/log" } },
    ]);
  }, [t]);
}
