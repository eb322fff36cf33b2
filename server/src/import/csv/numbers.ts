import { isBlank } from "@allergy-diary/domain/spellings";
import { BadRow, quoted, Refusal } from "../refusal";

type Decimal = "point" | "comma";

const PLAIN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
/** 1,234 and 1.234: a thousand in one country, and a little over one in the next. */
const AMBIGUOUS = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const SHAPES: Record<Decimal, RegExp> = {
  point: /^[-+]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[-+]?\d+)?$/i,
  comma: /^[-+]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?(e[-+]?\d+)?$/i,
};

const tidy = (text: string) =>
  text
    .normalize("NFKC")
    .replace("−", "-")
    .replace(/(?<=\d)[ '’](?=\d{3}(\D|$))/g, "");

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
export class NumberReader {
  private readonly seen = new Set<Decimal>();

  constructor(
    private readonly separator: string,
    private readonly given: Decimal | undefined,
  ) {}

  /** A coordinate has no thousands, so its mark is always the decimal one. */
  observe(cell: string, coordinate = false) {
    // A code for a missing value may be written with either mark.
    if (!/[.,]\d/.test(cell) || /^-9{2,}[.,]\d+$/.test(cell)) return;
    const text = tidy(cell);
    if (coordinate || !AMBIGUOUS.test(text))
      this.seen.add(SHAPES.point.test(text) && !(coordinate && text.includes(",")) ? "point" : "comma");
  }

  /** NaN for a cell that says "no value". */
  read(cell: string, column: string) {
    if (isBlank(cell) || /^(m|none|-9{2,3}[.,][09]{3})$/i.test(cell)) return NaN;
    const text = PLAIN.test(cell) ? cell : tidy(cell);
    const decimal = AMBIGUOUS.test(text) ? this.decimalFor(text, column) : SHAPES.point.test(text) ? "point" : "comma";
    const plain = decimal === "point" ? text.replaceAll(",", "") : text.replaceAll(".", "").replace(",", ".");
    if (!SHAPES[decimal].test(text) || !PLAIN.test(plain)) {
      throw new BadRow(`${quoted(cell)} in column ${quoted(column)} is not a number.`);
    }
    return Number(plain);
  }

  private decimalFor(text: string, column: string): Decimal {
    const [only, other] = this.seen;
    const decimal = this.given ?? (other ? undefined : only);
    if (decimal) return decimal;
    if (!only && this.separator === "," && text.includes(".")) return "point";
    throw new Refusal(
      `${quoted(text)} in column ${quoted(column)} could be a fraction or thousands. ` +
        "Say which with --decimal point or --decimal comma.",
    );
  }
}
