import { stampAfter, type Tag } from "@allergy-diary/domain";
import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { putRecords, readRecords } from "./database/records";
import { NEWEST_FIRST } from "./entries";

const RECENT_ENTRIES = 200;

/** Removed tags too, since past entries name them. */
export const readTags = (sql: Sql) => readRecords(sql, "tags", "ORDER BY rowid");

export const tagsQuery = (db: Database) => localQuery(["tags"], ["tags"], () => readTags(db));

/** How many of the latest entries have each tag. */
export function tagUsesQuery(db: Database) {
  return localQuery(["entries"], ["tagUses"], async () => {
    const rows = await db.all<{ id: string; uses: number }>(
      `SELECT value AS id, count(*) AS uses
       FROM (SELECT record FROM entries ${NEWEST_FIRST} LIMIT ${RECENT_ENTRIES}), json_each(record, '$.triggerTags')
       GROUP BY value`,
    );
    return Object.fromEntries(rows.map(({ id, uses }) => [id, uses]));
  });
}

/** Stores the tag as changed now, and returns it. */
export async function putTag(db: Database, tag: Tag): Promise<Tag> {
  const stamped = { ...tag, updatedAt: stampAfter(tag.updatedAt, new Date()) };
  await putRecords(db, "tags", [stamped]);
  return stamped;
}
