import { BAD_SEVERITY } from "../analysis";
import type { Day } from "../calendar";
import { isSymptomDay } from "../diary-days";
import { type Impact, IMPACTS, SEVERITIES, type Severity, type Symptom, SYMPTOMS } from "../vocabulary";
import { type Answer, had, type ReportDay, RESCUE_KINDS, tookKind } from "./days";
import { meanOf, recordOf } from "./lists";

/** People tick what they have and leave the rest blank, so a yes is counted against all the days logged. */
export interface Count {
  days: number;
  /** The days that say yes or no. With fewer than `of`, `days` is a minimum. */
  said: number;
  of: number;
}

/** `value` is null where the days are too few for a mean. */
export interface Mean {
  value: number | null;
  of: number;
}

export const FEWEST_DAYS_FOR_MEAN = 3;

/** What some logged days add up to. */
export interface Figures {
  daysLogged: number;
  colds: Mean;
  /** A cold that brings wheeze is what a doctor most wants to hear of, so `wheeze` and `rescue` count colds too. */
  wheeze: Count & { lastDay: Day | null };
  rescue: Record<(typeof RESCUE_KINDS)[number], Count>;
  meanSeverity: Mean;
  worstSeverity: Severity | null;
  daysAtSeverity: Record<Severity, number>;
  symptomDays: Count;
  badDays: Count;
  /** The mean is over the days on which it was there. */
  symptoms: Record<Symptom, Count & { mean: Mean }>;
  affected: Count;
  impact: Record<Impact, Count>;
  asNeeded: Count;
  csms: Mean;
}

export function countOf(days: readonly ReportDay[], answerOf: Answer): Count {
  const count = { days: 0, said: 0, of: days.length };
  for (const day of days) {
    const answer = answerOf(day);
    if (answer !== null) count.said += 1;
    if (answer) count.days += 1;
  }
  return count;
}

function mean(days: readonly ReportDay[], valueOf: (day: ReportDay) => number | null | undefined): Mean {
  const values = days.map(valueOf).filter((value) => typeof value === "number");
  return { value: values.length < FEWEST_DAYS_FOR_MEAN ? null : meanOf(values), of: values.length };
}

export const withoutColds = (days: readonly ReportDay[]) => days.filter(({ ill }) => !ill);

export const isBad = ({ severity }: ReportDay) => severity >= BAD_SEVERITY;

/** `logged` is oldest first. */
export function figuresOf(logged: readonly ReportDay[]): Figures {
  const days = withoutColds(logged);
  const daysAtSeverity = recordOf(SEVERITIES, (level) => days.filter(({ severity }) => severity === level).length);
  return {
    daysLogged: logged.length,
    colds: mean(logged, ({ ill, severity }) => (ill ? severity : null)),
    wheeze: { ...countOf(logged, had("wheeze")), lastDay: logged.filter(had("wheeze")).at(-1)?.day ?? null },
    rescue: recordOf(RESCUE_KINDS, (kind) => countOf(logged, tookKind(kind))),
    meanSeverity: mean(days, ({ severity }) => severity),
    worstSeverity: SEVERITIES.filter((level) => daysAtSeverity[level] > 0).at(-1) ?? null,
    daysAtSeverity,
    symptomDays: countOf(days, isSymptomDay),
    badDays: countOf(days, isBad),
    symptoms: recordOf(SYMPTOMS, (code) => ({
      ...countOf(days, had(code)),
      mean: mean(days, ({ symptoms }) => symptoms[code] || null),
    })),
    affected: countOf(days, ({ impact }) => impact && impact.length > 0),
    impact: recordOf(IMPACTS, (area) => countOf(days, ({ impact }) => impact && impact.includes(area))),
    asNeeded: countOf(days, ({ asNeeded }) => asNeeded),
    csms: mean(days, ({ csms }) => csms),
  };
}
