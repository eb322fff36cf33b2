import { addDays, type Day, eachDay } from "../calendar";
import type { PollenType } from "../vocabulary";
import type { History } from "./history";
import { NOTICE, SEASON } from "./tuning";

/** The mean index of the days that have one, read or typical; NaN where none has. */
export function meanPollen(type: PollenType, days: readonly Day[], { conditions }: History) {
  let [sum, count] = [0, 0];
  for (const day of days) {
    const index = conditions.get(day)?.pollen[type] ?? null;
    if (index === null) continue;
    sum += index;
    count++;
  }
  return sum / count;
}

/** The day on which the pollen behind a season came up, near the season's first day. Null where none did. */
export function pollenRiseNear(from: Day, pollens: readonly PollenType[], history: History) {
  const { before, after, index } = NOTICE.pollenRise;
  const days = eachDay(addDays(from, -before), addDays(from, after));
  const levelOf = (type: PollenType) => meanPollen(type, days.slice(before), history) || 0;
  const [type] = pollens.filter((pollen) => levelOf(pollen) >= index / 2).sort((a, b) => levelOf(b) - levelOf(a));
  const around = (at: number) => days.slice(Math.max(0, at - SEASON.reach), at + SEASON.reach + 1);
  return (type && days.find((_, at) => meanPollen(type, around(at), history) >= index)) ?? null;
}
