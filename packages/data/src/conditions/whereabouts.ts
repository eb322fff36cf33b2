import { type Day, homeOf, type Point } from "@allergy-diary/domain";
import { type Whereabouts, withFix } from "@allergy-diary/domain/conditions";
import { appState } from "../app-state";
import type { Database } from "../database/connection";
import { readProfile } from "../profile";

const whereabouts = appState<Whereabouts>("whereabouts", { latest: null, visits: [] });

export const readWhereabouts = whereabouts.read;
export const whereaboutsQuery = whereabouts.query;

/** Notes where the phone is, or with null that it may no longer be known. */
export function noteFix(db: Database, fix: Point | null, today: Day) {
  return db.transaction(async (sql) => {
    const [before, profile] = [await whereabouts.read(sql), await readProfile(sql)];
    const after = fix && profile ? withFix(before, fix, homeOf(profile), today) : { ...before, latest: null };
    if (JSON.stringify(after) !== JSON.stringify(before)) await whereabouts.write(sql, after);
  });
}
