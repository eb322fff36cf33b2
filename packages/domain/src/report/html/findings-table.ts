import { analysisWords, EVIDENCE, type Finding } from "../../analysis";
import { gradeOfFinding, isBetter, nameOfFinding } from "../findings";
import { countOfDays, type Wording } from "../wording";
import { type Content, markup } from "./markup";
import { type Row, table, textHeight } from "./parts";
import { FINDING_HEIGHT, FINE } from "./styles";

function findingRow(wording: Wording, finding: Finding, opensBetter: boolean): Row {
  const { t } = wording;
  const words = analysisWords(wording);
  const mask = words.mask(finding);
  function draw() {
    const shown = words.figures(finding);
    const group = (mean: string, days: number) =>
      markup`<td>${mean} <span class="quiet">(${countOfDays(wording, days)})</span></td>`;
    const grade = EVIDENCE.indexOf(finding.evidence);
    const dots = EVIDENCE.map((_, step) => markup`<i class="dot ${step <= grade && "on"}"></i>`);
    const stress = grade > 0 && "strong";
    return markup`${opensBetter && markup`<tr><th colspan="5"><i>${t("findings.better")}</i></th></tr>`}<tr class="${mask && "joined"}"><td class="clipped ${stress}">${nameOfFinding(wording, finding)}</td><td class="${stress}">${shown.effect}</td>${group(shown.with, finding.daysWith)}${group(shown.without, finding.daysWithout)}<td>${dots} ${gradeOfFinding(wording, finding)}</td></tr>${mask && markup`<tr><td class="fine quiet" colspan="5">${mask}</td></tr>`}`;
  }
  return { height: FINDING_HEIGHT * (opensBetter ? 2 : 1) + (mask ? 1 + textHeight(mask, FINE) : 0), draw };
}

/** One row for each finding. The first of the better days brings the line that sets them apart. */
export function findingRows(wording: Wording, findings: readonly Finding[]) {
  const firstBetter = findings.find(isBetter);
  return findings.map((finding) => findingRow(wording, finding, finding === firstBetter));
}

/** Its head is as high as a row. */
export function findingsTable({ t }: Wording, rows: Content) {
  const head = ["factor", "effect", "with", "without", "evidence"].map(
    (key) => markup`<th>${t(`findings.${key}`)}</th>`,
  );
  return markup`<div class="findings">${table([0, 58, 94, 94, 140], head, rows)}</div>`;
}
