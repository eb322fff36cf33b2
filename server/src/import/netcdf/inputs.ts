import { fold } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "../options";
import { checkSums, refuseTwins } from "../overlaps";
import type { Quantity } from "../quantities";
import { isMereRain, type Reading, readingOf, recognise } from "../readings";
import { listed, Refusal } from "../refusal";
import { conversionOf, givenUnit, inUnit, knowsUnit } from "../units";
import { textAttribute, type Variable } from "./variable";

const CF_NAMES: [RegExp, Quantity][] = [
  [/^air_temperature$/, "temperature"],
  [/^relative_humidity$/, "humidityPct"],
  [/^wind_speed$/, "windKph"],
  [/^((lwe_)?thickness_of_)?(precipitation|rainfall)_amount$/, "precipMm"],
  [/^(lwe_)?(precipitation|rainfall)_(flux|rate)$/, "precipRate"],
  [/^mass_concentration_of_pm2p5_ambient/, "pm25"],
  [/^mass_concentration_of_pm10_ambient/, "pm10"],
  [/^mass_concentration_of_ozone_in_air$/, "o3"],
  [/^mass_concentration_of_nitrogen_dioxide_in_air$/, "no2"],
  [/^mass_concentration_of_sulfur_dioxide_in_air$/, "so2"],
  [/^mass_concentration_of_carbon_monoxide_in_air$/, "co"],
];

/** A reading that comes from one variable, or is worked out from two. */
export interface Input extends Reading {
  name: string;
  parts: [Converted, ...Converted[]];
  combine?: (first: number, second: number) => number;
}

const unitOf = (variable: Variable, options: ImportOptions) =>
  givenUnit(variable.name, options) ?? textAttribute(variable, "units");

/** A variable, with the conversion from its unit to ours. */
function converted(variable: Variable, quantity: Quantity, options: ImportOptions) {
  const [name, unit] = [variable.name, unitOf(variable, options)];
  return { variable, name, quantity, unit, unitGiven: false, ...conversionOf(quantity, name, unit) };
}
export type Converted = ReturnType<typeof converted>;

function identify(variable: Variable, given: string | undefined) {
  if (given !== undefined) return recognise(variable.name, given);
  const standardName = textAttribute(variable, "standard_name");
  const quantity = CF_NAMES.find(([pattern]) => pattern.test(standardName))?.[1];
  const byName = recognise(variable.name);
  if (quantity === "temperature") {
    const extreme = /\b(max|min)imum/.exec(textAttribute(variable, "cell_methods"))?.[1];
    if (extreme) return readingOf(extreme === "max" ? "tempMaxC" : "tempMinC");
    if (byName?.quantity === "tempMaxC" || byName?.quantity === "tempMinC") return byName;
  }
  // CAMS calls parts of PM10, such as dust, by PM10's standard name; the variable's own name tells them apart.
  if (quantity && /_conc$/.test(variable.name)) return byName;
  if (quantity) return readingOf(quantity, /rainfall_amount/.test(standardName) ? "rain" : quantity);
  return byName ?? recognise(/^number_concentration_of_(\w+)_pollen/.exec(standardName)?.[1] ?? "");
}

/** Magnus's formula. */
const vapourPressure = (celsius: number) => Math.exp((17.625 * celsius) / (243.04 + celsius));

/** Forecast models often give wind as two components, and a dew point in place of humidity. */
function derivedInputs(variables: Variable[], direct: Input[], options: ImportOptions) {
  const find = (standardName: RegExp, name: string) =>
    variables.find((variable) => standardName.test(textAttribute(variable, "standard_name")) || variable.name === name);
  const directly = (quantity: Quantity) => direct.find((input) => input.quantity === quantity)?.parts[0];
  const derived: Input[] = [];

  const [east, north] = [find(/^(eastward|x)_wind$/, "u10"), find(/^(northward|y)_wind$/, "v10")];
  if (east && north && !directly("windKph")) {
    const parts: Input["parts"] = [converted(east, "windKph", options), converted(north, "windKph", options)];
    derived.push({ ...readingOf("windKph"), name: east.name, parts, combine: (u, v) => Math.sqrt(u * u + v * v) });
  }
  const [temperature, dewPoint] = [directly("temperature"), find(/^dew_point_temperature$/, "d2m")];
  if (temperature && dewPoint && !directly("humidityPct")) {
    const parts: Input["parts"] = [temperature, converted(dewPoint, "temperature", options)];
    const combine = (air: number, dew: number) => (100 * vapourPressure(dew)) / vapourPressure(air);
    derived.push({ ...readingOf("humidityPct"), name: dewPoint.name, parts, combine });
  }
  return derived;
}

export function findInputs(gridded: Variable[], options: ImportOptions) {
  const { meanings } = options;
  const variables = gridded.filter(({ name }) => meanings.get(fold(name)) !== "ignore");
  const named = variables.flatMap((variable): Input[] => {
    const found = identify(variable, meanings.get(fold(variable.name)));
    const reading = found && inUnit(found, unitOf(variable, options));
    return reading
      ? [{ ...reading, name: variable.name, parts: [converted(variable, reading.quantity, options)] }]
      : [];
  });
  refuseTwins(named);
  const inputs = named.filter((input) => !isMereRain(input, named));
  inputs.push(...derivedInputs(variables, inputs, options));

  const used = new Set(inputs.flatMap(({ parts }) => parts.map(({ variable }) => variable)));
  const unknown = variables.filter((variable) => !used.has(variable));
  const namesOf = (some: Variable[]) => some.map(({ name }) => name);
  if (inputs.length === 0) {
    throw new Refusal(
      `No variable holds a known reading over time, latitude and longitude (unknown: ${listed(namesOf(unknown)) || "none"}). ` +
        "Say what one holds, as in --column NAME=grass.",
    );
  }
  const mayBePollen = (variable: Variable) =>
    knowsUnit("tree", unitOf(variable, options)) ||
    /pollen/i.test(variable.name + textAttribute(variable, "long_name"));
  checkSums(inputs, namesOf(unknown.filter(mayBePollen)), options);
  return { inputs, notes: new Set(unknown.length > 0 ? [`Variables left out: ${listed(namesOf(unknown))}.`] : []) };
}
