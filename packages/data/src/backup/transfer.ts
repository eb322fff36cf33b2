import { dayOf, LIST_NAMES, localDay, localTimestamp } from "@allergy-diary/domain";
import {
  BACKUP_HEADER,
  type Holdings,
  type Locking,
  planRestore,
  type Restorable,
  writeBackup,
} from "@allergy-diary/domain/backup";
import type { Database, Sql } from "../database/connection";
import { putRecords, readDeletedIds, readRecords } from "../database/records";
import { noteRestore } from "../insights/unlock-notice";
import { readMedicines } from "../medicines";
import { putProfile, readProfile } from "../profile";
import { readRemedies } from "../remedies";
import { readTags } from "../tags";
import { backupMarks, readEntryMark } from "./backup-status";

const IN_ORDER = "ORDER BY rowid";

export async function readHoldings(sql: Sql): Promise<Holdings> {
  return {
    profile: await readProfile(sql),
    tags: await readTags(sql),
    medicines: await readMedicines(sql),
    remedies: await readRemedies(sql),
    entries: await readRecords(sql, "entries", IN_ORDER),
    conditions: await readRecords(sql, "conditions", IN_ORDER),
    places: await readRecords(sql, "places", IN_ORDER),
    briefs: await readRecords(sql, "briefs", IN_ORDER),
  };
}

export interface BackupFile {
  name: string;
  content: string;
  /** Call it once the file is known to be kept. Until then the backup does not count. */
  confirm: () => Promise<void>;
}

export async function makeBackup(db: Database, now: Date, locking: Locking | null): Promise<BackupFile> {
  const { profile, mark, ...lists } = await db.transaction(async (sql) => ({
    ...(await readHoldings(sql)),
    mark: await readEntryMark(sql),
  }));
  if (!profile) throw new Error("There is no diary to back up");
  const exportedAt = localTimestamp(now);
  return {
    name: `allergy-diary-backup-${dayOf(exportedAt)}.json`,
    content: await writeBackup({ ...BACKUP_HEADER, exportedAt, profile, ...lists }, locking),
    confirm: () => backupMarks.write(db, { lastAt: exportedAt, backedUpThrough: mark, dismissedThrough: mark }),
  };
}

interface RestoreChoices {
  now?: Date;
  bringBackDeleted?: boolean;
}

async function plan(sql: Sql, backup: Restorable, { now = new Date(), bringBackDeleted }: RestoreChoices) {
  const deleted = { entries: await readDeletedIds(sql, "entries"), remedies: await readDeletedIds(sql, "remedies") };
  return planRestore(await readHoldings(sql), backup, { today: localDay(now), deleted, bringBackDeleted });
}

/** What a restore would do. Nothing is written. */
export const previewRestore = async (db: Database, backup: Restorable, choices: RestoreChoices = {}) =>
  (await db.transaction((sql) => plan(sql, backup, choices))).outcome;

/** All or nothing. */
export function restoreBackup(db: Database, backup: Restorable, { now = new Date(), ...choices }: RestoreChoices = {}) {
  return db.transaction(async (sql) => {
    const { writes, outcome } = await plan(sql, backup, { now, ...choices });
    if (writes.profile) await putProfile(sql, writes.profile);
    for (const list of LIST_NAMES) if (writes[list].length > 0) await putRecords(sql, list, writes[list]);
    await noteRestore(sql);

    // What came out of a backup needs no reminder to make one.
    const { lastAt, backedUpThrough, dismissedThrough } = await backupMarks.read(sql);
    const madeAt = Date.parse(backup.exportedAt) > +now ? localTimestamp(now) : backup.exportedAt;
    await backupMarks.write(sql, {
      lastAt: writes.profile ? madeAt : lastAt,
      backedUpThrough: backedUpThrough + outcome.entriesAdded,
      dismissedThrough: dismissedThrough + outcome.entriesAdded,
    });
    return outcome;
  });
}
