import { distanceKm, type Point } from "@allergy-diary/domain";
import { fold } from "@allergy-diary/domain/spellings";
import type { ImportOptions } from "../options";
import { listed, quoted, Refusal } from "../refusal";
import type { Columns } from "./columns";
import { plainNumber, RANGES } from "./numbers";
import type { OpenMeteo, StatedPlace } from "./open-meteo";
import type { Table } from "./table";

/** A service may move a position to its own grid, but not this far. */
const SAME_PLACE_KM = 50;
const WEST_OR_SOUTH = /[([](?!.*\b([en]|east|north)\b).*\b([ws]|west|south)\b/i;
/** Words above the table, or an unknown column, by which the degrees might run west or south. */
const TURNED =
  /(itudes?|degrees|°|positive)\W+(\w+\W+){0,2}(west|south)|hemisphere|\b(lat|lon)\w*\W?(dir|ref)|\be\/w\b/i;

export function checkStations(names: Set<string>, { position, station }: ImportOptions) {
  const distinct = new Map([...names].filter(Boolean).map((name) => [fold(name), name]));
  const list = listed([...distinct.values()].slice(0, 10)) || "none";
  if (station === undefined ? !position || distinct.size < 2 : distinct.has(fold(station))) return;
  const fault = station === undefined ? "holds several stations" : `has no station ${quoted(station)}`;
  throw new Refusal(`The file ${fault}. Choose the one at that position with --station, from: ${list}.`);
}

/** Reads where each row was: by its own columns, by Open-Meteo's table of places, or by the operator's word. */
export function placeReader({ header, above }: Table, columns: Columns, openMeteo: OpenMeteo, position?: Point) {
  function axisReader(axis: "lat" | "lon", column: number, name = header[column] ?? "") {
    const read = (cells: string[]) => plainNumber(cells[column], name, RANGES[axis]);
    if (WEST_OR_SOUTH.test(name)) return (cells: string[]) => -Math.abs(read(cells));
    if (!TURNED.test([above, ...columns.leftOut].join("\n"))) return read;
    throw new Refusal('West or south is stated outside the header. Remove that, and write "Lon (W)" or minus signs.');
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
