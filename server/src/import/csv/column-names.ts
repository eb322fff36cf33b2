import { isOneOf } from "@allergy-diary/domain";
import { bracketsIn, bySpelling, DATE_HEADINGS, fold, withoutBrackets, wordsOf } from "@allergy-diary/domain/spellings";
import { type ImportOptions, ROLES } from "../options";
import { isPollen } from "../quantities";
import { isQualifier, type Reading, recognise } from "../readings";
import { inUnit, isUnit, knowsUnit } from "../units";

export type Role = (typeof ROLES)[number];

const ROLE_NAMES = bySpelling<Exclude<Role, "ignore">>({
  ...DATE_HEADINGS,
  date: `${DATE_HEADINGS.date} referencetimestamp validtime validdate`,
  day: `${DATE_HEADINGS.day} tag`,
  doy: "doy dayofyear",
  minute: "minute",
  zone: "timezone tz utcoffset utcoffsetseconds utcoffsethours",
  run: "run runtime rundate modelrun issued issuedat issuetime issuedate inittime forecastreferencetime",
  lat: "lat latitude",
  lon: "lon lng long longitude",
  station: "station stn stationabbr stationid stationname site location locationid city",
  source: "source",
  taxon:
    "taxon taxa latname latinname species allergen pollentype type variable parameter parametername pollutant pollen",
  value: "value count concentration conc pollencount grains grainsm3",
  unit: "unit units uom unitofmeasure unitsofmeasure einheit unite unidad",
  factor: "factor",
});

/** A reading as a file names it, with the unit that the name itself states. */
export interface NamedReading extends Reading {
  name: string;
  unit: string | undefined;
}

/** As opposed to a remark, such as a taxon's name in another language. */
const looksLikeUnit = (text: string) => /[/%°\d]|index|level|scale|risk|class|categor|log\b|\bper\b/i.test(text);

const JOINED_UNIT = /(?<=[a-z])(?=(mph|kph|kmh|knots|ppb|ppm|pct|mm|inch|inches)$)|(?<=temp|max|min)(?=[cf]$)/i;

/** Each way to take one to three neighbouring words out of a name as its unit, the last and longest first. */
function* unitsWithin(name: string) {
  const spaced = name.replace(/([a-z])([A-Z])/g, "$1 $2").replace(JOINED_UNIT, " ");
  const words = spaced.split(/[\s_,:()[\]]+|(?=[°º%℃℉])|(?<=[a-z]{3})[-.]/).filter(Boolean);
  for (let to = words.length; to > 0; to--) {
    for (let from = Math.max(0, to - 3); from < to; from++) {
      const unit = words.slice(from, to).join(" ");
      if (/^\d+$/.test(unit) || (unit.toLowerCase() === "in" && to < words.length)) continue;
      const bare = [...words.slice(0, from), ...words.slice(to)].filter((word) => word !== "in").join(" ");
      yield { bare, unit };
    }
  }
}

function readingNamed(name: string, given: string | undefined): Omit<NamedReading, "name"> | undefined {
  const [brackets, outside] = [bracketsIn(name), withoutBrackets(name)];
  // The operator's word fits any name, so there nothing in brackets may be passed over unread.
  const searched = given === undefined || brackets.every(isQualifier) ? name : "";
  const bracketed = brackets.map((unit) => ({ bare: name.replace(unit, ""), unit }));
  for (const { bare, unit } of [...bracketed, ...unitsWithin(searched)]) {
    const reading = recognise(bare, given);
    if (reading && knowsUnit(inUnit(reading, unit).quantity, unit)) return { ...reading, unit };
  }
  const whole = searched && recognise(name, given);
  if (whole) return { ...whole, unit: undefined };

  const reading = recognise(outside, given);
  const remark = brackets.join(" ");
  if (!reading || !isPollen(reading.quantity) || looksLikeUnit(remark)) return reading && { ...reading, unit: remark };
  // "Grass (Poaceae)" names its taxon, and "Betula (Björk)" says its name again.
  const named = reading.final ? recognise(remark) : reading;
  return named?.quantity === reading.quantity ? { ...named, unit: undefined } : { ...reading, unit: remark };
}

/** The unit in the name of a long file's value column. */
export const unitOfValues = (name: string) =>
  bracketsIn(name).find((inside) => isUnit(inside) || looksLikeUnit(inside)) ??
  [...unitsWithin(name)].find(({ bare, unit }) => bare && unit.length > 1 && isUnit(unit))?.unit;

function roleNamed(name: string) {
  const words = wordsOf(withoutBrackets(name).replace(/([a-z])(UTC|GMT|Utc|Local)/, "$1 $2"));
  const role = ROLE_NAMES.get(words.join(""));
  if (role) return role;
  const clock = ROLE_NAMES.get(
    words.filter((word, at) => !/^(utc|gmt|local|lst)$/.test(word) && !(at && /^\d+$/.test(word))).join(""),
  );
  if (clock === "date" || clock === "time") return clock;
  if (/^units?$/.test(words.at(-1) ?? "")) return "unit";
  const isValue = ({ bare, unit }: { bare: string; unit: string }) =>
    ROLE_NAMES.get(fold(bare)) === "value" && isUnit(unit);
  return [...unitsWithin(name)].some(isValue) ? "value" : undefined;
}

export function meaningOf(name: string, { meanings }: ImportOptions): Role | NamedReading | undefined {
  const given = meanings.get(fold(name)) ?? meanings.get(fold(withoutBrackets(name)));
  if (isOneOf(ROLES, given)) return given;
  const role = given === undefined ? roleNamed(name) : undefined;
  const reading = role ? undefined : readingNamed(name, given);
  return role ?? (reading && { ...reading, name });
}

const NO_POLLEN = new RegExp(
  `^(${`id objectid fid index unnamed no nr row code week weekday season elevation altitude height
    unknown unidentified varia misc level risk category flag quality qc temp temperature t2m tavg dew dewpoint pressure wind
    gusts? direction sun sunshine clouds? radiation snow snowfall rain showers precip precipitation humidity uv visibility
    weather aqi pm\\d* nox nh3 ammonia aerosol dust co2 o3 no2 so2`
    .split(/\s+/)
    .join("|")})$`,
);

/** Whether a column of counts under an unknown name may be some taxon's. */
export function mayBePollen(name: string) {
  const unit = bracketsIn(name).find((inside) => isUnit(inside) || looksLikeUnit(inside));
  if (unit && !knowsUnit("tree", unit)) return false;
  const words = wordsOf(withoutBrackets(name).replace(/([a-z])([A-Z])/g, "$1 $2"));
  // "Other birches" may be trees, but "Other pollen" belongs to no type.
  const telling = words.filter((word) => !/^(others?|total|sum|all|pollen|counts?|grains)$/.test(word));
  return telling.length > 0 && !telling.some((word) => NO_POLLEN.test(word));
}
