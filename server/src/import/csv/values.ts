import { WITHDRAWN } from "../../store";
import type { ImportOptions } from "../options";
import { impossible, isPlaceholder, isPollen, QUANTITIES } from "../quantities";
import { BadRow, quoted, Refusal } from "../refusal";
import { askForUnit, converted, type Converted, knowsUnit } from "../units";
import { type NamedReading, unitOfValues } from "./column-names";
import type { Columns } from "./columns";
import { type numberReader, plainNumber } from "./numbers";
import type { Table } from "./table";

/** Units that no sentence holds by chance. After a number, as in "a 5 inch gauge", one measures something else. */
const UNIT_IN_PROSE = /(?<!\d[ -]?)(?:°\s?F\b|\b(?:fahrenheit|kelvin|inches|(?<=\()inch|cm|pp[bm]|mg\/m[3³]))/giu;
const UNITS_LINE = /^\W*units?[ \t]*[:=,;\t](?!\W*(metric|si)\b)/im;

/** Finds each value's unit: the operator's, then its row's, then its column's. None is taken from prose. */
export function unitReader({ header, units, above }: Table, columns: Columns, options: ImportOptions) {
  const ownsUnitColumn = columns.units.length === 1 && columns.wide.length <= 1;
  const unitColumn = ownsUnitColumn ? (columns.units[0] ?? -1) : -1;
  const valuesUnit = columns.long ? unitOfValues(header[columns.value ?? -1] ?? "") : undefined;
  const inProse = above.match(UNIT_IN_PROSE) ?? [];

  const known = new Map<string, Converted>();
  return (reading: NamedReading, column: number, cells: string[]) => {
    const { name, quantity } = reading;
    const key = columns.long || unitColumn >= 0 ? `${name}\n${cells[unitColumn]}` : name;
    const held = known.get(key);
    if (held) return held;
    const found = converted(reading, name, cells[unitColumn] || units[column] || reading.unit || valuesUnit, options);
    const isMentioned = UNITS_LINE.test(above) || inProse.some((unit) => knowsUnit(quantity, unit));
    known.set(key, found);
    if (found.unit || (!isMentioned && (columns.units.length === 0 || ownsUnitColumn))) return found;
    const where = isMentioned ? "the lines above the table" : "the columns of units";
    throw new Refusal(`no unit is taken from ${where}. Give that of ${quoted(name)} with ${askForUnit(name)}.`);
  };
}

/** Reads a cell in our unit, or as `WITHDRAWN` where it says that there is no value. */
export const valueReader =
  ({ header }: Table, { factor }: Columns, numbers: ReturnType<typeof numberReader>) =>
  ({ quantity, name, unit, scale, offset }: Converted, cells: string[], column: number) => {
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
