import { Stack } from "expo-router";
import { useEffect } from "react";
import { AppLock } from "~/components/privacy/app-lock";
import { useJobs } from "~/hooks/use-jobs";
import { useProfileIfAny } from "~/hooks/use-profile";
import { i18n } from "~/lib/i18n";
import { useLogShortcut } from "~/lib/quick-actions";
import { palette } from "~/styles/tokens";
import { useNoticeTaps } from "./use-notice-taps";
import { useWarmLibraries } from "./use-warm-libraries";

const PAGE = { headerShown: false, contentStyle: { backgroundColor: palette.page } };
const OVERLAY = {
  headerShown: false,
  presentation: "containedTransparentModal",
  animation: "none",
  contentStyle: { backgroundColor: "transparent" },
} as const;

/** The one guard: without a profile only onboarding can be reached, and with one only the diary. */
export function RootStack() {
  const language = useProfileIfAny()?.language;
  const isOnboarded = language !== undefined;
  useEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [language]);

  return (
    <AppLock>
      <Stack screenOptions={PAGE}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(main)" />
          <Stack.Screen name="(modals)" options={OVERLAY} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
      </Stack>
    </AppLock>
  );
}

export const OnboardingStack = () => <Stack screenOptions={PAGE} />;

export function MainStack() {
  useLogShortcut();
  useJobs();
  useNoticeTaps();
  useWarmLibraries();
  return <Stack screenOptions={PAGE} />;
}

export const ModalStack = () => <Stack screenOptions={OVERLAY} />;
