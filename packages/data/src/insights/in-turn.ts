import type { Database } from "../database/connection";
import { createQueue } from "../queue";

/** Wraps a job so that its runs on one database never overlap. */
export function inTurn<Args extends unknown[], Result>(job: (db: Database, ...args: Args) => Promise<Result>) {
  const queues = new WeakMap<Database, ReturnType<typeof createQueue>>();
  return (db: Database, ...args: Args) => {
    const inOrder = queues.get(db) ?? createQueue();
    queues.set(db, inOrder);
    return inOrder(() => job(db, ...args));
  };
}
