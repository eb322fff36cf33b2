import { type Analysis, analyseInSteps, type Steps } from "../analysis";
import type { Day } from "../calendar";
import type { Diary } from "../record-kinds";
import type { Tag } from "../records";
import type { DaySpan } from "../severity-series";
import { type ComparedPeriods, comparedSeasons } from "./comparison";
import { diaryWithin, entriesWithin } from "./period";
import { boundsOf, periodOf, type Scope, usesWholeDiary } from "./scope";

/** The part of a report that rests on the analysis. */
export interface Analysed {
  /** All that the report may draw on. */
  diary: Diary;
  period: DaySpan;
  today: Day;
  analysis: Analysis;
  ofWholeDiary: boolean;
  seasons: ComparedPeriods[];
  /** Those that the report can name, whether or not they are left out. */
  tagsInScope: Tag[];
}

function tagsOf({ entries, tags, profile }: Diary, period: DaySpan, analysis: Analysis) {
  const named = new Set<string | null>();
  for (const { triggerTags, tagAnswers } of entriesWithin(entries, period)) {
    for (const id of triggerTags) named.add(id);
    for (const id in tagAnswers) named.add(id);
  }
  for (const { tagId } of analysis.tagTests) named.add(tagId);
  for (const { tagId, mask } of [...analysis.findings, ...analysis.maskedFindings, ...analysis.betterDays]) {
    named.add(tagId);
    if (mask?.days === "apart") named.add(mask.from.tagId);
  }
  // The analysis hides a tag that is left out, so any use of one may have been a finding.
  const isUsed = (id: string) => entries.some((entry) => entry.triggerTags.includes(id) || id in entry.tagAnswers);
  return tags.filter(({ id }) => named.has(id) || (profile.leftOutTags.includes(id) && isUsed(id)));
}

/** `ofInsights` is the whole diary's analysis with no tag left out, where it is at hand. `given` holds `daysToRead`. */
export function* analyseScope(given: Diary, scope: Scope, ofInsights: Analysis | null = null): Steps<Analysed> {
  const { today } = scope;
  const period = periodOf(given, scope);
  const ofWholeDiary = usesWholeDiary(scope);
  yield;
  const diary = scope.days === "all" || !ofWholeDiary ? diaryWithin(given, period) : given;
  const hiddenTagIds = diary.profile.leftOutTags;
  const hasStrays = scope.days === "all" && (ofInsights?.span?.from ?? today) < period.from;
  yield;
  const analysis = ofWholeDiary
    ? (hiddenTagIds.length === 0 && !hasStrays && ofInsights) || (yield* analyseInSteps(diary, today, { hiddenTagIds }))
    : { ...(yield* analyseInSteps({ ...diary, remedies: [] }, today, { ...period, hiddenTagIds })), treatments: [] };
  const seasons = comparedSeasons(analysis, boundsOf(scope));
  return { diary, period, today, analysis, ofWholeDiary, seasons, tagsInScope: tagsOf(diary, period, analysis) };
}
