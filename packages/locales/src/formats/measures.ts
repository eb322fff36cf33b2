import { formatsFor } from "./locale-formats";
import { rounded } from "./rounded";

interface Unit {
  symbol: string;
  /** Russian writes its own symbols. */
  cyrillic?: string;
  digits: number;
  fromMetric: (value: number) => number;
}

const unchanged = (value: number) => value;

const UNITS = {
  metric: {
    temp: { symbol: "°C", digits: 0, fromMetric: unchanged },
    wind: { symbol: "km/h", cyrillic: "км/ч", digits: 0, fromMetric: unchanged },
    rain: { symbol: "mm", cyrillic: "мм", digits: 1, fromMetric: unchanged },
  },
  us: {
    temp: { symbol: "°F", digits: 0, fromMetric: (celsius) => celsius * 1.8 + 32 },
    wind: { symbol: "mph", cyrillic: "миль/ч", digits: 0, fromMetric: (kph) => kph / 1.609344 },
    rain: { symbol: "in", cyrillic: "дюйм.", digits: 2, fromMetric: (mm) => mm / 25.4 },
  },
} satisfies Record<string, Record<string, Unit>>;

export const QUANTITIES = ["temp", "wind", "rain"] as const;
export type Quantity = (typeof QUANTITIES)[number];

/** Weather as a person reads it. Each value is handed in as it is stored: in °C, km/h or mm. */
export function measuresFor(locale: string, system: keyof typeof UNITS) {
  const { number } = formatsFor(locale);
  const units: Record<Quantity, Unit> = UNITS[system];

  function unit(quantity: Quantity) {
    const { symbol, cyrillic = symbol } = units[quantity];
    return locale.startsWith("ru") ? cyrillic : symbol;
  }

  function amount(quantity: Quantity, metric: number) {
    const { digits, fromMetric } = units[quantity];
    const value = rounded(fromMetric(metric), digits);
    // A drizzle must not read as a dry day.
    if (quantity === "rain" && metric > 0 && value === 0) return `<${number(10 ** -digits, digits)}`;
    return number(value, Number.isInteger(value) ? 0 : digits);
  }

  return {
    unit,
    amount,
    measure: (quantity: Quantity, metric: number) => `${amount(quantity, metric)}\u00a0${unit(quantity)}`,
  };
}

export type Measures = ReturnType<typeof measuresFor>;
