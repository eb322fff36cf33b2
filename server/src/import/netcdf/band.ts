import type { ImportOptions } from "../options";
import { impossible, isPlaceholder, QUANTITIES } from "../quantities";
import { type Faults, quoted, Refusal } from "../refusal";
import { toAmounts } from "../running-total";
import { MS_PER_HOUR } from "../timeline";
import type { Axes } from "./axes";
import type { Converted, Input } from "./inputs";
import { numberAttribute, type Range, textAttribute, type Variable } from "./variable";

const VALUES_PER_READ = 2_000_000;
/** The usual fill values for floats, used where a file names none, are 1e20 and about 1e37. */
const DEFAULT_FILL = 1e19;

/** Refuses a variable that has several levels or members, of which any choice would be a guess. */
export function checkShape({ name, dimensions, shape }: Variable, axes: Axes) {
  const extra = dimensions.findIndex((dimension, at) => !axes.dimensions.includes(dimension) && shape[at] !== 1);
  if (extra === -1) return;
  throw new Refusal(
    `${quoted(name)} has ${shape[extra]} values along ${quoted(dimensions[extra] ?? "")}. ` +
      "Keep only the surface level, of one model.",
  );
}

/** Hands `put` each value in our unit, NaN where it is missing, with its place in (time, row, column) order. */
function readPart(part: Converted, axes: Axes, rows: Range, put: (at: number, value: number) => void) {
  const { variable, quantity, scale, offset } = part;
  const [fill, missing] = [numberAttribute(variable, "_FillValue"), numberAttribute(variable, "missing_value")];
  const factor = (numberAttribute(variable, "scale_factor") ?? 1) * scale;
  const addend = (numberAttribute(variable, "add_offset") ?? 0) * scale + offset;
  const packed = numberAttribute(variable, "scale_factor") !== undefined;
  const isMissing = (value: number) =>
    value === fill ||
    value === missing ||
    value > DEFAULT_FILL ||
    (value <= -99 && !packed && isPlaceholder(value, value * factor + addend, quantity));
  const [rowCount, columnCount] = [rows[1] - rows[0], axes.lons.length];
  const stepsPerRead = Math.ceil(VALUES_PER_READ / (rowCount * columnCount));

  for (let from = 0, at = 0; from < axes.times.length; from += stepsPerRead) {
    const steps = Math.min(stepsPerRead, axes.times.length - from);
    const wanted: Range[] = [[from, from + steps], rows, [0, columnCount]];
    const ranges = variable.dimensions.map((dimension): Range => wanted[axes.dimensions.indexOf(dimension)] ?? [0, 1]);
    const [timeStride = 0, rowStride = 0, columnStride = 0] = axes.dimensions.map((dimension) =>
      ranges
        .slice(variable.dimensions.indexOf(dimension) + 1)
        .reduce((count, [start, end]) => count * (end - start), 1),
    );
    const stored = variable.read(ranges);
    for (let step = 0; step < steps; step++) {
      for (let row = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++) {
          const value = stored[step * timeStride + row * rowStride + column * columnStride] ?? NaN;
          put(at++, isMissing(value) ? NaN : value * factor + addend);
        }
      }
    }
  }
}

/** Reads an input's values for some rows of the grid into `band`, and returns a reader of each point's series. */
export function readBand(
  input: Input,
  axes: Axes,
  rows: Range,
  band: Float32Array,
  faults: Faults,
  options: ImportOptions,
) {
  const {
    quantity,
    name,
    parts: [first, second],
    combine,
  } = input;
  readPart(first, axes, rows, (at, value) => (band[at] = value));
  if (second && combine) readPart(second, axes, rows, (at, value) => (band[at] = combine(band[at] ?? NaN, value)));

  const { times, lats, lons } = axes;
  const points = (rows[1] - rows[0]) * lons.length;
  const [least, most] = QUANTITIES[quantity].range;
  // Models and packing overshoot a little: pollen just under zero, or supersaturated air.
  const [floor, ceiling] = [least - 1, quantity === "humidityPct" ? 130 : most];
  const samples = new Float32Array(times.length);
  const described = `${name} ${textAttribute(first.variable, "long_name")}`.trim();
  const skipsHours = times.some((time, at) => time - (times[at - 1] ?? time) > MS_PER_HOUR);
  if (options.accumulated === "no" && skipsHours && textAttribute(first.variable, "GRIB_stepType") === "accum") {
    throw new Refusal(`${quoted(name)} holds single hours' rain, and the file skips hours. Download them all.`);
  }
  function describe(point: number, step: number, value: number) {
    const place = [lats[rows[0] + Math.floor(point / lons.length)], lons[point % lons.length]];
    const when = new Date(times[step] ?? 0).toISOString().slice(0, 16);
    return `${quoted(name)} at ${place.map((degrees = 0) => (degrees % 360).toFixed(2)).join(", ")}, ${when} UTC: ${impossible(quantity, value)}.`;
  }

  return (point: number) => {
    for (let step = 0; step < samples.length; step++) {
      const value = band[step * points + point] ?? NaN;
      const isImpossible = value < floor || value > ceiling;
      if (isImpossible) faults.add(describe.bind(null, point, step, value));
      samples[step] = isImpossible ? NaN : value < least ? least : value > most ? most : value;
    }
    return quantity === "precipMm" ? toAmounts(described, times, samples, options) : samples;
  };
}
