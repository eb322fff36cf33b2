export const SECONDS_PER_DAY = 86_400;

export interface Clock {
  /** Since midnight. */
  seconds: number;
  /** Minutes ahead of UTC, where the text says. */
  offset: number | null;
}

const OFFSET = /^(?:z|ut|utc|gmt)? ?(?:([+-]?)(\d\d?)(?::?([0-5]\d)|(\.\d+))?)?$/i;

/** The minutes ahead of UTC in `Z`, `UTC`, `+02:00` or `GMT-5`. */
export function readOffset(text: string) {
  const [found, sign, hours = 0, minutes = 0, fraction = 0] = OFFSET.exec(text.replace("−", "-")) ?? [];
  if (!found || Number(hours) > 14) return null;
  return (sign === "-" ? -1 : 1) * ((Number(hours) + Number(fraction)) * 60 + Number(minutes));
}

/** 24:00 ends the day that it is written with. */
export const withinDay = (seconds: number) => Math.min(seconds, SECONDS_PER_DAY - 1);

export const plainText = (text: string) => text.normalize("NFKC").toLowerCase().replace(/\s+/g, " ").trim();

const CLOCK =
  /^(\d\d?)(?:(?:[:.]| ?h ?)?([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)?|\.0)? ?(?:([ap])\.? ?m\.?|h|uhr)? ?((?:z|utc|gmt)? ?(?:[+-][\d:]+)?)$/;

/** A time of day: `21:40`, `9:40 pm`, `21h40`, `2140`, `21`, or a spreadsheet's share of a day. */
export function readClock(cell: string): Clock | null {
  const text = plainText(cell);
  if (/^0[.,](\d|\d{3,})$/.test(text)) {
    return { seconds: withinDay(Math.round(Number(text.replace(",", ".")) * 1440) * 60), offset: null };
  }
  // In "00:00-01:00" the second time ends the hour, and is no offset.
  const [found, hours, minutes = 0, rest = 0, half, zone = ""] =
    CLOCK.exec(text.replace(/^(\d\d?:\d\d) ?[-–] ?\d\d?:\d\d$/, "$1")) ?? [];
  if (!found || (half && Number(hours) > 12)) return null;
  const hour = half ? (Number(hours) % 12) + (half === "p" ? 12 : 0) : Number(hours);
  const seconds = (hour * 60 + Number(minutes)) * 60 + Number(rest);
  const offset = readOffset(zone);
  return seconds > SECONDS_PER_DAY || (zone && offset === null) ? null : { seconds: withinDay(seconds), offset };
}
