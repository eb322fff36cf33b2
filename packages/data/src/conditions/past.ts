import { addDays, type Conditions, type Day, daysBetween, isMisdated, localDay } from "@allergy-diary/domain";
import { includesDay, type PastRequest, planPast } from "@allergy-diary/domain/conditions";
import { type ApiClient, ApiError } from "../api";
import { appState } from "../app-state";
import type { Database, Sql } from "../database/connection";
import { readProfile } from "../profile";
import { storeConditions } from "./store";
import { readWhereabouts } from "./whereabouts";

/** A save may have to wait for one transaction, so each is kept short. */
const DAYS_AT_A_TIME = 60;
/** As far back as a weekly brief reaches on a Sunday. */
const DAYS_FOR_BRIEFS = 20;

/** The day on which each request of the plan was last answered. What is stored has no say in what is asked for. */
const answered = appState<Record<string, Day>>("pastAnswered", {});

/** Home's last weeks as the backend gave them, for briefs that must show nothing of the diary. */
const weeksAtHome = appState<Conditions[]>("weeksAtHome", []);

export const readWeeksAtHome = async (sql: Sql) => new Map((await weeksAtHome.read(sql)).map((day) => [day.date, day]));

/** Has the whole past asked for again. */
export async function forgetAnswers(sql: Sql) {
  await answered.write(sql, {});
  await weeksAtHome.write(sql, []);
}

async function readPlan(sql: Sql, today: Day) {
  const profile = await readProfile(sql);
  return profile ? planPast(profile, (await readWhereabouts(sql)).visits, today) : [];
}

async function noteAnswer(sql: Sql, { key, stay, isDaily }: PastRequest, days: Conditions[], today: Day) {
  // A key names a place, so it goes when its trip leaves the plan.
  const planned = (await readPlan(sql, today)).map((request) => request.key);
  const kept = Object.entries(await answered.read(sql)).filter(([earlier]) => planned.includes(earlier));
  await answered.write(sql, { ...Object.fromEntries(kept), [key]: today });
  if (stay.days || !isDaily) return;
  const first = addDays(today, -DAYS_FOR_BRIEFS);
  const others = (await weeksAtHome.read(sql)).filter(({ date }) => !includesDay(stay, date));
  await weeksAtHome.write(
    sql,
    [...others, ...days].filter(({ date }) => date >= first),
  );
}

async function fetchAndStore(db: Database, api: Pick<ApiClient, "conditions">, request: PastRequest, now: Date) {
  const { stay, from, to } = request;
  const today = localDay(now);
  const answer = await api.conditions(stay.place, { start: from, days: daysBetween(from, to) + 1 });
  const days = answer.filter(({ date }) => includesDay(stay, date));

  // Home may have been corrected while the answer was on its way.
  const ifStillWanted = (work: (sql: Sql) => Promise<void>) =>
    db.transaction(async (sql) => {
      if ((await readPlan(sql, today)).some(({ key }) => key === request.key)) await work(sql);
    });
  for (let start = 0; start < days.length; start += DAYS_AT_A_TIME)
    await ifStillWanted((sql) => storeConditions(sql, stay.place, days.slice(start, start + DAYS_AT_A_TIME), now));
  await ifStillWanted((sql) => noteAnswer(sql, request, days, today));
}

/**
 * Fetches the past conditions that are due, so it is cheap to call often. `again` asks for the past year although it
 * was answered today. Rejects if the backend left something unanswered.
 */
export async function fetchPast(db: Database, api: Pick<ApiClient, "conditions">, now: Date, { again = false } = {}) {
  const today = localDay(now);
  const [plan, answeredOn] = [await readPlan(db, today), await answered.read(db)];
  const due = plan.filter(({ key, isDaily }) => {
    const day = answeredOn[key];
    return !day || (isDaily ? again || day !== today : isMisdated(day, today));
  });
  let refusal: ApiError | undefined;
  for (const request of due)
    await fetchAndStore(db, api, request, now).catch((error: unknown) => {
      // A refusal is about this request alone.
      if (error instanceof ApiError && error.kind === "refused") refusal = error;
      else throw error;
    });
  if (refusal) throw refusal;
}
