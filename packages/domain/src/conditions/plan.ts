import { addDays, type Day, dayOf, EARLIEST_DAY, monthStart } from "../calendar";
import { type Point, roundPoint } from "../coordinates";
import type { Profile } from "../records";
import { homeOf, homeOn, isNear } from "../whereabouts";
import { type Visit, yearBefore } from "./visits";

/** The past days whose conditions come from one place. */
export interface Stay {
  key: string;
  place: Point;
  from: Day;
  to: Day;
  /** A trip's days. Null for a home, which has every day. */
  days: Day[] | null;
}

/** It starts on the first of a month, so it does not tell on which day a stay began. */
export interface PastRequest {
  key: string;
  stay: Stay;
  from: Day;
  to: Day;
  /** Measurements may be loaded late, so the past year is asked for again each day, and earlier years once. */
  isDaily: boolean;
}

const later = (a: Day, b: Day) => (a > b ? a : b);
const earlier = (a: Day, b: Day) => (a < b ? a : b);
const monthEnd = (day: Day) => addDays(monthStart(addDays(monthStart(day), 31)), -1);
const yearOf = (day: Day) => Number(day.slice(0, 4));

function homeStays(profile: Profile, today: Day): Stay[] {
  // An entry can be dated up to a year before onboarding.
  const first = later(EARLIEST_DAY, yearBefore(earlier(dayOf(profile.disclaimerAcceptedAt), today)));
  const home = homeOf(profile);
  const homes = [...profile.pastHomes, ...(home ? [{ ...home, until: today }] : [])];
  return homes
    .map(({ until, ...point }, position) => {
      const place = roundPoint(point);
      const from = later(first, homes[position - 1]?.until ?? first);
      const to = addDays(earlier(until, today), -1);
      return { key: `home ${position} ${place.lat},${place.lon}`, place, from, to, days: null };
    })
    .filter(({ from, to }) => from <= to)
    .reverse();
}

function trips(profile: Profile, visits: readonly Visit[], today: Day): Stay[] {
  return visits.flatMap(({ days: visited, ...place }) => {
    const days = visited.filter((day) => {
      const home = homeOn(profile, day);
      return day < today && !(home && isNear(home, place));
    });
    const [from, to] = [days[0], days.at(-1)];
    return from && to ? { key: `trip ${place.lat},${place.lon}`, place, from, to, days } : [];
  });
}

export const includesDay = ({ from, to, days }: Stay, day: Day) => days?.includes(day) ?? (day >= from && day <= to);

/**
 * Every request that keeps the past's conditions, the most useful first. It is handed no entry and no stored day, so
 * neither can shape what the backend sees.
 */
export function planPast(profile: Profile, visits: readonly Visit[], today: Day): PastRequest[] {
  const [yearAgo, yesterday] = [yearBefore(today), addDays(today, -1)];
  const within = (stay: Stay, from: Day, to: Day) => ({
    stay,
    from: later(from, monthStart(stay.from)),
    to: earlier(to, monthEnd(stay.to)),
  });

  const homes = homeStays(profile, today);
  const daily = [...homes, ...trips(profile, visits, today)]
    .filter(({ to }) => to >= yearAgo)
    .map((stay) => ({ ...within(stay, yearAgo, yesterday), key: stay.key, isDaily: true }));

  const once = homes
    .filter(({ from }) => from < yearAgo)
    .flatMap((stay) => {
      const last = yearOf(earlier(stay.to, addDays(yearAgo, -1)));
      return Array.from({ length: last - yearOf(stay.from) + 1 }, (_, back) => last - back).map((year) => ({
        ...within(stay, `${year}-01-01`, `${year}-12-31`),
        key: `${stay.key} ${year}`,
        isDaily: false,
      }));
    });
  return [...daily, ...once];
}
