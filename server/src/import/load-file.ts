import { dayFromNumber } from "@allergy-diary/domain";
import { statSync } from "node:fs";
import { open, stat } from "node:fs/promises";
import { COLUMNS, EQUATOR_ROW, FIELDS, type Store } from "../store";
import { openCsv } from "./csv";
import type { OnProgress } from "./day-table";
import { readNetcdf } from "./netcdf";
import { openClassic } from "./netcdf/classic";
import { openHdf5 } from "./netcdf/hdf5";
import type { ImportOptions } from "./options";
import { Refusal } from "./refusal";

/** Formats that operators are likely to be handed, by their first bytes. */
const UNREADABLE = {
  "PK\x03\x04": "a ZIP archive or a workbook. Unpack it, or save it as CSV",
  "\x1f\x8b": "compressed with gzip. Unpack it first",
  "\xd0\xcf\x11\xe0": "a workbook. Save it as CSV",
  "%PDF": "a PDF. Save its table as CSV",
  GRIB: "GRIB. Download it as NetCDF, or convert it",
  "CDF\x05": "in NetCDF's CDF-5 format. Convert it to NetCDF-4",
};

function unopened({ code, message }: NodeJS.ErrnoException): never {
  throw new Refusal(code === "ENOENT" ? "There is no such file." : `The file cannot be opened (${message}).`);
}

/** Loads one file, or throws a refusal and stores none of it. */
export async function loadFile(store: Store, path: string, options: ImportOptions, onProgress: OnProgress = () => {}) {
  const status = await stat(path).catch(unopened);
  if (!status.isFile() || status.size === 0) throw new Refusal("The file is empty, or is no file.");
  const file = await open(path).catch(unopened);
  const start = (await file.read(Buffer.alloc(4)).finally(() => file.close())).buffer.toString("latin1");
  const unreadable = Object.entries(UNREADABLE).find(([magic]) => start.startsWith(magic));
  if (unreadable) throw new Refusal(`The file is ${unreadable[1]}.`);
  const netcdf = start.startsWith("CDF") ? openClassic(path) : start === "\x89HDF" ? await openHdf5(path) : undefined;

  try {
    const { parts, rows, notes } = netcdf ? readNetcdf(netcdf.variables, options) : await openCsv(path, options);
    const [cellSeen, days, filled] = [new Uint8Array((2 * EQUATOR_ROW + 1) * COLUMNS), new Set<number>(), new Set()];
    let cells = 0;
    function* tallied() {
      for (const row of rows(onProgress)) {
        yield row;
        if (!row.values.some(Number.isFinite)) continue;
        if (!cellSeen[row.cell]) cells++;
        cellSeen[row.cell] = 1;
        days.add(row.day);
        row.values.forEach((value, at) => Number.isFinite(value) && filled.add(at));
      }
      const { mtimeMs } = statSync(path, { throwIfNoEntry: false }) ?? status;
      if (mtimeMs !== (options.seen ?? status.mtimeMs)) throw new Refusal("The file changed while it was being read.");
    }
    const counts = await store.write(parts, tallied(), options.written);
    if (cells + counts.changed === 0) throw new Refusal("The file holds no readings that give a day's value.");
    const sorted = [...days].sort((a, b) => a - b).map(dayFromNumber);
    const fields = FIELDS.filter((field) => parts.some((part, at) => filled.has(at) && part.split(":")[0] === field));
    return {
      fields,
      cells,
      days: days.size,
      firstDay: sorted[0],
      lastDay: sorted.at(-1),
      ...counts,
      notes: [...notes],
    };
  } finally {
    netcdf?.close();
  }
}

export type ImportSummary = Awaited<ReturnType<typeof loadFile>>;
