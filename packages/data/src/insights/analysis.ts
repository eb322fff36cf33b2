import type { Day, Diary } from "@allergy-diary/domain";
import { type Analysis, ANALYSIS_VERSION, analyseInSteps, type Steps } from "@allergy-diary/domain/analysis";
import { appState } from "../app-state";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { DIARY_TABLES, readDiary } from "../diary";
import { inTurn } from "./in-turn";

const SLICE_MS = 8;

const stored = appState<{ version: number; basis: string; analysis: Analysis } | null>("analysis", null);

/** Differs whenever anything that the analysis reads does, also if the app was closed before it could run again. */
async function readBasis(sql: Sql, today: Day) {
  const [row] = await sql.all<{ basis: string }>(
    `SELECT json_array(
       ?,
       (SELECT number FROM revision),
       (SELECT json_extract(record, '$.sensitivities', '$.homeLat', '$.homeLon', '$.pastHomes', '$.tagTest') FROM profile)
     ) AS basis`,
    [today],
  );
  return row?.basis ?? "";
}

export async function runInSlices<Result>(sql: Sql, steps: Steps<Result>) {
  for (let sliceEnd = performance.now() + SLICE_MS; ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < sliceEnd) continue;
    // A round trip to SQLite frees the thread. Unlike a timer it works in the background, and fails after a wipe.
    await sql.all("SELECT 1");
    sliceEnd = performance.now() + SLICE_MS;
  }
}

async function readStored(sql: Sql) {
  const last = await stored.read(sql);
  return last?.version === ANALYSIS_VERSION ? last : null;
}

/** The stored analysis, unless the diary or the day has changed since. */
export async function storedAnalysis(sql: Sql, today: Day) {
  const last = await readStored(sql);
  return last?.basis === (await readBasis(sql, today)) ? last.analysis : null;
}

/** The databases for which a screen waits with nothing to show. Their analysis gives way to nothing. */
const awaited = new WeakMap<Database, { diary?: Diary; basis?: string }>();
/** Ends the wait of an analysis that is giving way. */
const wakers = new WeakMap<Database, () => void>();

/**
 * The analysis of the diary as it is now: the stored one if nothing has changed, else a new one, which is stored. Each
 * read and each slice of a new one first waits for `giveWay`.
 */
export const currentAnalysis = inTurn(async (db, today: Day, giveWay?: () => Promise<void>): Promise<Analysis> => {
  const known = await storedAnalysis(db, today);
  if (known) return known;
  const reader: Sql = {
    write: db.write,
    async all(statement, params) {
      if (giveWay && !awaited.has(db))
        await Promise.race([giveWay(), new Promise<void>((wake) => wakers.set(db, wake))]);
      return db.all(statement, params);
    },
  };
  const basis = await readBasis(reader, today);
  const diary = await readDiary(reader);
  if (!diary) throw new Error("There is no diary to analyse");
  const waiter = awaited.get(db);
  if (waiter) Object.assign(waiter, { diary, basis });
  const analysis = await runInSlices(reader, analyseInSteps(diary, today));
  // On a full disk the result is still good; it is only worked out again next time.
  await stored.write(db, { version: ANALYSIS_VERSION, basis, analysis }).catch(() => undefined);
  return analysis;
});

/**
 * The current analysis, for a screen that can show nothing without it. One that is under way stops giving way. If the
 * diary had to be read for it, that comes too.
 */
export async function urgentAnalysis(db: Database, today: Day) {
  const waiter = awaited.get(db) ?? {};
  awaited.set(db, waiter);
  wakers.get(db)?.();
  const analysis = await currentAnalysis(db, today).finally(() => awaited.delete(db));
  const isCurrent = waiter.basis === (await readBasis(db, today));
  return { analysis, diary: isCurrent ? waiter.diary : undefined };
}

async function analysisForScreen(db: Database, today: Day) {
  const last = await readStored(db);
  if (last?.basis === (await readBasis(db, today))) return last.analysis;
  return last ? currentAnalysis(db, today) : (await urgentAnalysis(db, today)).analysis;
}

export const analysisQuery = (db: Database, today: Day) =>
  localQuery(DIARY_TABLES, ["analysis", today], () => analysisForScreen(db, today));

/** The last result, to show while a new one is worked out. */
export const lastAnalysisQuery = (db: Database) =>
  localQuery(["app_state"], ["lastAnalysis"], async () => (await readStored(db))?.analysis ?? null);
