import { distanceKm } from "@allergy-diary/domain";
import { fold } from "../names";
import type { ImportOptions } from "../options";
import { quoted, Refusal } from "../refusal";
import type { Columns } from "./columns";
import { plainNumber, RANGES } from "../coordinates";
import type { Preamble, StatedPlace } from "./preamble";

/** A service may move a position to its own grid, but not this far. */
const SAME_PLACE_KM = 50;

export const hasPositions = ({ lat, lon }: Columns) => lat !== undefined && lon !== undefined;

export function checkStations(
  names: string[],
  columns: Columns,
  { places }: Preamble,
  { position, station }: ImportOptions,
) {
  const distinct = new Map(names.map((name) => [fold(name), name]));
  const list = [...distinct.values()].slice(0, 10).map(quoted).join(", ") || "none";
  if (station !== undefined && !distinct.has(fold(station))) {
    throw new Refusal(`The file has no station ${quoted(station)}. Its stations: ${list}.`);
  }
  const onePosition = position || (!hasPositions(columns) && places.size === 1);
  if (station === undefined && onePosition && distinct.size > 1) {
    throw new Refusal(
      `The file holds several stations (${list}), and one position. Choose the station there with --station.`,
    );
  }
}

/** Reads where each row was: by its own columns, by the lines above the table, or by the operator's word. */
export function placeReader(
  header: string[],
  columns: Columns,
  { places, zone }: Preamble,
  { position }: ImportOptions,
) {
  if (hasPositions(columns)) {
    if (position) throw new Refusal("The file gives its own positions, so --lat and --lon do not apply.");
    const read = (cells: string[], axis: "lat" | "lon", column = columns[axis] as number) =>
      plainNumber(cells[column], header[column] ?? "", RANGES[axis]);
    return (cells: string[]): StatedPlace => ({ lat: read(cells, "lat"), lon: read(cells, "lon"), zone });
  }
  if (places.size === 0) {
    if (position) return (): StatedPlace => ({ ...position, zone });
    throw new Refusal('The file has no "lat" and "lon" columns. Give the station\'s position with --lat and --lon.');
  }
  const [only] = places.size === 1 ? places.values() : [];
  return (cells: string[]): StatedPlace => {
    const name = cells[columns.station ?? -1] ?? "";
    const place = only ?? places.get(name);
    if (!place) throw new Refusal(`the lines above the table give no position for the station ${quoted(name)}.`);
    if (position && distanceKm(position, place) > SAME_PLACE_KM) {
      throw new Refusal(
        `the file gives its own position, ${place.lat}, ${place.lon}, so --lat and --lon do not apply.`,
      );
    }
    return { ...(position ?? place), zone: place.zone ?? zone };
  };
}
