import { believableDays, type Day, daysBetween } from "../calendar";
import type { Profile } from "../records";
import { homeSince } from "../whereabouts";

/** Whether the backend's today, at some place on earth, bears out the device's. */
export const clocksAgree = (backendDay: Day, today: Day) => Math.abs(daysBetween(backendDay, today)) <= 1;

/**
 * The profile with what was begun under a fast clock begun today, or null if there is nothing to mend. Only for a
 * `today` that is known to be right: under a clock that is behind, it would move right dates.
 */
export function mendProfile(profile: Profile, today: Day): Profile | null {
  const isAhead = (day: Day | null | undefined) => Boolean(day && day > believableDays(today).to);
  const { pastHomes, tagTest } = profile;
  if (!isAhead(homeSince(profile)) && !isAhead(tagTest?.since)) return null;

  const homes = pastHomes.filter(({ until }) => !isAhead(until));
  const left = pastHomes.find(({ until }) => isAhead(until));
  if (left && (homes.at(-1)?.until ?? "") < today) homes.push({ ...left, until: today });
  return {
    ...profile,
    pastHomes: homes,
    tagTest: tagTest && isAhead(tagTest.since) ? { ...tagTest, since: today } : tagTest,
  };
}
