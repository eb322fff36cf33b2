// Reached only through `loadDocuments`, so that the app starts without the report's code.
import type { Language, UnitSystem } from "@allergy-diary/domain";
import {
  csvRows,
  fileNameOf,
  PAGE_WIDTH,
  renderPages,
  renderReport,
  type Report,
  type ReportFormat,
  writesDecimalComma,
} from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { getLocales } from "expo-localization";
import { shareFile } from "~/lib/files";
import { localeOf } from "~/lib/i18n";
import { sharePdf } from "~/lib/print";

export { analyseScope, buildReport, countMisdated, daysNeeded, tagsInScope } from "@allergy-diary/domain/report";

export type Preview =
  | { format: "html"; html: string; width: number; pages: number }
  | { format: "text"; text: string }
  | { format: "csv"; rows: string[][]; entries: number };

export interface ExportDocument {
  /** The first page or rows, or all of it. */
  preview(question: string, whole: boolean): Preview;
  share(question: string): Promise<void>;
}

const FIRST_ROWS = 6;

const FILE_TYPES = {
  text: { extension: "txt", mimeType: "text/plain", uti: "public.plain-text" },
  csv: { extension: "csv", mimeType: "text/csv", uti: "public.comma-separated-values-text" },
};

interface Style {
  format: ReportFormat;
  language: Language;
  appLanguage: Language;
  units: UnitSystem;
}

export function documentOf(report: Report, { format, language, appLanguage, units }: Style): ExportDocument {
  const wording = reportWording(language, localeOf(language), units);
  // A report in another language is for someone whose spreadsheet is set to that language.
  const decimalComma =
    language === appLanguage ? getLocales()[0]?.decimalSeparator === "," : writesDecimalComma(language);
  const name = fileNameOf(wording, report.period);
  const render = (question: string) => renderReport({ ...report, question }, format, wording, decimalComma);

  return {
    preview(question, whole) {
      if (format === "text") return { format, text: render(question) };
      if (format === "html")
        return { format, width: PAGE_WIDTH, ...renderPages({ ...report, question }, wording, whole ? Infinity : 1) };
      const entries = whole ? report.entries : report.entries.slice(0, FIRST_ROWS);
      return { format, rows: csvRows({ ...report, entries }, wording, decimalComma), entries: report.entries.length };
    },
    async share(question) {
      if (format === "html") return sharePdf(name, render(question));
      const { extension, ...type } = FILE_TYPES[format];
      return shareFile({ name: `${name}.${extension}`, ...type, content: render(question) });
    },
  };
}
