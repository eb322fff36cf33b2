import { analysisWords, EVIDENCE, type Finding, isBacked, parseFactor, type TagTest } from "../analysis";
import type { Report } from "./model";
import { countOfDays, ownWords, sentences, type Wording } from "./wording";

export const isBetter = ({ effect }: Finding) => effect < 0;

/** A tag that its test backs has the figures of the answered days, as in Insights. Ticks on bad days would swell them. */
function onAnsweredDays(finding: Finding, tests: readonly TagTest[]): Finding {
  const { comparison } = tests.find(({ tagId, result }) => tagId === finding.tagId && result === "backed") ?? {};
  if (!comparison || comparison.effect <= 0) return finding;
  const isSame = comparison.daysWith === finding.daysWith && comparison.daysWithout === finding.daysWithout;
  return isSame ? finding : { ...finding, ...comparison, mask: { days: "answered" } };
}

/** Worse days before better days, each best backed first. */
export function rankedFindings({ analysis: { findings, maskedFindings, betterDays, tagTests } }: Report) {
  const gradeOf = ({ evidence }: Finding) => EVIDENCE.indexOf(evidence);
  const worse = [...findings, ...maskedFindings].map((finding) => onAnsweredDays(finding, tagTests));
  return [...worse.sort((a, b) => gradeOf(b) - gradeOf(a)), ...betterDays];
}

/** With its threshold, or a star where it rests on estimates, or with whether the tag was tested. */
export function nameOfFinding(wording: Wording, finding: Finding) {
  const name = analysisWords(wording).title(finding);
  if (finding.kind === "tag") {
    const state = finding.tested ? "testedTag" : finding.verdict === "unclear" ? "openTag" : "tag";
    return wording.t(`findings.${state}`, { name: ownWords(name) });
  }
  if (finding.estimated) return `${name}*`;
  const { family, sign, limit } = parseFactor(finding.factor);
  const threshold =
    family === "temp" || family === "wind" || family === "rain"
      ? wording.measure(family, limit)
      : `${limit}${family === "aqi" ? "\u00a0AQI" : family === "humidity" ? "\u00a0%" : ""}`;
  return `${name} (${sign}\u00a0${threshold})`;
}

/** Insights' word, except that to a doctor "worth a test" means a skin prick or a blood test. */
export const gradeOfFinding = (wording: Wording, finding: Finding) =>
  finding.verdict === "worthATest"
    ? wording.t("insights:evidence.hint")
    : analysisWords(wording).findingVerdict(finding);

/** The stretch of diary that the findings rest on. */
export function basisOf({ analysis: { span }, ofWholeDiary }: Report, wording: Wording) {
  if (!span) return "";
  const days = countOfDays(wording, span.days);
  return ofWholeDiary
    ? wording.t("findings.ofDiary", { span: wording.span(span), days })
    : wording.t("findings.ofPeriod", { days });
}

/** Why nothing lines up with worse days; empty when something does. */
export function whyNoFindings({ analysis }: Report, { t }: Wording) {
  const { coverage, findings, maskedFindings } = analysis;
  if (findings.length + maskedFindings.length > 0) return "";
  if (!coverage) return t(analysis.daysNeeded > 0 ? "findings.tooShort" : "findings.tooFew");
  if (coverage.allDaysAlike) return t("findings.allDaysAlike");
  return coverage.compared === 0 ? t("findings.notCompared") : t("findings.none", { factors: coverage.compared });
}

export const caveatsOf = ({ t }: Wording, findings: readonly Finding[]) =>
  sentences([
    findings.length > 0 && t("findings.method"),
    !findings.every(isBacked) && t("findings.hints", { hint: t("insights:evidence.hint") }),
    findings.some(({ kind, tested }) => kind === "tag" && !tested) && t("findings.tagBias"),
    findings.some(({ estimated }) => estimated) && t("findings.estimated"),
  ]);
