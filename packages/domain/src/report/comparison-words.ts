import { analysisWords } from "../analysis";
import { coversDay } from "../courses";
import type { Sensitivity } from "../vocabulary";
import type { LikeSides, Side } from "./comparison";
import { daysInShort } from "./counts";
import type { Count, Figures } from "./figures";
import { meanLevel } from "./levels";
import { someOf } from "./lists";
import type { Report } from "./model";
import { labelled, ownWords, type Wording } from "./wording";

/** One year's figure. */
export interface ComparedCell {
  text: string;
  /** How much of its scale it fills, from 0 to 1; absent for words. */
  share?: number;
}

const MOST_NAMES = 2;
const MOST_LEVELS = 3;

const COUNTS: [label: string, countOf: (figures: Figures) => Count][] = [
  ["badDays", ({ badDays }) => badDays],
  ["asNeededDays", ({ asNeeded }) => asNeeded],
  ["affectedDays", ({ affected }) => affected],
  ["wheezeDays", ({ wheeze }) => wheeze],
  ["relieverDays", ({ rescue }) => rescue.reliever],
  ["oralSteroidDays", ({ rescue }) => rescue.oralSteroid],
];

const sidesOf = (comparisons: readonly LikeSides[]) => comparisons.flatMap(({ earlier, later }) => [earlier, later]);

function countRows(sides: readonly Side[], { t }: Wording) {
  return COUNTS.flatMap(([label, countOf], index) => {
    const counts = sides.map(({ figures }) => countOf(figures));
    if (index > 0 && counts.every(({ days }) => days === 0)) return [];
    const cells = counts.map((count): ComparedCell => {
      if (count.days > 0 || count.said === count.of) return { text: daysInShort(count), share: count.days / count.of };
      return { text: t("noneNoted") };
    });
    return { label: t(label), cells };
  });
}

/** A milder year of pollen is the first other reason that a doctor thinks of. Estimates are the same every year. */
function levelRow({ conditions }: Report, sides: readonly Side[], type: Sensitivity, { t, number }: Wording) {
  const cells = sides.flatMap(({ days }): ComparedCell[] => {
    const known = days.flatMap(({ day }) => conditions.get(day) ?? []);
    const level = meanLevel(known, type);
    if (!level || level.source === "estimate" || level.days < 0.8 * days.length) return [];
    return [{ text: number(level.value, 1), share: level.value / 10 }];
  });
  return cells.length === sides.length ? [{ label: t("compared.level", { name: t(`level.${type}`) }), cells }] : [];
}

/** What was in use on most of one year's days, and not on most of the other's. */
function changeRow({ comparisons, treatments }: Report, { t }: Wording) {
  const inUse = ({ days }: Side) =>
    treatments.regular.filter(
      ({ courses }) =>
        2 * days.filter(({ day }) => courses.some((course) => coversDay(course, day))).length > days.length,
    );
  const only = (side: Side, other: Side) => {
    const others = inUse(other);
    return inUse(side).flatMap((treatment) => (others.includes(treatment) ? [] : ownWords(treatment.name)));
  };
  const lists = comparisons.flatMap(({ earlier, later }) => [only(earlier, later), only(later, earlier)]);
  const cells = lists.map((names): ComparedCell => ({ text: someOf(names, MOST_NAMES).join(", ") || "–" }));
  return lists.some(({ length }) => length > 0) ? [{ label: t("compared.change"), cells }] : [];
}

/** The table that the report opens with, a column for each year. Null where there is nothing to compare. */
export function comparisonTable(report: Report, wording: Wording) {
  const { t } = wording;
  const sides = sidesOf(report.comparisons);
  if (sides.length === 0) return null;
  const means = sides.map(({ figures }): ComparedCell => {
    const mean = figures.meanSeverity.value ?? 0;
    return { text: analysisWords(wording).mean(mean), share: mean / 5 };
  });
  return {
    title: t(report.comparesSeasons ? "compared.seasons" : "compared.years"),
    basis: t("compared.basis"),
    days: labelled(wording, t("compared.days"), report.comparisons.map(({ later }) => later.days.length).join(" / ")),
    heads: sides.map(({ period }) => wording.span(period)),
    rows: [
      { label: `${t("meanSeverity")} (0–5)`, cells: means },
      ...countRows(sides, wording),
      ...report.sensitivities.flatMap((type) => levelRow(report, sides, type, wording)).slice(0, MOST_LEVELS),
      ...changeRow(report, wording),
    ],
  };
}
