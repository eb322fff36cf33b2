import { basisOf, caveatsOf, rankedFindings } from "../findings";
import type { Report } from "../model";
import { asNeededNames, treatmentLines, verdictCaveat } from "../treatment-words";
import { testVerdicts } from "../verdicts";
import type { Wording } from "../wording";
import { periodChart } from "./chart-section";
import { findingRows, findingsTable } from "./findings-table";
import { markup } from "./markup";
import type { Section } from "./pagination";
import { remark, type Row } from "./parts";
import { MOST, type Shown } from "./shown";
import { FINDING_HEIGHT } from "./styles";
import { treatmentRow, treatmentsTable } from "./treatments-section";
import { labelledRows, plainRow, verdictRow } from "./verdict-lines";

export function furtherFindings(report: Report, wording: Wording, shown: Shown): Section {
  const further = rankedFindings(report).slice(shown.findings);
  const caveats = remark(caveatsOf(wording, further));
  return {
    title: wording.t("findings.more"),
    aside: basisOf(report, wording),
    rows: findingRows(wording, further),
    frame: (rows) => markup`${findingsTable(wording, rows)}${caveats.draw()}`,
    frameHeight: FINDING_HEIGHT + caveats.height,
  };
}

const CHART_HEIGHT = 440;

export function furtherChart(report: Report, wording: Wording, shown: Shown): Section {
  const chart = shown.chart ? null : periodChart(report, wording);
  return {
    title: chart?.title ?? "",
    aside: "",
    rows: chart ? [{ height: CHART_HEIGHT, draw: chart.layOut(MOST, CHART_HEIGHT).draw }] : [],
    frame: (rows) => markup`${rows}`,
    frameHeight: 0,
  };
}

export function furtherTreatments(report: Report, wording: Wording, shown: Shown): Section {
  const lines = treatmentLines(report, wording).slice(shown.treatments);
  const caveat = remark(verdictCaveat(wording, lines));
  return {
    title: wording.t("treatments.title"),
    aside: wording.t("more.title"),
    rows: lines.map(treatmentRow),
    frame: (rows) => markup`${treatmentsTable(rows)}${caveat.draw()}`,
    frameHeight: caveat.height,
  };
}

/** The medicines taken as needed, and the tests, that page one had no room for. */
export function furtherLines(report: Report, wording: Wording, shown: Shown): Section {
  const lines = (label: string, rows: Row[]) =>
    rows.flatMap((row, index) => labelledRows(index === 0 ? wording.t(label) : "", [row]));
  const names = asNeededNames(report, wording).slice(shown.asNeeded);
  const tests = testVerdicts(report, wording).slice(shown.tests);
  return {
    title: wording.t("more.title"),
    aside: "",
    rows: [
      ...lines(
        "asNeeded",
        names.map((name) => plainRow(name)),
      ),
      ...lines(
        "tests.title",
        tests.map((test) => verdictRow(wording, test)),
      ),
    ],
    frame: (rows) => markup`${rows}`,
    frameHeight: 0,
  };
}
