import {
  OutdatedPlanError,
  type PreparedRestore,
  prepareRestore,
  type RestoreChoices,
  type Restored,
} from "@allergy-diary/data/backup";
import type { Incoming, OnProgress } from "@allergy-diary/domain/backup";
import { useEffect, useEffectEvent, useState } from "react";
import { useDatabase } from "~/hooks/use-database";
import { useTask } from "~/hooks/use-task";

interface Stage {
  /** The choices that `plan` was made for. */
  choices: RestoreChoices;
  plan?: PreparedRestore;
  restored?: Restored;
  isUndone?: boolean;
}

/** Plans a restore, writes the plan that was shown, and takes it back. */
export function useRestorePlan(file: Incoming, initial: RestoreChoices, onRestored?: (restored: Restored) => unknown) {
  const db = useDatabase();
  const [stage, setStage] = useState<Stage>({ choices: initial });
  const { run, ...task } = useTask<"plan" | "write" | "undo">();

  async function prepare(choices: RestoreChoices, onProgress?: OnProgress) {
    setStage({ choices, plan: await prepareRestore(db, file, choices, onProgress) });
  }
  const choose = (change: RestoreChoices) =>
    run("plan", (onProgress) => prepare({ ...stage.choices, ...change }, onProgress));
  const start = useEffectEvent(() => void choose({}));
  useEffect(() => start(), []);

  const apply = (plan: PreparedRestore) =>
    run("write", async (onProgress) => {
      const restored = await plan.apply(onProgress).catch(async (error: unknown) => {
        if (error instanceof OutdatedPlanError) await prepare(stage.choices);
        throw error;
      });
      try {
        await onRestored?.(restored);
      } finally {
        setStage({ ...stage, restored });
      }
    });

  const undo = (restored: Restored) =>
    run("undo", async (onProgress) => {
      await restored.undo(onProgress);
      setStage({ ...stage, isUndone: true });
    });

  return { ...stage, ...task, choose, apply, undo };
}

export type RestoreState = ReturnType<typeof useRestorePlan>;
