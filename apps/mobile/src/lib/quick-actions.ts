import { clearInitialURL } from "expo-linking";
import { setItems } from "expo-quick-actions";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Platform } from "react-native";

/** A long press on the app's icon offers "Log now". plugins/with-shortcut-as-link.ts makes it a link to the form. */
export function useLogShortcut() {
  const { t } = useTranslation("log");
  useEffect(() => {
    // iOS keeps the last link, and the router would follow it again in the next scene.
    const subscription = AppState.addEventListener("change", (state) => state === "background" && clearInitialURL());
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    void setItems([{ id: "log", title: t("quick.logNow"), icon: Platform.select({ ios: "compose" }) }]);
  }, [t]);
}

export const removeLogShortcut = () => setItems([]);
