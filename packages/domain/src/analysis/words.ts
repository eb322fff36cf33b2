import { capitalise } from "../text";
import { isOneOf, POLLEN_TYPES } from "../vocabulary";
import { type Factor, factorName, parseFactor } from "./factors";
import { EVIDENCE, type Finding, type SensitivityLine, type TagTest, type Verdict } from "./results";
import { type Comparison, shownFigures, shownMean } from "./rule";
import { COMPARED_DAYS } from "./tally";
import type { TreatmentResult } from "./treatment-verdict";

/** One language's texts, by keys with their namespace, and its formats. */
export interface AnalysisWording {
  t: (key: string, values?: Record<string, string | number>) => string;
  number: (value: number, digits?: number) => string;
  /** A tag's name among all the diary's tags, which tells two of one name apart. */
  tagName?: (tagId: string) => string | undefined;
}

/** What Insights and the doctor's report both say. None of it addresses the reader. */
export function analysisWords({ t, number, tagName }: AnalysisWording) {
  /** "high grass pollen", or "the usual grass season" where no readings stand behind it. */
  function name(factor: Factor & { estimated?: boolean }) {
    if (factor.tagId) return tagName?.(factor.tagId) ?? factorName(factor, t);
    const family = factor.kind === "condition" && parseFactor(factor.factor).family;
    return factor.estimated && isOneOf(POLLEN_TYPES, family) ? t(`insights:season.${family}`) : factorName(factor, t);
  }

  const verdict = (word: Verdict) => t(`insights:${isOneOf(EVIDENCE, word) ? "evidence" : "status"}.${word}`);

  return {
    name,
    verdict,
    title: (factor: Factor & { estimated?: boolean }) =>
      factor.kind === "tag" ? name(factor) : capitalise(name(factor)),
    mean: (mean: number) => number(shownMean(mean), 1),
    /** The two means and their signed difference, which add up as they are shown. */
    figures(comparison: Pick<Comparison, "meanWith" | "meanWithout">) {
      const { meanWith, meanWithout, effect } = shownFigures(comparison);
      return {
        with: number(meanWith, 1),
        without: number(meanWithout, 1),
        effect: `${effect < 0 ? "−" : "+"}${number(Math.abs(effect), 1)}`,
      };
    },
    /** A sentence; null unless the finding is a hint. */
    whyHint: ({ whyHint, detail: { companions } }: Finding) =>
      whyHint && t(`insights:whyHint.${whyHint}`, { factor: companions[0] ? name(companions[0]) : "" }),
    /** A sentence on the days behind a masked finding's figures; null for any other. */
    mask: ({ mask }: Finding) =>
      mask && t(`insights:mask.${mask.days}`, { factor: mask.days === "apart" ? name(mask.from) : "" }),
    sensitivityStatus(line: SensitivityLine) {
      const status = verdict(line.verdict);
      return line.estimated ? t("insights:sensitivity.status", { status }) : status;
    },
    sensitivityReason: ({ status, days, daysRaised }: SensitivityLine) =>
      t(`insights:sensitivity.${status}`, { days: number(days), raised: number(daysRaised) }),
    testResult: (test: TagTest) => verdict(test.verdict),
    testAnswers: ({ daysYes, daysNo }: TagTest) =>
      t("insights:test.answers", { yes: number(daysYes), no: number(daysNo) }),
    findingVerdict: (finding: Finding) => verdict(finding.verdict),
    treatmentVerdict: ({ verdict }: TreatmentResult) => t(`insights:treatment.verdict.${verdict}`),
    /** One sentence on why. */
    treatmentReason({ reason, otherChange: other }: TreatmentResult) {
      const what = other?.kind === "condition" ? t(`insights:family.${other.family}`) : (other?.label ?? "");
      return t(`insights:treatment.reason.${reason}`, { what, days: COMPARED_DAYS });
    },
  };
}
