import { addDays, type Day, dayFromNumber, dayNumber, eachDay } from "../calendar";
import type { DiaryDay } from "../diary-days";
import { FORECAST_DAYS } from "../places/forecast";
import type { Diary } from "../record-kinds";
import type { Conditions } from "../records";
import { isSamePlace } from "../whereabouts";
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
  /** Most days have only the typical season, or nothing. */
  unmeasured: boolean;
  /** The rows to predict, from `start` up to but without `end`. */
  outlook: { start: number; end: number };
}

/**
 * Today's conditions at the place that the days ahead are for, if that is not where the day began. The outlook is for
 * that place, while what was logged today belongs to the other.
 */
export function conditionsAhead(diary: Diary, { conditions }: History, today: Day) {
  const [begun, tomorrow] = [conditions.get(today), conditions.get(addDays(today, 1))];
  if (!begun || !tomorrow || isSamePlace(begun, tomorrow)) return undefined;
  return diary.conditions.find((stored) => stored.date === today && isSamePlace(stored, tomorrow));
}

export function* layOut(history: History, today: Day, ahead: Conditions | undefined): Steps<Timeline> {
  const { days, places, numbers, untreated, conditions } = history;
  const rows: Row[] = [];
  const lived: Timeline["lived"] = [];
  function add(day: Day, place = -1, known = conditions.get(day)) {
    const number = numbers[place] ?? dayNumber(day);
    const gap = number - (lived.at(-1)?.number ?? number);
    for (let before = Math.min(LAG_DAYS, gap - 1); before > 0; before--)
      lived.push({ number: number - before, conditions: conditions.get(dayFromNumber(number - before)) });
    rows.push({ day, logged: days[place], untreated: untreated[place] ?? 0, gap, at: lived.length });
    lived.push({ number, conditions: known });
  }

  for (const [day, place] of places) {
    if (day < today || (day === today && ahead)) add(day, place);
    if (place % DAYS_PER_STEP === 0) yield;
  }
  const start = rows.length;
  for (const day of eachDay(today, addDays(today, FORECAST_DAYS - 1))) {
    if (day === today && ahead) add(day, -1, ahead);
    else add(day, places.get(day));
  }
  const measured = lived.filter((day) => day.conditions && day.conditions.source.pollen !== "estimate");
  const unmeasured = measured.length < lived.length / 2;
  return { rows, lived, unmeasured, loggedDays: days.length, outlook: { start, end: rows.length } };
}
