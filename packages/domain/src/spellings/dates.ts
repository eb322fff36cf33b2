import { readClock, plainText, SECONDS_PER_DAY, withinDay } from "./clock";
import { monthNumber } from "./months";
import { wordsOf } from "./names";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface Stamp {
  /** The date as written, in days since 1970-01-01. */
  day: number;
  /** Since midnight, or null for a date alone. */
  seconds: number | null;
  /** Minutes ahead of UTC, where the text says. */
  offset: number | null;
  /** A count since 1970, which was written on no clock. */
  unix?: true;
}

const WITH_CLOCK = /^(.*?)(?:t|,? (?:at |um |a las |à |às |в |- )?|,)(\d\d?(?:[:h]\d\d| ?[ap]\.? ?m\b).*)$/;
const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:t?(\d\d)(\d\d)?(\d\d)?)?(?:\.0)?$/;
const UNIX = /^(1[0-8]\d{8})(?:\d{3})?$/;
/** A spreadsheet's count of days, from 1982 to 2049. Other numbers of five digits are more likely something else. */
const SERIAL = /^([34]\d{4}|5[0-3]\d{3}|54[0-7]\d\d)(?:[.,](\d+))?$/;
const SERIAL_OF_1970 = 25_569;
const SHORT_FIRST = /^(?:\p{L}+[., ]+)?(\d\d?) ?([-/. ]) ?(\d\d?)[-/., ]+(\d{4}|\d\d)\.?(?: ?г\.?)?$/u;
const FILLER = /^(st|nd|rd|th|er|o|de|del|of|feira|г|года)$/;

/** Two digits stand for 1969 to 2068, as in POSIX. */
export const fullYear = (year: string) => Number(year) + (year.length !== 2 ? 0 : Number(year) < 69 ? 2000 : 1900);

function dayFrom(year = "", month = "", day = "") {
  const [y, m, d] = [fullYear(year), monthNumber(month) - 1, Number(day)];
  const date = new Date(Date.UTC(y, m, d));
  const isReal = y >= 1900 && y <= 2100 && date.getUTCMonth() === m && date.getUTCDate() === d;
  return isReal ? date.getTime() / 1000 / SECONDS_PER_DAY : null;
}

function inOrder([first, second, third]: (string | undefined)[], order: DateOrder) {
  if (order === "ymd") return dayFrom(first, second, third);
  return order === "dmy" ? dayFrom(third, second, first) : dayFrom(third, first, second);
}

function readDay(text: string, order: DateOrder) {
  const iso = ISO_DATE.exec(text);
  if (iso) return inOrder(iso.slice(1), "ymd");
  const [short, first, , second, last] = SHORT_FIRST.exec(text) ?? [];
  if (short && Number.isNaN(monthNumber(wordsOf(text)[0]?.replace(/\d/g, "") ?? ""))) {
    return inOrder([first, second, last], order);
  }
  const all = wordsOf(text.replace(/\d+/g, " $& ")).filter((word) => !FILLER.test(word));
  // A weekday may stand first or last.
  const words =
    all.length === 4 ? all.filter((word, at) => at !== (/^\D/.test(all[0] ?? "") ? 0 : 3) || /^\d/.test(word)) : all;
  const [start = "", middle = ""] = words;
  if (words.length !== 3) return null;
  if (/^\d{4}$/.test(start)) return inOrder(words, "ymd");
  if (/^\D/.test(start)) return inOrder(words, "mdy");
  return inOrder(words, /^\D/.test(middle) && order !== "ymd" ? "dmy" : order);
}

function readNumber(text: string): Stamp | null {
  const [, unix] = UNIX.exec(text) ?? [];
  if (unix) {
    const moment = Number(unix);
    return { day: Math.floor(moment / SECONDS_PER_DAY), seconds: moment % SECONDS_PER_DAY, offset: 0, unix: true };
  }
  const [, serial, share = "0"] = SERIAL.exec(text) ?? [];
  if (serial) {
    const seconds = withinDay(Math.round(Number(`0.${share}`) * 1440) * 60) || null;
    return { day: Number(serial) - SERIAL_OF_1970, seconds, offset: null };
  }
  const [, year, month, date, hour, minute = "00"] = COMPACT.exec(text) ?? [];
  const [day, clock] = [dayFrom(year, month, date), hour ? readClock(`${hour}:${minute}`) : { seconds: null }];
  return day === null || !clock ? null : { day, seconds: clock.seconds, offset: null };
}

function split(cell: string) {
  const text = plainText(cell);
  const [, date = text, clock] = WITH_CLOCK.exec(text) ?? [];
  return { date, clock };
}

/** No date is longer, and a note need not be searched for one. */
const MAX_LENGTH = 60;

/** A date with or without a time. `order` decides only those that need it, such as 03/04/2026. */
export function readStamp(cell: string, order: DateOrder): Stamp | null {
  if (cell.length > MAX_LENGTH) return null;
  const { date, clock } = split(cell);
  if (/^\d{5,}([t.,]\d+)?$/.test(date) && !clock) return readNumber(date);
  const day = /^\d{8}$/.test(date) ? (readNumber(date)?.day ?? null) : readDay(date, order);
  const time = clock ? readClock(clock) : { seconds: null, offset: null };
  return day === null || !time ? null : { day, ...time };
}

export const isDate = (cell: string) => /\d/.test(cell) && DATE_ORDERS.some((order) => readStamp(cell, order));

/** The order in a heading such as `Date (dd/mm/yyyy)`. */
export function orderInHeading(heading: string): DateOrder | undefined {
  if (/\b(dd?|tt|jj)\Wmm?\W(yy|jj|aa)/i.test(heading)) return "dmy";
  if (/\bmm?\Wdd?\Wyy/i.test(heading)) return "mdy";
  return /\byy+\Wmm\Wdd/i.test(heading) ? "ymd" : undefined;
}

/** Learns from all of a column's dates which of day, month and year comes first. */
export class DateSurvey {
  private readonly proven = new Set<DateOrder>();
  /** The first and last numbers of dates such as 26-03-13. */
  private readonly ends = { first: new Set<string>(), last: new Set<string>() };
  private doubtful: string | undefined;
  private twoDigits: string | undefined;

  observe(cell: string) {
    if (cell.length > MAX_LENGTH || /^\d{3}/.test(cell)) return;
    const [short, first = "", mark, , last = ""] = SHORT_FIRST.exec(split(cell).date) ?? [];
    if (!short) return;
    const [dayFirst, monthFirst] = [readStamp(cell, "dmy"), readStamp(cell, "mdy")];
    if (!dayFirst !== !monthFirst) this.proven.add(dayFirst ? "dmy" : "mdy");
    // Nobody writes the month first with points.
    else if (dayFirst?.day !== monthFirst?.day && mark !== ".") this.doubtful ??= cell;
    if (last.length !== 2 || first.length !== 2 || mark === " ") return;
    this.twoDigits ??= cell;
    this.ends.first.add(first);
    this.ends.last.add(last);
  }

  /** The one order that the dates allow, or several with a date that shows the difference. */
  result(): { orders: [DateOrder, ...DateOrder[]]; example: string; mixed: boolean } {
    const [only, other] = this.proven;
    const orders: [DateOrder, ...DateOrder[]] = other || (!only && this.doubtful) ? ["dmy", "mdy"] : [only ?? "dmy"];
    // Days change more often than years do.
    const lead = this.ends.first.size - this.ends.last.size;
    const yearMayLead = only !== "mdy" && (lead < 0 || (lead === 0 && this.twoDigits?.includes("-")));
    if (yearMayLead) orders.push("ymd");
    return { orders, example: this.doubtful ?? this.twoDigits ?? "", mixed: Boolean(other) };
  }
}

/** One text for a date whose year, or year and month, stand in columns of their own. */
export function joinDate(date: string, year = "", month = "") {
  const [day, full] = [date.replace(/\.0$/, ""), fullYear(year.replace(/\.0$/, ""))];
  if (!full || !day) return date;
  if (month && /^\d\d?$/.test(day)) return `${full}-${month.replace(/\.0$/, "")}-${day}`;
  return isDate(date) ? date : `${date} ${full}`;
}
