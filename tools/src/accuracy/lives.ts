import { addDays } from "@allergy-diary/domain";
import type { Chance } from "./chance";
import type { Allergen, Life } from "./people";

const SEASONAL: Allergen[][] = [["tree"], ["grass"], ["grass"], ["weed"], ["tree", "grass"]];
const ANY: Allergen[][] = [...SEASONAL, ["dustMite"], ["dustMite", "grass"], [], []];

const inSpring = (chance: Chance) => addDays("2025-02-15", Math.round(chance.within(0, 130)));
const halfWork = (chance: Chance) => (chance.happens(0.5) ? chance.within(0.35, 0.6) : 0);
/** From New Year to the middle of the first or second December. */
const YEARS = { from: "2025-01-01", lengths: [348, 713] };

/** The kinds of diary that are scored. */
export const LIVES = {
  measured: (chance) => ({
    from: inSpring(chance),
    days: chance.oneOf([21, 45, 90, 240]),
    allergens: chance.oneOf(ANY),
  }),
  bare: (chance) => ({
    from: inSpring(chance),
    days: chance.oneOf([90, 240]),
    allergens: chance.oneOf(ANY),
    bare: true,
  }),
  // May is the hard case: the tree season ends just as the remedy begins.
  remedy: (chance) => ({
    from: "2025-03-01",
    days: chance.oneOf([120, 180]),
    allergens: chance.oneOf<Allergen[]>([[], [], ["dustMite"], ["tree"]]),
    bare: chance.happens(0.5),
    treatment: {
      kind: "remedy",
      from: addDays("2025-05-01", Math.round(chance.within(0, 20))),
      relief: halfWork(chance),
    },
  }),
  years: (chance) => ({
    from: YEARS.from,
    days: chance.oneOf(YEARS.lengths),
    allergens: chance.happens(0.4) ? [] : chance.oneOf(SEASONAL),
    bare: chance.happens(0.5),
  }),
  medicine: (chance) => ({
    from: YEARS.from,
    days: Math.max(...YEARS.lengths),
    allergens: chance.oneOf(SEASONAL),
    bare: chance.happens(0.5),
    treatment: { kind: "medicine", from: "2025-11-01", relief: halfWork(chance) },
  }),
} satisfies Record<string, (chance: Chance) => Life>;
