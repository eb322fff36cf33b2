import type { Profile, Tag } from "../records";
import { tagFactor, tagSubject } from "./factors";
import type { History } from "./history";
import type { Model } from "./model";
import type { TagTest } from "./results";
import { compareDays, isOneRun, type Presence, RULE } from "./rule";
import { SUPPORT, TAG_TEST } from "./tuning";

const ANSWERS_NEEDED = { step: 5, most: 60 };

export const answersTo = (tagId: string, { days }: History): Presence =>
  days.map(({ tagAnswers }) => tagAnswers[tagId] ?? null);

/** The tags that are being tested or have an answer, the running test first. */
export function testedTags({ days }: History, tags: readonly Tag[], { tagTest }: Profile) {
  const answered = new Set<string>();
  for (const { tagAnswers } of days) for (const tagId in tagAnswers) answered.add(tagId);
  const running = tags.filter(({ id }) => id === tagTest?.tagId);
  return [...running, ...tags.filter((tag) => answered.has(tag.id) && !running.includes(tag))];
}

function answersNeeded(daysYes: number, daysNo: number) {
  const share = (daysYes + 2) / (daysYes + daysNo + 5);
  const left = TAG_TEST.clearAt / (share * (1 - share)) - daysYes - daysNo;
  const { step, most } = ANSWERS_NEEDED;
  return Math.min(most, Math.max(step, step * Math.round(left / step)));
}

/** `model` is null while the insights are locked. */
export function tagTestOf(tag: Tag, history: History, { tagTest }: Profile, model: Model | null): TagTest {
  const answers = answersTo(tag.id, history);
  const daysYes = answers.filter((answer) => answer === true).length;
  const daysNo = answers.filter((answer) => answer === false).length;
  const comparison = compareDays(answers, history.severities, 1);
  const support = model && comparison ? model.support([tagSubject(tag.id)], true) : NaN;
  const fewest = Math.min(daysYes, daysNo);
  const pointsToIt = support >= TAG_TEST.support && !isOneRun(answers) && (comparison?.effect ?? 0) > 0;
  let result: TagTest["result"] = "unclear";
  if (pointsToIt && fewest >= RULE.daysInGroup) result = "backed";
  if (support < SUPPORT.none && fewest >= TAG_TEST.daysForNoSign) result = "noSign";
  return {
    ...tagFactor(tag),
    running: tagTest?.tagId === tag.id,
    result,
    verdict: result !== "backed" ? result : support >= SUPPORT.strong ? "strong" : "likely",
    daysYes,
    daysNo,
    comparison,
    oneSided: daysYes + daysNo >= TAG_TEST.oneSidedFrom && fewest < 2,
    answersNeeded: result === "unclear" ? answersNeeded(daysYes, daysNo) : 0,
  };
}
