import { isOneOf } from "@allergy-diary/domain";
import { bySpelling, fold } from "../names";
import { type ImportOptions, ROLES } from "../options";
import { conversionOf, type Reading, recognise } from "../quantities";
import { quoted, Refusal } from "../refusal";

type Role = (typeof ROLES)[number];

const ROLE_NAMES = bySpelling<Exclude<Role, "ignore">>({
  date: "date datetime timestamp referencetimestamp validtime datum fecha",
  time: "time hour",
  lat: "lat latitude",
  lon: "lon lng long longitude",
  station: "station stn stationabbr stationid stationname site location city",
  source: "source",
  taxon: "taxon taxa latname latinname species allergen pollentype type variable parameter pollen",
  value: "value count concentration conc pollencount grains grainsm3",
  factor: "factor",
});

/** A wide file's column, or one of the names in a long file's taxon column. */
export interface NamedReading extends Reading {
  name: string;
  scale: number;
  offset: number;
}

/** `Tree (grains/m³)` is a name and a unit. In `Betula (birch)` the brackets only say it again. */
function splitUnit(name: string) {
  const [, bare = name, unit] = /^(.+?)\s*[([]([^)\]]*)[)\]]$/.exec(name) ?? [];
  return { bare, unit: unit && !recognise(unit) ? unit : undefined };
}

export function meaningOf(name: string, { meanings }: ImportOptions): Role | (() => NamedReading) | undefined {
  const { bare, unit } = splitUnit(name);
  const given = meanings.get(fold(name)) ?? meanings.get(fold(bare));
  if (isOneOf(ROLES, given)) return given;
  const reading = recognise(bare, given);
  // An unknown unit is refused only once the name turns out to be used.
  if (reading) return () => ({ ...reading, name, ...conversionOf(reading.quantity, name, unit) });
  return ROLE_NAMES.get(fold(bare));
}

/** How much a line looks like the header: it needs a date, and then every known name counts. */
export function headerScore(cells: string[], options: ImportOptions) {
  const meanings = cells.map((cell) => meaningOf(cell, options)).filter(Boolean);
  return meanings.includes("date") || meanings.includes("time") ? meanings.length : 0;
}

export function readHeader(header: string[], options: ImportOptions) {
  const roles: Partial<Record<Role, number>> = {};
  const wide: (NamedReading & { column: number })[] = [];
  const unknown: string[] = [];
  header.forEach((name, column) => {
    const meaning = meaningOf(name, options);
    if (meaning === undefined) unknown.push(name);
    else if (typeof meaning === "function") wide.push({ ...meaning(), column });
    else if (roles[meaning] === undefined || options.meanings.has(fold(name))) roles[meaning] = column;
  });

  // In a long file, other readings would repeat on each of a day's rows.
  if (roles.taxon !== undefined && roles.value !== undefined) unknown.push(...wide.splice(0).map(({ name }) => name));
  for (const reading of wide) {
    const twin = wide.find((other) => other.id === reading.id && other !== reading);
    if (twin) {
      throw new Refusal(
        `The columns ${quoted(reading.name)} and ${quoted(twin.name)} hold the same thing. ` +
          "Remove one, or leave it out with --column NAME=ignore.",
      );
    }
  }
  const { date = roles.time as number, time, ...others } = roles;
  return { ...others, date, time: time === date ? undefined : time, wide, unknown: unknown.filter(Boolean) };
}

export type Columns = ReturnType<typeof readHeader>;
