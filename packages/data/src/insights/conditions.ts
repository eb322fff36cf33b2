import { type Conditions, type Day, type Diary } from "@allergy-diary/domain";
import type { Sql } from "../database/connection";
import { readRecords } from "../database/records";
import { FIRST_DAY, readEntries } from "../entries";
import { readProfile } from "../profile";
import { readTags } from "../tags";

export interface Period {
  from?: Day;
  to?: Day;
}

const READ_BATCH = 200;

/** Oldest first, in batches, so that a long diary holds up neither the screen nor a save. */
export async function readConditions(sql: Sql, { from = FIRST_DAY, to = "9999-12-31" }: Period = {}) {
  const conditions: Conditions[] = [];
  let last: Conditions | undefined;
  do {
    const start = last ? "(date, lat, lon) > (?, ?, ?)" : "date >= ?";
    const clause = `WHERE ${start} AND date <= ? ORDER BY date, lat, lon LIMIT ${READ_BATCH}`;
    const batch = await readRecords(sql, "conditions", clause, [
      ...(last ? [last.date, last.lat, last.lon] : [from]),
      to,
    ]);
    conditions.push(...batch);
    last = batch[READ_BATCH - 1];
  } while (last);
  return conditions;
}

/** The diary, or a period of it. Null until onboarding is finished. */
export async function readDiary(sql: Sql, period: Period = {}): Promise<Diary | null> {
  const profile = await readProfile(sql);
  if (!profile) return null;
  const [tags, entries] = [await readTags(sql), await readEntries(sql, period)];
  return { profile, tags, entries, conditions: await readConditions(sql, period) };
}
