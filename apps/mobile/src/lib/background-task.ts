import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import type { NotificationTaskPayload } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { tapOf } from "./notification-names";
import type { NoticeTap } from "./notification-types";

const TASK = "timed-jobs";
export const BUTTON_TASK = "notification-buttons";
const MINUTES_APART = 60;

/** `work` resolves to whether all went well. */
export function defineBackgroundTask(work: () => Promise<boolean>) {
  defineTask(TASK, async () => ((await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
}

/** Android runs it for a notification's button while the app is not on screen, and starts the app for it if need be. */
export function defineButtonTask(take: (tap: NoticeTap) => Promise<void>) {
  defineTask<NotificationTaskPayload>(BUTTON_TASK, async ({ data }) => {
    if ("actionIdentifier" in data) await take(tapOf(data));
  });
}

export const requestBackgroundRuns = () => registerTaskAsync(TASK, { minimumInterval: MINUTES_APART });
