import type { ImportOptions } from "../options";
import { checkSums } from "../partial-sums";
import { checkTemperatures, checkUnits } from "./checks";
import { mayBePollen } from "./column-names";
import { readHeader } from "./columns";
import type { Preamble } from "./preamble";
import { readRows } from "./rows";
import type { Table } from "./table";

export function readTable(table: Table, preamble: Preamble, options: ImportOptions) {
  const columns = readHeader(table.header, options);
  const { rows, clocked, empty, counting } = readRows(table, columns, preamble, options);
  checkUnits(rows);
  checkTemperatures(rows);
  if (!options.ignoreUnknown && columns.wide.length > 0) checkSums(rows.readings, counting.filter(mayBePollen));
  return { columns, rows, clocked, empty, line: table.line };
}
export type ReadTable = ReturnType<typeof readTable>;
