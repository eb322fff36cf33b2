import type { Diary } from "../record-kinds";
import { type Regression, regression } from "./regression";
import type { Steps } from "./steps";
import { listSuspects, type Suspect } from "./suspects";
import type { Timeline } from "./timeline";
import { CARRY_OVERS } from "./tuning";
import { weigh, type Weighing } from "./weighing";

export type Model = Weighing & { timeline: Timeline };

/** From the conditions, the answered questions and the treatments. Ticks take no part, since they follow bad days. */
export function* fitModel(timeline: Timeline, diary: Diary, testedIds: readonly string[]): Steps<Model> {
  const suspects = yield* listSuspects(timeline, diary, testedIds);
  const regressions: Regression<Suspect>[] = [];
  for (const carryOver of CARRY_OVERS[timeline.unmeasured ? "unmeasured" : "measured"])
    regressions.push(yield* regression(timeline, suspects, carryOver));
  return { ...(yield* weigh(regressions)), timeline };
}
