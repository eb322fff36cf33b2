import { runThrough, type Steps } from "../analysis";
import { type CsvStyle, renderCsv } from "./csv";
import { pagesInSteps } from "./html/document";
import type { Report } from "./model";
import type { OnProgress } from "./progress";
import { renderText } from "./text";
import type { Wording } from "./wording";

export const REPORT_FORMATS = ["html", "text", "csv"] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export function* renderInSteps(
  report: Report,
  format: ReportFormat,
  style: CsvStyle,
  onProgress?: OnProgress,
): Steps<string> {
  if (format === "text") return renderText(report, style.wording);
  if (format === "csv") return yield* renderCsv(report, style, onProgress);
  return (yield* pagesInSteps(report, style.wording, Infinity, onProgress)).html;
}

export const renderReport = (report: Report, format: ReportFormat, wording: Wording, decimalComma: boolean) =>
  runThrough(renderInSteps(report, format, { wording, decimalComma }));
