import type { Database } from "../database/connection";

/** Wraps a job so that its runs on one database never overlap. */
export function inTurn<Args extends unknown[], Result>(job: (db: Database, ...args: Args) => Promise<Result>) {
  const turns = new WeakMap<Database, Promise<unknown>>();
  return (db: Database, ...args: Args) => {
    const result = (turns.get(db) ?? Promise.resolve()).then(() => job(db, ...args));
    turns.set(
      db,
      result.catch(() => undefined),
    );
    return result;
  };
}
