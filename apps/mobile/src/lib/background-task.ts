import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { runTimedJobs } from "./timed-jobs";

const TASK = "timed-jobs";
const MINUTES_APART = 60;

/** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
export function defineBackgroundTask() {
  defineTask(TASK, async () => ((await runTimedJobs()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
}

export const requestBackgroundRuns = () => registerTaskAsync(TASK, { minimumInterval: MINUTES_APART });
