import { createContext, use, useEffect } from "react";
import { useStore } from "zustand";
import { runnerOf } from "~/jobs";
import type { JobName } from "~/jobs/job";
import { watchJobs } from "~/jobs/watch";
import type { Session } from "~/stores/session-store";

export const SessionContext = createContext<Session | null>(null);

function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error("The diary is not open");
  return session;
}

export const useRunner = () => runnerOf(useSession());

/** Runs the jobs for as long as the diary is on screen. */
export function useJobs() {
  const session = useSession();
  useEffect(() => watchJobs(session), [session]);
}

export const useHasFailed = (job: JobName) => useStore(useRunner().failures, (failures) => failures[job] ?? false);

/** Fetches the forecast and the past year again; the analysis and the briefs follow. It never rejects. */
export function useRefresh() {
  const { run } = useRunner();
  return () => run(["conditions"], "asked");
}
