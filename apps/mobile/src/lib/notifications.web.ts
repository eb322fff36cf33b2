import { type Day, localDay } from "@allergy-diary/domain";
import { useClockStore } from "~/stores/clock-store";
import type { Notice, NoticeTap } from "./notification-types";
import type * as Native from "./notifications";

const ACCESS = { granted: "granted", default: "unasked", denied: "refused" } as const;

const isSupported = "Notification" in window;
/** Each with its day, if it is a reminder. */
const shown = new Map<Notification, Day | undefined>();
let takeTap: ((tap: NoticeTap) => void) | undefined;
let stopTimed: (() => void) | undefined;

export const notificationAccess: typeof Native.notificationAccess = async () =>
  isSupported ? ACCESS[Notification.permission] : "unsupported";

export const requestNotificationPermission = async () =>
  isSupported && (await Notification.requestPermission()) === "granted";

export const openNotificationSettings = null;

/** A page's notification has no buttons. */
async function show({ title, body, href }: Notice, reminderDay?: Day) {
  if ((await notificationAccess()) !== "granted") return;
  const notification = new Notification(title, { body });
  notification.onclick = () => {
    window.focus();
    notification.close();
    takeTap?.({ kind: "open", href, reminderDay });
  };
  shown.set(notification, reminderDay);
}

export const notifyNow: typeof Native.notifyNow = (notice) => show(notice);

// A page that is closed runs nothing.
export const notifyAt: typeof Native.notifyAt = async () => false;
export const cancelNotification: typeof Native.cancelNotification = async () => undefined;

/** Follows the app's clock for as long as the page is open. */
export const setTimedNotices: typeof Native.setTimedNotices = async (notices) => {
  stopTimed?.();
  stopTimed = useClockStore.subscribe(({ now }, { now: before }) => {
    const today = localDay(now);
    for (const notice of notices) {
      const due = new Date(`${today}T${notice.time}`);
      if ((notice.day ?? today) !== today || before >= due || due > now) continue;
      // Chrome on Android allows notifications only from a service worker.
      show(notice, notice.kind === "reminder" ? today : undefined).catch(() => undefined);
    }
  });
};

export const shownReminderDays = async () => [...shown.values()].flatMap((day) => day ?? []);

export const withdrawReminder: typeof Native.withdrawReminder = async (day) => {
  for (const [notification, itsDay] of shown) {
    if (itsDay !== day) continue;
    notification.close();
    shown.delete(notification);
  }
};

export const onNotificationTap: typeof Native.onNotificationTap = (take) => {
  takeTap = take;
  return () => void (takeTap = undefined);
};

export async function cancelAllNotifications() {
  stopTimed?.();
  shown.forEach((_, notification) => notification.close());
  shown.clear();
}
