import { fold } from "../names";
import type { ImportOptions } from "../options";
import { conversionOf, knowsUnit, type Quantity, type Reading, readingOf, recognise } from "../quantities";
import { quoted, Refusal } from "../refusal";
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
export interface Part {
  variable: Variable;
  scale: number;
  offset: number;
}

/** A reading that comes from one variable, or is worked out from two. */
export interface Input extends Reading {
  parts: Part[];
  combine?: (first: number, second: number) => number;
}

function partOf(variable: Variable, quantity: Quantity): Part {
  return { variable, ...conversionOf(quantity, variable.name, textAttribute(variable, "units")) };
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
  if (quantity) return readingOf(quantity);
  return byName ?? recognise(/^number_concentration_of_(\w+)_pollen/.exec(standardName)?.[1] ?? "");
}

/** Magnus's formula. */
const vapourPressure = (celsius: number) => Math.exp((17.625 * celsius) / (243.04 + celsius));

/** Forecast models often give wind as two components, and a dew point in place of humidity. */
function derivedInputs(variables: Variable[], direct: Input[]) {
  const find = (standardName: RegExp, name: string) =>
    variables.find((variable) => standardName.test(textAttribute(variable, "standard_name")) || variable.name === name);
  const directly = (quantity: Quantity) => direct.find((input) => input.quantity === quantity)?.parts[0];
  const derived: Input[] = [];

  const [east, north] = [find(/^(eastward|x)_wind$/, "u10"), find(/^(northward|y)_wind$/, "v10")];
  if (east && north && !directly("windKph")) {
    const parts = [partOf(east, "windKph"), partOf(north, "windKph")];
    derived.push({ ...readingOf("windKph"), parts, combine: (u, v) => Math.sqrt(u * u + v * v) });
  }
  const [temperature, dewPoint] = [directly("temperature"), find(/^dew_point_temperature$/, "d2m")];
  if (temperature && dewPoint && !directly("humidityPct")) {
    const parts = [temperature, partOf(dewPoint, "temperature")];
    const combine = (air: number, dew: number) => (100 * vapourPressure(dew)) / vapourPressure(air);
    derived.push({ ...readingOf("humidityPct"), parts, combine });
  }
  return derived;
}

export function findInputs(gridded: Variable[], { meanings }: ImportOptions) {
  const variables = gridded.filter(({ name }) => meanings.get(fold(name)) !== "ignore");
  const inputs: Input[] = [];
  for (const variable of variables) {
    let reading = identify(variable, meanings.get(fold(variable.name)));
    if (!reading) continue;
    const unit = textAttribute(variable, "units");
    if (reading.quantity === "precipMm" && knowsUnit("precipRate", unit)) reading = readingOf("precipRate");
    const { id } = reading;
    const twin = inputs.find((input) => input.id === id)?.parts[0]?.variable;
    if (twin) {
      throw new Refusal(
        `${quoted(twin.name)} and ${quoted(variable.name)} hold the same thing. Leave one out with --column NAME=ignore.`,
      );
    }
    inputs.push({ ...reading, parts: [partOf(variable, reading.quantity)] });
  }
  inputs.push(...derivedInputs(variables, inputs));

  const used = new Set(inputs.flatMap(({ parts }) => parts.map(({ variable }) => variable)));
  return { inputs, unknown: variables.filter((variable) => !used.has(variable)).map(({ name }) => quoted(name)) };
}
