import { isOneOf, POLLEN_TYPES } from "@allergy-diary/domain";
import type { Field } from "../store";
import { microgramsPerPpb, type Pollutant, usAqi } from "./aqi";
import { bySpelling, fold, wordsOf } from "./names";
import { quoted, Refusal } from "./refusal";
import { findTaxon } from "./taxa";

export type Statistic = "mean" | "max" | "min" | "sum" | "max8h";
type Conversion = readonly [scale: number, offset?: number];

/** How readings of one kind become a day's values. */
interface Rules {
  gives: { field: Field; by: Statistic; then?: (value: number) => number }[];
  /** What is physically possible, in our unit. */
  range: readonly [number, number];
  /** From each unit, as `unitKey` spells it, to ours. */
  units: Record<string, Conversion>;
}

const same = (list: string, ...conversion: Conversion) =>
  Object.fromEntries(list.split(" ").map((unit) => [unit, conversion]));

const TEMPERATURE = {
  range: [-95, 65],
  units: {
    ...same("c degc degreec degreesc celsius degreecelsius degreescelsius", 1),
    ...same("k degk kelvin", 1, -273.15),
    ...same("f degf degreesf fahrenheit", 5 / 9, -160 / 9),
  },
} as const;

const pollen = (field: Field): Rules => ({
  gives: [{ field, by: "mean" }],
  range: [0, 10_000_000],
  units: same("m3 1m3 nom3 perm3 pm3 grainm3 grainsm3 grainsperm3 pollenm3 sporesm3 countm3 numberm3", 1),
});

const pollutant = (name: Pollutant, by: Statistic): Rules => ({
  gives: [{ field: "aqi", by, then: (micrograms) => usAqi(name, micrograms) }],
  range: [0, 1_000_000],
  units: {
    ...same("ugm3", 1),
    ...same("mgm3", 1e3),
    ...same("kgm3", 1e9),
    ...same("ppb", microgramsPerPpb(name)),
    ...same("ppm", 1e3 * microgramsPerPpb(name)),
  },
});

const rules = <Name extends string>(table: Record<Name, Rules>) => table;

export const QUANTITIES = rules({
  tree: pollen("tree"),
  grass: pollen("grass"),
  weed: pollen("weed"),
  mould: pollen("mould"),
  aqi: { gives: [{ field: "aqi", by: "max", then: Math.round }], range: [0, 1000], units: same("1 us usaqi", 1) },
  pm25: pollutant("pm25", "mean"),
  pm10: pollutant("pm10", "mean"),
  o3: pollutant("o3", "max8h"),
  no2: pollutant("no2", "max"),
  so2: pollutant("so2", "max"),
  co: pollutant("co", "max8h"),
  temperature: {
    ...TEMPERATURE,
    gives: [
      { field: "tempMaxC", by: "max" },
      { field: "tempMinC", by: "min" },
    ],
  },
  tempMaxC: { ...TEMPERATURE, gives: [{ field: "tempMaxC", by: "max" }] },
  tempMinC: { ...TEMPERATURE, gives: [{ field: "tempMinC", by: "min" }] },
  humidityPct: {
    gives: [{ field: "humidityPct", by: "mean" }],
    range: [0, 100],
    units: { ...same("% percent pct", 1), ...same("1 0 01 fraction", 100) },
  },
  precipMm: {
    gives: [{ field: "precipMm", by: "sum" }],
    range: [0, 2000],
    units: { ...same("mm kgm2 mmd mmday", 1), ...same("cm", 10), ...same("m", 1000), ...same("in inch inches", 25.4) },
  },
  precipRate: {
    gives: [{ field: "precipMm", by: "mean", then: (mmPerHour) => mmPerHour * 24 }],
    range: [0, 500],
    units: { ...same("mmh mmhr", 1), ...same("mmd mmday", 1 / 24), ...same("mms kgm2s", 3600), ...same("ms", 3.6e6) },
  },
  windKph: {
    gives: [{ field: "windKph", by: "mean" }],
    range: [0, 450],
    units: { ...same("kmh kph", 1), ...same("ms", 3.6), ...same("mph", 1.609), ...same("kn kt knot knots", 1.852) },
  },
});
export type Quantity = keyof typeof QUANTITIES;

const SPELLINGS = bySpelling<Quantity>({
  tree: "tree trees",
  grass: "grass grasses",
  weed: "weed weeds",
  mould: "mould moulds mold molds fungi fungal",
  aqi: "aqi usaqi",
  pm25: "pm25 pm2p5",
  pm10: "pm10",
  o3: "o3 ozone",
  no2: "no2 nitrogendioxide",
  so2: "so2 sulphurdioxide sulfurdioxide",
  co: "co carbonmonoxide",
  temperature: "temperature temp tempc temperature2m t2m tas",
  tempMaxC: "tempmaxc tempmax maxtemp tmax tasmax temperaturemax maxtemperature temperature2mmax",
  tempMinC: "tempminc tempmin mintemp tmin tasmin temperaturemin mintemperature temperature2mmin",
  humidityPct: "humiditypct humidity relativehumidity relativehumidity2m relativehumidity2mmean rh r2 hurs",
  precipMm: "precipmm precip precipitation precipitationsum rain rainmm rainfall",
  precipRate: "preciprate",
  windKph: "windkph wind windspeed windspeed10m windspeed10mmean sfcwind",
});

/** A column, taxon or variable that the import can use. */
export interface Reading {
  quantity: Quantity;
  /** Two readings with one id would count the same thing twice. */
  id: string;
  /** A field's own value, such as a type's total, replaces what taxa, pollutants or hourly values add up to. */
  final: boolean;
}

export function readingOf(quantity: Quantity, id: string = quantity): Reading {
  return { quantity, id, final: id === QUANTITIES[quantity].gives[0]?.field };
}

const FILLERS = new Set("pollen count counts conc concentration spores total sp spp type grains per m3".split(" "));

/** What a name stands for. `given` is the operator's word for it, from `--column`. */
export function recognise(name: string, given?: string): Reading | undefined {
  if (given !== undefined) {
    const quantity = SPELLINGS.get(fold(given));
    // Several columns may be given to one pollen type, and are then added up.
    return quantity && readingOf(quantity, isOneOf(POLLEN_TYPES, quantity) ? `given ${fold(name)}` : quantity);
  }
  const words = wordsOf(name.replace(/([a-z])(Pollen|Count)/g, "$1 $2")).filter((word) => !FILLERS.has(word));
  const quantity = SPELLINGS.get(words.join(""));
  if (quantity) return readingOf(quantity);
  const taxon = findTaxon(name, words);
  return taxon && readingOf(taxon.type, taxon.id);
}

/** `m s**-1` and `m/s` are both `ms`. CAMS writes µ in a broken encoding, so any odd start before `g` is taken as µ. */
const unitKey = (unit: string) =>
  unit
    .replace(/^[^ -~]+(?=g)/, "u")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[-−]1\b/g, "")
    .replace(/[^a-z0-9%]/g, "");

export const knowsUnit = (quantity: Quantity, unit: string) => Object.hasOwn(QUANTITIES[quantity].units, unitKey(unit));

export function conversionOf(quantity: Quantity, name: string, unit: string | undefined) {
  if (unit && !knowsUnit(quantity, unit)) {
    throw new Refusal(
      `${quoted(name)} is in ${quoted(unit)}, which is no unit of ${quantity}. ` +
        `Convert it, or leave it out with --column ${quoted(`${name}=ignore`)}.`,
    );
  }
  const [scale, offset = 0] = (unit && QUANTITIES[quantity].units[unitKey(unit)]) || [1];
  return { scale, offset };
}

export const impossible = (quantity: Quantity, value: number) =>
  `${Number(value.toPrecision(6))} is outside the possible range of ${quantity}, ${QUANTITIES[quantity].range.join(" to ")}`;
