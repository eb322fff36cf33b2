import { LIST_NAMES, type ListName, type RecordOf } from "@allergy-diary/domain";
import {
  type Holdings,
  isSame,
  type ListChanges,
  type OnProgress,
  type RestorePlan,
  slicesOf,
} from "@allergy-diary/domain/backup";
import type { Sql } from "../database/connection";
import { deleteRecords, putRecords } from "../database/records";
import { putProfile } from "../profile";

/** These are shown in the order of their rows, so each is written anew as a whole. */
const ORDERED: ListName[] = ["tags", "medicines", "remedies"];

/** Whether the past's conditions would be asked for elsewhere, or from another day. */
export function changesHomes({ before, after }: RestorePlan) {
  const homesOf = ({ profile }: Holdings) =>
    profile && [profile.homeLat, profile.homeLon, profile.pastHomes, profile.disclaimerAcceptedAt];
  return !isSame(homesOf(before), homesOf(after));
}

function listWrites(sql: Sql, table: ListName, plan: RestorePlan, to: "before" | "after") {
  const { added, updated, removed }: ListChanges<RecordOf<ListName>> = plan.changes[table];
  const inBatches = (records: RecordOf<ListName>[], write: typeof deleteRecords<ListName>) =>
    slicesOf(records.length).map((rows) => () => write(sql, table, records.slice(...rows)));

  // On the way back, conditions may have been fetched for the restored home meanwhile.
  const isWhole = ORDERED.includes(table) || (table === "conditions" && to === "before" && changesHomes(plan));
  if (isWhole && (table === "conditions" || !isSame(plan.before[table], plan.after[table])))
    return [() => sql.write(table, `DELETE FROM ${table}`), ...inBatches(plan[to][table], putRecords)];
  const [coming, going] = to === "after" ? [added, removed] : [removed, added];
  return [
    ...inBatches(going, deleteRecords),
    ...inBatches([...updated.map((pair) => pair[to]), ...coming], putRecords),
  ];
}

/** Takes the diary to one side of a plan from the other. */
export async function writeChanges(sql: Sql, plan: RestorePlan, to: "before" | "after", onProgress?: OnProgress) {
  const { profile } = plan[to];
  if (!isSame(plan.before.profile, plan.after.profile))
    await (profile ? putProfile(sql, profile) : sql.write("profile", "DELETE FROM profile"));
  const writes = LIST_NAMES.flatMap((table) => listWrites(sql, table, plan, to));
  for (const [index, write] of writes.entries()) {
    await write();
    onProgress?.((index + 1) / writes.length);
  }
}

const LEDGERS = { app_state: ["key", "value"], deletions: ["source", "id"], unsaved: ["number", "source", "id"] };

/** Copies a table of what the app notes beside the records. The result puts back the rows that are missing by then. */
export async function copyLedger(sql: Sql, table: keyof typeof LEDGERS) {
  const columns = LEDGERS[table];
  const [copy] = await sql.all<{ rows: string }>(
    `SELECT json_group_array(json_array(${columns.join()})) AS rows FROM ${table}`,
  );
  const values = columns.map((_, index) => `value ->> ${index}`).join();
  return (later: Sql) =>
    later.write("app_state", `INSERT OR IGNORE INTO ${table} (${columns.join()}) SELECT ${values} FROM json_each(?)`, [
      copy?.rows ?? "[]",
    ]);
}
