import { homeOf, localDay, localTimestamp } from "@allergy-diary/domain";
import { type BriefPeriod, dueMorning, dueWeekly } from "@allergy-diary/domain/brief";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { putRecords, readRecords } from "../database/records";
import { readFirstLoggedDay } from "../entries";
import { newId } from "../ids";
import { readProfile } from "../profile";

export const readBrief = async (sql: Sql, { kind, periodStart }: BriefPeriod) =>
  (await readRecords(sql, "briefs", "WHERE kind = ? AND period_start = ?", [kind, periodStart]))[0] ?? null;

export const briefQuery = (db: Database, period: BriefPeriod) =>
  localQuery(["briefs"], ["brief", period.kind, period.periodStart], () => readBrief(db, period));

/** Adds the briefs that have fallen due, and reopens current ones in another language. Returns those to be written. */
export function openDueBriefs(db: Database, now: Date) {
  return db.transaction(async (sql) => {
    const profile = await readProfile(sql);
    if (!profile) return [];
    const today: BriefPeriod = { kind: "morning", periodStart: localDay(now) };
    // Once today's has been begun it stays current, even if the brief time is then moved later.
    const morning = (await readBrief(sql, today)) ? today : homeOf(profile) && dueMorning(profile, now);
    const weekly = dueWeekly(await readFirstLoggedDay(sql), now);

    const pending: BriefPeriod[] = [];
    for (const period of [morning, weekly].filter((due) => due !== null)) {
      const stored = await readBrief(sql, period);
      const isNeeded = stored?.language !== profile.language;
      if (isNeeded) {
        const blank = {
          text: "",
          status: "pending",
          writer: null,
          basis: null,
          createdAt: localTimestamp(now),
        } as const;
        await putRecords(sql, "briefs", [
          { ...period, ...blank, id: stored?.id ?? newId(), language: profile.language },
        ]);
      }
      if (isNeeded || stored.status === "pending") pending.push(period);
    }
    return pending;
  });
}

/** Makes a failed brief pending again. */
export function reopenBrief(db: Database, period: BriefPeriod) {
  return db.transaction(async (sql) => {
    const brief = await readBrief(sql, period);
    if (brief?.status === "failed") await putRecords(sql, "briefs", [{ ...brief, status: "pending" }]);
  });
}
