import { z } from "zod";
import { BackupError } from "./backup-error";
import { type Backup, BACKUP_HEADER, backupSchema, MAX_BACKUP_BYTES } from "./document";
import { type Lock, lock, type Locking, lockSchema, type OnProgress, unlock } from "./lock";
import { upgradeBackup } from "./upgrade";

export interface LockedBackup {
  locked: Lock;
}

export const isLocked = (file: Backup | LockedBackup): file is LockedBackup => "locked" in file;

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

function decode(bytes: Uint8Array) {
  try {
    // With `stream`, a file that ends in the middle of a character is found to be cut off, not badly encoded.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError("notUtf8");
  }
}

function endsInsideObject(text: string) {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (character === "\\") at++;
    else if (character === '"') inString = !inString;
    else if (!inString && character === "{") depth++;
    else if (!inString && character === "}") depth--;
  }
  return depth > 0;
}

function whyNotJson(text: string) {
  const opening = `{"format":"${BACKUP_HEADER.format}"`;
  if (text.length < 100 && opening.startsWith(text.replace(/\s/g, ""))) return new BackupError("cutOff");
  if (!new RegExp(`"format"\\s*:\\s*"${BACKUP_HEADER.format}"`).test(text)) return new BackupError("foreign");
  return endsInsideObject(text) ? new BackupError("cutOff") : new BackupError("damaged", "JSON");
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw whyNotJson(text);
  }
}

function validate<Shape>(schema: z.ZodType<Shape>, document: unknown) {
  const { data, error } = schema.safeParse(document);
  if (error) throw new BackupError("damaged", z.core.toDotPath(error.issues[0]?.path ?? []));
  return data;
}

/** A backup, or one that still needs its passphrase. Throws a `BackupError` that names the cause. */
export function readBackup(bytes: Uint8Array): Backup | LockedBackup {
  checkBackupSize(bytes.length);
  const document = parseJson(decode(bytes));
  const header = headerSchema.safeParse(document).data;
  if (!header) throw new BackupError("foreign");
  if (typeof header.version === "number" && header.version > BACKUP_HEADER.version)
    throw new BackupError("newer", String(header.version));
  return header.locked ? validate(lockedSchema, document) : validate(backupSchema, upgradeBackup(document));
}

export async function unlockBackup({ locked }: LockedBackup, passphrase: string, onProgress?: OnProgress) {
  const backup = readBackup(await unlock(locked, passphrase, onProgress));
  if (isLocked(backup)) throw new BackupError("damaged", "locked");
  return backup;
}

/** The file's text. One that would be too large to restore is refused now, while the diary still exists. */
export async function writeBackup(backup: Backup, locking: Locking | null): Promise<string> {
  const text = JSON.stringify(backup);
  const bytes = new TextEncoder().encode(text);
  checkBackupSize(bytes.length);
  if (!locking) return text;
  const wrapped = JSON.stringify({ ...BACKUP_HEADER, locked: await lock(bytes, locking) });
  checkBackupSize(wrapped.length);
  return wrapped;
}
