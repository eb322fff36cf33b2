import { basisOf, caveatsOf, splitFindings } from "../findings";
import type { Report } from "../model";
import { fileNameOf, spanOf, type Wording } from "../wording";
import { chart, isDrawnByWeek } from "./chart";
import { legend } from "./chart-legend";
import { entriesSection } from "./entries-section";
import { findingRows, findingsTable } from "./findings-table";
import { markup } from "./markup";
import { monthsSection } from "./months-section";
import { paginate, type Section } from "./pagination";
import { PAGE_WIDTH, ROW_HEIGHT, STYLES } from "./styles";
import { summaryPage } from "./summary-page";

const YEAR_CHART_HEIGHT = 204;
const YEAR_LABEL_HEIGHT = 22;
/** Two lines of small print under a table or chart. */
const REMARK_HEIGHT = 28;

function furtherFindings({ analysis }: Report, wording: Wording): Section {
  const { further } = splitFindings(analysis);
  const caveats = markup`<p class="fine quiet after">${caveatsOf(wording, further)}</p>`;
  return {
    title: wording.t("findings.more"),
    aside: basisOf(wording, analysis),
    rows: findingRows(wording, further).map((content) => ({ height: ROW_HEIGHT, draw: () => content })),
    frame: (rows) => markup`${findingsTable(wording, rows)}${caveats}`,
    frameHeight: ROW_HEIGHT + REMARK_HEIGHT,
  };
}

const wholeYear = (year: string) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** Each from January to December, so that the seasons line up down the page. */
function yearCharts(report: Report, wording: Wording): Section {
  const years = isDrawnByWeek(report.period) ? new Set(report.months.map(({ span }) => span.from.slice(0, 4))) : [];
  const layout = { height: YEAR_CHART_HEIGHT, levelHeight: 19, withWeeks: false };
  const rows = [...years].map((year) => ({
    height: YEAR_LABEL_HEIGHT + YEAR_CHART_HEIGHT,
    draw: () =>
      markup`<h3 style="line-height:${YEAR_LABEL_HEIGHT}px">${year}</h3>${chart(report, wording, { ...layout, period: wholeYear(year), title: year })}`,
  }));
  return {
    title: wording.t("years"),
    aside: wording.t("chart.scale"),
    rows,
    frame: (charts) => markup`${charts}${legend(report, wording, wholeYear(report.period.to.slice(0, 4)))}`,
    frameHeight: REMARK_HEIGHT,
  };
}

/** The first `limit` pages, and how many there are. They need no script, font or network, and their policy forbids all. */
export function renderPages(report: Report, wording: Wording, limit = Infinity) {
  const { t } = wording;
  const sections = [furtherFindings, yearCharts, monthsSection, entriesSection].map((build) => build(report, wording));
  const pages = [[() => summaryPage(report, wording)], ...paginate(sections)];
  const origin = t("origin", { day: wording.day(report.madeOn), app: t("common:appName") });
  const runningTitle = `${t("title")}, ${spanOf(wording, report.period)}`;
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
