import type { Day } from "./calendar";
import { distanceKm, type Point, roundPoint } from "./coordinates";
import type { DiaryDay } from "./diary-days";
import type { Conditions, Profile } from "./records";

/** Places this close share their pollen and weather. */
export const SAME_AREA_KM = 30;

export const homeOf = ({ homeLat, homeLon }: Profile): Point | null =>
  homeLat === null || homeLon === null ? null : { lat: homeLat, lon: homeLon };

/** Home as it was on that day, so that a move does not rewrite the past. */
export const homeOn = (profile: Profile, day: Day): Point | null =>
  profile.pastHomes.find(({ until }) => day < until) ?? homeOf(profile);

/** The profile after a move. The old home is remembered if the diary has days that were spent there. */
export function moveHome(
  profile: Profile,
  to: Point & { name: string },
  today: Day,
  firstLoggedDay: Day | null,
): Profile {
  const old = homeOf(profile);
  const livedThere = firstLoggedDay !== null && firstLoggedDay < today && profile.pastHomes.at(-1)?.until !== today;
  const pastHomes = old && livedThere ? [...profile.pastHomes, { until: today, ...old }] : profile.pastHomes;
  const { lat, lon } = roundPoint(to);
  return { ...profile, homeLat: lat, homeLon: lon, homeName: to.name, pastHomes };
}

/**
 * Each day's conditions: those of where the person logged, else of home. A day that names no place and has nothing
 * stored for home takes what was stored for it, since a backup need not list past homes.
 */
export function conditionsByDay(profile: Profile, days: readonly DiaryDay[], stored: readonly Conditions[]) {
  const loggedAt = new Map(days.map(({ day, place }) => [day, place]));
  const chosen = new Map<Day, Conditions>();
  for (const candidate of stored) {
    const logged = loggedAt.get(candidate.date);
    if (logged && distanceKm(logged, candidate) > SAME_AREA_KM) continue;
    const rival = chosen.get(candidate.date);
    if (!rival || isNearer(candidate, rival, logged ?? homeOn(profile, candidate.date)))
      chosen.set(candidate.date, candidate);
  }
  return chosen;
}

function isNearer(a: Point, b: Point, to: Point | null) {
  const lead = to ? distanceKm(to, a) - distanceKm(to, b) : 0;
  return (lead || a.lat - b.lat || a.lon - b.lon) < 0;
}
