import { type Day, daysBetween } from "@allergy-diary/domain";
import { appState } from "../app-state";
import type { Sql } from "../database/connection";
import { readMark, readRevision } from "./holdings";

const DAYS_BEFORE_OFFER = 6;
const DAYS_BETWEEN_OFFERS = 90;

export type CopyFailure = "write" | "tooLarge" | "keyLost";

export interface CopyState {
  /** False on a new phone, so a copy that has come with it is left alone until it is restored. */
  isOn: boolean;
  written: { on: Day; basis: string } | null;
  failure: CopyFailure | null;
}

export const COPY_OFF: CopyState = { isOn: false, written: null, failure: null };

export const copyState = appState("lockedCopy", COPY_OFF);

/** Differs whenever the diary does. */
export const readCopyBasis = async (sql: Sql) => `${await readMark(sql)} ${await readRevision(sql)}`;

/** At most once a day. Any other day will do, since the last one may lie ahead, from a wrong clock. */
export const isCopyDue = ({ written }: CopyState, basis: string, today: Day) =>
  written === null || (written.on !== today && written.basis !== basis);

/** The day on which Home's word about the copy was last dismissed. */
export const copyNoticeDismissal = appState<Day | null>("copyNoticeDismissed", null);

/** A day that lies ahead came from a wrong clock, and holds nothing back. */
export function isNoticeResting(dismissedOn: Day | null, today: Day) {
  const days = dismissedOn === null ? Infinity : daysBetween(dismissedOn, today);
  // A flight to the west can take the date back by one.
  return days >= -1 && days < DAYS_BETWEEN_OFFERS;
}

export const hasLoggedAWeek = (firstLoggedDay: Day | null, today: Day) =>
  firstLoggedDay !== null && daysBetween(firstLoggedDay, today) >= DAYS_BEFORE_OFFER;
