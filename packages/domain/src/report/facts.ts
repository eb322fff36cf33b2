import { CORE_SYMPTOMS, SEVERITIES, SOURCES, SYMPTOMS } from "../vocabulary";
import type { Mean, Tally } from "./figures";
import { daysPerWeekOf } from "./headlines";
import type { Report, Stretch } from "./model";
import { lengthOf, YEAR_OF_WEEKS } from "./period";
import { countOfDays, labelled, tagNamer, sentences, type Wording } from "./wording";

/** A figure in words. The page and the text both show these, so they cannot disagree. */
export interface Fact {
  /** Null where the diary does not say, and `basis` then says why. */
  value: string | null;
  /** Follows the value: "of 90". */
  basis: string;
}

export const inWords = ({ value, basis }: Fact) => sentences([value, basis]);

export const tallyFact = ({ t }: Wording, { days, of }: Tally): Fact =>
  of === 0 ? { value: null, basis: t("notRecorded") } : { value: String(days), basis: t("outOf", { total: of }) };

export function meanFact(wording: Wording, { value, of }: Mean): Fact {
  if (of === 0) return { value: null, basis: wording.t("notRecorded") };
  const days = `(${countOfDays(wording, of)})`;
  return value === null
    ? { value, basis: `${wording.t("tooFew")} ${days}` }
    : { value: wording.number(value, 1), basis: days };
}

function perWeekFact(stretch: Stretch, wording: Wording): Fact {
  const perWeek = daysPerWeekOf(stretch, wording);
  const weeks = `(${wording.t("weeks", { count: stretch.pattern.known.weeks })})`;
  return perWeek
    ? { value: `${perWeek.isMinimum ? "≥\u00a0" : ""}${perWeek.days}`, basis: weeks }
    : { value: null, basis: `${wording.t("tooFew")} ${weeks}` };
}

function factsOf(stretch: Stretch, wording: Wording) {
  const { figures, period } = stretch;
  return {
    daysLogged: tallyFact(wording, { days: figures.daysLogged, of: lengthOf(period) }),
    symptomDays: tallyFact(wording, figures.symptomDays),
    daysPerWeek: perWeekFact(stretch, wording),
    meanSeverity: meanFact(wording, figures.meanSeverity),
    worstSeverity: { value: String(figures.worstSeverity), basis: `(${countOfDays(wording, figures.daysLogged)})` },
    affectedDays: tallyFact(wording, figures.affected),
    medicationDays: tallyFact(wording, figures.medication),
    despiteDays:
      figures.medication.of > 0 && figures.medication.days === 0
        ? { value: null, basis: "–" }
        : tallyFact(wording, figures.badDespiteMedicine),
    wheezeDays: tallyFact(wording, figures.symptoms.wheeze),
    csms: meanFact(wording, figures.csms),
  } satisfies Record<string, Fact>;
}

type FactName = keyof ReturnType<typeof factsOf>;

/** Alone, these would only repeat the headlines. */
const COMPARED_ONLY: FactName[] = ["daysPerWeek", "despiteDays"];

/** The stretches that stand side by side: the period, or its last year and the year before. */
export const stretchesOf = (report: Report): Stretch[] =>
  report.years ? [report.years.later, report.years.earlier] : [report];

/** A period of over a year has no same weeks before it, so its last 52 stand in. */
export const comparesLastYear = ({ period, years }: Report) => years !== null && lengthOf(period) > YEAR_OF_WEEKS;

const hasCsms = (report: Report) => [report, ...stretchesOf(report)].some(({ figures }) => figures.csms.of > 0);

/** Each figure's name, and its fact for each stretch. */
export function factRows(report: Report, wording: Wording, stretches = stretchesOf(report)) {
  const columns = stretches.map((stretch) => factsOf(stretch, wording));
  return (Object.keys(factsOf(report, wording)) as FactName[])
    .filter((name) => (name === "csms" ? hasCsms(report) : report.years !== null || !COMPARED_ONLY.includes(name)))
    .map((name) => ({ name, label: wording.t(name), facts: columns.map((facts) => facts[name]) }));
}

/** The two extra symptoms show only for someone who rated one of them. */
export const symptomsOf = ({ figures }: Report) =>
  SYMPTOMS.slice(CORE_SYMPTOMS.length).some((code) => figures.symptoms[code].of > 0) ? SYMPTOMS : CORE_SYMPTOMS;

export const statedSensitivities = ({ sensitivities }: Report, { t }: Wording) =>
  sensitivities.map((type) => t(`common:allergen.${type}`)).join(", ") || t("noneStated");

/** The tags that were ticked, most often first, each with its days. */
export function tagCounts({ tags, includedTags }: Report, wording: Wording) {
  const nameOf = tagNamer(wording, includedTags);
  return tags.map(({ tag, days }) => `${nameOf(tag)} (${days})`);
}

export function sourcesSentence({ sources }: Report, wording: Wording) {
  const { t } = wording;
  const groups = (["pollen", "dustMite"] as const).map((group) => {
    const used = ([...[...SOURCES].reverse(), "none"] as const).filter((source) => sources[group][source] > 0);
    const parts = used.map((source) => `${t(`source.${source}`)} (${countOfDays(wording, sources[group][source])})`);
    return `${labelled(wording, t(`sources.${group}`), parts.join(", "))}.`;
  });
  return sentences(groups);
}

export function scalesSentence(report: Report, { t }: Wording) {
  const steps = SEVERITIES.map((level) => `${level}\u00a0${t(`common:severity.${level}`)}`).join(", ");
  return sentences([
    t("scales.severity", { steps }),
    t("scales.symptomDay"),
    t("scales.weeks"),
    hasCsms(report) && t("scales.csms"),
  ]);
}
