import { dayOf, isOneOf, LANGUAGES } from "@allergy-diary/domain";
import { analyse } from "@allergy-diary/domain/analysis";
import { buildReport, recentPeriod, renderReport, REPORT_FORMATS } from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { parseArgs } from "node:util";
import { readBackupFile } from "./backup-file";

function choice<Option extends string>(name: string, options: readonly Option[], given = ""): Option {
  const value = given.toLowerCase();
  if (isOneOf(options, value)) return value;
  throw new Error(`--${name} must be one of ${options.join(", ")}${given && `, not "${given}"`}.`);
}

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { format: { type: "string" }, language: { type: "string" }, "no-notes": { type: "boolean" } },
  });
  const format = choice("format", REPORT_FORMATS, values.format);
  const [path, ...others] = positionals;
  if (!path || others.length > 0) throw new Error("Name one backup file to export.");

  const diary = await readBackupFile(path);
  const language = choice("language", LANGUAGES, values.language ?? diary.profile.language);
  const today = dayOf(diary.exportedAt);
  const report = buildReport(diary, {
    period: recentPeriod(diary.entries, today, null),
    today,
    withNotes: !values["no-notes"],
    analysis: analyse(diary, today),
  });
  if (!report) throw new Error(`${path} has no entries, so there is nothing to export.`);

  // A reader that stops early, such as `head`, is no error.
  process.stdout.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "EPIPE") throw error;
  });
  process.stdout.write(renderReport(report, format, reportWording(language), language !== "en"));
}
