import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useIsOpening } from "~/hooks/use-is-opening";
import { loadBasemap } from "./load-basemap";

const BASEMAP = { queryKey: ["basemap"], queryFn: loadBasemap, staleTime: Infinity, structuralSharing: false };
const HEAD_START_MS = 400;

/** The outlines and towns. Reading them would hold up the cells, so it waits until those are drawn or prove slow. */
export function useBasemap(haveCellsCome: boolean) {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    if (haveCellsCome) return;
    const timer = setTimeout(() => setIsLate(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [haveCellsCome]);
  const areCellsDrawn = !useIsOpening(haveCellsCome);
  return useQuery({ ...BASEMAP, enabled: areCellsDrawn || isLate });
}
