import { diaryExtentQuery, entryPagesQuery, loggedDaysQuery } from "@allergy-diary/data";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { FIRST_PERIOD, listedDays } from "./period";

/** Keeps what History opens with read, so that it opens in one drawing. */
export function useHistoryAtHand() {
  const [db, today] = [useDatabase(), useToday()];
  const span = listedDays(FIRST_PERIOD, today);
  const unshown = { notifyOnChangeProps: [] };
  useQuery({ ...diaryExtentQuery(db, today), ...unshown });
  useQuery({ ...loggedDaysQuery(db, span), ...unshown });
  useInfiniteQuery({ ...entryPagesQuery(db, span), ...unshown });
}
