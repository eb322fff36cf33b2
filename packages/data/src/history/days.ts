import {
  type Conditions,
  conditionsByDay,
  type Day,
  type DaySpan,
  type Severity,
  summariseDays,
} from "@allergy-diary/domain";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { readRecords } from "../database/records";
import { readConditions } from "../diary";
import { readProfile } from "../profile";
import { TOOK_MEDICINE } from "./entry-filter";

/** One JSON value crosses from SQLite far faster than thousands of rows. */
async function readAsList<Item>(sql: Sql, item: string, rows: string, { from, to }: DaySpan) {
  const [row] = await sql.all<{ list: string }>(`SELECT json_group_array(${item}) AS list FROM (${rows})`, [from, to]);
  return JSON.parse(row?.list ?? "[]") as Item[];
}

/** Each logged day's highest severity, oldest first, and the days that are marked as a cold or flu. */
export function loggedDaysQuery(db: Database, span: DaySpan) {
  // Two indexes answer it, so that no entry has to be read.
  const rows = `SELECT day, max(severity) AS worst, day IN (SELECT day FROM entries WHERE record ->> 'ill') AS ill
    FROM entries WHERE day BETWEEN ? AND ? GROUP BY day ORDER BY day`;
  return localQuery(["entries"], ["loggedDays", span], async () => {
    const days = await readAsList<[Day, Severity, 0 | 1]>(db, "json_array(day, worst, ill)", rows, span);
    return {
      severityByDay: new Map(days.map(([day, worst]) => [day, worst])),
      coldDays: new Set(days.flatMap(([day, , ill]) => (ill ? day : []))),
    };
  });
}

/** The days on which a medicine was recorded as taken. */
export function medicineDaysQuery(db: Database, span: DaySpan) {
  const rows = `SELECT DISTINCT day FROM entries WHERE day BETWEEN ? AND ? AND ${TOOK_MEDICINE}`;
  return localQuery(["entries"], ["medicineDays", span], () => readAsList<Day>(db, "day", rows, span));
}

/** Each day's stored conditions, for where the person was. */
export function dailyConditionsQuery(db: Database, span: DaySpan) {
  // A day's place is that of its last located entry, so no other entry has to be read.
  const lastLocated = "WHERE day BETWEEN ? AND ? AND record ->> 'lat' NOT NULL GROUP BY day HAVING max(moment)";
  return localQuery(["profile", "entries", "conditions"], ["dailyConditions", span], async () => {
    const profile = await readProfile(db);
    if (!profile) return new Map<Day, Conditions>();
    const located = await readRecords(db, "entries", lastLocated, [span.from, span.to]);
    return conditionsByDay(profile, summariseDays(located), await readConditions(db, span));
  });
}
