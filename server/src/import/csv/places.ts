import { distanceKm } from "@allergy-diary/domain";
import { bracketsIn, fold } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "../options";
import { listed, quoted, Refusal } from "../refusal";
import type { Columns } from "./columns";
import { plainNumber, RANGES } from "./numbers";
import type { OpenMeteo, StatedPlace } from "./open-meteo";

/** A service may move a position to its own grid, but not this far. */
const SAME_PLACE_KM = 50;
const WEST_OR_SOUTH = /^(°|deg\w*?|decimal degrees)?[ _.]*([ws]|west|south)$/i;

export function checkStations(names: Set<string>, { position, station }: ImportOptions) {
  const distinct = new Map([...names].filter(Boolean).map((name) => [fold(name), name]));
  const list = listed([...distinct.values()].slice(0, 10)) || "none";
  if (station === undefined ? !position || distinct.size < 2 : distinct.has(fold(station))) return;
  const fault = station === undefined ? "holds several stations" : `has no station ${quoted(station)}`;
  throw new Refusal(`The file ${fault}. Choose the one at that position with --station, from: ${list}.`);
}

/** Reads where each row was: by its own columns, by Open-Meteo's table of places, or by the operator's word. */
export function placeReader(header: string[], columns: Columns, openMeteo: OpenMeteo, { position }: ImportOptions) {
  function axisReader(axis: "lat" | "lon", column: number, name = header[column] ?? "") {
    const read = (cells: string[]) => plainNumber(cells[column], name, RANGES[axis]);
    return bracketsIn(name).some((text) => WEST_OR_SOUTH.test(text))
      ? (cells: string[]) => -Math.abs(read(cells))
      : read;
  }
  if (columns.lat !== undefined && columns.lon !== undefined) {
    if (position) throw new Refusal("The file gives its own positions, so --lat and --lon do not apply.");
    const [lat, lon] = [axisReader("lat", columns.lat), axisReader("lon", columns.lon)];
    return (cells: string[]): StatedPlace => ({ lat: lat(cells), lon: lon(cells) });
  }
  if (!openMeteo) {
    if (position) return (): StatedPlace => position;
    throw new Refusal('The file has no "lat" and "lon" columns. Give the station\'s position with --lat and --lon.');
  }
  return (cells: string[]): StatedPlace => {
    const name = cells[columns.station ?? -1] ?? "";
    const place = openMeteo.places.get(name);
    if (!place) throw new Refusal(`the table of places has no location ${quoted(name)}.`);
    if (!position || distanceKm(position, place) <= SAME_PLACE_KM) return { ...place, ...position };
    throw new Refusal(`the file gives its own position, ${place.lat}, ${place.lon}, so --lat and --lon do not apply.`);
  };
}
