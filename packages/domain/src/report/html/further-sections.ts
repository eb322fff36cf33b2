import { basisOf, caveatsOf, rankedFindings } from "../findings";
import type { Report } from "../model";
import { medicineVerdicts, remedyVerdicts, testVerdicts, type Verdict } from "../verdicts";
import type { Wording } from "../wording";
import { figureColumns } from "./figure-columns";
import { findingRows, findingsTable } from "./findings-table";
import { markup } from "./markup";
import type { Section } from "./pagination";
import { remark } from "./parts";
import type { Shown } from "./shown";
import { FINDING_HEIGHT } from "./styles";
import { labelledRows, verdictRow } from "./verdict-lines";

export function furtherFindings(report: Report, wording: Wording, shown: Shown): Section {
  const further = rankedFindings(report).slice(shown.findings);
  const caveats = remark(caveatsOf(report, wording, further));
  return {
    title: wording.t("findings.more"),
    aside: basisOf(report, wording),
    rows: findingRows(wording, further),
    frame: (rows) => markup`${findingsTable(wording, rows)}${caveats.draw()}`,
    frameHeight: FINDING_HEIGHT + caveats.height,
  };
}

/** The tests, medicines, remedies and figures that page one had no room for. */
export function furtherLines(report: Report, wording: Wording, shown: Shown): Section {
  const { t } = wording;
  const lines = (label: string, verdicts: Verdict[]) =>
    verdicts.flatMap((verdict, index) => labelledRows(index === 0 ? t(label) : "", [verdictRow(wording, verdict)]));
  const remedies = remedyVerdicts(report, wording).slice(shown.remedies);
  return {
    title: t("more.title"),
    aside: "",
    rows: [
      ...lines("tests.title", testVerdicts(report, wording).slice(shown.tests)),
      ...lines("medicines", medicineVerdicts(report, wording).slice(shown.medicines)),
      ...lines("remedies.title", remedies),
      ...(remedies.length > 0 ? [remark(t("remedies.caveat"))] : []),
      ...(shown.columns ? [] : [figureColumns(report, wording)]),
    ],
    frame: (rows) => markup`${rows}`,
    frameHeight: 0,
  };
}
