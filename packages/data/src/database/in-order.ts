import { addDays, type Day, dayOf, type DaySpan } from "@allergy-diary/domain";
import type { Sql } from "./connection";
import { type Records, readRecords } from "./records";

export const FIRST_DAY = "0000-01-01";
const LAST_DAY = "9999-12-31";
const BATCH = 250;

const ORDERS: {
  [Name in "entries" | "conditions"]: { column: string; order: string; dayOf: (record: Records[Name]) => Day };
} = {
  entries: { column: "day", order: "day, moment, id", dayOf: ({ loggedAt }) => dayOf(loggedAt) },
  conditions: { column: "date", order: "date, lat, lon", dayOf: ({ date }) => date },
};

/** Oldest first, in batches of whole days, so that a long diary holds up neither the screen nor a save. */
export async function readInOrder<Name extends keyof typeof ORDERS>(
  sql: Sql,
  table: Name,
  { from = FIRST_DAY, to = LAST_DAY }: Partial<DaySpan>,
) {
  const { column, order, dayOf } = ORDERS[table];
  const batchEnd = `SELECT ${column} FROM ${table} WHERE ${column} BETWEEN ? AND ? ORDER BY ${column} LIMIT 1 OFFSET ${BATCH}`;
  const clause = `WHERE ${column} BETWEEN ? AND coalesce((${batchEnd}), ?) ORDER BY ${order}`;
  const records: Records[Name][] = [];
  for (let start = from; ;) {
    const batch = await readRecords(sql, table, clause, [start, start, to, to]);
    records.push(...batch);
    const last = batch.at(-1);
    if (!last || batch.length <= BATCH || dayOf(last) >= to) return records;
    start = addDays(dayOf(last), 1);
  }
}
