import type { Point } from "@allergy-diary/domain";
import { fold } from "@allergy-diary/domain/spellings";
import { Faults } from "../refusal";
import { plainNumber, RANGES } from "./numbers";
import { findTable, type Table } from "./table";

export interface StatedPlace extends Point {
  /** Milliseconds by which the file's times are ahead of UTC. */
  zone?: number;
}

const TABLE_START = /^(?=(?:.*[,;\t|])?[" ]*time[" ]*(?:[,;\t|]|$))/im;
const PLACE_COLUMNS = ["latitude", "longitude", "utcoffsetseconds"];

/** The table of current conditions holds one moment, which says nothing of a day. */
function isSnapshot({ header, eachRow }: Table) {
  const [station, time] = ["locationid", "time"].map((name) => header.map(fold).indexOf(name));
  const stations = new Set<string | undefined>();
  let [rows, clocked] = [0, true];
  eachRow((cells) => {
    stations.add(cells[station ?? -1]);
    clocked &&= /\d:\d\d/.test(cells[time ?? -1] ?? "");
    rows++;
  });
  return clocked && rows === stations.size;
}

/** An export's places, by their `location_id` or by "", and its tables. Undefined for any other file. */
export function readOpenMeteo(text: string) {
  if (!/utc.offset.seconds/i.test(text.slice(0, 2000))) return undefined;
  const [top = "", ...sections] = text.split(TABLE_START);
  const list = findTable(top, (header) => PLACE_COLUMNS.every((name) => header.map(fold).includes(name)));
  if (!list || sections.length === 0) return undefined;

  const [places, faults, names] = [new Map<string, StatedPlace>(), new Faults(), list.header.map(fold)];
  list.eachRow((cells) => {
    const read = (name: string, range: readonly [number, number]) =>
      plainNumber(cells[names.indexOf(name)], name, range);
    places.set(cells[names.indexOf("locationid")] ?? "", {
      ...{ lat: read("latitude", RANGES.lat), lon: read("longitude", RANGES.lon) },
      zone: 1000 * read("utcoffsetseconds", [-50_400, 50_400]),
    });
  }, faults);
  faults.settle(0);

  let line = top.split("\n").length;
  const all = sections.flatMap((section) => {
    const table = findTable(section, () => true, line);
    line += section.split("\n").length - 1;
    return table ?? [];
  });
  const snapshots = all.filter(isSnapshot);
  const notes = snapshots.map(({ line }) => `The table at line ${line} holds one moment, and was left out.`);
  return { places, tables: all.filter((table) => !snapshots.includes(table)), notes };
}

export type OpenMeteo = ReturnType<typeof readOpenMeteo>;
