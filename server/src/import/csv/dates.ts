import { LANGUAGES } from "@allergy-diary/domain";
import { fold, wordsOf } from "../names";
import { quoted, Refusal } from "../refusal";
import { MS_PER_DAY } from "../timeline";
import { zoneFrom } from "./zones";

export type Order = "dmy" | "mdy" | "ymd";

const MONTH_NAMES = Array.from({ length: 12 }, (_, month) => {
  const date = new Date(2001, month, 15);
  // Russian has one form beside a day, and another alone.
  const forms: Intl.DateTimeFormatOptions[] = [{ month: "long" }, { month: "long", day: "numeric" }];
  const texts = LANGUAGES.flatMap((language) => forms.map((form) => date.toLocaleDateString(language, form)));
  return [...texts.flatMap(wordsOf), ...(month === 2 ? ["mrz"] : [])];
});

/** From a name in one of the app's languages, or its first three letters or more. */
function monthNumber(word = "") {
  if (/^\d+$/.test(word)) return Number(word);
  const months = MONTH_NAMES.flatMap((names, at) => (names.some((name) => name.startsWith(word)) ? [at + 1] : []));
  return word.length >= 3 && months.length === 1 ? (months[0] as number) : NaN;
}

/** Two digits stand for 1969 to 2068, as in POSIX. */
export const fullYear = (year = "") => Number(year) + (year.length !== 2 ? 0 : Number(year) < 69 ? 2000 : 1900);

const CLOCK = /[t ,]+(\d\d?)[:h](\d\d)(?::(\d\d)(?:\.\d+)?)? ?(am|pm)? ?(z|(?:utc|gmt)?(?:[+-]\d\d(?::?\d\d)?)?)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d)(\d\d)?(?:00)?)?(?:\.0)?$/;
const UNIX_SECONDS = /^1[0-8]\d{8}$/;
const SHORT_FIRST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?!\d)/;

const notADate = (cell: string) =>
  new Refusal(`${quoted(cell)} is not a date. Write dates as YYYY-MM-DD, with the year from 1900 to 2100.`);

export interface Stamp {
  /** The date and time as written, in milliseconds as if they were UTC. */
  written: number;
  /** Milliseconds ahead of UTC, where the text says. */
  offset: number | undefined;
  /** A count of seconds, which was written on no clock. */
  unix?: true;
}

/** Reads a file's dates, after learning from all of them which of day, month and year comes first. */
export class DateReader {
  private readonly seen = new Set<Order>();
  /** The first and last numbers of dates such as 26-03-13. */
  private readonly ends = { first: new Set<string>(), last: new Set<string>() };
  private readonly known = new Map<string, Stamp>();

  constructor(private readonly given: Order | undefined) {}

  observe(cell: string) {
    const [, first = "", , second, last = ""] = SHORT_FIRST.exec(cell) ?? [];
    if (Number(first) > 12) this.seen.add("dmy");
    else if (Number(second) > 12) this.seen.add("mdy");
    if (last.length !== 2) return;
    this.ends.first.add(first);
    this.ends.last.add(last);
  }

  read(cell: string) {
    const stamp = this.known.get(cell) ?? this.parse(cell);
    this.known.set(cell, stamp);
    return stamp;
  }

  private parse(cell: string): Stamp {
    const text = cell.normalize("NFKC").toLowerCase();
    if (UNIX_SECONDS.test(text)) return { written: Number(text) * 1000, offset: 0, unix: true };
    const [clock = "", hours, minutes, seconds, half, zone = ""] = CLOCK.exec(text) ?? [];
    const parts = this.dateParts(text.slice(0, text.length - clock.length), cell);
    const [year = 0, month = 0, day = 0, compactHour = 0, compactMinute = 0] = parts;
    const date = new Date(Date.UTC(year, month - 1, day));
    const hour = half ? (Number(hours) % 12) + (half === "pm" ? 12 : 0) : Number(hours ?? compactHour);
    const minute = Number(minutes ?? compactMinute);
    const time = ((hour * 60 + minute) * 60 + Number(seconds ?? 0)) * 1000;
    if (
      year < 1900 ||
      year > 2100 ||
      date.getUTCMonth() !== month - 1 ||
      date.getUTCDate() !== day ||
      time > MS_PER_DAY ||
      minute > 59
    ) {
      throw notADate(cell);
    }
    // 24:00 ends the day that it is written with.
    return {
      written: date.getTime() + Math.min(time, MS_PER_DAY - 1000),
      offset: zoneFrom(zone) as number | undefined,
    };
  }

  /** Year, month and day, then the hour and minute of a compact stamp. */
  private dateParts(text: string, cell: string): number[] {
    const compact = COMPACT.exec(text);
    if (compact) return compact.slice(1).map((part) => Number(part ?? 0));
    const words = (text.match(/\d+|[\p{L}\p{M}]+/gu) ?? [])
      .map(fold)
      .filter((word) => !/^(st|nd|rd|th|er|de|of|г)$/.test(word));
    // A weekday may stand first.
    const [first = "", second = "", third = "", more] =
      words.length === 4 && /^\D/.test(words[0] ?? "") ? words.slice(1) : words;
    if (more || !third) return [];
    const named = /^\D/.test(first) ? "mdy" : /^\D/.test(second) && this.given !== "ymd" ? "dmy" : undefined;
    const order = first.length === 4 && Number(first) ? "ymd" : (named ?? this.orderOf(text, cell));
    const [year, month, day] = {
      ymd: [first, second, third],
      dmy: [third, second, first],
      mdy: [third, first, second],
    }[order];
    return [fullYear(year), monthNumber(month), Number(day)];
  }

  private orderOf(text: string, cell: string): Order {
    if (this.given) return this.given;
    const [whole, first = "", mark, second, last = ""] = SHORT_FIRST.exec(text) ?? [];
    if (!whole) throw notADate(cell);
    const [only, other] = this.seen;
    if (other) throw new Refusal("some dates in this file have the day first, and others the month.");
    // Days change more often than years do.
    const lead = this.ends.first.size - this.ends.last.size;
    const yearMayLead =
      last.length === 2 && first.length === 2 && only !== "mdy" && (lead < 0 || (lead === 0 && mark === "-"));
    const order = only ?? (mark === "." || Number(first) === Number(second) ? "dmy" : undefined);
    if (order && !yearMayLead) return order;
    const [which, options] = yearMayLead
      ? ["the day, the month or the year", "dmy, mdy or ymd"]
      : ["the day or the month", "dmy or --date-order mdy"];
    throw new Refusal(`${quoted(cell)} could have ${which} first. Say which with --date-order ${options}.`);
  }
}
