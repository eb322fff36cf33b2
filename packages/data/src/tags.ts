import { stampAfter, type Tag } from "@allergy-diary/domain";
import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { putRecords, readRecords } from "./database/records";

/** Removed tags too, since past entries name them. */
export const readTags = (sql: Sql) => readRecords(sql, "tags", "ORDER BY rowid");

export const tagsQuery = (db: Database) => localQuery(["tags"], ["tags"], () => readTags(db));

/** Stores the tag as changed now, and returns it. */
export async function putTag(db: Database, tag: Tag): Promise<Tag> {
  const stamped = { ...tag, updatedAt: stampAfter(tag.updatedAt, new Date()) };
  await putRecords(db, "tags", [stamped]);
  return stamped;
}
