import { seededRandom } from "../simulation";

/** Draws that depend on the seed alone. */
export function chanceOf(seed: number) {
  const unit = seededRandom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(1 - unit())) * Math.sin(2 * Math.PI * unit());
  return {
    normal,
    happens: (probability: number) => unit() < probability,
    within: (low: number, high: number) => low + (high - low) * unit(),
    oneOf: <Item>(items: readonly Item[]) => items[Math.floor(unit() * items.length)] as Item,
    /** A series around 0 in which each day keeps part of the day before. */
    wander(kept: number, spread: number) {
      let value = spread * normal();
      return () => (value = kept * value + spread * Math.sqrt(1 - kept * kept) * normal());
    },
  };
}

export type Chance = ReturnType<typeof chanceOf>;

export const limited = (value: number, highest: number) => Math.min(highest, Math.max(0, value));

export const average = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
