import { analysisQuery, syncConditions } from "@allergy-diary/data/insights";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useLanguage } from "~/hooks/use-formats";
import { useOnline } from "~/hooks/use-online";
import { useProfile } from "~/hooks/use-profile";
import { api } from "~/lib/api";
import { announceUnlock } from "~/lib/insight-jobs";
import { useClockStore } from "~/stores/clock-store";

const SYNC_EVERY_MS = 15 * 60_000;

// Both jobs start afresh from what is stored, so one that fails is made up for by its next run.
const untilNextRun = () => undefined;

/** Keeps the conditions, the analysis and the unlock notice up to date for as long as the diary is open. */
export function InsightJobs() {
  const db = useDatabase();
  const online = useOnline();
  const period = useClockStore(({ now }) => Math.floor(now.getTime() / SYNC_EVERY_MS));
  useEffect(() => {
    const sync = () => void syncConditions(db, online ? api : null, new Date()).catch(untilNextRun);
    sync();
    return db.onChange((tables) => (tables.has("entries") || tables.has("profile")) && sync());
  }, [db, online, period]);

  const { data: analysis } = useQuery(analysisQuery(db, useToday()));
  const { notifyInsights, briefTime } = useProfile();
  const language = useLanguage();
  useEffect(() => {
    if (analysis) announceUnlock(db, analysis).catch(untilNextRun);
  }, [db, analysis, notifyInsights, briefTime, language]);

  return null;
}
