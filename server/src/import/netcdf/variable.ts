export type Range = readonly [from: number, to: number];

/** A NetCDF variable, whichever of the two file formats holds it. */
export interface Variable {
  name: string;
  dimensions: string[];
  shape: number[];
  attributes: Record<string, unknown>;
  /** The stored numbers within one range for each dimension, the last dimension varying fastest. */
  read(ranges: Range[]): ArrayLike<number>;
}

export const sizeOf = (ranges: Range[]) => ranges.reduce((count, [from, to]) => count * (to - from), 1);

export function textAttribute({ attributes }: Variable, name: string) {
  const value = attributes[name];
  return typeof value === "string" ? value.trim() : "";
}

export function numberAttribute({ attributes }: Variable, name: string) {
  const [value] = [attributes[name]].flat();
  return typeof value === "number" ? value : undefined;
}

export const readWhole = (variable: Variable) => Array.from(variable.read(variable.shape.map((size) => [0, size])));
