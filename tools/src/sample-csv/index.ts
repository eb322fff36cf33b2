import type { Day, Diary } from "@allergy-diary/domain";
import { renderReport, reportOf } from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";

/** A diary as the app's own CSV, which has the most columns of any that people bring. */
export function csvOf(diary: Diary, today: Day) {
  const report = reportOf(diary, { days: "all", today }, true);
  if (!report) throw new Error("The diary has no entries");
  return Buffer.from(renderReport(report, "csv", reportWording("en"), false));
}
