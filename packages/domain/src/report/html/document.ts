import type { Report } from "../model";
import { fileNameOf, type Wording } from "../wording";
import { entriesSection } from "./entries-section";
import { furtherFindings, furtherLines } from "./further-sections";
import { markup } from "./markup";
import { monthsSection } from "./months-section";
import { paginate } from "./pagination";
import { PAGE_WIDTH, STYLES } from "./styles";
import { summaryPage } from "./summary-page";
import { yearsSection } from "./years-section";

/** The first `limit` pages, and how many there are. They need no script, font or network, and their policy forbids all. */
export function renderPages(report: Report, wording: Wording, limit = Infinity) {
  const { t } = wording;
  const { shown, draw: drawSummary } = summaryPage(report, wording);
  const later = report.pageOneOnly ? [] : [furtherFindings, furtherLines, yearsSection, monthsSection, entriesSection];
  const pages = [[drawSummary], ...paginate(later.map((build) => build(report, wording, shown)))];
  const origin = t("origin", { day: wording.day(report.today), app: t("common:appName") });
  const runningTitle = `${t("title")}, ${wording.span(report.period)}`;
  const sheets = pages.slice(0, limit).map(
    (parts, index) => markup`<div class="page"><div class="content">${parts.map((draw) => draw())}</div>
<footer class="spread"><span>${index === 0 ? origin : runningTitle}</span><span>${t("page", { page: index + 1, pages: pages.length })}</span></footer></div>
`,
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
