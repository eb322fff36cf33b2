import { fold } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "../options";
import { checkSums, distinguishKinds } from "../overlaps";
import { UnitCheck } from "../plausibility";
import { BadRow, Faults, quoted, Refusal } from "../refusal";
import { utcDay } from "../timeline";
import type { Converted } from "../units";
import { mayBePollen, meaningOf, type NamedReading } from "./column-names";
import { type Columns, isHeader } from "./columns";
import { numberReader } from "./numbers";
import type { OpenMeteo } from "./open-meteo";
import { checkStations, placeReader } from "./places";
import { rowStore } from "./row-store";
import type { Table } from "./table";
import { timeReader } from "./times";
import { unitReader, valueReader } from "./values";

function isMeasured(cell: string | undefined, { source }: ImportOptions) {
  if (!cell) return source === "measured";
  if (/^(measured|measurement|observed|observation)$/.test(fold(cell))) return true;
  if (/^(forecast|model|modell?ed)$/.test(fold(cell))) return false;
  throw new Refusal(`the source ${quoted(cell)} is neither "measured" nor "forecast". Add --column source=ignore.`);
}

/** The first pass: how dates and numbers are written, and what the columns hold. */
function survey(table: Table, columns: Columns, valueColumns: number[], options: ImportOptions) {
  const times = timeReader(table, columns, options);
  const numbers = numberReader(table.separator, options.decimal);
  const [stations, taxa] = [new Set<string>(), new Set<string>()];
  const [filled, counting, ragged] = [new Set<number>(), new Set<number>(), new Faults()];
  let count = 0;
  table.eachRow((cells) => {
    if (!/\d/.test(cells[0] ?? "") && !/\d/.test(cells.at(-1) ?? "") && isHeader(cells, options)) {
      throw new Refusal("a second table starts here. Give each its own file.");
    }
    count++;
    times.observe(cells);
    for (const column of valueColumns) {
      if (cells[column]) filled.add(column);
      numbers.observe(cells[column]);
    }
    for (const column of [columns.lat, columns.lon, columns.factor]) numbers.observe(cells[column ?? -1], true);
    for (const column of columns.unknown) if (/^[0.,]*[1-9][\d.,\s]*$/.test(cells[column] ?? "")) counting.add(column);
    stations.add(cells[columns.station ?? -1] ?? "");
    if (columns.long) taxa.add(cells[columns.taxon ?? -1] ?? "");
  }, ragged);
  if (count === 0) throw new Refusal(ragged.settle(0)[0] ?? "The file has a header and no rows.");
  checkStations(stations, options);
  return { times, numbers, count, filled, counting, taxa };
}

/** Finds the reading that a long file's row names. Undefined for one that the operator leaves out. */
function taxonReader(names: Set<string>, options: ImportOptions) {
  const meanings = new Map([...names].map((name) => [name, meaningOf(name, options)]));
  const readings = distinguishKinds([...meanings.values()].filter((meaning) => typeof meaning === "object"));
  const known = new Map(readings.map((reading) => [reading.name, reading]));
  return (name = "") => {
    if (name === "") throw new BadRow("the row does not say which taxon or reading it holds.");
    if (known.has(name) || meanings.get(name) === "ignore" || options.ignoreUnknown) return known.get(name);
    const pair = quoted(`${name}=tree`);
    throw new Refusal(`${quoted(name)} is no known taxon. Add --column ${pair} (or grass, weed, mould, ignore).`);
  };
}

export function readTable(table: Table, columns: Columns, openMeteo: OpenMeteo, options: ImportOptions) {
  const valueColumns = columns.long ? [columns.value ?? -1] : columns.wide.map(({ column }) => column);
  const placeOf = placeReader(table, columns, openMeteo, options.position);
  const { times, numbers, count, filled, counting, taxa } = survey(table, columns, valueColumns, options);
  const [taxonOf, unitOf] = [taxonReader(taxa, options), unitReader(table, columns, options)];
  const valueOf = valueReader(table, columns, numbers);
  const [rows, faults, unitCheck] = [rowStore(count, valueColumns.length), new Faults(), new UnitCheck()];
  /** Each as its first row has it. */
  const readings: Converted[] = [];
  const columnOf = (id: string) => columns.wide.findIndex((reading) => reading.id === id);
  const [high, low] = [columnOf("tempMaxC"), columnOf("tempMinC")];
  const station = options.station === undefined ? undefined : fold(options.station);
  const span = { first: Infinity, last: -Infinity };

  table.eachRow((cells, line) => {
    if (station !== undefined && fold(cells[columns.station ?? -1] ?? "") !== station) return;
    const place = placeOf(cells);
    const { written, offset, bare } = times.read(cells, place.zone);
    const taxon = columns.long ? taxonOf(cells[columns.taxon ?? -1]) : undefined;
    const named: NamedReading[] = taxon ? [taxon] : columns.wide;
    const converted = named.map((reading, at) => unitOf(reading, valueColumns[at] ?? -1, cells));
    const values = converted.map((reading, at) => {
      const column = valueColumns[at] ?? -1;
      // A column that is empty throughout is one that the file does not use, and takes nothing back.
      return filled.has(column) ? valueOf(reading, cells, column) : NaN;
    });
    if (Number.isFinite(values[high]) && (values[low] ?? NaN) > (values[high] ?? NaN)) {
      throw new BadRow("the lowest temperature is above the highest.");
    }
    if (!converted[0]) return;
    const indexOf = ({ id }: Converted) => readings.findIndex((reading) => reading.id === id);
    if (indexOf(converted[0]) === -1 && (columns.long || rows.count() === 0)) readings.push(...converted);
    converted.forEach((reading, at) => unitCheck.observe(reading, values[at] ?? NaN, place, utcDay(written)));
    const [measured, run] = [+isMeasured(cells[columns.source ?? -1], options), times.run(cells)];
    const reading = columns.long ? indexOf(converted[0]) : 0;
    rows.push({ lat: place.lat, lon: place.lon, measured, run, written, offset, bare: +bare, reading, line }, values);
    [span.first, span.last] = [Math.min(span.first, written), Math.max(span.last, written)];
  }, faults);

  const notes = faults.settle(rows.count() + faults.count);
  unitCheck.settle();
  const named = (columns: Iterable<number>) => [...columns].map((column) => ({ name: table.header[column] ?? "" }));
  // Open-Meteo names its pollen as such.
  const suspects = named(counting).filter(({ name }) => (openMeteo ? /pollen/i.test(name) : mayBePollen(name)));
  if (!columns.long && !options.ignoreUnknown) checkSums(readings, suspects);
  const empty = named(valueColumns.filter((column) => !filled.has(column))).map(({ name }) => name);
  return { columns, rows, readings, notes, empty, ...span };
}

export type ReadTable = ReturnType<typeof readTable>;
