import { EVIDENCE, type Finding } from "../../analysis";
import { effectOf, isBetter, nameOfFinding } from "../findings";
import { countOfDays, type Wording } from "../wording";
import { type Content, markup } from "./markup";
import { table } from "./parts";

function findingRow(wording: Wording, finding: Finding) {
  const { t, number } = wording;
  const group = (mean: number, days: number) =>
    markup`<td>${number(mean, 1)} <span class="quiet">(${countOfDays(wording, days)})</span></td>`;
  const grade = EVIDENCE.indexOf(finding.evidence);
  const dots = EVIDENCE.map((_, step) => markup`<i class="dot ${step <= grade && "on"}"></i>`);
  const stress = (text: string) => (grade > 0 ? markup`<b>${text}</b>` : text);
  return markup`<tr><td class="clipped">${stress(nameOfFinding(wording, finding))}</td><td>${stress(effectOf(wording, finding))}</td>${group(finding.meanWith, finding.daysWith)}${group(finding.meanWithout, finding.daysWithout)}<td>${dots} ${t(`insights:evidence.${finding.evidence}`)}</td></tr>`;
}

/** One row for each finding, and one that sets the better days apart. */
export function findingRows(wording: Wording, findings: readonly Finding[]) {
  const firstBetter = findings.find(isBetter);
  return findings.flatMap((finding) => [
    ...(finding === firstBetter ? [markup`<tr><th colspan="5"><i>${wording.t("findings.better")}</i></th></tr>`] : []),
    findingRow(wording, finding),
  ]);
}

export function findingsTable({ t }: Wording, rows: Content) {
  const head = ["factor", "effect", "with", "without", "evidence"].map(
    (key) => markup`<th>${t(`findings.${key}`)}</th>`,
  );
  return table([0, 62, 98, 98, 116], head, rows);
}
