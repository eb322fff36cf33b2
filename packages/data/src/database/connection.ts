import type { ListName } from "@allergy-diary/domain";
import { createQueue } from "../queue";

export type SqlValue = string | number | null;

export type Table = "profile" | ListName | "app_state";

/** One open SQLite connection, supplied by the platform. */
export interface SqlDriver {
  exec(script: string): Promise<void>;
  run(statement: string, params: SqlValue[]): Promise<void>;
  all<Row>(statement: string, params: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sql {
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
  /** Names the table that it changes, so that listeners hear of it after the commit. */
  write(table: Table, statement: string, params?: SqlValue[]): Promise<void>;
}

export interface Database extends Sql {
  /** All or nothing. Use only the `sql` handed in: a call on the database itself would wait for the transaction. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  onChange(listener: (tables: ReadonlySet<Table>) => void): () => void;
  /** Finishes what is queued. Every later call is rejected, so nothing is written back after a wipe. */
  close(): Promise<void>;
}

export async function inTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>) {
  await driver.exec("BEGIN");
  try {
    const result = await work();
    await driver.exec("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the first error is the one that matters.
    await driver.exec("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Queues all work on the one connection, where transactions cannot overlap. */
export function connect(driver: SqlDriver): Database {
  const listeners = new Set<(tables: ReadonlySet<Table>) => void>();
  const inOrder = createQueue();
  let closing: Promise<void> | undefined;

  function enqueue<Result>(work: () => Promise<Result>) {
    if (closing) return Promise.reject(new Error("The diary is closed"));
    return inOrder(work);
  }

  async function changing<Result>(work: (sql: Sql) => Promise<Result>) {
    const changed = new Set<Table>();
    const result = await enqueue(() =>
      work({
        all: (statement, params = []) => driver.all(statement, params),
        write(table, statement, params = []) {
          changed.add(table);
          return driver.run(statement, params);
        },
      }),
    );
    if (changed.size > 0) listeners.forEach((listener) => listener(changed));
    return result;
  }

  return {
    all: (statement, params = []) => enqueue(() => driver.all(statement, params)),
    write: (...args) => changing((sql) => sql.write(...args)),
    transaction: (work) => changing((sql) => inTransaction(driver, () => work(sql))),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      listeners.clear();
      return (closing ??= enqueue(() => driver.close()));
    },
  };
}
