import { factorName, type Family, type Finding, isBacked, parseFactor } from "../analysis";
import { capitalise } from "../text";
import type { Findings } from "./model";
import { countOfDays, spanOf, type Wording } from "./wording";

/** The summary has room for this many. */
const SUMMARY_FINDINGS = 4;

const UNITS: Partial<Record<Family, string>> = { aqi: "AQI", humidity: "%", temp: "°C", wind: "km/h", rain: "mm" };

export const isBetter = ({ effect }: Finding) => effect < 0;

/** Worse days before better days, each best backed first. */
export function splitFindings({ findings, betterDays }: Findings) {
  const all = [...findings, ...betterDays];
  return { shown: all.slice(0, SUMMARY_FINDINGS), further: all.slice(SUMMARY_FINDINGS) };
}

/** With its threshold, and a star where it rests on estimates. */
export function nameOfFinding({ t }: Wording, finding: Finding) {
  const name = factorName(finding, t);
  if (finding.kind === "tag") return t("findings.tag", { name });
  const { family, sign, limit } = parseFactor(finding.factor);
  const threshold = [sign, limit, UNITS[family]].filter(Boolean).join("\u00a0");
  return `${capitalise(name)} (${threshold})${finding.estimated ? "*" : ""}`;
}

export const effectOf = ({ number }: Wording, finding: Finding) =>
  `${isBetter(finding) ? "−" : "+"}${number(Math.abs(finding.effect), 1)}`;

/** The stretch of diary that the findings rest on. */
export const basisOf = (wording: Wording, { unlocked, span }: Findings) =>
  unlocked && span
    ? wording.t("findings.span", { span: spanOf(wording, span), days: countOfDays(wording, span.days) })
    : "";

/** Why nothing lines up with worse days; empty when something does. */
export const whyNoFindings = ({ t }: Wording, { unlocked, findings }: Findings) =>
  findings.length > 0 ? "" : t(unlocked ? "findings.none" : "findings.locked");

export function caveatsOf({ t }: Wording, findings: readonly Finding[]) {
  const caveats = [
    findings.length > 0 && t("findings.method"),
    !findings.every(isBacked) && t("findings.hints", { hint: t("insights:evidence.hint") }),
    findings.some(({ kind }) => kind === "tag") && t("findings.tagBias"),
    findings.some(({ estimated }) => estimated) && t("findings.estimated"),
  ];
  return caveats.filter(Boolean).join(" ");
}
