import { type Day, dayOf } from "./calendar";
import { distanceKm, type Point, roundPoint } from "./coordinates";
import type { DiaryDay } from "./diary-days";
import type { Conditions, Profile } from "./records";

/** Places this close share their pollen and weather. */
export const SAME_AREA_KM = 30;

export const isSamePlace = (a: Point, b: Point) => a.lat === b.lat && a.lon === b.lon;

export const isNear = (a: Point, b: Point) => isSamePlace(a, b) || distanceKm(a, b) <= SAME_AREA_KM;

export const homeOf = ({ homeLat, homeLon }: Profile): Point | null =>
  homeLat === null || homeLon === null ? null : { lat: homeLat, lon: homeLon };

/** Home as it was on that day, so that a move does not rewrite the past. */
export const homeOn = (profile: Profile, day: Day): Point | null =>
  profile.pastHomes.find(({ until }) => day < until) ?? homeOf(profile);

/** The first day at the present home; null if there was none before it. */
export const homeSince = ({ pastHomes }: Profile): Day | null => pastHomes.at(-1)?.until ?? null;

/** Whether days have gone by at the present home, which a change of home could either keep or replace. */
export function homeHasPast(profile: Profile, today: Day, firstLoggedDay: Day | null) {
  const since = homeSince(profile);
  const starts = since ? [since] : [dayOf(profile.disclaimerAcceptedAt), firstLoggedDay ?? today];
  return homeOf(profile) !== null && starts.some((day) => day < today);
}

/** The profile with another place as the present home, for all of its days. */
export function correctHome(profile: Profile, to: Point & { name: string }): Profile {
  const { lat, lon } = roundPoint(to);
  return { ...profile, homeLat: lat, homeLon: lon, homeName: to.name };
}

/** The profile after a move today. The old home is remembered for the days before. */
export function moveHome(profile: Profile, to: Point & { name: string }, today: Day): Profile {
  const old = homeOf(profile);
  const livedThere = old && (homeSince(profile) ?? "") < today;
  const pastHomes = livedThere ? [...profile.pastHomes, { until: today, ...old }] : profile.pastHomes;
  return { ...correctHome(profile, to), pastHomes };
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
    if (logged && !isNear(logged, candidate)) continue;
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
