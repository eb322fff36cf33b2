import { dayFromNumber, dayNumber, type Point } from "@allergy-diary/domain";
import type { ImportOptions } from "../options";
import { quoted, Refusal } from "../refusal";
import { MS_PER_DAY, zoneOf } from "../timeline";
import type { Columns } from "./columns";
import { DateReader, fullYear, type Order } from "./dates";
import type { Table } from "./table";
import { offsetIn, type Zone, zoneFrom, zoneInName } from "./zones";

/** The order in a heading such as `Date (dd/mm/yyyy)`. */
const orderIn = (name: string) =>
  /\b(d)d?\W(m)m?\W(y)y|\b(m)m?\W(d)d?\W(y)y|\b(y)y+\W(m)m\W(d)d/.exec(name.toLowerCase())?.slice(1).join("") as
    Order | undefined;

/** Reads when each row was, from however many columns say so. */
export function timeReader({ header, units }: Table, columns: Columns, options: ImportOptions) {
  const { year, month, doy, minute } = columns;
  const split = year !== undefined && (month !== undefined || doy !== undefined);
  const date = columns.date ?? (split ? undefined : (columns.day ?? columns.time));
  const time = columns.time === date ? undefined : columns.time;
  const [dateName, timeName] = [header[date ?? -1], header[time ?? -1]];
  const dates = new DateReader(options.dateOrder ?? orderIn(`${dateName} ${units[date ?? -1]}`));
  const zoneNamed = zoneInName([timeName, units[time ?? -1], dateName, units[date ?? -1]].join());
  const zones = new Map<string, Zone | undefined>();

  function dateText(cells: string[]) {
    const cell = (column: number | undefined) => cells[column ?? -1]?.replace(/\.0$/, "") ?? "";
    const text = cells[date ?? -1] ?? "";
    if (year === undefined) return text;
    if (/^(\d\d?\W+\p{L}{3,}\.?|\p{L}{3,}\W+\d\d?)$/u.test(text)) return `${text} ${fullYear(cell(year))}`;
    if (!split || text.length > 2) return text;
    const day = text || cell(columns.day);
    if (day && month !== undefined) return `${fullYear(cell(year))}-${cell(month)}-${day}`;
    const number = dayNumber(`${fullYear(cell(year))}-01-01`) + Number(cell(doy)) - 1;
    const found = Number.isInteger(number) && Number(cell(doy)) <= 366 ? dayFromNumber(number) : "";
    return found.startsWith(String(fullYear(cell(year)))) ? found : `${cell(year)} ${cell(month)} ${cell(doy)}`.trim();
  }

  function stampOf(cells: string[]) {
    const [text, clock] = [dateText(cells), cells[time ?? -1]];
    if (!clock) return dates.read(text);
    if (/^\d{4}-\d\d-/.test(clock)) return dates.read(clock);
    const day = dates.read(text);
    // A timestamp that has its own time needs no hour beside it.
    if (day.written % MS_PER_DAY !== 0) return day;
    const minutes = cells[minute ?? -1]?.padStart(2, "0") ?? "00";
    const spelt = clock.replace(
      /^(\d\d?)(?:\.0|(\d\d))?( ?[ap]m)?$/i,
      (_, hour, past = minutes, half = "") => `${hour}:${past}${half}`,
    );
    // In "00:00-01:00" the second time ends the hour, and is no offset.
    const { written, offset } = dates.read(
      `${dayFromNumber(day.written / MS_PER_DAY)} ${spelt.replace(/^(\d\d?:\d\d) ?[-–] ?\d\d?:\d\d$/, "$1")}`,
    );
    return { written, offset: offset ?? day.offset };
  }

  function zoneInRow(cells: string[]) {
    const cell = cells[columns.zone ?? -1] ?? "";
    return (zones.has(cell) ? zones : zones.set(cell, zoneFrom(cell, header[columns.zone ?? -1]))).get(cell);
  }

  return {
    observe(cells: string[]) {
      dates.observe(dateText(cells));
      if (columns.run !== undefined) dates.observe(cells[columns.run] ?? "");
    },

    /** The offset is NaN where the time is the place's own. `above` is the zone stated above the table. */
    read(cells: string[], place: Point, above: Zone | undefined) {
      const stamp = stampOf(cells);
      if (stamp.offset !== undefined && !("unix" in stamp)) return { written: stamp.written, offset: stamp.offset };
      const zone = zoneInRow(cells) ?? zoneNamed ?? above;
      if ("unix" in stamp) {
        const offset = typeof zone === "number" ? zone : 0;
        return { written: stamp.written + offset, offset };
      }
      if (typeof zone !== "string") return { written: stamp.written, offset: zone ?? (options.utc ? 0 : NaN) };
      return { written: stamp.written, offset: zone === zoneOf(place) ? NaN : offsetIn(zone, stamp.written) };
    },

    /** When the row's forecast was run, if it says. */
    run(cells: string[]) {
      const cell = cells[columns.run ?? -1];
      if (cell && cell.length < 6) {
        const option = quoted(`${header[columns.run ?? -1]}=ignore`);
        throw new Refusal(
          `${quoted(cell)} is not the date of a forecast's run. To leave it out, add --column ${option}.`,
        );
      }
      const stamp = cell ? dates.read(cell) : undefined;
      return stamp ? stamp.written - (stamp.offset ?? 0) : NaN;
    },
  };
}
