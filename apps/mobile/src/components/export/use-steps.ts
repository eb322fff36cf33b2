import type { Sql } from "@allergy-diary/data";
import { runInSlices } from "@allergy-diary/data/insights";
import { reportQuery } from "@allergy-diary/data/report";
import type { Steps } from "@allergy-diary/domain/analysis";
import type { OnProgress } from "@allergy-diary/domain/report";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useDatabase } from "~/hooks/use-database";
import { noteTouch } from "~/lib/touches";

/** Quick work shows no progress, and slow work is not slowed further by drawing it. */
const PROGRESS_EVERY_MS = 200;

export function useProgress() {
  const [progress, setProgress] = useState<number | null>(null);
  function startProgress(): OnProgress {
    let shownAt = Date.now();
    setProgress(null);
    return (share) => {
      if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = Date.now();
      setProgress(share);
    };
  }
  return { progress, startProgress };
}

/** The tap is not answered until the preview shows, so the job that reads and analyses the same diary waits. */
export const aheadOfJobs = (db: Sql): Sql => ({
  write: db.write,
  all(statement, params) {
    noteTouch();
    return db.all(statement, params);
  },
});

const serials = new WeakMap<object, number>();
let lastSerial = 0;

function serialOf(job: object) {
  if (!serials.has(job)) serials.set(job, ++lastSerial);
  return serials.get(job);
}

/** Works through `job` in slices, and again whenever it is another function. `latest` may be of the one before. */
export function useSteps<Result>(job: ((onProgress: OnProgress) => Steps<Result>) | null | undefined) {
  const db = aheadOfJobs(useDatabase());
  const { progress, startProgress } = useProgress();
  const query = useQuery({
    ...reportQuery(db, ["steps", job && serialOf(job)], async (sql) =>
      job ? { result: await runInSlices(sql, job(startProgress())) } : null,
    ),
    // The job holds all that it reads.
    meta: undefined,
    enabled: Boolean(job),
    placeholderData: keepPreviousData,
  });
  const { isError, refetch, isPlaceholderData, isFetching } = query;
  const latest = query.data?.result;
  return {
    read: { data: isPlaceholderData ? undefined : latest, isError, refetch },
    latest,
    progress: isFetching ? progress : null,
  };
}
