import { type Day, dayOf, EARLIEST_DAY } from "./calendar";
import type { Point } from "./coordinates";
import type { Entry } from "./records";
import { type Impact, type Severity, SYMPTOMS } from "./vocabulary";

/** All of one day's entries taken together. In each field a yes beats a no, and a no beats not recorded. */
export interface DiaryDay {
  day: Day;
  /** The day's highest. */
  severity: Severity;
  /** Each symptom's highest rating; one that was never rated is absent. */
  symptoms: Entry["symptoms"];
  /** The tags that were ticked. One that was not says nothing, unless it is in `tagAnswers`. */
  tagIds: string[];
  /** Yes or no for each tag that the app asked about. */
  tagAnswers: Record<string, boolean>;
  /** Null when it was not recorded. */
  medication: boolean | null;
  /** The medicines that were named. */
  medicineIds: string[];
  /** What suffered: empty for nothing, null when it was not recorded. */
  impact: Impact[] | null;
  /** A cold or flu. Null when it was not recorded. */
  ill: boolean | null;
  /** Where the day's last located entry was logged. */
  place: Point | null;
}

/** Oldest first: by the day written in the entry, then by the moment. */
export function compareEntries(a: Entry, b: Entry) {
  const [dayA, dayB] = [dayOf(a.loggedAt), dayOf(b.loggedAt)];
  if (dayA !== dayB) return dayA < dayB ? -1 : 1;
  return Date.parse(a.loggedAt) - Date.parse(b.loggedAt) || (a.id < b.id ? -1 : 1);
}

function addNew<Item>(list: Item[], items: readonly Item[]) {
  for (const item of items) if (!list.includes(item)) list.push(item);
}

function absorb(summary: DiaryDay, entry: Entry) {
  if (entry.severity > summary.severity) summary.severity = entry.severity;
  for (const symptom of SYMPTOMS) {
    const rating = entry.symptoms[symptom];
    if (rating !== undefined && rating >= (summary.symptoms[symptom] ?? 0)) summary.symptoms[symptom] = rating;
  }
  addNew(summary.tagIds, entry.triggerTags);
  for (const tagId in entry.tagAnswers) {
    summary.tagAnswers[tagId] = false;
    if (entry.tagAnswers[tagId]) addNew(summary.tagIds, [tagId]);
  }
  for (const tagId in summary.tagAnswers) summary.tagAnswers[tagId] = summary.tagIds.includes(tagId);
  addNew(summary.medicineIds, entry.medicines);
  if (entry.medicines.length > 0) summary.medication = true;
  else if (entry.medication !== null) summary.medication ||= entry.medication;
  if (entry.impact) addNew((summary.impact ??= []), entry.impact);
  if (entry.ill !== null) summary.ill ||= entry.ill;
  if (entry.lat !== undefined && entry.lon !== undefined) summary.place = { lat: entry.lat, lon: entry.lon };
}

/** The logged days, oldest first. A day without an entry is unknown, so it is absent, as is one in a mistyped year. */
export function summariseDays(entries: readonly Entry[]): DiaryDay[] {
  const days: DiaryDay[] = [];
  let summary: DiaryDay | undefined;
  for (const entry of [...entries].sort(compareEntries)) {
    const day = dayOf(entry.loggedAt);
    if (day < EARLIEST_DAY) continue;
    if (summary?.day !== day) {
      summary = {
        day,
        severity: 0,
        symptoms: {},
        tagIds: [],
        tagAnswers: {},
        medication: null,
        medicineIds: [],
        impact: null,
        ill: null,
        place: null,
      };
      days.push(summary);
    }
    absorb(summary, entry);
  }
  return days;
}

export const isSymptomDay = ({ severity, symptoms }: DiaryDay) =>
  severity >= 1 || Object.values(symptoms).some((rating) => rating >= 1);
