import { analysisWords, type RemedyResult, type TagTest } from "../analysis";
import { FEWEST_DAYS_FOR_MEAN } from "./figures";
import type { Report } from "./model";
import { countOfDays, labelled, sentences, type Wording } from "./wording";

/** Something of the person's, or an allergen, with what the analysis says of it. */
export interface Verdict {
  name: string;
  verdict: string;
  /** The days that it rests on. */
  basis: string;
}

/** Insights' line for each stated sensitivity. */
export function sensitivityVerdicts({ analysis, sensitivities }: Report, wording: Wording) {
  const words = analysisWords(wording);
  const lines = sensitivities.flatMap((type) => analysis.sensitivities.find((line) => line.sensitivity === type) ?? []);
  return lines.map((line) => ({
    name: wording.t(`common:allergen.${line.sensitivity}`),
    verdict: words.sensitivityStatus(line),
    basis: words.sensitivityReason(line),
    days: line.days,
  }));
}

function testVerdict(wording: Wording, test: TagTest): Verdict {
  const words = analysisWords(wording);
  const { comparison, daysYes, daysNo } = test;
  const means = comparison && Math.min(daysYes, daysNo) >= FEWEST_DAYS_FOR_MEAN && words.figures(comparison);
  return {
    name: words.title(test),
    verdict: words.testResult(test),
    basis: sentences([words.testAnswers(test), means && wording.t("tests.means", means)]),
  };
}

/** A test that has no answer among the analysed days is none of this report's business. */
export const testVerdicts = ({ analysis }: Report, wording: Wording) =>
  analysis.tagTests.filter(({ daysYes, daysNo }) => daysYes + daysNo > 0).map((test) => testVerdict(wording, test));

function remedyVerdict(wording: Wording, remedy: RemedyResult): Verdict {
  const { t, number } = wording;
  const mean = (stretch: RemedyResult["before"]) => {
    const days = stretch?.days ?? 0;
    const value = stretch && days >= FEWEST_DAYS_FOR_MEAN ? number(stretch.mean, 1) : t("tooFew");
    return `${value} (${countOfDays(wording, days)})`;
  };
  const sides = ({ before, after }: Pick<RemedyResult, "before" | "after">) => ({
    before: mean(before),
    after: mean(after),
  });
  const { label, from, until, sameWeeks } = remedy;
  return {
    name: `${label} (${until ? wording.span({ from, to: until }) : t("remedies.since", { day: wording.day(from) })})`,
    verdict: analysisWords(wording).remedyVerdict(remedy),
    basis: sentences([t("remedies.means", sides(remedy)), sameWeeks && t("remedies.sameWeeks", sides(sameWeeks))]),
  };
}

export const remedyVerdicts = ({ remedies }: Report, wording: Wording) =>
  remedies.map((remedy) => remedyVerdict(wording, remedy));

export const medicineVerdicts = ({ medicines }: Report, wording: Wording): Verdict[] =>
  medicines.map(({ medicine: { name, kind, courses }, days }) => ({
    name: `${name} (${[wording.t(`common:medicineKind.${kind}`), ...(courses.length > 0 ? [wording.t("daily")] : [])].join(", ")})`,
    verdict: countOfDays(wording, days),
    basis: "",
  }));

export const verdictLine = (wording: Wording, { name, verdict, basis }: Verdict) =>
  labelled(wording, name, basis ? `${verdict}. ${basis}` : verdict);
