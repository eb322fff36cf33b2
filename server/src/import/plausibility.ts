import type { Point } from "@allergy-diary/domain";
import { climateAt, typicalWeather } from "../estimate";
import type { Quantity } from "./quantities";
import { quoted, Refusal } from "./refusal";
import { askForUnit, knowsUnit } from "./units";

/** A series whose highest value is above 0 and no more than this is plainly in another unit than ours. */
const TOO_SMALL: Partial<Record<Quantity, [highest: number, likelyUnit: string]>> = {
  humidityPct: [1, "fraction"],
  o3: [0.5, "ppm"],
  no2: [0.2, "ppm"],
  so2: [0.03, "ppm"],
  co: [20, "ppm or mg/m3"],
  pm25: [0.1, "mg/m3"],
  pm10: [0.2, "mg/m3"],
  precipMm: [0.049, "metres or inches"],
  precipRate: [0.005, "mm/s"],
};

const WORLD_RECORD_C = 56.7;

/** The unit that a series seems to be in. A stated one is doubted only where no weather could give such values. */
export function unitBySize(quantity: Quantity, highest: number, stated: boolean) {
  if (knowsUnit(quantity, "F")) return highest > WORLD_RECORD_C ? "F" : undefined;
  if (stated && quantity !== "humidityPct") return undefined;
  const [limit = 0, unit] = TOO_SMALL[quantity] ?? [];
  return highest > 0 && highest <= limit ? unit : undefined;
}

export interface Temperature extends Point {
  day: number;
  value: number;
}

/** Whether some temperatures, read as °C, lie further above their places' climate than any heat wave does. */
export function looksLikeFahrenheit(quantity: Quantity, temperatures: Temperature[]) {
  const excesses = temperatures.map(({ day, value, ...point }) => {
    const { tempMaxC, tempMinC } = typicalWeather(climateAt(point, 0), day);
    return (
      value - (quantity === "tempMinC" ? tempMinC : quantity === "tempMaxC" ? tempMaxC : (tempMaxC + tempMinC) / 2)
    );
  });
  const days = new Set(temperatures.map(({ day }) => day)).size;
  const meanExcess = excesses.reduce((sum, excess) => sum + excess, 0) / excesses.length;
  return meanExcess > (days < 10 ? 22 : 15);
}

/** Refuses a file for the readings whose unit is in doubt, each with the one that it seems to be in. */
export function refuseDoubts(doubts: [name: string, likelyUnit: string | undefined][]) {
  const found = doubts.filter(([, unit]) => unit);
  if (!found[0]) return;
  const list = found.map(([name, unit]) => `${quoted(name)} seems to be in ${unit}`).join("; ");
  throw new Refusal(`${list}. Give each true unit with ${askForUnit(found[0][0])}.`);
}
