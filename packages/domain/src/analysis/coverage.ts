import { subjectOf } from "./factors";
import type { History } from "./history";
import type { Coverage } from "./results";
import { RULE, shownFigures, type Split } from "./rule";

const isNear = (effect: number) => effect >= RULE.difference / 2 && effect < RULE.difference;

export function coverageOf({ days, conditions }: History, splits: readonly Split[]): Coverage {
  const weather = { estimated: 0, real: 0 };
  let [daysWithoutConditions, seasonalDays] = [0, 0];
  for (const { day } of days) {
    const source = conditions.get(day)?.source;
    if (source?.pollen === "estimate") seasonalDays++;
    if (!source) daysWithoutConditions++;
    else if (source.weather === "estimate") weather.estimated++;
    else if (source.weather) weather.real++;
  }
  const [closest] = splits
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
