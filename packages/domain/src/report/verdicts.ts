import { analysisWords, type TagTest } from "../analysis";
import { FEWEST_DAYS_FOR_MEAN } from "./figures";
import type { Report } from "./model";
import { labelled, ownWords, sentences, type Wording } from "./wording";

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
    hasFinding: line.evidence !== null,
  }));
}

function testVerdict(wording: Wording, test: TagTest): Verdict {
  const words = analysisWords(wording);
  const { comparison, daysYes, daysNo } = test;
  const means = comparison && Math.min(daysYes, daysNo) >= FEWEST_DAYS_FOR_MEAN && words.figures(comparison);
  return {
    name: ownWords(words.title(test)),
    verdict: words.testResult(test),
    basis: sentences([words.testAnswers(test), means && wording.t("tests.means", means)]),
  };
}

/** A test that has no answer among the analysed days is none of this report's business. */
export const testVerdicts = ({ analysis }: Report, wording: Wording) =>
  analysis.tagTests.filter(({ daysYes, daysNo }) => daysYes + daysNo > 0).map((test) => testVerdict(wording, test));

export const verdictLine = (wording: Wording, { name, verdict, basis }: Verdict) =>
  labelled(wording, name, basis ? `${verdict}. ${basis}` : verdict);
