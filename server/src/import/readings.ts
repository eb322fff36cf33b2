import { isOneOf, POLLEN_TYPES } from "@allergy-diary/domain";
import { bySpelling, fold, wordsOf } from "@allergy-diary/domain/spellings";
import type { Field, Part } from "../store";
import { isPollen, QUANTITIES, type Quantity } from "./quantities";
import { findTaxon } from "./taxa";

const RAIN = ["rain", "rainfall", "rainmm"];

const SPELLINGS = bySpelling<Quantity>({
  ...{ tree: "tree trees", grass: "grass grasses", weed: "weed weeds", mould: "mould moulds mold molds fungi fungal" },
  ...{ aqi: "aqi usaqi", pm25: "pm25 pm2p5", pm10: "pm10", o3: "o3 ozone" },
  no2: "no2 nitrogendioxide",
  so2: "so2 sulphurdioxide sulfurdioxide",
  co: "co carbonmonoxide",
  temperature: "temperature temp tempc temperature2m t2m tas",
  tempMaxC: "tempmaxc tempmax maxtemp tmax t2mmax tasmax temperaturemax maxtemperature temperature2mmax",
  tempMinC: "tempminc tempmin mintemp tmin t2mmin tasmin temperaturemin mintemperature temperature2mmin",
  humidityPct: "humiditypct humidity relativehumidity relativehumidity2m rh rh2m r2 hurs",
  precipMm: `precipmm precip precipitation precipitationsum prcp ${RAIN.join(" ")}`,
  precipRate: "preciprate",
  windKph: "windkph wind windspeed windspeed10m sfcwind",
});

/** A column, taxon or variable that the import can use. */
export interface Reading {
  quantity: Quantity;
  /** Two readings with one id would count the same thing twice. */
  id: string;
  /** A field's own value, such as a type's total, as opposed to a taxon, a pollutant or hourly values. */
  final: boolean;
}

export function readingOf(quantity: Quantity, id: string = quantity): Reading {
  return { quantity, id, final: id === QUANTITIES[quantity].gives[0]?.field };
}

/** Taxa and pollutants are stored one by one, so that those of several files combine. */
export const partOf = ({ quantity, id, final }: Reading, field: Field): Part =>
  !final && (isPollen(quantity) || field === "aqi") ? `${field}:${id}` : field;

/** Rain is the precipitation only in a file that gives nothing fuller: it leaves out showers and snow. */
export const isMereRain = (reading: Reading, all: readonly Reading[]) =>
  reading.id === "rain" && all.some(({ id }) => id === "precipMm" || id === "precipRate");

const FILLERS = wordsOf(`pollen count counts conc concentration spores total sum all sp spp type grains per m3
  daily avg average mean air 2m 10m`);
const SYNONYMS = bySpelling({ max: "maximum high highest", min: "minimum low lowest" });
const THE_REST = /^(others?|rest|undiff|undifferentiated|unidentified)$/;

/** Whether words such as "daily mean" or "2 m" say how a value was taken, and nothing of its unit. */
export const isQualifier = (text: string) =>
  wordsOf(text.replace(/^(2|10) m$/, "$1m")).every(
    (word) => (FILLERS.includes(word) && word !== "per") || SYNONYMS.has(word) || /^(max|min|hourly|\d+h)$/.test(word),
  );

function byName(name: string): Reading | undefined {
  const all = wordsOf(name.replace(/([a-z])(Pollen|Count)/g, "$1 $2").replace(/\b(2|10) m\b/, "$1m"));
  const words = all.filter((word) => !FILLERS.includes(word) && !THE_REST.test(word));
  const spelling = words.map((word) => SYNONYMS.get(word) ?? word).join("");
  const [quantity, taxon] = [SPELLINGS.get(spelling), findTaxon(name, words)];
  if (all.some((word) => THE_REST.test(word))) {
    const type = taxon?.type ?? quantity;
    return isOneOf(POLLEN_TYPES, type) ? readingOf(type, `other ${taxon?.id ?? type}`) : undefined;
  }
  if (quantity) return readingOf(quantity, RAIN.includes(spelling) ? "rain" : quantity);
  return taxon && readingOf(taxon.type, taxon.id);
}

/** What a name stands for. `given` is the operator's word for it, from `--column`: a reading or a taxon. */
export function recognise(name: string, given?: string): Reading | undefined {
  if (given === undefined) return byName(name);
  const quantity = SPELLINGS.get(fold(given));
  if (!quantity) return byName(given);
  if (!isPollen(quantity)) return readingOf(quantity);
  // Several columns may be given to one pollen type, and are then added up.
  const known = byName(name);
  return known?.quantity === quantity ? known : readingOf(quantity, `given ${fold(name)}`);
}
