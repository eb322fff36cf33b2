import { createQueue } from "@allergy-diary/data";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { i18n } from "./i18n";
import type { Notice, NotificationAccess, TimedNotice } from "./notification-types";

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

/** False if the system does not allow notifications. */
async function prepare() {
  const isAllowed = (await notificationAccess()) === "granted";
  if (isAllowed) await ensureChannel();
  return isAllowed;
}

/** A request replaces any earlier one with its identifier. */
async function submit(request: Notifications.NotificationRequestInput) {
  const isAllowed = await prepare();
  if (isAllowed) await Notifications.scheduleNotificationAsync(request);
  return isAllowed;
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

const idOf = ({ day }: TimedNotice) => (day ? `${DAILY}-${day}` : DAILY);

/** Android turns a time into a fixed moment, which is the wrong one after a flight. So the zone is part of the mark. */
const markOf = (notice: TimedNotice) => JSON.stringify([notice, new Date().getTimezoneOffset()]);

/** Null once its moment has passed. */
function triggerOf({ time, day }: TimedNotice): Notifications.NotificationTriggerInput {
  const [hour = 0, minute = 0] = time.split(":").map(Number);
  if (!day) return { type: Trigger.DAILY, hour, minute, channelId: CHANNEL };
  const date = new Date(`${day}T${time}:00`);
  if (date <= new Date()) return null;
  if (Platform.OS === "android") return { type: Trigger.DATE, date, channelId: CHANNEL };
  // Without a zone, iOS reads these on whatever clock the phone then has.
  const [year, month, dayOfMonth] = day.split("-").map(Number);
  return { type: Trigger.CALENDAR, year, month, day: dayOfMonth, hour, minute };
}

async function scheduleTimed(notice: TimedNotice) {
  const [identifier, trigger] = [idOf(notice), triggerOf(notice)];
  if (!trigger) return Notifications.cancelScheduledNotificationAsync(identifier);
  const content = { ...contentOf(notice), data: { href: notice.href, mark: markOf(notice) } };
  // With the app killed, only an action that opens it is heard.
  if (notice.logLabel)
    await Notifications.setNotificationCategoryAsync(DAILY, [
      { identifier: LOG_ACTION, buttonTitle: notice.logLabel, options: { opensAppToForeground: true } },
    ]);
  await Notifications.scheduleNotificationAsync({
    identifier,
    trigger,
    content: notice.logLabel ? { ...content, categoryIdentifier: DAILY } : content,
  });
}

/**
 * Makes these the only timed notifications. Unless `afresh`, one that is already right is left alone, since the system
 * may be about to deliver it late.
 */
export const setTimedNotices = (notices: readonly TimedNotice[], { afresh }: { afresh: boolean }) =>
  inOrder(async () => {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    for (const { identifier } of scheduled)
      if (identifier.startsWith(DAILY) && !notices.some((notice) => idOf(notice) === identifier))
        await Notifications.cancelScheduledNotificationAsync(identifier);

    const marks = afresh ? [] : scheduled.map(({ content }) => content.data?.mark);
    const missing = notices.filter((notice) => !marks.includes(markOf(notice)));
    if (missing.length === 0 || !(await prepare())) return;
    for (const notice of missing) await scheduleTimed(notice);
  });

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
