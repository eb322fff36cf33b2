import { type Day, dayNumber } from "@allergy-diary/domain";
import { type CompiledQuery, type Kysely, sql } from "kysely";
import type { Connection } from "./connection";
import { type Field, type Tables, VALUE_SCALE } from "./schema";

export interface CellDay {
  cell: number;
  /** Days since 1970-01-01, on the place's own calendar. */
  day: number;
  /** One for each field being written; NaN where there is none. */
  values: readonly number[];
  /** One for each value, from `rankOf`. */
  ranks: readonly number[];
}

const ROWS_PER_STATEMENT = 500;

function compileUpsert(db: Kysely<Tables>, fields: readonly Field[], rowCount: number) {
  const columns = fields.flatMap((field) => [field, `${field}Rank`]);
  const [offered, held] = [(name: string) => sql.ref(`excluded.${name}`), (name: string) => sql.ref(`cells.${name}`)];
  const replaces = (field: Field, rank = `${field}Rank`) =>
    sql<boolean>`(${offered(rank)} > coalesce(${held(rank)}, -1)
      or (${offered(rank)} = ${held(rank)} and ${offered(field)} <> ${held(field)}))`;
  const updates = fields.flatMap((field) =>
    [field, `${field}Rank`].map((name) => [
      name,
      sql`case when ${replaces(field)} then ${offered(name)} else ${held(name)} end`,
    ]),
  );
  const placeholders = { day: 0, cell: 0, ...Object.fromEntries(columns.map((name) => [name, 0])) };
  return db
    .insertInto("cells")
    .values(Array.from({ length: rowCount }, () => placeholders))
    .onConflict((conflict) =>
      conflict
        .columns(["day", "cell"])
        .doUpdateSet(Object.fromEntries(updates))
        .where((where) => where.or(fields.map((field) => replaces(field)))),
    )
    .compile();
}

export function prepareWrites({ db, dialect }: Connection) {
  const exclusively = <Result>(work: (transaction: Kysely<Tables>) => Promise<Result>) =>
    db.transaction().execute(async (transaction) => {
      // Writers take turns, as they do in SQLite; two at once could deadlock. Readers are not held up.
      if (dialect === "postgres") await sql`lock table days in exclusive mode`.execute(transaction);
      return work(transaction);
    });

  return {
    /**
     * Offers values to cells, which keep the better-ranked value field by field. All of it is stored or, if `rows`
     * throws, none. Resolves with the number of cell-days that changed.
     */
    write: (fields: readonly Field[], rows: Iterable<CellDay>) =>
      exclusively(async (transaction) => {
        const days = new Set<number>();
        const keys = new Set<number>();
        let parameters: (number | null)[] = [];
        let upsert: CompiledQuery | undefined;
        let changed = 0;

        async function flush() {
          if (upsert?.parameters.length !== parameters.length) upsert = compileUpsert(db, fields, keys.size);
          changed += Number((await transaction.executeQuery({ ...upsert, parameters })).numAffectedRows);
          keys.clear();
          parameters = [];
        }

        for (const { cell, day, values, ranks } of rows) {
          // PostgreSQL refuses a statement that touches one row twice, as overlapping stations would.
          const key = day * 1e7 + cell;
          if (keys.size === ROWS_PER_STATEMENT || keys.has(key)) await flush();
          keys.add(key);
          days.add(day);
          parameters.push(day, cell);
          values.forEach((value, at) => {
            if (Number.isNaN(value)) parameters.push(null, null);
            else parameters.push(Math.round(value * VALUE_SCALE), ranks[at] ?? 0);
          });
        }
        if (keys.size > 0) await flush();
        for (const day of days) {
          await transaction
            .insertInto("days")
            .values({ day })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        }
        // Without statistics PostgreSQL would plan a scan of the whole table for a point's days.
        if (dialect === "postgres") await sql`analyze cells, days`.execute(transaction);
        return changed;
      }),

    /** Deletes every day before `date`, and resolves with the number of cell-days deleted. */
    prune: (date: Day) =>
      exclusively(async (transaction) => {
        await transaction.deleteFrom("days").where("day", "<", dayNumber(date)).execute();
        const deleted = await transaction.deleteFrom("cells").where("day", "<", dayNumber(date)).executeTakeFirst();
        return Number(deleted.numDeletedRows);
      }),
  };
}
