import { fold } from "../names";
import type { ImportOptions } from "../options";
import { inUnit, conversionOf, givenUnit, knowsUnit } from "../units";
import { quoted, Refusal } from "../refusal";
import { type NamedReading, unitOfValues, withoutBrackets } from "./column-names";
import type { Columns } from "./columns";
import type { Table } from "./table";

/** A reading in the unit that it turned out to have, if the file or the operator states one. */
export type ConvertedReading = NamedReading & ReturnType<typeof conversionOf> & { unitGiven: boolean };

/** Finds each value's unit: the operator's, then its row's, its column's, and last one named above the table. */
export function unitReader({ header, units }: Table, columns: Columns, above: string[], options: ImportOptions) {
  const long = columns.wide.length === 0;
  const valuesUnit = long
    ? (givenUnit(header[columns.value as number] ?? "", options) ?? unitOfValues(header[columns.value as number] ?? ""))
    : undefined;
  const fits = (reading: NamedReading, unit: string) => knowsUnit(inUnit(reading, unit).quantity, unit);

  /** The column `ozone_unit` is for ozone alone, and `unit` is for each reading that can have what it holds. */
  const ownerOf = (column: number) =>
    columns.wide.find(({ name }) => fold(header[column] ?? "").replace(/units?$/, "") === fold(withoutBrackets(name)));

  function inRow(reading: NamedReading, cells: string[]) {
    const stated = columns.unitColumns.filter((column) => cells[column]);
    const own = stated.find((column) => long || ownerOf(column)?.id === reading.id);
    if (own !== undefined) return cells[own];
    const shared = stated.filter((column) => !ownerOf(column)).map((column) => cells[column] as string);
    if (reading.unit) return undefined;
    return shared.find(
      (unit) =>
        fits(reading, unit) || (columns.unitColumns.length === 1 && !columns.wide.some((any) => fits(any, unit))),
    );
  }

  function aboveTable(reading: NamedReading) {
    const fitting = above.filter((unit) => fits(reading, unit));
    const scales = new Set(
      fitting.map((unit) => JSON.stringify(conversionOf(inUnit(reading, unit).quantity, "", unit))),
    );
    if (scales.size <= 1) return fitting[0];
    throw new Refusal(
      `the lines above the table name several units that ${quoted(reading.name)} could have: ${fitting.join(", ")}. ` +
        `Give its own with --unit ${quoted(`${reading.name}=UNIT`)}.`,
    );
  }

  function convert(reading: NamedReading, column: number, cells: string[]): ConvertedReading {
    const given = givenUnit(reading.name, options) ?? givenUnit(withoutBrackets(reading.name), options);
    const unit = given || inRow(reading, cells) || units[column] || reading.unit || valuesUnit || aboveTable(reading);
    const meant = inUnit(reading, unit);
    return {
      ...reading,
      ...meant,
      unit,
      unitGiven: Boolean(given),
      ...conversionOf(meant.quantity, reading.name, unit),
    };
  }

  const known = new Map<NamedReading, Map<string, ConvertedReading>>();
  return (reading: NamedReading, column: number, cells: string[]) => {
    const key = columns.unitColumns.length === 0 ? "" : columns.unitColumns.map((at) => cells[at]).join("\n");
    const byUnits = known.get(reading) ?? (known.set(reading, new Map()).get(reading) as Map<string, ConvertedReading>);
    return byUnits.get(key) ?? (byUnits.set(key, convert(reading, column, cells)).get(key) as ConvertedReading);
  };
}
