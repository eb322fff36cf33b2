import type * as Native from "./notifications";

const shown = new Set<Notification>();
const isSupported = "Notification" in window;

export const requestNotificationPermission = async () =>
  isSupported && (await Notification.requestPermission()) === "granted";

export const notifyNow: typeof Native.notifyNow = async ({ title, body }) => {
  if (isSupported && Notification.permission === "granted") shown.add(new Notification(title, { body }));
};

export async function cancelAllNotifications() {
  shown.forEach((notification) => notification.close());
  shown.clear();
}
