import type { Day } from "../calendar";
import type { Diary } from "../record-kinds";
import { isOneOf } from "../vocabulary";
import { CARRY_OVERS, CARRY_OVERS_UNMEASURED } from "./carry-over";
import { FAMILIES } from "./factors";
import type { History } from "./history";
import { type Regression, regression } from "./regression";
import type { Steps } from "./steps";
import { listSuspects, type Suspect, tickSuspects } from "./suspects";
import { trustedTags } from "./ticking";
import { layOut, type Timeline } from "./timeline";
import { weigh, type Weighing } from "./weighing";

/** In standard errors: ticks that follow the conditions this closely are taken to follow the bad days that those bring. */
const FOLLOWS = 3;
const NOTABLE_CHANCE = 0.02;

export interface Model {
  timeline: Timeline;
  /** From the conditions and the answered questions alone, so that no tick takes their credit. */
  withoutTicks: Weighing;
  /** With the ticks that can be trusted too. */
  withTicks: Weighing;
  /** By subject, the tags that are ticked whatever the day, and whether they still follow the conditions. */
  ticks: Map<string, "trusted" | "followsConditions">;
}

/** The part of each row's severity that pollen and weather account for. */
function* explainedBy({ shares }: Weighing, rowCount: number): Steps<Float64Array> {
  const explained = new Float64Array(rowCount);
  for (const [{ subject, dose }, { chance, effect }] of shares) {
    if (!isOneOf(FAMILIES, subject) || chance < NOTABLE_CHANCE) continue;
    for (let row = 0; row < rowCount; row++) explained[row] = (explained[row] ?? 0) + effect * (dose[row] ?? 0);
    yield;
  }
  return explained;
}

function follows(dose: Float64Array, explained: Float64Array) {
  const count = dose.length;
  let [x, y, xx, yy, xy] = [0, 0, 0, 0, 0];
  for (let row = 0; row < count; row++) {
    const own = dose[row] ?? 0;
    const other = explained[row] ?? 0;
    x += own;
    y += other;
    xx += own * own;
    yy += other * other;
    xy += own * other;
  }
  const correlation = (count * xy - x * y) / Math.sqrt((count * xx - x * x) * (count * yy - y * y));
  return correlation > 0.25 && correlation * Math.sqrt(count) > FOLLOWS;
}

export function* fitModel(
  history: History,
  diary: Diary,
  tags: { tickedIds: readonly string[]; testedIds: readonly string[] },
  outlookDays: readonly Day[],
): Steps<Model> {
  const timeline = yield* layOut(history, outlookDays);
  const suspects = yield* listSuspects(timeline, diary, tags.testedIds);
  const ticked = yield* tickSuspects(timeline, trustedTags(history, tags.tickedIds, timeline.unmeasured));
  const regressions: Regression<Suspect>[] = [];
  for (const carryOver of timeline.unmeasured ? CARRY_OVERS_UNMEASURED : CARRY_OVERS)
    regressions.push(yield* regression(timeline, [...suspects, ...ticked], carryOver));

  const closed = new Set(ticked);
  const withoutTicks = yield* weigh(regressions, (suspect) => !closed.has(suspect));
  const explained = yield* explainedBy(withoutTicks, timeline.rows.length);
  const ticks: Model["ticks"] = new Map();
  for (const { subject, dose } of ticked) {
    if (!ticks.has(subject)) ticks.set(subject, follows(dose, explained) ? "followsConditions" : "trusted");
    yield;
  }
  const open = (suspect: Suspect) => !closed.has(suspect) || ticks.get(suspect.subject) === "trusted";
  const withTicks = ticked.some(open) ? yield* weigh(regressions, open) : withoutTicks;
  return { timeline, withoutTicks, withTicks, ticks };
}
