import type { Point } from "@allergy-diary/domain";
import { geoEquirectangular, geoPath } from "d3-geo";
import { createRequire } from "node:module";
import { feature } from "topojson-client";
import { cellAt, CELLS_PER_DEGREE, COLUMNS, EQUATOR_ROW } from "../store/grid";
import { encodeElevation, SEA } from "./terrain";

const ROWS = 2 * EQUATOR_ROW + 1;

/** For each row of cells, the columns at which it crosses a coast. */
function coastCrossings() {
  const world = createRequire(import.meta.url)("world-atlas/land-50m.json");
  const crossings = Array.from({ length: ROWS }, (): number[] => []);
  let [startX, startY, x, y] = [0, 0, 0, 0];
  function lineTo(toX: number, toY: number) {
    for (let row = Math.ceil(Math.min(y, toY)); row < Math.max(y, toY); row++) {
      crossings[row]?.push(x + ((row - y) / (toY - y)) * (toX - x));
    }
    [x, y] = [toX, toY];
  }
  // The projection cuts outlines at the date line, and puts them in units of cells.
  const projection = geoEquirectangular()
    .scale((CELLS_PER_DEGREE * 180) / Math.PI)
    .reflectY(true)
    .translate([COLUMNS / 2, EQUATOR_ROW]);
  geoPath(projection, {
    moveTo: (toX, toY) => void ([startX, startY, x, y] = [toX, toY, toX, toY]),
    lineTo,
    closePath: () => lineTo(startX, startY),
    beginPath() {},
    arc() {},
  })(feature(world, world.objects.land));
  return crossings;
}

function landMask() {
  const land = new Uint8Array(ROWS * COLUMNS);
  coastCrossings().forEach((columns, row) => {
    columns.sort((a, b) => a - b);
    const cellAfter = (crossing: number) => row * COLUMNS + Math.ceil(columns[crossing] ?? 0);
    for (let at = 0; at < columns.length; at += 2) land.fill(1, cellAfter(at), cellAfter(at + 1));
  });
  // The pole lies on the outline's very edge.
  return land.fill(1, 0, COLUMNS);
}

/**
 * One byte for each cell of the world. Land takes the elevation of the nearest town, and reaches one cell out to sea,
 * so that a rounded position on a shore is still on it. `towns` come largest first.
 */
export function buildTerrain(towns: (Point & { elevation: number })[]) {
  const land = landMask();
  const terrain = new Uint8Array(land.length);
  const queue = new Int32Array(land.length);
  let [next, end] = [0, 0];

  function reach(cell: number, height: number) {
    if (terrain[cell] !== SEA) return;
    terrain[cell] = height;
    if (land[cell]) queue[end++] = cell;
  }
  function spread() {
    while (next < end) {
      const cell = queue[next++] ?? 0;
      for (const step of [-1, 1, -COLUMNS, COLUMNS]) reach(cell + step, terrain[cell] ?? SEA);
    }
  }

  for (const town of towns) {
    land[cellAt(town)] = 1;
    reach(cellAt(town), encodeElevation(town.elevation));
  }
  spread();
  // Land without any town counts as lowland.
  land.forEach((isLand, cell) => isLand && reach(cell, encodeElevation(0)));
  spread();
  return terrain;
}
