import type { Diary } from "../record-kinds";
import { isOneOf, SENSITIVITIES } from "../vocabulary";
import { doseOf, doseOfDays, exposureTo, type Lag, type Ramp } from "./doses";
import { FAMILIES, type Family, tagSubject } from "./factors";
import { readingsOf } from "./readings";
import type { Steps } from "./steps";
import type { Timeline } from "./timeline";
import { isInUse, treatmentsOf, treatmentSubject } from "./treatments";

/** A term of the regression, with what is expected of it before the diary is read. */
export interface Term {
  /** For each row, from 0 (no exposure) to 1 (full exposure). */
  dose: Float64Array;
  /** The change in severity at full exposure: a mean and a standard deviation. */
  effect: { mean: number; spread: number };
  logOdds: number;
}

/** One way in which a family or a tag might act on the person. Of a subject's suspects, at most one holds. */
export interface Suspect extends Term {
  subject: string;
  /** Whether severity rises with the reading, or with the tag being there. */
  rising: boolean;
}

// prettier-ignore
const POLLEN_RAMPS: Ramp[] = [[1, 4], [2.5, 5.5], [4, 7], [5.5, 9]];

// prettier-ignore
const RAMPS: Record<Family, Ramp[]> = {
  tree: POLLEN_RAMPS,
  grass: POLLEN_RAMPS,
  weed: POLLEN_RAMPS,
  mould: POLLEN_RAMPS,
  dustMite: [[1, 7], [3, 10]],
  aqi: [[30, 75], [60, 130]],
  humidity: [[55, 85], [60, 30]],
  temp: [[20, 31], [14, 0]],
  wind: [[10, 26]],
  rain: [[0, 4]],
};

const LAGS: { lag: Lag; chance: number }[] = [
  { lag: [0.75, 0.19, 0.06], chance: 0.75 },
  { lag: [0.35, 0.42, 0.23], chance: 0.25 },
];

/** The typical season is smooth, so it peaks lower than readings do, and a day's delay makes no difference. */
// prettier-ignore
const SEASON_RAMPS: Ramp[] = [[0, 5], [0, 7], [1.5, 8]];
// prettier-ignore
const SUMMER_RAMPS: Ramp[] = [[0.4, 1.1], [-0.1, 1], [-0.6, 0.5]];
const [WARMEST_DAY, YEAR] = [203, 365.2425];
const NO_LAG: typeof LAGS = [{ lag: [1, 0, 0], chance: 1 }];

/** The odds that a subject matters to a person. Low odds are what allows for the number of factors tried. */
const ODDS = {
  stated: 0.75,
  unstated: 0.07,
  weather: 0.1,
  rain: 0.025,
  summer: 0.15,
  tag: 0.09,
  tested: 0.7,
  remedy: 0.3,
  relief: 0.02,
};
const SEASON_ODDS = { stated: 1.1, unstated: 0.08 };
/** With more tags than this, each is less likely to matter. */
const TAGS_AT_FULL_ODDS = 8;

const EFFECTS = {
  condition: { mean: 1.9, spread: 0.55 },
  season: { mean: 2.1, spread: 0.55 },
  remedy: { mean: -0.8, spread: 0.4 },
  tag: { mean: 1.5, spread: 0.55 },
  relief: { mean: -1.4, spread: 0.55 },
};

/** The severity of a day with no trigger: slight for most people, but some are never free of symptoms. */
const BASELINES = [
  { effect: { mean: 1, spread: 0.5 }, chance: 0.95 },
  { effect: { mean: 3, spread: 1 }, chance: 0.05 },
];
export const BASELINE = "baseline";

/** The harm that a dose may do, and the relief that it may bring instead. */
function eitherWay(harm: Suspect, reliefOdds: number): Suspect[] {
  return [harm, { ...harm, rising: !harm.rising, effect: EFFECTS.relief, logOdds: Math.log(reliefOdds) }];
}

function* familySuspects(timeline: Timeline, family: Family, stated: boolean): Steps<Suspect[]> {
  const { series, seasonOnly } = readingsOf(timeline, family);
  const allergen = isOneOf(SENSITIVITIES, family);
  const odds = !allergen
    ? ODDS[family === "rain" ? "rain" : "weather"]
    : (seasonOnly ? SEASON_ODDS : ODDS)[stated ? "stated" : "unstated"];
  const [ramps, lags] = seasonOnly ? [SEASON_RAMPS, NO_LAG] : [RAMPS[family], LAGS];
  const suspects: Suspect[] = [];
  for (const readings of series) {
    for (const ramp of ramps) {
      yield;
      const exposure = exposureTo(readings, ramp);
      if (!exposure.some((level) => level > 0)) continue;
      for (const { lag, chance } of lags) {
        const share = chance / ramps.length / series.length;
        const harm = {
          subject: family,
          dose: doseOf(exposure, timeline, lag),
          rising: ramp[0] < ramp[1],
          effect: seasonOnly ? EFFECTS.season : EFFECTS.condition,
          logOdds: Math.log(odds * share),
        };
        // Allergens bring no relief: where they seem to, something else is in season.
        suspects.push(...(allergen ? [harm] : eitherWay(harm, ODDS.relief * share)));
      }
    }
  }
  return suspects;
}

/** Where the weather is unknown, summer heat could be what seems to be a pollen's season. It is never a finding. */
function summerSuspects({ rows, lived }: Timeline, homeLat: number | null): Suspect[] {
  const peak = WARMEST_DAY + ((homeLat ?? 0) < 0 ? YEAR / 2 : 0);
  const warmth = Float64Array.from(rows, ({ at }) =>
    Math.cos((2 * Math.PI * ((lived[at]?.number ?? 0) - peak)) / YEAR),
  );
  const logOdds = Math.log(ODDS.summer / SUMMER_RAMPS.length);
  return SUMMER_RAMPS.map((ramp) => {
    return { subject: "summer", dose: exposureTo(warmth, ramp), rising: true, effect: EFFECTS.season, logOdds };
  });
}

/** Tags whose ticks can be trusted. */
export function* tickSuspects(timeline: Timeline, tagIds: readonly string[]): Steps<Suspect[]> {
  const share = Math.min(1, TAGS_AT_FULL_ODDS / tagIds.length);
  const suspects: Suspect[] = [];
  for (const tagId of tagIds) {
    const dose = doseOfDays(timeline, ({ tagIds }) => tagIds.includes(tagId));
    const logOdds = Math.log(ODDS.tag * share);
    const harm = { subject: tagSubject(tagId), dose, rising: true, effect: EFFECTS.tag, logOdds };
    suspects.push(...eitherWay(harm, ODDS.relief * share));
    yield;
  }
  return suspects;
}

/** All that does not depend on what the person chose to tick: conditions, answered questions and remedies. */
export function* listSuspects(timeline: Timeline, diary: Diary, testedIds: readonly string[]): Steps<Suspect[]> {
  const everyDay = new Float64Array(timeline.rows.length).fill(1);
  const suspects: Suspect[] = BASELINES.map(({ effect, chance }) => {
    return { subject: BASELINE, rising: true, dose: everyDay, effect, logOdds: Math.log(chance) };
  });
  for (const family of FAMILIES) {
    suspects.push(...(yield* familySuspects(timeline, family, isOneOf(diary.profile.sensitivities, family))));
    yield;
  }
  if (timeline.unmeasured) suspects.push(...summerSuspects(timeline, diary.profile.homeLat));
  for (const tagId of testedIds) {
    const dose = doseOfDays(timeline, ({ tagAnswers }) => tagAnswers[tagId]);
    const logOdds = Math.log(ODDS.tested);
    suspects.push({ subject: tagSubject(tagId), dose, rising: true, effect: EFFECTS.tag, logOdds });
    yield;
  }
  for (const treatment of treatmentsOf(diary)) {
    const dose = Float64Array.from(timeline.rows, ({ day }) => Number(isInUse(treatment, day)));
    const logOdds = Math.log(ODDS.remedy);
    if (dose.includes(0) && dose.includes(1))
      suspects.push({ subject: treatmentSubject(treatment), dose, rising: false, effect: EFFECTS.remedy, logOdds });
    yield;
  }
  return suspects;
}
