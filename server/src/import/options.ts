import { DATE_ORDERS, fold } from "@allergy-diary/domain/spellings";
import { normalizeEncoding } from "@exodus/bytes/encoding-lite.js";
import { parseArgs } from "node:util";
import { z } from "zod";
import { QUANTITIES } from "./quantities";
import { recognise } from "./readings";
import { quoted, Refusal } from "./refusal";

const TIME_ROLES = ["date", "year", "month", "day", "doy", "time", "minute", "zone", "run"] as const;
/** What a CSV column can be, besides a reading. */
export const ROLES = [...TIME_ROLES, "lat", "lon", "station", "source", "taxon", "value", "unit", "factor"] as const;
export const STATION_RADIUS_KM = 25;

const number = (from: number, to: number) => z.string().min(1).pipe(z.coerce.number<string>().min(from).max(to));
const MOMENT_USAGE = "write it as 2026-05-13 or 2026-05-13T12:00:00Z";
const date = z.union([z.iso.date(), z.iso.datetime({ offset: true })], MOMENT_USAGE);
const moment = date.pipe(z.coerce.date<string>().min(new Date(0)).max(new Date("2100-01-01")));
const isEncoding = (label: string) => /^(utf|windows|iso-8859|koi8|mac|ibm)/.test(normalizeEncoding(label) ?? "");

const VALUES = z.object({
  ...{ lat: number(-90, 90), lon: number(-180, 180), radius: number(0, 100), station: z.string() },
  ...{ year: number(1900, 2100), zone: z.string(), "date-order": z.enum(DATE_ORDERS), run: moment, written: moment },
  ...{ column: z.array(z.string()), unit: z.array(z.string()), decimal: z.enum(["point", "comma"]) },
  source: z.enum(["measured", "forecast"]),
  accumulated: z.enum(["run", "day", "no"]),
  encoding: z.string().refine(isEncoding, "write it as windows-1252"),
  /** From the inbox: the modification time at which it found the file at rest. */
  seen: number(-Infinity, Infinity),
});
/** `unended` is from the inbox too: the file's last line may be cut off. */
const FLAGS = { utc: z.boolean(), daily: z.boolean(), unended: z.boolean() };
const schema = VALUES.extend(FLAGS).partial();

function parsePair(option: string, pair: string, isKnown: (meaning: string) => unknown, usage: string) {
  const [, name, meaning] = /^(.+)=(.+)$/.exec(pair) ?? [];
  if (name && meaning && isKnown(meaning)) return [fold(name), meaning.toLowerCase()] as const;
  throw new Refusal(`--${option} ${quoted(pair)}: write ${usage}.`);
}

const MEANINGS: string[] = [...Object.keys(QUANTITIES), ...ROLES, "ignore"];
const isMeaning = (text: string) => MEANINGS.includes(text.toLowerCase()) || recognise("", text);
const COLUMN_USAGE = `NAME=MEANING, where MEANING is a taxon or one of ${MEANINGS.join(", ")}`;

function splitArguments(given: string[]) {
  // parseArgs takes the value in `--lon -71.1` for another option.
  const joined = given.join("\0").replace(/(^|\0)(--lat|--lon|--zone)\0-/g, "$1$2=-");
  const kindOf = (name: string) =>
    ({ type: name in FLAGS ? "boolean" : "string", multiple: /column|unit/.test(name) }) as const;
  const options = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, kindOf(name)]));
  try {
    return parseArgs({ args: joined.split("\0").filter(Boolean), allowPositionals: true, options });
  } catch (error) {
    throw new Refusal(error instanceof Error ? error.message : String(error));
  }
}

export function parseImportArguments(args: string[]) {
  const { values, positionals } = splitArguments(args);
  const { data, error } = schema.safeParse(values);
  if (error) throw new Refusal(error.issues.map(({ path, message }) => `--${path.join()}: ${message}`).join("\n"));
  const { lat, lon, column = [], unit = [], utc, zone = utc ? "UTC" : "", ...rest } = data;
  if ((lat === undefined) !== (lon === undefined)) throw new Refusal("--lat and --lon go together.");
  const position = lat !== undefined && lon !== undefined ? { lat, lon } : undefined;
  /** The operator's meaning for each folded name. `*` folds to nothing. */
  const meanings = new Map(column.map((pair) => parsePair("column", pair, isMeaning, COLUMN_USAGE)));
  const units = new Map(unit.map((pair) => parsePair("unit", pair, Boolean, "NAME=UNIT, as in tmax=F")));
  const ignoreUnknown = meanings.get("") === "ignore";
  return { files: positionals, options: { ...rest, position, zone, meanings, units, ignoreUnknown } };
}

export type ImportOptions = ReturnType<typeof parseImportArguments>["options"];
