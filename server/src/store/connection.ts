import Database from "better-sqlite3";
import { type Compilable, Kysely, PostgresDialect, SqliteDialect } from "kysely";
import { createHash } from "node:crypto";
import { mkdirSync } from "node:fs";
import { join } from "node:path";
import pg from "pg";
import type { Tables } from "./schema";

export type Row = (number | null)[];
export type PreparedRead = (parameters: number[]) => Row[] | Promise<Row[]>;

export interface Connection {
  dialect: "sqlite" | "postgres";
  db: Kysely<Tables>;
  /** Compiles a query once, to be run with new parameters. Building a query costs more than SQLite takes to run it. */
  prepare(query: Compilable): PreparedRead;
}

/** How long an import waits for another one to finish. Readers never wait. */
const WRITER_PATIENCE_MS = 15 * 60_000;

export function connectSqlite(dataDir: string): Connection {
  mkdirSync(dataDir, { recursive: true });
  const file = new Database(join(dataDir, "cells.sqlite"), { timeout: WRITER_PATIENCE_MS });
  file.pragma("journal_mode = wal");
  file.pragma("journal_size_limit = 16000000");

  // An import repeats one long statement thousands of times.
  let latest: Database.Statement | undefined;
  const database = {
    close: () => file.close(),
    prepare: (text: string) => (latest?.source === text ? latest : (latest = file.prepare(text))),
  };
  return {
    dialect: "sqlite",
    db: new Kysely<Tables>({ dialect: new SqliteDialect({ database }) }),
    prepare(query) {
      const statement = file.prepare<[number[]], Row>(query.compile().sql).raw();
      return (parameters) => statement.all(parameters);
    },
  };
}

export function connectPostgres(connectionString: string): Connection {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // The pool replaces a connection that breaks while idle, but its unheard error would end the process.
  pool.on("error", () => {});
  return {
    dialect: "postgres",
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) }),
    prepare(query) {
      const text = query.compile().sql;
      const name = createHash("sha1").update(text).digest("hex");
      return async (values) => (await pool.query<Row>({ name, text, values, rowMode: "array" })).rows;
    },
  };
}
