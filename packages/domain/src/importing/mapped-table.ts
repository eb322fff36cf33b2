import type { Wording } from "../report/wording";
import type { DateOrder } from "../spellings";
import type { Columns } from "./columns";
import { plainNote } from "./plain-note";
import type { Reading } from "./reading";
import { type Scale, valueKey } from "./survey";
import { cellOf, type Table } from "./table";

export interface Mapping extends Columns {
  date: number;
  severity: number;
  order: DateOrder;
  scale: Scale;
}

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
