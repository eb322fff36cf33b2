import type { Day } from "@allergy-diary/domain";
import type { Period } from "@allergy-diary/domain/report";
import { queryOptions } from "@tanstack/react-query";
import { appState } from "../app-state";
import type { Sql } from "../database/connection";
import { localRead } from "../database/queries";
import { DIARY_TABLES, readDiary } from "../diary";
import { readEntries } from "../entries";
import { storedAnalysis } from "../insights";
import { readRemedies } from "../remedies";

/** Null for the whole diary. */
type Days = Record<"period" | "yearBefore", Period> | null;

/** A remedy's verdict needs the whole diary, unless the stored analysis has it. */
async function readForReport(db: Sql, days: Days, today: Day) {
  const ofInsights = await storedAnalysis(db, today);
  const part = ofInsights || (await readRemedies(db)).length === 0 ? days : null;
  const diary = await readDiary(db, part?.period);
  if (!diary) throw new Error("There is no diary to report on");
  const earlier = part ? await readEntries(db, part.yearBefore) : [];
  return { diary: { ...diary, entries: [...earlier, ...diary.entries] }, ofInsights };
}

/** A report's data can be large, so work on it stops, and it is let go, as soon as the sheet moves on. */
export const reportQuery = <Data>(db: Sql, key: unknown[], read: (sql: Sql) => Promise<Data>) =>
  queryOptions({
    ...localRead(DIARY_TABLES),
    queryKey: ["diary", "report", ...key],
    queryFn: ({ signal }) =>
      read({
        write: db.write,
        all: (statement, params) =>
          signal.aborted ? Promise.reject(new Error("The report is no longer wanted")) : db.all(statement, params),
      }),
    gcTime: 0,
    structuralSharing: false,
  });

/** The part of the diary that a report needs, and the analysis of all of it if that is at hand. */
export const reportedDiaryQuery = (db: Sql, days: Days, today: Day) =>
  reportQuery(db, ["diary", days, today], (sql) => readForReport(sql, days, today));

/** Kept between visits, so that a question can be noted days ahead. */
export const keptReportChoices = appState("reportChoices", { question: "" });
