import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { readRecords } from "./database/records";

export const readRemedies = (sql: Sql) => readRecords(sql, "remedies", "ORDER BY rowid");

export const remediesQuery = (db: Database) => localQuery(["remedies"], ["remedies"], () => readRemedies(db));
