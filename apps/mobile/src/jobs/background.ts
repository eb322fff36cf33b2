import { answerReminder } from "@allergy-diary/data/reminders";
import { defineBackgroundTask, defineButtonTask } from "~/lib/background-task";
import { noteFailure } from "~/lib/failure-log";
import type { NoticeTap } from "~/lib/notification-types";
import { openSession } from "~/session/session";
import { rereadClock } from "~/stores/clock-store";
import { JOB_NAMES, runnerOf } from ".";

/** Runs every job with the app closed, and resolves to whether all went well. */
export async function runInBackground() {
  rereadClock();
  const session = await openSession();
  if (!session) return false;
  const { run, failures } = runnerOf(session);
  await run(JOB_NAMES, "background");
  return !Object.values(failures.getState()).includes(true);
}

/** If the entry cannot be stored, its reminder stays where it is, to be tapped again. */
async function logWithoutOpening(tap: NoticeTap) {
  if (tap.kind !== "answer" || !tap.isQuiet) return;
  rereadClock();
  const session = await openSession();
  if (!session) return;
  await answerReminder(session.db, tap.answer, new Date()).catch((error: unknown) => noteFailure("reminder", error));
  await runnerOf(session).run(["notifications"], "background");
}

/** Call it as the bundle loads: the system may start the app for a task alone, with no screen. */
export function defineBackgroundJobs() {
  defineBackgroundTask(runInBackground);
  defineButtonTask(logWithoutOpening);
}
