import { type Day, type DaySpan, isTimestamp, type Language, periodStart } from "@allergy-diary/domain";
import type { ReportFormat } from "@allergy-diary/domain/report";

export const PERIODS = [7, 30, 90, "year", "all", "dates"] as const;
export const EXTENTS = ["first", "summary", "entries"] as const;

export interface ExportChoices {
  /** A season is named by one of its days. */
  period: (typeof PERIODS)[number] | { season: Day };
  /** Counts only while `period` is "dates". */
  dates: DaySpan;
  format: ReportFormat;
  language: Language;
  withNotes: boolean;
  pages: (typeof EXTENTS)[number];
  /** Null until the person sets it. */
  wholeDiary: boolean | null;
  question: string;
  leftOutTags: string[];
}

export interface ChoicesProps {
  choices: ExportChoices;
  onChange: (change: Partial<ExportChoices>) => void;
}

/** What the person chose before they opened the sheet: one of History's filters, two dates, or a season. */
export type ExportParams = Partial<Record<"period" | "from" | "to" | "season", string>>;

const isDay = (text?: string): text is Day => isTimestamp(`${text}T00:00:00Z`);

export function defaultChoices(params: ExportParams, today: Day, language: Language): ExportChoices {
  const { from, to, season } = params;
  const filter = PERIODS.find((option) => String(option) === params.period) ?? "year";
  const dates = isDay(from) && isDay(to) && { from, to };
  return {
    period: dates ? "dates" : isDay(season) ? { season } : filter,
    dates: dates || { from: periodStart(today, typeof filter === "number" ? filter : 365), to: today },
    format: "html",
    language,
    withNotes: false,
    pages: "summary",
    wholeDiary: null,
    question: "",
    leftOutTags: [],
  };
}

export const hasReversedDates = ({ period, dates }: ExportChoices) => period === "dates" && dates.from > dates.to;

/** In the PDF, the notes stand with the entries. */
export const canHoldNotes = ({ format, pages }: ExportChoices) => format !== "html" || pages === "entries";

/** A CSV has only rows of entries: no findings and no question. */
export const hasSummary = ({ format }: ExportChoices) => format !== "csv";

/** A year or a season is chosen to be set against the one before. Other days hold nothing from outside unless asked. */
export const usesWholeDiary = (choices: ExportChoices) =>
  hasSummary(choices) && (choices.wholeDiary ?? (choices.period === "year" || typeof choices.period === "object"));
