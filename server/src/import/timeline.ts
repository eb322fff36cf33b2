import { dayNumber, type Point } from "@allergy-diary/domain";
import zoneAt from "@photostructure/tz-lookup";
import type { Run } from "../store";

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

/** A series' ascending times, cut into calendar days. */
export interface Timeline {
  times: readonly number[];
  /** How many hours each sample stands for. */
  hours: readonly number[];
  /** Each day's samples, from `from` up to but not including `to`. */
  days: { day: number; from: number; to: number }[];
  /** Each sample is a whole day's value. */
  daily: boolean;
}

export const utcDay = (time: number) => Math.floor(time / MS_PER_DAY);

/** Ascending times are daily if they come about once a day, even where some day was read twice. */
export const isDaily = (times: readonly number[]) =>
  times.length === 1 ||
  (times.length <= 1.5 * new Set(times.map(utcDay)).size &&
    times.some((time, at) => time - (times[at - 1] ?? time) > 12 * MS_PER_HOUR));

/** `stated` is the run's own time, where the file or the operator gives it. */
export const runOf = (first: number, last: number, stated: number | undefined): Run => ({
  from: Math.floor((stated ?? first) / MS_PER_HOUR),
  to: Math.floor(last / MS_PER_HOUR),
  stated: stated !== undefined,
});

const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function dayInZone(time: number, timeZone: string) {
  // Swedish writes dates as YYYY-MM-DD.
  const format = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat("sv", { timeZone });
  dateFormats.set(timeZone, format);
  return dayNumber(format.format(time));
}

export const zoneOf = ({ lat, lon }: Point) => zoneAt(lat, ((((lon + 180) % 360) + 360) % 360) - 180);

/** Without a zone, times are taken as the place's own clock. */
export function timelineOf(times: readonly number[], daily: boolean, zone?: string): Timeline {
  const days: Timeline["days"] = [];
  times.forEach((time, at) => {
    const day = zone ? dayInZone(time, zone) : utcDay(time);
    const current = days.at(-1);
    if (current && current.day >= day) current.to++;
    else days.push({ day, from: at, to: at + 1 });
  });
  // The shorter gap beside a sample, so that it is not stretched over hours that are missing.
  const hours = times.map((time, at) => {
    const gap = Math.min(time - (times[at - 1] ?? -Infinity), (times[at + 1] ?? Infinity) - time);
    // A station's daily years may stand before its hourly ones.
    return daily || gap === MS_PER_DAY ? 24 : Math.min(gap / MS_PER_HOUR, 12);
  });
  return { times, hours, days, daily };
}
