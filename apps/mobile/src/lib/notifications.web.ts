import { localDay } from "@allergy-diary/domain";
import { useClockStore } from "~/stores/clock-store";
import type { Notice } from "./notification-types";
import type * as Native from "./notifications";

const ACCESS = { granted: "granted", default: "unasked", denied: "refused" } as const;

const isSupported = "Notification" in window;
const shown = new Set<Notification>();
let openScreen: ((href: string) => void) | undefined;
let stopTimed: (() => void) | undefined;

export const notificationAccess: typeof Native.notificationAccess = async () =>
  isSupported ? ACCESS[Notification.permission] : "unsupported";

export const requestNotificationPermission = async () =>
  isSupported && (await Notification.requestPermission()) === "granted";

export const openNotificationSettings = null;

export async function notifyNow({ title, body, href }: Notice) {
  if ((await notificationAccess()) !== "granted") return;
  const notification = new Notification(title, { body });
  notification.onclick = () => {
    window.focus();
    notification.close();
    openScreen?.(href);
  };
  shown.add(notification);
}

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
      // Chrome on Android allows notifications only from a service worker.
      if ((notice.day ?? today) === today && before < due && due <= now) notifyNow(notice).catch(() => undefined);
    }
  });
};

export const onNotificationTap: typeof Native.onNotificationTap = (open) => {
  openScreen = open;
  return () => void (openScreen = undefined);
};

export async function cancelAllNotifications() {
  stopTimed?.();
  shown.forEach((notification) => notification.close());
  shown.clear();
}
