import type { Dataset } from "h5wasm";
import { register } from "node:module";
import { resolve } from "node:path";
import { quoted, Refusal } from "../refusal";
import type { Variable } from "./variable";

const ATTRIBUTES =
  "units standard_name long_name cell_methods calendar _FillValue missing_value scale_factor add_offset GRIB_stepType";

function describe(dataset: Dataset, name: string): Variable {
  const [shape, attributes] = [dataset.shape ?? [], dataset.attrs];
  return {
    name,
    shape,
    // A coordinate is the scale of its own dimension, and has none attached.
    dimensions: shape.map((_, axis) => dataset.get_attached_scales(axis)[0]?.replace(/^\//, "") ?? name),
    attributes: Object.fromEntries(ATTRIBUTES.split(" ").map((key) => [key, attributes[key]?.json_value])),
    read(ranges) {
      try {
        const values = ranges.length > 0 ? dataset.slice(ranges.map(([from, to]) => [from, to])) : [dataset.value];
        if (values instanceof BigInt64Array || values instanceof BigUint64Array) return Array.from(values, Number);
        return values as ArrayLike<number>;
      } catch {
        throw new Refusal(`${quoted(name)} is damaged, or compressed by another method than deflate.`);
      }
    },
  };
}

/** A module hook that hands Node the library as it is. tsx would spend 650 MB on a source map for its 4 MB of code. */
const LOAD_UNCHANGED = `import { readFileSync } from "node:fs";
export const load = (url, context, next) => url.includes("/h5wasm/")
  ? { format: "module", source: readFileSync(new URL(url)), shortCircuit: true }
  : next(url, context);`;

/** NetCDF-4, which is HDF5 underneath. The library is large, so it is loaded only for such a file. */
export async function openHdf5(path: string) {
  register(`data:text/javascript,${encodeURIComponent(LOAD_UNCHANGED)}`);
  const h5wasm = await import("h5wasm/node");
  // By default the library prints its errors and carries on, with zeros for what it could not read.
  (await h5wasm.ready).activate_throwing_error_handler();
  try {
    const file = new h5wasm.File(resolve(path), "r");
    const variables = file.keys().flatMap((name) => {
      const item = file.get(name);
      return item instanceof h5wasm.Dataset ? describe(item, name) : [];
    });
    return { variables, close: () => void file.close() };
  } catch {
    throw new Refusal("The NetCDF-4 file is damaged or cut short.");
  }
}
