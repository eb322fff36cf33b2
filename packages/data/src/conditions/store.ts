import { type Conditions, type Day, localDay, localTimestamp, type Point } from "@allergy-diary/domain";
import { type KnownDay, settleDay, visitedOn } from "@allergy-diary/domain/conditions";
import type { Sql } from "../database/connection";
import { deleteRecords, putRecords } from "../database/records";
import { readConditions } from "../diary";
import { readWhereabouts } from "./whereabouts";

function byDate<Item extends { date: Day }>(items: readonly Item[]) {
  const groups = new Map<Day, Item[]>();
  for (const item of items) groups.set(item.date, [...(groups.get(item.date) ?? []), item]);
  return groups;
}

/** A period's stored conditions, and a way to look up all that is known of one of its days. */
export async function readKnownDays(sql: Sql, from: Day, to: Day) {
  const records = await readConditions(sql, { from, to });
  const located = await sql.all<Point & { date: Day }>(
    `SELECT DISTINCT day AS date, json_extract(record, '$.lat') AS lat, json_extract(record, '$.lon') AS lon
     FROM entries WHERE day BETWEEN ? AND ? AND lat IS NOT NULL AND lon IS NOT NULL`,
    [from, to],
  );
  const [stored, logged, { visits }] = [byDate(records), byDate(located), await readWhereabouts(sql)];
  const knownOn = (day: Day): KnownDay => ({
    stored: stored.get(day) ?? [],
    logged: logged.get(day) ?? [],
    visited: visitedOn(visits, day),
  });
  return { records, knownOn };
}

export async function dropConditions(sql: Sql, records: readonly Conditions[]) {
  // A write of nothing would still set off every read of the conditions.
  if (records.length > 0) await deleteRecords(sql, "conditions", records);
}

/** Takes one place's days, oldest first, into the diary. It writes only what is new, so the analysis stays current. */
export async function storeConditions(sql: Sql, place: Point, answer: readonly Conditions[], now: Date) {
  const [first, last] = [answer[0], answer.at(-1)];
  if (!first || !last) return;
  const { knownOn } = await readKnownDays(sql, first.date, last.date);
  const [today, stamp] = [localDay(now), { lat: place.lat, lon: place.lon, fetchedAt: localTimestamp(now) }];
  const changes = answer.map((day) => settleDay({ ...day, ...stamp }, knownOn(day.date), today));
  const writes = changes.flatMap(({ write }) => write ?? []);
  await dropConditions(
    sql,
    changes.flatMap(({ drop }) => drop),
  );
  if (writes.length > 0) await putRecords(sql, "conditions", writes);
}
