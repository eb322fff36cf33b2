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
  pageOneOnly: boolean;
  wholeDiaryFindings: boolean;
  question: string;
  leftOutTags: string[];
}

export interface ChoicesProps {
  choices: ExportChoices;
  onChange: (change: Partial<ExportChoices>) => void;
}

/** `filter` is History's, as the route carries it. */
export function defaultChoices(filter: string | undefined, today: Day, language: Language): ExportChoices {
  const period = PERIODS.find((option) => String(option) === filter) ?? 30;
  const dates = { from: periodStart(today, typeof period === "number" ? period : 365), to: today };
  return {
    period,
    dates,
    format: "html",
    language,
    withNotes: false,
    pageOneOnly: false,
    wholeDiaryFindings: false,
    question: "",
    leftOutTags: [],
  };
}

export const hasReversedDates = ({ period, dates }: ExportChoices) => period === "dates" && dates.from > dates.to;

/** The entries, which hold the notes, are what page one alone leaves out. */
export const canHoldNotes = ({ format, pageOneOnly }: ExportChoices) => format !== "html" || !pageOneOnly;

/** A CSV has only rows of entries: no findings and no question. */
export const hasSummary = ({ format }: ExportChoices) => format !== "csv";
