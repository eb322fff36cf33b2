import {
  KEY_FIELDS,
  keyValues,
  LIST_SCHEMAS,
  type ListName,
  profileSchema,
  type RecordOf,
} from "@allergy-diary/domain";
import type { Deletable } from "@allergy-diary/domain/backup";
import type { z } from "zod";
import type { Sql, SqlValue } from "./connection";

const SCHEMAS = { profile: profileSchema, ...LIST_SCHEMAS };

export type Records = { [Name in keyof typeof SCHEMAS]: z.infer<(typeof SCHEMAS)[Name]> };

const DEFAULTS: Partial<Record<keyof Records, ReturnType<typeof defaultsOf>>> = {};

function defaultsOf({ shape }: z.ZodObject) {
  const defaults = Object.entries<z.ZodType>(shape).map(
    ([field, type]) => [field, type.safeParse(undefined).data] as const,
  );
  return defaults.filter(([, value]) => value !== undefined);
}

/**
 * `clause` is what follows the table's name, as in `WHERE day >= ? ORDER BY day`. A field that is newer than a record
 * takes its schema's default, so no migration has to write one.
 */
export async function readRecords<Name extends keyof Records>(
  sql: Sql,
  table: Name,
  clause = "",
  params: SqlValue[] = [],
) {
  // One text crosses from SQLite far faster than many rows. group_concat keeps a subquery's order.
  const [row] = await sql.all<{ list: string | null }>(
    `SELECT group_concat(record) AS list FROM (SELECT record FROM ${table} ${clause})`,
    params,
  );
  const records = JSON.parse(`[${row?.list ?? ""}]`) as Record<string, unknown>[];
  const defaults = (DEFAULTS[table] ??= defaultsOf(SCHEMAS[table]));
  for (const fields of records) for (const [field, value] of defaults) fields[field] ??= value;
  return records as Records[Name][];
}

/**
 * Inserts or replaces any number of records in one statement, or rejects if one of them is not valid. A replaced record
 * keeps its row, and so its order.
 */
export async function putRecords<Name extends keyof Records>(sql: Sql, table: Name, records: readonly Records[Name][]) {
  const valid = records.map((record) => SCHEMAS[table].parse(record));
  // Without a WHERE, SQLite would read ON CONFLICT as the start of a join.
  const statement = `INSERT INTO ${table} (record) SELECT value FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET record = excluded.record`;
  return sql.write(table, statement, [JSON.stringify(valid)]);
}

export function deleteRecords<Name extends ListName>(sql: Sql, table: Name, records: readonly RecordOf<Name>[]) {
  const columns = KEY_FIELDS[table].map((field) => field.replace(/[A-Z]/g, "_$&").toLowerCase());
  const keys = `SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`;
  const listed = JSON.stringify(records.map((record) => keyValues(table, record)));
  return sql.write(table, `DELETE FROM ${table} WHERE (${columns.join()}) IN (${keys})`, [listed]);
}

/** The keys of the records that were deleted here, which a restore does not bring back unasked. */
export async function readDeletedIds(sql: Sql, table: Deletable) {
  const rows = await sql.all<{ id: string }>("SELECT id FROM deletions WHERE source = ?", [table]);
  return new Set(rows.map(({ id }) => id));
}
