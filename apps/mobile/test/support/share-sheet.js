import { Platform, Share } from "react-native";
import { showShareSheet } from "../device/expo-sharing";
import { phone } from "./phone";

/** Only iOS takes a file, and says what became of it. It never answers if an activity is chosen and then cancelled. */
Share.share = async ({ url }) => {
  if (Platform.OS === "android") return { action: Share.sharedAction };
  if (phone.shareAnswer === "abandon") return new Promise(() => {});
  return { action: showShareSheet(url) ? Share.sharedAction : Share.dismissedAction };
};
