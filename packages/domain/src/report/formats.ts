import { renderCsv } from "./csv";
import { renderPages } from "./html/document";
import type { Report } from "./model";
import { renderText } from "./text";
import type { Wording } from "./wording";

export const REPORT_FORMATS = ["html", "text", "csv"] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

const renderHtml = (report: Report, wording: Wording) => renderPages(report, wording).html;

const RENDERERS = { html: renderHtml, text: renderText, csv: renderCsv };

export const renderReport = (report: Report, format: ReportFormat, wording: Wording, decimalComma: boolean) =>
  RENDERERS[format](report, wording, decimalComma);
