import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { DatabaseContext } from "~/hooks/use-database";
import { SessionContext } from "~/hooks/use-jobs";
import { FONT_ASSETS } from "~/lib/fonts";
import { useLaunchLink } from "~/lib/launch-link";
import { openSession } from "~/session/session";
import { useSessionStore } from "~/stores/session-store";
import { OpenFailureScreen } from "./open-failure-screen";

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the diary is open, or shows why it is not. */
export function DiaryGate({ children }: { children: ReactNode }) {
  const { session, failure } = useSessionStore();
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSettled = (fontsLoaded || fontError !== null) && (session !== null || failure !== null);

  useEffect(() => void openSession(), []);
  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);
  useLaunchLink(isSettled && session !== null);

  if (!isSettled) return null;
  if (!session) return failure && <OpenFailureScreen failure={failure} />;
  return (
    <QueryClientProvider client={session.queryClient}>
      <SessionContext value={session}>
        <DatabaseContext value={session.db}>{children}</DatabaseContext>
      </SessionContext>
    </QueryClientProvider>
  );
}
