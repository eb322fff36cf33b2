import { type Day, type Language, periodStart } from "@allergy-diary/domain";
import type { Period, ReportFormat } from "@allergy-diary/domain/report";

export const PERIODS = [7, 30, 90, "all", "dates"] as const;

export interface ExportChoices {
  period: (typeof PERIODS)[number];
  /** Counts only while `period` is "dates". */
  dates: Period;
  format: ReportFormat;
  language: Language;
  withNotes: boolean;
}

/** `filter` is History's, as the route carries it. */
export function defaultChoices(filter: string | undefined, today: Day, language: Language): ExportChoices {
  const period = PERIODS.find((option) => String(option) === filter) ?? 30;
  const dates = { from: periodStart(today, typeof period === "number" ? period : 365), to: today };
  return { period, dates, format: "html", language, withNotes: false };
}

export const hasReversedDates = ({ period, dates }: ExportChoices) => period === "dates" && dates.from > dates.to;

/** As in History, a recent period has no last day: an entry logged further east can be dated tomorrow. */
export function daysToRead({ period, dates }: ExportChoices, today: Day): Partial<Period> {
  if (period === "dates") return dates;
  return period === "all" ? {} : { from: periodStart(today, period) };
}
