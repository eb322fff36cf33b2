import { type Day, dayNumber, dayOf } from "../calendar";
import { tookAsNeeded } from "../courses";
import { type DiaryDay, summariseDays } from "../diary-days";
import type { Diary } from "../record-kinds";
import type { Conditions } from "../records";
import { conditionsByDay } from "../whereabouts";
import type { Steps } from "./steps";
import { MEDICINE_RELIEF } from "./tuning";

/** A diary by day. Its lists run side by side, so a day's place is the same in each. */
export interface History {
  /** The logged days, oldest first, without the colds. */
  days: DiaryDay[];
  places: Map<Day, number>;
  /** Each day's `dayNumber`. */
  numbers: number[];
  severities: number[];
  /** Whether the day had a medicine that is taken as needed. */
  treated: boolean[];
  /** The severity that the day would have had without it. */
  untreated: number[];
  /** How many days were marked as a cold or flu. They join no finding, test, season or verdict. */
  colds: number;
  /** Colds count here, as they do towards the unlock. */
  firstDay: Day | null;
  entries: number;
  conditions: Map<Day, Conditions>;
}

const RECORDS_PER_STEP = 2000;

function* byMonth<Item>(items: readonly Item[], dateOf: (item: Item) => string): Steps<Map<string, Item[]>> {
  const months = new Map<string, Item[]>();
  let seen = 0;
  for (const item of items) {
    const month = dateOf(item).slice(0, 7);
    const known = months.get(month);
    if (known) known.push(item);
    else months.set(month, [item]);
    if (++seen % RECORDS_PER_STEP === 0) yield;
  }
  return months;
}

function addDay(history: History, day: DiaryDay, treated: boolean) {
  history.places.set(day.day, history.days.length);
  history.days.push(day);
  history.numbers.push(dayNumber(day.day));
  history.severities.push(day.severity);
  history.treated.push(treated);
  history.untreated.push(day.severity + (treated ? MEDICINE_RELIEF : 0));
}

/** The entries from `from` to `to`. Works a month at a time, so that no step grows with the diary. */
export function* readHistory(diary: Diary, { from, to }: { from: Day; to: Day }): Steps<History> {
  const entries = yield* byMonth(diary.entries, (entry) => entry.loggedAt);
  const stored = yield* byMonth(diary.conditions, (conditions) => conditions.date);
  const history: History = {
    days: [],
    places: new Map(),
    numbers: [],
    severities: [],
    treated: [],
    untreated: [],
    colds: 0,
    firstDay: null,
    entries: 0,
    conditions: new Map(),
  };
  for (const month of [...new Set([...entries.keys(), ...stored.keys()])].sort()) {
    const counted = (entries.get(month) ?? []).filter(({ loggedAt }) => loggedAt >= from && dayOf(loggedAt) <= to);
    const days = summariseDays(counted);
    history.entries += counted.length;
    history.firstDay ??= days[0]?.day ?? null;
    for (const day of days) {
      if (day.ill) history.colds++;
      else addDay(history, day, tookAsNeeded(day, diary.medicines));
    }
    conditionsByDay(diary.profile, days, stored.get(month) ?? []).forEach((conditions, day) =>
      history.conditions.set(day, conditions),
    );
    yield;
  }
  return history;
}
