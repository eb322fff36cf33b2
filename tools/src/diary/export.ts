import { dayOf } from "@allergy-diary/domain";
import { buildReport, recentPeriod, renderCsv } from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { parseArgs } from "node:util";
import { readBackupFile } from "./backup-file";

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { format: { type: "string" }, "no-notes": { type: "boolean" } },
  });
  if (values.format !== "csv" || !positionals[0]) throw new Error("Give --format csv and one backup file.");
  const diary = await readBackupFile(positionals[0]);
  const today = dayOf(diary.exportedAt);
  const period = recentPeriod(diary.entries, today, null);
  const report = buildReport(diary, { period, today, withNotes: !values["no-notes"] });
  if (!report) throw new Error("The diary has no entries, so there is nothing to export.");
  const { language } = diary.profile;
  process.stdout.write(renderCsv(report, reportWording(language), language !== "en"));
}
