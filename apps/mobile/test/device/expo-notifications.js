import { AppState, Platform } from "react-native";
import { phone, phoneState, processState } from "../support/phone";
import { definedTasks } from "./expo-task-manager";

export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";
const IOS_KEEPS = 64;
const listeners = new Set();

/** The moment of a notification that is scheduled for one day has come. */
function deliver(identifier) {
  const { scheduled, presented } = phone.notifications;
  presented.set(identifier, { request: scheduled.get(identifier), date: Date.now() });
  scheduled.delete(identifier);
}

/** A task is handed the native form, in which `data` is still a string. */
function runTasks({ notification: { request, date }, actionIdentifier }) {
  const { data, ...content } = request.content;
  const notification = { date, request: { ...request, content: { ...content, dataString: JSON.stringify(data) } } };
  const run = (name) => definedTasks.get(name)({ data: { actionIdentifier, notification } });
  return Promise.all([...phone.notifications.tasks].map(run));
}

/** Taps a notification, or one of its actions, whether or not the app is running. Resolves once its tasks have run. */
async function press(request, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
  const { categories, presented } = phone.notifications;
  const action = categories.get(request.content.categoryIdentifier)?.find((one) => one.identifier === actionIdentifier);
  const response = {
    actionIdentifier,
    notification: presented.get(request.identifier) ?? { request, date: Date.now() },
  };
  if (Platform.OS === "ios" || !action) presented.delete(request.identifier);
  // iOS starts no JavaScript for a button that leaves an ended app closed.
  if (Platform.OS === "ios" && action?.options.opensAppToForeground === false && listeners.size === 0) return;

  const isOnScreen = listeners.size > 0 && AppState.currentState === "active";
  const tasks =
    Platform.OS === "android" && actionIdentifier !== DEFAULT_ACTION_IDENTIFIER && !isOnScreen && runTasks(response);
  phone.notifications.lastResponse = response;
  listeners.forEach((listener) => listener(response));
  await tasks;
}

// `answer` is what the person says to the prompt, which shows only while `canAskAgain`.
phoneState(() => ({
  notifications: {
    granted: true,
    canAskAgain: false,
    answer: true,
    shown: [],
    scheduled: new Map(),
    presented: new Map(),
    categories: new Map(),
    tasks: new Set(),
    lastResponse: null,
    deliver,
    press,
  },
}));
processState(() => (phone.notifications.lastResponse = null));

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
  else shown.push({ ...request.content, identifier: request.identifier });
  if (Platform.OS === "ios" && scheduled.size > IOS_KEEPS) throw new Error("iOS would drop one without a word");
}

export const getAllScheduledNotificationsAsync = async () => [...phone.notifications.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.notifications.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => phone.notifications.scheduled.clear();
export const getPresentedNotificationsAsync = async () => [...phone.notifications.presented.values()];
export const registerTaskAsync = async (name) => void phone.notifications.tasks.add(name);

export async function dismissNotificationAsync(id) {
  phone.notifications.shown = phone.notifications.shown.filter(({ identifier }) => identifier !== id);
  phone.notifications.presented.delete(id);
}

export async function dismissAllNotificationsAsync() {
  phone.notifications.shown = [];
  phone.notifications.presented.clear();
}

export const getLastNotificationResponse = () => phone.notifications.lastResponse;
export const clearLastNotificationResponse = () => void (phone.notifications.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
