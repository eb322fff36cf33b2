import { readFileSync } from "node:fs";
import { reportWording } from "../../../locales/src/report";
import { LANGUAGES } from "../../src";
import { runThrough } from "../../src/analysis";
import { importRows, mappedReading, ownExport, readTable, suggestColumns, surveyColumns } from "../../src/importing";

export const WORDINGS = LANGUAGES.map((language) => reportWording(language));
export const EMPTY = { entries: [], tags: [], medicines: [], remedies: [] };

/** Made-up diaries in the layouts that people bring. */
export const caseFile = (name) => readFileSync(new URL(`cases/${name}.csv`, import.meta.url));

export function open(file) {
  const table = runThrough(readTable(Buffer.from(file)));
  const own = ownExport(table, WORDINGS);
  const columns = own ?? suggestColumns(table);
  return { table, own, columns, survey: runThrough(surveyColumns(table, columns.date, columns.severity)) };
}

/** Imports a file as it is suggested, but for `choices`. */
export function importFile(file, { here = EMPTY, ...choices } = {}) {
  const { table, own, columns, survey } = open(file);
  const mapping = { ...columns, order: survey.order, scale: survey.suggested, ...choices };
  const reading = own ? mapping : mappedReading(table, mapping, WORDINGS[0]);
  return runThrough(importRows(table, reading, here, "2026-06-30"));
}
