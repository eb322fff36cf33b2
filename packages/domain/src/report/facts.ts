import { SOURCES } from "../vocabulary";
import type { Report } from "./model";
import { lengthOf } from "./period";
import { countOfDays, labelled, nameOfTag, spanOf, type Wording } from "./wording";

/** One figure of the summary in words. The page and the text both show these, so they cannot disagree. */
export interface Fact {
  label: string;
  /** Null when the diary does not say. */
  value: string | null;
  /** Follows the value: "of 90". */
  outOf?: string;
  detail?: string;
}

export const valueOf = ({ t }: Wording, { value, outOf }: Fact) =>
  value === null ? t("notRecorded") : [value, outOf].filter(Boolean).join(" ");

export const factLine = (wording: Wording, fact: Fact) => labelled(wording, fact.label, valueOf(wording, fact));

export function factsOf(report: Report, wording: Wording) {
  const { t, number, day } = wording;
  const { figures, pattern } = report;
  const { daysLogged, daysRated, daysMedicationKnown, worstSeverity } = figures;
  const { wheeze } = figures.symptoms;

  const share = (label: string, part: number, total: number, detail?: string): Fact =>
    total === 0
      ? { label: t(label), value: null }
      : { label: t(label), value: String(part), outOf: t("outOf", { total }), detail };
  const unknownOn = (known: number) =>
    known < daysLogged ? t("notRecordedOn", { days: daysLogged - known }) : undefined;
  const lastOn = (last?: string | null) => (last ? t("lastOn", { day: day(last) }) : undefined);
  const onSeverityScale = { outOf: t("outOf", { total: 5 }) };

  return {
    daysLogged: share("daysLogged", daysLogged, lengthOf(report.period)),
    sensitivities: {
      label: t("sensitivities"),
      value: report.sensitivities.map((type) => t(`common:allergen.${type}`)).join(", ") || t("noneStated"),
    },
    meanSeverity: { label: t("meanSeverity"), value: number(figures.meanSeverity, 1), ...onSeverityScale },
    worstSeverity: {
      label: t("worstSeverity"),
      value: String(worstSeverity),
      ...onSeverityScale,
      detail: lastOn(report.days.filter(({ severity }) => severity === worstSeverity).at(-1)?.day),
    },
    symptomDays: share("symptomDays", figures.symptomDays, daysLogged),
    medicationDays: share(
      "medicationDays",
      figures.medicationDays,
      daysMedicationKnown,
      unknownOn(daysMedicationKnown),
    ),
    wheezeDays: {
      ...share("wheezeDays", wheeze.days, daysRated, lastOn(wheeze.lastDay) ?? unknownOn(daysRated)),
      outOf: t(daysRated < daysLogged ? "outOfRated" : "outOf", { total: daysRated }),
    },
    daysRated: share("symptoms.rated", daysRated, daysLogged),
    daysPerWeek: {
      label: t("weeks.mean"),
      value: pattern.meanSymptomDays === null ? "–" : number(pattern.meanSymptomDays, 1),
    },
    frequentWeeks: share("weeks.frequent", pattern.frequentWeeks, pattern.weeks.length),
    longestRun: {
      label: t("weeks.run"),
      value: String(pattern.longestRun?.weeks ?? 0),
      detail: pattern.longestRun ? spanOf(wording, pattern.longestRun) : undefined,
    },
  } satisfies Record<string, Fact>;
}

export type Facts = ReturnType<typeof factsOf>;

/** The tags that were logged most, each with its days. */
export const tagCounts = (report: Report, wording: Wording) =>
  report.tags.slice(0, 5).map(({ tag, days }) => `${nameOfTag(wording, tag)} (${days})`);

export function sourcesSentence({ sources }: Report, wording: Wording) {
  const { t } = wording;
  const sentences = (["pollen", "dustMite"] as const).map((group) => {
    const used = ([...[...SOURCES].reverse(), "none"] as const).filter((source) => sources[group][source] > 0);
    const parts = used.map((source) => `${t(`source.${source}`)} (${countOfDays(wording, sources[group][source])})`);
    return `${labelled(wording, t(`sources.${group}`), parts.join(", "))}.`;
  });
  return sentences.join(" ");
}
