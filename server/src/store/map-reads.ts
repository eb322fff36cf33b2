import { type Day, dayNumber, type Point, POLLEN_TYPES } from "@allergy-diary/domain";
import { sql } from "kysely";
import type { Connection, Row } from "./connection";
import { cellAt, CELLS_PER_DEGREE, COLUMNS, EQUATOR_ROW } from "./grid";
import { keyOf, type LoadedDay, marked, READINGS, toLoadedDay, valueOf } from "./loaded-day";
import { WEATHER_FIELDS } from "./schema";

export type LoadedCell = LoadedDay & { humidityBefore: [number | null, number | null] };

const PEAK_FIELDS = [...POLLEN_TYPES, "aqi"] as const;
const NO_WEATHER = WEATHER_FIELDS.map(() => null);
/** More than there are cells, so that a cell's number can ride below a value. */
const CELL_CODES = 10_000_000;

/** Squares of `side` cells, centred on the multiples of `side`. Rows are shifted to count from a multiple too. */
const blockColumn = (cell: number, side: number) => Math.floor((((cell % COLUMNS) + (side >> 1)) % COLUMNS) / side);
const blockRow = (cell: number, side: number) =>
  Math.floor((Math.floor(cell / COLUMNS) + EQUATOR_ROW + (side >> 1)) / side);

/** The two functions above in SQL, over a row `asked` of parameters. */
const WIDTH = sql.lit(COLUMNS);
const BLOCK_COLUMN = sql`(cell % ${WIDTH} + side / 2) % ${WIDTH} / side`;
const BLOCK_ROW = sql`(cell / ${WIDTH} + ${sql.lit(EQUATOR_ROW)} + side / 2) / side`;
const ASKED = ["date", "side", "low", "high", "west", "east"].map(
  (name) => sql`cast(${0} as integer) as ${sql.id(name)}`,
);
const HAS_WEATHER = sql`coalesce(${sql.join(WEATHER_FIELDS.map((field) => sql.ref(field)))}) is not null`;

const BLOCKS = sql`select ${sql.join(PEAK_FIELDS.map((field) => sql`max(${marked(field)})`))},
    cast(max(case when ${HAS_WEATHER} then cast(coalesce("humidityPct" + 1, 0) as bigint) * ${sql.lit(CELL_CODES)} + cell end)
      % ${sql.lit(CELL_CODES)} as integer),
    ${BLOCK_ROW} * ${WIDTH} + ${BLOCK_COLUMN} as block
  from (select ${sql.join(ASKED)}) as asked cross join cells
  where day = asked.date and cell between low and high and ${BLOCK_COLUMN} between west and east
  group by block`;

export function prepareMapReads({ db, prepare, listed }: Connection) {
  // The zero stands for a parameter.
  const ofDay = db.selectFrom("cells").where("day", "=", 0).where("cell", "in", listed);
  const someCells = prepare(ofDay.select([...READINGS, "cell"]));
  const someHumidities = prepare(ofDay.select(["cell", marked("humidityPct").as("humidity")]));
  const someBlocks = prepare({ compile: () => BLOCKS.compile(db) });

  const rowsOf = async (day: number, cells: number[]) =>
    new Map((await someCells([day, JSON.stringify(cells)])).map((row) => [keyOf(row), row]));

  /** For each block, a row of its highest pollen and AQI, with the weather and key of its most humid cell. */
  async function blockRowsOf(day: number, centres: number[], side: number) {
    const columns = centres.map((cell) => blockColumn(cell, side));
    const reach = (side / 2 + 1) * COLUMNS;
    const bounds = [Math.min(...centres) - reach, Math.max(...centres) + reach].map(Math.round);
    const blocks = await someBlocks([day, side, ...bounds, Math.min(...columns), Math.max(...columns)]);
    const humid = await rowsOf(
      day,
      blocks.flatMap((block) => block[PEAK_FIELDS.length] ?? []),
    );
    const found = new Map(
      blocks.map((block) => {
        const weather = humid.get(block[PEAK_FIELDS.length] as number)?.slice(PEAK_FIELDS.length) ?? NO_WEATHER;
        return [block.at(-1), [...block.slice(0, PEAK_FIELDS.length), ...weather]];
      }),
    );
    return centres.map((cell, at) => found.get(blockRow(cell, side) * COLUMNS + (columns[at] as number)));
  }

  async function humiditiesOf(day: number, rows: (Row | undefined)[]) {
    const cells = rows.flatMap((row) => (row && keyOf(row)) ?? []);
    return new Map((await someHumidities([day, JSON.stringify(cells)])) as [number, number | null][]);
  }

  return {
    /**
     * The square of `size` degrees around each centre, in order, with `undefined` where no file covered any of it.
     * Centres lie on multiples of `size`, which divides 180°; longitudes may pass ±180°.
     */
    async readCells(centres: readonly Point[], date: Day, size = 1 / CELLS_PER_DEGREE) {
      const [day, side, cells] = [dayNumber(date), Math.round(size * CELLS_PER_DEGREE), centres.map(cellAt)];
      if (cells.length === 0) return [];
      const rows =
        side === 1
          ? await rowsOf(day, cells).then((found) => cells.map((cell) => found.get(cell)))
          : await blockRowsOf(day, cells, side);
      const before = await Promise.all([humiditiesOf(day - 2, rows), humiditiesOf(day - 1, rows)]);
      return rows.map((row) => {
        const humidityBefore = row && before.map((humidities) => valueOf(humidities.get(keyOf(row))));
        return row && (Object.assign(toLoadedDay(row), { humidityBefore }) as LoadedCell);
      });
    },
  };
}
