import type { PollenType } from "@allergy-diary/domain";

/** January, April, July and October. */
export type Quarterly = readonly [number, number, number, number];

/** Rounded figures from general knowledge of the place's climate; they are not official normals. */
export type ReferencePlace = readonly [
  name: string,
  lat: number,
  lon: number,
  elevationM: number,
  meanTempC: Quarterly,
  humidityPct: Quarterly,
  rainMmPerMonth: Quarterly,
  dailyRangeC: number,
  windKph: number,
];

/** An area with one pollen calendar: for each type, the mean daily index of each month, as at its first place. */
export interface Region extends Record<PollenType, readonly number[]> {
  places: readonly [ReferencePlace, ...ReferencePlace[]];
}
