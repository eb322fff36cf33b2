import {
  type Day,
  dayFromNumber,
  dayNumber,
  type Point,
  POLLEN_TYPES,
  type PollenType,
  roundToTenth,
} from "@allergy-diary/domain";
import { sql } from "kysely";
import type { Connection, Row } from "./connection";
import { cellAt } from "./grid";
import { pollenIndex } from "./pollen-index";
import { type Field, FIELDS, MEASURED_BIT, VALUE_SCALE, WEATHER_FIELDS } from "./schema";

export type LoadedSource = "forecast" | "measured";
type ByType<T> = Record<PollenType, T>;

/** What files gave for one cell and day. A group's source is the weakest among its values, or null if it has none. */
export interface LoadedDay extends Record<Exclude<Field, PollenType>, number | null> {
  pollen: ByType<number | null>;
  counts: ByType<number | null>;
  source: Record<"pollen" | "weather" | "air", LoadedSource | null>;
}

/** One calendar month of one type, over every year loaded. */
export interface LoadedMonth {
  /** The mean daily index. */
  mean: number;
  days: number;
  source: LoadedSource;
}

const groupSource = (fields: readonly Field[]) =>
  sql`case when coalesce(${sql.join([...fields.map((field) => sql.ref(field)), sql`null`])}) is null then null
    when ${sql.join(
      fields.map((field) => sql`((${sql.ref(`${field}Rank`)} >> ${sql.lit(MEASURED_BIT)}) & 1) = 0`),
      sql` or `,
    )} then 0 else 1 end`;

const READINGS = [
  ...FIELDS,
  groupSource(POLLEN_TYPES).as("pollenMeasured"),
  groupSource(WEATHER_FIELDS).as("weatherMeasured"),
  groupSource(["aqi"]).as("airMeasured"),
] as const;
/** Each query selects its key after the readings. */
const keyOf = (row: Row) => row[READINGS.length] as number;

type Column = number | null | undefined;
const valueOf = (stored: Column) => (typeof stored === "number" ? stored / VALUE_SCALE : null);
const indexOf = (type: PollenType, count: number | null) => (count === null ? null : pollenIndex(type, count));
const sourceOf = (measured: Column) => (measured === 1 ? "measured" : measured === 0 ? "forecast" : null);

function toLoadedDay(row: Row): LoadedDay {
  const counts = { tree: valueOf(row[0]), grass: valueOf(row[1]), weed: valueOf(row[2]), mould: valueOf(row[3]) };
  return {
    pollen: {
      tree: indexOf("tree", counts.tree),
      grass: indexOf("grass", counts.grass),
      weed: indexOf("weed", counts.weed),
      mould: indexOf("mould", counts.mould),
    },
    counts,
    aqi: valueOf(row[4]),
    tempMaxC: valueOf(row[5]),
    tempMinC: valueOf(row[6]),
    humidityPct: valueOf(row[7]),
    precipMm: valueOf(row[8]),
    windKph: valueOf(row[9]),
    source: { pollen: sourceOf(row[10]), weather: sourceOf(row[11]), air: sourceOf(row[12]) },
  };
}

/** Cells are looked up this many at a time, so that one prepared statement serves any map. */
const CELLS_PER_QUERY = 250;
const NO_CELL = -1;

export type LoadedCell = LoadedDay & { humidityBefore: [number | null, number | null] };

export function prepareReads({ db, prepare }: Connection) {
  // SQLite keeps a cross join's order, and so seeks each day's row by key. The zeros stand for parameters.
  const ofCell = db
    .selectFrom("days")
    .crossJoin("cells")
    .whereRef("cells.day", "=", "days.day")
    .where("cell", "=", 0)
    .select([...READINGS, "days.day"]);
  const everyDay = prepare(ofCell);
  const someDays = prepare(ofCell.where("days.day", ">=", 0).where("days.day", "<", 0));
  const ofDay = db.selectFrom("cells").where("day", "=", 0).where("cell", "in", Array<number>(CELLS_PER_QUERY).fill(0));
  const someCells = prepare(ofDay.select([...READINGS, "cell"]));
  const someHumidities = prepare(ofDay.select(["cell", "humidityPct"]));

  async function inBatches(read: typeof someCells, day: number, cells: number[]) {
    const batches = [];
    for (let start = 0; start < cells.length; start += CELLS_PER_QUERY) {
      batches.push(read([day, ...Array.from({ length: CELLS_PER_QUERY }, (_, at) => cells[start + at] ?? NO_CELL)]));
    }
    return (await Promise.all(batches)).flat();
  }

  return {
    /** `count` days from `first`, in order, with `undefined` for a day that no file covered. */
    async readDays(point: Point, first: Day, count: number) {
      const start = dayNumber(first);
      const days = Array<LoadedDay | undefined>(count).fill(undefined);
      for (const row of await someDays([cellAt(point), start, start + count])) {
        days[keyOf(row) - start] = toLoadedDay(row);
      }
      return days;
    },

    /** The cell under each point, in order, with `undefined` where no file covered it. Longitudes may pass ±180°. */
    async readCells(points: readonly Point[], date: Day) {
      const day = dayNumber(date);
      const cells = points.map(cellAt);
      const found = new Map<number, LoadedCell>();
      for (const row of await inBatches(someCells, day, cells)) {
        found.set(keyOf(row), Object.assign(toLoadedDay(row), { humidityBefore: [null, null] as [null, null] }));
      }
      const withHumidity = [...found].filter(([, loaded]) => loaded.humidityPct !== null).map(([cell]) => cell);
      for (const slot of [0, 1] as const) {
        for (const [cell, humidity] of await inBatches(someHumidities, day - 2 + slot, withHumidity)) {
          (found.get(cell as number) as LoadedCell).humidityBefore[slot] = valueOf(humidity);
        }
      }
      return cells.map((cell) => found.get(cell));
    },

    /** Twelve months, January first; a type is null in a month without a loaded count. */
    async readMonths(point: Point) {
      const months = Array.from({ length: 12 }, (): LoadedDay[] => []);
      for (const row of await everyDay([cellAt(point)])) {
        months[Number(dayFromNumber(keyOf(row)).slice(5, 7)) - 1]?.push(toLoadedDay(row));
      }
      return months.map((days): ByType<LoadedMonth | null> => ({
        tree: monthOf(days, "tree"),
        grass: monthOf(days, "grass"),
        weed: monthOf(days, "weed"),
        mould: monthOf(days, "mould"),
      }));
    },
  };
}

function monthOf(days: LoadedDay[], type: PollenType): LoadedMonth | null {
  const counted = days.filter((day) => day.pollen[type] !== null);
  if (counted.length === 0) return null;
  return {
    mean: roundToTenth(counted.reduce((sum, day) => sum + (day.pollen[type] ?? 0), 0) / counted.length),
    days: counted.length,
    source: counted.every((day) => day.source.pollen === "measured") ? "measured" : "forecast",
  };
}
