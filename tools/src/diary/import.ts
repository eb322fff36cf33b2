import { isOneOf, LANGUAGES, localDay, localTimestamp, type Severity } from "@allergy-diary/domain";
import { runThrough } from "@allergy-diary/domain/analysis";
import { BACKUP_HEADER, backupSchema, writeBackup } from "@allergy-diary/domain/backup";
import {
  checkImportSize,
  COLUMN_ROLES,
  importRows,
  mappedReading,
  ownExport,
  type Reading,
  readTable,
  type RowFault,
  severityIn,
  suggestColumns,
  type Survey,
  surveyColumns,
  type Table,
  valueKey,
  withColumn,
} from "@allergy-diary/domain/importing";
import { DATE_ORDERS, fold } from "@allergy-diary/domain/spellings";
import { reportWording } from "@allergy-diary/locales/report";
import { readFile, stat } from "node:fs/promises";
import { parseArgs } from "node:util";

const text = { type: "string" } as const;
const OPTIONS = { date: text, time: text, severity: text, values: text, tags: text, note: text, "date-order": text };
type Options = Partial<Record<keyof typeof OPTIONS, string>>;

const FAULTS: Record<RowFault, string> = {
  date: "its date is not a real one",
  time: "its time cannot be read",
  noYear: "its date has no year",
  future: "its date lies in the future",
  different: "the diary has another severity for it",
  noSeverity: "it has no severity",
  severity: "its severity stands for none of 0 to 5",
  details: "a symptom or an answer cannot be read",
  cells: "it has more cells than the header",
};

const listed = (texts: string[]) => texts.map((item) => JSON.stringify(item)).join(", ");

/** By its heading, or by its number from 1. */
function columnNamed({ headings }: Table, role: string, name: string) {
  const exact = headings.flatMap((heading, at) => (heading === name ? at : []));
  const found = exact.length > 0 ? exact : headings.flatMap((heading, at) => (fold(heading) === fold(name) ? at : []));
  const [column = Number(name) - 1, other] = found;
  if (other !== undefined) throw new Error(`Several columns are called "${name}". Give --${role} the number of one.`);
  if (headings[column] === undefined) throw new Error(`No column is called "${name}". There are ${listed(headings)}.`);
  return column;
}

function orderOf({ order, doubt }: Survey, given: string | undefined) {
  if (isOneOf(DATE_ORDERS, given)) return given;
  if (given !== undefined) throw new Error(`--date-order must be one of ${DATE_ORDERS.join(", ")}, not "${given}".`);
  if (order) return order;
  const ways = doubt.readings.map(({ order, day }) => `--date-order ${order}${day ? ` (${day})` : ""}`);
  throw new Error(`Dates such as "${doubt.example}" can be read in more than one way. Add ${ways.join(" or ")}.`);
}

function scaleOf({ values, isPlain, suggested }: Survey, given = "") {
  const pairs = [...given.matchAll(/\s*(.+?)\s*=\s*([^,=]*?)\s*(?:,|$)/gy)];
  if (pairs.map(([pair]) => pair).join("") !== given) throw new Error('Write --values as "good=0,awful=5".');
  const scale = new Map<string, Severity>(isPlain ? suggested : []);
  const named = new Set<string>();
  for (const [, word = "", number = ""] of pairs) {
    const severity = severityIn(number);
    if (severity !== undefined) scale.set(valueKey(word), severity);
    else if (number === "skip") scale.delete(valueKey(word));
    else throw new Error(`--values: "${word}" must stand for one of 0 to 5, or skip, not "${number}".`);
    named.add(valueKey(word));
  }
  const open = values.filter(({ key }) => !named.has(key));
  if (isPlain || open.length === 0) return scale;
  const example = values.map(({ key }) => `${key}=${scale.get(key) ?? suggested.get(key) ?? "?"}`).join(",");
  throw new Error(
    `The severity is not on a scale of 0 to 5. Say which each of ${listed(open.map(({ text }) => text))} stands for, ` +
      `or skip, as in --values ${JSON.stringify(example)}.`,
  );
}

function readingOf(table: Table, options: Options): Reading {
  const isMapped = [...COLUMN_ROLES, "values" as const].some((name) => options[name] !== undefined);
  const wordings = LANGUAGES.map((language) => reportWording(language));
  const own = isMapped ? null : ownExport(table, wordings);
  const survey = (date: number, severity: number) => runThrough(surveyColumns(table, date, severity));
  if (own) return { ...own, order: orderOf(survey(own.date, own.severity), options["date-order"]) };

  let columns = suggestColumns(table);
  for (const role of COLUMN_ROLES) {
    const name = options[role];
    if (name !== undefined) columns = withColumn(columns, role, columnNamed(table, role, name));
  }
  const { date, severity } = columns;
  if (date === null || severity === null) {
    const role = date === null ? "date" : "severity";
    throw new Error(`Say which column is the ${role}, with --${role} COLUMN. There are ${listed(table.headings)}.`);
  }
  const found = survey(date, severity);
  const [order, scale] = [orderOf(found, options["date-order"]), scaleOf(found, options.values)];
  return mappedReading(table, { ...columns, date, severity, order, scale }, reportWording("en"));
}

async function importFile(path: string, options: Options) {
  checkImportSize((await stat(path)).size);
  const table = runThrough(readTable(await readFile(path)));
  const reading = readingOf(table, options);
  const now = new Date();
  const empty = { entries: [], tags: [], medicines: [], remedies: [] };
  const { lists, leftOut, shortened } = runThrough(importRows(table, reading, empty, localDay(now)));
  for (const { row, text, fault } of leftOut)
    console.error(`Row ${row} (${listed([text])}) is left out: ${FAULTS[fault]}.`);
  for (const row of shortened) console.error(`Row ${row}: its note is cut to 280 characters.`);
  if (lists.entries.length === 0) throw new Error("No row gives an entry.");

  const exportedAt = localTimestamp(now);
  const profile = {
    ...{ id: "imported", sensitivities: [], language: reading.wording.language },
    ...{ notifyBrief: false, notifyInsights: false },
    // The past's conditions are asked for from this day, so it must not be the diary's first.
    disclaimerAcceptedAt: exportedAt,
  };
  return writeBackup(backupSchema.parse({ ...BACKUP_HEADER, exportedAt, profile, ...lists }), null);
}

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: OPTIONS });
  const [path, ...others] = positionals;
  if (!path || others.length > 0) throw new Error("Name one CSV file to import.");
  console.log(
    await importFile(path, values).catch((cause: Error) => {
      throw new Error(`${path}: ${cause.message}`, { cause });
    }),
  );
}
