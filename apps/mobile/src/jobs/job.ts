import type { Brief, Profile } from "@allergy-diary/domain";
import type { Session } from "~/stores/session-store";

export type JobName =
  "clock" | "conditions" | "analysis" | `${Brief["kind"]}Brief` | "notifications" | "lockedCopy" | "sharedFiles";

/** `asked` is a pull to refresh or a Try again. */
export type Cause = "opening" | "change" | "asked" | "background";

/** All that can make a job due. */
export interface Situation {
  profile: Profile;
  /** To the minute. */
  now: Date;
  isOnline: boolean;
  isLockOn: boolean;
  /** Counts writes to the entries. */
  saves: number;
  /** Counts bursts of writes to the diary, each once it is over. */
  bursts: number;
  /** When a forecast last arrived. */
  forecastAt: number;
  /** How often each brief's card has come on screen. */
  showings: Record<Brief["kind"], number>;
}

export interface Run extends Session {
  profile: Profile;
  /** Several causes share one run if they come while the job is busy. */
  causes: ReadonlySet<Cause>;
  isOnline(): boolean;
}

export interface Job {
  name: JobName;
  /** It runs after each run of that job, and waits while that job is busy. */
  follows?: JobName;
  /** It runs on opening, from the background task, and whenever one of these values changes. */
  dueOn(situation: Situation): unknown[];
  /** It starts afresh from what is stored, so a failure is made up for by the next run. */
  run(run: Run): Promise<void>;
}
