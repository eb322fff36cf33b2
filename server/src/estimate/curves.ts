import type { Quarterly } from "./regions";

export const DAYS_PER_YEAR = 365.2425;
const MONTHS = 12;

const wrapMonth = (month: number) => month - MONTHS * Math.floor(month / MONTHS);

/** The time of year in months: 0 is the middle of January and 6 the middle of July. `day` counts from 1970-01-01. */
export const monthsInto = (day: number) => wrapMonth(((day + 0.5) / DAYS_PER_YEAR) * MONTHS - 0.5);

/** The weights that turn four quarterly values into a smooth yearly wave through them. */
export function waveAt(time: number): Quarterly {
  const angle = (2 * Math.PI * time) / MONTHS;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const halfYearly = 2 * cos * cos - 1;
  return [
    (1 + halfYearly + 2 * cos) / 4,
    (1 - halfYearly + 2 * sin) / 4,
    (1 + halfYearly - 2 * cos) / 4,
    (1 - halfYearly - 2 * sin) / 4,
  ];
}

export const onWave = (values: Quarterly, wave: Quarterly) =>
  values[0] * wave[0] + values[1] * wave[1] + values[2] * wave[2] + values[3] * wave[3];

/** Mid-month values which, joined by straight lines, keep each month's mean. Joining the means would blunt peaks. */
export function knotsOf(means: readonly number[]) {
  const knots = Float64Array.from(means);
  const at = (month: number) => knots[wrapMonth(month)] ?? 0;
  for (let pass = 0; pass < 8; pass++) {
    means.forEach((mean, month) => (knots[month] = Math.max(0, (8 * mean - at(month - 1) - at(month + 1)) / 6)));
  }
  return knots;
}

export function betweenKnots(knots: Float64Array, time: number) {
  const month = Math.floor(time);
  const share = time - month;
  const from = (month + MONTHS) % MONTHS;
  return (knots[from] ?? 0) * (1 - share) + (knots[(from + 1) % MONTHS] ?? 0) * share;
}
