import type { Profile, Tag } from "../records";
import { tagFactor, tagSubject } from "./factors";
import { isOneRun, SUPPORT } from "./grade";
import type { History } from "./history";
import type { Model } from "./model";
import type { TagTest } from "./results";
import { compareDays, type Presence, RULE } from "./rule";

/** It takes this many days with each answer to say that there is no sign. */
const DAYS_FOR_NO_SIGN = 5;
/** A test tends to be clear once it has as much to go on as 10 days with and 10 without. */
const CLEAR_AT = 5;
const ONE_SIDED_FROM = 14;
const DAYS_NEEDED = { step: 5, most: 60 };

export const answersTo = (tagId: string, { days }: History): Presence =>
  days.map(({ tagAnswers }) => tagAnswers[tagId] ?? null);

/** The tags that are being tested or have an answer, the running test first. */
export function testedTags({ days }: History, tags: readonly Tag[], { tagTest }: Profile) {
  const answered = new Set<string>();
  for (const { tagAnswers } of days) for (const tagId in tagAnswers) answered.add(tagId);
  const running = tags.filter(({ id }) => id === tagTest?.tagId);
  return [...running, ...tags.filter((tag) => answered.has(tag.id) && !running.includes(tag))];
}

function daysNeeded(daysYes: number, daysNo: number) {
  const share = (daysYes + 2) / (daysYes + daysNo + 5);
  const left = CLEAR_AT / (share * (1 - share)) - daysYes - daysNo;
  const { step, most } = DAYS_NEEDED;
  return Math.min(most, Math.max(step, step * Math.round(left / step)));
}

/** `model` is null while the insights are locked. */
export function tagTestOf(tag: Tag, history: History, { tagTest }: Profile, model: Model | null): TagTest {
  const answers = answersTo(tag.id, history);
  const daysYes = answers.filter((answer) => answer === true).length;
  const daysNo = answers.filter((answer) => answer === false).length;
  const comparison = compareDays(answers, history.severities, 1);
  const support = model && comparison ? model.withoutTicks.support([tagSubject(tag.id)], true) : NaN;
  const fewest = Math.min(daysYes, daysNo);
  const pointsToIt = support >= SUPPORT.likely && fewest > 1 && !isOneRun(answers) && (comparison?.effect ?? 0) > 0;
  let result: TagTest["result"] = "unclear";
  if (pointsToIt && fewest >= RULE.daysInGroup) result = "backed";
  if (support < SUPPORT.none && fewest >= DAYS_FOR_NO_SIGN) result = "noSign";
  return {
    ...tagFactor(tag),
    running: tagTest?.tagId === tag.id,
    result,
    pointsToIt,
    daysYes,
    daysNo,
    comparison,
    oneSided: daysYes + daysNo >= ONE_SIDED_FROM && fewest < 2,
    daysNeeded: result === "unclear" ? daysNeeded(daysYes, daysNo) : 0,
  };
}
