import { periodStart } from "../calendar";
import { type Symptom, SYMPTOMS } from "../vocabulary";
import type { History } from "./history";
import { placesWithin, type Tally, tallyOf } from "./tally";

const DAYS = 90;
const SYMPTOM = { fewestDays: 3, most: 2 };

/** The last three months that were logged, with the symptoms that were noted most often in them. */
export type Lately = Tally & { symptoms: Symptom[] };

export function latelyOf(history: History): Lately | null {
  const last = history.days.at(-1)?.day;
  const places = last ? placesWithin(history, periodStart(last, DAYS), last) : [];
  const tally = tallyOf(history, places);
  const symptoms = SYMPTOMS.map((symptom) => {
    return { symptom, days: places.filter((place) => history.days[place]?.symptoms[symptom]).length };
  })
    .filter(({ days }) => days >= SYMPTOM.fewestDays)
    .sort((a, b) => b.days - a.days);
  return tally && { ...tally, symptoms: symptoms.slice(0, SYMPTOM.most).map(({ symptom }) => symptom) };
}
