import { NetCDFReader } from "netcdfjs";
import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { endianness } from "node:os";
import { Refusal } from "../refusal";
import { type Range, sizeOf, type Variable } from "./variable";

const HEADER_BYTES = 4_000_000;

const TYPES = { byte: Int8Array, short: Int16Array, int: Int32Array, float: Float32Array, double: Float64Array };
const ARRAYS = new Map(Object.entries(TYPES));

function readHeader(descriptor: number) {
  const start = Buffer.alloc(HEADER_BYTES);
  try {
    return new NetCDFReader(start.subarray(0, readSync(descriptor, start))).header;
  } catch (error) {
    closeSync(descriptor);
    throw new Refusal(`The NetCDF header is damaged or cut short (${String(error)}).`);
  }
}

/** NetCDF-3. netcdfjs reads the header; the values are read here, since it needs the whole file in memory. */
export function openClassic(path: string) {
  const descriptor = openSync(path, "r");
  const { dimensions = [], recordDimension, variables = [] } = readHeader(descriptor);
  const fileSize = fstatSync(descriptor).size;

  function describe(entry: (typeof variables)[number]): Variable[] {
    const Values = ARRAYS.get(entry.type);
    if (!Values) return [];
    const width = Values.BYTES_PER_ELEMENT;
    const shape = entry.dimensions.map((id) => dimensions[id]?.size || recordDimension.length);
    // Along the unlimited dimension, the records of all variables are interleaved.
    const strides = shape.map((_, axis) => shape.slice(axis + 1).reduce((bytes, size) => bytes * size, width));
    if (entry.record) strides[0] = recordDimension.recordStep ?? 0;
    const end = shape.reduce((last, size, axis) => last + (size - 1) * (strides[axis] ?? 0), entry.offset + width);
    if (end > fileSize) {
      closeSync(descriptor);
      throw new Refusal(`The file is cut short: it has ${fileSize} bytes, and its header describes at least ${end}.`);
    }

    const read = (ranges: Range[]) => {
      const values = new Values(sizeOf(ranges));
      const bytes = Buffer.from(values.buffer);
      let filled = 0;
      function copy(axis: number, position: number) {
        const [[from, to] = [0, 1], stride = width] = [ranges[axis], strides[axis]];
        const restIsWhole = ranges.every(([start, stop], at) => at <= axis || stop - start === shape[at]);
        const isOneRun = restIsWhole && !(axis === 0 && entry.record);
        if (isOneRun) filled += readSync(descriptor, bytes, filled, (to - from) * stride, position + from * stride);
        else for (let index = from; index < to; index++) copy(axis + 1, position + index * stride);
      }
      copy(0, entry.offset);
      if (endianness() === "LE" && width > 1) bytes[width === 2 ? "swap16" : width === 4 ? "swap32" : "swap64"]();
      return values;
    };

    const listed: { name: string; value: unknown }[] = entry.attributes;
    const attributes = Object.fromEntries(listed.map(({ name, value }) => [name, value]));
    const names = entry.dimensions.map((id) => dimensions[id]?.name ?? "");
    return [{ name: entry.name, dimensions: names, shape, attributes, read }];
  }

  return { variables: variables.flatMap(describe), close: () => closeSync(descriptor) };
}
