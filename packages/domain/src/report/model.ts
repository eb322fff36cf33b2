import { runThrough } from "../analysis";
import { clockTimeOf, type Day, dayOf, offsetOf } from "../calendar";
import { compareEntries } from "../diary-days";
import type { Diary } from "../record-kinds";
import type { Conditions, Entry, Medicine, Tag } from "../records";
import { POLLEN_TYPES, SENSITIVITIES, type Sensitivity, type Source } from "../vocabulary";
import { conditionsByDay } from "../whereabouts";
import { type Analysed, analyseScope, type Scope } from "./analysed";
import { type ReportDay, reportDays } from "./days";
import { type Figures, figuresOf, groupBy } from "./figures";
import { countSources } from "./levels";
import { comparedYears, diaryWithin, entriesWithin, isWithin, type Period } from "./period";
import { type WeeklyPattern, weeklyPattern } from "./weeks";

export interface ReportEntry extends Pick<Entry, "severity" | "symptoms" | "medication" | "impact" | "ill"> {
  day: Day;
  time: string;
  offset: string;
  medicines: Medicine[];
  tags: Tag[];
  /** The tags that the app asked about, by their answer. */
  answered: Record<"yes" | "no", Tag[]>;
  /** Empty when notes are left out, so that no format can show one. */
  note: string;
}

/** Some logged days, and what they add up to. */
export interface Stretch {
  period: Period;
  days: ReportDay[];
  figures: Figures;
  pattern: WeeklyPattern;
}

/** Everything that the three formats show. */
export interface Report extends Stretch, Analysed {
  sensitivities: Sensitivity[];
  withNotes: boolean;
  /** The person's own question for the doctor. */
  question?: string;
  pageOneOnly?: boolean;
  entries: ReportEntry[];
  conditions: Map<Day, Conditions>;
  /** Null unless both have an entry. */
  years: Record<"later" | "earlier", Stretch> | null;
  /** All the diary's, but for those left out. */
  includedTags: Tag[];
  /** Those that were ticked or taken, most often first. */
  tags: { tag: Tag; days: number }[];
  medicines: { medicine: Medicine; days: number }[];
  sources: Record<"pollen" | "dustMite", Record<Source | "none", number>>;
}

function stretchOf(days: ReportDay[], period: Period): Stretch {
  return { period, days, figures: figuresOf(days), pattern: weeklyPattern(days, period) };
}

function yearsOf({ entries, medicines }: Diary, whole: Stretch): Report["years"] {
  const periods = comparedYears(whole.period);
  const earlier = reportDays(entriesWithin(entries, periods.earlier), medicines);
  const later = whole.days.filter(({ day }) => isWithin(periods.later, day));
  if (earlier.length === 0 || later.length === 0) return null;
  return { later: stretchOf(later, periods.later), earlier: stretchOf(earlier, periods.earlier) };
}

/** Looks records up by id, each once, and passes over an id that has none. */
function finderOf<Item extends { id: string }>(items: readonly Item[]) {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (ids: readonly string[]) =>
    ids.length === 0 ? [] : ids.flatMap((id, index) => (ids.indexOf(id) === index && byId.get(id)) || []);
}

const mostUsedFirst = <Item>(uses: readonly Item[]) =>
  [...groupBy(uses, (item) => item)].map(([item, { length }]) => [item, length] as const).sort((a, b) => b[1] - a[1]);

/** Null when the period has no entry. Beside the period's entries, `diary` holds those of the year before, if any. */
export function buildReport(diary: Diary, analysed: Analysed, withNotes: boolean): Report | null {
  const { period, leftOutTags } = analysed;
  const { entries, conditions: stored } = diaryWithin(diary, period);
  if (entries.length === 0) return null;

  const whole = stretchOf(reportDays(entries.sort(compareEntries), diary.medicines), period);
  const conditions = conditionsByDay(diary.profile, whole.days, stored);
  const includedTags = diary.tags.filter(({ id }) => !leftOutTags.includes(id));
  const tagsOf = finderOf(includedTags);
  const medicinesOf = finderOf(diary.medicines);
  function answered({ tagAnswers }: Entry) {
    const asked = tagsOf(Object.keys(tagAnswers));
    return { yes: asked.filter(({ id }) => tagAnswers[id]), no: asked.filter(({ id }) => !tagAnswers[id]) };
  }

  return {
    ...whole,
    ...analysed,
    sensitivities: SENSITIVITIES.filter((type) => diary.profile.sensitivities.includes(type)),
    withNotes,
    entries: entries.map((entry) => ({
      day: dayOf(entry.loggedAt),
      time: clockTimeOf(entry.loggedAt),
      offset: offsetOf(entry.loggedAt),
      severity: entry.severity,
      symptoms: entry.symptoms,
      medication: entry.medicines.length > 0 || entry.medication,
      medicines: medicinesOf(entry.medicines),
      impact: entry.impact,
      ill: entry.ill,
      tags: tagsOf(entry.triggerTags),
      answered: answered(entry),
      note: withNotes ? entry.note : "",
    })),
    conditions,
    includedTags,
    years: yearsOf(diary, whole),
    tags: mostUsedFirst(whole.days.flatMap(({ tagIds }) => tagsOf(tagIds))).map(([tag, days]) => ({ tag, days })),
    medicines: mostUsedFirst(whole.days.flatMap(({ medicineIds }) => medicinesOf(medicineIds))).map(
      ([medicine, days]) => ({ medicine, days }),
    ),
    sources: {
      pollen: countSources(conditions.values(), POLLEN_TYPES, period),
      dustMite: countSources(conditions.values(), ["dustMite"], period),
    },
  };
}

/** The report in one go, for a caller that has the whole diary and no screen to keep moving. */
export const reportOf = (diary: Diary, scope: Scope, withNotes: boolean) =>
  buildReport(diary, runThrough(analyseScope(diary, scope)), withNotes);
