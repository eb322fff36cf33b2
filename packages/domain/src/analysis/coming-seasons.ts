import { addDays, type Day, dayFromNumber, dayNumber, daysBetween } from "../calendar";
import type { History } from "./history";
import { pollenRiseNear } from "./season-pollen";
import { isSameTimeOfYear, type Season, type SeasonClues } from "./seasons";
import { mapInSteps, type Steps } from "./steps";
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

/** For each time of year, its seasons. Where one came in two parts, only the first part tells when it begins. */
function byTimeOfYear(seasons: readonly Season[]) {
  let groups: Season[][] = [];
  for (const season of seasons) {
    const kin = groups.filter((group) => group.some((other) => isSameTimeOfYear(season, other)));
    groups = [...groups.filter((group) => !kin.includes(group)), [...kin.flat(), season]];
  }
  const isSecondPart = (season: Season, group: Season[]) =>
    group.some(({ from }) => from < season.from && daysBetween(from, season.from) < YEAR / 2);
  return groups.map((group) => seasons.filter((season) => group.includes(season) && !isSecondPart(season, group)));
}

/** One year's first bad day is partly chance, so it is averaged with the day on which the pollen came up. */
function usualStart({ from }: Season, { pollens }: SeasonClues, history: History) {
  const own = dayNumber(from) - (from === history.days[0]?.day ? NOTICE.missedAtFirst : 0);
  const rise = pollenRiseNear(from, pollens, history);
  return rise ? (own + dayNumber(rise)) / 2 : own;
}

/** The next time that each of the person's seasons is due, soonest first. */
export function* comingSeasons(
  seasons: readonly Season[],
  history: History,
  clues: SeasonClues,
): Steps<ComingSeason[]> {
  const coming: ComingSeason[] = [];
  for (const group of byTimeOfYear(seasons.filter(({ to }) => to >= yearsOn(clues.today, -NOTICE.years)))) {
    const starts = yield* mapInSteps(group, (season) => usualStart(season, clues, history));
    const [last, lastStart = 0] = [group.at(-1), starts.at(-1)];
    const inLastYear = starts.map((start) => start + YEAR * Math.round((lastStart - start) / YEAR));
    const start = inLastYear.reduce((sum, day) => sum + day, 0) / starts.length;
    const years = Math.max(1, Math.ceil((dayNumber(clues.today) - NOTICE.overdue - start) / YEAR));
    const due = dayFromNumber(Math.round(start + years * YEAR));
    if (last) coming.push({ due, headsUp: addDays(due, -NOTICE.daysAhead), last });
  }
  return coming.sort((a, b) => a.due.localeCompare(b.due));
}
