import { dayNumber, type Point } from "@allergy-diary/domain";
import zoneAt from "@photostructure/tz-lookup";
import type { Run } from "../store";

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
/** Three readings a day are the fewest that cover it. One that stands further from its neighbours is an hour's. */
const LONGEST_STEP = 8 * MS_PER_HOUR;

export interface Moment {
  /** The date and time as written, in milliseconds as if they were UTC. */
  written: number;
  /** Milliseconds ahead of UTC, or NaN on the place's own clock. */
  offset: number;
}

/** A series' ascending times, cut into calendar days. */
export interface Timeline {
  times: readonly number[];
  /** How many hours each sample stands for: 24 in a daily series. */
  hours: readonly number[];
  /** Each day's samples, from `from` up to but not including `to`. */
  days: { day: number; from: number; to: number }[];
}

export const utcDay = (time: number) => Math.floor(time / MS_PER_DAY);
export const timeOfDay = (time: number) => time - utcDay(time) * MS_PER_DAY;
export const instantOf = ({ written, offset }: Moment) => written - (offset || 0);

export const zoneOf = ({ lat, lon }: Point) => zoneAt(lat, ((((lon + 180) % 360) + 360) % 360) - 180);

const SHORT = { dateStyle: "short", timeStyle: "short" } as const;
const clocks = new Map<string, Intl.DateTimeFormat>();

/** What a zone's clocks show at an instant, in milliseconds as if that were UTC. */
export function clockIn(timeZone: string, instant: number) {
  // Swedish writes YYYY-MM-DD HH:mm.
  const clock = clocks.get(timeZone) ?? new Intl.DateTimeFormat("sv", { timeZone, ...SHORT });
  clocks.set(timeZone, clock);
  const [day = "", hour, minute] = clock.format(instant).split(/[ :]/);
  return dayNumber(day) * MS_PER_DAY + Number(hour) * MS_PER_HOUR + Number(minute) * MS_PER_MINUTE;
}

/** 00:00 or 23:59, with which files stamp a whole day. */
const isDaysEdge = (time: number) => timeOfDay(time + MS_PER_MINUTE) <= MS_PER_MINUTE;

/**
 * The one place that decides whether a series is daily. It is if the file or the operator says so, or if its times
 * show a step of a day: over three days or more, or over two at midnight. A lone time shows no step, and is an hour's.
 */
export function timelineOf(moments: readonly Moment[], place: Point, statedDaily = false): Timeline {
  const times = moments.map(instantOf);
  const zone = moments.every(({ offset }) => Number.isNaN(offset)) ? "" : zoneOf(place);
  const local = moments.map((one) => (Number.isNaN(one.offset) ? one.written : clockIn(zone, instantOf(one))));
  const atEdge = moments.map(({ written }, at) => isDaysEdge(written) || isDaysEdge(local[at] ?? NaN));
  const gaps = times.slice(1).map((time, at) => time - (times[at] ?? NaN));
  const longGaps = gaps.filter((gap) => gap >= MS_PER_DAY - 4 * MS_PER_HOUR).length;
  const daily = statedDaily || (2 * longGaps >= gaps.length && longGaps >= (atEdge.every(Boolean) ? 1 : 2));

  const days: Timeline["days"] = [];
  moments.forEach(({ written }, at) => {
    const keepsDate = (daily || moments.length === 1) && isDaysEdge(written);
    const [day, current] = [utcDay(keepsDate ? written : (local[at] ?? NaN)), days.at(-1)];
    if (current && current.day >= day) current.to++;
    else days.push({ day, from: at, to: at + 1 });
  });
  const hours = times.map((_, at) => {
    // The shorter gap beside a sample, so that it is not stretched over hours that are missing.
    const gap = Math.min(gaps[at - 1] ?? Infinity, gaps[at] ?? Infinity);
    // A station's daily years may stand before its hourly ones.
    if (daily || (gap === MS_PER_DAY && atEdge[at])) return 24;
    return gap <= LONGEST_STEP ? gap / MS_PER_HOUR : 1;
  });
  return { times, hours, days };
}

/** `stated` is the run's own time, where the file or the operator gives it. */
export const runOf = (first: number, last: number, stated: number | Date | undefined): Run => ({
  from: Math.floor(Number(stated ?? first) / MS_PER_HOUR),
  to: Math.floor(last / MS_PER_HOUR),
  stated: stated !== undefined,
});
