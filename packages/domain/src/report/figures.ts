import type { Day } from "../calendar";
import { type DiaryDay, isSymptomDay } from "../diary-days";
import { SEVERITIES, type Severity, type Symptom, SYMPTOMS } from "../vocabulary";

export interface SymptomFigures {
  /** Days on which it was rated 1 or more. */
  days: number;
  /** Over those days; null without any. */
  meanRating: number | null;
  lastDay: Day | null;
}

/** What a stretch of logged days adds up to. */
export interface Figures {
  daysLogged: number;
  meanSeverity: number;
  worstSeverity: Severity;
  daysAtSeverity: Record<Severity, number>;
  symptomDays: number;
  /** Days with any symptom rated. The others say nothing about single symptoms. */
  daysRated: number;
  symptoms: Record<Symptom, SymptomFigures>;
  medicationDays: number;
  /** Days that say whether medication was taken. */
  daysMedicationKnown: number;
}

export const meanOf = (values: readonly number[]) =>
  values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length;

export const recordOf = <Key extends PropertyKey, Value>(keys: readonly Key[], valueOf: (key: Key) => Value) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function symptomFigures(days: readonly DiaryDay[], symptom: Symptom): SymptomFigures {
  const present = days.filter(({ symptoms }) => symptoms[symptom]);
  return {
    days: present.length,
    meanRating: meanOf(present.map(({ symptoms }) => symptoms[symptom] ?? 0)),
    lastDay: present.at(-1)?.day ?? null,
  };
}

/** `days` holds at least one day, oldest first. */
export function figuresOf(days: readonly DiaryDay[]): Figures {
  const count = (test: (day: DiaryDay) => boolean) => days.filter(test).length;
  const daysAtSeverity = recordOf(SEVERITIES, (level) => count(({ severity }) => severity === level));
  return {
    daysLogged: days.length,
    meanSeverity: meanOf(days.map(({ severity }) => severity)) ?? 0,
    worstSeverity: SEVERITIES.filter((level) => daysAtSeverity[level] > 0).at(-1) ?? 0,
    daysAtSeverity,
    symptomDays: count(isSymptomDay),
    daysRated: count(({ symptoms }) => Object.keys(symptoms).length > 0),
    symptoms: recordOf(SYMPTOMS, (symptom) => symptomFigures(days, symptom)),
    medicationDays: count(({ medication }) => medication === true),
    daysMedicationKnown: count(({ medication }) => medication !== null),
  };
}
