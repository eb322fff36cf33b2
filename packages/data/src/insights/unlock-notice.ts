import type { Day } from "@allergy-diary/domain";
import { type Analysis, unlockDay } from "@allergy-diary/domain/analysis";
import { appState } from "../app-state";
import type { Sql } from "../database/connection";
import { readProfile } from "../profile";
import { inTurn } from "./in-turn";
import { atLocalTime, type Notifier } from "./notifier";

const ID = "insights";

interface UnlockNotice {
  done: boolean;
  doneOn?: Day;
  scheduledFor: string | null;
  isRestored?: boolean;
}

const notice = appState<UnlockNotice>("unlockNotice", {
  done: false,
  scheduledFor: null,
});

const news = appState("unlockNews", false);

/** Whether Insights has unlocked and the person has yet to look. It does not rest on notifications. */
export const unlockNewsQuery = news.query;

export const dismissUnlockNews = (sql: Sql) => news.write(sql, false);

/** A diary that is unlocked when it comes out of a backup has had its announcement. */
export const noteRestore = async (sql: Sql) => notice.write(sql, { ...(await notice.read(sql)), isRestored: true });

/**
 * Announces the first unlock, once. If only days are outstanding, it is scheduled, since the app may stay closed. An
 * unlock that is undone that day, or before the person has looked, is taken back, so that the real one is announced.
 */
export const settleUnlockNotice = inTurn(async (db, analysis: Analysis, notifier: Notifier, now: Date) => {
  const [{ done, doneOn, scheduledFor, isRestored }, profile] = [await notice.read(db), await readProfile(db)];
  const isUndone = done && !analysis.unlocked && (doneOn === analysis.today || (await news.read(db)));
  if (!profile || (done && !isUndone)) return;
  const note = (isDone: boolean, next: string | null) =>
    db.transaction(async (sql) => {
      await notice.write(sql, { done: isDone, doneOn: analysis.today, scheduledFor: next });
      await news.write(sql, isDone && !isRestored);
    });

  if (analysis.unlocked) {
    await note(true, null);
    if (scheduledFor !== null && new Date(scheduledFor) <= now) return;
    if (scheduledFor) await notifier.cancel(ID);
    if (profile.notifyInsights && !isRestored) await notifier.show(ID);
    return;
  }

  if (isUndone) await notifier.cancel(ID);
  const day = profile.notifyInsights ? unlockDay(analysis, analysis.today) : null;
  const moment = day && atLocalTime(day, profile.briefTime);
  const next = moment && (await notifier.schedule(ID, moment)) ? moment.toISOString() : null;
  if (scheduledFor && !next) await notifier.cancel(ID);
  if (next !== scheduledFor || isRestored || isUndone) await note(false, next);
});
