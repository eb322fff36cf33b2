import { LIST_NAMES, type ListName, type Lists, mapLists } from "@allergy-diary/domain";
import { type Holdings, type OnProgress, slicesOf } from "@allergy-diary/domain/backup";
import type { Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { readRecords } from "../database/records";
import { readProfile } from "../profile";

/** Grows with every change to what the person made, which is all but the conditions and the briefs. */
export async function readMark(sql: Sql) {
  const [row] = await sql.all<{ seq: number }>("SELECT seq FROM sqlite_sequence WHERE name = 'unsaved'");
  return row?.seq ?? 0;
}

/** Grows with every change to the conditions, among others. */
export async function readRevision(sql: Sql) {
  const [row] = await sql.all<{ number: number }>("SELECT number FROM revision");
  return row?.number ?? 0;
}

export const entryCountQuery = (sql: Sql) =>
  localQuery(["entries"], ["entryCount"], async () => {
    const [row] = await sql.all<{ count: number }>("SELECT count(*) AS count FROM entries");
    return row?.count ?? 0;
  });

async function readLastRow(sql: Sql, table: ListName) {
  const [row] = await sql.all<{ last: number | null }>(`SELECT max(rowid) AS last FROM ${table}`);
  return row?.last ?? 0;
}

/** In batches, so that a long diary holds up neither the screen nor a save. */
export async function readHoldings(sql: Sql, onProgress?: OnProgress): Promise<Holdings> {
  const batches: { table: ListName; rows: readonly [number, number] }[] = [];
  for (const table of LIST_NAMES)
    for (const rows of slicesOf(await readLastRow(sql, table))) batches.push({ table, rows });

  const lists = mapLists((): unknown[] => []);
  for (const [index, { table, rows }] of batches.entries()) {
    lists[table].push(...(await readRecords(sql, table, "WHERE rowid > ? AND rowid <= ? ORDER BY rowid", [...rows])));
    onProgress?.((index + 1) / batches.length);
  }
  return { profile: await readProfile(sql), ...(lists as Lists) };
}

/** The diary as it was at one moment, although no transaction holds it still: a change meanwhile has it read again. */
export async function readSnapshot(sql: Sql, onProgress?: OnProgress) {
  for (;;) {
    const [mark, revision] = [await readMark(sql), await readRevision(sql)];
    const holdings = await readHoldings(sql, onProgress);
    if (mark === (await readMark(sql))) return { holdings, mark, revision };
  }
}
