import { isBacked } from "../../analysis";
import { scalesSentence, sourcesSentence } from "../facts";
import { basisOf, caveatsOf, isBetter, rankedFindings, whyNoFindings } from "../findings";
import type { Report } from "../model";
import { remedyVerdicts, testVerdicts } from "../verdicts";
import { sentences, type Wording } from "../wording";
import { axisOf, chart, isDrawnByWeek, growthIn, lanesOf } from "./chart";
import { legend } from "./chart-legend";
import { figureColumns, keyFigures } from "./figure-columns";
import { findingRows, findingsTable } from "./findings-table";
import { markup } from "./markup";
import { opening } from "./opening";
import type { Row } from "./pagination";
import { drawAll, heading, heightOf, remark, textHeight } from "./parts";
import { fitPage, type Shown } from "./shown";
import { BODY, CONTENT_HEIGHT, FINDING_HEIGHT, FINE, HEADING_HEIGHT, SECTION_GAP } from "./styles";
import { labelledRows, plainRow, sensitivityRows, tagRows, verdictRow } from "./verdict-lines";

function smallPrint(report: Report, wording: Wording): Row {
  const { t } = wording;
  const sources = `${sourcesSentence(report, wording)} ${t("sources.place")}`;
  const [scales, disclaimer] = [scalesSentence(report, wording), t("disclaimer")];
  const [first, second] = [`${t("scales.title")}.`, `${t("sources.title")}.`];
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
    medicines: report.medicines.length,
    remedies: report.remedies.length,
  };
  const more = (Object.keys(counts) as (keyof typeof counts)[])
    .filter((list) => counts[list] > shown[list])
    .map((list) => t(`more.${list}`, { more: counts[list] - shown[list] }));
  if (!shown.columns) more.push(t("more.figures"));
  return more.length > 0 && t(report.pageOneOnly ? "more.leftOut" : "more.overleaf", { lists: more.join(", ") });
}

function analysisSection(report: Report, wording: Wording, shown: Shown): Row {
  const { t } = wording;
  const findings = rankedFindings(report).slice(0, shown.findings);
  const rows = findingRows(wording, findings);
  const noFindings = whyNoFindings(report, wording);
  const remedies = remedyVerdicts(report, wording).slice(0, shown.remedies);
  const tests = testVerdicts(report, wording).slice(0, shown.tests);
  const more = overleaf(report, wording, shown);
  const parts: Row[] = [
    { height: textHeight(noFindings, BODY), draw: () => markup`${noFindings && markup`<p>${noFindings}</p>`}` },
    ...(rows.length > 0
      ? [{ height: FINDING_HEIGHT + heightOf(rows), draw: () => findingsTable(wording, drawAll(rows)) }]
      : []),
    remark(caveatsOf(report, wording, findings)),
    ...labelledRows(t("stated"), sensitivityRows(report, wording, !shown.reasons)),
    ...labelledRows(
      t("tests.title"),
      tests.map((test) => verdictRow(wording, test)),
    ),
    ...labelledRows(t("ticked"), shown.tags ? tagRows(report, wording) : []),
    ...labelledRows(t("remedies.title"), [
      ...remedies.map((remedy) => verdictRow(wording, remedy)),
      ...(remedies.length > 0 ? [plainRow(t("remedies.caveat"), "fine quiet")] : []),
    ]),
    ...(more ? [remark(more, "strong")] : []),
  ];
  return {
    height: SECTION_GAP + HEADING_HEIGHT + heightOf(parts),
    draw: () => markup`<section>${heading(t("findings.title"), basisOf(report, wording))}${drawAll(parts)}</section>`,
  };
}

/** Page one, which stands alone and never spills over. */
export function summaryPage(report: Report, wording: Wording) {
  const { t } = wording;
  const axis = axisOf(report.period);
  const all = lanesOf(report, wording, axis);
  const [top, key] = [opening(report, wording), legend(report, wording, report.period)];
  const [columns, bottom] = [figureColumns(report, wording), smallPrint(report, wording)];
  const left = CONTENT_HEIGHT - SECTION_GAP - HEADING_HEIGHT - heightOf([top, key, bottom]);

  function layOut(shown: Shown) {
    const lanes = [
      all.severity,
      all.weeks,
      ...(shown.extraLanes ? [...all.yearBefore, all.affected] : []),
      all.wheeze,
      all.medication,
      ...all.medicines.slice(0, shown.medicines),
      ...all.remedies.slice(0, shown.remedies),
      ...all.levels.filter(({ isStated }) => isStated || shown.unstatedLevels),
    ];
    const below = [
      ...(shown.columns ? [columns] : keyFigures(report, wording)),
      analysisSection(report, wording, shown),
    ];
    const room = left - heightOf(below);
    return { shown, lanes, below, room, growth: growthIn(room, lanes) };
  }
  const { shown, lanes, below, room } = fitPage(
    layOut,
    rankedFindings(report).filter((finding) => isBacked(finding) && !isBetter(finding)).length,
  );

  const title = t(isDrawnByWeek(report.period) ? "chart.weekly" : "chart.daily");
  const draw = () => markup`${top.draw()}
<section>${heading(title, t("chart.totals"))}${chart(report, wording, { axis, lanes, title, room })}${key.draw()}</section>
${drawAll([...below, bottom])}`;
  return { shown, draw };
}
