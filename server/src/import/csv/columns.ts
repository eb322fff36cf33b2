import { withoutBrackets } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "../options";
import { distinguishKinds, refuseTwins } from "../overlaps";
import { isMereRain } from "../readings";
import { listed, quoted, Refusal } from "../refusal";
import { givenMeaning, meaningOf, type Role } from "./column-names";

export function isDated(header: string[], options: ImportOptions) {
  const dating: unknown[] = ["date", "time", "day", "doy"];
  return header.some((name) => dating.includes(meaningOf(name, options)));
}

/** A header has a date, and a reading or a long file's two columns. */
export function isHeader(header: string[], options: ImportOptions) {
  const meanings = header.map((name) => meaningOf(name, options));
  const isLong = meanings.includes("taxon") && meanings.includes("value");
  return isDated(header, options) && (isLong || meanings.some((meaning) => typeof meaning === "object"));
}

export function readHeader(header: string[], options: ImportOptions) {
  const meanings = header.map((name) => meaningOf(name, options));
  const all = [...header.keys()];
  const nameOf = (column: number) => header[column] ?? "";
  const roles: Partial<Record<Role, number>> = {};
  for (const role of new Set(meanings)) {
    if (typeof role !== "string" || role === "ignore" || role === "unit") continue;
    const found = all.filter((column) => meanings[column] === role);
    const chosen = found.filter((column) => givenMeaning(nameOf(column), options));
    const [column = 0, other] = chosen.length > 0 ? chosen : found;
    roles[role] = column;
    if (other === undefined) continue;
    const [names, option] = [listed(found.map(nameOf)), `--column ${quoted(`${nameOf(column)}=ignore`)}`];
    throw new Refusal(`The columns ${names} could each be the ${role}. Keep one, as with ${option}.`);
  }

  const named = meanings.flatMap((meaning, column) => (typeof meaning === "object" ? { ...meaning, column } : []));
  // In a long file, other readings would repeat on each of a day's rows.
  const long = roles.taxon !== undefined && roles.value !== undefined;
  const wide = long ? [] : distinguishKinds(named.filter((reading) => !isMereRain(reading, named)));
  refuseTwins(wide);
  const unknown = all.filter((column) => meanings[column] === undefined && nameOf(column));
  const garbled = unknown.map(nameOf).find((name) => withoutBrackets(name).includes("\ufffd"));
  if (garbled && !options.ignoreUnknown) throw new Refusal(`The column ${quoted(garbled)} cannot be read.`);
  const unused = named.filter(({ column }) => !wide.some((reading) => reading.column === column));
  const leftOut = [...unknown.map(nameOf), ...unused.map(({ name }) => name)];
  return { ...roles, long, wide, units: all.filter((column) => meanings[column] === "unit"), unknown, leftOut };
}

export type Columns = ReturnType<typeof readHeader>;
