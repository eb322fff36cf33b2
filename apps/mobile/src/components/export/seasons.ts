import { type Day, daysBetween } from "@allergy-diary/domain";
import type { Season } from "@allergy-diary/domain/analysis";

/** A season's ends move a little as the diary grows, so it is the one that starts nearest to the day. */
export function seasonNear(seasons: readonly Season[], day: Day) {
  const distance = ({ from }: Season) => Math.abs(daysBetween(from, day));
  return [...seasons].sort((a, b) => distance(a) - distance(b))[0];
}
