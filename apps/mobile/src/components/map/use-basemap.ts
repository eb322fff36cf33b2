import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { loadBasemap } from "./load-basemap";

const BASEMAP = { queryKey: ["basemap"], queryFn: loadBasemap, staleTime: Infinity, structuralSharing: false };
const HEAD_START_MS = 150;

/** The outlines and towns. Reading them would hold up the cells, so it waits for those unless they are slow. */
export function useBasemap(haveCellsCome: boolean) {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    if (haveCellsCome) return;
    const timer = setTimeout(() => setIsLate(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [haveCellsCome]);
  return useQuery({ ...BASEMAP, enabled: haveCellsCome || isLate });
}
