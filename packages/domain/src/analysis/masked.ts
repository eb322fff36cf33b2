import { FAMILIES, type Factor, subjectOf } from "./factors";
import { SUPPORT, supportFor } from "./grade";
import type { History } from "./history";
import type { Model } from "./model";
import type { Mask, TagTest } from "./results";
import { clarity, type Split, split } from "./rule";
import type { Steps } from "./steps";
import { answersTo } from "./tag-tests";

/** A smaller difference is no figure that a person could check a finding by. */
const VISIBLE = 0.3;

export type MaskedSplit = Split & { mask: Mask };

const masked = (found: Split | null, mask: Mask): MaskedSplit[] =>
  found && found.comparison.effect >= VISIBLE ? [{ ...found, mask }] : [];

/** The subject's clearest comparison, on all days or on those without one of the other triggers. */
function* clearestFor(own: readonly Split[], rivals: readonly Split[], { severities }: History): Steps<MaskedSplit[]> {
  const options: MaskedSplit[] = [];
  for (const whole of own) {
    options.push(...masked(whole, { days: "all" }));
    for (const rival of rivals) {
      const apart = whole.presence.map((present, at) => (rival.presence[at] === false ? present : null));
      const found = split(whole.factor, apart, whole.estimated, severities);
      if (found && found.comparison.effect >= whole.comparison.effect + VISIBLE)
        options.push(...masked(found, { days: "apart", from: { ...rival.factor, estimated: rival.estimated } }));
      yield;
    }
  }
  const rank = ({ comparison, side }: Split) => clarity(comparison) * (side ? 2 : 1);
  return options.sort((a, b) => Number(a.estimated) - Number(b.estimated) || rank(b) - rank(a)).slice(0, 1);
}

const factorOf = ({ kind, factor, tagId, defaultTag }: TagTest): Factor => ({ kind, factor, tagId, defaultTag });

/** What the model backs and the rule does not list, each with the days that show it. */
export function* maskedSplits(
  splits: readonly Split[],
  history: History,
  model: Model,
  tests: readonly TagTest[],
): Steps<MaskedSplit[]> {
  const listed = new Set(splits.filter(({ side }) => side === "worse").map(({ factor }) => subjectOf(factor)));
  const passed = tests.filter((test) => test.result === "backed" && !listed.has(subjectOf(test)));
  const found = passed.flatMap((test): MaskedSplit[] => {
    const answered = split(factorOf(test), answersTo(test.tagId, history), false, history.severities, 1);
    return answered ? [{ ...answered, mask: { days: "answered" } }] : [];
  });

  const harms = (factor: Factor) =>
    supportFor(model, [subjectOf(factor)], !factor.factor.includes("<") || factor.kind === "tag");
  const triggers = splits.filter(({ factor }) => harms(factor) >= SUPPORT.likely);
  for (const family of FAMILIES) {
    const own = triggers.filter(({ factor }) => subjectOf(factor) === family);
    const rivals = triggers.filter((trigger) => !own.includes(trigger));
    if (!listed.has(family)) found.push(...(yield* clearestFor(own, rivals, history)));
  }
  return found;
}
