import {
  type CompleteDraft,
  type Day,
  dayOf,
  type DaySpan,
  EARLIEST_DAY,
  type Entry,
  type EntryChange,
  type EntryDetails,
  entryFrom,
  NO_DETAILS,
  type Point,
  REPEATED_FIELDS,
  roundPoint,
  stampAfter,
  type Tag,
} from "@allergy-diary/domain";
import type { Database, Sql } from "./database/connection";
import { readInOrder } from "./database/in-order";
import { localQuery } from "./database/queries";
import { putRecords, readRecords } from "./database/records";

export const NEWEST_FIRST = "ORDER BY day DESC, moment DESC, id DESC";

/** An entry's position in the diary, to compare with `(day, moment, id)`. */
export const POSITION = "(?, julianday(?), ?)";
export const positionOf = ({ loggedAt, id }: Entry) => [dayOf(loggedAt), loggedAt, id];

const readEntry = async (sql: Sql, id: string) => (await readRecords(sql, "entries", "WHERE id = ?", [id]))[0] ?? null;

export async function readEntries(sql: Sql, period: Partial<DaySpan> = {}) {
  // By id, because an entry whose time is edited between two batches could be met twice.
  const entries = await readInOrder(sql, "entries", period);
  return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
}

export async function readFirstLoggedDay(sql: Sql) {
  const [row] = await sql.all<{ day: Day | null }>("SELECT min(day) AS day FROM entries WHERE day >= ?", [
    EARLIEST_DAY,
  ]);
  return row?.day ?? null;
}

export const firstLoggedDayQuery = (db: Database) =>
  localQuery(["entries"], ["firstDay"], () => readFirstLoggedDay(db));

export const entryQuery = (db: Database, id: string) => localQuery(["entries"], ["entry", id], () => readEntry(db, id));

export const dayEntriesQuery = (db: Database, day: Day) =>
  localQuery(["entries"], ["day", day], () => readEntries(db, { from: day, to: day }));

// A tag that was an answer does not count, since it is not repeated.
const HAS_TICKED_TAG = `EXISTS (SELECT 1 FROM json_each(record, '$.triggerTags')
  WHERE value NOT IN (SELECT key FROM json_each(record, '$.tagAnswers')))`;
// Nor do the day's usual medicines, or "none", which are the answers to a question too.
const IS_USUAL = `EXISTS (SELECT 1 FROM medicines, json_each(medicines.record, '$.courses') AS course
  WHERE medicines.id = named.value
    AND day BETWEEN coalesce(course.value ->> 'from', day) AND coalesce(course.value ->> 'until', day))`;
const REPEATABLE: { [Field in keyof EntryDetails]?: string } = {
  triggerTags: HAS_TICKED_TAG,
  medication: "(record ->> 'medication' AND json_array_length(record, '$.medicines') = 0)",
  medicines: `EXISTS (SELECT 1 FROM json_each(entries.record, '$.medicines') AS named WHERE NOT ${IS_USUAL})`,
};
const isRecorded = (field: keyof EntryDetails) =>
  REPEATABLE[field] ?? `record -> '$.${field}' <> '${JSON.stringify(NO_DETAILS[field])}'`;

/** What "Same as last time" repeats: the latest entry that has details and is not in the future. */
export async function readLastDetailedEntry(sql: Sql, now: Date) {
  const clause = `WHERE day >= ? AND moment <= julianday(?) AND (${REPEATED_FIELDS.map(isRecorded).join(" OR ")})
    ${NEWEST_FIRST} LIMIT 1`;
  return (await readRecords(sql, "entries", clause, [EARLIEST_DAY, now.toISOString()]))[0] ?? null;
}

export const lastDetailedEntryQuery = (db: Database) =>
  localQuery(["entries", "medicines"], ["lastDetailedEntry"], () => readLastDetailedEntry(db, new Date()));

const RECENT_ENTRIES = 200;

/** How many of the latest entries have each tag and each medicine. */
export function usesQuery(db: Database) {
  const counts = (field: string) =>
    `(SELECT json_group_object(id, uses) FROM
       (SELECT value AS id, count(*) AS uses FROM recent, json_each(record, '$.${field}') GROUP BY value))`;
  return localQuery(["entries"], ["uses"], async () => {
    const [row] = await db.all<{ tags: string; medicines: string }>(
      `WITH recent AS (SELECT record FROM entries ${NEWEST_FIRST} LIMIT ${RECENT_ENTRIES})
       SELECT ${counts("triggerTags")} AS tags, ${counts("medicines")} AS medicines`,
    );
    const parse = (json = "{}") => JSON.parse(json) as Record<string, number>;
    return { tags: parse(row?.tags), medicines: parse(row?.medicines) };
  });
}

/** A new entry in one statement, which spares one tap a transaction's round trips. */
export const addEntry = (db: Database, id: string, draft: CompleteDraft, now: Date) =>
  putRecords(db, "entries", [entryFrom(draft, now, { id })]);

/**
 * Creates the entry or edits it; saving one id twice never makes two. An edit keeps the location. `newTags` are stored
 * with it, or not at all.
 */
export function saveEntry(db: Database, id: string, draft: CompleteDraft, now: Date, newTags: Tag[] = []) {
  return db.transaction(async (sql) => {
    if (newTags.length > 0) await putRecords(sql, "tags", newTags);
    await putRecords(sql, "entries", [entryFrom(draft, now, (await readEntry(sql, id)) ?? { id })]);
  });
}

/** Changes some fields of the entries that still exist, and returns the changes that take that back. */
export function changeEntries(db: Database, changes: EntryChange[], now: Date) {
  return db.transaction(async (sql) => {
    const undo: EntryChange[] = [];
    for (const change of changes) {
      const entry = await readEntry(sql, change.id);
      if (!entry) continue;
      await putRecords(sql, "entries", [{ ...entry, ...change, updatedAt: stampAfter(entry.updatedAt, now) }]);
      const fields = Object.keys(change) as (keyof Entry)[];
      undo.push(Object.fromEntries(fields.map((field) => [field, entry[field]])) as EntryChange);
    }
    return undo;
  });
}

/** Gives a corrected entry its severity back, and stores the correction beside it. */
export function splitEntry(db: Database, earlier: EntryChange, id: string, draft: CompleteDraft, now: Date) {
  return db.transaction(async (sql) => {
    const entry = await readEntry(sql, earlier.id);
    const restored = entry ? [{ ...entry, ...earlier, updatedAt: stampAfter(entry.updatedAt, now) }] : [];
    await putRecords(sql, "entries", [...restored, entryFrom(draft, now, { id })]);
  });
}

/** Returns what was deleted, for Undo. */
export function deleteEntry(db: Database, id: string) {
  return db.transaction(async (sql) => {
    const entry = await readEntry(sql, id);
    await sql.write("entries", "DELETE FROM entries WHERE id = ?", [id]);
    return entry;
  });
}

export const reinstateEntry = (db: Database, entry: Entry) => putRecords(db, "entries", [entry]);

/** A location fix arrives after the save, when the entry may already be gone. */
export function attachLocation(db: Database, id: string, point: Point, now: Date) {
  return db.transaction(async (sql) => {
    const entry = await readEntry(sql, id);
    if (!entry || entry.lat !== undefined) return;
    await putRecords(sql, "entries", [{ ...entry, ...roundPoint(point), updatedAt: stampAfter(entry.updatedAt, now) }]);
  });
}
