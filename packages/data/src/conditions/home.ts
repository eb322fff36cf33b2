import {
  correctHome,
  EARLIEST_DAY,
  homeOf,
  homeSince,
  isNear,
  isSamePlace,
  localDay,
  moveHome,
  type Point,
  type Profile,
  roundPoint,
} from "@allergy-diary/domain";
import type { NamedPoint } from "@allergy-diary/domain/places";
import type { Database, Sql } from "../database/connection";
import { putProfile, readProfile } from "../profile";
import { forgetAnswers } from "./past";
import { dropConditions, readKnownDays } from "./store";

/** A move leaves the past at the old home. A correction says that it was at the new one all along. */
export type HomeChange = "move" | "correction";

/** A day on which the person is known to have been at the old place keeps its conditions, as a trip's does. */
async function dropWrongHome(sql: Sql, profile: Profile, wrong: Point, right: Point, now: Date) {
  const { records, knownOn } = await readKnownDays(sql, homeSince(profile) ?? EARLIEST_DAY, localDay(now));
  const mistaken = records.filter((record) => {
    const { visited, logged } = knownOn(record.date);
    const wasThere = [...visited, ...logged].some((seen) => isNear(seen, record) && !isNear(seen, right));
    return isNear(record, wrong) && !wasThere;
  });
  await dropConditions(sql, mistaken);
  await forgetAnswers(sql);
}

export function changeHome(db: Database, place: NamedPoint, change: HomeChange, now: Date) {
  return db.transaction(async (sql) => {
    const profile = await readProfile(sql);
    if (!profile) return;
    if (change === "move") return putProfile(sql, moveHome(profile, place, localDay(now)));
    const old = homeOf(profile);
    if (old && !isSamePlace(roundPoint(old), roundPoint(place))) await dropWrongHome(sql, profile, old, place, now);
    await putProfile(sql, correctHome(profile, place));
  });
}
