import { dayOf, isOneOf, isTimestamp, LANGUAGES } from "@allergy-diary/domain";
import { runThrough } from "@allergy-diary/domain/analysis";
import {
  countMisdated,
  mentionsOf,
  renderReport,
  REPORT_FORMATS,
  reportOf,
  wholePeriod,
  writesDecimalComma,
} from "@allergy-diary/domain/report";
import { reportWording } from "@allergy-diary/locales/report";
import { parseArgs } from "node:util";
import { readBackupFile } from "./backup-file";

function choice<Option extends string>(name: string, options: readonly Option[], given = ""): Option {
  const value = given.toLowerCase();
  if (isOneOf(options, value)) return value;
  throw new Error(`--${name} must be one of ${options.join(", ")}${given && `, not "${given}"`}.`);
}

function dayOption(name: string, given: string | undefined) {
  if (given === undefined || isTimestamp(`${given}T00:00:00Z`)) return given;
  throw new Error(`--${name} must be a day such as 2026-04-01, not "${given}".`);
}

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      format: { type: "string" },
      language: { type: "string" },
      "no-notes": { type: "boolean" },
      from: { type: "string" },
      to: { type: "string" },
      "whole-diary": { type: "boolean" },
    },
  });
  const format = choice("format", REPORT_FORMATS, values.format);
  const [from, to] = [dayOption("from", values.from), dayOption("to", values.to)];
  if (from && to && from > to) throw new Error(`--from ${from} is after --to ${to}.`);
  const [path, ...others] = positionals;
  if (!path || others.length > 0) throw new Error("Name one backup file to export.");

  const diary = await readBackupFile(path);
  const language = choice("language", LANGUAGES, values.language ?? diary.profile.language);
  const today = dayOf(diary.exportedAt);
  const whole = wholePeriod(diary.entries, today);
  const days = from || to ? { from: from ?? whole.from, to: to ?? whole.to } : "all";
  const report = reportOf(diary, { days, today, wholeDiary: values["whole-diary"] }, !values["no-notes"]);
  if (!report)
    throw new Error(`${path} has no entries${days === "all" ? "" : " on those days"}, so there is nothing to export.`);
  const misdated = from ? 0 : countMisdated(diary.entries, today);
  if (misdated > 0) console.error(`Entries left out because their date looks wrong: ${misdated}.`);

  // A reader that stops early, such as `head`, is no error.
  process.stdout.on("error", (error: NodeJS.ErrnoException) => {
    if (error.code !== "EPIPE") throw error;
  });
  const wording = reportWording(language, undefined, diary.profile.units ?? "metric");
  for (const { tag } of runThrough(mentionsOf(report, format, [wording, reportWording(diary.profile.language)])))
    console.error(`The tag "${tag}" is left out, but a note or a treatment still names it.`);
  process.stdout.write(renderReport(report, format, wording, writesDecimalComma(language)));
}
