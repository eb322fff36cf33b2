import type { Point } from "@allergy-diary/domain";

/** Cells are 0.1° squares centred on the tenths, the same points that the app rounds to. */
export const CELLS_PER_DEGREE = 10;
export const COLUMNS = 360 * CELLS_PER_DEGREE;
export const EQUATOR_ROW = 90 * CELLS_PER_DEGREE;

/** A cell's number from its position in tenths of a degree. Longitudes wrap, so 180° E is 180° W. */
export const cellOf = (latTenths: number, lonTenths: number) =>
  (latTenths + EQUATOR_ROW) * COLUMNS + ((((lonTenths + COLUMNS / 2) % COLUMNS) + COLUMNS) % COLUMNS);

export const cellAt = ({ lat, lon }: Point) =>
  cellOf(Math.round(lat * CELLS_PER_DEGREE), Math.round(lon * CELLS_PER_DEGREE));

export const centreOf = (cell: number): Point => ({
  lat: (Math.floor(cell / COLUMNS) - EQUATOR_ROW) / CELLS_PER_DEGREE,
  lon: ((cell % COLUMNS) - COLUMNS / 2) / CELLS_PER_DEGREE,
});
