import { type ImportOptions, STATION_RADIUS_KM } from "../options";
import { QUANTITIES } from "../quantities";
import { listed, quoted } from "../refusal";
import type { ReadTable } from "./read-table";
import { hasPositions } from "./row-places";

/** What the operator should know about how the tables were read. */
export function describe(tables: ReadTable[], alsoLeftOut: string[], options: ImportOptions) {
  const notes = [];
  const leftOut = [...tables.flatMap(({ columns }) => columns.leftOut), ...alsoLeftOut];
  const empty = tables.flatMap((table) => table.empty);
  if (leftOut.length > 0) notes.push(`Columns left out: ${listed(leftOut)}.`);
  if (empty.length > 0) notes.push(`Empty columns, which change nothing: ${listed(empty)}.`);
  if (tables.some(({ columns }) => columns.factor !== undefined))
    notes.push("Counts were multiplied by the factor column.");
  const readings = tables.flatMap(({ rows }) => rows.readings);
  const converted = readings.filter(({ scale, offset }) => scale !== 1 || offset !== 0);
  if (converted.length > 0)
    notes.push(
      `Converted: ${converted.map(({ name, unit }) => `${quoted(name)} from ${quoted(unit ?? "")}`).join(", ")}.`,
    );
  for (const total of readings.filter(({ final }) => final)) {
    const parts = readings.filter((part) => !part.final && QUANTITIES[part.quantity].gives[0]?.field === total.id);
    if (parts.length > 0)
      notes.push(`${quoted(total.name)} was taken to include ${listed(parts.map(({ name }) => name))}.`);
  }
  if (!options.source && tables.some(({ columns }) => columns.source === undefined)) {
    notes.push("Loaded as forecast; for measurements add --source measured.");
  }
  const hasStations = tables.some(({ columns, rows }) => !hasPositions(columns) || rows.measured.includes(1));
  if (options.radius ?? hasStations)
    notes.push(`A station serves the cells within ${options.radius ?? STATION_RADIUS_KM} km.`);
  return notes;
}
