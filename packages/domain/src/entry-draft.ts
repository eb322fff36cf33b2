import { min } from "date-fns/min";
import { startOfDay } from "date-fns/startOfDay";
import { subHours } from "date-fns/subHours";
import { subMinutes } from "date-fns/subMinutes";
import { subMonths } from "date-fns/subMonths";
import { subYears } from "date-fns/subYears";
import {
  addDays,
  type Day,
  dayOf,
  EARLIEST_DAY,
  isMisdated,
  localDay,
  localTimestamp,
  offsetOf,
  stampAfter,
} from "./calendar";
import { DETAIL_FIELDS, detailsOf, NO_DETAILS } from "./entry-details";
import { type Entry, type EntryDetails, isTimestamp } from "./records";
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
  time?: "future" | "tooOld" | "invalid";
  note?: "tooLong";
}

export const EMPTY_DRAFT: EntryDraft = { ...NO_DETAILS, severity: null, loggedAt: null };

export const draftOf = (entry: Entry): EntryDraft => ({
  ...detailsOf(entry),
  severity: entry.severity,
  loggedAt: entry.loggedAt,
});

/** Whether the entry's date came from a wrong clock or a mistyped year. */
export const needsNewDate = (entry: Entry, now: Date) => isMisdated(dayOf(entry.loggedAt), localDay(now));

/** When the entry was really made, as far as can be told. */
const madeAt = ({ createdAt }: Entry, now: Date) =>
  dayOf(createdAt) < EARLIEST_DAY ? now : min([new Date(createdAt), now]);

function timeProblem(loggedAt: string, now: Date, original?: Entry): DraftProblems["time"] {
  const isMending = original !== undefined && needsNewDate(original, now);
  // An entry that has aged past a year can still be edited.
  if (loggedAt === original?.loggedAt && !isMending) return undefined;
  if (!isTimestamp(loggedAt)) return "invalid";
  if (new Date(loggedAt) > now) return "future";
  return new Date(loggedAt) < subYears(isMending ? madeAt(original, now) : now, 1) ? "tooOld" : undefined;
}

export function problemsOf(draft: EntryDraft, now: Date, original?: Entry): DraftProblems {
  const time = draft.loggedAt !== null && timeProblem(draft.loggedAt, now, original);
  return {
    ...(draft.severity === null && { severity: "missing" }),
    ...(time && { time }),
    ...(characterCount(draft.note.trim()) > LIMITS.noteLength && { note: "tooLong" }),
  };
}

/** A suggestion for a misdated entry: its day and time in the year that fits, or else the moment it was made. */
export function likelyTimeOf(entry: Entry, now: Date) {
  const made = madeAt(entry, now);
  const sameDate = [0, 1]
    .map((back) => timestampAt(`${made.getFullYear() - back}${entry.loggedAt.slice(4, 16)}`))
    .find((guess) => isTimestamp(guess) && new Date(guess) <= made && new Date(guess) > subMonths(made, 6));
  return sameDate ?? localTimestamp(made);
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

/** For an entry made since midnight, the time that counts it for the day before, for as long as that is offered. */
export const dayBeforeTime = (loggedAt: string | null, now: Date) =>
  loggedAt === null || dayOf(loggedAt) === localDay(now) ? endOfDayBefore(now) : null;

/**
 * The timestamp for a picked `YYYY-MM-DDTHH:mm`. An entry from another time zone keeps its offset, because the picker
 * showed that zone's clock.
 */
export function timestampAt(wallClock: string, original?: string) {
  // A year that is still being typed has no offset in whole minutes. It is kept as typed, to be refused.
  const asTyped = `${wallClock}:00+00:00`;
  if (wallClock < EARLIEST_DAY || !isTimestamp(asTyped)) return asTyped;
  const isFromElsewhere = original && offsetOf(localTimestamp(new Date(original))) !== offsetOf(original);
  return isFromElsewhere ? `${wallClock}:00${offsetOf(original)}` : localTimestamp(new Date(wallClock));
}

export const toggled = <Item>(list: readonly Item[], item: Item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** Ticking a tag that was answered with no makes that a yes. Unticking one takes its answer back. */
export function withTags({ tagAnswers }: EntryDetails, triggerTags: string[]) {
  const answers = Object.entries(tagAnswers).filter(([id, yes]) => !yes || triggerTags.includes(id));
  return { triggerTags, tagAnswers: Object.fromEntries(answers.map(([id]) => [id, triggerTags.includes(id)])) };
}

/** With no medicine left, nothing is recorded: that is not the person's "none". */
export const withMedicines = (medicines: string[]) => ({ medicines, medication: medicines.length > 0 || null });

/** What "Same as last time" copies. A note, an answer and a cold belong to their own day. */
export const REPEATED_FIELDS = DETAIL_FIELDS.filter((field) => !["note", "tagAnswers", "ill"].includes(field));

/** Fills the draft's gaps from an earlier entry, without the symptoms, tags and medicines no longer offered. */
export function repeated(draft: EntryDraft, last: Entry, isOffered: (id: string) => boolean): EntryDraft {
  const rated = Object.entries(last.symptoms).filter(([symptom]) => isOffered(symptom));
  const ticked = last.triggerTags.filter((id) => isOffered(id) && !(id in last.tagAnswers));
  const taken = last.medicines.length > 0 ? withMedicines(last.medicines.filter(isOffered)) : last;
  const { medication, medicines } = draft.medication === null ? taken : draft;
  // Every field is named, so that a new one cannot be forgotten here.
  return {
    severity: draft.severity ?? last.severity,
    symptoms: { ...Object.fromEntries(rated), ...draft.symptoms },
    ...withTags(draft, [...new Set([...draft.triggerTags, ...ticked])]),
    medication,
    medicines,
    impact: draft.impact ?? last.impact,
    ill: draft.ill,
    note: draft.note,
    loggedAt: draft.loggedAt,
  };
}
