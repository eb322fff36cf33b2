import type { SqlDriver } from "@allergy-diary/data";
import { openDatabaseAsync } from "expo-sqlite";

export const DATABASE_NAME = "diary.db";
export const CACHE_ID = "query-cache";

export async function openSqlite(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (script) => connection.execAsync(script),
    run: async (statement, params) => void (await connection.runAsync(statement, params)),
    all: (statement, params) => connection.getAllAsync(statement, params),
    close: () => connection.closeAsync(),
  };
}
