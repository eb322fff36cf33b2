import { type PollenType, roundToTenth } from "@allergy-diary/domain";

/** The US National Allergy Bureau's band edges, per m³. */
const BAND_EDGES: Record<PollenType, readonly [number, number, number]> = {
  tree: [15, 90, 1_500],
  grass: [5, 20, 200],
  weed: [10, 50, 500],
  mould: [6_500, 13_000, 50_000],
};

const logShare = (count: number, from: number, to: number) => Math.log(count / from) / Math.log(to / from);

/** A count per m³ on the 0–10 scale: the band edges sit at 3, 6 and 8, and five times the last edge is 10. */
export function pollenIndex(type: PollenType, count: number) {
  const [moderate, high, veryHigh] = BAND_EDGES[type];
  if (count <= moderate) return roundToTenth((3 * count) / moderate);
  if (count <= high) return roundToTenth(3 + 3 * logShare(count, moderate, high));
  if (count <= veryHigh) return roundToTenth(6 + 2 * logShare(count, high, veryHigh));
  return roundToTenth(Math.min(10, 8 + 2 * logShare(count, veryHigh, 5 * veryHigh)));
}
