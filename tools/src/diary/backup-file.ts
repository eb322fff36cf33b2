import { type Backup, checkBackupSize, isLocked, readBackup, unlockBackup } from "@allergy-diary/domain/backup";
import { readFile, stat } from "node:fs/promises";

async function openBackup(path: string) {
  checkBackupSize((await stat(path)).size);
  const file = readBackup(await readFile(path));
  if (!isLocked(file)) return file;
  // Not an option, which would show in the list of processes.
  const passphrase = process.env.DIARY_PASSPHRASE;
  if (!passphrase) throw new Error("The backup is locked: put its passphrase in DIARY_PASSPHRASE");
  return unlockBackup(file, passphrase);
}

/** A failure's message names the file and the cause. */
export async function readBackupFile(path: string): Promise<Backup> {
  try {
    return await openBackup(path);
  } catch (cause) {
    throw new Error(`${path}: ${(cause as Error).message}`, { cause });
  }
}
