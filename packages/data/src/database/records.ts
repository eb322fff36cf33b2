import type { Brief, Conditions, Entry, Profile, SavedPlace, Tag } from "@allergy-diary/domain";
import type { Sql, SqlValue } from "./connection";

interface Records {
  profile: Profile;
  entries: Entry;
  tags: Tag;
  conditions: Conditions;
  places: SavedPlace;
  briefs: Brief;
}

/** `clause` is what follows the table's name, as in `WHERE day >= ? ORDER BY day`. */
export async function readRecords<Name extends keyof Records>(
  sql: Sql,
  table: Name,
  clause = "",
  params: SqlValue[] = [],
) {
  const rows = await sql.all<{ record: string }>(`SELECT record FROM ${table} ${clause}`, params);
  return rows.map(({ record }) => JSON.parse(record) as Records[Name]);
}

/** Inserts or replaces any number of records in one statement. A replaced record keeps its row, and so its order. */
export function putRecords<Name extends keyof Records>(sql: Sql, table: Name, records: readonly Records[Name][]) {
  // Without a WHERE, SQLite would read ON CONFLICT as the start of a join.
  const statement = `INSERT INTO ${table} (record) SELECT value FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET record = excluded.record`;
  return sql.write(table, statement, [JSON.stringify(records)]);
}
