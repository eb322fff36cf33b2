import {
  type Day,
  dayOf,
  draftOf,
  EMPTY_DRAFT,
  entryFrom,
  eveningOf,
  localDay,
  type Severity,
} from "@allergy-diary/domain";
import { appState } from "../app-state";
import type { Database } from "../database/connection";
import { putRecords, readRecords } from "../database/records";
import { deleteEntry, reinstateEntry } from "../entries";
import { newId } from "../ids";
import { readProfile } from "../profile";

/** A tap on one of the reminder's severities. */
export interface ReminderAnswer {
  day: Day;
  severity: Severity;
  deliveredAt: number;
}

const ANSWERS_KEPT = 20;

/** The system can report one tap several times, even after its entry has been deleted. */
const taken = appState<string[]>("reminderAnswers", []);

/**
 * Logs the reminder's day. Another button of the same reminder corrects that entry. Resolves to a way to take it back,
 * or to null if this tap has been dealt with before.
 */
export function answerReminder(db: Database, { day, severity, deliveredAt }: ReminderAnswer, now: Date) {
  return db.transaction(async (sql) => {
    const [tap, earlier, profile] = [
      `${day} ${deliveredAt} ${severity}`,
      await taken.read(sql),
      await readProfile(sql),
    ];
    if (!profile || earlier.includes(tap)) return null;
    await taken.write(sql, [tap, ...earlier].slice(0, ANSWERS_KEPT));

    // With the profile's id in it, no other person's diary has the same.
    const id = `reminder-${day}-${profile.id}`;
    const [held] = await readRecords(sql, "entries", "WHERE id = ?", [id]);
    const before = held && dayOf(held.loggedAt) === day ? held : undefined;
    const draft = before ? draftOf(before) : { ...EMPTY_DRAFT, loggedAt: day < localDay(now) ? eveningOf(day) : null };
    const entry = entryFrom({ ...draft, severity }, now, before ?? { id: held ? newId() : id });
    await putRecords(sql, "entries", [entry]);
    return { entry, undo: (): Promise<unknown> => (before ? reinstateEntry(db, before) : deleteEntry(db, entry.id)) };
  });
}
