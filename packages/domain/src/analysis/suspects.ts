import { isOneOf, SENSITIVITIES, type Sensitivity } from "../vocabulary";
import { doseOf, doseOfTag, exposureTo, type Lag, type Ramp, readingsOf } from "./doses";
import { FAMILIES, type Family, sourceGroupOf, tagSubject } from "./factors";
import type { Steps } from "./steps";
import type { Timeline } from "./timeline";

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

/** The odds that a subject matters to a person. Low odds are what allows for the number of factors tried. */
const ODDS = { stated: 0.55, unstated: 0.07, weather: 0.08, tag: 0.07, relief: 0.02 };
/** With more tags than this, each is less likely to matter. */
const TAGS_AT_FULL_ODDS = 8;

const EFFECTS = {
  condition: { mean: 1.9, spread: 0.55 },
  tag: { mean: 1.5, spread: 0.55 },
  relief: { mean: -1.4, spread: 0.55 },
};

/** Estimated pollen is a subject of its own, so that it never backs a finding from real readings. */
const estimateOf = (family: Family) => `estimate:${family}`;

function oddsOf(family: Family, sensitivities: readonly Sensitivity[]) {
  if (!isOneOf(SENSITIVITIES, family)) return ODDS.weather;
  return sensitivities.includes(family) ? ODDS.stated : ODDS.unstated;
}

/** The harm that a dose may do, and the relief that it may bring instead. */
function eitherWay(harm: Suspect, reliefOdds: number): Suspect[] {
  return [harm, { ...harm, rising: !harm.rising, effect: EFFECTS.relief, logOdds: Math.log(reliefOdds) }];
}

function* familySuspects(timeline: Timeline, family: Family, estimated: boolean, odds: number): Steps<Suspect[]> {
  const readings = readingsOf(timeline, family, estimated);
  if (!readings) return [];
  const subject = estimated ? estimateOf(family) : family;
  const suspects: Suspect[] = [];
  for (const ramp of RAMPS[family]) {
    yield;
    const exposure = exposureTo(readings, ramp);
    if (!exposure.some((level) => level > 0)) continue;
    for (const { lag, chance } of LAGS) {
      const share = chance / RAMPS[family].length;
      const dose = doseOf(exposure, timeline, lag);
      const harm = {
        subject,
        dose,
        rising: ramp[0] < ramp[1],
        effect: EFFECTS.condition,
        logOdds: Math.log(odds * share),
      };
      // Allergens bring no relief: where they seem to, something else is in season.
      suspects.push(...(isOneOf(SENSITIVITIES, family) ? [harm] : eitherWay(harm, ODDS.relief * share)));
    }
  }
  return suspects;
}

export function* listSuspects(
  timeline: Timeline,
  tagIds: readonly string[],
  sensitivities: readonly Sensitivity[],
): Steps<Suspect[]> {
  const suspects: Suspect[] = [];
  for (const family of FAMILIES) {
    for (const estimated of sourceGroupOf(family) === "pollen" ? [false, true] : [false]) {
      suspects.push(...(yield* familySuspects(timeline, family, estimated, oddsOf(family, sensitivities))));
      yield;
    }
  }
  const share = Math.min(1, TAGS_AT_FULL_ODDS / tagIds.length);
  for (const tagId of tagIds) {
    const dose = doseOfTag(tagId, timeline);
    const harm = {
      subject: tagSubject(tagId),
      dose,
      rising: true,
      effect: EFFECTS.tag,
      logOdds: Math.log(ODDS.tag * share),
    };
    suspects.push(...eitherWay(harm, ODDS.relief * share));
    yield;
  }
  return suspects;
}
