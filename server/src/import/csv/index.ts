import { readFile, stat } from "node:fs/promises";
import { DayTable, fieldsOf, finalLast } from "../day-table";
import { type ImportOptions, STATION_RADIUS_KM } from "../options";
import { QUANTITIES } from "../quantities";
import { quoted, Refusal } from "../refusal";
import type { SourceFile } from "../source-file";
import { type Columns, headerScore, readHeader } from "./columns";
import { cellsServed, stationAt } from "./reach";
import { readRows, type Rows } from "./rows";
import { groupByPlace, seriesOf } from "./series";
import { findTable } from "./table";

const MAX_MEGABYTES = 100;

function checkColumns(columns: Columns, options: ImportOptions) {
  if (columns.wide.length === 0 && (columns.taxon === undefined || columns.value === undefined)) {
    const unknown = columns.unknown.map(quoted).join(", ") || "none";
    throw new Refusal(
      `No column holds a known reading (unknown columns: ${unknown}). Say what one holds, as in --column NAME=grass; ` +
        "a long file needs --column NAME=taxon and --column NAME=value.",
    );
  }
  const hasPositions = columns.lat !== undefined && columns.lon !== undefined;
  if (!hasPositions && !options.position) {
    throw new Refusal('The file has no "lat" and "lon" columns. Give the station\'s position with --lat and --lon.');
  }
  if (hasPositions && options.position) {
    throw new Refusal("The file gives its own positions, so --lat and --lon do not apply.");
  }
}

function checkTemperatures({ readings, width, count, values, line }: Rows) {
  const [high, low] = ["tempMaxC", "tempMinC"].map((id) => readings.findIndex((reading) => reading.id === id));
  if (width === 1 || high === undefined || low === undefined || high < 0 || low < 0) return;
  for (let row = 0; row < count; row++) {
    if ((values[row * width + low] as number) > (values[row * width + high] as number)) {
      throw new Refusal(`Line ${line[row]}: the lowest temperature is above the highest.`);
    }
  }
}

function describe(columns: Columns, { readings, measured }: Rows, options: ImportOptions) {
  const notes = [];
  if (columns.unknown.length > 0) notes.push(`Columns left out: ${columns.unknown.map(quoted).join(", ")}.`);
  if (columns.factor !== undefined) notes.push("Counts were multiplied by the factor column.");
  for (const total of readings.filter(({ final }) => final)) {
    const parts = readings.filter((part) => !part.final && QUANTITIES[part.quantity].gives[0]?.field === total.id);
    const names = parts.map(({ name }) => quoted(name)).join(", ");
    if (names) notes.push(`${quoted(total.name)} was taken to include ${names}.`);
  }
  if (!options.source && columns.source === undefined)
    notes.push("Loaded as forecast; for measurements add --source measured.");
  if (options.radius !== 0 && (options.radius || options.position || measured.includes(1))) {
    notes.push(`A station serves the cells within ${options.radius ?? STATION_RADIUS_KM} km.`);
  }
  return notes;
}

async function readCsv(path: string, options: ImportOptions) {
  if ((await stat(path)).size > MAX_MEGABYTES * 1e6) {
    throw new Refusal(`A CSV file may be ${MAX_MEGABYTES} MB at most. Split it, or use NetCDF for a grid.`);
  }
  const table = findTable(new TextDecoder().decode(await readFile(path)), (cells) => headerScore(cells, options));
  if (!table) {
    throw new Refusal(
      'No header with a "date" column was found. The file must be NetCDF, or CSV in UTF-8; ' +
        "if its date column has another name, add --column NAME=date.",
    );
  }
  const columns = readHeader(table.header, options);
  checkColumns(columns, options);
  const rows = readRows(table, columns, options);
  checkTemperatures(rows);
  return { rows, notes: describe(columns, rows, options) };
}

export async function openCsv(path: string, options: ImportOptions): Promise<SourceFile> {
  const { rows, notes } = await readCsv(path, options);
  const fields = fieldsOf(rows.readings);
  const inOrder = rows.readings.map((reading, at) => ({ ...reading, at })).sort(finalLast);
  return {
    fields,
    notes,
    *rows(onProgress, shortDays) {
      for (const { point, measured, members, share } of groupByPlace(rows)) {
        const { timeline, samples } = seriesOf(rows, members, point);
        const [firstDay = 0, lastDay = 0] = [timeline.days[0]?.day, timeline.days.at(-1)?.day];
        const table = new DayTable(fields, 1, firstDay, lastDay - firstDay + 1, shortDays);
        for (const reading of inOrder) table.add(0, reading, samples[reading.at] as Float32Array, timeline);

        // A forecast that lists its own points is a grid, and each point fills its own cell.
        const radius = options.radius ?? (measured || options.position ? STATION_RADIUS_KM : 0);
        const station = measured || radius > 0 ? stationAt(point) : undefined;
        for (const { cell, km } of cellsServed(point, radius))
          for (const row of table.rows(0, cell, measured, km)) yield { ...row, station };
        onProgress(share);
      }
    },
  };
}
