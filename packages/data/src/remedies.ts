import { type Remedy, stampAfter, tidyLabel } from "@allergy-diary/domain";
import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { putRecords, readRecords } from "./database/records";

export const readRemedies = (sql: Sql) => readRecords(sql, "remedies", "ORDER BY rowid");

export const remediesQuery = (db: Database) => localQuery(["remedies"], ["remedies"], () => readRemedies(db));

export const putRemedy = (sql: Sql, remedy: Remedy, now: Date) =>
  putRecords(sql, "remedies", [
    { ...remedy, label: tidyLabel(remedy.label), updatedAt: stampAfter(remedy.updatedAt, now) },
  ]);

export const deleteRemedy = (sql: Sql, id: string) => sql.write("remedies", "DELETE FROM remedies WHERE id = ?", [id]);
