import { MIGRATIONS, openDatabase, putProfile, putRecords, type SqlDriver } from "@allergy-diary/data";
import { LIST_NAMES } from "@allergy-diary/domain";
import type { Backup } from "@allergy-diary/domain/backup";
import Sqlite from "better-sqlite3-multiple-ciphers";

/** Real SQLite under Node, for tests and benchmarks. */
export function nodeDriver(path = ":memory:"): SqlDriver & { connection: Sqlite.Database } {
  const connection = new Sqlite(path);
  return {
    connection,
    exec: async (script) => void connection.exec(script),
    run: async (statement, params) => void connection.prepare(statement).run(params),
    all: async <Row>(statement: string, params: unknown[]) => connection.prepare(statement).all(params) as Row[],
    close: async () => void connection.close(),
  };
}

export type StoredDiary = Pick<Backup, "profile"> & Partial<Backup>;

/** Opens the app's database on a driver and puts a diary in it, as if it had been kept there all along. */
export async function databaseWith(diary: StoredDiary, driver: SqlDriver = nodeDriver()) {
  const db = await openDatabase(driver);
  await db.transaction(async (sql) => {
    await putProfile(sql, diary.profile);
    for (const table of LIST_NAMES) await putRecords(sql, table, diary[table] ?? []);
  });
  return db;
}

/** A database as an earlier version left it, holding these records unchecked. */
export async function databaseOfVersion(version: number, tables: Record<string, object[]>) {
  const driver = nodeDriver();
  await openDatabase(driver, MIGRATIONS.slice(0, version));
  for (const [table, records] of Object.entries(tables))
    for (const record of records)
      await driver.run(`INSERT INTO ${table} (record) VALUES (?)`, [JSON.stringify(record)]);
  return driver;
}

export const version1Database = (tables: Record<string, object[]>) => databaseOfVersion(1, tables);
