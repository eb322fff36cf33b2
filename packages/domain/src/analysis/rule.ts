import type { Tag } from "../records";
import { roundToTenth } from "../scores";
import {
  CONDITION_FACTORS,
  type Factor,
  meets,
  parseFactor,
  readerOf,
  sourceGroupOf,
  subjectOf,
  tagFactor,
} from "./factors";
import type { History } from "./history";
import type { Steps } from "./steps";
import { GRADE } from "./tuning";

export const RULE = { difference: 1, daysInGroup: 3 } as const;

/** For each logged day, whether it had the factor; null where that is unknown. */
export type Presence = (boolean | null)[];

/** Whether no day without the factor lies between two days with it. */
export const isOneRun = (presence: Presence) =>
  !presence.slice(presence.indexOf(true), presence.lastIndexOf(true)).includes(false);

export interface Comparison {
  /** Mean severity with the factor minus without, unrounded. */
  effect: number;
  meanWith: number;
  meanWithout: number;
  daysWith: number;
  daysWithout: number;
}

export interface Split {
  factor: Factor;
  presence: Presence;
  estimated: boolean;
  comparison: Comparison;
  /** Null unless the rule flags the factor. */
  side: "worse" | "better" | null;
}

/** The mean severity of the days with something and of those without. Null unless each group has `fewestDays`. */
export function compareDays(
  presence: Readonly<Presence>,
  severities: readonly number[],
  fewestDays: number = RULE.daysInGroup,
): Comparison | null {
  let [daysWith, daysWithout, sumWith, sumWithout] = [0, 0, 0, 0];
  for (let day = 0, count = presence.length; day < count; day++) {
    const present = presence[day];
    if (present === true) {
      daysWith++;
      sumWith += severities[day] ?? 0;
    } else if (present === false) {
      daysWithout++;
      sumWithout += severities[day] ?? 0;
    }
  }
  if (daysWith < fewestDays || daysWithout < fewestDays) return null;
  // One division of whole numbers, so that a difference of exactly 1 is never lost to rounding.
  const effect = (sumWith * daysWithout - sumWithout * daysWith) / (daysWith * daysWithout);
  return { effect, meanWith: sumWith / daysWith, meanWithout: sumWithout / daysWithout, daysWith, daysWithout };
}

/** Where the rule lists a comparison; null where it does not. */
export const sideOf = ({ effect }: Comparison) =>
  effect >= RULE.difference ? "worse" : effect <= -RULE.difference ? "better" : null;

export function split(
  factor: Factor,
  presence: Presence,
  estimated: boolean,
  severities: readonly number[],
  fewestDays?: number,
): Split | null {
  const comparison = compareDays(presence, severities, fewestDays);
  return comparison && { factor, presence, estimated, comparison, side: sideOf(comparison) };
}

/** Every factor that has enough days on both sides. Pollen is compared with and without its estimated days. */
export function* splitDays({ days, severities, conditions }: History, tags: readonly Tag[]): Steps<Split[]> {
  const lived = days.map(({ day }) => conditions.get(day));
  const hasEstimates = lived.some((day) => day?.source.pollen === "estimate");
  const splits: (Split | null)[] = [];

  for (const name of CONDITION_FACTORS) {
    const threshold = parseFactor(name);
    const [read, group] = [readerOf(threshold.family), sourceGroupOf(threshold.family)];
    const factor: Factor = { kind: "condition", factor: name, tagId: null, defaultTag: null };
    for (const estimated of hasEstimates && group === "pollen" ? [false, true] : [false]) {
      const presence = lived.map((day) => {
        const reading = day && (estimated || day.source[group] !== "estimate") ? read(day) : null;
        return reading === null ? null : meets(threshold, reading);
      });
      splits.push(split(factor, presence, estimated, severities));
      yield;
    }
  }

  for (const tag of [...tags].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const presence = days.map(({ tagIds }) => tagIds.includes(tag.id));
    splits.push(split(tagFactor(tag), presence, false, severities));
    yield;
  }
  return splits.filter((candidate) => candidate !== null);
}

/** A difference counts for more the more days stand on both sides of it. */
export const clarity = ({ effect, daysWith, daysWithout }: Comparison) =>
  Math.abs(effect) * Math.sqrt((daysWith * daysWithout) / (daysWith + daysWithout));

/** Whether real readings stand behind it on enough of the logged days for it to do without the typical season. */
export const restsOnReadings = ({ estimated, comparison, presence }: Split) =>
  !estimated && comparison.daysWith + comparison.daysWithout >= Math.min(GRADE.realDays, presence.length / 2);

/** Enough real readings come first, and a few of them last. */
export const sourceRank = (candidate: Split) => (restsOnReadings(candidate) ? 0 : candidate.estimated ? 1 : 2);

/** One flagged split for each family or tag: from the best source, and then the clearest. */
export function flagged(splits: readonly Split[], side: Split["side"]): Split[] {
  const chosen = new Map<string, Split>();
  const ranked = splits
    .filter((candidate) => candidate.side === side)
    .sort((a, b) => sourceRank(a) - sourceRank(b) || clarity(b.comparison) - clarity(a.comparison));
  for (const candidate of ranked) {
    const subject = subjectOf(candidate.factor);
    if (!chosen.has(subject)) chosen.set(subject, candidate);
  }
  return [...chosen.values()];
}

/** The nudge makes 1.05 and 2.05 round the same way. */
export const shownMean = (mean: number) => roundToTenth(mean + 1e-9);

/** The means to one decimal, and the difference between those, so that the figures add up as they are shown. */
export function shownFigures(comparison: Pick<Comparison, "meanWith" | "meanWithout">) {
  const [meanWith, meanWithout] = [shownMean(comparison.meanWith), shownMean(comparison.meanWithout)];
  return { meanWith, meanWithout, effect: roundToTenth(meanWith - meanWithout) };
}
