import type { Steps } from "@allergy-diary/domain/analysis";
import {
  type Backup,
  BackupError,
  type DamagedRecord,
  DamagedRecordsError,
  isLocked,
  keyFor,
  type LockedBackup,
  type LockKey,
  type OnProgress,
  partOf,
  readBackupInSteps,
  type Restorable,
  unlockInSteps,
} from "@allergy-diary/domain/backup";
import { useState } from "react";
import { useTask } from "~/hooks/use-task";
import { readCopy } from "~/lib/copy-storage";
import { useHandedFile } from "~/lib/handed-file";
import { inSlices } from "~/lib/in-slices";
import { pickFile } from "~/lib/pick-file";

export interface OpenedBackup {
  backup: Restorable;
  damaged: DamagedRecord[];
  /** Only for the locked copy that was found on this phone. */
  copyKey?: LockKey;
}

interface Chosen {
  locked?: LockedBackup;
  isCopy?: boolean;
  opened?: OpenedBackup;
}

async function open(steps: Steps<Backup | LockedBackup>, copyKey?: LockKey): Promise<Chosen> {
  try {
    const file = await inSlices(steps);
    return isLocked(file) ? { locked: file } : { opened: { backup: file, damaged: [], copyKey } };
  } catch (error) {
    if (error instanceof DamagedRecordsError)
      return { opened: { backup: error.rest, damaged: error.records, copyKey } };
    throw error;
  }
}

export interface BackupSource {
  startsWithCopy: boolean;
  /** Is offered each picked file first, and says whether it has taken it elsewhere. */
  divert?: (bytes: Uint8Array) => boolean;
}

/** From choosing a file to having its records. */
export function useBackupFile({ startsWithCopy, divert }: BackupSource) {
  const [chosen, setChosen] = useState<Chosen>({});
  const [isReading, setReading] = useState(false);
  const { running, failed, share, run } = useTask<"choose" | "unlock">();

  async function read(bytes: Uint8Array, onProgress: OnProgress, isCopy = false) {
    setChosen({});
    setReading(true);
    setChosen({ ...(await open(readBackupInSteps(bytes, onProgress)).finally(() => setReading(false))), isCopy });
  }

  const choose = () =>
    run("choose", async (onProgress) => {
      const bytes = await pickFile().catch((error: unknown) => {
        setChosen({});
        throw error;
      });
      if (bytes && !divert?.(bytes)) await read(bytes, onProgress);
    });

  const unlock = (file: LockedBackup, passphrase: string) =>
    run("unlock", async (onProgress) => {
      const key = await keyFor(file.locked, passphrase, partOf(onProgress, 0, 0.5));
      setChosen(await open(unlockInSteps(file, key, partOf(onProgress, 0.5, 1)), chosen.isCopy ? key : undefined));
    });

  useHandedFile(
    (bytes) => run("choose", (onProgress) => read(bytes, onProgress)),
    () => startsWithCopy && run("choose", async (onProgress) => read(await readCopy(), onProgress, true)),
  );

  const failure =
    failed && (failed.error instanceof BackupError ? failed.error : ({ reason: "unreadable", detail: "" } as const));
  return { ...chosen, running, isReading, failure, share, choose, unlock };
}
