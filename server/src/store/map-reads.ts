import { type Day, dayNumber, type Point } from "@allergy-diary/domain";
import { sql } from "kysely";
import { setImmediate as giveWay } from "node:timers/promises";
import { Block } from "./block";
import type { Connection, Row } from "./connection";
import { cellAt, CELLS_PER_DEGREE, COLUMNS, EQUATOR_ROW } from "./grid";
import { keyOf, marked, READINGS, valueOf } from "./loaded-day";

/** SQLite reads on the one thread, and a loaded continent has 300,000 cells a day. */
const ROWS_AT_A_TIME = 500;

/** Squares of `side` cells, centred on the multiples of `side`. A cell on an edge joins the square to its north or east. */
const shiftOf = (side: number) => side >> 1;
const blockColumn = (cell: number, side: number) => Math.floor(((cell + shiftOf(side)) % COLUMNS) / side);
const blockRow = (cell: number, side: number) =>
  Math.floor((Math.floor(cell / COLUMNS) + EQUATOR_ROW + shiftOf(side)) / side);
const blockOf = (cell: number, side: number) => blockRow(cell, side) * COLUMNS + blockColumn(cell, side);

export function prepareMapReads({ db, prepare, listed }: Connection) {
  // Each zero stands for a parameter.
  const ofDay = db.selectFrom("cells").where("day", "=", 0);
  const someCells = prepare(ofDay.where("cell", "in", listed).select([...READINGS, "cell"]));
  const someHumidities = prepare(
    ofDay.where("cell", "in", listed).select(["cell", marked("humidityPct").as("humidity")]),
  );
  const nextCells = prepare(
    ofDay
      .where(sql<boolean>`cell between ${0} and ${0} and (cell + ${0}) % ${sql.lit(COLUMNS)} between ${0} and ${0}`)
      .select([...READINGS, "cell"])
      .orderBy("cell")
      .limit(sql.lit(ROWS_AT_A_TIME)),
  );

  async function* rowsAt(day: number, cells: number[]) {
    for (let from = 0; from < cells.length; from += ROWS_AT_A_TIME)
      yield someCells([day, JSON.stringify(cells.slice(from, from + ROWS_AT_A_TIME))]);
  }

  async function* rowsAround(day: number, centres: number[], side: number) {
    const columns = centres.map((cell) => blockColumn(cell, side) * side);
    const span = [shiftOf(side), Math.min(...columns), Math.max(...columns) + side - 1];
    const reach = (shiftOf(side) + 1) * COLUMNS;
    const last = Math.max(...centres) + reach;
    for (let first = Math.min(...centres) - reach; ;) {
      const rows = await nextCells([day, first, last, ...span]);
      yield rows;
      if (rows.length < ROWS_AT_A_TIME) return;
      first = Math.max(...rows.map(keyOf)) + 1;
    }
  }

  async function humiditiesOf(day: number, rows: Row[]) {
    const found = rows.length > 0 ? await someHumidities([day, JSON.stringify(rows.map(keyOf))]) : [];
    return new Map(found.map(([cell, humidity]) => [cell, valueOf(humidity)]));
  }

  return {
    /**
     * The square of `size` degrees around each centre, in order, with `undefined` where no file covered any of it.
     * Centres lie on multiples of `size`, which divides 180°; longitudes may pass ±180°.
     */
    async readCells(centres: readonly Point[], date: Day, size = 1 / CELLS_PER_DEGREE) {
      const [day, side, cells] = [dayNumber(date), Math.round(size * CELLS_PER_DEGREE), centres.map(cellAt)];
      if (cells.length === 0) return [];
      const blocks = new Map<number, Block>();
      function blockFor(row: Row) {
        const key = blockOf(keyOf(row), side);
        if (!blocks.has(key)) blocks.set(key, new Block());
        return blocks.get(key) as Block;
      }

      for await (const rows of side === 1 ? rowsAt(day, cells) : rowsAround(day, cells, side)) {
        for (const row of rows) blockFor(row).addPeaks(row);
        const rivals = rows.filter((row) => blockFor(row).mayBeWorst(row));
        const [earlier, later] = await Promise.all([humiditiesOf(day - 2, rivals), humiditiesOf(day - 1, rivals)]);
        for (const row of rivals)
          blockFor(row).addWeather(row, [earlier.get(keyOf(row)) ?? null, later.get(keyOf(row)) ?? null]);
        await giveWay();
      }
      return cells.map((cell) => blocks.get(blockOf(cell, side))?.toCell());
    },
  };
}
