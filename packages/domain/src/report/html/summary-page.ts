import { isBacked, type Steps } from "../../analysis";
import { scalesSentence, sourcesSentence } from "../facts";
import { basisOf, caveatsOf, isBetter, rankedFindings, whyNoFindings } from "../findings";
import type { Report } from "../model";
import { testVerdicts } from "../verdicts";
import { sentences, type Wording } from "../wording";
import { periodChart } from "./chart-section";
import { findingRows, findingsTable } from "./findings-table";
import { markup } from "./markup";
import { opening } from "./opening";
import { drawAll, heading, heightOf, remark, type Row, textHeight, titled } from "./parts";
import { fitPage, type Shown } from "./shown";
import { BODY, CONTENT_HEIGHT, FINDING_HEIGHT, FINE, HEADING_HEIGHT, SECTION_GAP } from "./styles";
import { treatmentsSection } from "./treatments-section";
import { labelledRows, sensitivityRows, tagRows, verdictRow } from "./verdict-lines";

function smallPrint(report: Report, wording: Wording): Row {
  const { t } = wording;
  const sources = sourcesSentence(report, wording);
  const [scales, disclaimer] = [scalesSentence(report, wording), t("disclaimer")];
  const [first, second] = [`${t("scales.title")}.`, sources && `${t("sources.title")}.`];
  return {
    height: 6 + textHeight(sentences([first, scales, second, sources]), FINE) + textHeight(disclaimer, FINE),
    draw: () =>
      markup`<div class="small-print fine"><p><b>${first}</b> ${scales} <b>${second}</b> ${sources}</p><p><b>${disclaimer}</b></p></div>`,
  };
}

/** Says what page one had no room for. */
function overleaf(report: Report, wording: Wording, shown: Shown) {
  const { t } = wording;
  const counts = {
    findings: rankedFindings(report).length,
    tests: testVerdicts(report, wording).length,
    treatments: report.treatments.regular.length,
    asNeeded: report.treatments.asNeeded.length,
  };
  const more = (Object.keys(counts) as (keyof typeof counts)[])
    .filter((list) => counts[list] > shown[list])
    .map((list) => t(`more.${list}`, { more: counts[list] - shown[list] }));
  if (!shown.chart) more.push(t("more.chart"));
  return more.length > 0 && t(report.pages === "first" ? "more.leftOut" : "more.overleaf", { lists: more.join(", ") });
}

function analysisSection(report: Report, wording: Wording, shown: Shown): Row[] {
  const { t } = wording;
  const findings = rankedFindings(report).slice(0, shown.findings);
  const rows = findingRows(wording, findings);
  const noFindings = whyNoFindings(report, wording);
  const tests = testVerdicts(report, wording).slice(0, shown.tests);
  const more = overleaf(report, wording, shown);
  const parts: Row[] = [
    { height: textHeight(noFindings, BODY), draw: () => markup`${noFindings && markup`<p>${noFindings}</p>`}` },
    ...(rows.length > 0
      ? [{ height: FINDING_HEIGHT + heightOf(rows), draw: () => findingsTable(wording, drawAll(rows)) }]
      : []),
    remark(caveatsOf(wording, findings)),
    ...labelledRows(t("stated"), sensitivityRows(report, wording)),
    ...labelledRows(
      t("tests.title"),
      tests.map((test) => verdictRow(wording, test)),
    ),
    ...labelledRows(t("ticked"), shown.tags ? tagRows(report, wording) : []),
    ...(more ? [remark(more, "strong")] : []),
  ];
  return titled(t("findings.title"), basisOf(report, wording), parts);
}

/** Page one, which stands alone and never spills over. */
export function* summaryPage(report: Report, wording: Wording): Steps<{ shown: Shown; draw: Row["draw"] }> {
  const chart = periodChart(report, wording);
  yield;
  const [top, bottom] = [opening(report, wording), smallPrint(report, wording)];
  yield;

  function layOut(shown: Shown) {
    const above = [...top, ...treatmentsSection(report, wording, shown)];
    const below = [...analysisSection(report, wording, shown), bottom];
    const room = CONTENT_HEIGHT - heightOf([...above, ...below]);
    const drawn = shown.chart && chart.layOut(shown, room - SECTION_GAP - HEADING_HEIGHT);
    const draw = () =>
      markup`${drawAll(above)}${drawn && markup`<section>${heading(chart.title)}${drawn.draw()}</section>`}${drawAll(below)}`;
    return { shown, draw, growth: drawn ? drawn.growth : Math.min(0, room) };
  }
  return yield* fitPage(
    layOut,
    rankedFindings(report).filter((finding) => isBacked(finding) && !isBetter(finding)).length,
  );
}
