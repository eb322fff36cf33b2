import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { readRecords } from "./database/records";

/** Removed medicines too, since past entries name them. */
export const readMedicines = (sql: Sql) => readRecords(sql, "medicines", "ORDER BY rowid");

export const medicinesQuery = (db: Database) => localQuery(["medicines"], ["medicines"], () => readMedicines(db));
