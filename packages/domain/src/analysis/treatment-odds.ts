import { addDays } from "../calendar";
import { FAMILIES } from "./factors";
import type { Model } from "./model";
import { type Regression, regression } from "./regression";
import type { Steps } from "./steps";
import { BASELINE, type Suspect } from "./suspects";
import type { Timeline } from "./timeline";
import { isInUse, type Treatment, treatmentSubject } from "./treatments";
import { CARRY_OVERS, TREATMENT } from "./tuning";
import { explain } from "./weighing";

type Relief = (typeof TREATMENT.reliefs)[number];

/** The baselines, and the suspects that account for the diary best. */
function shortlist({ shares }: Model, treatment: Treatment) {
  const ranked = [...shares].sort(([, a], [, b]) => b.chance - a.chance).map(([suspect]) => suspect);
  const others = ranked.filter(({ subject }) => subject !== BASELINE && subject !== treatmentSubject(treatment));
  return [...ranked.filter(({ subject }) => subject === BASELINE), ...others.slice(0, TREATMENT.shortlist)];
}

/** The log of how many times better the diary fits if the treatment takes a share off the symptoms than if it does nothing. */
export function* treatmentLogOdds(treatment: Treatment, model: Model): Steps<number> {
  const { window, worstDays } = TREATMENT;
  const first = addDays(treatment.from, -window.around);
  const latest = addDays(treatment.from, window.longest);
  const [last = latest] = [latest, addDays(treatment.until ?? latest, window.around)].sort();
  const worstFrom = addDays(treatment.from, -worstDays);
  const all = model.timeline.rows;
  const start = all.findIndex(({ day }) => day >= first);
  const rows = all
    .slice(start)
    .filter(({ day }) => day <= last)
    .map((row) => (row.day >= worstFrom && row.day < treatment.from ? { ...row, logged: undefined } : row));
  const loggedDays = rows.filter(({ logged }) => logged).length;
  const timeline: Timeline = { ...model.timeline, rows, loggedDays, outlook: { start: 0, end: 0 } };
  const rowsInUse = [...rows.keys()].filter((row) => isInUse(treatment, rows[row]?.day ?? ""));
  const suspects = shortlist(model, treatment);

  function* scoreWith(relief: Relief): Steps<number> {
    function ease({ dose: whole }: Suspect, share: number) {
      const dose = whole.slice(start, start + rows.length);
      for (const row of rowsInUse) dose[row] = (dose[row] ?? 0) * (1 - share);
      return dose;
    }
    // The baselines share one dose, which the regression then works through once.
    let level: Float64Array | undefined;
    const eased = suspects.map((suspect): Suspect => {
      const dose =
        suspect.subject === BASELINE ? (level ??= ease(suspect, relief.baseline)) : ease(suspect, relief.reactions);
      return { ...suspect, dose };
    });
    const regressions: Regression<Suspect>[] = [];
    for (const carryOver of CARRY_OVERS.treatment) regressions.push(yield* regression(timeline, eased, carryOver));
    return (yield* explain(regressions)).score;
  }

  // Where the person reacts to nothing, easing only the reactions is the same as doing nothing.
  const reacts = FAMILIES.some((family) => model.support([family], true) >= TREATMENT.reacts);
  const reliefs = TREATMENT.reliefs.filter(({ baseline }) => reacts || baseline > 0);
  const idle = yield* scoreWith({ reactions: 0, baseline: 0 });
  let odds = 0;
  for (const relief of reliefs) odds += Math.exp((yield* scoreWith(relief)) - idle) / reliefs.length;
  return Math.log(odds);
}
