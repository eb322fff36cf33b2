import type { Point } from "@allergy-diary/domain";
import { climateAt, typicalWeather } from "../estimate";
import type { Quantity } from "./quantities";
import { quoted, Refusal } from "./refusal";
import { utcDay } from "./timeline";
import { askForUnit } from "./units";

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

interface Checked {
  name: string;
  quantity: Quantity;
  unit: string | undefined;
  unitGiven: boolean;
  scale: number;
}

const isTemperature = ({ quantity }: Checked) => quantity.startsWith("temp");

/** Refuses readings that are plainly not in the unit that they would be read in. It never picks another. */
export class UnitCheck {
  private readonly seen = new Map<Checked, { count: number; highest: number; excess: number[]; days: Set<number> }>();

  /** Without a place, only the value's size is judged. */
  observe(reading: Checked, value: number, place?: Point, time = 0) {
    if (!Number.isFinite(value)) return;
    const seen = this.seen.get(reading) ?? { count: 0, highest: 0, excess: [], days: new Set() };
    if (seen.count++ === 0) this.seen.set(reading, seen);
    seen.highest = Math.max(seen.highest, value);
    // The climate is looked up ever more rarely, so that a few hundred samples span a long file.
    if (!place || reading.unit || !isTemperature(reading) || seen.count % Math.ceil(seen.count / 100) !== 0) return;
    const climate = climateAt({ lat: place.lat, lon: ((place.lon + 180) % 360) - 180 }, 0);
    const { tempMaxC: high, tempMinC: low } = typicalWeather(climate, utcDay(time));
    seen.excess.push(
      value - (reading.quantity === "tempMinC" ? low : reading.quantity === "tempMaxC" ? high : (high + low) / 2),
    );
    seen.days.add(utcDay(time));
  }

  settle() {
    const likely = new Map<Checked, string>();
    for (const [reading, { highest, excess, days }] of this.seen) {
      if (reading.unitGiven) continue;
      const [limit = 0, unit = ""] = TOO_SMALL[reading.quantity] ?? [];
      // No heat wave lies so far above a place's climate.
      const isHot = excess.reduce((sum, one) => sum + one, 0) / excess.length > (days.size < 10 ? 22 : 15);
      if (isTemperature(reading) && (isHot || highest > WORLD_RECORD_C)) likely.set(reading, "F");
      // A stated unit is doubted only where no weather could give such values.
      if ((!reading.unit || reading.quantity === "humidityPct") && highest > 0 && highest <= limit)
        likely.set(reading, unit);
    }
    const readings = [...this.seen.keys()];
    const hasFahrenheit = readings.some((reading) => reading.scale === 5 / 9 || likely.get(reading) === "F");
    const rain = readings.find(({ quantity, unit }) => quantity === "precipMm" && !unit);
    if (hasFahrenheit && rain) likely.set(rain, "inches");
    const [first] = likely.keys();
    if (!first) return;
    const list = [...likely].map(([{ name }, unit]) => `${quoted(name)} seems to be in ${unit}`).join("; ");
    throw new Refusal(`${list}. Give each true unit with ${askForUnit(first.name)}.`);
  }
}
