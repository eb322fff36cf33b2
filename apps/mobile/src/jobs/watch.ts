import { DIARY_TABLES, profileQuery, type Table } from "@allergy-diary/data";
import { lastForecastAt } from "@allergy-diary/data/forecast";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { shallow } from "zustand/shallow";
import { requestBackgroundRuns } from "~/lib/background-task";
import { useClockStore } from "~/stores/clock-store";
import { appLockSetting } from "~/stores/lock-store";
import type { Session } from "~/stores/session-store";
import { useShownBriefsStore } from "~/stores/shown-briefs-store";
import { JOB_NAMES, JOBS, runnerOf } from ".";
import type { Cause, JobName } from "./job";

/** Writes this close together are one burst. */
const BURST_MS = 1500;

/** Runs the jobs while the app is open: all of them on opening, and each when what it is due on changes. */
export function watchJobs(session: Session) {
  const { db, queryClient } = session;
  const counts = { saves: 0, bursts: 0 };
  const lastDueOn = new Map<JobName, unknown[]>();
  let { showings } = useShownBriefsStore.getState();
  let burst: ReturnType<typeof setTimeout> | undefined;

  function changedJobs() {
    const profile = queryClient.getQueryData(profileQuery(db).queryKey);
    if (!profile) return [];
    // A sheet that closes after a save shows Home again, whose brief would have each save analysed.
    if (!(burst && profile.diaryInBriefs)) ({ showings } = useShownBriefsStore.getState());
    const situation = {
      ...counts,
      profile,
      now: useClockStore.getState().now,
      isOnline: onlineManager.isOnline(),
      isLockOn: queryClient.getQueryData(appLockSetting.query(db).queryKey) ?? false,
      forecastAt: lastForecastAt(queryClient),
      showings,
    };
    return JOBS.flatMap(({ name, dueOn }) => {
      const [before, now] = [lastDueOn.get(name), dueOn(situation)];
      lastDueOn.set(name, now);
      return shallow(before, now) ? [] : name;
    });
  }

  function run(cause: Cause) {
    const changed = changedJobs();
    void runnerOf(session).run(cause === "opening" ? JOB_NAMES : changed, cause);
  }
  const check = () => run("change");

  function endBurst() {
    burst = undefined;
    counts.bursts++;
    check();
  }

  function noteWrite(tables: ReadonlySet<Table>) {
    if (!DIARY_TABLES.some((table) => tables.has(table))) return;
    clearTimeout(burst);
    burst = setTimeout(endBurst, BURST_MS);
    if (!tables.has("entries")) return;
    counts.saves++;
    check();
  }

  const subscriptions = [
    focusManager.subscribe((isFocused) => isFocused && run("opening")),
    onlineManager.subscribe(check),
    useClockStore.subscribe(check),
    useShownBriefsStore.subscribe(check),
    queryClient
      .getQueryCache()
      .subscribe((event) => event.type === "updated" && event.action.type === "success" && check()),
    db.onChange(noteWrite),
  ];
  run("opening");
  // Where the system refuses, the jobs catch up on opening, as they must anyway.
  requestBackgroundRuns().catch(() => undefined);

  return () => {
    clearTimeout(burst);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
