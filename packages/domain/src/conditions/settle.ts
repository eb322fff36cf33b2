import { type Day, dayOf } from "../calendar";
import type { Point } from "../coordinates";
import type { Conditions } from "../records";
import { mergeConditions } from "../sources";
import { isNear, isSamePlace } from "../whereabouts";

/** What the phone knows of one day. */
export interface KnownDay {
  stored: readonly Conditions[];
  /** Where the phone was while the app was open. */
  visited: readonly Point[];
  /** Where entries were logged. */
  logged: readonly Point[];
}

/** Stored before its day, on the guess that the person would still be there. */
const isAhead = ({ date, fetchedAt }: Conditions) => dayOf(fetchedAt) < date;

// prettier-ignore
const readingsOf = ({ pollen, source, ...day }: Conditions) => [
  pollen.tree, pollen.grass, pollen.weed, pollen.mould, source.pollen, source.weather, source.air,
  day.aqi, day.tempMaxC, day.tempMinC, day.humidityPct, day.precipMm, day.windKph, day.dustMiteRisk,
].join();

/**
 * What a day's answer changes: the record to write, unless it says nothing new, and the records of places where the
 * person turns out not to have been. A past day otherwise keeps its place, since a backup need not list former homes.
 */
export function settleDay(answer: Conditions, { stored, visited, logged }: KnownDay, today: Day) {
  const isOver = answer.date < today;
  const wasAt = (place: Point) => [...visited, ...logged].some((seen) => isNear(seen, place));
  const isWrong = (record: Conditions) => !wasAt(record) && (!isOver || visited.length > 0 || isAhead(record));

  const same = stored.find((record) => isSamePlace(record, answer));
  const others = stored.filter((record) => record !== same);
  const standsIn = (record: Conditions) => !isWrong(record) && (isNear(record, answer) || !wasAt(answer));
  if (isOver && (isWrong(answer) || (!same && others.some(standsIn)))) return { write: null, drop: [] };

  // Only a past day keeps its better source, so a withdrawn forecast goes. The phone's clock may have been changed, so
  // the order of arrival says which is newer.
  const merged = same && isOver ? mergeConditions({ ...same, fetchedAt: answer.fetchedAt }, answer) : answer;
  const isNews = !same || readingsOf(merged) !== readingsOf(same) || isAhead(merged) !== isAhead(same);
  return { write: isNews ? merged : null, drop: others.filter(isWrong) };
}
