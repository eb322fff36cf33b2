import Database from "better-sqlite3";
import { Kysely, sql, SqliteDialect } from "kysely";
import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import {
  type Connection,
  type HeldRow,
  type Key,
  READER_PATIENCE_MS,
  type Row,
  type Writer,
  WRITER_PATIENCE_MS,
} from "./connection";
import { COLUMNS_OF, selectHeld, type Tables } from "./schema";

function writerOf(file: Database.Database, db: Kysely<Tables>): Writer {
  return {
    db,
    held(keys) {
      const statement = file.prepare<Key, HeldRow>(selectHeld("(select ? as day, ? as cell) as asked")).raw();
      return keys.map((key) => statement.get(...key) as HeldRow);
    },
    put(table, rows) {
      const statement = file.prepare(`replace into ${table} values (${COLUMNS_OF[table].map(() => "?").join()})`);
      for (const row of rows) statement.run(row);
    },
  };
}

/** One JSON text crosses into JavaScript faster than a value for each column does. */
function asJsonRead(file: Database.Database, select: string) {
  const columns = Array.from(file.prepare(select).columns(), (_, at) => `c${at}`);
  const gathered = `with found(${columns}) as (${select}) select json_group_array(json_array(${columns})) from found`;
  const statement = file.prepare<[(number | string)[]], string>(gathered).pluck();
  return (parameters: (number | string)[]): Row[] => JSON.parse(statement.get(parameters) as string);
}

export function connectSqlite(path: string): Connection {
  mkdirSync(dirname(path), { recursive: true });
  const file = new Database(path, { timeout: READER_PATIENCE_MS });
  try {
    file.pragma("journal_mode = wal");
    file.pragma("journal_size_limit = 16000000");
  } catch (error) {
    file.close();
    throw error;
  }
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: file }) });

  return {
    dialect: "sqlite",
    db,
    listed: sql`(select value from json_each(${""}))`,
    prepare: (query) => asJsonRead(file, query.compile().sql),
    probe() {
      const afresh = new Database(path, { readonly: true, timeout: READER_PATIENCE_MS });
      try {
        afresh.prepare("select day from cells limit 1").get();
      } finally {
        afresh.close();
      }
    },
    exclusively: (work) =>
      db.connection().execute(async (own) => {
        file.pragma(`busy_timeout = ${WRITER_PATIENCE_MS}`);
        try {
          file.exec("begin immediate");
          const result = await work(writerOf(file, own));
          file.exec("commit");
          return result;
        } finally {
          // After a full disk SQLite has rolled back by itself, and a second rollback's error would hide the cause.
          if (file.inTransaction) file.exec("rollback");
          file.pragma(`busy_timeout = ${READER_PATIENCE_MS}`);
        }
      }),
  };
}
