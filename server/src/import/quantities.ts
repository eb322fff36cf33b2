import { isOneOf, POLLEN_TYPES } from "@allergy-diary/domain";
import type { Field } from "../store";
import { microgramsPerPpb, type Pollutant, usAqi } from "./aqi";

export type Statistic = "mean" | "max" | "min" | "sum" | "max8h";
type Conversion = readonly [scale: number, offset?: number];

/** How readings of one kind become a day's values. */
interface Rules {
  gives: { field: Field; by: Statistic; wholeDay?: true; then?: (value: number) => number }[];
  /** What is physically possible, in our unit. */
  range: readonly [number, number];
  /** From each unit, as `unitKey` spells it, to ours. */
  units: Record<string, Conversion>;
}

const same = (list: string, ...conversion: Conversion) =>
  Object.fromEntries(list.split(" ").map((unit) => [unit, conversion]));

const TEMPERATURE = {
  range: [-95, 65],
  units: {
    ...same("c degc degreec degreesc celsius degreecelsius degreescelsius", 1),
    ...same("k degk kelvin", 1, -273.15),
    ...same("f degf degreef degreesf fahrenheit degreesfahrenheit", 5 / 9, -160 / 9),
    ...same("01c", 0.1),
  },
} as const;

const pollen = (field: Field): Rules => ({
  gives: [{ field, by: "mean" }],
  range: [0, 10_000_000],
  units: same(
    "m3 1m3 nom3 perm3 pm3 grainm3 grainsm3 grainsperm3 pollenm3 sporesm3 sporesperm3 countm3 countsm3 numberm3 nm3 pgm3 grainspercubicmeter grainspercubicmetre",
    1,
  ),
});

const byVolume = (perPpb: number | undefined) =>
  perPpb && {
    ...same("ppb ppbv partsperbillion", perPpb),
    ...same("ppm ppmv partspermillion", 1e3 * perPpb),
  };

const pollutant = (name: Pollutant, by: Statistic): Rules => ({
  gives: [{ field: "aqi", by, then: (micrograms) => usAqi(name, micrograms) }],
  range: [0, 1_000_000],
  units: {
    ...same("ugm3 ugm3lc microgramscubicmeter microgramspercubicmeter microgramspercubicmetre", 1),
    ...same("mgm3", 1e3),
    ...same("kgm3", 1e9),
    ...byVolume(microgramsPerPpb(name)),
  },
});

/** One hour of sulphur dioxide counts up to this index, and only the day's mean counts above it. */
const SO2_HOURLY_TOP = 200;
const aboveHourlyTop = (aqi: number) => (aqi > SO2_HOURLY_TOP ? aqi : 0);

const rules = <Name extends string>(table: Record<Name, Rules>) => table;

export const QUANTITIES = rules({
  tree: pollen("tree"),
  grass: pollen("grass"),
  weed: pollen("weed"),
  mould: pollen("mould"),
  aqi: { gives: [{ field: "aqi", by: "max", then: Math.round }], range: [0, 1000], units: same("1 us usaqi", 1) },
  pm25: pollutant("pm25", "mean"),
  pm10: pollutant("pm10", "mean"),
  o3: pollutant("o3", "max8h"),
  no2: pollutant("no2", "max"),
  so2: {
    ...pollutant("so2", "max"),
    gives: [
      { field: "aqi", by: "max", then: (micrograms) => Math.min(usAqi("so2", micrograms), SO2_HOURLY_TOP) },
      { field: "aqi", by: "mean", wholeDay: true, then: (micrograms) => aboveHourlyTop(usAqi("so2", micrograms)) },
    ],
  },
  co: pollutant("co", "max8h"),
  temperature: {
    ...TEMPERATURE,
    gives: [
      { field: "tempMaxC", by: "max" },
      { field: "tempMinC", by: "min" },
    ],
  },
  tempMaxC: { ...TEMPERATURE, gives: [{ field: "tempMaxC", by: "max" }] },
  tempMinC: { ...TEMPERATURE, gives: [{ field: "tempMinC", by: "min" }] },
  humidityPct: {
    gives: [{ field: "humidityPct", by: "mean" }],
    range: [0, 100],
    units: { ...same("% percent pct", 1), ...same("1 0 01 fraction", 100) },
  },
  precipMm: {
    gives: [{ field: "precipMm", by: "sum" }],
    range: [0, 2000],
    units: {
      ...same("mm lm2 kgm2 mmd mmday", 1),
      ...same("01mm", 0.1),
      ...same("cm", 10),
      ...same("m", 1000),
      ...same("in inch inches", 25.4),
    },
  },
  precipRate: {
    gives: [{ field: "precipMm", by: "mean", then: (mmPerHour) => mmPerHour * 24 }],
    range: [0, 500],
    units: {
      ...same("mmh mmhr", 1),
      ...same("inh inhr", 25.4),
      ...same("mmd mmday", 1 / 24),
      ...same("mms kgm2s", 3600),
      ...same("ms", 3.6e6),
    },
  },
  windKph: {
    gives: [{ field: "windKph", by: "mean" }],
    range: [0, 450],
    units: {
      ...same("kmh kmhr kph kmph", 1),
      ...same("ms mps msec", 3.6),
      ...same("01ms", 0.36),
      ...same("mph", 1.609),
      ...same("kn kt kts knot knots", 1.852),
    },
  },
});
export type Quantity = keyof typeof QUANTITIES;

export const impossible = (quantity: Quantity, value: number) =>
  `${Number(value.toPrecision(6))} is outside the possible range of ${quantity}, ${QUANTITIES[quantity].range.join(" to ")}`;

export const isPollen = (quantity: Quantity) => isOneOf(POLLEN_TYPES, quantity);

/** Whether a number is a code for "no value", such as -9998 or 999.9. `converted` is the same in our unit. */
export function isPlaceholder(written: number, converted: number, quantity: Quantity) {
  if (written > -9 && written < 99) return false;
  if (Math.abs(written) >= 1e19 || written <= -999) return Number.isFinite(written);
  const digits = String(Number(written.toPrecision(7)));
  const [least, most] = QUANTITIES[quantity].range;
  const possible = converted >= least && converted <= most;
  if (written < 0) return /^-9+8?(\.9+8?)?$/.test(digits) && (written <= -99 || !possible);
  if (!/^9+(\.9+)?$/.test(digits)) return false;
  const nines = digits.replace(/[^9]/g, "").length;
  if (!possible) return nines >= 3;
  // Counts, and carbon monoxide, really reach the thousands.
  if (isPollen(quantity) || quantity === "co") return written >= 9999 && nines >= (quantity === "mould" ? 6 : 5);
  return written >= 999;
}
