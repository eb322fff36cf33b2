import { addDays, type Day, eachDay } from "../calendar";
import type { Diary } from "../records";
import { roundToTenth } from "../scores";
import { readHistory } from "./history";
import type { Analysis, Finding } from "./results";
import { flagged, type Split, splitDays } from "./rule";
import { runThrough, type Steps } from "./steps";
import { unlockState } from "./unlock";

export function* analyseInSteps(diary: Diary, today: Day): Steps<Analysis> {
  const history = yield* readHistory(diary);
  const [first, last] = [history.days[0], history.days.at(-1)];
  const span = first && last ? { from: first.day, to: last.day, days: history.days.length } : null;
  const unlock = unlockState(span?.from ?? null, diary.entries.length, today);
  if (!unlock.unlocked) return { ...unlock, today, span, findings: [], betterDays: [], outlook: [] };

  const splits = yield* splitDays(history, diary.tags);
  const describe = ({ factor, comparison, estimated }: Split): Finding => ({
    ...factor,
    ...comparison,
    estimated,
    evidence: "hint",
  });
  const severity = roundToTenth(history.days.reduce((sum, day) => sum + day.severity, 0) / history.days.length);
  return {
    ...unlock,
    today,
    span,
    findings: flagged(splits, "worse").map(describe),
    betterDays: flagged(splits, "better").map(describe),
    outlook: eachDay(today, addDays(today, 4)).map((day) => ({ day, severity })),
  };
}

export const analyse = (diary: Diary, today: Day): Analysis => runThrough(analyseInSteps(diary, today));
