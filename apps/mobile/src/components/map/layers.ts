import type { Api } from "@allergy-diary/contract";
import { aqiBand, type Band, bandOf, type Point, POLLEN_TYPES, SOURCES } from "@allergy-diary/domain";
import { wrapped } from "./camera";

export type Cell = Api["Cell"];

export const LAYERS = ["pollen", "dustMite", "aqi"] as const;
export type Layer = (typeof LAYERS)[number];

type Ranges = Record<Band, readonly [from: number, to?: number]>;
const INDEX_RANGES: Ranges = { low: [0, 3], moderate: [3.1, 6], high: [6.1, 8], veryHigh: [8.1, 10] };
const AQI_RANGES: Ranges = { low: [0, 50], moderate: [51, 100], high: [101, 150], veryHigh: [151] };

export const rangesOf = (layer: Layer) => (layer === "aqi" ? AQI_RANGES : INDEX_RANGES);

/** The pollen layer shows a cell's highest index. */
export function valueIn(layer: Layer, cell: Cell) {
  if (layer !== "pollen") return layer === "aqi" ? cell.aqi : cell.dustMiteRisk;
  const known = POLLEN_TYPES.flatMap((type) => cell.pollen[type] ?? []);
  return known.length > 0 ? Math.max(...known) : null;
}

export const bandIn = (layer: Layer, value: number) => (layer === "aqi" ? aqiBand(value) : bandOf(value));

export const digitsIn = (layer: Layer) => (layer === "aqi" ? 0 : 1);

const GROUPS = { pollen: "pollen", dustMite: "weather", aqi: "air" } as const;

export const sourceIn = (layer: Layer, cell: Cell) => cell.source[GROUPS[layer]];

const FINEST_DEGREES = 0.1;

/** Whether a cell sums up finer ones that were loaded from files. */
export const isSummary = ({ size, source }: Cell) =>
  size > FINEST_DEGREES && Object.values(source).some((of) => of !== null && of !== "estimate");

/** The sources behind a layer's colours, best first. */
export const sourcesIn = (layer: Layer, cells: readonly Cell[]) =>
  SOURCES.filter((source) =>
    cells.some((cell) => sourceIn(layer, cell) === source && valueIn(layer, cell) !== null),
  ).reverse();

// The slack leaves no crack between neighbours.
export const cellUnder = ({ lat, lon }: Point, cells: readonly Cell[]) =>
  cells.find((cell) => Math.max(Math.abs(cell.lat - lat), Math.abs(wrapped(cell.lon - lon))) <= cell.size / 2 + 1e-9);
