import { fold } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "../options";
import { checkSums, refuseTwins } from "../overlaps";
import type { Quantity } from "../quantities";
import { isMereRain, type Reading, readingOf, recognise } from "../readings";
import { listed, Refusal } from "../refusal";
import { converted, type Converted, knowsUnit } from "../units";
import { textAttribute, type Variable } from "./variable";

/** What CF's standard names of concentrations and of rain hold. Its other names are known as any column's are. */
const CF_CONCENTRATION = /^(?:mass|number)_concentration_of_(\w+?)(?:_ambient_aerosol\w*?|_pollen\w*?)?_in_air$/;
const CF_RAIN = /^(?:lwe_)?(?:thickness_of_)?(precipitation|rainfall)_(amount|flux|rate)$/;

export type Source = Converted & { variable: Variable };
/** A reading that comes from one variable, or is worked out from two. */
export type Input = Reading & { name: string; first: Source; second?: Source; combine?(a: number, b: number): number };

function identify(variable: Variable, given: string | undefined) {
  const [standardName, byName] = [textAttribute(variable, "standard_name"), recognise(variable.name, given)];
  // CAMS calls parts of PM10, such as dust, by PM10's standard name; the variable's own name tells them apart.
  if (given !== undefined || variable.name.endsWith("_conc")) return byName;
  const [, rain, kind] = CF_RAIN.exec(standardName) ?? [];
  const name = rain ? (kind === "amount" ? rain : "precipRate") : CF_CONCENTRATION.exec(standardName)?.[1];
  const stated = recognise(name ?? standardName);
  if (stated?.quantity !== "temperature") return stated ?? byName;
  const extreme = /\b(max|min)imum/.exec(textAttribute(variable, "cell_methods"))?.[1];
  return extreme ? recognise(`t${extreme}`) : byName?.quantity.startsWith("temp") ? byName : stated;
}

/** Magnus's formula. */
const vapourPressure = (celsius: number) => Math.exp((17.625 * celsius) / (243.04 + celsius));
const relativeHumidity = (air: number, dew: number) => (100 * vapourPressure(dew)) / vapourPressure(air);

export function findInputs(gridded: Variable[], options: ImportOptions) {
  const variables = gridded.filter(({ name }) => options.meanings.get(fold(name)) !== "ignore");
  const sourceOf = (variable: Variable, reading: Reading): Source => {
    return { ...converted(reading, variable.name, textAttribute(variable, "units"), options), variable };
  };
  const named = variables.flatMap((variable) => {
    const reading = identify(variable, options.meanings.get(fold(variable.name)));
    return reading ? sourceOf(variable, reading) : [];
  });
  refuseTwins(named);
  const inputs = named.filter((one) => !isMereRain(one, named)).map((first): Input => ({ ...first, first }));

  // Forecast models often give wind as two components, and a dew point in place of humidity.
  const directly = (quantity: Quantity) => named.find((source) => source.quantity === quantity);
  function find(pattern: RegExp, quantity: Quantity) {
    const found = variables.find((one) => pattern.test(one.name) || pattern.test(textAttribute(one, "standard_name")));
    return found && sourceOf(found, readingOf(quantity));
  }
  function derive(quantity: Quantity, [first, second]: (Source | undefined)[], combine: Input["combine"]) {
    if (first && second) inputs.push({ ...readingOf(quantity), name: second.name, first, second, combine });
  }
  const components = () => [/^(u10|(eastward|x)_wind)$/, /^(v10|(northward|y)_wind)$/].map((by) => find(by, "windKph"));
  if (!directly("windKph")) derive("windKph", components(), (u, v) => Math.sqrt(u * u + v * v));
  const dewPoint = () => find(/^(d2m|dew_point_temperature)$/, "temperature");
  if (!directly("humidityPct")) derive("humidityPct", [directly("temperature"), dewPoint()], relativeHumidity);

  const used = inputs.flatMap(({ first, second }) => [first.variable, second?.variable]);
  const unknown = variables.filter((variable) => !used.includes(variable));
  const names = listed(unknown.map(({ name }) => name));
  const advice = "Say what one holds, as in --column NAME=grass.";
  if (inputs.length === 0) throw new Refusal(`No grid holds a known reading (unknown: ${names || "none"}). ${advice}`);
  const isCount = (one: Variable) => knowsUnit("tree", textAttribute(one, "units"));
  const suspects = unknown.filter((one) => isCount(one) || /pollen/i.test(one.name + textAttribute(one, "long_name")));
  if (!options.ignoreUnknown) checkSums(inputs, suspects);
  return { inputs, notes: new Set(names ? [`Variables left out: ${names}.`] : []) };
}
