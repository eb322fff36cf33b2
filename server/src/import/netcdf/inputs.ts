import { fold } from "../names";
import type { ImportOptions } from "../options";
import { checkSums } from "../partial-sums";
import type { Quantity } from "../quantities";
import { isMereRain, type Reading, readingOf, recognise } from "../readings";
import { quoted, Refusal } from "../refusal";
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

/** A variable, with the conversion from its unit to ours. */
export interface Converted {
  variable: Variable;
  unit: string;
  scale: number;
  offset: number;
}

/** A reading that comes from one variable, or is worked out from two. */
export interface Input extends Reading {
  parts: Converted[];
  combine?: (first: number, second: number) => number;
}

const unitOf = (variable: Variable, options: ImportOptions) =>
  givenUnit(variable.name, options) ?? textAttribute(variable, "units");

function converted(variable: Variable, quantity: Quantity, options: ImportOptions): Converted {
  const unit = unitOf(variable, options);
  return { variable, unit, ...conversionOf(quantity, variable.name, unit) };
}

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
    const parts = [converted(east, "windKph", options), converted(north, "windKph", options)];
    derived.push({ ...readingOf("windKph"), parts, combine: (u, v) => Math.sqrt(u * u + v * v) });
  }
  const [temperature, dewPoint] = [directly("temperature"), find(/^dew_point_temperature$/, "d2m")];
  if (temperature && dewPoint && !directly("humidityPct")) {
    const parts = [temperature, converted(dewPoint, "temperature", options)];
    const combine = (air: number, dew: number) => (100 * vapourPressure(dew)) / vapourPressure(air);
    derived.push({ ...readingOf("humidityPct"), parts, combine });
  }
  return derived;
}

export function findInputs(gridded: Variable[], options: ImportOptions) {
  const { meanings } = options;
  const variables = gridded.filter(({ name }) => meanings.get(fold(name)) !== "ignore");
  let inputs: Input[] = [];
  for (const variable of variables) {
    const named = identify(variable, meanings.get(fold(variable.name)));
    if (!named) continue;
    const reading = inUnit(named, unitOf(variable, options));
    const { id } = reading;
    const twin = inputs.find((input) => input.id === id)?.parts[0]?.variable;
    if (twin) {
      throw new Refusal(
        `${quoted(twin.name)} and ${quoted(variable.name)} hold the same thing. Leave one out with --column NAME=ignore.`,
      );
    }
    inputs.push({ ...reading, parts: [converted(variable, reading.quantity, options)] });
  }
  inputs = inputs.filter((input, _, all) => !isMereRain(input, all));
  inputs.push(...derivedInputs(variables, inputs, options));

  const used = new Set(inputs.flatMap(({ parts }) => parts.map(({ variable }) => variable)));
  const unknown = variables.filter((variable) => !used.has(variable));
  const mayBePollen = (variable: Variable) =>
    knowsUnit("tree", unitOf(variable, options)) ||
    /pollen/i.test(variable.name + textAttribute(variable, "long_name"));
  if (!options.ignoreUnknown)
    checkSums(
      inputs,
      unknown.filter(mayBePollen).map(({ name }) => name),
    );
  return { inputs, unknown: unknown.map(({ name }) => quoted(name)) };
}
