import { addDays, type Day, periodStart } from "../calendar";
import { type Symptom, SYMPTOMS } from "../vocabulary";
import type { History } from "./history";
import { RULE } from "./rule";
import { placesWithin, type Tally, tallyOf } from "./tally";

const DAYS = 90;
const MOST_SYMPTOMS = 2;

/** The last three months that were logged. */
export interface Lately extends Tally {
  /** Those that were noted most often. */
  symptoms: Symptom[];
  /** The mean severities of the last seven days and of the seven before. Null unless each has a few logged days. */
  weeks: { last: number; before: number } | null;
}

export function latelyOf(history: History, today: Day): Lately | null {
  const latest = (days: number, to: Day) => placesWithin(history, periodStart(to, days), to);
  const places = latest(DAYS, history.days.at(-1)?.day ?? today);
  const tally = tallyOf(history, places);
  if (!tally) return null;
  const symptoms = SYMPTOMS.map((symptom) => {
    return { symptom, days: places.filter((place) => history.days[place]?.symptoms[symptom]).length };
  })
    .filter(({ days }) => days >= RULE.daysInGroup)
    .sort((a, b) => b.days - a.days);
  const [last, before] = [today, addDays(today, -7)].map((to) => tallyOf(history, latest(7, to)));
  const hasWeeks = last && before && Math.min(last.days, before.days) >= RULE.daysInGroup;
  return {
    ...tally,
    symptoms: symptoms.slice(0, MOST_SYMPTOMS).map(({ symptom }) => symptom),
    weeks: hasWeeks ? { last: last.mean, before: before.mean } : null,
  };
}
