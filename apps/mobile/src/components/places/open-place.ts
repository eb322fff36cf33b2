import type { Place } from "@allergy-diary/domain/places";
import { queryOptions, skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

/** Held in memory, which Delete all clears. In the address it would stay in the browser's history. */
const OPENED = queryOptions<Place>({ queryKey: ["openedPlace"], queryFn: skipToken });

export function useOpenPlace() {
  const client = useQueryClient();
  return (place: Place) => {
    client.setQueryData(OPENED.queryKey, place);
    router.navigate("/place");
  };
}

/** Undefined after a reload, or for a link. */
export const useOpenedPlace = () => useQuery(OPENED).data;
