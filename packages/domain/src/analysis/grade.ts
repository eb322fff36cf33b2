import { daysBetween } from "../calendar";
import { isOneOf, SENSITIVITIES } from "../vocabulary";
import { type Factor, parseFactor, subjectOf } from "./factors";
import type { History } from "./history";
import type { Model } from "./model";
import type { Evidence, Finding, HintReason, TagTest } from "./results";
import { type Presence, restsOnReadings, type Split } from "./rule";

export const SUPPORT = { none: 0.1, likely: 0.75, strong: 0.97 };
/** A run of up to this many days could be a cold. */
const COLD_DAYS = 7;

/** The dust mite risk is worked out from humidity, so a diary can seldom tell the two apart. */
const DAMP = ["dustMite", "humidity"];

/** Whether the factor's days are those with more of its subject. */
export const risesWith = (factor: Factor) => factor.kind === "tag" || parseFactor(factor.factor).sign === ">";

/** The subjects that pool their weight behind a factor. */
export const kinOf = (factor: Factor) =>
  risesWith(factor) && DAMP.includes(subjectOf(factor)) ? DAMP : [subjectOf(factor)];

export type Grade = Pick<Finding, "evidence" | "whyHint" | "tested">;

const hint = (whyHint: HintReason): Grade => ({ evidence: "hint", whyHint, tested: false });
const backed = (evidence: Evidence, tested = false): Grade => ({ evidence, whyHint: null, tested });

/** Whether no day without the factor lies between two days with it. */
export const isOneRun = (presence: Presence) =>
  !presence.slice(presence.indexOf(true), presence.lastIndexOf(true)).includes(false);

function couldBeACold(presence: Presence, { days }: History) {
  const [first, last] = [days[presence.indexOf(true)], days[presence.lastIndexOf(true)]];
  return isOneRun(presence) && !!first && !!last && daysBetween(first.day, last.day) < COLD_DAYS;
}

export const supportFor = ({ withoutTicks, withTicks }: Model, subjects: readonly string[], rising: boolean) =>
  Math.max(withoutTicks.support(subjects, rising), withTicks.support(subjects, rising));

function gradeTag({ factor, presence, comparison }: Split, model: Model, test: TagTest | undefined): Grade {
  const [subject, rising] = [subjectOf(factor), comparison.effect > 0];
  if (rising && test?.result === "noSign") return hint("testNoSign");
  if (rising && test?.pointsToIt) {
    const enough = test.result === "backed";
    return backed(enough && model.withoutTicks.support([subject], true) >= SUPPORT.strong ? "strong" : "likely", true);
  }
  if (isOneRun(presence)) return hint("oneRun");
  const ticks = model.ticks.get(subject) ?? "ticksOnBadDays";
  if (ticks !== "trusted") return hint(rising ? ticks : "chance");
  return model.withTicks.support([subject], rising) >= SUPPORT.likely ? backed("likely") : hint("chance");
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
  const test = tests.find(({ tagId }) => tagId === factor.tagId);
  if (factor.kind === "tag") return gradeTag(split, model, test);
  const [family, worse] = [subjectOf(factor), comparison.effect > 0];
  if (!worse && isOneOf(SENSITIVITIES, family)) return hint("noRelief");
  const levels = splits.filter(
    (other) => subjectOf(other.factor) === family && risesWith(other.factor) === risesWith(factor),
  );
  if (levels.every(({ presence }) => couldBeACold(presence, history))) return hint("oneRun");
  const rising = risesWith(factor) === worse;
  if (restsOnReadings(split) && supportFor(model, [family], rising) >= SUPPORT.strong) return backed("strong");
  const support = supportFor(model, worse ? kinOf(factor) : [family], rising);
  return support >= SUPPORT.likely ? backed("likely") : hint("chance");
}
