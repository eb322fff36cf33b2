import { readHoldings } from "@allergy-diary/data/backup";
import { LANGUAGES, localDay, SEVERITIES, type Severity } from "@allergy-diary/domain";
import { BackupError, isBackupFile, type OnProgress, partOf } from "@allergy-diary/domain/backup";
import {
  type Columns,
  type Imported,
  ImportError,
  importRows,
  mappedReading,
  ownExport,
  readTable,
  suggestColumns,
  type Survey,
  surveyColumns,
  type Table,
  valueKey,
} from "@allergy-diary/domain/importing";
import type { DateOrder } from "@allergy-diary/domain/spellings";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDatabase } from "~/hooks/use-database";
import { useLanguage } from "~/hooks/use-formats";
import { useTask } from "~/hooks/use-task";
import { handOverFile, useHandedFile } from "~/lib/handed-file";
import { inSlices } from "~/lib/in-slices";
import { pickFile } from "~/lib/pick-file";
import { loadWording } from "./load-wording";

/** What the person has said of the dates and the values. A value that is null is left out, and an absent one is open. */
export interface Answers {
  order: DateOrder | null;
  values: ReadonlyMap<string, Severity | null | undefined>;
}

export interface Draft {
  step: "columns" | "meanings" | "preview";
  table: Table;
  /** Set for the app's own export, which needs no mapping. */
  own: ReturnType<typeof ownExport>;
  columns: Columns;
  /** Kept while the date and severity columns stay the same. */
  surveyed?: { date: number; severity: number; survey: Survey; answers: Answers };
  imported?: Imported;
}

/** Suggests the app's own words too, and lists them in their order. `words` names each severity. */
function withWords(survey: Survey, words: string[]): Survey {
  const named = survey.values.flatMap(({ key }) => {
    const severity = SEVERITIES.find((step) => valueKey(words[step] ?? "") === key);
    return severity === undefined ? [] : [[key, severity] as const];
  });
  const suggested = new Map([...survey.suggested, ...named]);
  const rank = ({ key }: { key: string }) => suggested.get(key) ?? SEVERITIES.length;
  return { ...survey, suggested, values: [...survey.values].sort((a, b) => rank(a) - rank(b)) };
}

function causeOf(error: unknown) {
  if (error instanceof ImportError) return error;
  return { reason: error instanceof BackupError ? "tooLarge" : "unreadable", row: 0 } as const;
}

/** From choosing a file to having its entries. Nothing is written here. */
export function useImport() {
  const { t } = useTranslation();
  const db = useDatabase();
  const language = useLanguage();
  const [draft, setDraft] = useState<Draft | null>(null);
  const { running, failed, share, run } = useTask<"choose" | "read">();

  async function withSurvey(from: Draft, date: number, severity: number, onProgress: OnProgress): Promise<Draft> {
    if (from.surveyed?.date === date && from.surveyed.severity === severity) return { ...from, step: "meanings" };
    const words = SEVERITIES.map((step) => t(`severity.${step}`));
    const survey = withWords(await inSlices(surveyColumns(from.table, date, severity, onProgress)), words);
    const answers = { order: survey.order, values: survey.suggested };
    return { ...from, step: "meanings", surveyed: { date, severity, survey, answers } };
  }

  async function withEntries(from: Draft, onProgress: OnProgress): Promise<Draft> {
    const { table, own, columns, surveyed } = from;
    if (!surveyed?.answers.order) return from;
    const { order, values } = surveyed.answers;
    const { date, severity } = surveyed;
    const scale = new Map(
      [...values].flatMap(([key, step]) => (typeof step === "number" ? [[key, step] as const] : [])),
    );
    const wording = (await loadWording()).reportWording(language);
    const reading = own
      ? { ...own, order }
      : mappedReading(table, { ...columns, date, severity, order, scale }, wording);
    const here = await readHoldings(db, partOf(onProgress, 0, 0.3));
    const imported = await inSlices(importRows(table, reading, here, localDay(new Date()), partOf(onProgress, 0.3, 1)));
    return { ...from, step: "preview", imported };
  }

  async function open(bytes: Uint8Array, onProgress: OnProgress) {
    if (isBackupFile(bytes)) return handOverFile("/restore", bytes);
    const table = await inSlices(readTable(bytes, partOf(onProgress, 0, 0.3)));
    const { reportWording } = await loadWording();
    const own = ownExport(
      table,
      LANGUAGES.map((language) => reportWording(language)),
    );
    const opened: Draft = { step: "columns", table, own, columns: suggestColumns(table) };
    if (!own) return setDraft(opened);
    const surveyed = await withSurvey(opened, own.date, own.severity, partOf(onProgress, 0.3, 0.4));
    setDraft(await withEntries(surveyed, partOf(onProgress, 0.4, 1)));
  }
  useHandedFile((bytes) => run("read", (onProgress) => open(bytes, onProgress)));

  async function choose() {
    let picked: Uint8Array | null | undefined;
    await run("choose", async () => (picked = await pickFile()));
    const bytes = picked;
    if (bytes) await run("read", (onProgress) => open(bytes, onProgress));
  }

  /** From the columns to their meanings, and from those to the preview. */
  function next(from: Draft) {
    const { date, severity } = from.columns;
    void run("read", async (onProgress) => {
      if (from.step === "meanings") setDraft(await withEntries(from, onProgress));
      else if (date !== null && severity !== null) setDraft(await withSurvey(from, date, severity, onProgress));
    });
  }

  function back({ step, own, ...rest }: Draft) {
    setDraft(own || step === "columns" ? null : { ...rest, own, step: step === "preview" ? "meanings" : "columns" });
  }

  return { draft, setDraft, running, share, failure: failed && causeOf(failed.error), choose, next, back };
}

export type ImportState = ReturnType<typeof useImport>;
