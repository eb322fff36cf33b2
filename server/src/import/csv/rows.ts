import { isOneOf, POLLEN_TYPES } from "@allergy-diary/domain";
import { bySpelling, fold } from "../names";
import type { ImportOptions } from "../options";
import { impossible, QUANTITIES } from "../quantities";
import { quoted, Refusal } from "../refusal";
import { type Columns, meaningOf, type NamedReading } from "./columns";
import { DateReader } from "./dates";
import { NumberReader } from "./numbers";
import type { Table } from "./table";

const SOURCE_WORDS = bySpelling({
  measured: "measured measurement observed observation",
  forecast: "forecast model modelled modeled",
});

/** A file's rows as columns of numbers: a million rows as objects would not fit in memory. */
function allocate(count: number, width: number) {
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
    /** The reading that the row's first value belongs to. */
    firstReading: new Uint16Array(count),
    values: new Float32Array(count * width),
    readings: [] as NamedReading[],
  };
}
export type Rows = ReturnType<typeof allocate>;

/** The first pass: how many rows there are, and how dates and numbers are written. */
function survey(table: Table, columns: Columns, options: ImportOptions, valueColumns: number[]) {
  const dates = new DateReader(options.dateOrder);
  const numbers = new NumberReader(table.separator, options.decimal);
  const stations = new Set<string>();
  let count = 0;
  table.eachRow((cells) => {
    count++;
    dates.observe(cells[columns.date] ?? "");
    for (const column of valueColumns) numbers.observe(cells[column] ?? "");
    for (const column of [columns.lat, columns.lon, columns.factor]) numbers.observe(cells[column ?? -1] ?? "", true);
    stations.add(cells[columns.station ?? -1] ?? "");
  });
  if (count === 0) throw new Refusal("The file has a header and no rows.");
  checkStations([...stations].filter(Boolean), options);
  return { dates, numbers, count };
}

function checkStations(names: string[], { position, station }: ImportOptions) {
  const distinct = new Map(names.map((name) => [fold(name), name]));
  const list = [...distinct.values()].slice(0, 10).map(quoted).join(", ") || "none";
  if (station !== undefined && !distinct.has(fold(station))) {
    throw new Refusal(`The file has no station ${quoted(station)}. Its stations: ${list}.`);
  }
  if (station === undefined && position && distinct.size > 1) {
    throw new Refusal(`The file holds several stations (${list}). Choose the one at --lat and --lon with --station.`);
  }
}

export function readRows(table: Table, columns: Columns, options: ImportOptions): Rows {
  const long = columns.wide.length === 0;
  const valueColumns = long ? [columns.value as number] : columns.wide.map(({ column }) => column);
  const { dates, numbers, count } = survey(table, columns, options, valueColumns);
  const rows = allocate(count, valueColumns.length);
  rows.readings.push(...columns.wide);

  const taxa = new Map<string, NamedReading | undefined>();
  function taxonReading(name: string) {
    if (taxa.has(name)) return taxa.get(name);
    const meaning = meaningOf(name, options);
    if (typeof meaning !== "function" && meaning !== "ignore") {
      const pair = quoted(`${name}=tree`);
      throw new Refusal(`${quoted(name)} is no known taxon. Add --column ${pair} (or grass, weed, mould, ignore).`);
    }
    const reading = meaning === "ignore" ? undefined : meaning();
    if (reading && !rows.readings.some(({ id }) => id === reading.id)) rows.readings.push(reading);
    return taxa.set(name, reading).get(name);
  }

  function plainNumber(cells: string[], column: number, least: number, most: number) {
    const [cell = "", name = ""] = [cells[column], table.header[column]];
    const value = cell ? Number(cell.normalize("NFKC").replace("−", "-").replace(",", ".")) : NaN;
    if (value >= least && value <= most) return value;
    throw new Refusal(`${quoted(cell)} in column ${quoted(name)} is not a number from ${least} to ${most}.`);
  }

  function isMeasured(cell: string | undefined) {
    const source = cell ? SOURCE_WORDS.get(fold(cell)) : options.source;
    if (cell && !source) {
      throw new Refusal(
        `the source ${quoted(cell)} is neither "measured" nor "forecast". ` +
          "If the column means something else, add --column source=ignore.",
      );
    }
    return source === "measured";
  }

  const station = options.station === undefined ? undefined : fold(options.station);
  table.eachRow((cells, line) => {
    if (station !== undefined && fold(cells[columns.station ?? -1] ?? "") !== station) return;
    const clock = cells[columns.time ?? -1]?.replace(/^\d\d?$/, "$&:00");
    const { written, offset } = dates.read(clock ? `${cells[columns.date]} ${clock}` : (cells[columns.date] ?? ""));
    const taxon = long ? taxonReading(cells[columns.taxon as number] ?? "") : undefined;
    if (long && !taxon) return;

    const row = rows.count++;
    rows.line[row] = line;
    rows.written[row] = written;
    rows.offset[row] = offset ?? (options.utc ? 0 : NaN);
    rows.lat[row] = options.position?.lat ?? plainNumber(cells, columns.lat as number, -90, 90);
    rows.lon[row] = options.position?.lon ?? plainNumber(cells, columns.lon as number, -180, 360);
    rows.measured[row] = Number(isMeasured(cells[columns.source ?? -1]));
    rows.firstReading[row] = taxon ? rows.readings.findIndex(({ id }) => id === taxon.id) : 0;

    valueColumns.forEach((column, at) => {
      const { quantity, name, scale, offset } = taxon ?? (columns.wide[at] as NamedReading);
      const cell = quantity === "humidityPct" ? cells[column]?.replace(/\s*%$/, "") : cells[column];
      let value = numbers.read(cell ?? "", table.header[column] ?? "") * scale + offset;
      if (columns.factor !== undefined && !Number.isNaN(value) && isOneOf(POLLEN_TYPES, quantity)) {
        value *= plainNumber(cells, columns.factor, 0.001, 1000);
      }
      const [least, most] = QUANTITIES[quantity].range;
      if (value < least || value > most) throw new Refusal(`${quoted(name)}: ${impossible(quantity, value)}.`);
      rows.values[row * rows.width + at] = value;
    });
  });
  return rows;
}
