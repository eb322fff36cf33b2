import { subjectOf } from "./factors";
import { type Grounds, kinOf, risesWith } from "./grade";
import type { History } from "./history";
import type { Mask, TagTest } from "./results";
import { clarity, sourceRank, type Split, split } from "./rule";
import type { Steps } from "./steps";
import { answersTo } from "./tag-tests";
import { MASK, SUPPORT } from "./tuning";

type MaskedSplit = Split & { mask: Mask };

/** The clearest of a subject's comparisons, on all days or on those without one of the other triggers. */
function* clearestOf(own: readonly Split[], rivals: readonly Split[], { severities }: History): Steps<MaskedSplit[]> {
  const options: MaskedSplit[] = [];
  const bestSource = Math.min(...own.map(sourceRank));
  for (const whole of own.filter((candidate) => sourceRank(candidate) <= Math.max(1, bestSource))) {
    options.push({ ...whole, mask: { days: "all" } });
    for (const { factor, estimated, presence } of rivals) {
      const days = whole.presence.map((present, at) => (presence[at] === false ? present : null));
      const apart = split(whole.factor, days, whole.estimated, severities);
      if (apart && apart.comparison.effect >= whole.comparison.effect + MASK.clearer)
        options.push({ ...apart, mask: { days: "apart", from: { ...factor, estimated } } });
      yield;
    }
  }
  const rank = ({ comparison, side }: Split) => clarity(comparison) * (side ? 2 : 1);
  return options
    .filter(({ comparison }) => comparison.effect >= MASK.visible)
    .sort((a, b) => Number(a.estimated) - Number(b.estimated) || rank(b) - rank(a))
    .slice(0, 1);
}

function answeredDays({ kind, factor, tagId, defaultTag }: TagTest, history: History): MaskedSplit[] {
  const answered = split({ kind, factor, tagId, defaultTag }, answersTo(tagId, history), false, history.severities, 1);
  return answered ? [{ ...answered, mask: { days: "answered" } }] : [];
}

/** What the model backs and the rule does not list, each with the days that show it. */
export function* maskedSplits({ splits, history, model, tests }: Grounds): Steps<MaskedSplit[]> {
  const listed = new Set(splits.filter(({ side }) => side === "worse").map(({ factor }) => subjectOf(factor)));
  const found = tests
    .filter((test) => test.result === "backed" && !listed.has(subjectOf(test)))
    .flatMap((test) => answeredDays(test, history));
  for (const { factor } of found) listed.add(subjectOf(factor));
  const triggers: Split[] = [];
  for (const candidate of splits) {
    const { factor } = candidate;
    if (factor.kind === "condition" && model.support(kinOf(factor), risesWith(factor)) >= SUPPORT.likely)
      triggers.push(candidate);
    yield;
  }
  const support = (subject: string) => model.support([subject], true);
  const subjects = [...new Set(triggers.map(({ factor }) => subjectOf(factor)))];
  for (const subject of subjects.sort((a, b) => support(b) - support(a))) {
    const own = triggers.filter(({ factor }) => subjectOf(factor) === subject);
    const kin = own.flatMap(({ factor }) => kinOf(factor));
    if (kin.some((related) => listed.has(related))) continue;
    const rivals = triggers.filter(({ factor }) => !kin.includes(subjectOf(factor)));
    for (const clearest of yield* clearestOf(own, rivals, history)) {
      if (clearest.mask.days === "all" && model.support(kin, risesWith(clearest.factor)) < MASK.support) continue;
      found.push(clearest);
      listed.add(subject);
    }
  }
  return found;
}
