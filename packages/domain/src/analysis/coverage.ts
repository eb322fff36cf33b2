import { subjectOf } from "./factors";
import type { History } from "./history";
import type { Analysis, Coverage } from "./results";
import { RULE, shownFigures, type Split } from "./rule";

type Verdicts = Pick<Analysis, "findings" | "sensitivities" | "tagTests">;

const isNear = (effect: number) => effect >= RULE.difference / 2 && effect < RULE.difference;

/** What already has a verdict of its own, and so is never named as the closest. */
function settledSubjects({ findings, sensitivities, tagTests }: Verdicts): string[] {
  const cleared = sensitivities.flatMap(({ sensitivity, status }) => (status === "noSign" ? sensitivity : []));
  return [...cleared, ...[...findings, ...tagTests].map(subjectOf)];
}

export function coverageOf({ days, conditions }: History, splits: readonly Split[], verdicts: Verdicts): Coverage {
  const weather = { estimated: 0, real: 0 };
  let [daysWithoutConditions, seasonalDays] = [0, 0];
  for (const { day } of days) {
    const source = conditions.get(day)?.source;
    if (source?.pollen === "estimate") seasonalDays++;
    if (!source) daysWithoutConditions++;
    else if (source.weather === "estimate") weather.estimated++;
    else if (source.weather) weather.real++;
  }
  const settled = settledSubjects(verdicts);
  const [closest] = splits
    .filter(({ factor }) => !settled.includes(subjectOf(factor)))
    .filter(({ side, comparison }) => side === null && isNear(shownFigures(comparison).effect))
    .sort((a, b) => b.comparison.effect - a.comparison.effect);
  return {
    compared: new Set(splits.map(({ factor }) => subjectOf(factor))).size,
    daysWithoutConditions,
    seasonalDays,
    weatherOnlyEstimated: weather.estimated > 0 && weather.real < 2 * RULE.daysInGroup,
    allDaysAlike: days.every(({ severity }) => severity === days[0]?.severity),
    closest: closest ? { ...closest.factor, ...closest.comparison, estimated: closest.estimated } : null,
  };
}
