import type { Band } from "@allergy-diary/domain";
import { type Camera, mercatorY, wrapped } from "./camera";
import { bandIn, type Cell, type Layer, valueIn } from "./layers";

/** A hairline of the page between cells, so that each reads as something to tap. */
const GAP = 0.375;

/** Outlines cells of one size. Those in a row share their top and bottom, and those in a column their sides. */
export function cellOutliner(camera: Camera, size: number) {
  function edgesBy(position: (degrees: number, offset: number) => number) {
    const known = new Map<number, [string, string]>();
    const pixel = (degrees: number, offset: number) => Math.round(position(degrees, offset) * camera.zoom);
    return (degrees: number) => {
      const edges = known.get(degrees) ?? [`${pixel(degrees, -size / 2)}`, `${pixel(degrees, size / 2) - GAP}`];
      known.set(degrees, edges);
      return edges;
    };
  }
  const columnAt = edgesBy((lon, offset) => wrapped(lon - camera.x) + offset);
  const rowAt = edgesBy((lat, offset) => mercatorY(lat - offset) - camera.y);
  return ({ lat, lon }: Cell) => {
    const [[left, right], [top, bottom]] = [columnAt(lon), rowAt(lat)];
    return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  };
}

/** One path for each band: four shapes draw far faster than 2,500. A cell without a value is in none. */
export function bandPaths(camera: Camera, cells: readonly Cell[], layer: Layer) {
  const paths: Record<Band, string> = { low: "", moderate: "", high: "", veryHigh: "" };
  const outline = cellOutliner(camera, cells[0]?.size ?? 0);
  for (const cell of cells) {
    const value = valueIn(layer, cell);
    if (value !== null) paths[bandIn(layer, value)] += outline(cell);
  }
  return paths;
}
