import { believableDays, type Day, dayOf } from "@allergy-diary/domain";
import { type ClockConfirmation, type DaysAhead, doubtClock } from "@allergy-diary/domain/clock";
import { appState } from "../app-state";
import type { Sql } from "../database/connection";
import { localQuery } from "../database/queries";
import { readProfile } from "../profile";

const confirmed = appState<ClockConfirmation | null>("clockConfirmed", null);

export async function readClockDoubt(sql: Sql, today: Day) {
  const [ahead] = await sql.all<DaysAhead>(
    "SELECT count(DISTINCT day) AS count, max(day) AS last FROM entries WHERE day > ?",
    [believableDays(today).to],
  );
  const profile = ahead?.last ? await readProfile(sql) : null;
  if (!ahead || !profile) return null;
  const onboardedOn = dayOf(profile.disclaimerAcceptedAt);
  return doubtClock({ ahead, onboardedOn, confirmation: await confirmed.read(sql) }, today);
}

export const clockDoubtQuery = (sql: Sql, today: Day) =>
  localQuery(["entries", "profile", "app_state"], ["clockDoubt", today], () => readClockDoubt(sql, today));

/** From now on the entries up to `lastDay` count as misdated, and the clock as right. */
export const confirmClock = (sql: Sql, today: Day, lastDay: Day) => confirmed.write(sql, { on: today, last: lastDay });
