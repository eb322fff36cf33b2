import { dayFromNumber } from "@allergy-diary/domain";
import { statSync } from "node:fs";
import { open, stat } from "node:fs/promises";
import { type CellDay, COLUMNS, EQUATOR_ROW, FIELDS, type Store } from "../store";
import { openCsv } from "./csv";
import type { SourceFile } from "./day-table";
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

/** The file's first bytes, and when it was last changed. */
async function inspect(path: string) {
  const unopened = ({ code, message }: NodeJS.ErrnoException) =>
    Promise.reject(new Refusal(code === "ENOENT" ? "There is no such file." : `It cannot be opened (${message}).`));
  const status = await stat(path).catch(unopened);
  if (!status.isFile()) throw new Refusal("That is not a file.");
  if (status.size === 0) throw new Refusal("The file is empty.");
  const file = await open(path).catch(unopened);
  const start = (await file.read(Buffer.alloc(4)).finally(() => file.close())).buffer.toString("latin1");
  const unreadable = Object.entries(UNREADABLE).find(([magic]) => start.startsWith(magic));
  if (unreadable) throw new Refusal(`The file is ${unreadable[1]}.`);
  return { start, modifiedAt: status.mtimeMs };
}

type OnProgress = (share: number) => void;

/** Loads one file, or throws a refusal and stores none of it. */
export async function loadFile(store: Store, path: string, options: ImportOptions, onProgress: OnProgress = () => {}) {
  const { start, modifiedAt } = await inspect(path);
  const isClassic = start === "CDF\x01" || start === "CDF\x02";
  const netcdf = isClassic ? openClassic(path) : start === "\x89HDF" ? await openHdf5(path) : undefined;
  try {
    const source = netcdf ? readNetcdf(netcdf.variables, options) : await openCsv(path, options);
    function* rows() {
      yield* source.rows(onProgress);
      const now = statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? modifiedAt;
      if (now !== (options.seen ?? modifiedAt)) throw new Refusal("The file changed while it was being read.");
    }
    return await write(store, { ...source, rows }, options.written);
  } finally {
    netcdf?.close();
  }
}

async function write(store: Store, source: Omit<SourceFile, "rows"> & { rows(): Iterable<CellDay> }, written?: Date) {
  const cellSeen = new Uint8Array((2 * EQUATOR_ROW + 1) * COLUMNS);
  const days = new Set<number>();
  const filled = source.parts.map(() => false);
  let cells = 0;

  function* tallied() {
    for (const row of source.rows()) {
      yield row;
      if (!row.values.some(Number.isFinite)) continue;
      if (!cellSeen[row.cell]) cells++;
      cellSeen[row.cell] = 1;
      days.add(row.day);
      row.values.forEach((value, at) => (filled[at] ||= Number.isFinite(value)));
    }
  }

  const counts = await store.write(source.parts, tallied(), written);
  if (cells + counts.changed === 0)
    throw new Refusal("The file holds no readings that give a day's value, and withdraws none.");
  const sorted = [...days].sort((a, b) => a - b).map(dayFromNumber);
  const filledParts = source.parts.filter((_, at) => filled[at]);
  const fields = FIELDS.filter((field) => filledParts.some((part) => part.split(":")[0] === field));
  const notes = [...source.notes];
  return { fields, cells, days: days.size, firstDay: sorted[0], lastDay: sorted.at(-1), ...counts, notes };
}

export type ImportSummary = Awaited<ReturnType<typeof loadFile>>;
