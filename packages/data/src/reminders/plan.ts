import type { Day, Profile } from "@allergy-diary/domain";
import { reminderDays, reminderWindow } from "@allergy-diary/domain/reminders";
import { appState } from "../app-state";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";

const switchedOn = appState<Day | null>("reminderSince", null);

async function readReminderDays(sql: Sql, restUntil: Day | null, today: Day) {
  const { from, to } = reminderWindow(today);
  const logged = await sql.all<{ day: Day }>("SELECT DISTINCT day FROM entries WHERE day BETWEEN ? AND ?", [from, to]);
  const days = logged.map(({ day }) => day);
  return reminderDays({ restUntil }, (await switchedOn.read(sql)) ?? today, days, today);
}

/** The days to remind on. It notes when the reminder was switched on, since the two weeks count from then. */
export async function planReminders(db: Database, { notifyReminder, restUntil }: Profile, today: Day) {
  const before = await switchedOn.read(db);
  const since = notifyReminder ? (before && before <= today ? before : today) : null;
  if (since !== before) await switchedOn.write(db, since);
  return notifyReminder ? readReminderDays(db, restUntil, today) : [];
}

export const reminderDaysQuery = (db: Database, { restUntil }: Profile, today: Day) =>
  localQuery(["entries", "app_state"], ["reminderDays", restUntil, today], () =>
    readReminderDays(db, restUntil, today),
  );

export const isDayLogged = async (sql: Sql, day: Day) =>
  (await sql.all("SELECT 1 FROM entries WHERE day = ? LIMIT 1", [day])).length > 0;
