import { keepPreviousData, queryOptions } from "@tanstack/react-query";
import { type ApiClient, type Box, snapBox } from "../api";

const MINUTE = 60_000;
/** Midnight falls on a quarter of an hour wherever the map is looking. */
const QUARTER_HOUR = 15 * MINUTE;

/** Today's cells. They are large and short-lived, and say where the person looked, so they are never persisted. */
export const cellsQuery = (api: ApiClient, box: Box, now: Date) =>
  queryOptions({
    queryKey: ["cells", snapBox(box), Math.floor(+now / QUARTER_HOUR)],
    queryFn: ({ signal }) => api.cells(box, undefined, signal),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: MINUTE,
    gcTime: MINUTE,
    // Asked for once more after the turn, since the backend's clock may be some seconds behind the phone's.
    refetchInterval: ({ state }) => state.dataUpdatedAt % QUARTER_HOUR < MINUTE && MINUTE,
  });
