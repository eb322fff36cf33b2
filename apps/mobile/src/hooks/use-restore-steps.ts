import {
  type Backup,
  BackupError,
  type BackupFailure,
  type LockedBackup,
  readBackup,
  type RestoreOutcome,
  unlockBackup,
} from "@allergy-diary/domain/backup";
import { useRef, useState } from "react";
import { pickBackupFile } from "~/lib/pick-backup";
import { useKeyProgress } from "./use-key-progress";

export interface RestoreFailure {
  reason: BackupFailure | "unreadable" | "write";
  detail?: string;
}

interface Steps {
  file?: Backup | LockedBackup;
  outcome?: RestoreOutcome;
  failure?: RestoreFailure;
  running?: "choose" | "unlock" | "restore";
}

/** Choose, unlock, restore. It uses no query client, since the recovery screen has none. */
export function useRestoreSteps(apply: (backup: Backup) => Promise<RestoreOutcome>) {
  const [steps, setSteps] = useState<Steps>({});
  const { share, onProgress } = useKeyProgress();
  const isRunning = useRef(false);

  async function run(running: Steps["running"], work: () => Promise<Steps>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setSteps({ file: steps.file, running });
    try {
      setSteps(await work());
    } catch (error) {
      const failure: RestoreFailure =
        error instanceof BackupError ? error : { reason: running === "restore" ? "write" : "unreadable" };
      const canRetry = failure.reason === "wrongPassphrase" || failure.reason === "write";
      setSteps({ file: canRetry ? steps.file : undefined, failure });
    }
    isRunning.current = false;
  }

  return {
    ...steps,
    share,
    choose: () =>
      run("choose", async () => {
        const bytes = await pickBackupFile();
        return { file: bytes ? readBackup(bytes) : steps.file };
      }),
    unlock: (locked: LockedBackup, passphrase: string) =>
      run("unlock", async () => ({ file: await unlockBackup(locked, passphrase, onProgress) })),
    restore: (backup: Backup) => run("restore", async () => ({ outcome: await apply(backup) })),
  };
}
