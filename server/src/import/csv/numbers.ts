import { isBlank } from "@allergy-diary/domain/spellings";
import { BadRow, quoted, Refusal } from "../refusal";

const PLAIN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
/** 1,234 and 1.234: a thousand in one country, and a little over one in the next. */
const AMBIGUOUS = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const SHAPES = {
  point: /^[-+]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[-+]?\d+)?$/i,
  comma: /^[-+]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[-+]?\d+)?$/i,
};

const GROUPING = /(?<=\d)[ '’](?=\d{3}(\D|$))/g;
const tidy = (text: string) => text.normalize("NFKC").replace("−", "-").replace(GROUPING, "");

export const RANGES = { lat: [-90, 90], lon: [-180, 360] } as const;

/** A number that has no thousands, so that either mark is its decimal one. It may end in a compass point. */
export function plainNumber(cell = "", name: string, [least, most]: readonly [number, number]) {
  let value = cell ? Number(cell) : NaN;
  if (Number.isNaN(value)) {
    const [, number, point = ""] = /^([-+]?[\d.]+) ?°? ?([NSEW]?)$/i.exec(tidy(cell).replace(",", ".")) ?? [];
    value = /[SW]/i.test(point) ? -Math.abs(Number(number)) : Number(number);
  }
  if (value >= least && value <= most) return value;
  throw new BadRow(`${quoted(cell)} in column ${quoted(name)} is not a number from ${least} to ${most}.`);
}

/** Reads a file's numbers, after learning from all of them which mark is its decimal one. */
export function numberReader(separator: string, given: keyof typeof SHAPES | undefined) {
  const seen = new Set<keyof typeof SHAPES>();
  const markOf = (text: string) => (SHAPES.point.test(text) ? "point" : "comma");

  /** A coordinate has no thousands, so its mark is always the decimal one. */
  function observe(cell = "", isCoordinate = false) {
    // A code for a missing value may be written with either mark.
    if (!/[.,]\d/.test(cell) || /^-9{2,}[.,]\d+$/.test(cell)) return;
    if (isCoordinate) seen.add(cell.includes(",") ? "comma" : "point");
    else if (!AMBIGUOUS.test(tidy(cell))) seen.add(markOf(tidy(cell)));
  }

  /** NaN for a cell that says "no value". */
  function read(cell: string, column: string) {
    if (isBlank(cell) || /^(m|none|-9{2,3}[.,][09]{3})$/i.test(cell)) return NaN;
    const text = PLAIN.test(cell) ? cell : tidy(cell);
    const [only = separator === "," && text.includes(".") ? "point" : undefined, other] = seen;
    const decimal = AMBIGUOUS.test(text) ? (given ?? (other ? undefined : only)) : markOf(text);
    const plain = decimal === "point" ? text.replaceAll(",", "") : text.replaceAll(".", "").replace(",", ".");
    if (decimal && SHAPES[decimal].test(text) && PLAIN.test(plain)) return Number(plain);
    const named = `${quoted(cell)} in column ${quoted(column)}`;
    if (decimal) throw new BadRow(`${named} is not a number.`);
    throw new Refusal(`${named} could be a fraction or thousands. Add --decimal point or --decimal comma.`);
  }
  return { observe, read };
}
