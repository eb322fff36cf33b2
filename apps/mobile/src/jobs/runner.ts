import { createStore } from "zustand";
import type { Cause, Job, JobName } from "./job";

interface Lane {
  job: Job;
  /** The causes of its next run. */
  waiting: Set<Cause>;
  isRunning: boolean;
  /** Its next run does not wait for the job that it follows. */
  isUrgent: boolean;
  onIdle: (() => void)[];
}

const isBusy = (lane: Lane | undefined) => lane !== undefined && (lane.isRunning || lane.waiting.size > 0);

/** Starts jobs in their order. A job never overlaps itself, and one that hangs holds up only those that follow it. */
export function createRunner(
  jobs: readonly Job[],
  execute: (job: Job, causes: Set<Cause>) => Promise<void>,
  onFailure: (name: JobName, error: unknown) => void,
) {
  const lanes = jobs.map((job): Lane => ({ job, waiting: new Set(), isRunning: false, isUrgent: false, onIdle: [] }));
  const laneOf = (name: JobName | undefined) => lanes.find(({ job }) => job.name === name);
  /** Whether each job's last run failed. */
  const failures = createStore<Partial<Record<JobName, boolean>>>(() => ({}));

  async function start(lane: Lane) {
    const { job, waiting: causes } = lane;
    Object.assign(lane, { waiting: new Set(), isRunning: true, isUrgent: false });
    const hasFailed = await execute(job, causes).then(
      () => false,
      (error: unknown) => {
        onFailure(job.name, error);
        return true;
      },
    );
    lane.isRunning = false;
    failures.setState({ [job.name]: hasFailed });
    startWhatCan();
  }

  function startWhatCan() {
    for (const lane of lanes) {
      if (!isBusy(lane)) lane.onIdle.splice(0).forEach((resolve) => resolve());
      else if (!lane.isRunning && (lane.isUrgent || !isBusy(laneOf(lane.job.follows)))) void start(lane);
    }
  }

  /** Resolves once the named jobs have run. It never rejects: a failure is kept in `failures`. */
  async function run(names: readonly JobName[], cause: Cause) {
    const isNamed = (name: JobName | undefined) => names.some((named) => named === name);
    const named = lanes.filter(({ job }) => isNamed(job.name));
    for (const lane of lanes) {
      const { name, follows } = lane.job;
      if (!isNamed(name) && !isNamed(follows)) continue;
      lane.waiting.add(cause);
      if (cause !== "asked") continue;
      lane.isUrgent = !isNamed(follows);
      failures.setState({ [name]: false });
    }
    const done = named.map(({ onIdle }) => new Promise<void>((resolve) => onIdle.push(resolve)));
    startWhatCan();
    await Promise.all(done);
  }

  return { run, failures };
}

export type Runner = ReturnType<typeof createRunner>;
