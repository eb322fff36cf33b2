import { type Day, dayOf } from "../calendar";
import { tookAsNeeded } from "../courses";
import { type DiaryDay, summariseDays } from "../diary-days";
import type { Diary } from "../record-kinds";
import type { Conditions } from "../records";
import { conditionsByDay } from "../whereabouts";
import type { Steps } from "./steps";

export interface History {
  /** The logged days, oldest first. */
  days: DiaryDay[];
  entries: number;
  severities: number[];
  /** For each day, whether it had a medicine that is taken as needed. */
  treated: boolean[];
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

/** The entries from `from` to `to`. Works a month at a time, so that no step grows with the diary. */
export function* readHistory(diary: Diary, { from, to }: { from: Day; to: Day }): Steps<History> {
  const entries = yield* byMonth(diary.entries, (entry) => entry.loggedAt);
  const stored = yield* byMonth(diary.conditions, (conditions) => conditions.date);
  const history: History = { days: [], entries: 0, severities: [], treated: [], conditions: new Map() };
  for (const month of [...new Set([...entries.keys(), ...stored.keys()])].sort()) {
    const counted = (entries.get(month) ?? []).filter(({ loggedAt }) => loggedAt >= from && dayOf(loggedAt) <= to);
    const days = summariseDays(counted);
    history.entries += counted.length;
    for (const day of days) {
      history.days.push(day);
      history.severities.push(day.severity);
      history.treated.push(tookAsNeeded(day, diary.medicines));
    }
    conditionsByDay(diary.profile, days, stored.get(month) ?? []).forEach((conditions, day) =>
      history.conditions.set(day, conditions),
    );
    yield;
  }
  return history;
}
