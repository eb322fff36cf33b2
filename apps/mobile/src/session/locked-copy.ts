import { createQueue, type Database } from "@allergy-diary/data";
import {
  COPY_OFF,
  type CopyFailure,
  copyNoticeDismissal,
  copyState,
  isCopyDue,
  makeBackup,
  readCopyBasis,
} from "@allergy-diary/data/backup";
import { localDay } from "@allergy-diary/domain";
import { BackupError, type LockKey, type OnProgress } from "@allergy-diary/domain/backup";
import { deleteCopy, hasCopy, readCopyKey, replaceCopy, storeCopyKey } from "~/lib/copy-storage";
import { noteFailure } from "~/lib/failure-log";
import { randomBytes } from "~/lib/random-bytes";

/** So that a write that is under way cannot bring back a copy that was deleted, or one with the old passphrase. */
const inOrder = createQueue();

async function noteWritten(db: Database, basis: string) {
  await copyState.write(db, { isOn: true, written: { on: localDay(new Date()), basis }, failure: null });
}

async function write(
  db: Database,
  key: LockKey,
  { isNew = false, onProgress }: { isNew?: boolean; onProgress?: OnProgress },
) {
  const basis = await readCopyBasis(db);
  const { content } = await makeBackup(db, new Date(), { key, randomBytes }, onProgress);
  await replaceCopy(content, isNew ? key : undefined);
  await noteWritten(db, basis);
}

export const copyFailureOf = (error: unknown): CopyFailure => (error instanceof BackupError ? "tooLarge" : "write");

/** Switches the copy on, or gives it another passphrase. If it rejects, the copy is as it was. */
export const lockCopyWith = (db: Database, key: LockKey, onProgress: OnProgress) =>
  inOrder(() => write(db, key, { isNew: true, onProgress }));

/** Writes the copy if it is on and due. A failure is stored, so that it shows after a run in the background too. */
export const renewCopy = (db: Database, { mayRetry }: { mayRetry: boolean }) =>
  inOrder(async () => {
    const state = await copyState.read(db);
    if (!state.isOn || (state.failure && !mayRetry)) return;
    if (!state.failure && hasCopy() && !isCopyDue(state, await readCopyBasis(db), localDay(new Date()))) return;
    const fail = (failure: CopyFailure) => copyState.write(db, { ...state, failure });
    const key = await readCopyKey().catch(() => null);
    if (!key) return fail("keyLost");
    await write(db, key, {}).catch((error: unknown) => {
      noteFailure("lockedCopy", error);
      return fail(copyFailureOf(error));
    });
  });

/** The copy that was found has been restored, and is kept current from now on under the same passphrase. */
export const goOnWithCopy = (db: Database, key: LockKey) =>
  inOrder(async () => {
    // The diary is back either way. Without its key, the copy's next run says what to do.
    await storeCopyKey(key).catch(() => undefined);
    await noteWritten(db, "");
  });

export const eraseCopy = () => inOrder(deleteCopy);

/** Home then does not offer it straight away again. */
export const switchCopyOff = (db: Database) =>
  inOrder(async () => {
    await deleteCopy();
    await copyNoticeDismissal.write(db, localDay(new Date()));
    await copyState.write(db, COPY_OFF);
  });
