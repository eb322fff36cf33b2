import { impossible, isPlaceholder, QUANTITIES, type Quantity } from "../quantities";
import { quoted, Refusal } from "../refusal";
import { toAmounts } from "../running-total";
import type { Axes } from "./axes";
import type { Converted, Input } from "./inputs";
import { totalIn } from "./rain";
import { numberAttribute, type Range, type Variable } from "./variable";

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
function readPart(
  { variable, scale, offset }: Converted,
  quantity: Quantity,
  axes: Axes,
  rows: Range,
  put: (at: number, value: number) => void,
) {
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
          const value = stored[step * timeStride + row * rowStride + column * columnStride] as number;
          put(at++, isMissing(value) ? NaN : value * factor + addend);
        }
      }
    }
  }
}

/** Reads an input's values for some rows of the grid into `band`, and returns a reader of each point's series. */
export function readBand({ quantity, parts, combine }: Input, axes: Axes, rows: Range, band: Float32Array) {
  const [first, second] = parts as [Converted, Converted?];
  readPart(first, quantity, axes, rows, (at, value) => (band[at] = value));
  if (second && combine)
    readPart(second, quantity, axes, rows, (at, value) => (band[at] = combine(band[at] as number, value)));

  const { variable } = first;
  const points = (rows[1] - rows[0]) * axes.lons.length;
  const [least, most] = QUANTITIES[quantity].range;
  // Models and packing overshoot a little: pollen just under zero, or supersaturated air.
  const [floor, ceiling] = [least - 1, quantity === "humidityPct" ? 130 : most];
  const samples = new Float32Array(axes.times.length);

  function seriesAt(point: number) {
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
    return samples;
  }

  function* everySeries() {
    for (let point = 0; point < points; point++) yield seriesAt(point);
  }
  const total = quantity === "precipMm" ? totalIn(variable, axes, everySeries) : undefined;
  return total ? (point: number) => toAmounts(total, axes.times, seriesAt(point)) : seriesAt;
}
