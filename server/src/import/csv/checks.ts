import { looksLikeFahrenheit, refuseDoubts, type Temperature, unitBySize } from "../plausibility";
import type { Quantity } from "../quantities";
import { Refusal } from "../refusal";
import { utcDay } from "../timeline";
import { knowsUnit } from "../units";
import type { Rows } from "./rows";

/** So many of a reading's temperatures are enough to tell its unit. */
const TEMPERATURES_SAMPLED = 300;

function eachValue(
  { count, width, firstReading, values }: Rows,
  reading: number,
  visit: (value: number, row: number) => void,
) {
  for (let row = 0; row < count; row++) {
    const at = reading - (firstReading[row] as number);
    const value = at >= 0 && at < width ? (values[row * width + at] as number) : NaN;
    if (Number.isFinite(value)) visit(value, row);
  }
}

function sampleOf(rows: Rows, reading: number) {
  const found: number[] = [];
  eachValue(rows, reading, (value, row) => found.push(value, row));
  const sample: Temperature[] = [];
  const step = 2 * Math.ceil(found.length / 2 / TEMPERATURES_SAMPLED);
  for (let at = 0; at < found.length; at += step) {
    const [value, row] = [found[at], found[at + 1]] as [number, number];
    const lon = (((rows.lon[row] as number) + 180) % 360) - 180;
    sample.push({ value, lat: rows.lat[row] as number, lon, day: utcDay(rows.written[row] as number) });
  }
  return sample;
}

/** Beside °F, rain and wind are as likely to be in these as in our units. */
const BESIDE_FAHRENHEIT: Partial<Record<Quantity, string>> = { precipMm: "inches", windKph: "mph" };

/** Refuses readings that are plainly in another unit than the one that they would be read in. */
export function checkUnits(rows: Rows) {
  const likely = rows.readings.map(({ quantity, unit, unitGiven }, at) => {
    if (unitGiven) return undefined;
    let highest = 0;
    eachValue(rows, at, (value) => (highest = Math.max(highest, value)));
    const warm = !unit && knowsUnit(quantity, "F") && looksLikeFahrenheit(quantity, sampleOf(rows, at));
    return warm ? "F" : unitBySize(quantity, highest, Boolean(unit));
  });
  const fahrenheit = likely.includes("F") || rows.readings.some(({ scale }) => scale === 5 / 9);
  refuseDoubts(
    rows.readings.map(({ name, quantity, unit }, at) => [
      name,
      likely[at] ?? (fahrenheit && !unit ? BESIDE_FAHRENHEIT[quantity] : undefined),
    ]),
  );
}

export function checkTemperatures({ readings, width, count, values, line }: Rows) {
  const [high, low] = ["tempMaxC", "tempMinC"].map((id) => readings.findIndex((reading) => reading.id === id));
  if (width === 1 || high === undefined || low === undefined || high < 0 || low < 0) return;
  for (let row = 0; row < count; row++) {
    const highest = values[row * width + high] as number;
    if (Number.isFinite(highest) && (values[row * width + low] as number) > highest) {
      throw new Refusal(`Line ${line[row]}: the lowest temperature is above the highest.`);
    }
  }
}
