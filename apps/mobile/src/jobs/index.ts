import { readProfile } from "@allergy-diary/data";
import { onlineManager } from "@tanstack/react-query";
import { noteFailure } from "~/lib/failure-log";
import { type Session, useSessionStore } from "~/stores/session-store";
import { analysisJob } from "./analysis";
import { briefJob } from "./briefs";
import { clockJob } from "./clock";
import { conditionsJob } from "./conditions";
import { lockedCopyJob } from "./locked-copy";
import { notificationsJob } from "./notifications";
import { createRunner, type Runner } from "./runner";
import { sharedFilesJob } from "./shared-files";

/** All that runs without a tap, in order. */
export const JOBS = [
  clockJob,
  conditionsJob,
  analysisJob,
  briefJob("morning"),
  briefJob("weekly"),
  notificationsJob,
  lockedCopyJob,
  sharedFilesJob,
];

export const JOB_NAMES = JOBS.map(({ name }) => name);

const runners = new WeakMap<Session, Runner>();

const createRunnerFor = (session: Session) =>
  createRunner(
    JOBS,
    async (job, causes) => {
      const profile = await readProfile(session.db);
      // The system starts the background task only when there is a network.
      const isOnline = () => causes.has("background") || onlineManager.isOnline();
      if (profile) await job.run({ ...session, profile, causes, isOnline });
    },
    // Closing the diary fails whatever is under way, which is no fault.
    (name, error) => useSessionStore.getState().session === session && noteFailure(name, error),
  );

/** The screens and the background task share one runner, which ends with its session. */
export function runnerOf(session: Session) {
  const runner = runners.get(session) ?? createRunnerFor(session);
  runners.set(session, runner);
  return runner;
}
