import { phone, phoneState } from "../support/phone";

phoneState(() => ({ notifications: { granted: true, shown: [], scheduled: new Map() } }));

export const AndroidImportance = { DEFAULT: 5 };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => undefined;
export const getPermissionsAsync = async () => ({ granted: phone.notifications.granted });
export const requestPermissionsAsync = getPermissionsAsync;

export async function scheduleNotificationAsync(request) {
  const { shown, scheduled } = phone.notifications;
  if (request.trigger?.type) scheduled.set(request.identifier ?? String(scheduled.size), request);
  else shown.push(request.content);
}

export const cancelAllScheduledNotificationsAsync = async () => phone.notifications.scheduled.clear();
export const dismissAllNotificationsAsync = async () => void (phone.notifications.shown = []);
