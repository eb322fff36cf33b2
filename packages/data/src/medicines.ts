import { type Day, EARLIEST_DAY, type Medicine, stampAfter } from "@allergy-diary/domain";
import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { putRecords, readRecords } from "./database/records";

/** Removed medicines too, since past entries name them. */
export const readMedicines = (sql: Sql) => readRecords(sql, "medicines", "ORDER BY rowid");

export const medicinesQuery = (db: Database) => localQuery(["medicines"], ["medicines"], () => readMedicines(db));

/** Stores the medicines as changed now, all or none, and returns them. */
export async function putMedicines(db: Database, medicines: Medicine[]): Promise<Medicine[]> {
  const stamped = medicines.map((medicine) => ({ ...medicine, updatedAt: stampAfter(medicine.updatedAt, new Date()) }));
  await db.transaction((sql) => putRecords(sql, "medicines", stamped));
  return stamped;
}

/** The first and the last day, up to today, on which an entry names the medicine; null if none does. */
export function medicineSpanQuery(db: Database, id: string, today: Day) {
  const end = (order: string) => `(SELECT day FROM entries
    WHERE day BETWEEN ? AND ? AND EXISTS (SELECT 1 FROM json_each(record, '$.medicines') WHERE value = ?)
    ORDER BY day ${order} LIMIT 1)`;
  return localQuery(["entries"], ["medicineSpan", id, today], async () => {
    const params = [EARLIEST_DAY, today, id];
    const [row] = await db.all<{ first: Day | null; last: Day }>(
      `SELECT ${end("ASC")} AS first, ${end("DESC")} AS last`,
      [...params, ...params],
    );
    return row?.first ? { from: row.first, to: row.last } : null;
  });
}
