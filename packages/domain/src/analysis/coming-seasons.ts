import { addDays, type Day, dayFromNumber, dayNumber, daysBetween } from "../calendar";
import { isSameTimeOfYear, type Season } from "./seasons";
import { yearsOn } from "./tally";
import { NOTICE } from "./tuning";

export interface ComingSeason {
  /** The day of its notice, which may have passed. */
  headsUp: Day;
  due: Day;
  /** The last time that it came. */
  last: Season;
}

const YEAR = 365.25;

/** Where a start was not seen, the season may have begun earlier, so seen starts count alone if there are any. */
function dueAfter(last: Season, earlier: readonly Season[]) {
  const all = [last, ...earlier];
  const seen = all.filter(({ startSeen }) => startSeen);
  const offsets = (seen.length > 0 ? seen : all).map(({ from }) => {
    const apart = daysBetween(last.from, from);
    return apart - YEAR * Math.round(apart / YEAR);
  });
  return dayNumber(last.from) + offsets.reduce((sum, offset) => sum + offset, 0) / offsets.length;
}

/** The next time that each of the person's seasons is due, soonest first. */
export function comingSeasons(seasons: readonly Season[], today: Day): ComingSeason[] {
  let left = seasons.filter(({ to }) => to >= yearsOn(today, -NOTICE.years));
  const coming: ComingSeason[] = [];
  for (let last = left.at(-1); last; last = left.at(-1)) {
    const latest = last;
    const earlier = left.filter((season) => isSameTimeOfYear(season, latest));
    left = left.filter((season) => season !== latest && !earlier.includes(season));
    const start = dueAfter(latest, earlier);
    const years = Math.max(1, Math.ceil((dayNumber(today) - NOTICE.overdue - start) / YEAR));
    const due = dayFromNumber(Math.round(start + years * YEAR));
    coming.push({ due, headsUp: addDays(due, -NOTICE.daysAhead), last: latest });
  }
  return coming.sort((a, b) => daysBetween(b.due, a.due));
}
