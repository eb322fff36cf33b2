import { type Lists, localDay, localTimestamp } from "@allergy-diary/domain";
import {
  type Holdings,
  type Incoming,
  NO_LISTS,
  type OnProgress,
  partOf,
  planRestore,
  type RestoreMode,
  type RestorePlan,
} from "@allergy-diary/domain/backup";
import { forgetAnswers } from "../conditions/past";
import type { Database, Sql } from "../database/connection";
import { readDeletedIds } from "../database/records";
import { noteRestore, runInSlices } from "../insights";
import { noteBackup } from "./backup-status";
import { readHoldings, readMark, readRevision, readSnapshot } from "./holdings";
import { changesHomes, copyLedger, writeChanges } from "./write-changes";

export interface RestoreChoices {
  mode?: RestoreMode;
  bringBackDeleted?: boolean;
  /** The locked copy goes with Delete all, so what comes from it is in no backup file. */
  isLockedCopy?: boolean;
  now?: Date;
}

export interface Restored extends RestorePlan {
  /** Gives back the diary as it was. All or nothing. */
  undo(onProgress?: OnProgress): Promise<void>;
}

export interface PreparedRestore extends RestorePlan {
  /** Writes this very plan, all or nothing. It rejects with an `OutdatedPlanError` if the diary has been changed. */
  apply(onProgress?: OnProgress): Promise<Restored>;
}

export class OutdatedPlanError extends Error {}

type Choices = Required<RestoreChoices>;

async function plan(sql: Sql, before: Holdings, file: Incoming, choices: Choices, onProgress?: OnProgress) {
  const deleted = {
    entries: await readDeletedIds(sql, "entries"),
    remedies: await readDeletedIds(sql, "remedies"),
    places: await readDeletedIds(sql, "places"),
  };
  const steps = planRestore(before, file, { ...choices, today: localDay(choices.now), deleted, onProgress });
  return runInSlices(sql, steps);
}

/** Writes the plan, and returns what takes it back. */
async function write(sql: Sql, planned: RestorePlan, file: Incoming, choices: Choices, onProgress?: OnProgress) {
  const { mode, isLockedCopy, now } = choices;
  const start = await readMark(sql);
  const putBack = {
    state: await copyLedger(sql, "app_state"),
    deletions: await copyLedger(sql, "deletions"),
    unsaved: await copyLedger(sql, "unsaved"),
  };
  async function forgetUnsaved(sql: Sql, after: number, upTo: number) {
    await sql.write("app_state", "DELETE FROM unsaved WHERE number > ? AND number <= ?", [after, upTo]);
    await putBack.unsaved(sql);
  }

  await writeChanges(sql, planned, "after", onProgress);
  const end = await readMark(sql);
  if (mode === "replace") await sql.write("app_state", "DELETE FROM deletions");
  if (changesHomes(planned)) await forgetAnswers(sql);
  if (mode !== "import") await noteRestore(sql);
  if (mode !== "import" && !isLockedCopy) {
    // What came out of a backup needs no reminder to make one.
    const madeAt = Date.parse(file.exportedAt) > +now ? localTimestamp(now) : file.exportedAt;
    if (mode === "replace" || planned.before.entries.length === 0) await noteBackup(sql, madeAt, end);
    else await forgetUnsaved(sql, start, end);
  }

  return async (later: Sql, onUndoing?: OnProgress) => {
    const resumed = await readMark(later);
    await writeChanges(later, planned, "before", onUndoing);
    await later.write("app_state", "DELETE FROM unsaved WHERE number > ?", [resumed]);
    await forgetUnsaved(later, start, end);
    for (const table of ["app_state", "deletions"]) await later.write("app_state", `DELETE FROM ${table}`);
    await putBack.state(later);
    await putBack.deletions(later);
  };
}

/** What a restore would do, and the means to do it. Nothing is written yet. */
export async function prepareRestore(
  db: Database,
  file: Incoming,
  { mode = "add", bringBackDeleted = false, isLockedCopy = false, now = new Date() }: RestoreChoices = {},
  onProgress?: OnProgress,
): Promise<PreparedRestore> {
  const choices = { mode, bringBackDeleted, isLockedCopy, now };
  const { holdings, mark, revision } = await readSnapshot(db, partOf(onProgress, 0, 0.4));
  const shown = await plan(db, holdings, file, choices, partOf(onProgress, 0.4, 1));

  const apply = (onWriting?: OnProgress) =>
    db.transaction(async (sql): Promise<Restored> => {
      if (mark !== (await readMark(sql))) throw new OutdatedPlanError();
      // A job may have stored conditions since, which changes the plan in those alone.
      const isCurrent = revision === (await readRevision(sql));
      const planned = isCurrent ? shown : await plan(sql, await readHoldings(sql), file, choices);
      const takeBack = await write(sql, planned, file, choices, onWriting);
      return { ...planned, undo: (onUndoing) => db.transaction((later) => takeBack(later, onUndoing)) };
    });
  return { ...shown, apply };
}

export const restoreBackup = async (db: Database, file: Incoming, choices?: RestoreChoices, onProgress?: OnProgress) =>
  (await prepareRestore(db, file, choices, partOf(onProgress, 0, 0.3))).apply(partOf(onProgress, 0.3, 1));

export type Imported = Pick<Lists, "entries" | "tags" | "medicines" | "remedies">;

export const asIncoming = ({ entries, tags, medicines, remedies }: Imported): Incoming => ({
  ...NO_LISTS,
  ...{ entries, tags, medicines, remedies },
  profile: null,
  exportedAt: localTimestamp(new Date()),
});

export const importEntries = (db: Database, imported: Imported) =>
  restoreBackup(db, asIncoming(imported), { mode: "import" });
