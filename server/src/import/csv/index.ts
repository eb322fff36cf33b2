import { DayTable, finalLast, layoutOf, type OnProgress, type SourceFile } from "../day-table";
import { type ImportOptions, STATION_RADIUS_KM } from "../options";
import { QUANTITIES } from "../quantities";
import { cellsServed, stationAt } from "../reach";
import { isMereRain } from "../readings";
import { listed, quoted, Refusal } from "../refusal";
import { runOf } from "../timeline";
import { isDated, isHeader, readHeader } from "./columns";
import { readOpenMeteo } from "./open-meteo";
import { type ReadTable, readTable } from "./read-table";
import { seriesOf } from "./series";
import { findTable } from "./table";
import { readText } from "./text";

function readTables(text: string, options: ImportOptions) {
  const openMeteo = readOpenMeteo(text);
  const find = (test: typeof isHeader) => findTable(text, (header) => test(header, options));
  const found = openMeteo?.tables ?? [find(isHeader) ?? find(isDated) ?? []].flat();
  const headed = found.map((table) => ({ table, columns: readHeader(table.header, options) }));
  const leftOut = headed.flatMap(({ columns }) => columns.leftOut);
  const known = headed.filter(({ columns }) => columns.long || columns.wide.length > 0);
  const advice = "Say what one holds, as in --column NAME=grass, or NAME=taxon and NAME=value for a long file.";
  if (!found[0]) throw new Refusal('No header with a "date" column was found. Name it with --column NAME=date.');
  if (!known[0]) throw new Refusal(`No column holds a known reading (unknown columns: ${listed(leftOut)}). ${advice}`);
  const tables = known.map(({ table, columns }) => readTable(table, columns, openMeteo, options));
  return { tables, leftOut, notes: [...(openMeteo?.notes ?? []), ...tables.flatMap(({ notes }) => notes)] };
}

function* describe(tables: ReadTable[], leftOut: string[], options: ImportOptions) {
  const [empty, readings] = [tables.flatMap(({ empty }) => empty), tables.flatMap(({ readings }) => readings)];
  if (leftOut.length > 0) yield `Columns left out: ${listed(leftOut)}.`;
  if (empty.length > 0) yield `Empty columns, which change nothing: ${listed(empty)}.`;
  for (const { name, unit, scale, offset, final, id } of readings) {
    if (scale !== 1 || offset !== 0) yield `${quoted(name)} was converted from ${quoted(unit)}.`;
    const parts = readings.filter((part) => final && !part.final && QUANTITIES[part.quantity].gives[0]?.field === id);
    if (parts.length > 0) yield `${quoted(name)} was taken to include ${listed(parts.map(({ name }) => name))}.`;
  }
  for (const { factor, source } of tables.map(({ columns }) => columns)) {
    if (factor !== undefined) yield "Counts were multiplied by the factor column.";
    if (source === undefined && !options.source) yield "Loaded as forecast; for measurements add --source measured.";
  }
}

function understand(text: string, options: ImportOptions): SourceFile {
  const { tables, leftOut, ...read } = readTables(text, options);
  const every = tables.flatMap(({ readings }) => readings);
  const mereRain = every.filter((reading) => isMereRain(reading, every));
  const layout = layoutOf(every.filter((reading) => !mereRain.includes(reading)));
  leftOut.push(...mereRain.map(({ name }) => name));
  const notes = new Set([...read.notes, ...describe(tables, leftOut, options)]);
  const first = Math.min(...tables.map(({ first }) => first));
  const last = Math.max(...tables.map(({ last }) => last));

  function* rows(onProgress: OnProgress) {
    for (const [at, table] of tables.entries()) {
      for (const { place, members, share } of table.rows.places()) {
        onProgress((at + share) / tables.length);
        const series = seriesOf(members, table, options).filter(({ reading }) => !mereRain.includes(reading));
        if (series.length === 0) continue;
        const ends = series.flatMap(({ timeline: { days } }) => [days[0]?.day ?? NaN, days.at(-1)?.day ?? NaN]);
        const days = new DayTable(layout, 1, Math.min(...ends), Math.max(...ends) - Math.min(...ends) + 1, notes);
        series.sort((a, b) => finalLast(a.reading, b.reading));
        for (const { reading, samples, timeline } of series) days.add(0, reading, samples, timeline);

        const measured = place.measured === 1;
        // A forecast that lists its own points is a grid, and each point fills its own cell.
        const isStation = measured || table.columns.lat === undefined || table.columns.lon === undefined;
        const radius = options.radius ?? (isStation ? STATION_RADIUS_KM : 0);
        if (radius > 0) notes.add(`A station serves the cells within ${radius} km.`);
        const station = isStation || radius > 0 ? stationAt(place) : undefined;
        const run = runOf(first, last, place.run || options.run);
        const served = cellsServed(place, radius);
        for (const { cell, km } of served) yield* days.rows(0, cell, { measured, distanceKm: km, station, run });
      }
    }
  }
  return { parts: layout.parts, notes, rows };
}

export async function openCsv(path: string, options: ImportOptions) {
  const text = await readText(path, options);
  const ended = options.unended ? text.slice(0, text.lastIndexOf("\n") + 1) : text;
  try {
    const source = understand(ended, options);
    const cut = `Left out: the last line, ${quoted(text.slice(ended.length))}, which has no line break and may be cut off.`;
    if (ended.length < text.length) source.notes.add(cut);
    return source;
  } catch (error) {
    if (!(error instanceof Refusal && text.includes("\ufffd"))) throw error;
    throw new Refusal(`${error.message} The file is not UTF-8: name its encoding, as in --encoding windows-1252.`);
  }
}
