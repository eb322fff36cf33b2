import { addDays, believableDays, type Day, eachDay } from "../calendar";
import type { Diary } from "../record-kinds";
import { FORECAST_DAYS } from "../places/forecast";
import { POLLEN_TYPES } from "../vocabulary";
import { comingSeasons } from "./coming-seasons";
import { coverageOf } from "./coverage";
import { findingOf } from "./detail";
import { subjectOf } from "./factors";
import { grade, type Grounds } from "./grade";
import { readHistory } from "./history";
import { maskedSplits } from "./masked";
import { fitModel } from "./model";
import { outlookOf } from "./outlook";
import { asRemedyResult } from "./remedy-result";
import { type Analysis, EVIDENCE, type Finding, isBacked } from "./results";
import { flagged, type Split, splitDays } from "./rule";
import { findSeasons } from "./seasons";
import { sensitivityLine } from "./sensitivities";
import { mapInSteps, runThrough, type Steps } from "./steps";
import { tagTestOf, testedTags } from "./tag-tests";
import { treatmentResult } from "./treatment-verdict";
import { treatmentsOf } from "./treatments";
import { unlockState } from "./unlock";
import { compareYears, latestWeeks } from "./years";

/** Raise it when a result would differ, so that stored results are worked out again. */
export const ANALYSIS_VERSION = 3;

/** The part of a diary to analyse; by default, all of it. */
export interface Scope {
  from?: Day;
  to?: Day;
  /** These tags are named nowhere in the result. The model still allows for them, so no other grade changes. */
  hiddenTagIds?: readonly string[];
}

const bestBackedFirst = (a: Finding, b: Finding) =>
  EVIDENCE.indexOf(b.evidence) - EVIDENCE.indexOf(a.evidence) || Math.abs(b.effect) - Math.abs(a.effect);

function* listFindings(grounds: Grounds) {
  const { history, splits } = grounds;
  function* graded(chosen: readonly Split[]): Steps<Finding[]> {
    const findings: Finding[] = [];
    for (const split of chosen) findings.push(yield* findingOf(split, grade(split, grounds), history, splits));
    return findings.sort(bestBackedFirst);
  }
  return {
    findings: yield* graded(flagged(splits, "worse")),
    maskedFindings: (yield* graded(yield* maskedSplits(grounds))).filter(isBacked),
    betterDays: yield* graded(flagged(splits, "better")),
  };
}

/** The rule decides what is listed; the model grades each finding, judges tests and remedies, and gives the outlook. */
export function* analyseInSteps(diary: Diary, today: Day, scope: Scope = {}): Steps<Analysis> {
  const believable = believableDays(today);
  const to = scope.to && scope.to < today ? scope.to : believable.to;
  const lastDay = to < today ? to : today;
  const history = yield* readHistory(diary, { from: scope.from ?? believable.from, to });
  const [first, last] = [history.days[0], history.days.at(-1)];
  const span = first && last ? { from: first.day, to: last.day, days: history.days.length } : null;
  const unlock = unlockState(history.firstDay, history.entries, lastDay);

  const allSplits = unlock.unlocked ? yield* splitDays(history, diary.tags) : [];
  const tested = testedTags(history, diary.tags, diary.profile);
  const tags = {
    tickedIds: allSplits.flatMap(({ factor }) => factor.tagId ?? []),
    testedIds: tested.map(({ id }) => id),
  };
  const outlookDays = eachDay(today, addDays(today, FORECAST_DAYS - 1));
  const model = unlock.unlocked ? yield* fitModel(history, diary, tags, outlookDays) : null;

  const isShown = (tagId: string | null) => tagId === null || !scope.hiddenTagIds?.includes(tagId);
  const splits = allSplits.filter(({ factor }) => isShown(factor.tagId));
  const shownTests = tested.filter(({ id }) => isShown(id));
  const tagTests = yield* mapInSteps(shownTests, (tag) => tagTestOf(tag, history, diary.profile, model));
  const lists = model
    ? yield* listFindings({ splits, history, model, tests: tagTests })
    : { findings: [], maskedFindings: [], betterDays: [] };
  const findings = [...lists.findings, ...lists.maskedFindings];
  const sensitivities = yield* mapInSteps(diary.profile.sensitivities, (sensitivity) =>
    sensitivityLine(sensitivity, history, { findings, splits, model }),
  );
  const suspected: string[] = [...diary.profile.sensitivities, ...findings.filter(isBacked).map(subjectOf)];
  const treatments = treatmentsOf(diary);
  const seasons = yield* findSeasons(history, {
    pollens: POLLEN_TYPES.filter((type) => suspected.includes(type)),
    treatmentStarts: treatments.map(({ from }) => from),
    today: lastDay,
  });
  const judged: Analysis["treatments"] = [];
  for (const treatment of treatments)
    judged.push(yield* treatmentResult(treatment, { history, model, seasons, treatments, today: lastDay }));
  return {
    ...unlock,
    today,
    span,
    ...lists,
    sensitivities,
    tagTests,
    coldDays: history.colds.length,
    treatments: judged,
    remedies: judged.filter(({ kind }) => kind === "remedy").map(asRemedyResult),
    seasons,
    yearOnYear: yield* compareYears(history, seasons),
    comingSeasons: comingSeasons(seasons, lastDay),
    weeks: latestWeeks(history, lastDay),
    outlook: model ? yield* outlookOf(model, history) : [],
    coverage: model && coverageOf(history, splits),
  };
}

export const analyse = (diary: Diary, today: Day, scope?: Scope): Analysis =>
  runThrough(analyseInSteps(diary, today, scope));
