import { addDays, type Day, eachDay, localDay, monthStart } from "../calendar";
import { distanceKm, type Point, roundPoint } from "../coordinates";
import { summariseDays } from "../diary-days";
import type { Conditions, Diary } from "../records";
import { conditionsByDay, homeOn, SAME_AREA_KM } from "../whereabouts";

/** The days after today that the outlook covers. */
export const COMING_DAYS = 4;

const SOONEST_REPEAT_MS = 6 * 3_600_000;

interface Period {
  from: Day;
  to: Day;
}

/** Whole months at one place, so that the backend cannot tell which days were logged. Only `days` are to be stored. */
export interface ConditionsRequest extends Period {
  place: Point;
  days: Map<Day, { stored: Conditions | undefined; located: boolean; away: boolean }>;
}

const monthEnd = (day: Day) => addDays(monthStart(addDays(monthStart(day), 31)), -1);

export function quarterOf(day: Day): Period {
  const firstMonth = Math.floor((Number(day.slice(5, 7)) - 1) / 3) * 3 + 1;
  const from = `${day.slice(0, 5)}${String(firstMonth).padStart(2, "0")}-01`;
  return { from, to: monthEnd(addDays(from, 70)) };
}

const isMeasured = ({ source }: Conditions) =>
  source.pollen === "measured" && source.weather === "measured" && source.air !== "forecast";

/** Measurements may be loaded late, so a day is asked for again each time that its age has doubled. */
function isDue(stored: Conditions | undefined, now: Date) {
  if (!stored) return true;
  const fetched = Date.parse(stored.fetchedAt);
  return now.getTime() - fetched >= Math.max(SOONEST_REPEAT_MS, fetched - Date.parse(stored.date));
}

export const isSamePlace = (a: Point, b: Point) => a.lat === b.lat && a.lon === b.lon;
const isNear = (a: Point, b: Point) => isSamePlace(a, b) || distanceKm(a, b) <= SAME_AREA_KM;

/**
 * What to ask the backend for in a period, and which stored days no longer say where the person was: those of a trip
 * whose entry is gone (`daysAway` lists the days stored for trips), and the coming days at a former home.
 */
export function planConditions(diary: Diary, { from, to }: Period, daysAway: readonly Day[], now: Date) {
  const today = localDay(now);
  const logged = summariseDays(diary.entries);
  const loggedAt = new Map(logged.map(({ day, place }) => [day, place]));
  const known = conditionsByDay(diary.profile, logged, diary.conditions);
  const trips: Point[] = [];
  const tripTo = (place: Point) => trips.find((trip) => isNear(trip, place)) ?? trips[trips.push(place) - 1];

  const obsolete = diary.conditions
    .map(({ date }) => date)
    .filter((day) => !(loggedAt.get(day) && known.has(day)) && daysAway.includes(day));
  const wanted: Pick<ConditionsRequest, "place" | "days">[] = [];
  const last = addDays(today, COMING_DAYS);
  for (const day of eachDay(from, last < to ? last : to)) {
    const [home, located] = [homeOn(diary.profile, day), loggedAt.get(day)];
    const away = located && !(home && isNear(home, located)) ? located : null;
    let stored = obsolete.includes(day) ? undefined : known.get(day);
    if (stored && day >= today && !away && home && !isSamePlace(roundPoint(stored), roundPoint(home))) {
      obsolete.push(day);
      stored = undefined;
    }
    // A past day keeps the place that it was stored for, since a restored diary need not list former homes.
    const point = stored ?? (away ? tripTo(away) : home);
    if (!point || (stored && day < today && isMeasured(stored))) continue;
    const place = stored ? { lat: stored.lat, lon: stored.lon } : roundPoint(point);
    let request = wanted.find((other) => isSamePlace(other.place, place));
    if (!request) wanted.push((request = { place, days: new Map() }));
    request.days.set(day, { stored, located: Boolean(located), away: away !== null });
  }

  const requests = wanted.flatMap(({ place, days }): ConditionsRequest[] => {
    const due = [...days.keys()].filter((day) => isDue(days.get(day)?.stored, now));
    const [first, final] = [due[0], due.at(-1)];
    return first && final ? [{ place, from: monthStart(first), to: monthEnd(final), days }] : [];
  });
  return { obsolete, requests };
}
