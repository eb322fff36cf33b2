import type { Profile } from "@allergy-diary/domain";
import { useMutation } from "@tanstack/react-query";
import type { Database, Sql } from "./database/connection";
import { localQuery } from "./database/queries";
import { putRecords, readRecords } from "./database/records";

/** Null until onboarding is finished. */
export const readProfile = async (sql: Sql) => (await readRecords(sql, "profile"))[0] ?? null;

export const profileQuery = (db: Database) => localQuery(["profile"], ["profile"], () => readProfile(db));

export const putProfile = (sql: Sql, profile: Profile) => putRecords(sql, "profile", [profile]);

export type ProfileChange = Partial<Profile> | ((profile: Profile) => Partial<Profile>);

export function changeProfile(db: Database, change: ProfileChange) {
  return db.transaction(async (sql) => {
    const profile = await readProfile(sql);
    if (profile) await putProfile(sql, { ...profile, ...(typeof change === "function" ? change(profile) : change) });
  });
}

export const useChangeProfile = (db: Database) =>
  useMutation({ mutationFn: (change: ProfileChange) => changeProfile(db, change) });
