import { createQueue } from "@allergy-diary/data";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { i18n } from "./i18n";
import type { DailyNotice, Notice, NotificationAccess } from "./notification-types";

const CHANNEL = "diary";
const DAILY = "daily";
const LOG_ACTION = "log";
const { SchedulableTriggerInputTypes: Trigger } = Notifications;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** One change at a time, so that a cancellation is never overtaken by a schedule that began before it. */
const inOrder = createQueue();

async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t("appName"),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export async function notificationAccess(): Promise<NotificationAccess> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted ? "granted" : canAskAgain ? "unasked" : "refused";
}

export async function requestNotificationPermission() {
  // Android 13 shows no prompt until a channel exists.
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Null in a browser, which has no way into its settings, and notifies only while the page is open. */
export const openNotificationSettings: (() => void) | null = () => void Linking.openSettings();

/** False if the system does not allow it. A request replaces any earlier one with its identifier. */
async function submit(request: Notifications.NotificationRequestInput) {
  if ((await notificationAccess()) !== "granted") return false;
  await ensureChannel();
  await Notifications.scheduleNotificationAsync(request);
  return true;
}

const contentOf = ({ title, body, href }: Notice) => ({ title, body, data: { href } });

export async function notifyNow(notice: Notice) {
  await inOrder(() => submit({ content: contentOf(notice), trigger: { channelId: CHANNEL } }));
}

/** False where it will not be delivered with the app closed. */
export const notifyAt = (identifier: string, date: Date, notice: Notice) =>
  inOrder(() =>
    submit({ identifier, content: contentOf(notice), trigger: { type: Trigger.DATE, date, channelId: CHANNEL } }),
  );

export const cancelNotification = (identifier: string) =>
  inOrder(() => Notifications.cancelScheduledNotificationAsync(identifier));

const zoneOffset = () => new Date().getTimezoneOffset();

/** Sets the one daily notification, or with null removes it. */
export async function notifyDaily(notice: DailyNotice | null) {
  if (!notice) return cancelNotification(DAILY);
  const [hour = 0, minute = 0] = notice.time.split(":").map(Number);
  await inOrder(async () => {
    // With the app killed, only an action that opens it is heard.
    await Notifications.setNotificationCategoryAsync(DAILY, [
      { identifier: LOG_ACTION, buttonTitle: notice.logLabel, options: { opensAppToForeground: true } },
    ]);
    await submit({
      identifier: DAILY,
      content: { ...contentOf(notice), categoryIdentifier: DAILY, data: { href: notice.href, zone: zoneOffset() } },
      trigger: { type: Trigger.DAILY, hour, minute, channelId: CHANNEL },
    });
  });
}

/** Android turns the time into a fixed moment, which is the wrong one after a flight. */
export async function isDailySetForThisZone() {
  const scheduled = await Notifications.getAllScheduledNotificationsAsync();
  return scheduled.some(({ identifier, content }) => identifier === DAILY && content.data?.zone === zoneOffset());
}

/** Reports the screen to open for each tap, starting with the one that launched the app. */
export function onNotificationTap(open: (href: string) => void) {
  function handle(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    // Android leaves a notification in place when one of its actions is pressed.
    void Notifications.dismissNotificationAsync(identifier);
    open(response.actionIdentifier === LOG_ACTION ? "/log" : String(content.data?.href ?? "/"));
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

export const cancelAllNotifications = () =>
  inOrder(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  });
