import { keepPreviousData, queryOptions } from "@tanstack/react-query";
import { type ApiClient, type Box, snapBox } from "../api";

const MINUTE = 60_000;

/** Today's cells. They are large and short-lived, and say where the person looked, so they are never persisted. */
export const cellsQuery = (api: ApiClient, box: Box) =>
  queryOptions({
    queryKey: ["cells", snapBox(box)],
    queryFn: ({ signal }) => api.cells(box, undefined, signal),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: MINUTE,
    gcTime: MINUTE,
    refetchInterval: 15 * MINUTE,
  });
