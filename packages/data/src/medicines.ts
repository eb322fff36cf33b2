import { type Medicine, stampAfter } from "@allergy-diary/domain";
import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { putRecords, readRecords } from "./database/records";

/** Removed medicines too, since past entries name them. */
export const readMedicines = (sql: Sql) => readRecords(sql, "medicines", "ORDER BY rowid");

export const medicinesQuery = (db: Database) => localQuery(["medicines"], ["medicines"], () => readMedicines(db));

/** Stores the medicine as changed now, and returns it. */
export async function putMedicine(db: Database, medicine: Medicine): Promise<Medicine> {
  const stamped = { ...medicine, updatedAt: stampAfter(medicine.updatedAt, new Date()) };
  await putRecords(db, "medicines", [stamped]);
  return stamped;
}
