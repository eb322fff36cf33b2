export { csvRows } from "./csv";
export { renderReport, REPORT_FORMATS, type ReportFormat } from "./formats";
export { renderPages } from "./html/document";
export { PAGE_WIDTH } from "./html/styles";
export { buildReport, type Findings, type Report, type ReportOptions } from "./model";
export { chosenPeriod, type Period, recentPeriod } from "./period";
export { fileNameOf, type Wording } from "./wording";
