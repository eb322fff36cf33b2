import { analysisQuery, lastAnalysisQuery } from "@allergy-diary/data/insights";
import { useQuery } from "@tanstack/react-query";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";

/** The current analysis. While a long diary is worked through, the last result stands in; after a failure nothing does. */
export function useAnalysis() {
  const db = useDatabase();
  const query = useQuery(analysisQuery(db, useToday()));
  const last = useQuery({ ...lastAnalysisQuery(db), enabled: query.isPending });
  return { query, analysis: query.isError ? null : (query.data ?? last.data ?? null) };
}
