import type { Sensitivity } from "../vocabulary";
import { readerOf, sourceGroupOf, subjectOf } from "./factors";
import type { History } from "./history";
import type { Model } from "./model";
import { type Finding, isBacked, type SensitivityLine } from "./results";
import { RULE, type Split } from "./rule";
import { GRADE, SUPPORT } from "./tuning";

/** The lowest index at which an allergen is a factor. */
const RAISED = 3;

function daysWithData(sensitivity: Sensitivity, { days, conditions }: History) {
  const [read, group] = [readerOf(sensitivity), sourceGroupOf(sensitivity)];
  const count = { real: 0, estimated: 0, raised: 0 };
  for (const { day } of days) {
    const known = conditions.get(day);
    const isEstimate = known?.source[group] === "estimate";
    const index = known && (!isEstimate || group === "pollen") ? read(known) : null;
    if (index === null) continue;
    count[isEstimate ? "estimated" : "real"]++;
    if (index > RAISED) count.raised++;
  }
  return count;
}

const basisOf = ({ daysWith, daysWithout }: Split["comparison"]) => ({
  days: daysWith + daysWithout,
  daysRaised: daysWith,
});

/** `model` is null while the insights are locked. */
export function sensitivityLine(
  sensitivity: Sensitivity,
  history: History,
  { findings, splits, model }: { findings: readonly Finding[]; splits: readonly Split[]; model: Model | null },
): SensitivityLine {
  const finding = findings.find((listed) => subjectOf(listed) === sensitivity);
  if (finding) {
    const { evidence, verdict, estimated } = finding;
    const status = isBacked(finding) ? "backed" : "unclear";
    return { sensitivity, status, evidence, verdict, estimated, ...basisOf(finding) };
  }

  const line = (status: Exclude<SensitivityLine["status"], "backed">) => {
    return { sensitivity, status, evidence: null, verdict: status };
  };
  const [enough] = splits
    .filter(({ factor }) => subjectOf(factor) === sensitivity)
    .filter(({ comparison }) => Math.min(comparison.daysWith, comparison.daysWithout) >= GRADE.daysForNoSign)
    .sort((a, b) => Number(a.estimated) - Number(b.estimated));
  if (model && enough && model.support([sensitivity], true) < SUPPORT.none)
    return { ...line("noSign"), estimated: enough.estimated, ...basisOf(enough.comparison) };

  const { real, estimated, raised } = daysWithData(sensitivity, history);
  const days = real + estimated;
  return {
    ...line(raised > 0 ? "unclear" : days > 0 ? "neverHigh" : "noData"),
    estimated: estimated > 0 && real < 2 * RULE.daysInGroup,
    days,
    daysRaised: raised,
  };
}
