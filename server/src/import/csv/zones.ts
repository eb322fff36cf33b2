import { quoted, Refusal } from "../refusal";

/** Milliseconds ahead of UTC, or a zone's name such as Europe/Vienna. */
export type Zone = number | string;

const FIXED = /^(?:z|ut|utc|gmt)? ?(?:([+-]?)(\d\d?)(?::?(\d\d)|(\.\d+))?)?$/i;

/** Undefined for the place's own clock. `heading` tells an offset in seconds from one in hours. */
export function zoneFrom(cell: string, heading = ""): Zone | undefined {
  const text = cell.replace("−", "-");
  if (text === "") return undefined;
  if (/second/i.test(heading) && Math.abs(Number(text)) <= 14 * 3600) return Number(text) * 1000;
  const [fixed, sign, hours = 0, minutes = 0, fraction = 0] = FIXED.exec(text) ?? [];
  if (fixed && Number(hours) <= 14) {
    return (sign === "-" ? -1 : 1) * ((Number(hours) + Number(fraction)) * 60 + Number(minutes)) * 60_000;
  }
  // An abbreviation such as CEST can mean several zones, among which the place's own is the one that is meant.
  if (/^([a-z]{2,4}t|mes?z|msk|local|auto)$/i.test(text)) return undefined;
  try {
    return new Intl.DateTimeFormat("en", { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    throw new Refusal(`${quoted(cell)} is no time zone. Write it as UTC, +02:00 or Europe/Vienna.`);
  }
}

/** The zone in a name such as `time (UTC+1)` or `datetime_utc`. */
export const zoneInName = (name = "") =>
  zoneFrom(
    /(?:utc|gmt)(?: ?[-+−][\d:]+)?|(?<=\()[A-Z][a-z]+\/[A-Z][\w/]+(?=\))/i.exec(
      name.replace(/\b[dmy]+(\/[dmy]+)+/gi, ""),
    )?.[0] ?? "",
  );

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

/** The offset in force when a zone's clocks showed `written`. */
export function offsetIn(timeZone: string, written: number) {
  const format = offsetFormats.get(timeZone) ?? new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" });
  offsetFormats.set(timeZone, format);
  const at = (time: number) => zoneFrom(/GMT([+-]\d\d:\d\d)?/.exec(format.format(time))?.[0] ?? "") as number;
  return at(written - at(written));
}
