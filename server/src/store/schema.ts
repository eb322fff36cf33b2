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
  /** What each station and grid gave, from which the row of `cells` is worked out. Only writers read it. */
  offers: { day: number; cell: number; packed: Buffer };
}

const RANKED_FIELDS = FIELDS.flatMap((field) => [field, `${field}Rank`]);
export const COLUMNS_OF = { cells: ["day", "cell", ...RANKED_FIELDS], offers: ["day", "cell", "packed"] };

/** The query for `Writer.held`, given a table `asked` of keys. */
export const selectHeld = (asked: string) =>
  `select ${RANKED_FIELDS.map((name) => `"${name}"`).join()}, packed from ${asked}
    left join cells on cells.day = asked.day and cells.cell = asked.cell
    left join offers on offers.day = asked.day and offers.cell = asked.cell`;

export const MEASURED_BIT = 20;
export const WHOLE_DAY_BIT = 21;

interface Provenance {
  measured: boolean;
  /** False for a value that rests on a few hours only. */
  wholeDay: boolean;
  /** From the cell's centre to the station, at most 1,000. */
  distanceKm: number;
}

/** Which of two values a cell keeps: a whole day's, then a measured one, then the nearer station's. */
export const rankOf = ({ measured, wholeDay, distanceKm }: Provenance) =>
  (Number(wholeDay) << WHOLE_DAY_BIT) + (Number(measured) << MEASURED_BIT) + Math.round((1000 - distanceKm) * 1000);
