import { defineBackgroundTask } from "~/lib/background-task";
import { openSession } from "~/session/session";
import { JOB_NAMES, runnerOf } from ".";

/** Runs every job with the app closed, and resolves to whether all went well. */
export async function runInBackground() {
  const session = await openSession();
  if (!session) return false;
  const { run, failures } = runnerOf(session);
  await run(JOB_NAMES, "background");
  return !Object.values(failures.getState()).includes(true);
}

/** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
export const defineBackgroundJobs = () => defineBackgroundTask(runInBackground);
