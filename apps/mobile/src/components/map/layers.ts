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
  const highest = POLLEN_TYPES.reduce((most, type) => Math.max(most, cell.pollen[type] ?? -1), -1);
  return highest < 0 ? null : highest;
}

export const bandIn = (layer: Layer, value: number) => (layer === "aqi" ? aqiBand(value) : bandOf(value));

export const digitsIn = (layer: Layer) => (layer === "aqi" ? 0 : 1);

const GROUPS = { pollen: "pollen", dustMite: "weather", aqi: "air" } as const;

export const sourceIn = (layer: Layer, cell: Cell) => cell.source[GROUPS[layer]];

const FINEST_DEGREES = 0.1;

/** Whether a cell's values in a layer are the highest of finer ones. An estimate is that of its centre. */
export const isHighestIn = (layer: Layer, cell: Cell) =>
  cell.size > FINEST_DEGREES && valueIn(layer, cell) !== null && sourceIn(layer, cell) !== "estimate";

/** The sources behind a layer's colours, best first. */
export const sourcesIn = (layer: Layer, cells: readonly Cell[]) =>
  SOURCES.filter((source) =>
    cells.some((cell) => sourceIn(layer, cell) === source && valueIn(layer, cell) !== null),
  ).reverse();

/** Far more than a projection's rounding, and far less than a pixel. */
const NUDGE = 1e-6;

/** Home often lies on an edge. That belongs to the cell north or east of it, which is where the backend counts it. */
export function cellUnder({ lat, lon }: Point, cells: readonly Cell[]) {
  const isWithin = (offset: number, size: number) => Math.abs(offset + NUDGE) < size / 2;
  return cells.find((cell) => isWithin(lat - cell.lat, cell.size) && isWithin(wrapped(lon - cell.lon), cell.size));
}
