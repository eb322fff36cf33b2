/** How much page one shows. What is past a list's number goes to page two. */
export interface Shown extends Record<"findings" | "medicines" | "remedies" | "tests", number> {
  tags: boolean;
  reasons: boolean;
  /** The lanes of the year before and of the days affected. Their figures stay. */
  extraLanes: boolean;
  unstatedLevels: boolean;
  /** The tables of figures and symptoms. Without them, the key figures stay. */
  columns: boolean;
}

const MOST: Shown = {
  findings: 8,
  medicines: 12,
  remedies: 6,
  tests: 4,
  tags: true,
  reasons: true,
  extraLanes: true,
  unstatedLevels: true,
  columns: true,
};

/** A chart that has grown this far is easy to read, which matters more than a hint does. */
const ROOMY = 0.4;

/** What a crowded page gives up, in order, until it fits. */
const CUTS: Partial<Shown>[] = [
  { extraLanes: false },
  { unstatedLevels: false },
  { columns: false, unstatedLevels: true },
  { tests: 2, remedies: 3 },
  { unstatedLevels: false },
  { medicines: 8 },
  { findings: 3 },
  { findings: 2 },
  { remedies: 2, tests: 1 },
  { remedies: 1 },
  { findings: 1 },
  { tests: 0 },
  { remedies: 0 },
  { medicines: 6 },
  { medicines: 4 },
  { medicines: 0 },
];

/** The fullest layout whose chart has room. `backed` counts the findings that are more than hints. */
export function fitPage<Layout extends { shown: Shown; growth: number }>(
  layOut: (shown: Shown) => Layout,
  backed: number,
) {
  const cutUntil = (growth: number, cuts: Partial<Shown>[], first: Layout) =>
    cuts.reduce((layout, cut) => (layout.growth >= growth ? layout : layOut({ ...layout.shown, ...cut })), first);
  const fewerHints = [6, 5, 4, 3].map((most) => ({ findings: Math.min(MOST.findings, Math.max(most, backed)) }));
  const roomy = cutUntil(ROOMY, [...fewerHints, { reasons: false }, { tags: false }], layOut(MOST));
  return cutUntil(0, CUTS, roomy);
}
