// Reached only through `loadDocuments`, so that the app starts without the report's code.
import type { Language, UnitSystem } from "@allergy-diary/domain";
import type { Steps } from "@allergy-diary/domain/analysis";
import {
  csvRows,
  fileNameOf,
  type Mention,
  mentionsOf,
  type OnProgress,
  PAGE_WIDTH,
  pagesInSteps,
  renderInSteps,
  type Report,
  type ReportFormat,
  writesDecimalComma,
} from "@allergy-diary/domain/report";
import type { reportWording as ReportWording } from "@allergy-diary/locales/report";
import { getLocales } from "expo-localization";
import { shareFile } from "~/lib/files";
import { localeOf } from "~/lib/i18n";
import { sharePdf } from "~/lib/print";

export { analyseScope, buildReport, countMisdated, daysToRead, usesWholeDiary } from "@allergy-diary/domain/report";

export type Preview =
  | { format: "html"; html: string; width: number; pages: number }
  | { format: "text"; text: string }
  | { format: "csv"; rows: string[][]; entries: number };

export interface ExportDocument {
  /** The first page or rows, or all of it. */
  preview(question: string, whole: boolean, onProgress: OnProgress): Steps<Preview>;
  mentions(question: string): Steps<Mention[]>;
  write(question: string, onProgress: OnProgress): Steps<string>;
  /** Hands what `write` gave to the share sheet. */
  share(content: string): Promise<void>;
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
  /** Loaded apart: a module that two late chunks share would be moved into the one that the app starts with. */
  reportWording: typeof ReportWording;
}

export function documentOf(
  report: Report,
  { format, language, appLanguage, units, reportWording }: Style,
): ExportDocument {
  const wording = reportWording(language, localeOf(language), units);
  // Commas open as one column in a spreadsheet that reads decimal commas: the phone's own, or a reader's in their language.
  const decimalComma =
    getLocales()[0]?.decimalSeparator === "," || (language !== appLanguage && writesDecimalComma(language));
  const style = { wording, decimalComma };
  const name = fileNameOf(wording, report.period);

  return {
    *preview(question, whole, onProgress) {
      const asked = { ...report, question };
      if (format === "text") return { format, text: yield* renderInSteps(asked, format, style) };
      if (format === "html")
        return {
          format,
          width: PAGE_WIDTH,
          ...(yield* pagesInSteps(asked, wording, whole ? Infinity : 1, onProgress)),
        };
      const entries = whole ? report.entries : report.entries.slice(0, FIRST_ROWS);
      return {
        format,
        rows: yield* csvRows({ ...report, entries }, style, onProgress),
        entries: report.entries.length,
      };
    },
    *mentions(question) {
      if (report.leftOutTags.length === 0) return [];
      return yield* mentionsOf({ ...report, question }, format, [reportWording(appLanguage), wording]);
    },
    write: (question, onProgress) => renderInSteps({ ...report, question }, format, style, onProgress),
    async share(content) {
      if (format === "html") return sharePdf(name, content);
      const { extension, ...type } = FILE_TYPES[format];
      return shareFile({ name: `${name}.${extension}`, ...type, content });
    },
  };
}
