import type { Diary } from "../record-kinds";
import { isOneOf, SENSITIVITIES } from "../vocabulary";
import { doseOf, doseOfAnswers, exposureTo } from "./doses";
import { FAMILIES, type Family, tagSubject } from "./factors";
import { readingsOf } from "./readings";
import type { Steps } from "./steps";
import type { Timeline } from "./timeline";
import { isInUse, treatmentsOf, treatmentSubject } from "./treatments";
import { BASELINES, EFFECTS, LAGS, ODDS, RAMPS } from "./tuning";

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

export const BASELINE = "baseline";

const [WARMEST_DAY, YEAR] = [203, 365.2425];
/** The typical season is smooth, so a day's delay makes no difference. */
const NO_LAG: typeof LAGS = [{ lag: [1, 0, 0], chance: 1 }];

const oddsAmong = (count: number, odds: number) => odds * Math.min(1, ODDS.fullUpTo / count);

/** The harm that a dose may do, and the relief that it may bring instead. */
function eitherWay(harm: Suspect, reliefOdds: number): Suspect[] {
  return [harm, { ...harm, rising: !harm.rising, effect: EFFECTS.relief, logOdds: Math.log(reliefOdds) }];
}

function* familySuspects(timeline: Timeline, family: Family, stated: boolean): Steps<Suspect[]> {
  const { series, seasonOnly } = readingsOf(timeline, family);
  const allergen = isOneOf(SENSITIVITIES, family);
  const odds = !allergen
    ? ODDS[family === "rain" ? "rain" : "weather"]
    : ODDS[`${stated ? "stated" : "unstated"}${seasonOnly ? "Season" : ""}`];
  const [ramps, lags] = seasonOnly ? [RAMPS.season, NO_LAG] : [RAMPS[family], LAGS];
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
  const logOdds = Math.log(ODDS.summer / RAMPS.summer.length);
  return RAMPS.summer.map((ramp) => {
    return { subject: "summer", dose: exposureTo(warmth, ramp), rising: true, effect: EFFECTS.season, logOdds };
  });
}

export function* listSuspects(timeline: Timeline, diary: Diary, testedIds: readonly string[]): Steps<Suspect[]> {
  const treatments = treatmentsOf(diary);
  const everyDay = new Float64Array(timeline.rows.length).fill(1);
  const suspects: Suspect[] = BASELINES.map(({ effect, chance, ifTreated }) => {
    const logOdds = Math.log(treatments.length > 0 ? ifTreated : chance);
    return { subject: BASELINE, rising: true, dose: everyDay, effect, logOdds };
  });
  for (const family of FAMILIES) {
    suspects.push(...(yield* familySuspects(timeline, family, isOneOf(diary.profile.sensitivities, family))));
    yield;
  }
  if (timeline.unmeasured) suspects.push(...summerSuspects(timeline, diary.profile.homeLat));
  for (const tagId of testedIds) {
    const dose = doseOfAnswers(timeline, tagId);
    const logOdds = Math.log(oddsAmong(testedIds.length, ODDS.tested));
    suspects.push({ subject: tagSubject(tagId), dose, rising: true, effect: EFFECTS.tag, logOdds });
    yield;
  }
  for (const treatment of treatments) {
    const dose = Float64Array.from(timeline.rows, ({ day }) => Number(isInUse(treatment, day)));
    const logOdds = Math.log(oddsAmong(treatments.length, ODDS.treatment));
    if (dose.includes(0) && dose.includes(1))
      suspects.push({ subject: treatmentSubject(treatment), dose, rising: false, effect: EFFECTS.treatment, logOdds });
    yield;
  }
  return suspects;
}
