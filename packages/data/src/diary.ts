import { type DaySpan, type Diary, DIARY_LIST_NAMES } from "@allergy-diary/domain";
import type { Sql, Table } from "./database/connection";
import { readInOrder } from "./database/in-order";
import { readEntries } from "./entries";
import { readMedicines } from "./medicines";
import { readProfile } from "./profile";
import { readRemedies } from "./remedies";
import { readTags } from "./tags";

/** The tables that `readDiary` reads. */
export const DIARY_TABLES: Table[] = ["profile", ...DIARY_LIST_NAMES];

export const readConditions = (sql: Sql, period: Partial<DaySpan> = {}) => readInOrder(sql, "conditions", period);

/** The diary, or a period of it. Null until onboarding is finished. */
export async function readDiary(sql: Sql, period: Partial<DaySpan> = {}): Promise<Diary | null> {
  const profile = await readProfile(sql);
  if (!profile) return null;
  return {
    profile,
    tags: await readTags(sql),
    medicines: await readMedicines(sql),
    remedies: await readRemedies(sql),
    entries: await readEntries(sql, period),
    conditions: await readConditions(sql, period),
  };
}
