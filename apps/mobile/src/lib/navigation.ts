import type { Day } from "@allergy-diary/domain";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** A screen that was opened by a link has nothing behind it, so Home takes its place. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Opens a sheet on one of the diary's records. Its key goes after the `#`, which a browser never sends to a server. */
export function openRecord(pathname: `/${string}`, key: string | undefined) {
  router.navigate(key ? `${pathname}#${encodeURIComponent(key)}` : pathname);
}

/** Opens the form for a new entry on a day. */
export const openFormFor = (day: Day) => openRecord("/log", `on:${day}`);

export const dayInFormKey = (key: string | undefined) => key?.match(/^on:(\d{4}-\d\d-\d\d)$/)?.[1];

export const useRecordKey = () => useLocalSearchParams<{ "#"?: string }>()["#"] || undefined;

/** Gives Android's Back to something that is not a route of its own, such as a sheet over a screen or a step. */
export function useAndroidBack(onBack: (() => void) | null) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
