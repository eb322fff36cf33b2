import { isOneOf, POLLEN_TYPES } from "@allergy-diary/domain";
import type { Field } from "../store";
import { microgramsPerPpb, type Pollutant, usAqi } from "./aqi";
import type { Statistic } from "./statistics";

/** A field that a reading gives, and how a day's samples become its value. */
interface Daily {
  field: Field;
  by: Statistic;
  wholeDay?: true;
  then?: (value: number) => number;
}

/** Spellings of units, as `unitKey` writes them, with the factor that gives our unit and any offset to add then. */
type Units = Record<string, number | [scale: number, offset: number]>;

/** `range` is what is physically possible, in our unit. */
function rules(units: Units, range: [number, number], ...gives: Daily[]) {
  const conversions = Object.entries(units).flatMap(([spellings, conversion]) => {
    const [scale, offset] = typeof conversion === "number" ? [conversion, 0] : conversion;
    return spellings.split(" ").map((unit) => [unit, { scale, offset }] as const);
  });
  return { units: new Map(conversions), range, gives };
}

const COUNT = {
  "m3 1m3 nom3 perm3 pm3 nm3 pgm3 grainm3 grainsm3 grainsperm3 grainspercubicmeter grainspercubicmetre": 1,
  "pollenm3 sporesm3 sporesperm3 countm3 countsm3 numberm3": 1,
};
const MASS = { "ugm3 ugm3lc microgramscubicmeter microgramspercubicmeter microgramspercubicmetre": 1, mgm3: 1e3 };
const DEGREES: Units = {
  "c degc degreec degreesc celsius degreecelsius degreescelsius": 1,
  "k degk kelvin": [1, -273.15],
  "f degf degreef degreesf fahrenheit degreesfahrenheit": [5 / 9, -160 / 9],
  "01c": 0.1,
};
const DEPTH = { "mm lm2 kgm2 mmd mmday": 1, "01mm": 0.1, cm: 10, m: 1000, "in inch inches": 25.4 };
const RATE = { "mmh mmhr": 1, "inh inhr": 25.4, "mmd mmday": 1 / 24, "mms kgm2s": 3600, ms: 3.6e6 };
const SPEED = { "kmh kmhr kph kmph": 1, "ms mps msec": 3.6, "01ms": 0.36, mph: 1.609, "kn kt kts knot knots": 1.852 };

const pollen = (field: Field) => rules(COUNT, [0, 10_000_000], { field, by: "mean" });
const index = (name: Pollutant, by: Statistic, adjust = (aqi: number) => aqi): Daily => {
  return { field: "aqi", by, then: (micrograms) => adjust(usAqi(name, micrograms)) };
};

function pollutant(name: Pollutant, ...gives: Daily[]) {
  const perPpb = microgramsPerPpb(name);
  const byVolume = perPpb && { "ppb ppbv partsperbillion": perPpb, "ppm ppmv partspermillion": 1e3 * perPpb };
  return rules({ ...MASS, kgm3: 1e9, ...byVolume }, [0, 1_000_000], ...gives);
}

/** One hour of sulphur dioxide counts up to an index of 200, and only the day's mean counts above it. */
const SO2_HOUR = index("so2", "max", (aqi) => Math.min(aqi, 200));
const SO2_DAY: Daily = { ...index("so2", "mean", (aqi) => (aqi > 200 ? aqi : 0)), wholeDay: true };

export const QUANTITIES = {
  ...{ tree: pollen("tree"), grass: pollen("grass"), weed: pollen("weed"), mould: pollen("mould") },
  aqi: rules({ "1 us usaqi": 1 }, [0, 1000], { field: "aqi", by: "max", then: Math.round }),
  pm25: pollutant("pm25", index("pm25", "mean")),
  pm10: pollutant("pm10", index("pm10", "mean")),
  o3: pollutant("o3", index("o3", "max8h")),
  no2: pollutant("no2", index("no2", "max")),
  so2: pollutant("so2", SO2_HOUR, SO2_DAY),
  co: pollutant("co", index("co", "max8h")),
  temperature: rules(DEGREES, [-95, 65], { field: "tempMaxC", by: "max" }, { field: "tempMinC", by: "min" }),
  tempMaxC: rules(DEGREES, [-95, 65], { field: "tempMaxC", by: "max" }),
  tempMinC: rules(DEGREES, [-95, 65], { field: "tempMinC", by: "min" }),
  humidityPct: rules({ "% percent pct": 1, "1 0 01 fraction": 100 }, [0, 100], { field: "humidityPct", by: "mean" }),
  precipMm: rules(DEPTH, [0, 2000], { field: "precipMm", by: "sum" }),
  precipRate: rules(RATE, [0, 500], { field: "precipMm", by: "mean", then: (mmPerHour) => mmPerHour * 24 }),
  windKph: rules(SPEED, [0, 450], { field: "windKph", by: "mean" }),
};
export type Quantity = keyof typeof QUANTITIES;

export const impossible = (quantity: Quantity, value: number) =>
  `${Number(value.toPrecision(6))} is outside the possible range of ${quantity}, ${QUANTITIES[quantity].range.join(" to ")}`;

export const isPollen = (quantity: Quantity) => isOneOf(POLLEN_TYPES, quantity);

/** Whether a number is a code for "no value", such as -9997 or 999.9. `converted` is the same in our unit. */
export function isPlaceholder(written: number, converted: number, quantity: Quantity) {
  if (written > -9 && written < 99) return false;
  if (written >= 1e19 || written <= -99) return Number.isFinite(written);
  const [least, most] = QUANTITIES[quantity].range;
  const digits = String(Math.abs(Number(written.toPrecision(7)))).replace(".", "");
  const nines = /^9+$/.test(digits) ? digits.length : 0;
  if (converted < least || converted > most) return nines >= (written < 0 ? 1 : 3);
  // Counts, and carbon monoxide, really reach the thousands.
  if (isPollen(quantity) || quantity === "co") return written >= 9999 && nines >= (quantity === "mould" ? 6 : 5);
  return nines > 0 && written >= 999;
}
