import { addDays, type Day, monthStart } from "../calendar";
import type { Point } from "../coordinates";
import { isNear, isSamePlace } from "../whereabouts";

export interface Visit extends Point {
  days: Day[];
}

/** Where the phone has been while the app was open. Logging adds nothing to it. */
export interface Whereabouts {
  latest: (Point & { day: Day }) | null;
  visits: Visit[];
}

/** The first of this month, a year ago. */
export const yearBefore = (day: Day): Day => monthStart(`${Number(day.slice(0, 4)) - 1}${day.slice(4)}`);

const pointOf = ({ lat, lon }: Point): Point => ({ lat, lon });

/** One point stands for a whole area, so that moving about a town names no further places to the backend. */
function areaOf(fix: Point, home: Point | null, visits: readonly Visit[]) {
  if (home && isNear(home, fix)) return home;
  return pointOf(visits.find((visit) => isNear(visit, fix) && !(home && isNear(visit, home))) ?? fix);
}

/** Adds a fix, and forgets the days before the past year. */
export function withFix({ visits }: Whereabouts, fix: Point, home: Point | null, today: Day): Whereabouts {
  const area = areaOf(fix, home, visits);
  const known = visits.some((visit) => isSamePlace(visit, area)) ? visits : [...visits, { ...area, days: [] }];
  const first = yearBefore(today);
  const updated = known.map((visit) => {
    const days = isSamePlace(visit, area) ? [...new Set([...visit.days, today])].sort() : visit.days;
    return { ...visit, days: days.filter((day) => day >= first) };
  });
  return { latest: { ...fix, day: today }, visits: updated.filter(({ days }) => days.length > 0) };
}

/** The point whose conditions stand for where the phone is, unless that is home or the last fix is too old to tell. */
export function awayPoint({ latest, visits }: Whereabouts, home: Point | null, today: Day): Point | null {
  if (!latest || (latest.day !== today && latest.day !== addDays(today, -1))) return null;
  const area = areaOf(latest, home, visits);
  return area === home ? null : area;
}

export const visitedOn = (visits: readonly Visit[], day: Day): Point[] =>
  visits.filter(({ days }) => days.includes(day));

/** The place that Home's card and the morning brief are about. Home stands in until a trip's forecast has arrived. */
export const pointOnCard = (home: Point | null, away: Point | null, hasAwayForecast: boolean) =>
  (hasAwayForecast ? away : home) ?? away;
