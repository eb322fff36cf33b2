import { medicinesQuery } from "@allergy-diary/data";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useDatabase } from "./use-database";

/** Every medicine by id, removed ones too, and those that the person has now. */
export function useMedicines() {
  const query = useQuery(medicinesQuery(useDatabase()));
  const { data } = query;
  const lists = useMemo(
    () => ({
      byId: new Map(data?.map((medicine) => [medicine.id, medicine])),
      current: data?.filter(({ removed }) => !removed) ?? [],
    }),
    [data],
  );
  return { query, ...lists };
}
