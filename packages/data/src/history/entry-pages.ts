import { believableDays, type Day, type DaySpan, type Entry } from "@allergy-diary/domain";
import { infiniteQueryOptions } from "@tanstack/react-query";
import type { Database } from "../database/connection";
import { localQuery, localRead } from "../database/queries";
import { readRecords } from "../database/records";
import { NEWEST_FIRST, POSITION, positionOf } from "../entries";
import { conditionOf, type EntryFilter, NO_FILTER } from "./entry-filter";

const PAGE_SIZE = 50;
const MISDATED_SHOWN = 3;

/** A period's entries, newest first. */
export function entryPagesQuery(db: Database, { from, to }: DaySpan, filter: EntryFilter = NO_FILTER) {
  return infiniteQueryOptions({
    ...localRead(["entries"]),
    queryKey: ["diary", "entryPages", from, to, filter],
    initialPageParam: null as Entry | null,
    getNextPageParam: (page: Entry[]) => page[PAGE_SIZE - 1],
    queryFn({ pageParam: last }) {
      const { condition, params } = conditionOf(filter);
      const older = last ? `AND (day, moment, id) < ${POSITION}` : "";
      const clause = `WHERE day BETWEEN ? AND ? ${older} ${condition} ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}`;
      return readRecords(db, "entries", clause, [from, to, ...(last ? positionOf(last) : []), ...params]);
    },
  });
}

/** How many of a period's entries pass a filter, and on how many days. */
export function matchCountQuery(db: Database, { from, to }: DaySpan, filter: EntryFilter) {
  return localQuery(["entries"], ["matchCount", from, to, filter], async () => {
    const { condition, params } = conditionOf(filter);
    const [row] = await db.all<{ entries: number; days: number }>(
      `SELECT count(*) AS entries, count(DISTINCT day) AS days FROM entries WHERE day BETWEEN ? AND ? ${condition}`,
      [from, to, ...params],
    );
    return row ?? { entries: 0, days: 0 };
  });
}

/** Where the diary begins, and the entries that a wrong clock or a mistyped year put outside it. */
export function diaryExtentQuery(db: Database, today: Day) {
  const { from, to } = believableDays(today);
  const outside = "WHERE day < ? OR day > ?";
  return localQuery(["entries"], ["extent", today], async () => {
    const [row] = await db.all<{ firstDay: Day | null; misdatedCount: number }>(
      `SELECT (SELECT min(day) FROM entries WHERE day BETWEEN ? AND ?) AS firstDay,
              (SELECT count(*) FROM entries ${outside}) AS misdatedCount`,
      [from, to, from, to],
    );
    const { firstDay = null, misdatedCount = 0 } = row ?? {};
    const clause = `${outside} ${NEWEST_FIRST} LIMIT ${MISDATED_SHOWN}`;
    const misdated = misdatedCount > 0 ? await readRecords(db, "entries", clause, [from, to]) : [];
    return { firstDay, misdatedCount, misdated };
  });
}
