import { SEVERITIES, CORE_SYMPTOMS } from "../../vocabulary";
import { type Fact, factLine, type Facts, factsOf, sourcesSentence, tagCounts, valueOf } from "../facts";
import { basisOf, caveatsOf, splitFindings, whyNoFindings } from "../findings";
import type { Report } from "../model";
import { labelled, spanOf, type Wording } from "../wording";
import { chart, isDrawnByWeek } from "./chart";
import { legend } from "./chart-legend";
import { findingRows, findingsTable } from "./findings-table";
import { lineCount } from "./line-count";
import { markup } from "./markup";
import { heading, meter, table } from "./parts";
import { CONTENT_WIDTH, ROW_FONT_SIZE, ROW_HEIGHT } from "./styles";

/** The chart's height beside a full table of findings. It grows by the rows that the table does not need. */
const CHART_HEIGHT = 320;
const MOST_FINDING_ROWS = 5;

function masthead({ period }: Report, facts: Facts, wording: Wording) {
  const { t } = wording;
  const stated = (fact: Fact) => markup`${labelled(wording, fact.label, "")}<b>${valueOf(wording, fact)}</b>`;
  return markup`<header>
<div><h1>${t("title")}</h1><p class="period">${spanOf(wording, period)}</p></div>
<div class="blanks fine quiet"><p>${t("name")}</p><p>${t("born")}</p></div>
</header>
<p class="profile">${stated(facts.daysLogged)} &ensp;·&ensp; ${stated(facts.sensitivities)}</p>`;
}

function tiles({ figures }: Report, facts: Facts, { t }: Wording) {
  function tile({ label, value, outOf, detail }: Fact, style = "") {
    const figure = value === null ? t("notRecorded") : markup`<b>${value}</b> ${outOf}`;
    return markup`<div class="tile ${style}"><p>${label}</p><p class="value">${figure}</p><p class="fine quiet">${detail}</p></div>`;
  }
  return markup`<div class="tiles">${[
    tile({ ...facts.meanSeverity, detail: t("ofDailyWorst") }),
    tile(facts.worstSeverity),
    tile({ ...facts.symptomDays, detail: t("ofLoggedDays") }),
    tile(facts.medicationDays),
    tile(facts.wheezeDays, figures.symptoms.wheeze.days > 0 ? "apart alert" : "apart"),
  ]}</div>`;
}

function severityDays({ figures }: Report, { t }: Wording) {
  const most = Math.max(...Object.values(figures.daysAtSeverity));
  const rows = [...SEVERITIES].reverse().map((level) => {
    const days = figures.daysAtSeverity[level];
    return markup`<tr><th><b>${level}</b>&ensp;${t(`common:severity.${level}`)}</th><td class="right">${days}</td><td>${meter(days / most, 66)}</td></tr>`;
  });
  return markup`<section>${heading(t("atEachSeverity"))}${table([70, 30, 0], null, rows)}</section>`;
}

function symptomDays({ figures }: Report, facts: Facts, wording: Wording) {
  const { t, number } = wording;
  if (figures.daysRated === 0)
    return markup`<section>${heading(t("symptoms.title"))}<p>${t("notRecorded")}</p></section>`;
  const rows = CORE_SYMPTOMS.map((code) => {
    const { days, meanRating } = figures.symptoms[code];
    const mean = meanRating === null ? "–" : number(meanRating, 1);
    return markup`<tr><th>${t(`common:symptom.${code}`)}</th><td class="right">${days}</td><td>${meter(days / figures.daysRated, 72)}</td><td class="right">${mean}</td></tr>`;
  });
  const captions = markup`<span class="captions"><span>${t("symptoms.days")}</span><span>${t("symptoms.mean")} 0–3</span></span>`;
  return markup`<section>${heading(t("symptoms.title"), captions)}${table([100, 34, 0, 26], null, rows)}<p class="fine quiet after">${factLine(wording, facts.daysRated)}</p></section>`;
}

function weeks(facts: Facts, { t }: Wording) {
  const rows = [facts.daysPerWeek, facts.frequentWeeks, facts.longestRun].map(
    ({ label, value, outOf, detail }: Fact) =>
      markup`<div class="spread count"><p>${label}</p><p><b>${value}</b> ${outOf}</p></div>${detail && markup`<p class="fine">${detail}</p>`}`,
  );
  return markup`<section>${heading(t("weeks.title"))}${rows}<p class="fine quiet after">${t("weeks.method")}</p></section>`;
}

/** As many tags as fit on one line. The entries show them all. */
function tagLine(report: Report, wording: Wording) {
  const label = labelled(wording, wording.t("tags"), "");
  const tags = tagCounts(report, wording);
  while (lineCount(label + tags.join(", "), CONTENT_WIDTH / ROW_FONT_SIZE) > 1) tags.pop();
  return tags.length > 0 && markup`<p class="tags"><b>${label}</b>${tags.join(", ")}</p>`;
}

function smallPrint(report: Report, wording: Wording) {
  const { t } = wording;
  return markup`<div class="small-print fine">
<p><b>${t("sources.title")}.</b> ${sourcesSentence(report, wording)} ${t("sources.place")}</p>
<p><b>${t("scales.title")}.</b> ${t("scales.severity")} ${t("scales.symptomDay")} ${t("scales.levels")}</p>
<p><b>${t("disclaimer")}</b></p>
</div>`;
}

/** Page one, which stands alone. */
export function summaryPage(report: Report, wording: Wording) {
  const { t } = wording;
  const { analysis, period } = report;
  const facts = factsOf(report, wording);
  const { shown, further } = splitFindings(analysis);
  const rows = findingRows(wording, shown);
  const noFindings = whyNoFindings(wording, analysis);
  const overleaf = further.length > 0 && t("findings.overleaf", { more: further.length });

  const title = t(isDrawnByWeek(period) ? "chart.weekly" : "chart.daily");
  const spare = ROW_HEIGHT * (MOST_FINDING_ROWS - rows.length - (noFindings ? 1 : 0));
  const layout = { period, title, height: CHART_HEIGHT + spare, levelHeight: 29 + spare / 9, withWeeks: true };

  return markup`${masthead(report, facts, wording)}${tiles(report, facts, wording)}
<section>${heading(title, t("chart.scale"))}${chart(report, wording, layout)}${legend(report, wording, period)}</section>
<div class="columns">${severityDays(report, wording)}${symptomDays(report, facts, wording)}${weeks(facts, wording)}</div>
${tagLine(report, wording)}
<section>${heading(t("findings.title"), basisOf(wording, analysis))}
${noFindings && markup`<p class="after">${noFindings}</p>`}${rows.length > 0 && findingsTable(wording, rows)}
<p class="fine quiet after">${caveatsOf(wording, shown)} <b>${overleaf}</b></p></section>
${smallPrint(report, wording)}`;
}
