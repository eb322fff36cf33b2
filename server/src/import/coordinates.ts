import { quoted, Refusal } from "./refusal";

/** Coordinates are often 32-bit, so that 4.45 arrives as 4.4499998. */
export const TOLERANCE = 1e-4;

export const RANGES = { lat: [-90, 90], lon: [-180, 360] } as const;

/** A number that has no thousands, so that either mark is its decimal one. It may end in a compass point. */
export function plainNumber(cell: string | undefined, name: string, [least, most]: readonly [number, number]) {
  let value = cell ? Number(cell) : NaN;
  if (cell && Number.isNaN(value)) {
    const text = cell.normalize("NFKC").replace("−", "-").replace(",", ".");
    const [, number, point = ""] = /^([-+]?[\d.]+) ?°? ?([NSEW]?)$/i.exec(text) ?? [];
    value = /[SW]/i.test(point) ? -Math.abs(Number(number)) : Number(number);
  }
  if (value >= least && value <= most) return value;
  throw new Refusal(`${quoted(cell ?? "")} in column ${quoted(name)} is not a number from ${least} to ${most}.`);
}
