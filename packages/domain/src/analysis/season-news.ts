import { addDays, type Day, daysBetween } from "../calendar";
import type { ComingSeason } from "./coming-seasons";
import type { Season } from "./seasons";
import { NOTICE, SEASON } from "./tuning";

/** After this many days, the end of a season is no longer news. */
const NEWS_DAYS = 120;
/** A correction to the diary moves a season's dates a little. Within this many days it is still the same season. */
const SAME_SEASON_DAYS = 30;
/** A shorter rest is not worth offering. */
const SHORTEST_REST = 14;

export const isSameDue = (one: Day | null, other: Day) =>
  one !== null && Math.abs(daysBetween(one, other)) < SAME_SEASON_DAYS;

/** Whether it is over, lately. Where the diary just stops, that takes as long as the gaps within a season can be. */
export function hasJustEnded({ to, ongoing, endSeen }: Season, today: Day) {
  const since = daysBetween(to, today);
  return !ongoing && (endSeen || since > SEASON.gap) && since <= NEWS_DAYS;
}

export const isDueSoon = ({ headsUp, due }: ComingSeason, today: Day) =>
  headsUp <= today && today <= addDays(due, NOTICE.overdue);

/** The day until which the daily notifications can rest; null in a season or shortly before one. */
export function restDay(seasons: readonly Season[], [next]: readonly ComingSeason[], today: Day) {
  return next && !seasons.at(-1)?.ongoing && daysBetween(today, next.headsUp) >= SHORTEST_REST ? next.headsUp : null;
}
