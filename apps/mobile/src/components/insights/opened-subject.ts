import { queryOptions, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

type SheetPath = "/finding" | "/suspect";

/** Held in memory, which Delete all clears. In the address it would name an allergy in the browser's history. */
const subjectOfSheet = (path: SheetPath) =>
  queryOptions<string | null>({ queryKey: ["openedSubject", path], queryFn: skipToken });

/** Opens a subject or a treatment by its key, or the start of a test with a tag's id chosen. */
export function useOpenSubject() {
  const client = useQueryClient();
  return (path: SheetPath, subject: string | null = null) => {
    client.setQueryData(subjectOfSheet(path).queryKey, subject);
    router.navigate(path);
  };
}

/** Null after a reload, or for a link. */
export const useOpenedSubject = (path: SheetPath) => useQuery(subjectOfSheet(path)).data ?? null;
