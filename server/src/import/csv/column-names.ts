import { isOneOf } from "@allergy-diary/domain";
import { bracketsIn, bySpelling, DATE_HEADINGS, fold, withoutBrackets, wordsOf } from "@allergy-diary/domain/spellings";
import { type ImportOptions, ROLES } from "../options";
import { isPollen } from "../quantities";
import { isQualifier, type Reading, recognise } from "../readings";
import { inUnit, isUnit, knowsUnit } from "../units";

export type Role = (typeof ROLES)[number];
/** A reading as a file names it, with the unit that the name itself states. */
export type NamedReading = Reading & { name: string; unit?: string };

const ROLE_NAMES = bySpelling<Role>({
  ...{ ...DATE_HEADINGS, day: `${DATE_HEADINGS.day} tag`, doy: "doy dayofyear", minute: "minute" },
  ...{ lat: "lat latitude", lon: "lon lng long longitude", source: "source", factor: "factor" },
  date: `${DATE_HEADINGS.date} referencetimestamp validtime validdate`,
  zone: "timezone tz utcoffset utcoffsetseconds utcoffsethours",
  run: "run runtime rundate modelrun issued issuedat issuetime issuedate inittime forecastreferencetime",
  station: "station stn stationabbr stationid stationname site location locationid city",
  taxon:
    "taxon taxa latname latinname species allergen pollentype type variable parameter parametername pollutant pollen",
  value: "value count concentration conc pollencount grains grainsm3",
  unit: "unit units uom unitofmeasure unitsofmeasure einheit unite unidad",
});

/** As opposed to a remark, such as a taxon's name in another language. */
const looksLikeUnit = (text: string) =>
  isUnit(text) || /[/%°\d]|index|level|scale|risk|class|categor|log\b/i.test(text);
const unitInBrackets = (name: string) => bracketsIn(name).find(looksLikeUnit);
export const unitOfValues = (name: string) => unitInBrackets(name) ?? [wordsOf(name).slice(1).join("")].find(isUnit);

/** As in "5 inch gauge", which is no unit of the values. */
const A_LENGTH = /(\d) (inch|in|cm|mm)\b/gi;
const JOINED_UNIT = /(?<=[a-z])(?=(mph|kph|kmh|knots|ppb|ppm|pct|mm|inch|inches)$)|(?<=temp|max|min)(?=[cf]$)/i;

/** Each way to take a word out of a name as its unit, the last first. */
function unitsWithin(name: string) {
  const spaced = name
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(JOINED_UNIT, " ")
    .replace(A_LENGTH, "$1$2");
  const words = spaced.replace(/ in (?=\S)/i, " ").split(/[\s_,:()[\]]+(?!h$|s$|m3$)|(?=[°º%℃℉])/);
  const splits = words.map((unit, at) => ({ bare: words.toSpliced(at, 1).join(" "), unit }));
  return splits.filter(({ unit }) => /\D/.test(unit)).reverse();
}

function readingNamed(name: string, given: string | undefined): NamedReading | undefined {
  const brackets = bracketsIn(name);
  // The operator's word fits any name, so there nothing in brackets may be passed over unread.
  const searched = given === undefined || brackets.every(isQualifier) ? name : "";
  const bracketed = brackets.map((unit) => ({ bare: name.replace(unit, ""), unit }));
  for (const { bare, unit } of [...bracketed, ...unitsWithin(searched)]) {
    const reading = recognise(bare, given);
    if (reading && knowsUnit(inUnit(reading, unit).quantity, unit)) return { ...inUnit(reading, unit), name, unit };
  }
  const whole = searched && recognise(name, given);
  const [reading, remark] = whole ? [whole, ""] : [recognise(withoutBrackets(name), given), brackets.join(" ")];
  // "Grass (Poaceae)" names its taxon, and "Betula (Björk)" says its name again.
  const taxon = reading?.final ? recognise(remark) : reading;
  const isRemark = taxon && taxon.quantity === reading?.quantity && isPollen(taxon.quantity) && !looksLikeUnit(remark);
  return isRemark ? { ...taxon, name } : reading && { ...reading, name, unit: remark };
}

function roleNamed(name: string) {
  const words = wordsOf(withoutBrackets(name).replace(/([a-z])(UTC|GMT|Utc|Local)/, "$1 $2"));
  const clock = ROLE_NAMES.get(words.filter((word) => !/^(utc|gmt|local|lst|\d+)$/.test(word)).join(""));
  if (clock === "date" || clock === "time") return clock;
  if (ROLE_NAMES.get(words[0] ?? "") === "value" && unitOfValues(name)) return "value";
  return ROLE_NAMES.get(words.join("")) ?? (/^units?$/.test(words.at(-1) ?? "") ? "unit" : undefined);
}

export const givenMeaning = (name: string, { meanings }: ImportOptions) =>
  meanings.get(fold(name)) ?? meanings.get(fold(withoutBrackets(name)));

export function meaningOf(name: string, options: ImportOptions): Role | "ignore" | NamedReading | undefined {
  const given = givenMeaning(name, options);
  if (isOneOf([...ROLES, "ignore"], given)) return given;
  return (given === undefined && roleNamed(name)) || readingNamed(name, given);
}

const NO_POLLEN = wordsOf(`id objectid fid index unnamed no nr row code week weekday season elevation altitude height
  unknown unidentified varia misc level risk category flag quality qc temp temperature t2m tavg dew dewpoint pressure
  wind gust gusts direction sun sunshine cloud clouds radiation snow snowfall rain showers precip precipitation humidity
  uv visibility weather aqi pm pm1 pm2 pm10 pm25 nox nh3 ammonia aerosol dust co2 o3 no2 so2`);

/** Whether a column of counts under an unknown name may be some taxon's. */
export function mayBePollen(name: string) {
  const words = wordsOf(withoutBrackets(name).replace(/([a-z])([A-Z])/g, "$1 $2"));
  // "Other birches" may be trees, but "Other pollen" belongs to no type.
  const telling = words.filter((word) => !/^(others?|total|sum|all|pollen|counts?|grains)$/.test(word));
  const isCount = knowsUnit("tree", unitInBrackets(name) ?? "m3");
  return isCount && telling.length > 0 && !telling.some((word) => NO_POLLEN.includes(word));
}
