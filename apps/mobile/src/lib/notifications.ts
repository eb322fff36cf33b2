import { createQueue } from "@allergy-diary/data";
import type { Day } from "@allergy-diary/domain";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { BUTTON_TASK } from "./background-task";
import { i18n } from "./i18n";
import { buttonId, isTimedId, reminderDayOf, reminderId, tapOf, timedId } from "./notification-names";
import type { Notice, NoticeTap, NotificationAccess, TimedNotice } from "./notification-types";

const CHANNEL = "diary";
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

const contentOf = ({ title, body, href }: Notice, data?: object) => ({ title, body, data: { ...data, href } });

export async function notifyNow(notice: Notice, identifier?: string) {
  await inOrder(() => submit({ identifier, content: contentOf(notice), trigger: { channelId: CHANNEL } }));
}

const submitAt = (identifier: string, date: Date, notice: Notice) =>
  submit({
    identifier,
    content: contentOf(notice, { at: +date }),
    trigger: { type: Trigger.DATE, date, channelId: CHANNEL },
  });

/** False where it will not be delivered with the app closed. */
export const notifyAt = (identifier: string, date: Date, notice: Notice) =>
  inOrder(() => submitAt(identifier, date, notice));

/** Whether it is still to come or has been delivered. */
export const cancelNotification = (identifier: string) =>
  inOrder(async () => {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.dismissNotificationAsync(identifier);
  });

/** Sets what `notifyAt` has left with Android once more. */
async function rearm({ identifier, content: { title, body, data } }: Notifications.NotificationRequest) {
  const date = new Date(Number(data?.at));
  if (Platform.OS === "android" && date > new Date())
    await submitAt(identifier, date, { title: title ?? "", body: body ?? "", href: String(data?.href) });
}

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

async function setButtons({ kind, buttons }: TimedNotice) {
  const actions = buttons.map((button) => ({
    // Under any other name, Android would also start the task, in a race with the app that the button opens.
    identifier: button.does === "open" ? Notifications.DEFAULT_ACTION_IDENTIFIER : buttonId(button),
    buttonTitle: button.label,
    options: { opensAppToForeground: !button.isQuiet },
  }));
  if (buttons.some(({ isQuiet }) => isQuiet)) await Notifications.registerTaskAsync(BUTTON_TASK);
  await Notifications.setNotificationCategoryAsync(kind, actions);
}

async function scheduleTimed(notice: TimedNotice) {
  const [identifier, trigger] = [timedId(notice), triggerOf(notice)];
  if (!trigger) return Notifications.cancelScheduledNotificationAsync(identifier);
  const content = { ...contentOf(notice, { mark: markOf(notice) }), categoryIdentifier: notice.kind };
  await Notifications.scheduleNotificationAsync({ identifier, trigger, content });
}

/**
 * Makes these the only timed notifications. Unless `afresh`, one that is already right is left alone, since the system
 * may be about to deliver it late. With it, those of `notifyAt` are set again too.
 */
export const setTimedNotices = (notices: readonly TimedNotice[], { afresh }: { afresh: boolean }) =>
  inOrder(async () => {
    const scheduled = await Notifications.getAllScheduledNotificationsAsync();
    const wanted = notices.map(timedId);
    for (const request of scheduled) {
      const { identifier } = request;
      if (!isTimedId(identifier)) await (afresh && rearm(request));
      else if (!wanted.includes(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }

    const marks = afresh ? [] : scheduled.map(({ content }) => content.data?.mark);
    const missing = notices.filter((notice) => !marks.includes(markOf(notice)));
    if (missing.length === 0 || !(await prepare())) return;
    for (const notice of new Map(missing.map((each) => [each.kind, each])).values()) await setButtons(notice);
    for (const notice of missing) await scheduleTimed(notice);
  });

/** The days of the reminders that have been delivered and still show. */
export const shownReminderDays = async () =>
  (await Notifications.getPresentedNotificationsAsync()).flatMap(
    ({ request }) => reminderDayOf(request.identifier) ?? [],
  );

export const withdrawReminder = (day: Day) => Notifications.dismissNotificationAsync(reminderId(day));

/** Reports each tap, starting with the one that launched the app. */
export function onNotificationTap(take: (tap: NoticeTap) => void) {
  function handle(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const tap = tapOf(response);
    // Android leaves a notification in place after a button. One that is answered stays until its day is stored.
    if (tap.kind === "open") void Notifications.dismissNotificationAsync(response.notification.request.identifier);
    take(tap);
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
