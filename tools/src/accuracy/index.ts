import { analyse } from "@allergy-diary/domain/analysis";
import { chanceOf } from "./chance";
import type { Outcome } from "./figures";
import { LIVES } from "./lives";
import { simulatePerson } from "./people";

export type Kind = keyof typeof LIVES;
export const KINDS = Object.keys(LIVES) as Kind[];

/** Simulated people of one kind, each with the analysis of their diary. */
export function simulateOutcomes(kind: Kind, count: number, seed: number): Outcome[] {
  const chance = chanceOf(1000 * seed + KINDS.indexOf(kind));
  return Array.from({ length: count }, () => {
    const person = simulatePerson(LIVES[kind](chance), chance);
    return { ...person, analysis: analyse(person.diary, person.today) };
  });
}
