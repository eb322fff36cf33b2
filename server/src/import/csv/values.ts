import { withoutBrackets } from "@allergy-diary/domain/spellings";
import { WITHDRAWN } from "../../store";
import type { ImportOptions } from "../options";
import { impossible, isPlaceholder, isPollen, QUANTITIES } from "../quantities";
import { BadRow, quoted, Refusal } from "../refusal";
import { askForUnit, conversionOf, givenUnit, inUnit, knowsUnit } from "../units";
import { type NamedReading, unitOfValues } from "./column-names";
import type { Columns } from "./columns";
import { type NumberReader, plainNumber } from "./numbers";
import type { Table } from "./table";

/** A reading in the unit that it turned out to have, if the file or the operator states one. */
export type ConvertedReading = NamedReading & ReturnType<typeof conversionOf> & { unitGiven: boolean };

/** Units that no sentence holds by chance. After a number, as in "a 5 inch gauge", one measures something else. */
const UNIT_IN_PROSE = /(?<!\d[ -]?)(?:°\s?F\b|\b(?:fahrenheit|kelvin|inch(?:es)?|cm|pp[bm]|mg\/m[3³]))/giu;
const UNITS_LINE = /^\W*units?[ \t]*[:=,;\t](?!\W*(metric|si)\b)/im;

/** Finds each value's unit: the operator's, then its row's, then its column's. None is taken from prose. */
export function unitReader({ header, units, above }: Table, columns: Columns, options: ImportOptions) {
  const ownsUnitColumn = columns.units.length === 1 && columns.wide.length <= 1;
  const unitColumn = ownsUnitColumn ? (columns.units[0] ?? -1) : -1;
  const valuesUnit = columns.long ? unitOfValues(header[columns.value ?? -1] ?? "") : undefined;
  const inProse = above.match(UNIT_IN_PROSE) ?? [];

  function convert(reading: NamedReading, column: number, inRow: string): ConvertedReading {
    const { name, quantity } = reading;
    const given = givenUnit(name, options) ?? givenUnit(withoutBrackets(name), options);
    const unit = given || inRow || units[column] || reading.unit || valuesUnit;
    const isMentioned = UNITS_LINE.test(above) || inProse.some((unit) => knowsUnit(quantity, unit));
    if (!unit && (isMentioned || (columns.units.length > 0 && !ownsUnitColumn))) {
      const where = isMentioned ? "the lines above the table" : "the columns of units";
      throw new Refusal(`no unit is taken from ${where}. Give that of ${quoted(name)} with ${askForUnit(name)}.`);
    }
    const meant = inUnit(reading, unit);
    return { ...reading, ...meant, unit, unitGiven: Boolean(given), ...conversionOf(meant.quantity, name, unit) };
  }

  const known = new Map<NamedReading, Map<string, ConvertedReading>>();
  return (reading: NamedReading, column: number, cells: string[]) => {
    const [inRow, byUnit] = [cells[unitColumn] ?? "", known.get(reading) ?? new Map<string, ConvertedReading>()];
    const converted = byUnit.get(inRow) ?? convert(reading, column, inRow);
    if (!byUnit.has(inRow)) known.set(reading, byUnit.set(inRow, converted));
    return converted;
  };
}

/** Reads a cell in our unit, or as `WITHDRAWN` where it says that there is no value. */
export const valueReader =
  ({ header }: Table, { factor }: Columns, numbers: NumberReader) =>
  ({ quantity, name, unit, scale, offset }: ConvertedReading, cells: string[], column: number) => {
    const cell = quantity === "humidityPct" ? cells[column]?.replace(/\s*%$/, "") : cells[column];
    const written = numbers.read(cell ?? "", header[column] ?? "");
    let value = written * scale + offset;
    if (Number.isNaN(written) || isPlaceholder(written, value, quantity)) return WITHDRAWN;
    if (factor !== undefined && isPollen(quantity)) value *= plainNumber(cells[factor], "factor", [0.001, 1000]);
    const [least, most] = QUANTITIES[quantity].range;
    if (value >= least && value <= most) return value;
    const hint = unit || isPollen(quantity) ? "" : ` If it is in another unit, say which with ${askForUnit(name)}.`;
    throw new BadRow(`${quoted(name)}: ${impossible(quantity, value)}.${hint}`);
  };
