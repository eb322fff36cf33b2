import type { Day } from "@allergy-diary/domain";
import { reminderDays, reminderWindow } from "@allergy-diary/domain/brief";
import { appState } from "../app-state";
import type { Database, Sql } from "../database/connection";
import { localQuery } from "../database/queries";

const switchedOn = appState<Day | null>("reminderSince", null);

async function readReminderDays(sql: Sql, today: Day) {
  const { from, to } = reminderWindow(today);
  const logged = await sql.all<{ day: Day }>("SELECT DISTINCT day FROM entries WHERE day BETWEEN ? AND ?", [from, to]);
  const days = logged.map(({ day }) => day);
  return reminderDays((await switchedOn.read(sql)) ?? today, days, today);
}

/** The days to remind on. It notes when the reminder was switched on, since the two weeks count from then. */
export async function planReminders(db: Database, isOn: boolean, today: Day) {
  const before = await switchedOn.read(db);
  const since = isOn ? (before && before <= today ? before : today) : null;
  if (since !== before) await switchedOn.write(db, since);
  return isOn ? readReminderDays(db, today) : [];
}

export const reminderDaysQuery = (db: Database, today: Day) =>
  localQuery(["entries", "app_state"], ["reminderDays", today], () => readReminderDays(db, today));
