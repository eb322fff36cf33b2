import { POLLEN_TYPES, type PollenType } from "@allergy-diary/domain";
import { sql } from "kysely";
import type { Row } from "./connection";
import { pollenIndex } from "./pollen-index";
import { type Field, FIELDS, MEASURED_BIT, VALUE_SCALE, WEATHER_FIELDS } from "./schema";

export type LoadedSource = "forecast" | "measured";

/** What files gave for one cell and day. A group's source is the weakest among its values, or null if it has none. */
export interface LoadedDay extends Record<Exclude<Field, PollenType>, number | null> {
  pollen: Record<PollenType, number | null>;
  counts: Record<PollenType, number | null>;
  source: Record<"pollen" | "weather" | "air", LoadedSource | null>;
}

/** A value doubled, plus 1 if it was measured: one column to fetch for each field, and one number to compare. */
export const marked = (field: Field) =>
  sql<number>`${sql.ref(field)} * 2 + ((${sql.ref(`${field}Rank`)} >> ${sql.lit(MEASURED_BIT)}) & 1)`;

/** What `toLoadedDay` reads. A query selects its key after them. */
export const READINGS = FIELDS.map((field) => marked(field).as(field));
export const keyOf = (row: Row) => row[READINGS.length] as number;

type Column = number | null | undefined;
export const valueOf = (column: Column) => (typeof column === "number" ? (column >> 1) / VALUE_SCALE : null);
const indexOf = (type: PollenType, count: number | null) => (count === null ? null : pollenIndex(type, count));

function sourceOf(row: Row, from: number, count: number) {
  let source: LoadedSource | null = null;
  for (let at = from; at < from + count; at++) {
    const column = row[at];
    if (typeof column !== "number") continue;
    if ((column & 1) === 0) return "forecast";
    source = "measured";
  }
  return source;
}

/** What the dust mite rule reads. */
export const airOf = (row: Row) => ({
  tempMaxC: valueOf(row[5]),
  tempMinC: valueOf(row[6]),
  humidityPct: valueOf(row[7]),
});

export function toLoadedDay(row: Row): LoadedDay {
  const counts = { tree: valueOf(row[0]), grass: valueOf(row[1]), weed: valueOf(row[2]), mould: valueOf(row[3]) };
  const { tempMaxC, tempMinC, humidityPct } = airOf(row);
  return {
    pollen: {
      tree: indexOf("tree", counts.tree),
      grass: indexOf("grass", counts.grass),
      weed: indexOf("weed", counts.weed),
      mould: indexOf("mould", counts.mould),
    },
    counts,
    aqi: valueOf(row[4]),
    tempMaxC,
    tempMinC,
    humidityPct,
    precipMm: valueOf(row[8]),
    windKph: valueOf(row[9]),
    source: {
      pollen: sourceOf(row, 0, POLLEN_TYPES.length),
      weather: sourceOf(row, 5, WEATHER_FIELDS.length),
      air: sourceOf(row, 4, 1),
    },
  };
}
