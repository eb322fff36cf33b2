import { type CellDay, type Field, FIELDS, rankOf } from "../store";
import { QUANTITIES, type Reading, type Statistic } from "./quantities";
import { MS_PER_HOUR, type Timeline } from "./timeline";

/** Three quarters of a day, as air-quality agencies ask for a daily value. */
const WHOLE_DAY_HOURS = 18;

type Samples = Float32Array;
type Span = { from: number; to: number };

function coveredHours(samples: Samples, { hours }: Timeline, { from, to }: Span) {
  let covered = 0;
  for (let at = from; at < to; at++) if (!Number.isNaN(samples[at])) covered += hours[at] as number;
  return covered;
}

function statistic(by: Statistic, samples: Samples, timeline: Timeline, span: Span): number {
  if (by === "max8h") return highestEightHours(samples, timeline, span);
  let [sum, weighted, covered, max, min] = [0, 0, 0, -Infinity, Infinity];
  for (let at = span.from; at < span.to; at++) {
    const value = samples[at] as number;
    if (Number.isNaN(value)) continue;
    const hours = timeline.hours[at] as number;
    sum += value;
    weighted += value * hours;
    covered += hours;
    if (value > max) max = value;
    if (value < min) min = value;
  }
  return by === "mean" ? weighted / covered : by === "sum" ? sum : by === "max" ? max : min;
}

function highestEightHours(samples: Samples, timeline: Timeline, span: Span) {
  const { times, hours } = timeline;
  let [highest, weighted, covered, start] = [-Infinity, 0, 0, span.from];
  const include = (at: number, sign: number) => {
    if (Number.isNaN(samples[at])) return;
    weighted += sign * (samples[at] as number) * (hours[at] as number);
    covered += sign * (hours[at] as number);
  };
  for (let end = span.from; end < span.to; end++) {
    include(end, 1);
    while ((times[end] as number) - (times[start] as number) >= 8 * MS_PER_HOUR) include(start++, -1);
    const full = (times[end] as number) - (times[span.from] as number) + (hours[end] as number) * MS_PER_HOUR;
    if (covered >= 6 && full >= 8 * MS_PER_HOUR) highest = Math.max(highest, weighted / covered);
  }
  return highest === -Infinity ? statistic("mean", samples, timeline, span) : highest;
}

export const fieldsOf = (readings: readonly Reading[]) =>
  FIELDS.filter((field) =>
    readings.some(({ quantity }) => QUANTITIES[quantity].gives.some((given) => given.field === field)),
  );

/** The order in which readings must be added: a final one comes after those that it replaces. */
export const finalLast = (a: Reading, b: Reading) => Number(a.final) - Number(b.final);

/** What the summary tells the operator about days that the file covers only in part. */
export interface ShortDays {
  dropped: boolean;
  kept: boolean;
}

/** The daily values of some places, filled one reading at a time. */
export class DayTable {
  private readonly values: Float32Array;
  private readonly short: Uint8Array;

  constructor(
    private readonly fields: readonly Field[],
    places: number,
    private readonly firstDay: number,
    private readonly dayCount: number,
    private readonly shortDays: ShortDays,
  ) {
    this.values = new Float32Array(places * dayCount * fields.length).fill(NaN);
    this.short = new Uint8Array(this.values.length);
  }

  add(place: number, { quantity, final }: Reading, samples: Samples, timeline: Timeline) {
    // A day's single temperature is neither its highest nor its lowest.
    if (quantity === "temperature" && timeline.daily) return;
    const hasWholeDay = timeline.days.some((span) => coveredHours(samples, timeline, span) >= WHOLE_DAY_HOURS);
    for (const span of timeline.days) {
      const covered = coveredHours(samples, timeline, span);
      if (covered === 0) continue;
      const short = covered < WHOLE_DAY_HOURS;
      if (short) this.shortDays[hasWholeDay ? "dropped" : "kept"] = true;
      // The few night hours at the end of a forecast would pass for a day without pollen.
      if (short && hasWholeDay) continue;

      for (const { field, by, then } of QUANTITIES[quantity].gives) {
        const at = (place * this.dayCount + span.day - this.firstDay) * this.fields.length + this.fields.indexOf(field);
        const daily = statistic(by, samples, timeline, span);
        const value = then ? then(daily) : daily;
        const held = this.values[at] as number;
        const replace = final || Number.isNaN(held);
        this.values[at] = replace ? value : field === "aqi" ? Math.max(held, value) : held + value;
        if (replace || short) this.short[at] = Number(short);
      }
    }
  }

  /** One place's days, for one of the cells that it serves. */
  *rows(place: number, cell: number, measured: boolean, distanceKm: number): Generator<CellDay> {
    const width = this.fields.length;
    for (let step = 0; step < this.dayCount; step++) {
      const start = (place * this.dayCount + step) * width;
      const values = this.fields.map((_, at) => this.values[start + at] as number);
      if (values.every(Number.isNaN)) continue;
      const ranks = values.map((_, at) => rankOf({ measured, distanceKm, wholeDay: !this.short[start + at] }));
      yield { cell, day: this.firstDay + step, values, ranks };
    }
  }
}
