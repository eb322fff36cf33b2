export { type Analysed, analyseScope, daysNeeded, type Scope, tagsInScope } from "./analysed";
export { csvRows, writesDecimalComma } from "./csv";
export { renderReport, REPORT_FORMATS, type ReportFormat } from "./formats";
export { renderPages } from "./html/document";
export { PAGE_WIDTH } from "./html/styles";
export { buildReport, type Report, reportOf } from "./model";
export { countMisdated, type Period, recentPeriod } from "./period";
export { fileNameOf, type Wording } from "./wording";
