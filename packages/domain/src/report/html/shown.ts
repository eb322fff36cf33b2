import type { Steps } from "../../analysis";

/**
 * How much page one shows. What is past a list's number goes to page two. The seasons, wheeze, reliever days and steroid
 * courses are not here, because they always stay.
 */
export interface Shown extends Record<"findings" | "treatments" | "asNeeded" | "tests", number> {
  tags: boolean;
  chart: boolean;
  /** The chart's lanes: of treatments, of stated and of other allergens, and of the year before. */
  lanes: number;
  levels: number;
  otherLevels: boolean;
  yearBefore: boolean;
}

export const MOST: Shown = {
  findings: 8,
  treatments: 10,
  asNeeded: 10,
  tests: 4,
  tags: true,
  chart: true,
  lanes: 6,
  levels: 5,
  otherLevels: true,
  yearBefore: true,
};

/** A chart that has grown this far is easy to read, which matters more than a hint does. */
const ROOMY = 0.2;

/** What a crowded page gives up, in order, until it fits. */
const CUTS: Partial<Shown>[] = [
  { findings: 2, tests: 1, lanes: 3 },
  { yearBefore: false },
  { treatments: 5, asNeeded: 4, lanes: 0, levels: 2 },
  { findings: 1, tests: 0 },
  { chart: false },
  { treatments: 2, asNeeded: 2 },
  { findings: 0, treatments: 0, asNeeded: 0 },
];

/** The fullest layout whose chart has room. `backed` counts the findings that are more than hints. */
export function* fitPage<Layout extends { shown: Shown; growth: number }>(
  layOut: (shown: Shown) => Layout,
  backed: number,
): Steps<Layout> {
  let layout = layOut(MOST);
  function* cutUntil(growth: number, cuts: Partial<Shown>[]): Steps<void> {
    for (const cut of cuts) {
      yield;
      if (layout.growth < growth) layout = layOut({ ...layout.shown, ...cut });
    }
  }
  const withoutHints = { findings: Math.min(MOST.findings, Math.max(2, backed)) };
  yield* cutUntil(ROOMY, [withoutHints, { tags: false, otherLevels: false }]);
  yield* cutUntil(0, CUTS);
  return layout;
}
