import { localRead } from "@allergy-diary/data";
import { analysisQuery } from "@allergy-diary/data/insights";
import { reportedDiaryQuery } from "@allergy-diary/data/report";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { daysToRead, type ExportChoices } from "./choices";
import { loadDocuments } from "./load-documents";

const codeQuery = { ...localRead([]), queryKey: ["exportCode"], queryFn: loadDocuments };

/** `document` is undefined until `reads` have answered, and null when the period has no entry. */
export function useExportDocument(choices: ExportChoices) {
  const { period, dates, withNotes, format, language } = choices;
  const db = useDatabase();
  const today = useToday();
  const reads = [
    useQuery(codeQuery),
    useQuery(reportedDiaryQuery(db, daysToRead(choices, today))),
    useQuery(analysisQuery(db, today)),
  ] as const;
  const [{ data: code }, { data: diary }, { data: analysis }] = reads;

  const report = useMemo(
    () => code && analysis && diary && code.reportFor(diary, analysis, today, { period, dates, withNotes }),
    [code, analysis, diary, today, period, dates, withNotes],
  );
  const document = useMemo(
    () => report && code?.documentOf(report, { format, language }),
    [code, report, format, language],
  );
  return { document, reads: [...reads] };
}
