import { addDays, type Day, eachDay } from "../calendar";
import type { Diary } from "../records";
import { COMING_DAYS } from "./conditions-plan";
import { coverageOf } from "./coverage";
import { detailOf } from "./detail";
import { grade } from "./grade";
import { readHistory } from "./history";
import { fitModel } from "./model";
import { type Analysis, EVIDENCE, type Finding } from "./results";
import { flagged, type Split, splitDays } from "./rule";
import { runThrough, type Steps } from "./steps";
import { unlockState } from "./unlock";

/** Raise it when a result would differ, so that stored results are worked out again. */
export const ANALYSIS_VERSION = 1;

const bestBackedFirst = (a: Finding, b: Finding) =>
  EVIDENCE.indexOf(b.evidence) - EVIDENCE.indexOf(a.evidence) || Math.abs(b.effect) - Math.abs(a.effect);

/** The rule decides what is listed; the model grades each finding and gives the outlook. */
export function* analyseInSteps(diary: Diary, today: Day): Steps<Analysis> {
  const history = yield* readHistory(diary);
  const [first, last] = [history.days[0], history.days.at(-1)];
  const span = first && last ? { from: first.day, to: last.day, days: history.days.length } : null;
  const unlock = unlockState(span?.from ?? null, diary.entries.length, today);
  if (!unlock.unlocked) return { ...unlock, today, span, findings: [], betterDays: [], outlook: [], coverage: null };

  const splits = yield* splitDays(history, diary.tags);
  const tagIds = splits.flatMap(({ factor }) => factor.tagId ?? []);
  const outlookDays = eachDay(today, addDays(today, COMING_DAYS));
  const model = yield* fitModel(history, tagIds, diary.profile.sensitivities, outlookDays);

  function* findingsOn(side: Split["side"]): Steps<Finding[]> {
    const findings: Finding[] = [];
    for (const split of flagged(splits, side)) {
      const evidence = grade(split, model);
      const detail = yield* detailOf(split, evidence, history.days, splits);
      findings.push({ ...split.factor, ...split.comparison, estimated: split.estimated, evidence, detail });
      yield;
    }
    return findings.sort(bestBackedFirst);
  }

  const findings = yield* findingsOn("worse");
  const betterDays = yield* findingsOn("better");
  return {
    ...unlock,
    today,
    span,
    findings,
    betterDays,
    outlook: model.outlook,
    coverage: coverageOf(history, splits),
  };
}

export const analyse = (diary: Diary, today: Day): Analysis => runThrough(analyseInSteps(diary, today));
