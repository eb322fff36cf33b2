import { fold } from "../names";
import type { ImportOptions } from "../options";
import { isMereRain } from "../readings";
import { quoted, Refusal } from "../refusal";
import { conversionOf, inUnit, knowsUnit } from "../units";
import { meaningOf, type NamedReading, type Role } from "./column-names";
import type { Scorer } from "./table";

/** A header needs a date, and then every known name counts. */
export const headerScorer =
  (options: ImportOptions): Scorer =>
  (cells) => {
    const meanings = cells.map((cell) => meaningOf(cell, options)).filter(Boolean);
    const has = (...roles: Role[]) => roles.every((role) => meanings.includes(role));
    const dated = has("date") || has("time") || has("day") || has("year", "doy");
    const filled = has("taxon", "value") || meanings.some((meaning) => typeof meaning === "object");
    return { points: dated ? meanings.length : 0, complete: dated && filled };
  };

export type WideReading = NamedReading & { column: number };

const isInOurUnit = ({ quantity, name, unit }: NamedReading) =>
  unit !== undefined && knowsUnit(quantity, unit) && conversionOf(quantity, name, unit).scale === 1;

/** Leaves out what another column says better: rain beside precipitation, and °F beside the same in °C. */
function withoutRepeats(wide: WideReading[]) {
  const twinsOf = (reading: WideReading) => wide.filter((other) => other.id === reading.id && other !== reading);
  const isConverted = (reading: WideReading) =>
    reading.unit && !isInOurUnit(reading) && twinsOf(reading).some(isInOurUnit);
  const kept = wide.filter((reading) => !isMereRain(reading, wide) && !isConverted(reading));
  for (const reading of kept) {
    const twin = twinsOf(reading).find((other) => kept.includes(other));
    if (!twin) continue;
    throw new Refusal(
      `The columns ${quoted(reading.name)} and ${quoted(twin.name)} hold the same thing. ` +
        "Remove one, or leave it out with --column NAME=ignore.",
    );
  }
  return kept;
}

export function readHeader(header: string[], options: ImportOptions) {
  const roles: Partial<Record<Role, number>> = {};
  const named: WideReading[] = [];
  const [unknown, unitColumns]: [number[], number[]] = [[], []];
  header.forEach((name, column) => {
    const meaning = meaningOf(name, options);
    if (meaning === undefined) unknown.push(column);
    else if (typeof meaning === "object") named.push({ ...meaning, ...inUnit(meaning, meaning.unit), column });
    else if (meaning === "unit") unitColumns.push(column);
    else if (roles[meaning] === undefined || options.meanings.has(fold(name))) roles[meaning] = column;
  });

  // In a long file, other readings would repeat on each of a day's rows.
  const wide = roles.taxon !== undefined && roles.value !== undefined ? [] : withoutRepeats(named);
  const unused = named.filter((reading) => !wide.includes(reading)).map(({ column }) => column);
  const leftOut = header.filter((name, column) => name && (unknown.includes(column) || unused.includes(column)));
  return { ...roles, wide, unitColumns, unknown, leftOut };
}

export type Columns = ReturnType<typeof readHeader>;
