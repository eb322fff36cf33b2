import type { Day } from "../calendar";
import { type DiaryDay, isSymptomDay } from "../diary-days";
import { type Impact, IMPACTS, SEVERITIES, type Severity, type Symptom, SYMPTOMS } from "../vocabulary";
import type { ReportDay } from "./days";

/** The days with a yes, among those that say yes or no. */
export interface Tally {
  days: number;
  of: number;
}

/** `value` is null where the days are too few for a mean. */
export interface Mean {
  value: number | null;
  of: number;
}

export const FEWEST_DAYS_FOR_MEAN = 3;
/** From this severity on, a day with medicine counts as a bad day in spite of it. */
const BAD_SEVERITY = 3;

export interface SymptomFigures extends Tally {
  /** Over all the days on which it was rated, 0 included. */
  mean: Mean;
  lastDay: Day | null;
}

/** What a stretch of logged days adds up to. Each figure counts only the days that recorded what it is about. */
export interface Figures {
  daysLogged: number;
  meanSeverity: Mean;
  worstSeverity: Severity;
  daysAtSeverity: Record<Severity, number>;
  symptomDays: Tally;
  symptoms: Record<Symptom, SymptomFigures>;
  affected: Tally;
  impact: Record<Impact, Tally>;
  medication: Tally;
  daysWithUnnamedMedicine: number;
  badDespiteMedicine: Tally;
  csms: Mean;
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

/** A day's yes or no, or null where it does not say. */
export type Answer = (day: DiaryDay) => boolean | null;

export const had =
  (symptom: Symptom): Answer =>
  ({ symptoms }) =>
    symptoms[symptom] === undefined ? null : symptoms[symptom] > 0;
export const wasAffected: Answer = ({ impact }) => impact && impact.length > 0;
export const tookMedicine: Answer = ({ medication }) => medication;

function tally(days: readonly DiaryDay[], answerOf: Answer): Tally {
  const counts = { days: 0, of: 0 };
  for (const day of days) {
    const answer = answerOf(day);
    if (answer !== null) counts.of += 1;
    if (answer) counts.days += 1;
  }
  return counts;
}

function mean(days: readonly ReportDay[], valueOf: (day: ReportDay) => number | null | undefined): Mean {
  let [sum, of] = [0, 0];
  for (const day of days) {
    const value = valueOf(day);
    if (typeof value !== "number") continue;
    sum += value;
    of += 1;
  }
  return { value: of < FEWEST_DAYS_FOR_MEAN ? null : sum / of, of };
}

const symptomFigures = (days: readonly ReportDay[], symptom: Symptom): SymptomFigures => ({
  ...tally(days, had(symptom)),
  mean: mean(days, ({ symptoms }) => symptoms[symptom]),
  lastDay: days.filter(had(symptom)).at(-1)?.day ?? null,
});

/** `days` holds at least one day, oldest first. */
export function figuresOf(days: readonly ReportDay[]): Figures {
  const daysAtSeverity = recordOf(SEVERITIES, (level) => days.filter(({ severity }) => severity === level).length);
  return {
    daysLogged: days.length,
    meanSeverity: mean(days, ({ severity }) => severity),
    worstSeverity: SEVERITIES.filter((level) => daysAtSeverity[level] > 0).at(-1) ?? 0,
    daysAtSeverity,
    symptomDays: tally(days, isSymptomDay),
    symptoms: recordOf(SYMPTOMS, (symptom) => symptomFigures(days, symptom)),
    affected: tally(days, wasAffected),
    impact: recordOf(IMPACTS, (area) => tally(days, ({ impact }) => impact && impact.includes(area))),
    medication: tally(days, tookMedicine),
    daysWithUnnamedMedicine: days.filter(({ hasUnnamedMedicine }) => hasUnnamedMedicine).length,
    badDespiteMedicine: tally(days, ({ medication, severity }) => (medication ? severity >= BAD_SEVERITY : null)),
    csms: mean(days, ({ csms }) => csms),
  };
}
