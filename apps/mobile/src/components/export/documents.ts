// Reached only through `loadDocuments`, so that the app starts without the report's code.
import type { Day, Diary } from "@allergy-diary/domain";
import {
  buildReport,
  chosenPeriod,
  csvRows,
  fileNameOf,
  type Findings,
  PAGE_WIDTH,
  recentPeriod,
  renderPages,
  renderReport,
  type Report,
} from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { getLocales } from "expo-localization";
import { shareFile } from "~/lib/files";
import { localeOf } from "~/lib/i18n";
import { sharePdf } from "~/lib/print";
import type { ExportChoices } from "./choices";

export type Preview =
  | { format: "html"; html: string; width: number; pages: number }
  | { format: "text"; text: string }
  | { format: "csv"; rows: string[][]; entries: number };

export interface ExportDocument {
  /** The first page or rows, or all of it. */
  preview(whole: boolean): Preview;
  share(): Promise<void>;
}

const FIRST_ROWS = 6;

const FILE_TYPES = {
  text: { extension: "txt", mimeType: "text/plain", uti: "public.plain-text" },
  csv: { extension: "csv", mimeType: "text/csv", uti: "public.comma-separated-values-text" },
};

export function reportFor(
  diary: Diary,
  analysis: Findings,
  today: Day,
  { period: chosen, dates, withNotes }: Pick<ExportChoices, "period" | "dates" | "withNotes">,
) {
  const period =
    chosen === "dates"
      ? chosenPeriod(dates, diary.entries, today)
      : recentPeriod(diary.entries, today, chosen === "all" ? null : chosen);
  return buildReport(diary, { period, today, withNotes, analysis });
}

export function documentOf(
  report: Report,
  { format, language }: Pick<ExportChoices, "format" | "language">,
): ExportDocument {
  const locale = localeOf(language);
  const wording = reportWording(language, locale === language ? undefined : locale);
  const decimalComma = getLocales()[0]?.decimalSeparator === ",";
  const name = fileNameOf(wording, report.period);
  const render = () => renderReport(report, format, wording, decimalComma);

  return {
    preview(whole) {
      if (format === "text") return { format, text: render() };
      if (format === "html")
        return { format, width: PAGE_WIDTH, ...renderPages(report, wording, whole ? Infinity : 1) };
      const entries = whole ? report.entries : report.entries.slice(0, FIRST_ROWS);
      return { format, rows: csvRows({ ...report, entries }, wording, decimalComma), entries: report.entries.length };
    },
    async share() {
      if (format === "html") return sharePdf(name, render());
      const { extension, ...type } = FILE_TYPES[format];
      return shareFile({ name: `${name}.${extension}`, ...type, content: render() });
    },
  };
}
