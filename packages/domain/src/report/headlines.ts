import type { Tally } from "./figures";
import type { Report, Stretch } from "./model";
import { sentences, type Wording } from "./wording";

/** One of the lines that the page and the text open with. */
export interface Headline {
  label: string;
  /** Its figures stand between pairs of `STRESS`. It never holds a person's own words. */
  answer: string;
  /** The days that the answer rests on. */
  basis: string;
}

export const STRESS = "**";

/** A minimum is rounded down, so that it stays one. */
export function daysPerWeekOf({ pattern: { daysPerWeek } }: Stretch, { number }: Wording) {
  if (!daysPerWeek) return null;
  const { value, isMinimum } = daysPerWeek;
  return { isMinimum, days: number(isMinimum ? Math.floor(value * 10 + 1e-9) / 10 : value, 1) };
}

function howOften(report: Report, wording: Wording): Headline {
  const { t } = wording;
  const { known, wholeWeeks, longestRun } = report.pattern;
  const perWeek = daysPerWeekOf(report, wording);
  const { days, of } = report.figures.symptomDays;
  const answer = perWeek
    ? [
        t(perWeek.isMinimum ? "often.atLeast" : "often.perWeek", { days: perWeek.days }),
        longestRun ? t("often.run", { count: longestRun.weeks }) : t("often.noRun"),
      ]
    : [t("often.days", { days, count: of }), t("often.tooFew")];
  const basis = [
    wholeWeeks > 0 && t("often.weeks", { weeks: known.weeks, total: wholeWeeks }),
    perWeek?.isMinimum && t("often.gaps", { days: known.daysLogged, total: 7 * known.weeks }),
    perWeek && longestRun && t("often.runSpan", { span: wording.span(longestRun) }),
  ];
  return { label: t("often.label"), answer: sentences(answer), basis: sentences(basis) };
}

const yesNoUnknown = ({ days, of }: Tally, daysLogged: number) => ({
  yes: days,
  no: of - days,
  unknown: daysLogged - of,
});

function howMuch({ figures }: Report, { t }: Wording): Headline {
  const { affected, impact, daysLogged } = figures;
  const label = t("much.label");
  if (affected.of === 0) return { label, answer: t("much.notRecorded"), basis: "" };
  const days = { sleep: impact.sleep.days, work: impact.work.days, activities: impact.activities.days };
  return {
    label,
    answer: t("much.days", { ...days, count: affected.of }),
    basis: t("much.basis", yesNoUnknown(affected, daysLogged)),
  };
}

function despiteWhat({ figures }: Report, { t }: Wording): Headline {
  const { medication, badDespiteMedicine: bad, daysWithUnnamedMedicine: unnamed, daysLogged } = figures;
  const label = t("despite.label");
  if (medication.of === 0) return { label, answer: t("despite.notRecorded"), basis: "" };
  return {
    label,
    answer: bad.of > 0 ? t("despite.days", { days: bad.days, count: bad.of }) : t("despite.noneTaken"),
    basis: sentences([
      t("despite.basis", yesNoUnknown(medication, daysLogged)),
      unnamed > 0 && t("despite.unnamed", { days: unnamed }),
    ]),
  };
}

/** What ARIA's classes rest on. The doctor makes the classification. */
export const headlinesOf = (report: Report, wording: Wording) =>
  [howOften, howMuch, despiteWhat].map((line) => line(report, wording));

/** Wheeze can mean asthma, so it is never left to be found in a table. Null where none was recorded. */
export function wheezeLine({ figures }: Report, { t, day }: Wording): Headline | null {
  const { days, of, lastDay } = figures.symptoms.wheeze;
  if (!lastDay) return null;
  return { label: t("common:symptom.wheeze"), answer: t("wheeze", { days, count: of, last: day(lastDay) }), basis: "" };
}
