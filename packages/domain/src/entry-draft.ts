import { startOfDay } from "date-fns/startOfDay";
import { subHours } from "date-fns/subHours";
import { subMinutes } from "date-fns/subMinutes";
import { subYears } from "date-fns/subYears";
import { addDays, type Day, localDay, localTimestamp, offsetOf, stampAfter } from "./calendar";
import { detailsOf, NO_DETAILS } from "./entry-details";
import type { Entry, EntryDetails } from "./records";
import { characterCount } from "./text";
import { LIMITS, type Rating, type Severity } from "./vocabulary";

/** What the log form holds. */
export interface EntryDraft extends EntryDetails {
  severity: Severity | null;
  /** Null means the moment of saving. */
  loggedAt: string | null;
}

export type CompleteDraft = EntryDraft & { severity: Severity };

export type EntryChange = Pick<Entry, "id"> & Partial<Entry>;

export interface DraftProblems {
  severity?: "missing";
  time?: "future" | "tooOld";
  note?: "tooLong";
}

export const EMPTY_DRAFT: EntryDraft = { ...NO_DETAILS, severity: null, loggedAt: null };

export const draftOf = (entry: Entry): EntryDraft => ({
  ...detailsOf(entry),
  severity: entry.severity,
  loggedAt: entry.loggedAt,
});

/** An unchanged time is not checked, so an entry that has aged past a year can still be edited. */
export function problemsOf(draft: EntryDraft, now: Date, original?: Entry): DraftProblems {
  const problems: DraftProblems = {};
  if (draft.severity === null) problems.severity = "missing";
  if (draft.loggedAt !== null && draft.loggedAt !== original?.loggedAt) {
    const moment = new Date(draft.loggedAt);
    if (moment > now) problems.time = "future";
    if (moment < subYears(now, 1)) problems.time = "tooOld";
  }
  if (characterCount(draft.note.trim()) > LIMITS.noteLength) problems.note = "tooLong";
  return problems;
}

export function entryFrom(draft: CompleteDraft, now: Date, base: EntryChange): Entry {
  const stamp = localTimestamp(now);
  const loggedAt = draft.loggedAt ?? stamp;
  return {
    createdAt: stamp,
    ...base,
    ...draft,
    note: draft.note.trim(),
    loggedAt,
    updatedAt: stampAfter(base.updatedAt, now),
  };
}

/** A tap steps a symptom through 1, 2, 3 and off. */
export const nextRating = (rating: Rating | undefined) => ([1, 2, 3, undefined] as const)[rating ?? 0];

export function earlierToday(now: Date) {
  return localTimestamp(new Date(Math.max(+startOfDay(now), +subHours(now, 3))));
}

/** The time of an entry that is logged for a past day. */
export const eveningOf = (day: Day) => localTimestamp(new Date(`${day}T20:00`));

export const yesterdayEvening = (now: Date) => eveningOf(addDays(localDay(now), -1));

const BEDTIME_ENDS = 4;

/** Until 04:00 a person may mean the day that has just ended. This is its last minute, or null at other hours. */
export const endOfDayBefore = (now: Date) =>
  now.getHours() < BEDTIME_ENDS ? localTimestamp(subMinutes(startOfDay(now), 1)) : null;

/**
 * The timestamp for a picked `YYYY-MM-DDTHH:mm`. An entry from another time zone keeps its offset, because the picker
 * showed that zone's clock.
 */
export function timestampAt(wallClock: string, previous: string | null) {
  const isFromElsewhere = previous !== null && offsetOf(localTimestamp(new Date(previous))) !== offsetOf(previous);
  return isFromElsewhere ? `${wallClock}:00${offsetOf(previous)}` : localTimestamp(new Date(wallClock));
}
