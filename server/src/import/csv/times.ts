import { dayFromNumber } from "@allergy-diary/domain";
import { DateSurvey, isDate, joinDate, orderInHeading } from "@allergy-diary/domain/spellings";
import { readClock, readOffset, readStamp, type Stamp } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "../options";
import { BadRow, quoted, Refusal } from "../refusal";
import { clockIn, type Moment, MS_PER_DAY, MS_PER_MINUTE } from "../timeline";
import type { Columns } from "./columns";
import type { Table } from "./table";

/** Milliseconds ahead of UTC, NaN for the place's own clock, or a zone's name. `heading` may say "seconds". */
function zoneFrom(text: string, heading = ""): number | string | undefined {
  if (text === "") return undefined;
  if (/second/i.test(heading) && Math.abs(Number(text)) <= 14 * 3600) return Number(text) * 1000;
  const minutes = readOffset(text);
  if (minutes !== null) return minutes * MS_PER_MINUTE;
  // An abbreviation such as CEST can mean several zones, among which the place's own is the one that is meant.
  if (/^([a-z]{2,4}t|mes?z|msk|local|auto)$/i.test(text)) return NaN;
  try {
    return new Intl.DateTimeFormat("en", { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    throw new Refusal(`${quoted(text)} is no time zone. Write it as UTC, +02:00 or Europe/Vienna.`);
  }
}

const ZONE_IN_NAME = /(?:utc|gmt)(?: ?[-+−][\d:]+)?|(?<=\()[a-z]{4,}\/[a-z][\w/]+(?=\))/i;
const writtenOf = ({ day, seconds }: Stamp) => day * MS_PER_DAY + (seconds ?? 0) * 1000;

/** Reads when each row was, from however many columns say so. It must first `observe` every row. */
export function timeReader({ header, units, above }: Table, columns: Columns, options: ImportOptions) {
  const date = columns.date ?? columns.day ?? columns.doy ?? columns.time ?? -1;
  const time = columns.time === date ? -1 : (columns.time ?? -1);
  const headings = [date, time].flatMap((column) => [header[column], units[column]]).join();
  const stated = zoneFrom(ZONE_IN_NAME.exec(headings.replace(/\b[dmy]+(\/[dmy]+)+/gi, ""))?.[0] ?? "");
  const [given, zoneInProse] = [zoneFrom(options.zone), /\b(utc|gmt|time ?zone)/i.test(above)];
  const [survey, stamps] = [new DateSurvey(), new Map<string, Stamp>()];
  const zones = new Map<string, ReturnType<typeof zoneFrom>>();
  /** Among serial numbers with a share of the day, a whole one is midnight. */
  let hasSerialTimes = false;
  const order = options["date-order"] ?? orderInHeading(headings);

  function dateText(cells: string[]) {
    const [text = "", year = String(options.year ?? "")] = [cells[date], cells[columns.year ?? -1]];
    if (date !== columns.doy || !year) return joinDate(text, year, cells[columns.month ?? -1]);
    const first = readStamp(joinDate("1", year, "1"), "ymd")?.day ?? NaN;
    const day = /^\d{1,3}(\.0)?$/.test(text) && first ? dayFromNumber(first + Number(text) - 1) : "";
    return day && day.startsWith(dayFromNumber(first).slice(0, 4)) ? day : text;
  }

  function stampOf(text: string): Stamp {
    const known = stamps.get(text);
    if (known) return known;
    const { orders, mixed } = order ? { orders: [order], mixed: false } : survey.result();
    if (mixed) throw new Refusal("some dates have the day first, and others the month. Add --date-order.");
    const [stamp, ...others] = orders.map((order) => readStamp(text, order));
    if (others.some((other) => other?.day !== stamp?.day)) {
      throw new Refusal(`${quoted(text)} can be read in several orders. Add --date-order ${orders.join(" or ")}.`);
    }
    if (stamp) stamps.set(text, stamp);
    if (stamp) return stamp;
    const lacksYear = !options.year && columns.year === undefined && (date !== columns.date || isDate(`${text} 2024`));
    const hint = lacksYear ? "If it lacks the year, add --year." : "Write it as YYYY-MM-DD.";
    throw new BadRow(`${quoted(text)} is not a date. ${hint}`);
  }

  function withClock(stamp: Stamp, cells: string[]): Stamp {
    const [text, minute] = [cells[time], cells[columns.minute ?? -1]];
    if (text && /^\d{4}-\d\d-/.test(text)) return stampOf(text);
    // A timestamp that has its own time needs no hour beside it.
    if (stamp.seconds || (!text && !hasSerialTimes)) return stamp;
    if (!text) return { ...stamp, seconds: 0 };
    const clock = readClock(minute && /^\d\d?$/.test(text) ? `${text}:${minute.padStart(2, "0")}` : text);
    if (!clock) throw new BadRow(`${quoted(text)} is not a time of day.`);
    return { day: stamp.day, seconds: clock.seconds, offset: clock.offset ?? stamp.offset };
  }

  return {
    observe(cells: string[]) {
      survey.observe(dateText(cells));
      hasSerialTimes ||= /^\d{5}[.,]0*[1-9]/.test(cells[date] ?? "");
      if (columns.run !== undefined) survey.observe(cells[columns.run] ?? "");
    },

    /** `bare` is a date without a time, which states a whole day. */
    read(cells: string[], placeZone: number | undefined): Moment & { bare: boolean } {
      const stamp = withClock(stampOf(dateText(cells)), cells);
      const [written, cell] = [writtenOf(stamp), cells[columns.zone ?? -1] ?? ""];
      if (stamp.seconds === null) return { written, offset: NaN, bare: true };
      if (!zones.has(cell)) zones.set(cell, zoneFrom(cell, header[columns.zone ?? -1]));
      const own = stamp.offset === null || stamp.unix ? undefined : stamp.offset * MS_PER_MINUTE;
      const zone = own ?? zones.get(cell) ?? stated ?? placeZone ?? given;
      const fixed = (typeof zone === "number" && zone) || 0;
      if (stamp.unix) return { written: written + fixed, offset: fixed, bare: false };
      if (zone === undefined && zoneInProse) {
        throw new Refusal("the lines above the table speak of a time zone. Give it with --zone, or --zone local.");
      }
      if (typeof zone !== "string") return { written, offset: zone ?? NaN, bare: false };
      const offsetAt = (instant: number) => clockIn(zone, instant) - instant + (instant % MS_PER_MINUTE);
      return { written, offset: offsetAt(written - offsetAt(written)), bare: false };
    },

    /** When the row's forecast was run, or NaN. */
    run(cells: string[]) {
      const cell = cells[columns.run ?? -1];
      if (!cell) return NaN;
      if (stamps.has(cell) || isDate(cell))
        return writtenOf(stampOf(cell)) - (stampOf(cell).offset ?? 0) * MS_PER_MINUTE;
      throw new Refusal(`${quoted(cell)} is not a run's date. Add --column "${header[columns.run ?? -1]}=ignore".`);
    },
  };
}
