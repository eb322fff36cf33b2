import { appState } from "../app-state";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { readMark } from "./holdings";

const ENTRIES_BEFORE_REMINDER = 30;

const marks = appState("backup", { lastAt: null as string | null, dismissedThrough: 0 });

/** A file that was made at `lastAt` holds every change up to `mark`. */
export async function noteBackup(sql: Sql, lastAt: string, mark: number) {
  await sql.write("app_state", "DELETE FROM unsaved WHERE number <= ?", [mark]);
  await marks.write(sql, { ...(await marks.read(sql)), lastAt });
}

/** Of backup files alone. The locked copy goes with Delete all, so it is no comfort there. */
export async function readBackupStatus(sql: Sql) {
  const { lastAt, dismissedThrough } = await marks.read(sql);
  const [row] = await sql.all<{ entries: number; unseen: number; changes: number }>(
    `SELECT count(*) AS entries, total(number > ?) AS unseen, EXISTS (SELECT 1 FROM unsaved WHERE source <> 'entries') AS changes
     FROM unsaved WHERE source = 'entries' AND id IN (SELECT id FROM entries)`,
    [dismissedThrough],
  );
  return {
    lastAt,
    /** Those logged or edited since. */
    entriesSince: row?.entries ?? 0,
    hasOtherChanges: Boolean(row?.changes),
    isReminderDue: (row?.unseen ?? 0) >= ENTRIES_BEFORE_REMINDER,
  };
}

export const backupStatusQuery = (db: Database) =>
  localQuery(["profile", "entries", "tags", "medicines", "remedies", "places", "app_state"], ["backupStatus"], () =>
    readBackupStatus(db),
  );

/** The reminder comes back after as many entries again. */
export function dismissBackupReminder(db: Database) {
  return db.transaction(async (sql) => {
    await marks.write(sql, { ...(await marks.read(sql)), dismissedThrough: await readMark(sql) });
  });
}
