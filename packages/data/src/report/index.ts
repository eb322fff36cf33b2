import type { Day } from "@allergy-diary/domain";
import type { Period } from "@allergy-diary/domain/report";
import { appState } from "../app-state";
import type { Database } from "../database/connection";
import { localQuery } from "../database/queries";
import { DIARY_TABLES, readDiary } from "../diary";
import { readEntries } from "../entries";
import { storedAnalysis } from "../insights";
import { readRemedies } from "../remedies";

/** Null for the whole diary. */
type Days = Record<"period" | "yearBefore", Period> | null;

/** Someone is waiting for this, so it does not give way to taps as the analysis for Insights does. */
async function readForReport(db: Database, days: Days, today: Day) {
  const ofInsights = await storedAnalysis(db, today);
  const part = ofInsights || (await readRemedies(db)).length === 0 ? days : null;
  const diary = await readDiary(db, part?.period);
  if (!diary) throw new Error("There is no diary to report on");
  const earlier = part ? await readEntries(db, part.yearBefore) : [];
  return { diary: { ...diary, entries: [...earlier, ...diary.entries] }, ofInsights };
}

/** A report's data can be large, so it is let go as soon as the sheet moves on. */
export const reportQuery = <Data>(key: unknown[], read: () => Promise<Data>) => ({
  ...localQuery(DIARY_TABLES, ["report", ...key], read),
  gcTime: 0,
  structuralSharing: false,
});

/** The part of the diary that a report needs, and the analysis of all of it if that is at hand. */
export const reportedDiaryQuery = (db: Database, days: Days, today: Day) =>
  reportQuery(["diary", days, today], () => readForReport(db, days, today));

/** Kept between visits, so that a question can be noted days ahead and a private tag stays out. */
export const keptReportChoices = appState<{ question: string; leftOutTags: string[] }>("reportChoices", {
  question: "",
  leftOutTags: [],
});
