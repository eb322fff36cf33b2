import { impossible, isPlaceholder, QUANTITIES } from "../quantities";
import { type Faults, quoted, Refusal } from "../refusal";
import type { Axes } from "./axes";
import type { Input, Source } from "./inputs";
import { numberAttribute, type Range, sizeOf } from "./variable";

const VALUES_PER_READ = 2_000_000;
/** The usual fill values for floats, used where a file names none, are 1e20 and about 1e37. */
const DEFAULT_FILL = 1e19;

/** Hands `put` each value in our unit, NaN where it is missing, with its place in (time, row, column) order. */
function readSource(source: Source, axes: Axes, rows: Range, put: (at: number, value: number) => void) {
  const { variable, name, quantity, scale, offset } = source;
  const extra = variable.dimensions.find((one, at) => !axes.dimensions.includes(one) && variable.shape[at] !== 1);
  if (extra) throw new Refusal(`${quoted(name)} varies along ${quoted(extra)}. Keep the surface level of one model.`);
  const attributes = ["_FillValue", "missing_value", "scale_factor", "add_offset"];
  const [fill, missing, packing, shift = 0] = attributes.map((name) => numberAttribute(variable, name));
  const [factor, addend] = [(packing ?? 1) * scale, shift * scale + offset];
  const isCode = (value: number) => value <= -99 && !packing && isPlaceholder(value, value * factor + addend, quantity);
  const [rowCount, columnCount] = [rows[1] - rows[0], axes.lons.length];
  const stepsPerRead = Math.ceil(VALUES_PER_READ / (rowCount * columnCount));

  for (let from = 0, at = 0; from < axes.times.length; from += stepsPerRead) {
    const steps = Math.min(stepsPerRead, axes.times.length - from);
    const wanted: Range[] = [[from, from + steps], rows, [0, columnCount]];
    const ranges = variable.dimensions.map((dimension): Range => wanted[axes.dimensions.indexOf(dimension)] ?? [0, 1]);
    const strideOf = (name: string) => sizeOf(ranges.slice(variable.dimensions.indexOf(name) + 1));
    const [timeStride = 0, rowStride = 0, columnStride = 0] = axes.dimensions.map(strideOf);
    const stored = variable.read(ranges);
    for (let step = 0; step < steps; step++) {
      for (let row = 0; row < rowCount; row++) {
        for (let column = 0; column < columnCount; column++) {
          const value = stored[step * timeStride + row * rowStride + column * columnStride] ?? NaN;
          const isMissing = value === fill || value === missing || value > DEFAULT_FILL || isCode(value);
          put(at++, isMissing ? NaN : value * factor + addend);
        }
      }
    }
  }
}

/** Reads an input's values for some rows of the grid into `band`, and returns a reader of each point's series. */
export function readBand(input: Input, axes: Axes, rows: Range, band: Float32Array, faults: Faults) {
  const [{ quantity, name, first, second, combine }, { times, lats, lons }] = [input, axes];
  readSource(first, axes, rows, (at, value) => (band[at] = value));
  if (second && combine) readSource(second, axes, rows, (at, value) => (band[at] = combine(band[at] ?? NaN, value)));

  const [points, samples] = [(rows[1] - rows[0]) * lons.length, new Float32Array(times.length)];
  const [least, most] = QUANTITIES[quantity].range;
  // Models and packing overshoot a little: pollen just under zero, or supersaturated air.
  const [floor, ceiling] = [least - 1, quantity === "humidityPct" ? 130 : most];
  const describe = (point: number, step: number, value: number) => () => {
    const [lat = 0, lon = 0] = [lats[rows[0] + Math.floor(point / lons.length)], lons[point % lons.length]];
    const when = new Date(times[step] ?? 0).toISOString().slice(0, 16);
    return `${quoted(name)} at ${lat.toFixed(2)}, ${(lon % 360).toFixed(2)}, ${when} UTC: ${impossible(quantity, value)}.`;
  };
  return (point: number) => {
    for (let step = 0; step < samples.length; step++) {
      const value = band[step * points + point] ?? NaN;
      const isImpossible = value < floor || value > ceiling;
      if (isImpossible) faults.add(describe(point, step, value));
      samples[step] = isImpossible ? NaN : value < least ? least : value > most ? most : value;
    }
    return samples;
  };
}
