import { phone, phoneState } from "../support/phone";

const listeners = new Set();

/** Taps a notification, or one of its actions, whether or not the app is running. */
function press({ identifier, content }, actionIdentifier = "expo.modules.notifications.actions.DEFAULT") {
  const response = { actionIdentifier, notification: { request: { identifier, content } } };
  phone.notifications.lastResponse = response;
  listeners.forEach((listener) => listener(response));
}

// `answer` is what the person says to the prompt, which shows only while `canAskAgain`.
phoneState(() => ({
  notifications: {
    granted: true,
    canAskAgain: false,
    answer: true,
    shown: [],
    scheduled: new Map(),
    categories: new Map(),
    lastResponse: null,
    press,
  },
}));

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { CALENDAR: "calendar", DAILY: "daily", DATE: "date" };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => undefined;
export const setNotificationCategoryAsync = async (id, actions) => void phone.notifications.categories.set(id, actions);

export async function getPermissionsAsync() {
  const { granted, canAskAgain } = phone.notifications;
  return { granted, canAskAgain };
}

export function requestPermissionsAsync() {
  const { canAskAgain, answer } = phone.notifications;
  if (canAskAgain) Object.assign(phone.notifications, { granted: answer, canAskAgain: false });
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  const { shown, scheduled } = phone.notifications;
  if (request.trigger?.type) scheduled.set(request.identifier ?? String(scheduled.size), request);
  else shown.push(request.content);
}

export const getAllScheduledNotificationsAsync = async () => [...phone.notifications.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.notifications.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.notifications.scheduled.clear();
export const dismissNotificationAsync = async () => undefined;
export const dismissAllNotificationsAsync = async () => void (phone.notifications.shown = []);

export const getLastNotificationResponse = () => phone.notifications.lastResponse;
export const clearLastNotificationResponse = () => void (phone.notifications.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
