import { dayOf, localTimestamp } from "@allergy-diary/domain";
import { BACKUP_HEADER, type OnProgress, partOf, type Sealing, writeBackupInSteps } from "@allergy-diary/domain/backup";
import type { Database } from "../database/connection";
import { runInSlices } from "../insights";
import { noteBackup } from "./backup-status";
import { readSnapshot } from "./holdings";

export interface BackupFile {
  name: string;
  content: string;
  /** Call it once the file is known to be kept. Until then the backup does not count. */
  confirm: () => Promise<void>;
}

export async function makeBackup(
  db: Database,
  now: Date,
  sealing: Sealing | null,
  onProgress?: OnProgress,
): Promise<BackupFile> {
  const { holdings, mark } = await readSnapshot(db, partOf(onProgress, 0, 0.3));
  const { profile } = holdings;
  if (!profile) throw new Error("There is no diary to back up");
  const exportedAt = localTimestamp(now);
  const backup = { ...BACKUP_HEADER, exportedAt, ...holdings, profile };
  return {
    name: `allergy-diary-backup-${dayOf(exportedAt)}.json`,
    content: await runInSlices(db, writeBackupInSteps(backup, sealing, partOf(onProgress, 0.3, 1))),
    confirm: () => db.transaction((sql) => noteBackup(sql, exportedAt, mark)),
  };
}
