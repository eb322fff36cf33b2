import type { Point } from "@allergy-diary/domain";
import type { Box } from "../http";

const MOST_CELLS = 2500;
/** In tenths of a degree. Each divides the world's width, and the last fits all of it. */
const SIDES = [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50, 60];
const [POLE, HALF_WORLD] = [900, 1800];

/** The multiples of `side` whose cells reach into a span of degrees. */
function centresIn(from: number, to: number, side: number) {
  const first = Math.round((from * 10) / side);
  const count = Math.min(Math.round((to * 10) / side) - first + 1, (2 * HALF_WORLD) / side);
  return Array.from({ length: count }, (_, step) => (first + step) * side);
}

/** The finest grid that covers the box in at most 2,500 cells. It is fixed to the world, so panning shifts no cell. */
export function gridOver({ west, south, east, north }: Box) {
  const fits = (side: number) =>
    centresIn(west, east, side).length * centresIn(south, north, side).length <= MOST_CELLS;
  const side = SIDES.find(fits) as number;
  const columns = centresIn(west, east, side).map((lon) => ((lon + 3 * HALF_WORLD) % (2 * HALF_WORLD)) - HALF_WORLD);
  const rows = centresIn(south, north, side).filter((lat) => Math.abs(lat) <= POLE);
  const centres: Point[] = rows.flatMap((lat) => columns.map((lon) => ({ lat: lat / 10, lon: lon / 10 })));
  return { size: side / 10, centres };
}

export function middleOf({ west, south, east, north }: Box): Point {
  const lon = (west + east) / 2;
  return { lat: (south + north) / 2, lon: lon > 180 ? lon - 360 : lon };
}
