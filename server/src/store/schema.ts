import { POLLEN_TYPES } from "@allergy-diary/domain";

export const WEATHER_FIELDS = ["tempMaxC", "tempMinC", "humidityPct", "precipMm", "windKph"] as const;

/** What a cell holds for a day. Pollen is a count per m³. */
export const FIELDS = [...POLLEN_TYPES, "aqi", ...WEATHER_FIELDS] as const;
export type Field = (typeof FIELDS)[number];

/** Values are stored as whole tenths, which take a quarter of a float's room. */
export const VALUE_SCALE = 10;

export interface Tables {
  /** Keyed by day first, so that a new forecast is appended instead of being spread through the whole table. */
  cells: { day: number; cell: number } & Record<Field | `${Field}Rank`, number | null>;
  /** The days that `cells` holds, which lets one cell's history be read by key. */
  days: { day: number };
}

export const MEASURED_BIT = 20;
const WHOLE_DAY_BIT = 21;

interface Provenance {
  measured: boolean;
  /** False for a value that rests on a few hours only. */
  wholeDay: boolean;
  /** From the cell's centre to the station, at most 1,000. */
  distanceKm: number;
}

/** Which of two values a cell keeps: a whole day's, then a measured one, then the nearer station's, then the later. */
export const rankOf = ({ measured, wholeDay, distanceKm }: Provenance) =>
  (Number(wholeDay) << WHOLE_DAY_BIT) + (Number(measured) << MEASURED_BIT) + Math.round((1000 - distanceKm) * 1000);
