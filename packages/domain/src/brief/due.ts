import { addDays, clockTimeOf, type Day, dayOf, isMisdated, localDay, localTimestamp, weekStart } from "../calendar";
import type { Brief, Profile } from "../records";

export type BriefPeriod = Pick<Brief, "kind" | "periodStart">;

/** The day that a brief's offsets count from: its own morning, or the Monday after its week. */
export const dayWrittenFor = ({ kind, periodStart }: BriefPeriod): Day =>
  kind === "morning" ? periodStart : addDays(periodStart, 7);

/** Today's brief, from `briefTime` on the device's clock. */
export function dueMorning({ briefTime }: Pick<Profile, "briefTime">, now: Date): BriefPeriod | null {
  return clockTimeOf(localTimestamp(now)) >= briefTime ? { kind: "morning", periodStart: localDay(now) } : null;
}

export const lastWeek = (today: Day): BriefPeriod => ({ kind: "weekly", periodStart: addDays(weekStart(today), -7) });

/** Last Monday to Sunday, unless the diary began after it. With the diary switched out, onboarding counts instead. */
export function dueWeekly(
  profile: Pick<Profile, "diaryInBriefs" | "disclaimerAcceptedAt">,
  firstLoggedDay: Day | null,
  now: Date,
): BriefPeriod | null {
  const today = localDay(now);
  const began = profile.diaryInBriefs ? firstLoggedDay : dayOf(profile.disclaimerAcceptedAt);
  // An onboarding that lies ahead was done under a wrong clock.
  const isUndated = !profile.diaryInBriefs && began !== null && isMisdated(began, today);
  return isUndated || (began !== null && began < weekStart(today)) ? lastWeek(today) : null;
}
