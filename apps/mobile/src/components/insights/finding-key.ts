import { type Finding, subjectOf } from "@allergy-diary/domain/analysis";

/** Names a finding across analyses, in which its threshold may change. */
export const findingKey = (finding: Finding) => `${finding.effect < 0 ? "better" : "worse"}-${subjectOf(finding)}`;
