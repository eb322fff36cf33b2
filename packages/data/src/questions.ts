import { addDays, type AskedDay, COLD_GAP_DAYS, type Day, type DaySpan } from "@allergy-diary/domain";
import { appState } from "./app-state";
import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { readEntries } from "./entries";

async function readAskedDay(sql: Sql, day: Day): Promise<AskedDay> {
  const entries = await readEntries(sql, { from: day, to: day });
  if (entries.length === 0) return { day, entries, followsCold: false };
  const [before] = await sql.all<{ ill: number | null }>(
    "SELECT max(record ->> 'ill') AS ill FROM entries WHERE day BETWEEN ? AND ? GROUP BY day ORDER BY day DESC LIMIT 1",
    [addDays(day, -COLD_GAP_DAYS), addDays(day, -1)],
  );
  return { day, entries, followsCold: Boolean(before?.ill) };
}

export const askedDaysQuery = (db: Database, days: Day[]) =>
  localQuery(["entries"], ["askedDays", days], () => Promise.all(days.map((day) => readAskedDay(db, day))));

export const spanEntriesQuery = (db: Database, span: DaySpan) =>
  localQuery(["entries"], ["span", span], () => readEntries(db, span));

/** Home asks only about today and the days that were just filled in, so older skips can be forgotten. */
const SKIPS_KEPT = 200;
const skips = appState<string[]>("skippedQuestions", []);

export const skipKey = (day: Day, question: string) => `${day} ${question}`;

export const skippedQuestionsQuery = skips.query;

export const skipQuestion = (db: Database, key: string) =>
  db.transaction(async (sql) => skips.write(sql, [...(await skips.read(sql)), key].slice(-SKIPS_KEPT)));
