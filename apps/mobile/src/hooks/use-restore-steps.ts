import {
  type Backup,
  BackupError,
  type BackupFailure,
  type DamagedRecord,
  DamagedRecordsError,
  isLocked,
  type LockedBackup,
  readBackup,
  type Restorable,
  type RestoreOutcome,
  unlockBackup,
} from "@allergy-diary/domain/backup";
import { useRef, useState } from "react";
import { pickBackupFile } from "~/lib/pick-backup";
import { useKeyProgress } from "./use-key-progress";

interface Choices {
  bringBackDeleted: boolean;
}

export interface RestoreTarget {
  /** Absent where there is no diary to change. */
  preview?: (backup: Restorable) => Promise<RestoreOutcome>;
  apply: (backup: Restorable, choices: Choices) => Promise<RestoreOutcome>;
}

interface RestoreFailure {
  reason: BackupFailure | "unreadable" | "write";
  detail?: string;
}

interface Chosen {
  locked?: LockedBackup;
  opened?: { backup: Restorable; damaged: DamagedRecord[]; changes?: RestoreOutcome };
}

interface Steps extends Chosen {
  outcome?: RestoreOutcome;
  failure?: RestoreFailure;
  running?: "choose" | "unlock" | "restore";
}

/** Choose, unlock, preview, restore. It uses no query client, since the recovery screen has none. */
export function useRestoreSteps({ preview, apply }: RestoreTarget) {
  const [steps, setSteps] = useState<Steps>({});
  const { share, onProgress } = useKeyProgress();
  const isRunning = useRef(false);
  const chosen: Chosen = { locked: steps.locked, opened: steps.opened };

  async function run(running: Steps["running"], work: () => Promise<Steps>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setSteps({ ...chosen, running });
    try {
      setSteps(await work());
    } catch (error) {
      const failure: RestoreFailure =
        error instanceof BackupError ? error : { reason: running === "restore" ? "write" : "unreadable" };
      const canRetry = failure.reason === "wrongPassphrase" || failure.reason === "write";
      setSteps({ ...(canRetry && chosen), failure });
    }
    isRunning.current = false;
  }

  const show = async (backup: Restorable, damaged: DamagedRecord[]): Promise<Chosen> => ({
    opened: { backup, damaged, changes: await preview?.(backup) },
  });

  async function open(read: () => Promise<Backup> | Backup | LockedBackup): Promise<Chosen> {
    try {
      const file = await read();
      return isLocked(file) ? { locked: file } : show(file, []);
    } catch (error) {
      if (error instanceof DamagedRecordsError) return show(error.rest, error.records);
      throw error;
    }
  }

  return {
    ...steps,
    share,
    choose: () =>
      run("choose", async () => {
        const bytes = await pickBackupFile();
        return bytes ? open(() => readBackup(bytes)) : chosen;
      }),
    unlock: (locked: LockedBackup, passphrase: string) =>
      run("unlock", () => open(() => unlockBackup(locked, passphrase, onProgress))),
    restore: (backup: Restorable, choices: Choices) =>
      run("restore", async () => ({ outcome: await apply(backup, choices) })),
  };
}
