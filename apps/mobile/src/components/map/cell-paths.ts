import type { Band } from "@allergy-diary/domain";
import { type Camera, mercatorY, wrapped } from "./camera";
import { bandIn, type Cell, type Layer, valueIn } from "./layers";

/** A hairline of the page between cells, so that each reads as something to tap. */
const GAP = 0.375;

export function cellPath(camera: Camera, { lat, lon, size }: Cell) {
  const left = Math.round((wrapped(lon - camera.x) - size / 2) * camera.zoom);
  const right = Math.round((wrapped(lon - camera.x) + size / 2) * camera.zoom);
  const top = Math.round((mercatorY(lat + size / 2) - camera.y) * camera.zoom);
  const bottom = Math.round((mercatorY(lat - size / 2) - camera.y) * camera.zoom);
  return `M${left} ${top}H${right - GAP}V${bottom - GAP}H${left}Z`;
}

/** One path for each band: four shapes draw far faster than 2,500. A cell without a value is in none. */
export function bandPaths(camera: Camera, cells: readonly Cell[], layer: Layer) {
  const paths: Record<Band, string> = { low: "", moderate: "", high: "", veryHigh: "" };
  for (const cell of cells) {
    const value = valueIn(layer, cell);
    if (value !== null) paths[bandIn(layer, value)] += cellPath(camera, cell);
  }
  return paths;
}
