import type { Sql } from "./connection";

const HOLD_MS = 500;

let hold: { timer: ReturnType<typeof setTimeout>; waiting: (() => void)[] } | undefined;

/** Call it on every touch: long jobs then stand still until the tap has been answered. */
export function holdBackgroundWork() {
  const waiting = hold?.waiting ?? [];
  clearTimeout(hold?.timer);
  const timer = setTimeout(() => {
    hold = undefined;
    waiting.forEach((resume) => resume());
  }, HOLD_MS);
  hold = { timer, waiting };
}

/** The database as a long job sees it: each read gives way to taps. */
export function inBackground(sql: Sql): Sql {
  return {
    write: sql.write,
    async all(statement, params) {
      if (hold) await new Promise<void>((resume) => hold?.waiting.push(resume));
      return sql.all(statement, params);
    },
  };
}
