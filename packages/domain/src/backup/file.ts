import { z } from "zod";
import { runThrough, type Steps } from "../analysis/steps";
import { LIST_NAMES } from "../record-kinds";
import { BackupError } from "./backup-error";
import { type Backup, BACKUP_HEADER, MAX_BACKUP_BYTES, type Restorable } from "./document";
import { parseJson } from "./json";
import {
  keyFor,
  type Lock,
  lock,
  type Locking,
  type LockKey,
  lockSchema,
  newKey,
  type RandomBytes,
  unlock,
} from "./lock";
import { countUpTo, type OnProgress, partOf, slicesOf } from "./progress";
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
export function* readBackupInSteps(bytes: Uint8Array, onProgress?: OnProgress): Steps<Backup | LockedBackup> {
  checkBackupSize(bytes.length);
  const document = yield* parseJson(bytes);
  yield;
  const header = headerSchema.safeParse(document).data;
  if (!header) throw new BackupError("foreign");
  if (typeof header.version === "number" && header.version > BACKUP_HEADER.version)
    throw new BackupError("newer", String(header.version));
  return header.locked ? validate(lockedSchema, document) : yield* readDocument(document, onProgress);
}

export const readBackup = (bytes: Uint8Array) => runThrough(readBackupInSteps(bytes));

export function* unlockInSteps({ locked }: LockedBackup, key: LockKey, onProgress?: OnProgress): Steps<Backup> {
  const bytes = yield* unlock(locked, key, partOf(onProgress, 0, 0.5));
  const backup = yield* readBackupInSteps(bytes, partOf(onProgress, 0.5, 1));
  if (isLocked(backup)) throw new BackupError("damaged", "it is locked twice");
  return backup;
}

export const unlockBackup = async (file: LockedBackup, passphrase: string) =>
  runThrough(unlockInSteps(file, await keyFor(file.locked, passphrase)));

/** The format leaves out an `impact` that was not recorded. */
const asWritten = (record: object) =>
  "impact" in record && record.impact === null ? { ...record, impact: undefined } : record;

/** The document's text, in pieces. */
function* serialise(backup: Backup, onProgress: OnProgress): Steps<string[]> {
  const { format, version, exportedAt, profile } = backup;
  const pieces = [JSON.stringify({ format, version, exportedAt, profile }).slice(0, -1)];
  const count = countUpTo(backup, onProgress);
  for (const name of LIST_NAMES) {
    pieces.push(`,"${name}":[`);
    for (const [start, end] of slicesOf(backup[name].length)) {
      const records = JSON.stringify(backup[name].slice(start, end).map(asWritten));
      pieces.push(start > 0 ? "," : "", records.slice(1, -1));
      yield count(end - start);
    }
    pieces.push("]");
  }
  return [...pieces, "}"];
}

function* encode(pieces: string[]): Steps<Uint8Array> {
  const parts: Uint8Array[] = [];
  let length = 0;
  for (const piece of pieces) {
    const part = new TextEncoder().encode(piece);
    parts.push(part);
    yield checkBackupSize((length += part.length));
  }
  const bytes = new Uint8Array(length);
  parts.reduce((at, part) => (bytes.set(part, at), at + part.length), 0);
  return bytes;
}

export interface Sealing {
  key: LockKey;
  randomBytes: RandomBytes;
}

/** The file's text. One that would be too large to restore is refused now, while the diary still exists. */
export function* writeBackupInSteps(backup: Backup, sealing: Sealing | null, onProgress?: OnProgress): Steps<string> {
  const pieces = yield* serialise(backup, partOf(onProgress, 0, sealing ? 0.3 : 1));
  const bytes = yield* encode(pieces);
  if (!sealing) return pieces.join("");
  const locked = yield* lock(bytes, sealing.key, sealing.randomBytes, partOf(onProgress, 0.3, 1));
  yield;
  const wrapped = JSON.stringify({ ...BACKUP_HEADER, locked });
  checkBackupSize(wrapped.length);
  return wrapped;
}

export const writeBackup = async (backup: Backup, locking: Locking | null) =>
  runThrough(writeBackupInSteps(backup, locking && { ...locking, key: await newKey(locking) }));
