import { useQuery } from "@tanstack/react-query";

export type Basemap = typeof import("./basemap");

/** The outlines and towns are most of a megabyte, which a browser downloads only when the map opens. */
export const useBasemap = () =>
  useQuery({
    queryKey: ["basemap"],
    queryFn: () => import("./basemap"),
    staleTime: Infinity,
    structuralSharing: false,
  });
