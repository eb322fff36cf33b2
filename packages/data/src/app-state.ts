import type { Sql } from "./database/connection";
import { localQuery } from "./database/queries";

/** A small value that belongs to this installation, such as when the last backup was made. Backups leave it out. */
export function appState<Value>(key: string, initial: Value) {
  async function read(sql: Sql) {
    const [row] = await sql.all<{ value: string }>("SELECT value FROM app_state WHERE key = ?", [key]);
    return row ? (JSON.parse(row.value) as Value) : initial;
  }
  return {
    read,
    write: (sql: Sql, value: Value) =>
      sql.write("app_state", "INSERT OR REPLACE INTO app_state VALUES (?, ?)", [key, JSON.stringify(value)]),
    query: (sql: Sql) => localQuery(["app_state"], ["appState", key], () => read(sql)),
  };
}
