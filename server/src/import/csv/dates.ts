import { quoted, Refusal } from "../refusal";

type Order = "dmy" | "mdy";

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const CLOCK = /[t ,]+(\d{1,2})(?::(\d\d))(?::(\d\d)(?:\.\d+)?)? ?(am|pm)? ?(z|utc|gmt|[+-]\d\d(?::?\d\d)?)?$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d)(\d\d)?)?(?:\.0)?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4})\b/;
const DAY_AND_NAME = /^(\d\d?)[-. ]+([a-z]{3})[a-z]*[-., ]+(\d{4})$/;
const NAME_AND_DAY = /^([a-z]{3})[a-z]*[. ]+(\d\d?)[, ]+(\d{4})$/;

export interface Stamp {
  /** The date and time as written, in milliseconds as if they were UTC. */
  written: number;
  /** Milliseconds ahead of UTC, where the text says. */
  offset: number | undefined;
}

function offsetOf(zone: string | undefined) {
  if (!zone) return undefined;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

/** Reads a file's dates, after learning from all of them whether the day or the month comes first. */
export class DateReader {
  private readonly seen = new Set<Order>();
  private readonly known = new Map<string, Stamp>();

  constructor(private readonly given: Order | undefined) {}

  observe(cell: string) {
    const [, first, , second] = YEAR_LAST.exec(cell) ?? [];
    if (Number(first) > 12) this.seen.add("dmy");
    else if (Number(second) > 12) this.seen.add("mdy");
  }

  read(cell: string) {
    const stamp = this.known.get(cell) ?? this.parse(cell);
    this.known.set(cell, stamp);
    return stamp;
  }

  private parse(cell: string): Stamp {
    const text = cell.normalize("NFKC").toLowerCase();
    const [clock = "", hours, minutes, seconds, half, zone] = CLOCK.exec(text) ?? [];
    const parts = this.dateParts(text.slice(0, text.length - clock.length), cell).map((part) => Number(part ?? 0));
    const [year = 0, month = 0, day = 0, compactHour = 0, compactMinute = 0] = parts;
    const date = new Date(Date.UTC(year, month - 1, day));
    const hour = half ? (Number(hours) % 12) + (half === "pm" ? 12 : 0) : Number(hours ?? compactHour);
    const minute = Number(minutes ?? compactMinute);
    if (year < 1900 || year > 2100 || date.getUTCMonth() !== month - 1 || hour > 24 || minute > 59) {
      throw new Refusal(`${quoted(cell)} is not a date. Write dates as YYYY-MM-DD, with the year from 1900 to 2100.`);
    }
    return {
      written: date.getTime() + ((hour * 60 + minute) * 60 + Number(seconds ?? 0)) * 1000,
      offset: offsetOf(zone),
    };
  }

  /** Year, month and day, then the hour and minute of a compact stamp. */
  private dateParts(text: string, cell: string): (string | number | undefined)[] {
    const monthNumber = (name = "") => MONTHS.indexOf(name) + 1;
    let match;
    if ((match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text))) return match.slice(1);
    if ((match = DAY_AND_NAME.exec(text))) return [match[3], monthNumber(match[2]), match[1]];
    if ((match = NAME_AND_DAY.exec(text))) return [match[3], monthNumber(match[1]), match[2]];
    const [whole, first, mark, second, year] = YEAR_LAST.exec(text) ?? [];
    if (whole !== text) return [];

    const [only, other] = this.seen;
    if (other && !this.given) throw new Refusal("some dates in this file have the day first, and others the month.");
    const order = this.given ?? only ?? (mark === "." || Number(first) === Number(second) ? "dmy" : undefined);
    if (!order) {
      throw new Refusal(
        `${quoted(cell)} could have the day or the month first. Say which with --date-order dmy or --date-order mdy.`,
      );
    }
    return order === "dmy" ? [year, second, first] : [year, first, second];
  }
}
