import type { Tag } from "../records";
import { defaultCodeOf } from "../tags";
import { CONDITION_FACTORS, type Factor, meets, parseFactor, readerOf, sourceGroupOf, subjectOf } from "./factors";
import type { History } from "./history";
import type { Comparison } from "./results";
import type { Steps } from "./steps";

export const RULE = { difference: 1, daysInGroup: 3 } as const;

/** For each logged day, whether it had the factor; null where that is unknown. */
export type Presence = (boolean | null)[];

export interface Split {
  factor: Factor;
  presence: Presence;
  estimated: boolean;
  comparison: Comparison;
  /** Null unless the rule flags the factor. */
  side: "worse" | "better" | null;
}

/** Null when either group has too few days. */
function split(factor: Factor, presence: Presence, estimated: boolean, severities: readonly number[]): Split | null {
  let [daysWith, daysWithout, sumWith, sumWithout] = [0, 0, 0, 0];
  for (let day = 0; day < presence.length; day++) {
    const present = presence[day];
    if (present === true) {
      daysWith++;
      sumWith += severities[day] ?? 0;
    } else if (present === false) {
      daysWithout++;
      sumWithout += severities[day] ?? 0;
    }
  }
  if (daysWith < RULE.daysInGroup || daysWithout < RULE.daysInGroup) return null;
  // One division of whole numbers, so that a difference of exactly 1 is never lost to rounding.
  const effect = (sumWith * daysWithout - sumWithout * daysWith) / (daysWith * daysWithout);
  const [meanWith, meanWithout] = [sumWith / daysWith, sumWithout / daysWithout];
  const side = effect >= RULE.difference ? "worse" : effect <= -RULE.difference ? "better" : null;
  return { factor, presence, estimated, side, comparison: { effect, meanWith, meanWithout, daysWith, daysWithout } };
}

/** Every factor that has enough days on both sides. Pollen is compared with and without its estimated days. */
export function* splitDays({ days, conditions }: History, tags: readonly Tag[]): Steps<Split[]> {
  const severities = days.map(({ severity }) => severity);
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
    const factor: Factor = { kind: "tag", factor: tag.label, tagId: tag.id, defaultTag: defaultCodeOf(tag) };
    const presence = days.map(({ tagIds }) => tagIds.includes(tag.id));
    splits.push(split(factor, presence, false, severities));
    yield;
  }
  return splits.filter((candidate) => candidate !== null);
}

/** A difference counts for more the more days stand on both sides of it. */
const clarity = ({ effect, daysWith, daysWithout }: Comparison) =>
  Math.abs(effect) * Math.sqrt((daysWith * daysWithout) / (daysWith + daysWithout));

/** One flagged split for each family or tag: from real readings where they suffice, and then the clearest. */
export function flagged(splits: readonly Split[], side: Split["side"]): Split[] {
  const chosen = new Map<string, Split>();
  const ranked = splits
    .filter((candidate) => candidate.side === side)
    .sort((a, b) => Number(a.estimated) - Number(b.estimated) || clarity(b.comparison) - clarity(a.comparison));
  for (const candidate of ranked) {
    const subject = subjectOf(candidate.factor);
    if (!chosen.has(subject)) chosen.set(subject, candidate);
  }
  return [...chosen.values()];
}
