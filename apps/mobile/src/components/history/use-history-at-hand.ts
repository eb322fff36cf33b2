import { diaryExtentQuery, entryPagesQuery, loggedDaysQuery } from "@allergy-diary/data";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useToday } from "~/hooks/use-clock";
import { useDatabase } from "~/hooks/use-database";
import { FIRST_PERIOD, listedDays } from "./period";

/** By then the tap that wrote has been answered. */
const AFTER_WRITE_MS = 150;

/**
 * Reads what History opens with beforehand, so that it opens in one drawing. Nothing observes it meanwhile, so a change
 * drops it at once, and History never opens on entries from before.
 */
export function useHistoryAtHand() {
  const [db, client, today] = [useDatabase(), useQueryClient(), useToday()];
  useEffect(() => {
    const span = listedDays(FIRST_PERIOD, today);
    function read() {
      void client.prefetchQuery(diaryExtentQuery(db, today));
      void client.prefetchQuery(loggedDaysQuery(db, span));
      void client.prefetchInfiniteQuery(entryPagesQuery(db, span));
    }
    let timer = setTimeout(read);
    const stopListening = db.onChange((tables) => {
      if (!tables.has("entries")) return;
      clearTimeout(timer);
      timer = setTimeout(read, AFTER_WRITE_MS);
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [db, client, today]);
}
