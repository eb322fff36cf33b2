import { addDays } from "../calendar";
import type { CarryOver } from "./carry-over";
import type { Model } from "./model";
import { type Regression, regression } from "./regression";
import type { Steps } from "./steps";
import { BASELINE, type Suspect } from "./suspects";
import type { Timeline } from "./timeline";
import { isInUse, type Treatment, treatmentSubject } from "./treatments";
import { explain } from "./weighing";

/** People start a treatment when they are at their worst, and would have got better anyway. These days are left out. */
const WORST_DAYS = 7;
/** The days before the start that are compared, and the most after it. */
const WINDOW = { before: 365, after: 3 * 365 };
/** The shares of the symptoms that a treatment which works might take away. */
const RELIEFS = [0.35, 0.6];
const SHORTLIST = 10;

/** A change that lasts for weeks is what a treatment looks like, so it is given more room here than among triggers. */
const CARRY_OVERS: readonly (CarryOver & { chance: number })[] = [
  { spell: 0.7, fade: 0.5, drift: 0.03, chance: 0.6 },
  { spell: 0.55, fade: 0.6, drift: 0.3, chance: 0.4 },
];

/** The baselines, and the suspects that account for the diary best. */
function shortlist({ withoutTicks: { shares } }: Model, treatment: Treatment) {
  const ranked = [...shares].sort(([, a], [, b]) => b.chance - a.chance).map(([suspect]) => suspect);
  const others = ranked.filter(({ subject }) => subject !== BASELINE && subject !== treatmentSubject(treatment));
  return [...ranked.filter(({ subject }) => subject === BASELINE), ...others.slice(0, SHORTLIST)];
}

/** The log of how many times better the diary fits if the treatment takes a share off all symptoms than if it does nothing. */
export function* treatmentLogOdds(treatment: Treatment, model: Model): Steps<number> {
  const [first, last] = [addDays(treatment.from, -WINDOW.before), addDays(treatment.from, WINDOW.after)];
  const worstFrom = addDays(treatment.from, -WORST_DAYS);
  const all = model.timeline.rows;
  const start = all.findIndex(({ day }) => day >= first);
  const rows = all
    .slice(start)
    .filter(({ day }) => day <= last)
    .map((row) => (row.day >= worstFrom && row.day < treatment.from ? { ...row, logged: undefined } : row));
  const loggedDays = rows.filter(({ logged }) => logged).length;
  const timeline: Timeline = { ...model.timeline, rows, loggedDays, outlook: { start: 0, end: 0 } };
  const inUse = rows.map(({ day }) => isInUse(treatment, day));
  const suspects = shortlist(model, treatment);

  function* scoreWith(relief: number): Steps<number> {
    const eased = suspects.map((suspect): Suspect => {
      const dose = suspect.dose.slice(start, start + rows.length);
      for (let row = 0; row < dose.length; row++) if (inUse[row]) dose[row] = (dose[row] ?? 0) * (1 - relief);
      return { ...suspect, dose };
    });
    const regressions: Regression<Suspect>[] = [];
    for (const carryOver of CARRY_OVERS) regressions.push(yield* regression(timeline, eased, carryOver));
    return (yield* explain(regressions, () => true)).score;
  }

  const idle = yield* scoreWith(0);
  let odds = 0;
  for (const relief of RELIEFS) odds += Math.exp((yield* scoreWith(relief)) - idle) / RELIEFS.length;
  return Math.log(odds);
}
