import { dustMiteRisk, type PollenType, roundToTenth } from "@allergy-diary/domain";
import type { Climate } from "./climate";
import { betweenKnots, DAYS_PER_YEAR, monthsInto, onWave, waveAt } from "./curves";

export { type Climate, climateAt, climateWithoutOwnRegion } from "./climate";

export type TypicalPollen = Record<PollenType, number>;

const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

const clamp = (value: number, least: number, most: number) => Math.max(least, Math.min(most, value));

function pollenAt({ floras, meanTempC }: Climate, time: number): TypicalPollen {
  const sum = { tree: 0, grass: 0, weed: 0, mould: 0 };
  for (const { calendar, weight, delay } of floras) {
    sum.tree += weight * betweenKnots(calendar.tree, time - delay);
    sum.grass += weight * betweenKnots(calendar.grass, time - delay);
    // Late-summer weeds flower by day length, and mould follows the weather, so a late spring delays neither.
    sum.weed += weight * betweenKnots(calendar.weed, time);
    sum.mould += weight * betweenKnots(calendar.mould, time);
  }
  // Trees give out where the warmest month is near 10 °C, and other plants a little further on.
  const summerC = Math.max(meanTempC[0], meanTempC[1], meanTempC[2], meanTempC[3]);
  const woods = clamp((summerC - 5) / 8, 0, 1);
  const meadows = clamp((summerC - 2) / 10, 0, 1);
  return {
    tree: roundToTenth(sum.tree * woods),
    grass: roundToTenth(sum.grass * meadows),
    weed: roundToTenth(sum.weed * meadows),
    mould: roundToTenth(sum.mould * meadows),
  };
}

/** The usual pollen index on a day, counted from 1970-01-01. */
export const typicalPollen = (climate: Climate, day: number) => pollenAt(climate, monthsInto(day));

/** The mean daily index of a month; January is 0. */
export function typicalMonth(climate: Climate, month: number): TypicalPollen {
  const days = Array.from({ length: 30 }, (_, day) => pollenAt(climate, month - 0.5 + (day + 0.5) / 30));
  const mean = (type: PollenType) => roundToTenth(days.reduce((sum, day) => sum + day[type], 0) / days.length);
  return { tree: mean("tree"), grass: mean("grass"), weed: mean("weed"), mould: mean("mould") };
}

export const typicalHumidity = (climate: Climate, day: number) =>
  Math.round(onWave(climate.humidityPct, waveAt(monthsInto(day))));

/** Whole degrees, since the estimate is no finer. Rain is the month's total spread over its days. */
export function typicalWeather(climate: Climate, day: number) {
  const wave = waveAt(monthsInto(day));
  const meanTempC = onWave(climate.meanTempC, wave);
  return {
    tempMaxC: Math.round(meanTempC + climate.dailyRangeC / 2) + 0,
    tempMinC: Math.round(meanTempC - climate.dailyRangeC / 2) + 0,
    humidityPct: Math.round(onWave(climate.humidityPct, wave)),
    precipMm: roundToTenth(Math.max(0, onWave(climate.rainMm, wave)) / DAYS_PER_MONTH),
    windKph: Math.round(climate.windKph),
  };
}

/** The mean of a month's daily dust mite risks; January is 0. */
export function typicalDustMite(climate: Climate, month: number) {
  const first = Math.round(month * DAYS_PER_MONTH);
  let sum = 0;
  for (let day = first; day < first + 30; day++) {
    const before = [typicalHumidity(climate, day - 2), typicalHumidity(climate, day - 1)] as const;
    sum += dustMiteRisk(typicalWeather(climate, day), before) ?? 0;
  }
  return roundToTenth(sum / 30);
}
