import type { Analysis } from "../analysis";
import { addDays, clockTimeOf, type Day, dayOf, monthStart, offsetOf } from "../calendar";
import { compareEntries, type DiaryDay, summariseDays } from "../diary-days";
import type { Conditions, Diary, Entry, Tag } from "../records";
import { levelOf } from "../scores";
import { POLLEN_TYPES, SENSITIVITIES, type Sensitivity, type Source, SOURCES } from "../vocabulary";
import { conditionsByDay } from "../whereabouts";
import { type Figures, figuresOf, groupBy, meanOf, recordOf } from "./figures";
import { isWithin, lengthOf, overlap, type Period } from "./period";
import { type WeeklyPattern, weeklyPattern } from "./weeks";

export interface ReportEntry extends Pick<Entry, "severity" | "symptoms"> {
  day: Day;
  time: string;
  offset: string;
  tags: Tag[];
  /** Null for an entry that holds only a severity. */
  medication: boolean | null;
  /** Empty when notes are left out, so that no format can show one. */
  note: string;
}

export interface Level {
  value: number;
  source: Source | null;
}

export interface Month extends Figures {
  /** Cut to the period. */
  span: Period;
  /** Each type's mean level, with the weakest source among its days. */
  levels: Record<Sensitivity, Level | null>;
}

export type Findings = Pick<Analysis, "unlocked" | "span" | "findings" | "betterDays">;

/** Everything that the three formats show. */
export interface Report {
  period: Period;
  madeOn: Day;
  sensitivities: Sensitivity[];
  withNotes: boolean;
  entries: ReportEntry[];
  days: DiaryDay[];
  conditions: Map<Day, Conditions>;
  figures: Figures;
  pattern: WeeklyPattern;
  /** The months that have an entry. */
  months: Month[];
  /** Most often logged first. */
  tags: { tag: Tag; days: number }[];
  /** The period's days by where their levels came from. */
  sources: Record<"pollen" | "dustMite", Record<Source | "none", number>>;
  /** Of the whole diary, whatever the period, so that they are the ones that Insights shows. */
  analysis: Findings;
}

export interface ReportOptions {
  period: Period;
  today: Day;
  withNotes: boolean;
  analysis: Findings;
}

/** Dust mite risk is worked out from the weather, so it has the weather's source. */
function levelOn(conditions: Conditions, type: Sensitivity): Level | null {
  const value = levelOf(conditions, type);
  return value === null ? null : { value, source: conditions.source[type === "dustMite" ? "weather" : "pollen"] };
}

export function meanLevel(days: readonly Conditions[], type: Sensitivity): Level | null {
  const levels = days.flatMap((conditions) => levelOn(conditions, type) ?? []);
  const value = meanOf(levels.map((level) => level.value));
  const source = SOURCES.find((weakest) => levels.some((level) => level.source === weakest)) ?? null;
  return value === null ? null : { value, source };
}

function countSources(conditions: readonly Conditions[], types: readonly Sensitivity[], period: Period) {
  const counts = { measured: 0, forecast: 0, estimate: 0, none: lengthOf(period) };
  for (const day of conditions) {
    const source = types.map((type) => levelOn(day, type)).find(Boolean)?.source;
    if (!source) continue;
    counts[source] += 1;
    counts.none -= 1;
  }
  return counts;
}

function monthsOf(days: readonly DiaryDay[], conditions: readonly Conditions[], period: Period): Month[] {
  const conditionsIn = groupBy(conditions, ({ date }) => monthStart(date));
  return [...groupBy(days, ({ day }) => monthStart(day))].map(([from, logged]) => ({
    ...figuresOf(logged),
    span: overlap(period, { from, to: addDays(monthStart(addDays(from, 31)), -1) }),
    levels: recordOf(SENSITIVITIES, (type) => meanLevel(conditionsIn.get(from) ?? [], type)),
  }));
}

/** Null when the period has no entry. */
export function buildReport(diary: Diary, { period, today, withNotes, analysis }: ReportOptions): Report | null {
  const entries = diary.entries.filter(({ loggedAt }) => isWithin(period, dayOf(loggedAt))).sort(compareEntries);
  if (entries.length === 0) return null;

  const days = summariseDays(entries);
  const stored = diary.conditions.filter(({ date }) => isWithin(period, date));
  const conditions = conditionsByDay(diary.profile, days, stored);
  const daily = [...conditions.values()];
  const tagById = new Map(diary.tags.map((tag) => [tag.id, tag]));
  const tagsOf = (ids: readonly string[]) => [...new Set(ids)].flatMap((id) => tagById.get(id) ?? []);
  const tagged = days.flatMap(({ tagIds }) => tagsOf(tagIds));

  return {
    period,
    madeOn: today,
    sensitivities: SENSITIVITIES.filter((type) => diary.profile.sensitivities.includes(type)),
    withNotes,
    entries: entries.map((entry) => ({
      day: dayOf(entry.loggedAt),
      time: clockTimeOf(entry.loggedAt),
      offset: offsetOf(entry.loggedAt),
      severity: entry.severity,
      symptoms: entry.symptoms,
      tags: tagsOf(entry.triggerTags),
      medication: entry.medication,
      note: withNotes ? entry.note : "",
    })),
    days,
    conditions,
    figures: figuresOf(days),
    pattern: weeklyPattern(days, period),
    months: monthsOf(days, daily, period),
    tags: [...groupBy(tagged, (tag) => tag)]
      .map(([tag, uses]) => ({ tag, days: uses.length }))
      .sort((a, b) => b.days - a.days),
    sources: {
      pollen: countSources(daily, POLLEN_TYPES, period),
      dustMite: countSources(daily, ["dustMite"], period),
    },
    analysis,
  };
}
