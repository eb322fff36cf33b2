import { daysBetween } from "../calendar";
import { isOneOf, SENSITIVITIES } from "../vocabulary";
import { type Factor, parseFactor, subjectOf } from "./factors";
import type { History } from "./history";
import type { Model } from "./model";
import type { Evidence, Finding, HintReason, TagTest } from "./results";
import { isOneRun, type Presence, restsOnReadings, type Split } from "./rule";
import { GRADE, SUPPORT } from "./tuning";

/** The dust mite risk is worked out from humidity, so a diary can seldom tell the two apart. */
const DAMP = ["dustMite", "humidity"];

/** Whether the factor's days are those with more of its subject. */
export const risesWith = (factor: Factor) => factor.kind === "tag" || parseFactor(factor.factor).sign === ">";

/** The subjects that pool their weight behind a factor. */
export const kinOf = (factor: Factor) =>
  risesWith(factor) && DAMP.includes(subjectOf(factor)) ? DAMP : [subjectOf(factor)];

export type Grade = Pick<Finding, "evidence" | "verdict" | "whyHint" | "tested">;

const hint = (whyHint: HintReason): Grade => ({ evidence: "hint", verdict: "hint", whyHint, tested: false });
const backed = (evidence: Evidence): Grade => ({ evidence, verdict: evidence, whyHint: null, tested: false });

function couldBeACold(presence: Presence, { days }: History) {
  const [first, last] = [days[presence.indexOf(true)], days[presence.lastIndexOf(true)]];
  return isOneRun(presence) && !!first && !!last && daysBetween(first.day, last.day) < GRADE.coldDays;
}

/** No diary can tell a true trigger from a tag that is ticked on bad days, so only its own test can back a tag. */
function gradeTag(isWorse: boolean, test: TagTest | undefined): Grade {
  if (!test) return { ...hint("untested"), verdict: isWorse ? "worthATest" : "hint" };
  const { verdict } = test;
  if (!isWorse) return { ...hint("untested"), verdict };
  if (verdict === "likely" || verdict === "strong") return { ...backed(verdict), tested: true };
  return { ...hint(verdict === "noSign" ? "testNoSign" : "testUnclear"), verdict };
}

/** All that a grade is worked out from. */
export interface Grounds {
  history: History;
  splits: readonly Split[];
  model: Model;
  tests: readonly TagTest[];
}

export function grade(split: Split, { history, splits, model, tests }: Grounds): Grade {
  const { factor, comparison } = split;
  const [family, worse] = [subjectOf(factor), comparison.effect > 0];
  const test = tests.find(({ tagId }) => tagId === factor.tagId);
  if (factor.kind === "tag") return gradeTag(worse, test);
  if (!worse && isOneOf(SENSITIVITIES, family)) return hint("noRelief");
  const levels = splits.filter(
    (other) => subjectOf(other.factor) === family && risesWith(other.factor) === risesWith(factor),
  );
  if (levels.every(({ presence }) => couldBeACold(presence, history))) return hint("oneRun");
  const rising = risesWith(factor) === worse;
  if (restsOnReadings(split) && model.support([family], rising) >= SUPPORT.strong) return backed("strong");
  return model.support(worse ? kinOf(factor) : [family], rising) >= SUPPORT.likely ? backed("likely") : hint("chance");
}
