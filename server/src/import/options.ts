import { DATE_ORDERS, fold } from "@allergy-diary/domain/spellings";
import { normalizeEncoding } from "@exodus/bytes/encoding-lite.js";
import { parseArgs } from "node:util";
import { z } from "zod";
import { QUANTITIES } from "./quantities";
import { recognise } from "./readings";
import { quoted, Refusal } from "./refusal";

/** What a CSV column can be, besides a reading. */
export const ROLES = [
  ...(["date", "year", "month", "day", "doy", "time", "minute", "zone", "run"] as const),
  ...(["lat", "lon", "station", "source", "taxon", "value", "unit", "factor", "ignore"] as const),
] as const;

export const STATION_RADIUS_KM = 25;

const numberFrom = (least: number, most: number) =>
  z.string().min(1).pipe(z.coerce.number<string>().min(least).max(most));

const moment = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], "write it as 2026-05-13 or 2026-05-13T12:00:00Z")
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)).max(new Date("2100-01-01")));

const schema = z.object({
  lat: numberFrom(-90, 90).optional(),
  lon: numberFrom(-180, 180).optional(),
  radius: numberFrom(0, 100).optional(),
  source: z.enum(["measured", "forecast"]).optional(),
  station: z.string().optional(),
  column: z.array(z.string()).default([]),
  unit: z.array(z.string()).default([]),
  run: moment.optional(),
  written: moment.optional(),
  "date-order": z.enum(DATE_ORDERS).optional(),
  decimal: z.enum(["point", "comma"]).optional(),
  year: z
    .string()
    .regex(/^(19|20)\d\d$/, "write it as 2026")
    .optional(),
  zone: z.string().optional(),
  accumulated: z.enum(["run", "day", "no"]).optional(),
  encoding: z
    .string()
    .refine(
      (label) => /^(utf|windows|iso-8859|koi8|mac|ibm)/.test(normalizeEncoding(label) ?? ""),
      "write it as windows-1252",
    )
    .optional(),
  /** From the inbox: the modification time at which it found the file at rest. */
  seen: numberFrom(-Infinity, Infinity).optional(),
  utc: z.boolean().default(false),
  daily: z.boolean().default(false),
  /** From the inbox: the file's last line may be cut off. */
  unended: z.boolean().default(false),
});

function parseColumn(pair: string) {
  const split = pair.lastIndexOf("=");
  const [name, meaning] = [pair.slice(0, split), pair.slice(split + 1).toLowerCase()];
  if (split < 1 || !(ROLES.some((role) => role === meaning) || recognise(name, meaning))) {
    const meanings = [...Object.keys(QUANTITIES), ...ROLES].join(", ");
    throw new Refusal(`--column ${quoted(pair)}: write NAME=MEANING, where MEANING is a taxon or one of ${meanings}.`);
  }
  return [fold(name), meaning] as const;
}

function parseUnit(pair: string) {
  const [, name, unit] = /^(.+)=(.+)$/.exec(pair) ?? [];
  if (!name || !unit) throw new Refusal(`--unit ${quoted(pair)}: write NAME=UNIT, as in tmax=F.`);
  return [fold(name), unit] as const;
}

function splitArguments(args: string[]) {
  // parseArgs takes the value in `--lon -71.1` for another option.
  const joined = args.join("\0").replace(/(^|\0)(--lat|--lon)\0-/g, "$1$2=-");
  const kindOf = (name: string) =>
    ({
      type: /^(utc|daily|unended)$/.test(name) ? "boolean" : "string",
      multiple: /^(column|unit)$/.test(name),
    }) as const;
  const options = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, kindOf(name)]));
  try {
    return parseArgs({ args: joined.split("\0").filter(Boolean), allowPositionals: true, options });
  } catch (error) {
    throw new Refusal(error instanceof Error ? error.message : String(error));
  }
}

export function parseImportArguments(args: string[]) {
  const { values, positionals } = splitArguments(args);
  const parsed = schema.safeParse(values);
  if (!parsed.success) {
    throw new Refusal(parsed.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`).join("\n"));
  }
  const { lat, lon, column, unit, "date-order": dateOrder, utc, zone = utc ? "UTC" : undefined, ...rest } = parsed.data;
  if ((lat === undefined) !== (lon === undefined)) throw new Refusal("--lat and --lon go together.");
  const position = lat !== undefined && lon !== undefined ? { lat, lon } : undefined;
  /** The operator's meaning for each folded name. */
  const meanings = new Map(column.map(parseColumn));
  const units = new Map(unit.map(parseUnit));
  // `*` folds to nothing.
  const ignoreUnknown = meanings.get("") === "ignore";
  return { files: positionals, options: { ...rest, position, zone, dateOrder, meanings, units, ignoreUnknown } };
}

export type ImportOptions = ReturnType<typeof parseImportArguments>["options"];
