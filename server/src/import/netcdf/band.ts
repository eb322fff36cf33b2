import { impossible, QUANTITIES } from "../quantities";
import { quoted, Refusal } from "../refusal";
import type { Axes } from "./axes";
import type { Input, Part } from "./inputs";
import { numberAttribute, type Range, textAttribute, type Variable } from "./variable";

const VALUES_PER_READ = 2_000_000;
/** NetCDF's own fill value for floats, used where a file names none, is about 1e37. */
const DEFAULT_FILL = 1e30;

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
function readPart(
  { variable, scale, offset }: Part,
  axes: Axes,
  rows: Range,
  put: (at: number, value: number) => void,
) {
  const [fill, missing] = [numberAttribute(variable, "_FillValue"), numberAttribute(variable, "missing_value")];
  const factor = (numberAttribute(variable, "scale_factor") ?? 1) * scale;
  const addend = (numberAttribute(variable, "add_offset") ?? 0) * scale + offset;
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
          const value = stored[step * timeStride + row * rowStride + column * columnStride] as number;
          put(at++, value === fill || value === missing || value > DEFAULT_FILL ? NaN : value * factor + addend);
        }
      }
    }
  }
}

/** Turns a total since the forecast's start into each step's amount. A series that ever falls is no such total. */
function toAmounts(samples: Float32Array) {
  if (samples.some((value, at) => value < (samples[at - 1] ?? 0) - 0.01) || samples[0] === samples.at(-1)) return;
  for (let at = samples.length - 1; at > 0; at--)
    samples[at] = Math.max(0, (samples[at] as number) - (samples[at - 1] as number));
}

/** Reads an input's values for some rows of the grid into `band`, and returns a reader of each point's series. */
export function readBand({ quantity, parts, combine }: Input, axes: Axes, rows: Range, band: Float32Array) {
  const [first, second] = parts as [Part, Part?];
  readPart(first, axes, rows, (at, value) => (band[at] = value));
  if (second && combine) readPart(second, axes, rows, (at, value) => (band[at] = combine(band[at] as number, value)));

  const { variable } = first;
  const points = (rows[1] - rows[0]) * axes.lons.length;
  const [least, most] = QUANTITIES[quantity].range;
  // Models and packing overshoot a little: pollen just under zero, or supersaturated air.
  const [floor, ceiling] = [least - 1, quantity === "humidityPct" ? 130 : most];
  const description = `${variable.name} ${textAttribute(variable, "long_name")}`;
  const accumulates = quantity === "precipMm" && /accumulated|_acc\b|^tp /i.test(description);
  const samples = new Float32Array(axes.times.length);

  return (point: number) => {
    for (let step = 0; step < samples.length; step++) {
      const value = band[step * points + point] as number;
      if (value < floor || value > ceiling) {
        const [lat, lon] = [
          axes.lats[rows[0] + Math.floor(point / axes.lons.length)],
          axes.lons[point % axes.lons.length],
        ];
        const when = new Date(axes.times[step] as number).toISOString().slice(0, 16);
        throw new Refusal(
          `${quoted(variable.name)} at ${lat?.toFixed(2)}, ${lon?.toFixed(2)}, ${when} UTC: ${impossible(quantity, value)}.`,
        );
      }
      samples[step] = value < least ? least : value > most ? most : value;
    }
    if (accumulates) toAmounts(samples);
    return samples;
  };
}
