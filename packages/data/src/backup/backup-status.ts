import { appState } from "../app-state";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";

const ENTRIES_BEFORE_REMINDER = 30;

/** Entries are numbered as they are added, so a number marks a point in the diary's growth without counting rows. */
export const backupMarks = appState("backup", {
  lastAt: null as string | null,
  backedUpThrough: 0,
  dismissedThrough: 0,
});

export async function readEntryMark(sql: Sql) {
  const [row] = await sql.all<{ mark: number | null }>("SELECT max(rowid) AS mark FROM entries");
  return row?.mark ?? 0;
}

export async function readBackupStatus(sql: Sql) {
  const { lastAt, backedUpThrough, dismissedThrough } = await backupMarks.read(sql);
  const [row] = await sql.all<{ unsaved: number; unseen: number }>(
    "SELECT count(*) AS unsaved, total(rowid > ?) AS unseen FROM entries WHERE rowid > ?",
    [dismissedThrough, backedUpThrough],
  );
  return { lastAt, entriesSince: row?.unsaved ?? 0, isReminderDue: (row?.unseen ?? 0) >= ENTRIES_BEFORE_REMINDER };
}

export const backupStatusQuery = (db: Database) =>
  localQuery(["entries", "app_state"], ["backupStatus"], () => readBackupStatus(db));

/** The reminder comes back after as many entries again. */
export function dismissBackupReminder(db: Database) {
  return db.transaction(async (sql) => {
    await backupMarks.write(sql, { ...(await backupMarks.read(sql)), dismissedThrough: await readEntryMark(sql) });
  });
}
