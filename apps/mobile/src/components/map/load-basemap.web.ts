/** The outlines and towns are most of a megabyte, which a browser downloads only when the map opens. */
export const loadBasemap = () => import("./basemap");
