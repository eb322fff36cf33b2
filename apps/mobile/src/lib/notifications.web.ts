import { newId } from "@allergy-diary/data";
import { localDay } from "@allergy-diary/domain";
import { useClockStore } from "~/stores/clock-store";
import { reminderDayOf, reminderId, timedId } from "./notification-names";
import type { Notice, NoticeTap } from "./notification-types";
import type * as Native from "./notifications";

const ACCESS = { granted: "granted", default: "unasked", denied: "refused" } as const;

const isSupported = "Notification" in window;
const shown = new Map<string, Notification>();
let takeTap: ((tap: NoticeTap) => void) | undefined;
let stopTimed: (() => void) | undefined;

export const notificationAccess: typeof Native.notificationAccess = async () =>
  isSupported ? ACCESS[Notification.permission] : "unsupported";

export const requestNotificationPermission = async () =>
  isSupported && (await Notification.requestPermission()) === "granted";

export const openNotificationSettings = null;

/** A page's notification has no buttons. */
export async function notifyNow({ title, body, href }: Notice, identifier = newId()) {
  if ((await notificationAccess()) !== "granted") return;
  const notification = new Notification(title, { body });
  notification.onclick = () => {
    window.focus();
    notification.close();
    takeTap?.({ kind: "open", href, reminderDay: reminderDayOf(identifier) });
  };
  shown.set(identifier, notification);
}

// A page that is closed runs nothing.
export const notifyAt: typeof Native.notifyAt = async () => false;

export async function cancelNotification(identifier: string) {
  shown.get(identifier)?.close();
  shown.delete(identifier);
}

/** Follows the app's clock for as long as the page is open. */
export const setTimedNotices: typeof Native.setTimedNotices = async (notices) => {
  stopTimed?.();
  stopTimed = useClockStore.subscribe(({ now }, { now: before }) => {
    const today = localDay(now);
    for (const notice of notices) {
      const due = new Date(`${today}T${notice.time}`);
      if ((notice.day ?? today) !== today || before >= due || due > now) continue;
      // Chrome on Android allows notifications only from a service worker.
      notifyNow(notice, timedId(notice)).catch(() => undefined);
    }
  });
};

export const shownReminderDays = async () => [...shown.keys()].flatMap((identifier) => reminderDayOf(identifier) ?? []);

export const withdrawReminder: typeof Native.withdrawReminder = (day) => cancelNotification(reminderId(day));

export const onNotificationTap: typeof Native.onNotificationTap = (take) => {
  takeTap = take;
  return () => void (takeTap = undefined);
};

export async function cancelAllNotifications() {
  stopTimed?.();
  shown.forEach((notification) => notification.close());
  shown.clear();
}
