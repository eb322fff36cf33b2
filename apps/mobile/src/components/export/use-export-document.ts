import { localRead, type Sql } from "@allergy-diary/data";
import { runInSlices } from "@allergy-diary/data/insights";
import { reportedDiaryQuery, reportQuery } from "@allergy-diary/data/report";
import type { Scope } from "@allergy-diary/domain/report";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { useLanguage, useUnits } from "~/hooks/use-formats";
import { noteTouch } from "~/lib/touches";
import { type ExportChoices, hasSummary } from "./choices";
import { loadDocuments } from "./load-documents";

const codeQuery = { ...localRead([]), queryKey: ["exportCode"], queryFn: loadDocuments };

/** The tap is not answered until the preview shows, so the job that reads and analyses the same diary waits. */
const aheadOfJobs = (db: Sql): Sql => ({
  write: db.write,
  all(statement, params) {
    noteTouch();
    return db.all(statement, params);
  },
});

function useScope(choices: ExportChoices): Scope {
  const today = useToday();
  const days = choices.period === "dates" ? choices.dates : choices.period;
  const wholeDiaryFindings = choices.wholeDiaryFindings && hasSummary(choices);
  return useMemo(() => ({ days, today, wholeDiaryFindings }), [days, today, wholeDiaryFindings]);
}

/** `document` is undefined until it is `ready` and `reads` have answered, and null when the period has no entry. */
export function useExportDocument(choices: ExportChoices, ready: boolean) {
  const { withNotes, leftOutTags, format, language, pageOneOnly } = choices;
  const [db, client, units, appLanguage] = [aheadOfJobs(useDatabase()), useQueryClient(), useUnits(), useLanguage()];
  const scope = useScope(choices);
  const codeRead = useQuery(codeQuery);
  const code = codeRead.data;

  const diaryQuery = reportedDiaryQuery(db, code?.daysNeeded(scope) ?? null, scope.today);
  // Observed here, so that leaving out a tag does not read the diary again.
  const stored = useQuery({ ...diaryQuery, enabled: Boolean(code) }).data;
  const analysedRead = useQuery({
    ...reportQuery(db, ["analysed", scope, leftOutTags], async (sql) => {
      const [{ analyseScope }, { diary, ofInsights }] = [await loadDocuments(), await client.fetchQuery(diaryQuery)];
      return { diary, analysed: await runInSlices(sql, analyseScope(diary, { ...scope, leftOutTags }, ofInsights)) };
    }),
    enabled: ready && Boolean(code),
  });
  const { data } = analysedRead;

  const tags = useMemo(() => (code && stored ? code.tagsInScope(stored.diary, scope) : []), [code, stored, scope]);
  const misdated = useMemo(
    () => (code && stored && scope.days === "all" ? code.countMisdated(stored.diary.entries, scope.today) : 0),
    [code, stored, scope],
  );
  const report = useMemo(
    () => data && code?.buildReport(data.diary, data.analysed, withNotes),
    [code, data, withNotes],
  );
  const document = useMemo(
    () => report && code?.documentOf({ ...report, pageOneOnly }, { format, language, appLanguage, units }),
    [code, report, pageOneOnly, format, language, appLanguage, units],
  );
  return { document, tags, misdated, reads: code ? [analysedRead] : [codeRead] };
}
