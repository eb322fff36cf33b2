import { dayOf, localTimestamp } from "@allergy-diary/domain";
import {
  type Backup,
  BACKUP_HEADER,
  type Holdings,
  type Locking,
  planRestore,
  writeBackup,
} from "@allergy-diary/domain/backup";
import type { Database, Sql } from "../database/connection";
import { putRecords, readRecords } from "../database/records";
import { newId } from "../ids";
import { readMedicines } from "../medicines";
import { putProfile, readProfile } from "../profile";
import { readRemedies } from "../remedies";
import { readTags } from "../tags";
import { backupMarks, readEntryMark } from "./backup-status";

const LISTS = ["tags", "medicines", "remedies", "entries", "conditions", "places", "briefs"] as const;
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

interface BackUpOptions {
  now: Date;
  locking: Locking | null;
  deliver: (file: { name: string; content: string }) => Promise<void>;
}

/** The backup counts as made only once `deliver` has succeeded. */
export async function backUp(db: Database, { now, locking, deliver }: BackUpOptions) {
  const { profile, mark, ...lists } = await db.transaction(async (sql) => ({
    ...(await readHoldings(sql)),
    mark: await readEntryMark(sql),
  }));
  if (!profile) throw new Error("There is no diary to back up");
  const exportedAt = localTimestamp(now);
  const content = await writeBackup({ ...BACKUP_HEADER, exportedAt, profile, ...lists }, locking);
  await deliver({ name: `allergy-diary-backup-${dayOf(exportedAt)}.json`, content });
  await backupMarks.write(db, { lastAt: exportedAt, backedUpThrough: mark, dismissedThrough: mark });
}

/** All or nothing. */
export function restoreBackup(db: Database, backup: Backup) {
  return db.transaction(async (sql) => {
    const { writes, outcome } = planRestore(await readHoldings(sql), backup, newId);
    if (writes.profile) await putProfile(sql, writes.profile);
    for (const list of LISTS) if (writes[list].length > 0) await putRecords(sql, list, writes[list]);

    // What came out of a backup needs no reminder to make one.
    const { lastAt, backedUpThrough, dismissedThrough } = await backupMarks.read(sql);
    await backupMarks.write(sql, {
      lastAt: writes.profile ? backup.exportedAt : lastAt,
      backedUpThrough: backedUpThrough + outcome.entriesAdded,
      dismissedThrough: dismissedThrough + outcome.entriesAdded,
    });
    return outcome;
  });
}
