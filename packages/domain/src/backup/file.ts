import { z } from "zod";
import { BackupError } from "./backup-error";
import { type Backup, BACKUP_HEADER, MAX_BACKUP_BYTES, type Restorable } from "./document";
import { parseJson } from "./json";
import { type Lock, lock, type Locking, lockSchema, type OnProgress, unlock } from "./lock";
import { readDocument, validate } from "./read-document";

export interface LockedBackup {
  locked: Lock;
}

export const isLocked = (file: Restorable | LockedBackup): file is LockedBackup => "locked" in file;

const lockedSchema = z.object({ locked: lockSchema });
const headerSchema = z.object({
  format: z.literal(BACKUP_HEADER.format),
  version: z.unknown().optional(),
  locked: z.unknown().optional(),
});

/** Call this before reading a file, so that a huge one is refused at once. */
export function checkBackupSize(bytes: number) {
  if (bytes > MAX_BACKUP_BYTES) throw new BackupError("tooLarge");
}

/**
 * A backup, or one that still needs its passphrase. Throws a `BackupError` that names the cause, which is a
 * `DamagedRecordsError` where the rest can be restored.
 */
export function readBackup(bytes: Uint8Array): Backup | LockedBackup {
  checkBackupSize(bytes.length);
  const document = parseJson(bytes);
  const header = headerSchema.safeParse(document).data;
  if (!header) throw new BackupError("foreign");
  if (typeof header.version === "number" && header.version > BACKUP_HEADER.version)
    throw new BackupError("newer", String(header.version));
  return header.locked ? validate(lockedSchema, document) : readDocument(document);
}

export async function unlockBackup({ locked }: LockedBackup, passphrase: string, onProgress?: OnProgress) {
  const backup = readBackup(await unlock(locked, passphrase, onProgress));
  if (isLocked(backup)) throw new BackupError("damaged", "it is locked twice");
  return backup;
}

/** The file's text. One that would be too large to restore is refused now, while the diary still exists. */
export async function writeBackup(backup: Backup, locking: Locking | null): Promise<string> {
  const entries = backup.entries.map((entry) => ({ ...entry, impact: entry.impact ?? undefined }));
  const text = JSON.stringify({ ...backup, entries });
  const bytes = new TextEncoder().encode(text);
  checkBackupSize(bytes.length);
  if (!locking) return text;
  const wrapped = JSON.stringify({ ...BACKUP_HEADER, locked: await lock(bytes, locking) });
  checkBackupSize(wrapped.length);
  return wrapped;
}
