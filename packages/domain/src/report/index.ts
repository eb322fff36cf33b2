export { csvRows, renderCsv } from "./csv";
export { buildReport, type Report, type ReportOptions } from "./model";
export { type Period, recentPeriod } from "./period";
export type { Wording } from "./wording";
