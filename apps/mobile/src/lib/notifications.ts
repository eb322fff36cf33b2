import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "./i18n";

const CHANNEL = "diary";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t("appName"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function requestNotificationPermission() {
  // Android 13 shows no prompt until a channel exists.
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** `href` is the screen that a tap opens. The words must hold no health data. */
export async function notifyNow({ title, body, href }: { title: string; body: string; href: string }) {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { href } },
    trigger: { channelId: CHANNEL },
  });
}

export async function cancelAllNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}
