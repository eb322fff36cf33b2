import type { Day } from "@allergy-diary/domain";
import { type Analysis, unlockDay } from "@allergy-diary/domain/analysis";
import { appState } from "../app-state";
import { readProfile } from "../profile";
import { inTurn } from "./in-turn";

/** The device's side of the "insights ready" notification. */
export interface UnlockNotifier {
  show(): Promise<void>;
  /** Replaces any earlier schedule. False where the device will not deliver it with the app closed. */
  schedule(moment: Date): Promise<boolean>;
  cancel(): Promise<void>;
}

const notice = appState<{ done: boolean; scheduledFor: string | null }>("unlockNotice", {
  done: false,
  scheduledFor: null,
});

const atLocalTime = (day: Day, clockTime: string) => new Date(`${day}T${clockTime}:00`);

/** Announces the first unlock, once. If only days are outstanding, it is scheduled, since the app may stay closed. */
export const settleUnlockNotice = inTurn(async (db, analysis: Analysis, notifier: UnlockNotifier, now: Date) => {
  const [{ done, scheduledFor }, profile] = [await notice.read(db), await readProfile(db)];
  if (done || !profile) return;
  if (scheduledFor && new Date(scheduledFor) <= now) return notice.write(db, { done: true, scheduledFor: null });

  if (analysis.unlocked) {
    await notice.write(db, { done: true, scheduledFor: null });
    if (scheduledFor) await notifier.cancel();
    if (profile.notifyInsights) await notifier.show();
    return;
  }

  const day = profile.notifyInsights ? unlockDay(analysis, analysis.today) : null;
  const moment = day && atLocalTime(day, profile.briefTime);
  const next = moment && (await notifier.schedule(moment)) ? moment.toISOString() : null;
  if (scheduledFor && !next) await notifier.cancel();
  if (next !== scheduledFor) await notice.write(db, { done: false, scheduledFor: next });
});
