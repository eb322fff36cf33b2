import type { Point } from "@allergy-diary/domain";
import type { ImportOptions } from "../options";
import { quoted, Refusal } from "../refusal";
import { isUnit } from "../units";
import { meaningOf } from "./column-names";
import { plainNumber, RANGES } from "../coordinates";
import { cellsOf } from "./table";
import { type Zone, zoneFrom } from "./zones";

export interface StatedPlace extends Point {
  zone: Zone | undefined;
}

/** A small table of places, as Open-Meteo writes: each by its station's name, or by "" where there is only one. */
function tableOfPlaces(lines: string[][], options: ImportOptions) {
  const places = new Map<string, StatedPlace>();
  const rolesIn = (cells: string[]) => cells.map((cell) => meaningOf(cell, options));
  const top = lines
    .slice(0, 100)
    .findIndex(
      (cells) =>
        ["lat", "lon"].every((role) => rolesIn(cells).includes(role as "lat")) &&
        !cells.some((cell) => /^[-+]?\d/.test(cell)),
    );
  const header = lines[top] ?? [];
  const [lat, lon, station, zone] = (["lat", "lon", "station", "zone"] as const).map((role) =>
    rolesIn(header).indexOf(role),
  ) as [number, number, number, number];
  for (const cells of top === -1 ? [] : lines.slice(top + 1)) {
    if (!cells[lat] || !cells[lon]) break;
    if (places.has(cells[station] ?? ""))
      throw new Refusal("The lines above the table give two positions under one name.");
    places.set(cells[station] ?? "", {
      lat: plainNumber(cells[lat], "latitude", RANGES.lat),
      lon: plainNumber(cells[lon], "longitude", RANGES.lon),
      zone: zoneFrom(cells[zone] ?? "", header[zone]),
    });
  }
  return places;
}

/** Decimal degrees only: a number that goes on in minutes is not taken for its whole degrees. */
const degreesAfter = (name: string) =>
  new RegExp(
    String.raw`\b${name}\b(?:\s*\(.*?\))?[\s:=,;"]+([-+−]?\d+(?:[.,]\d+)?(?![.,]?\d|\s*[°:]? *\d)\s?°?(?:\s?[NSEW]\b)?)`,
    "i",
  );
const [LATITUDE, LONGITUDE] = [degreesAfter("lat(?:itude)?"), degreesAfter("(?:lon(?:g|gitude)?|lng)")];
const OFFSET = /\b(utc.offset\w*)[ \t:=,;"]+([-+\d:.]+)/i;
const ZONE =
  /\btime ?_?zone[ \t:=,;"]+((?:utc|gmt) ?[-+−][\d:]+|[\w/+:-]+)|\btime(?:s|stamps?)?\b[^\d\n]*?\b((?:utc|gmt)\b(?: ?[-+−][\d:]+)?)/i;
/** Units that no sentence holds by chance. */
const UNIT =
  /°\s?[CF]\b|\b(?:fahrenheit|celsius|kelvin|mph|knots|inch(?:es)?|pp[bm]|km\/h|m\/s)\b|(?<!\p{L})[µμum]g\/m[3³]/giu;
const UNITS_LINE = /^\W*units?[ \t]*[:=,;\t]\W*?([^\s,;].*?)[\s,;]*$/im;
const IMPERIAL = ["°F", "in", "mph"];

function unitsIn(text: string) {
  const named = [...text.matchAll(UNIT)].map(([unit]) => unit);
  const stated = UNITS_LINE.exec(text)?.[1]?.replaceAll('"', "");
  if (!stated || /^(metric|si)$/i.test(stated)) return named;
  if (/^(imperial|us|english)$/i.test(stated)) return [...named, ...IMPERIAL];
  const listed = [stated, ...stated.split(/\s*[,;\t]\s*/)].filter(isUnit);
  if (listed.length > 0 || named.length > 0) return [...named, ...listed];
  throw new Refusal(
    `The file's unit is ${quoted(stated)}, which is not known. Convert the values, and correct that line.`,
  );
}

/** What the lines above a file's tables say of its place, its clock and its units. */
export function readPreamble(lines: string[], separator: string, options: ImportOptions) {
  const text = lines.join("\n");
  const places = tableOfPlaces(
    lines.map((line) => cellsOf(line.replace(/^#\s*/, ""), separator)),
    options,
  );
  const [offset, named] = [OFFSET.exec(text), ZONE.exec(text)];
  const zoneStated = [...places.values()].some((place) => place.zone !== undefined);
  const zone = zoneStated
    ? undefined
    : offset
      ? zoneFrom(offset[2] ?? "", offset[1])
      : zoneFrom(named?.[1] ?? named?.[2] ?? "");
  const [lat, lon] = [LATITUDE.exec(text)?.[1], LONGITUDE.exec(text)?.[1]];
  if (places.size === 0 && lat && lon) {
    places.set("", {
      lat: plainNumber(lat.trim(), "latitude", RANGES.lat),
      lon: plainNumber(lon.trim(), "longitude", RANGES.lon),
      zone,
    });
  }
  return { places, zone, units: unitsIn(text) };
}

export type Preamble = ReturnType<typeof readPreamble>;
