import type { Day } from "@allergy-diary/domain";
import { type Analysis, unlockDay } from "@allergy-diary/domain/analysis";
import { appState } from "../app-state";
import type { Sql } from "../database/connection";
import { readProfile } from "../profile";
import { inTurn } from "./in-turn";

/** The device's side of the "insights ready" notification. */
export interface UnlockNotifier {
  show(): Promise<void>;
  /** Replaces any earlier schedule. False where the device will not deliver it with the app closed. */
  schedule(moment: Date): Promise<boolean>;
  cancel(): Promise<void>;
}

const notice = appState<{ done: boolean; scheduledFor: string | null; isRestored?: boolean }>("unlockNotice", {
  done: false,
  scheduledFor: null,
});

const news = appState("unlockNews", false);

/** Whether Insights has unlocked and the person has yet to look. It does not rest on notifications. */
export const unlockNewsQuery = news.query;

export const dismissUnlockNews = (sql: Sql) => news.write(sql, false);

/** A diary that is unlocked when it comes out of a backup has had its announcement. */
export const noteRestore = async (sql: Sql) => notice.write(sql, { ...(await notice.read(sql)), isRestored: true });

const atLocalTime = (day: Day, clockTime: string) => new Date(`${day}T${clockTime}:00`);

/** Announces the first unlock, once. If only days are outstanding, it is scheduled, since the app may stay closed. */
export const settleUnlockNotice = inTurn(async (db, analysis: Analysis, notifier: UnlockNotifier, now: Date) => {
  const [{ done, scheduledFor, isRestored }, profile] = [await notice.read(db), await readProfile(db)];
  if (done || !profile) return;
  const wasDelivered = scheduledFor !== null && new Date(scheduledFor) <= now;

  if (analysis.unlocked || wasDelivered) {
    await db.transaction(async (sql) => {
      await notice.write(sql, { done: true, scheduledFor: null });
      await news.write(sql, analysis.unlocked && !isRestored);
    });
    if (wasDelivered) return;
    if (scheduledFor) await notifier.cancel();
    if (profile.notifyInsights && !isRestored) await notifier.show();
    return;
  }

  const day = profile.notifyInsights ? unlockDay(analysis, analysis.today) : null;
  const moment = day && atLocalTime(day, profile.briefTime);
  const next = moment && (await notifier.schedule(moment)) ? moment.toISOString() : null;
  if (scheduledFor && !next) await notifier.cancel();
  if (next !== scheduledFor || isRestored) await notice.write(db, { done: false, scheduledFor: next });
});
