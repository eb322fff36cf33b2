import {
  addDays,
  type Conditions,
  conditionsSchema,
  type Day,
  daysBetween,
  localDay,
  localTimestamp,
  mergeConditions,
} from "@allergy-diary/domain";
import {
  COMING_DAYS,
  type ConditionsRequest,
  isSamePlace,
  planConditions,
  quarterOf,
} from "@allergy-diary/domain/analysis";
import { type ApiClient, ApiError } from "../api";
import { appState } from "../app-state";
import { inBackground } from "../database/background";
import type { Database, Sql } from "../database/connection";
import { putRecords } from "../database/records";
import { readFirstLoggedDay } from "../entries";
import { readConditions, readDiary } from "../diary";
import { inTurn } from "./in-turn";

/** The days stored for somewhere other than home, which go when their entry does. */
const daysAway = appState<Day[]>("daysAway", []);

/** Newest first, so that today never waits for the past. */
async function quartersToKeep(sql: Sql, today: Day) {
  const logged = await sql.all<{ day: Day }>("SELECT min(day) AS day FROM entries GROUP BY substr(day, 1, 7)");
  const days = [
    ...logged.map(({ day }) => day),
    ...(await daysAway.read(sql)),
    addDays(today, -14),
    today,
    addDays(today, COMING_DAYS),
  ];
  return [
    ...new Map(
      days
        .sort()
        .reverse()
        .map(quarterOf)
        .map((quarter) => [quarter.from, quarter]),
    ).values(),
  ];
}

async function forget(sql: Sql, days: readonly Day[]) {
  if (days.length === 0) return;
  const statement = "DELETE FROM conditions WHERE date IN (SELECT value FROM json_each(?))";
  await sql.write("conditions", statement, [JSON.stringify(days)]);
  await daysAway.write(
    sql,
    (await daysAway.read(sql)).filter((day) => !days.includes(day)),
  );
}

/** Looks at what is stored again, since a backup may have been restored while the answer was on its way. */
async function store(sql: Sql, request: ConditionsRequest, answer: readonly Conditions[], fetchedAt: string) {
  const stored = await readConditions(sql, request);
  const [records, displaced, away]: [Conditions[], Day[], Day[]] = [[], [], []];
  for (const fetched of answer) {
    const wanted = request.days.get(fetched.date);
    if (!wanted) continue;
    const record = conditionsSchema.parse({ ...fetched, ...request.place, fetchedAt });
    const sameDay = stored.filter(({ date }) => date === record.date);
    const samePlace = sameDay.find((other) => isSamePlace(other, record));
    if (!samePlace && sameDay.length > 0) {
      if (!wanted.located) continue;
      displaced.push(record.date);
    }
    if (!samePlace && wanted.away) away.push(record.date);
    records.push(samePlace ? mergeConditions({ ...samePlace, fetchedAt }, record) : record);
  }
  await forget(sql, displaced);
  if (records.length > 0) await putRecords(sql, "conditions", records);
  if (away.length > 0) await daysAway.write(sql, [...(await daysAway.read(sql)), ...away]);
}

async function fetchAndStore(db: Database, api: ApiClient, request: ConditionsRequest, now: Date) {
  const { place, from, to } = request;
  const answer = await api.conditions(place, { start: from, days: daysBetween(from, to) + 1 });
  await db.transaction((sql) => store(sql, request, answer, localTimestamp(now)));
}

/**
 * Keeps each day's conditions for the place where the person was, and the coming days' at home. It asks only for what
 * is missing or due, so it is cheap to call often. Resolves to false if the backend left something unanswered; without
 * `api` it only tidies.
 */
export const syncConditions = inTurn(async (db, api: ApiClient | null, now: Date) => {
  const today = localDay(now);
  const reader = inBackground(db);
  const firstLogged = await readFirstLoggedDay(reader);
  const firstDay = firstLogged && firstLogged < today ? firstLogged : today;
  let [reachable, complete] = [true, true];
  for (const quarter of await quartersToKeep(reader, today)) {
    const diary = await readDiary(reader, quarter);
    if (!diary) return false;
    const from = quarter.from > firstDay ? quarter.from : firstDay;
    const { obsolete, requests } = planConditions(diary, { ...quarter, from }, await daysAway.read(reader), now);
    if (obsolete.length > 0) await db.transaction((sql) => forget(sql, obsolete));
    for (const request of requests) {
      if (!api || !reachable) complete = false;
      else
        await fetchAndStore(db, api, request, now).catch((error: unknown) => {
          if (!(error instanceof ApiError)) throw error;
          complete = false;
          // A refusal is about this request alone, such as a date too long ago.
          reachable = error.kind === "refused";
        });
    }
  }
  return complete;
});
