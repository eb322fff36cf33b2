import { dayFromNumber } from "@allergy-diary/domain";
import { type CellDay, type Part, rankOf, WITHDRAWN } from "../store";
import { QUANTITIES } from "./quantities";
import { partOf, type Reading } from "./readings";
import { highestEightHours, summarise } from "./statistics";
import type { Timeline } from "./timeline";

/** Three quarters of a day, as air-quality agencies ask for a daily value. */
const WHOLE_DAY_HOURS = 18;
const DROPPED = "Days with less than 18 hours of readings were left out.";
const KEPT = "Values from under 18 hours give way to any whole day's. If each is a whole day's, add --daily.";

export type OnProgress = (share: number) => void;

/** An operator's file, opened and understood. Reading its rows may still throw a refusal, or add a note. */
export interface SourceFile {
  parts: Part[];
  rows: (onProgress: OnProgress) => Iterable<CellDay>;
  /** What the operator should know about how the file was read. */
  notes: Set<string>;
}

/** The parts that some readings are stored as, and for each reading's id, the place among them of what it gives. */
export function layoutOf(readings: readonly Reading[]) {
  const partsOf = (reading: Reading) => QUANTITIES[reading.quantity].gives.map(({ field }) => partOf(reading, field));
  const parts: Part[] = [...new Set(readings.flatMap(partsOf))];
  const columns = new Map(readings.map((reading) => [reading.id, partsOf(reading).map((part) => parts.indexOf(part))]));
  const pollutants = parts.flatMap((part, at) => (part.startsWith("aqi:") ? [at] : []));
  const at = (part: Part) => parts.indexOf(part);
  return { parts, columns, pollutants, aqi: at("aqi"), high: at("tempMaxC"), low: at("tempMinC") };
}

/** The order in which readings must be added: a final one comes after those that it replaces. */
export const finalLast = (a: Reading, b: Reading) => Number(a.final) - Number(b.final);

/** Where a place's values came from, and how far from the cell that is. */
type Origin = Pick<CellDay, "station" | "run"> & { measured: boolean; distanceKm: number };

/** The daily values of some places, filled one reading at a time. The one place that decides whether a day is whole. */
export class DayTable {
  private readonly values: Float32Array;
  private readonly short: Uint8Array;

  constructor(
    private readonly layout: ReturnType<typeof layoutOf>,
    places: number,
    private readonly firstDay: number,
    private readonly dayCount: number,
    private readonly notes: Set<string>,
  ) {
    this.values = new Float32Array(places * dayCount * layout.parts.length).fill(NaN);
    this.short = new Uint8Array(this.values.length);
  }

  add(place: number, { quantity, id, final }: Reading, samples: Float32Array, timeline: Timeline) {
    const columns = this.layout.columns.get(id) ?? [];
    const days = timeline.days.map((span) => ({ span, summary: summarise(samples, timeline, span) }));
    const hasWholeDay = days.some(({ summary }) => summary.covered >= WHOLE_DAY_HOURS);
    for (const { span, summary } of days) {
      // A day's single temperature is neither its highest nor its lowest.
      if (quantity === "temperature" && (span.to - span.from === 1 || timeline.hours[span.from] === 24)) continue;
      const start = (place * this.dayCount + span.day - this.firstDay) * this.layout.parts.length;
      const { covered, withdrawn } = summary;
      const short = covered < WHOLE_DAY_HOURS;
      if (short && covered > 0) this.notes.add(hasWholeDay ? DROPPED : KEPT);
      // The few night hours at the end of a forecast would pass for a day without pollen.
      if (covered === 0 || (short && hasWholeDay)) {
        if (covered + withdrawn < WHOLE_DAY_HOURS) continue;
        for (const at of columns) if (Number.isNaN(this.values[start + at])) this.values[start + at] = WITHDRAWN;
        continue;
      }

      QUANTITIES[quantity].gives.forEach(({ by, wholeDay, then }, given) => {
        const at = start + (columns[given] ?? NaN);
        const held = this.values[at] ?? NaN;
        if (short && (wholeDay || (Number.isFinite(held) && !this.short[at]))) return;
        const daily = by === "max8h" ? highestEightHours(samples, timeline, span) : summary[by];
        const value = then ? then(daily) : daily;
        if (!final && held > value && this.short[at] === Number(short)) return;
        this.values[at] = value;
        this.short[at] = Number(short);
      });
    }
  }

  /** One place's days, for one of the cells that it serves. */
  *rows(place: number, cell: number, { measured, distanceKm, station, run }: Origin): Generator<CellDay> {
    const { parts, aqi, pollutants, high, low } = this.layout;
    const whole = rankOf({ measured, distanceKm, wholeDay: true });
    const short = rankOf({ measured, distanceKm, wholeDay: false });
    for (let step = 0; step < this.dayCount; step++) {
      const start = (place * this.dayCount + step) * parts.length;
      const values = parts.map((_, at) => this.values[start + at] ?? NaN);
      if (values.every(Number.isNaN)) continue;
      // A file's own index stands, whatever its pollutants would give.
      if (Number.isFinite(values[aqi])) for (const at of pollutants) values[at] = NaN;
      if ((values[low] ?? NaN) > (values[high] ?? NaN) && Number.isFinite(values[high])) {
        this.notes.add(`Left out: a lowest temperature above the highest, on ${dayFromNumber(this.firstDay + step)}.`);
        values[low] = values[high] = NaN;
      }
      const ranks = values.map((_, at) => (this.short[start + at] ? short : whole));
      yield { cell, day: this.firstDay + step, values, ranks, station, run };
    }
  }
}
