import type { Sensitivity } from "../vocabulary";
import { readerOf, sourceGroupOf, subjectOf } from "./factors";
import { SUPPORT, supportFor } from "./grade";
import type { History } from "./history";
import type { Model } from "./model";
import { type Finding, isBacked, type SensitivityLine } from "./results";
import { RULE, type Split } from "./rule";

/** It takes this many days with an allergen, and as many without, to say that there is no sign of it. */
const DAYS_FOR_NO_SIGN = 7;

function daysWithData(sensitivity: Sensitivity, { days, conditions }: History) {
  const [read, group] = [readerOf(sensitivity), sourceGroupOf(sensitivity)];
  const count = { real: 0, estimated: 0 };
  for (const { day } of days) {
    const known = conditions.get(day);
    if (!known || read(known) === null) continue;
    if (known.source[group] !== "estimate") count.real++;
    else if (group === "pollen") count.estimated++;
  }
  return count;
}

/** `model` is null while the insights are locked. */
export function sensitivityLine(
  sensitivity: Sensitivity,
  history: History,
  { findings, splits, model }: { findings: readonly Finding[]; splits: readonly Split[]; model: Model | null },
): SensitivityLine {
  const finding = findings.find((listed) => subjectOf(listed) === sensitivity);
  const line = { sensitivity, evidence: finding?.evidence ?? null };
  if (finding && isBacked(finding))
    return { ...line, status: "backed", estimated: finding.estimated, days: finding.daysWith + finding.daysWithout };

  const [enough] = splits
    .filter(({ factor }) => subjectOf(factor) === sensitivity)
    .filter(({ comparison }) => Math.min(comparison.daysWith, comparison.daysWithout) >= DAYS_FOR_NO_SIGN)
    .sort((a, b) => Number(a.estimated) - Number(b.estimated));
  if (model && enough && supportFor(model, [sensitivity], true) < SUPPORT.none) {
    const { estimated, comparison } = enough;
    return { ...line, status: "noSign", estimated, days: comparison.daysWith + comparison.daysWithout };
  }

  const { real, estimated } = daysWithData(sensitivity, history);
  const days = real + estimated;
  return {
    ...line,
    status: days === 0 && history.days.length > 0 ? "noData" : "tooFewDays",
    estimated: estimated > 0 && real < 2 * RULE.daysInGroup,
    days,
  };
}
