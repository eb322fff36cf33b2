import { mapInSteps, runThrough, type Steps } from "../../analysis";
import type { Report } from "../model";
import { mapWithProgress, type OnProgress } from "../progress";
import { fileNameOf, type Wording } from "../wording";
import { entriesSection } from "./entries-section";
import { furtherChart, furtherFindings, furtherLines, furtherTreatments } from "./further-sections";
import { markup } from "./markup";
import { monthsSection } from "./months-section";
import { paginate, type Section } from "./pagination";
import { PAGE_WIDTH, STYLES } from "./styles";
import { summaryPage } from "./summary-page";
import { yearsSection } from "./years-section";

const SUMMARY_SECTIONS = [furtherTreatments, furtherLines, furtherChart, furtherFindings, yearsSection, monthsSection];

/** The first `limit` pages, and how many there are. They need no script, font or network, and their policy forbids all. */
export function* pagesInSteps(
  report: Report,
  wording: Wording,
  limit = Infinity,
  onProgress?: OnProgress,
): Steps<{ html: string; pages: number }> {
  const { t } = wording;
  const { pages: extent = "entries" } = report;
  const { shown, draw: drawSummary } = yield* summaryPage(report, wording);
  yield;
  const sections: Section[] =
    extent === "first" ? [] : yield* mapInSteps(SUMMARY_SECTIONS, (build) => build(report, wording, shown));
  if (extent === "entries") sections.push(yield* entriesSection(report, wording, (share) => onProgress?.(share / 3)));
  const pages = [[drawSummary], ...paginate(sections)];
  yield;
  const origin = t("origin", { day: wording.day(report.today), app: t("common:appName") });
  const runningTitle = `${t("title")}, ${wording.span(report.period)}`;
  const sheets = yield* mapWithProgress(
    pages.slice(0, limit),
    (parts, index) => markup`<div class="page"><div class="content">${parts.map((draw) => draw())}</div>
<footer class="spread"><span>${index === 0 ? origin : runningTitle}</span><span>${t("page", { page: index + 1, pages: pages.length })}</span></footer></div>
`,
    (share) => onProgress?.((1 + 2 * share) / 3),
  );
  const { html } = markup`<!doctype html>
<html lang="${wording.language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${PAGE_WIDTH}">
<meta name="format-detection" content="telephone=no, date=no">
<title>${fileNameOf(wording, report.period)}</title>
<style>${{ html: STYLES }}</style>
</head>
<body>
${sheets}</body>
</html>
`;
  return { html, pages: pages.length };
}

export const renderPages = (report: Report, wording: Wording) => runThrough(pagesInSteps(report, wording));
