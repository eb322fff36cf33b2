import { type Day, dayFromNumber, dayNumber } from "../calendar";
import type { DiaryDay } from "../diary-days";
import type { Conditions } from "../records";
import type { History } from "./history";
import type { Steps } from "./steps";

/** Exposure is felt on its own day and this many after it. */
const LAG_DAYS = 2;
const DAYS_PER_STEP = 400;

/** A day that the model explains (it was logged) or predicts. */
export interface Row {
  day: Day;
  logged: DiaryDay | undefined;
  /** The severity that a logged day would have had without medicine. */
  untreated: number;
  /** Days since the row before. */
  gap: number;
  /** The day's place in `Timeline.lived`, where the days just before it are its neighbours. */
  at: number;
}

export interface Timeline {
  rows: Row[];
  /** The rows' days and those that act on them. Nothing from before the first entry, so that it changes no result. */
  lived: { number: number; conditions: Conditions | undefined }[];
  loggedDays: number;
  /** Most days have only the typical season. */
  unmeasured: boolean;
  /** The rows to predict, from `start` up to but without `end`. */
  outlook: { start: number; end: number };
}

/** `outlookDays` are consecutive. */
export function* layOut(
  { days, places, untreated, conditions }: History,
  outlookDays: readonly Day[],
): Steps<Timeline> {
  const rows: Row[] = [];
  const lived: Timeline["lived"] = [];
  let start = 0;
  yield;
  for (const day of [...places.keys(), ...outlookDays.filter((ahead) => !places.has(ahead))].sort()) {
    const number = dayNumber(day);
    const gap = number - (lived.at(-1)?.number ?? number);
    for (let before = Math.min(LAG_DAYS, gap - 1); before > 0; before--)
      lived.push({ number: number - before, conditions: conditions.get(dayFromNumber(number - before)) });
    if (day === outlookDays[0]) start = rows.length;
    const place = places.get(day) ?? days.length;
    rows.push({ day, logged: days[place], untreated: untreated[place] ?? 0, gap, at: lived.length });
    lived.push({ number, conditions: conditions.get(day) });
    if (rows.length % DAYS_PER_STEP === 0) yield;
  }
  const unmeasured = lived.filter((day) => day.conditions?.source.pollen === "estimate").length > lived.length / 2;
  return { rows, lived, unmeasured, loggedDays: days.length, outlook: { start, end: start + outlookDays.length } };
}
