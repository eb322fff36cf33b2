import type { Day } from "@allergy-diary/domain";
import { badField } from "./problems";

/** Degrees. Across the date line, east runs on past 180. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function parseBox(bbox: string): Box {
  const numbers = bbox.split(",").map((part) => (part.trim() === "" ? NaN : Number(part)));
  if (numbers.length !== 4 || !numbers.every(Number.isFinite)) {
    throw badField("bbox", "must be four numbers: west,south,east,north");
  }
  const [west, south, east, north] = numbers as [number, number, number, number];
  if (Math.max(Math.abs(west), Math.abs(east)) > 180) throw badField("bbox", "must have longitudes from -180 to 180");
  if (Math.max(Math.abs(south), Math.abs(north)) > 90) throw badField("bbox", "must have latitudes from -90 to 90");
  if (south > north) throw badField("bbox", "must have its south below its north");
  return { west, south, east: east < west ? east + 360 : east, north };
}

export function checkDay(field: string, day: Day | undefined) {
  if (day !== undefined && (day < "1900" || day >= "2200")) throw badField(field, "must be in the years 1900 to 2199");
  return day;
}
