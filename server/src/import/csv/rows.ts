import { WITHDRAWN } from "../../store";
import { bySpelling, fold } from "../names";
import type { ImportOptions } from "../options";
import { impossible, isPlaceholder, isPollen, QUANTITIES } from "../quantities";
import { quoted, Refusal } from "../refusal";
import { askForUnit } from "../units";
import { meaningOf, type NamedReading } from "./column-names";
import type { Columns } from "./columns";
import { plainNumber } from "../coordinates";
import { NumberReader } from "./numbers";
import type { Preamble } from "./preamble";
import { checkStations, placeReader } from "./row-places";
import { timeReader } from "./row-times";
import { type ConvertedReading, unitReader } from "./row-units";
import type { Table } from "./table";

const SOURCE_WORDS = bySpelling({
  measured: "measured measurement observed observation",
  forecast: "forecast model modelled modeled",
});

/** A file's rows as columns of numbers: a million rows as objects would not fit in memory. */
function allocate(count: number, width: number, hasRuns: boolean) {
  return {
    count: 0,
    /** Values in a row: one for each reading in a wide file, and one in a long file. */
    width,
    line: new Uint32Array(count),
    lat: new Float64Array(count),
    lon: new Float64Array(count),
    measured: new Uint8Array(count),
    written: new Float64Array(count),
    /** NaN where the time is the place's own. */
    offset: new Float32Array(count),
    /** Empty in a file that names no forecast runs. */
    run: new Float64Array(hasRuns ? count : 0),
    /** The reading that the row's first value belongs to. */
    firstReading: new Uint16Array(count),
    values: new Float32Array(count * width),
    /** Each as its first row has it. */
    readings: [] as ConvertedReading[],
  };
}
export type Rows = ReturnType<typeof allocate>;

/** The first pass: how many rows there are, how dates and numbers are written, and what the columns hold. */
function survey(table: Table, columns: Columns, valueColumns: number[], options: ImportOptions) {
  const times = timeReader(table, columns, options);
  const numbers = new NumberReader(table.separator, options.decimal);
  const [stations, filled, counting] = [new Set<string>(), new Set<number>(), new Set<number>()];
  let [count, clocked] = [0, false];
  table.eachRow((cells) => {
    if (count++ === 0) clocked = /\d:\d\d/.test(cells[columns.date ?? columns.time ?? -1] ?? "");
    times.observe(cells);
    for (const column of valueColumns) {
      if (cells[column]) filled.add(column);
      numbers.observe(cells[column] ?? "");
    }
    for (const column of [columns.lat, columns.lon, columns.factor]) numbers.observe(cells[column ?? -1] ?? "", true);
    for (const column of columns.unknown) if (/^[0.,]*[1-9][\d.,\s]*$/.test(cells[column] ?? "")) counting.add(column);
    stations.add(cells[columns.station ?? -1] ?? "");
  });
  if (count === 0) throw new Refusal("The file has a header and no rows.");
  return { times, numbers, count, clocked, filled, counting, stations: [...stations].filter(Boolean) };
}

function taxonReader(options: ImportOptions) {
  const taxa = new Map<string, NamedReading | undefined>();
  return (name = "") => {
    if (taxa.has(name)) return taxa.get(name);
    if (name === "") throw new Refusal("the row does not say which taxon or reading it holds.");
    const meaning = meaningOf(name, options);
    if (typeof meaning !== "object" && meaning !== "ignore" && !options.ignoreUnknown) {
      const pair = quoted(`${name}=tree`);
      throw new Refusal(`${quoted(name)} is no known taxon. Add --column ${pair} (or grass, weed, mould, ignore).`);
    }
    return taxa.set(name, typeof meaning === "object" ? meaning : undefined).get(name);
  };
}

function isMeasured(cell: string | undefined, options: ImportOptions) {
  const source = cell ? SOURCE_WORDS.get(fold(cell)) : options.source;
  if (cell && !source) {
    throw new Refusal(
      `the source ${quoted(cell)} is neither "measured" nor "forecast". ` +
        "If the column means something else, add --column source=ignore.",
    );
  }
  return source === "measured";
}

export function readRows(table: Table, columns: Columns, preamble: Preamble, options: ImportOptions) {
  const { header } = table;
  const long = columns.wide.length === 0;
  const valueColumns = long ? [columns.value as number] : columns.wide.map(({ column }) => column);
  const placeOf = placeReader(header, columns, preamble, options);
  const { times, numbers, count, clocked, filled, counting, stations } = survey(table, columns, valueColumns, options);
  checkStations(stations, columns, preamble, options);
  const [taxonOf, converted] = [taxonReader(options), unitReader(table, columns, preamble.units, options)];
  const rows = allocate(count, valueColumns.length, columns.run !== undefined);

  function valueOf({ quantity, name, unit, scale, offset }: ConvertedReading, cells: string[], column: number) {
    // A column that is empty throughout is one that the file does not use, and takes nothing back.
    if (!filled.has(column)) return NaN;
    const cell = quantity === "humidityPct" ? cells[column]?.replace(/\s*%$/, "") : cells[column];
    const written = numbers.read(cell ?? "", header[column] ?? "");
    let value = written * scale + offset;
    if (Number.isNaN(written) || isPlaceholder(written, value, quantity)) return WITHDRAWN;
    if (columns.factor !== undefined && isPollen(quantity)) {
      value *= plainNumber(cells[columns.factor], header[columns.factor] ?? "", [0.001, 1000]);
    }
    const [least, most] = QUANTITIES[quantity].range;
    if (value >= least && value <= most) return value;
    const hint = unit || isPollen(quantity) ? "" : ` If it is in another unit, say which with ${askForUnit(name)}.`;
    throw new Refusal(`${quoted(name)}: ${impossible(quantity, value)}.${hint}`);
  }

  const station = options.station === undefined ? undefined : fold(options.station);
  table.eachRow((cells, line) => {
    if (station !== undefined && fold(cells[columns.station ?? -1] ?? "") !== station) return;
    const place = placeOf(cells);
    const { written, offset } = times.read(cells, place, place.zone);
    const taxon = long ? taxonOf(cells[columns.taxon as number]) : undefined;
    if (long && !taxon) return;

    const row = rows.count++;
    rows.line[row] = line;
    rows.written[row] = written;
    rows.offset[row] = offset;
    rows.lat[row] = place.lat;
    rows.lon[row] = place.lon;
    rows.measured[row] = Number(isMeasured(cells[columns.source ?? -1], options));
    if (columns.run !== undefined) rows.run[row] = times.run(cells);

    valueColumns.forEach((column, at) => {
      const reading = converted(taxon ?? (columns.wide[at] as NamedReading), column, cells);
      const index = long ? rows.readings.findIndex(({ id }) => id === reading.id) : at;
      if (!rows.readings[index]) rows.readings.push(reading);
      if (long) rows.firstReading[row] = index === -1 ? rows.readings.length - 1 : index;
      rows.values[row * rows.width + at] = valueOf(reading, cells, column);
    });
  });
  const namesOf = (some: number[]) => some.map((column) => header[column] ?? "").filter(Boolean);
  return {
    rows,
    clocked,
    empty: namesOf(valueColumns.filter((column) => !filled.has(column))),
    counting: namesOf([...counting]),
  };
}
