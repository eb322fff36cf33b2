import type { Tag } from "@allergy-diary/domain";
import { useMutation } from "@tanstack/react-query";
import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { putRecords, readRecords } from "./database/records";
import { NEWEST_FIRST } from "./entries";

const RECENT_ENTRIES = 200;

/** Removed tags too, since past entries name them. */
export const readTags = (sql: Sql) => readRecords(sql, "tags", "ORDER BY rowid");

export const tagsQuery = (db: Database) => localQuery(["tags"], ["tags"], () => readTags(db));

/** Tag ids, the most used of late first. Among equals the person's own come before the defaults. */
export function tagOrderQuery(db: Database) {
  return localQuery(["tags", "entries"], ["tagOrder"], async () => {
    const rows = await db.all<{ id: string }>(
      `SELECT tags.id FROM tags LEFT JOIN (
         SELECT value, count(*) AS uses
         FROM (SELECT record FROM entries ${NEWEST_FIRST} LIMIT ${RECENT_ENTRIES}), json_each(record, '$.triggerTags')
         GROUP BY value
       ) ON value = tags.id
       ORDER BY coalesce(uses, 0) DESC, json_extract(tags.record, '$.isDefault'), tags.rowid`,
    );
    return rows.map(({ id }) => id);
  });
}

export const putTag = (db: Database, tag: Tag) => putRecords(db, "tags", [tag]);

export const usePutTag = (db: Database) => useMutation({ mutationFn: (tag: Tag) => putTag(db, tag) });
