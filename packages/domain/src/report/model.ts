import { runThrough, type Steps } from "../analysis";
import { type Day, dayOf, monthStart } from "../calendar";
import { compareEntries } from "../diary-days";
import type { Diary } from "../record-kinds";
import type { Conditions, Tag } from "../records";
import type { DaySpan } from "../severity-series";
import { POLLEN_TYPES, SENSITIVITIES, type Sensitivity, type Source } from "../vocabulary";
import { conditionsByDay } from "../whereabouts";
import { type Analysed, analyseScope } from "./analysed";
import { comparedYears, type LikeSides, likeSides, yearBefore } from "./comparison";
import { type ReportDay, reportDays } from "./days";
import { entryReader, type ReportEntry, tickedTags } from "./entries";
import { type Figures, figuresOf, withoutColds } from "./figures";
import { countSources, shownLevels } from "./levels";
import { groupBy } from "./lists";
import { entriesWithin, isWithin, lengthOf, YEAR } from "./period";
import { mapWithProgress, type OnProgress } from "./progress";
import type { Scope } from "./scope";
import { type Treatments, treatmentsOf } from "./treatments";
import { type WeeklyPattern, weeklyPattern } from "./weeks";

/** Everything that the three formats show. */
export interface Report extends Pick<Analysed, "period" | "today" | "analysis" | "ofWholeDiary"> {
  sensitivities: Sensitivity[];
  withNotes: boolean;
  /** The person's own question for the doctor. */
  question?: string;
  /** How far the PDF goes; by default, to the end of the entries. */
  pages?: "first" | "summary" | "entries";
  entries: ReportEntry[];
  days: ReportDay[];
  /** The same dates a year earlier, for a period of up to a year. */
  daysBefore: ReportDay[];
  figures: Figures;
  pattern: WeeklyPattern;
  /** Each of the latest seasons beside the one before it or, without any, the period beside the year before. */
  comparisons: LikeSides[];
  comparesSeasons: boolean;
  treatments: Treatments;
  /** Those of the period, and of the days that it is compared with. */
  conditions: Map<Day, Conditions>;
  levels: Sensitivity[];
  sources: Record<"pollen" | "dustMite", Record<Source | "none", number>>;
  /** All the diary's, but for those left out. */
  includedTags: Tag[];
  leftOutTags: Tag[];
  /** Those that were ticked, most often first. */
  tags: { tag: Tag; days: number }[];
}

function comparisonsOf(days: readonly ReportDay[], { seasons, period }: Analysed) {
  const ofSeasons = seasons.flatMap((periods) => likeSides(days, periods) ?? []);
  if (ofSeasons.length > 0) return { comparisons: ofSeasons, comparesSeasons: true };
  const ofYears = likeSides(days, comparedYears(period));
  return { comparisons: ofYears ? [ofYears] : [], comparesSeasons: false };
}

/** Null when the period has no entry. It works a month at a time, so that no step grows with the diary. */
export function* buildReport(analysed: Analysed, withNotes: boolean, onProgress?: OnProgress): Steps<Report | null> {
  const { diary, period, today, analysis, ofWholeDiary } = analysed;
  const isLeftOut = ({ id }: Tag) => diary.profile.leftOutTags.includes(id);
  const includedTags = diary.tags.filter((tag) => !isLeftOut(tag));
  const readEntry = entryReader(includedTags, diary.medicines, withNotes);
  const before = yearBefore(period);
  const wanted: DaySpan[] = [period, before, ...analysed.seasons.flatMap(({ earlier, later }) => [earlier, later])];
  const isWanted = (day: Day) => wanted.some((span) => isWithin(span, day));

  const entries = diary.entries.filter(({ loggedAt }) => isWanted(dayOf(loggedAt)));
  const byMonth = [...groupBy(entries, ({ loggedAt }) => monthStart(loggedAt))].sort(([a], [b]) => (a < b ? -1 : 1));
  const months = yield* mapWithProgress(
    byMonth,
    ([, inMonth]) => ({
      days: reportDays(inMonth.sort(compareEntries), diary.medicines),
      entries: entriesWithin(inMonth, period).map(readEntry),
    }),
    onProgress,
  );
  const allDays = months.flatMap((month) => month.days);
  const days = allDays.filter(({ day }) => isWithin(period, day));
  if (days.length === 0) return null;

  const stored = diary.conditions.filter(({ date }) => isWanted(date));
  const conditions = conditionsByDay(diary.profile, allDays, stored);
  const ofPeriod = [...conditions.values()].filter(({ date }) => isWithin(period, date));
  const sensitivities = SENSITIVITIES.filter((type) => diary.profile.sensitivities.includes(type));
  yield;
  const figures = figuresOf(days);
  const treatments = yield* treatmentsOf(days, analysed);
  yield;
  const compared = comparisonsOf(allDays, analysed);
  yield;
  return {
    period,
    today,
    analysis,
    ofWholeDiary,
    sensitivities,
    withNotes,
    days,
    figures,
    treatments,
    conditions,
    ...compared,
    entries: months.flatMap((month) => month.entries),
    daysBefore: lengthOf(period) > YEAR + 1 ? [] : allDays.filter(({ day }) => isWithin(before, day)),
    pattern: weeklyPattern(withoutColds(days), period),
    levels: shownLevels(ofPeriod, sensitivities),
    sources: {
      pollen: countSources(ofPeriod, POLLEN_TYPES, period),
      dustMite: countSources(ofPeriod, ["dustMite"], period),
    },
    includedTags,
    leftOutTags: diary.tags.filter(isLeftOut),
    tags: tickedTags(days, includedTags),
  };
}

/** The report in one go, for a caller that has the whole diary and no screen to keep moving. */
export const reportOf = (diary: Diary, scope: Scope, withNotes: boolean) =>
  runThrough(buildReport(runThrough(analyseScope(diary, scope)), withNotes));
