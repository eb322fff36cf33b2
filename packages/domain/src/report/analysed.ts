import { type Analysis, analyseInSteps, type RemedyResult, type Steps } from "../analysis";
import { addDays, believableDays, type Day, periodStart } from "../calendar";
import type { Diary } from "../record-kinds";
import type { Remedy } from "../records";
import { chosenPeriod, diaryWithin, entriesWithin, overlap, type Period, recentPeriod, YEAR_OF_WEEKS } from "./period";

/** What a report is to cover. */
export interface Scope {
  /** The last so many days, the whole diary, or two dates. */
  days: number | "all" | Period;
  today: Day;
  /** Findings come from the period unless this is set. */
  wholeDiaryFindings?: boolean;
  /** The ids of the tags that no format may name. */
  leftOutTags?: readonly string[];
}

/** The part of a report that takes time to work out. */
export interface Analysed {
  period: Period;
  today: Day;
  analysis: Analysis;
  ofWholeDiary: boolean;
  /** Those in use during the period, each with its days in it. */
  remedies: (RemedyResult & { span: Period })[];
  /** Those that the report would otherwise name. */
  leftOutTags: string[];
}

const usesWholeDiary = ({ days, wholeDiaryFindings = false }: Scope) => days === "all" || wholeDiaryFindings;

/** The days to read for the period and for the year before it; null for the whole diary. */
export function daysNeeded(scope: Scope) {
  const { days, today } = scope;
  if (days === "all" || usesWholeDiary(scope)) return null;
  const believable = believableDays(today);
  const period = overlap(
    believable,
    typeof days === "object" ? days : { ...believable, from: periodStart(today, days) },
  );
  const yearBefore = { from: addDays(period.from, -YEAR_OF_WEEKS), to: addDays(period.to, -YEAR_OF_WEEKS) };
  return { period, yearBefore: overlap(yearBefore, { ...yearBefore, to: addDays(period.from, -1) }) };
}

const periodOf = ({ entries }: Diary, { days, today }: Scope) =>
  typeof days === "object"
    ? chosenPeriod(days, entries, today)
    : recentPeriod(entries, today, days === "all" ? null : days);

/** The tags that the report can name, whether or not they are left out. */
export function tagsInScope(diary: Diary, scope: Scope) {
  const days = usesWholeDiary(scope) ? believableDays(scope.today) : periodOf(diary, scope);
  const named = new Set<string>();
  for (const { triggerTags, tagAnswers } of entriesWithin(diary.entries, days)) {
    for (const id of triggerTags) named.add(id);
    for (const id in tagAnswers) named.add(id);
  }
  return diary.tags.filter(({ id }) => named.has(id));
}

/**
 * `ofInsights` is the whole diary's analysis, where it is at hand. With it, and findings from the period, `diary` need
 * hold only the period. A remedy's verdict is always the whole diary's, since the days before it may lie outside.
 */
export function* analyseScope(diary: Diary, scope: Scope, ofInsights: Analysis | null = null): Steps<Analysed> {
  const { today } = scope;
  const period = periodOf(diary, scope);
  const ofWholeDiary = usesWholeDiary(scope);
  const leftOutTags = scope.leftOutTags?.length
    ? tagsInScope(diary, scope).flatMap(({ id }) => (scope.leftOutTags?.includes(id) ? id : []))
    : [];

  const hidden = { hiddenTagIds: leftOutTags };
  const analysis = ofWholeDiary
    ? (leftOutTags.length === 0 && ofInsights) || (yield* analyseInSteps(diary, today, hidden))
    : yield* analyseInSteps({ ...diaryWithin(diary, period), remedies: [] }, today, { ...period, ...hidden });

  const spanOf = ({ from, until }: Pick<Remedy, "from" | "until">) => overlap(period, { from, to: until ?? period.to });
  const isInUse = (remedy: Pick<Remedy, "from" | "until">) => spanOf(remedy).from <= spanOf(remedy).to;
  const judged =
    ofWholeDiary || !diary.remedies.some(isInUse) ? analysis : (ofInsights ?? (yield* analyseInSteps(diary, today)));
  const remedies = judged.remedies.filter(isInUse).map((remedy) => ({ ...remedy, span: spanOf(remedy) }));
  return { period, today, analysis, ofWholeDiary, remedies, leftOutTags };
}
