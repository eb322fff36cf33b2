import { addDays, type Brief, localDay, localTimestamp, type Profile, summariseDays } from "@allergy-diary/domain";
import { type BriefPeriod, dueMorning, dueWeekly, stillHolds } from "@allergy-diary/domain/brief";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { putRecords, readRecords } from "../database/records";
import { readEntries, readFirstLoggedDay } from "../entries";
import { newId } from "../ids";

export const readBrief = async (sql: Sql, { kind, periodStart }: BriefPeriod) =>
  (await readRecords(sql, "briefs", "WHERE kind = ? AND period_start = ?", [kind, periodStart]))[0] ?? null;

export const briefQuery = (db: Database, period: BriefPeriod) =>
  localQuery(["briefs"], ["brief", period.kind, period.periodStart], () => readBrief(db, period));

/** How many days of a weekly brief's week were a cold, which the brief itself is not told. */
export const coldDaysQuery = (db: Database, { periodStart: from }: BriefPeriod) =>
  localQuery(["entries"], ["coldDaysOfWeek", from], async () => {
    const days = summariseDays(await readEntries(db, { from, to: addDays(from, 6) }));
    return days.filter(({ ill }) => ill).length;
  });

/** The brief of this kind that is current, if one is due. */
export async function readDuePeriod(sql: Sql, kind: Brief["kind"], profile: Profile, now: Date) {
  if (kind === "weekly") return dueWeekly(profile, profile.diaryInBriefs ? await readFirstLoggedDay(sql) : null, now);
  const today: BriefPeriod = { kind, periodStart: localDay(now) };
  // Once today's has been begun it stays current, even if the brief time is then moved later.
  return dueMorning(profile, now) ?? ((await readBrief(sql, today)) && today);
}

function reviewed(brief: Brief, basis: string): Brief {
  if (stillHolds(brief, basis)) return { ...brief, status: "ready", basis };
  return brief.status === "ready" ? { ...brief, status: "pending" } : brief;
}

/** Holds a brief against the facts as they now are. One that no longer fits keeps its text, and is pending again. */
export function reviewBrief(db: Database, period: BriefPeriod, basis: string, now: Date) {
  return db.transaction(async (sql) => {
    const stored = await readBrief(sql, period);
    const blank = { text: "", status: "pending", language: null, writer: null, basis: null } as const;
    const brief = stored
      ? reviewed(stored, basis)
      : { ...period, ...blank, id: newId(), createdAt: localTimestamp(now) };
    if (brief.status !== stored?.status || brief.basis !== stored.basis) await putRecords(sql, "briefs", [brief]);
    return brief;
  });
}

/** Makes a failed brief pending again. */
export function reopenBrief(db: Database, period: BriefPeriod) {
  return db.transaction(async (sql) => {
    const brief = await readBrief(sql, period);
    if (brief?.status === "failed") await putRecords(sql, "briefs", [{ ...brief, status: "pending" }]);
  });
}
