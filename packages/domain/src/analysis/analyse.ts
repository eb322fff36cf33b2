import { believableDays, type Day } from "../calendar";
import type { Diary } from "../record-kinds";
import { POLLEN_TYPES } from "../vocabulary";
import { comingSeasons } from "./coming-seasons";
import { coverageOf } from "./coverage";
import { findingOf } from "./detail";
import { subjectOf } from "./factors";
import { grade, type Grounds } from "./grade";
import { type History, readHistory } from "./history";
import { latelyOf } from "./lately";
import { maskedSplits } from "./masked";
import { fitModel, type Model } from "./model";
import { outlookOf } from "./outlook";
import { type Analysis, EVIDENCE, type Finding, isBacked } from "./results";
import { flagged, type Split, splitDays } from "./rule";
import { findSeasons } from "./seasons";
import { sensitivityLine } from "./sensitivities";
import { mapInSteps, runThrough, type Steps } from "./steps";
import { tagTestOf, testedTags } from "./tag-tests";
import { conditionsAhead, layOut } from "./timeline";
import { treatmentResult } from "./treatment-verdict";
import { treatmentsOf } from "./treatments";
import { unlockState } from "./unlock";
import { compareYears, latestYears } from "./years";

/** Raise it when a result would differ, so that stored results are worked out again. */
export const ANALYSIS_VERSION = 4;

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

/** The person's seasons, and the treatments that are judged by them. */
function* overTheYears(diary: Diary, history: History, model: Model | null, findings: Finding[], today: Day) {
  const suspected: string[] = [...diary.profile.sensitivities, ...findings.filter(isBacked).map(subjectOf)];
  const treatments = treatmentsOf(diary);
  const clues = {
    pollens: POLLEN_TYPES.filter((type) => suspected.includes(type)),
    treatmentStarts: treatments.map(({ from }) => from),
    today,
  };
  const seasons = yield* findSeasons(history, clues);
  const judged: Analysis["treatments"] = [];
  for (const treatment of treatments)
    judged.push(yield* treatmentResult(treatment, { history, model, seasons, treatments, today }));
  return {
    treatments: judged,
    seasons,
    yearOnYear: yield* compareYears(history, seasons),
    comingSeasons: yield* comingSeasons(seasons, history, clues),
    years: yield* latestYears(history),
  };
}

/** The rule decides what is listed; the model grades each finding, judges tests and treatments, and gives the outlook. */
export function* analyseInSteps(diary: Diary, today: Day, scope: Scope = {}): Steps<Analysis> {
  const believable = believableDays(today);
  const to = scope.to && scope.to < today ? scope.to : believable.to;
  const lastDay = to < today ? to : today;
  const history = yield* readHistory(diary, { from: scope.from ?? believable.from, to });
  const [first, last] = [history.days[0], history.days.at(-1)];
  const unlock = unlockState(history.firstDay, history.entries, lastDay);

  const tested = testedTags(history, diary.tags, diary.profile);
  const testedIds = tested.map(({ id }) => id);
  const timeline = unlock.unlocked && (yield* layOut(history, today, conditionsAhead(diary, history, today)));
  const model = timeline ? yield* fitModel(timeline, diary, testedIds) : null;

  const isShown = ({ id }: { id: string }) => !scope.hiddenTagIds?.includes(id);
  const splits = model ? yield* splitDays(history, diary.tags.filter(isShown)) : [];
  const tagTests = yield* mapInSteps(tested.filter(isShown), (tag) => tagTestOf(tag, history, diary.profile, model));
  const lists = model
    ? yield* listFindings({ splits, history, model, tests: tagTests })
    : { findings: [], maskedFindings: [], betterDays: [] };
  const findings = [...lists.findings, ...lists.maskedFindings];
  const sensitivities = yield* mapInSteps(diary.profile.sensitivities, (sensitivity) =>
    sensitivityLine(sensitivity, history, { findings, splits, model }),
  );
  // An allergen has one verdict, also where its days were the better ones.
  for (const finding of lists.betterDays)
    finding.verdict =
      sensitivities.find(({ sensitivity }) => sensitivity === subjectOf(finding))?.verdict ?? finding.verdict;
  return {
    ...unlock,
    today,
    span: first && last ? { from: first.day, to: last.day, days: history.days.length } : null,
    coldDays: history.colds,
    lately: latelyOf(history, lastDay),
    ...lists,
    sensitivities,
    tagTests,
    ...(yield* overTheYears(diary, history, model, findings, lastDay)),
    outlook: model ? yield* outlookOf(model, history) : [],
    coverage: model && coverageOf(history, splits, { findings, sensitivities, tagTests }),
  };
}

export const analyse = (diary: Diary, today: Day, scope?: Scope): Analysis =>
  runThrough(analyseInSteps(diary, today, scope));
