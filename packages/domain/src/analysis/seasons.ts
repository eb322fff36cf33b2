import { type Day, daysBetween } from "../calendar";
import type { PollenType } from "../vocabulary";
import type { History } from "./history";
import { meanPollen } from "./season-pollen";
import { findSpells, placesOutside, type Spell } from "./spells";
import type { Steps } from "./steps";
import { type Tally, tallyOf, yearOf, yearsOn } from "./tally";
import { SEASON } from "./tuning";

/** A time of year in which the person's days were clearly worse than their quiet ones. */
export interface Season extends Tally {
  /** The middle of its worst days. */
  peak: Day;
  /** False where the diary was not kept just before it: it was "logged from" that day, and may have begun earlier. */
  startSeen: boolean;
  /** False where no quiet days were logged just after it. */
  endSeen: boolean;
  /** It was logged lately, and has not been seen to end. */
  ongoing: boolean;
}

/** What else is known of the person. */
export interface SeasonClues {
  /** Those that they stated, or that the diary backs. */
  pollens: readonly PollenType[];
  /** The first days of their treatments. */
  treatmentStarts: readonly Day[];
  today: Day;
}

const placesOf = ({ first, last }: Spell) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

/** Whether the two share some dates of the year, in different years. */
export function isSameTimeOfYear(one: Pick<Tally, "from" | "to">, other: Pick<Tally, "from" | "to">) {
  const apart = yearOf(other.from) - yearOf(one.from);
  return [apart - 1, apart, apart + 1].some(
    (years) => years !== 0 && yearsOn(one.from, years) <= other.to && other.from <= yearsOn(one.to, years),
  );
}

/** The mean without the run of days that weighs most. */
function meanWithoutWorst({ first, last }: Spell, { numbers, untreated }: History) {
  const total = untreated.slice(first, last + 1).reduce((sum, severity) => sum + severity, 0);
  let [lowest, sum] = [Infinity, 0];
  for (let start = first, end = first; start <= last; sum -= untreated[start++] ?? 0) {
    while (end <= last && (numbers[end] ?? 0) < (numbers[start] ?? 0) + SEASON.worstDays) sum += untreated[end++] ?? 0;
    lowest = Math.min(lowest, (total - sum) / (last - first + 1 - (end - start)));
  }
  return lowest;
}

function describe(spell: Spell, levels: readonly number[], history: History, today: Day): Season | null {
  const { first, last } = spell;
  const { days, numbers } = history;
  const places = placesOf(spell);
  const tally = tallyOf(history, places);
  if (!tally) return null;
  const peak = places.reduce((worst, place) => ((levels[place] ?? 0) > (levels[worst] ?? 0) ? place : worst));
  const isNear = (one: number, other: number) =>
    (numbers[other] ?? Infinity) - (numbers[one] ?? -Infinity) <= SEASON.seenWithin;
  // Until a lull has lasted longer than a season's lulls do, it may yet go on.
  const ongoing = daysBetween(tally.to, today) <= SEASON.lull;
  return {
    ...tally,
    peak: days[peak]?.day ?? tally.from,
    startSeen: isNear(first - 1, first),
    endSeen: !ongoing && isNear(last, last + 1),
    ongoing,
  };
}

/** Oldest first. There may be two in a year, one across New Year, or none. */
export function* findSeasons(history: History, { pollens, treatmentStarts, today }: SeasonClues): Steps<Season[]> {
  const { spells, quiet, levels } = yield* findSpells(history);
  const daysAt = (places: number[]) => places.map((place) => history.days[place]?.day ?? "");
  const outside = daysAt(placesOutside(spells, history));
  const quietPollen = pollens.map((type) => meanPollen(type, outside, history) || 0);
  const candidates: { season: Season; hasPollen: boolean }[] = [];
  for (const spell of spells) {
    yield;
    const season = describe(spell, levels, history, today);
    if (!season || daysBetween(season.from, season.to) >= SEASON.longest) continue;
    const hasPollen = pollens.some(
      (type, at) => meanPollen(type, daysAt(placesOf(spell)), history) - (quietPollen[at] ?? 0) >= SEASON.pollenRise,
    );
    const raised = placesOf(spell).filter((place) => (history.untreated[place] ?? 0) >= quiet + SEASON.edge);
    const isHigh = meanWithoutWorst(spell, history) - quiet >= SEASON.height[hasPollen ? "withPollen" : "alone"];
    if (isHigh && (hasPollen || raised.length >= SEASON.steady * season.days)) candidates.push({ season, hasPollen });
  }

  // Bad days that only began, or that a treatment ended, may be a change for good.
  const cameAndWent = ({ startSeen, endSeen, to }: Season) =>
    startSeen && endSeen && !treatmentStarts.some((start) => Math.abs(daysBetween(start, to)) <= SEASON.lull);
  const seasons = candidates.map(({ season }) => season);
  return candidates
    .filter(
      ({ season, hasPollen }) =>
        hasPollen || cameAndWent(season) || seasons.some((other) => isSameTimeOfYear(season, other)),
    )
    .map(({ season }) => season);
}
