import { router } from "expo-router";

/** A screen that was opened by a link has nothing behind it, so Home takes its place. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
