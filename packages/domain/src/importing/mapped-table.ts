import type { Wording } from "../report/wording";
import type { DateOrder } from "../spellings";
import type { Columns } from "./columns";
import type { Reading } from "./reading";
import { type Scale, valueKey } from "./survey";
import { cellOf, type Table } from "./table";

export interface Mapping extends Columns {
  date: number;
  severity: number;
  order: DateOrder;
  scale: Scale;
}

const LINE_MARKUP = /<(br ?\/?|\/(p|div|li))>/gi;
const STYLE_MARKUP = /<\/?(b|i|u|s|p|em|strong|strike|span|font|div|ul|ol|li)( [\w-]+=[^<>]*)?>/gi;
const ENTITIES: Record<string, string> = { nbsp: " ", amp: "&", lt: "<", gt: ">", quot: '"', "#39": "'" };

/** Without the formatting that some apps write into a note. "Slept <5 hours" is none. */
const plainNote = (note: string) =>
  note
    .replace(/\r\n?/g, "\n")
    .replace(LINE_MARKUP, "\n")
    .replace(STYLE_MARKUP, "")
    .replace(/&(#?\w+);/g, (entity, name: string) => (Object.hasOwn(ENTITIES, name) && ENTITIES[name]) || entity)
    .trim();

/** Any table, as the person mapped it. */
export function mappedReading({ rows }: Table, mapping: Mapping, wording: Wording): Reading {
  const { date, time, severity, order, scale, tags, note } = mapping;
  // Where bars stand between the tags, a comma is part of one.
  const between = rows.some((row) => cellOf(row, tags).includes("|")) ? "|" : /[,;\n]/;
  return {
    ...{ date, time, severity, order, wording, offset: null },
    severityOf: (cell) => scale.get(valueKey(cell)),
    detailsOf: (row) => ({ tags: cellOf(row, tags).split(between), note: plainNote(cellOf(row, note)) }),
  };
}
