import { type Day, dayOf } from "./calendar";
import type { Point } from "./coordinates";
import type { Entry } from "./records";
import { type Severity, SYMPTOMS } from "./vocabulary";

/** All of one day's entries taken together. */
export interface DiaryDay {
  day: Day;
  /** The day's highest. */
  severity: Severity;
  /** Each symptom's highest rating; one that was never rated is absent. */
  symptoms: Entry["symptoms"];
  tagIds: string[];
  /** Null when the day holds only severities. */
  medication: boolean | null;
  /** Where the day's last located entry was logged. */
  place: Point | null;
}

/** Such an entry says nothing about symptoms or medication. */
export const hasOnlySeverity = (entry: Pick<Entry, "symptoms" | "triggerTags" | "medication" | "note">) =>
  !entry.medication && !entry.note && entry.triggerTags.length === 0 && Object.keys(entry.symptoms).length === 0;

/** Oldest first: by the day written in the entry, then by the moment. */
export function compareEntries(a: Entry, b: Entry) {
  const [dayA, dayB] = [dayOf(a.loggedAt), dayOf(b.loggedAt)];
  if (dayA !== dayB) return dayA < dayB ? -1 : 1;
  return Date.parse(a.loggedAt) - Date.parse(b.loggedAt) || (a.id < b.id ? -1 : 1);
}

function absorb(summary: DiaryDay, entry: Entry) {
  if (entry.severity > summary.severity) summary.severity = entry.severity;
  for (const symptom of SYMPTOMS) {
    const rating = entry.symptoms[symptom];
    if (rating !== undefined && rating >= (summary.symptoms[symptom] ?? 0)) summary.symptoms[symptom] = rating;
  }
  for (const tagId of entry.triggerTags) if (!summary.tagIds.includes(tagId)) summary.tagIds.push(tagId);
  if (!hasOnlySeverity(entry)) summary.medication ||= entry.medication;
  if (entry.lat !== undefined && entry.lon !== undefined) summary.place = { lat: entry.lat, lon: entry.lon };
}

/** The logged days, oldest first. A day without an entry is unknown, so it is absent. */
export function summariseDays(entries: readonly Entry[]): DiaryDay[] {
  const days: DiaryDay[] = [];
  let summary: DiaryDay | undefined;
  for (const entry of [...entries].sort(compareEntries)) {
    const day = dayOf(entry.loggedAt);
    if (summary?.day !== day) {
      summary = { day, severity: 0, symptoms: {}, tagIds: [], medication: null, place: null };
      days.push(summary);
    }
    absorb(summary, entry);
  }
  return days;
}

export const isSymptomDay = ({ severity, symptoms }: DiaryDay) =>
  severity >= 1 || Object.values(symptoms).some((rating) => rating >= 1);
