import { closeSync, openSync, writeSync } from "node:fs";

type Attributes = Record<string, string | number>;

export interface GridVariable {
  attributes: Attributes;
  value(step: number, lat: number, lon: number): number;
}

export interface Grid {
  lats: number[];
  lons: number[];
  times: number[];
  timeAttributes: Attributes;
  variables: Record<string, GridVariable>;
}

const [CHAR, FLOAT, DIMENSIONS, VARIABLES, ATTRIBUTES] = [2, 5, 10, 11, 12];

const integers = (...values: number[]) => Buffer.from(Int32Array.from(values).buffer).swap32();
const floats = (values: Float32Array) => Buffer.from(values.buffer).swap32();

function text(value: string) {
  const bytes = Buffer.from(value);
  return Buffer.concat([integers(bytes.length), bytes, Buffer.alloc(-bytes.length & 3)]);
}

function list<Value>(tag: number, items: Record<string, Value>, encode: (value: Value) => Buffer[]) {
  const entries = Object.entries(items);
  const encoded = entries.flatMap(([name, value]) => [text(name), ...encode(value)]);
  return Buffer.concat([integers(entries.length > 0 ? tag : 0, entries.length), ...encoded]);
}

const attributeList = (attributes: Attributes) =>
  list(ATTRIBUTES, attributes, (value) =>
    typeof value === "string" ? [integers(CHAR), text(value)] : [integers(FLOAT, 1), floats(Float32Array.of(value))],
  );

function header({ lats, lons, times, timeAttributes, variables }: Grid, dataStart: number) {
  const layer = (attributes: Attributes) => ({ axes: [3, 2, 1, 0], attributes, count: lats.length * lons.length });
  const all = {
    longitude: { axes: [0], attributes: { units: "degrees_east" }, count: lons.length },
    latitude: { axes: [1], attributes: { units: "degrees_north" }, count: lats.length },
    time: { axes: [3], attributes: timeAttributes, count: 1 },
    ...Object.fromEntries(Object.entries(variables).map(([name, { attributes }]) => [name, layer(attributes)])),
  };
  let offset = dataStart;
  return Buffer.concat([
    Buffer.from("CDF\x01"),
    integers(times.length),
    list(DIMENSIONS, { longitude: lons.length, latitude: lats.length, level: 1, time: 0 }, (size) => [integers(size)]),
    attributeList({}),
    list<ReturnType<typeof layer>>(VARIABLES, all, ({ axes, attributes, count }) => {
      const start = offset;
      offset += 4 * count;
      return [integers(axes.length, ...axes), attributeList(attributes), integers(FLOAT, 4 * count, start)];
    }),
  ]);
}

/** Writes made-up values as NetCDF-3, laid out as CAMS Europe's files are, for tests and benchmarks. */
export function writeGrid(path: string, grid: Grid) {
  const { lats, lons, times, variables } = grid;
  const file = openSync(path, "w");
  writeSync(file, header(grid, header(grid, 0).length));
  writeSync(file, floats(Float32Array.from([...lons, ...lats])));
  times.forEach((time, step) => {
    writeSync(file, floats(Float32Array.of(time)));
    for (const { value } of Object.values(variables)) {
      const layer = new Float32Array(lats.length * lons.length);
      lats.forEach((lat, row) => lons.forEach((lon, at) => (layer[row * lons.length + at] = value(step, lat, lon))));
      writeSync(file, floats(layer));
    }
  });
  closeSync(file);
}

export const steps = (first: number, step: number, count: number) =>
  Array.from({ length: count }, (_, at) => first + at * step);
