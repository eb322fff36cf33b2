import { readProfile } from "@allergy-diary/data";
import { scheduleMorningNotice, writeBriefsUnattended } from "./brief-work";
import { runInsightJobs } from "./insight-jobs";
import { isDailySetForThisZone } from "./notifications";
import { openSession } from "./session";

/** All that is due, with the app closed. One job's failure does not stop the next. Resolves to whether all went well. */
export async function runTimedJobs() {
  const db = (await openSession())?.db;
  if (!db) return false;
  const profile = await readProfile(db);
  if (!profile) return true;

  async function followTimeZone() {
    // Scheduling afresh each time could cancel a notification that the system is about to deliver late.
    if (profile?.notifyBrief && !(await isDailySetForThisZone())) await scheduleMorningNotice(profile);
  }

  let allWell = true;
  for (const job of [followTimeZone, runInsightJobs, writeBriefsUnattended])
    await job(db).catch(() => (allWell = false));
  return allWell;
}
