import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "timed-jobs";
const MINUTES_APART = 60;

/** `work` resolves to whether all went well. */
export function defineBackgroundTask(work: () => Promise<boolean>) {
  defineTask(TASK, async () => ((await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
}

export const requestBackgroundRuns = () => registerTaskAsync(TASK, { minimumInterval: MINUTES_APART });
