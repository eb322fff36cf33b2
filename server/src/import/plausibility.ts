import type { Point } from "@allergy-diary/domain";
import { climateAt, typicalWeather } from "../estimate";
import type { Quantity } from "./quantities";
import { quoted, Refusal } from "./refusal";
import { askForUnit, type Converted } from "./units";

/** A series whose highest value is above 0 and no more than this is plainly in another unit than ours. */
const TOO_SMALL: Partial<Record<Quantity, [highest: number, likelyUnit: string]>> = {
  ...{ o3: [0.5, "ppm"], no2: [0.2, "ppm"], so2: [0.03, "ppm"], co: [20, "ppm or mg/m3"] },
  ...{ pm25: [0.1, "mg/m3"], pm10: [0.2, "mg/m3"], humidityPct: [1, "fraction"] },
  ...{ precipMm: [0.049, "metres or inches"], precipRate: [0.005, "mm/s"] },
};
const WORLD_RECORD_C = 56.7;

/** Refuses readings that are plainly not in the unit that they would be read in. It never picks another. */
export class UnitCheck {
  private readonly seen = new Map<Converted, { highest: number; excess: Map<number, number> }>();

  /** A temperature that has a place and a day is held against the climate too. */
  observe(reading: Converted, value: number, place?: Point, day = 0) {
    if (!Number.isFinite(value)) return;
    const seen = this.seen.get(reading) ?? { highest: 0, excess: new Map<number, number>() };
    this.seen.set(reading, seen);
    seen.highest = Math.max(seen.highest, value);
    if (!place || reading.unit || !reading.quantity.startsWith("temp") || seen.excess.has(day)) return;
    const climate = climateAt({ lat: place.lat, lon: ((place.lon + 180) % 360) - 180 }, 0);
    const { tempMaxC, tempMinC } = typicalWeather(climate, day);
    const typical: Partial<Record<Quantity, number>> = { tempMaxC, tempMinC };
    seen.excess.set(day, value - (typical[reading.quantity] ?? (tempMaxC + tempMinC) / 2));
  }

  settle() {
    const doubts = [...this.seen].map(([{ name, quantity, unit, given, scale }, { highest, excess }]) => {
      // No heat wave lies so far above a place's climate.
      const isHot =
        [...excess.values()].reduce((sum, one) => sum + one, 0) / excess.size > (excess.size < 10 ? 22 : 15);
      const isFahrenheit = quantity.startsWith("temp") && (isHot || highest > WORLD_RECORD_C);
      // A stated unit is doubted only where no weather could give such values.
      const [limit = 0, smaller] = (!unit || quantity === "humidityPct" ? TOO_SMALL[quantity] : []) ?? [];
      const likely = given ? undefined : isFahrenheit ? "F" : highest > 0 && highest <= limit ? smaller : undefined;
      return {
        name,
        likely,
        isImperial: likely === "F" || scale === 5 / 9,
        isBareRain: quantity === "precipMm" && !unit,
      };
    });
    for (const rain of doubts)
      if (rain.isBareRain && doubts.some(({ isImperial }) => isImperial)) rain.likely = "inches";
    const found = doubts.filter(({ likely }) => likely);
    const list = found.map(({ name, likely }) => `${quoted(name)} seems to be in ${likely}`).join("; ");
    if (found[0]) throw new Refusal(`${list}. Give each true unit with ${askForUnit(found[0].name)}.`);
  }
}
