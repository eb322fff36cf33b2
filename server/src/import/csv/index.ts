import { DayTable, finalLast, layoutOf, type ShortDays } from "../day-table";
import { type ImportOptions, STATION_RADIUS_KM } from "../options";
import { isMereRain } from "../readings";
import { listed, Refusal } from "../refusal";
import type { SourceFile } from "../source-file";
import { MS_PER_DAY, runOf } from "../timeline";
import { headerScorer, readHeader } from "./columns";
import { describe } from "./notes";
import { type Preamble, readPreamble } from "./preamble";
import { cellsServed, stationAt } from "./reach";
import { type ReadTable, readTable } from "./read-table";
import { hasPositions } from "./row-places";
import { groupByPlace, seriesOf } from "./series";
import { findTables } from "./table";
import { readText } from "./text";

/** Open-Meteo's table of current conditions holds one moment, which says nothing of a day. */
function isSnapshot({ rows: { written, offset, count }, clocked }: ReadTable, { places }: Preamble) {
  const momentOf = (row: number) => (written[row] as number) - (offset[row] as number);
  return (
    [...places.values()].some(({ zone }) => zone !== undefined) &&
    (clocked || (written[0] as number) % MS_PER_DAY !== 0) &&
    written.subarray(0, count).every((_, row) => momentOf(row) === momentOf(0))
  );
}

function noTable(otherHeaders: string[][], options: ImportOptions) {
  if (otherHeaders.length === 0) {
    return new Refusal(
      'No header with a "date" column was found, between commas, semicolons, tabs or bars. ' +
        "If the date column has another name, add --column NAME=date.",
    );
  }
  const unknown = listed(otherHeaders.flatMap((header) => readHeader(header, options).leftOut)) || "none";
  return new Refusal(
    `No column holds a known reading (unknown columns: ${unknown}). Say what one holds, as in --column NAME=grass; ` +
      "a long file needs --column NAME=taxon and --column NAME=value.",
  );
}

async function readCsv(path: string, options: ImportOptions) {
  const found = findTables(await readText(path), headerScorer(options));
  if (!found.tables[0]) throw noTable(found.otherHeaders, options);
  const preamble = readPreamble(found.preamble, found.tables[0].separator, options);
  const all = found.tables.map((table) => readTable(table, preamble, options));
  const tables = all.filter((table) => !isSnapshot(table, preamble));
  const everyReading = tables.flatMap(({ rows }) => rows.readings);
  const readings = everyReading.filter((reading) => !isMereRain(reading, everyReading));

  const alsoLeftOut = [
    ...everyReading.filter((reading) => !readings.includes(reading)).map(({ name }) => name),
    ...found.otherHeaders.flatMap((header) => readHeader(header, options).leftOut),
  ];
  const snapshots = all.filter((table) => !tables.includes(table));
  const notes = snapshots.map(({ line }) => `The table at line ${line} holds one moment, and was left out.`);
  return { tables, readings, notes: [...notes, ...describe(tables, alsoLeftOut, options)] };
}

export async function openCsv(path: string, options: ImportOptions): Promise<SourceFile> {
  const { tables, readings, notes } = await readCsv(path, options);
  const layout = layoutOf(readings);
  const times = tables.map(({ rows }) => rows.written.subarray(0, rows.count));
  const first = Math.min(...times.map((some) => some.reduce((least, time) => Math.min(least, time), Infinity)));
  const last = Math.max(...times.map((some) => some.reduce((most, time) => Math.max(most, time), -Infinity)));

  function* cellDaysOf({ rows, columns }: ReadTable, onProgress: (share: number) => void, shortDays: ShortDays) {
    for (const { point, measured, members, run: stated, share } of groupByPlace(rows)) {
      const series = seriesOf(rows, members, point).filter(({ reading }) => readings.includes(reading));
      if (series.length === 0) continue;
      const firstDay = Math.min(...series.map(({ timeline }) => timeline.days[0]?.day as number));
      const lastDay = Math.max(...series.map(({ timeline }) => timeline.days.at(-1)?.day as number));
      const table = new DayTable(layout, 1, firstDay, lastDay - firstDay + 1, shortDays);
      series.sort((a, b) => finalLast(a.reading, b.reading));
      for (const { reading, samples, timeline } of series) table.add(0, reading, samples, timeline);

      // A forecast that lists its own points is a grid, and each point fills its own cell.
      const isStation = measured || !hasPositions(columns);
      const radius = options.radius ?? (isStation ? STATION_RADIUS_KM : 0);
      const station = isStation || radius > 0 ? stationAt(point) : undefined;
      const run = runOf(first, last, stated ?? options.run?.getTime());
      for (const { cell, km } of cellsServed(point, radius)) {
        yield* table.rows(0, cell, { measured, distanceKm: km, station, run });
      }
      onProgress(share);
    }
  }

  return {
    parts: layout.parts,
    notes,
    *rows(onProgress, shortDays) {
      for (const [at, table] of tables.entries()) {
        yield* cellDaysOf(table, (share) => onProgress((at + share) / tables.length), shortDays);
      }
    },
  };
}
