import { believableDays, type Day } from "@allergy-diary/domain";
import type { PastDoubt } from "@allergy-diary/domain/clock";
import { appState } from "../app-state";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { readRecords } from "../database/records";
import { readClockDoubt } from "./doubt";

/** The entries that were logged while the clock was in doubt, each with the time that it was given. */
const strays = appState<(PastDoubt & { times: Record<string, string> }) | null>("strayEntries", null);

/** Once the clock is right again, nothing in such an entry tells it from one that was really made then. */
export async function noteStrayEntries(db: Database, today: Day) {
  const doubt = await readClockDoubt(db, today);
  if (!doubt) return;
  await db.transaction(async (sql) => {
    const clause = `WHERE rowid > (SELECT max(rowid) FROM entries WHERE day > ?)
      AND substr(record ->> '$.createdAt', 1, 10) = ?`;
    const made = await readRecords(sql, "entries", clause, [believableDays(today).to, today]);
    const times = {
      ...(await strays.read(sql))?.times,
      ...Object.fromEntries(made.map((one) => [one.id, one.loggedAt])),
    };
    if (Object.keys(times).length > 0) await strays.write(sql, { shown: today, lastDay: doubt.lastDay, times });
  });
}

/** The first stray entry that has kept its time, once the clock has reached the end of the diary again. */
export async function readStrayEntry(sql: Sql, today: Day) {
  const noted = await strays.read(sql);
  if (!noted || believableDays(today).to < noted.lastDay) return null;
  const { times, ...doubt } = noted;
  const clause = "WHERE id IN (SELECT key FROM json_each(?)) ORDER BY moment";
  const entries = await readRecords(sql, "entries", clause, [JSON.stringify(times)]);
  const entry = entries.find(({ id, loggedAt }) => times[id] === loggedAt);
  return entry ? { entry, doubt } : null;
}

export const strayEntryQuery = (sql: Sql, today: Day) =>
  localQuery(["entries", "app_state"], ["strayEntry", today], () => readStrayEntry(sql, today));

/** Their dates are right after all. */
export const keepStrayEntries = (sql: Sql) => strays.write(sql, null);
