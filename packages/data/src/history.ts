import type { Day, Entry } from "@allergy-diary/domain";
import { infiniteQueryOptions } from "@tanstack/react-query";
import type { Database } from "./database/connection";
import { FIRST_DAY } from "./database/in-order";
import { localQuery, localRead } from "./database/queries";
import { readRecords } from "./database/records";
import { NEWEST_FIRST, POSITION, positionOf } from "./entries";

const PAGE_SIZE = 50;

/** The entries since a day, newest first. There is no last day: one logged further east can be dated tomorrow. */
export function entryPagesQuery(db: Database, from: Day = FIRST_DAY) {
  return infiniteQueryOptions({
    ...localRead(["entries"]),
    queryKey: ["diary", "entryPages", from],
    initialPageParam: null as Entry | null,
    getNextPageParam: (page: Entry[]) => page[PAGE_SIZE - 1],
    queryFn({ pageParam: last }) {
      const older = last ? `AND (day, moment, id) < ${POSITION}` : "";
      const clause = `WHERE day >= ? ${older} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`;
      return readRecords(db, "entries", clause, [from, ...(last ? positionOf(last) : [])]);
    },
  });
}

/** Each logged day's highest severity since a day, oldest first. */
export function dailySeverityQuery(db: Database, from: Day = FIRST_DAY) {
  return localQuery(["entries"], ["dailySeverity", from], async () => {
    // One JSON value crosses from SQLite far faster than thousands of rows.
    const [row] = await db.all<{ days: string }>(
      `SELECT json_group_array(json_array(day, worst)) AS days
       FROM (SELECT day, max(severity) AS worst FROM entries WHERE day >= ? GROUP BY day ORDER BY day)`,
      [from],
    );
    return new Map(JSON.parse(row?.days ?? "[]") as [Day, number][]);
  });
}
