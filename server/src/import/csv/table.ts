import { isDate } from "@allergy-diary/domain/spellings";
import Papa from "papaparse";
import { BadRow, type Faults, Refusal } from "../refusal";
import { isUnit } from "../units";

const SEPARATORS = [",", ";", "\t", "|"];
const LINES_SEARCHED = 100;

const trimmed = (cells: string[]) => cells.map((cell) => cell.trim());
const cellsOf = (line: string, delimiter: string) =>
  trimmed(Papa.parse<string[]>(line.replace(/^#\s*/, ""), { delimiter }).data[0] ?? []);
const mayBeUnit = (cell: string) => isUnit(cell) || /^(iso|utc|gmt)/i.test(cell) || !/^[-+−]?\d|\d\d/.test(cell);

function tableOf(header: string[], separator: string, headerLine: number, above: string, body: string) {
  const namedColumns = header.findLastIndex(Boolean) + 1;
  const below = cellsOf(/^.*[^\s,;|].*$/m.exec(body)?.[0] ?? "", separator);
  const hasUnits = below.length > 1 && below.every(mayBeUnit);
  const isData = (cells: string[]) =>
    cells.some(Boolean) &&
    !(cells[0]?.startsWith("#") && (cells.length < namedColumns || hasUnits)) &&
    !cells.every((cell, at) => cell === header[at]) &&
    !(hasUnits && cells.every((cell, at) => cell === below[at]));

  function check(cells: string[], isUnended: boolean) {
    if (cells.length >= namedColumns && cells.findLastIndex(Boolean) < header.length) return;
    const counts = `the header has ${namedColumns} columns, and this line has ${cells.length}`;
    const isCut = isUnended && cells.length < namedColumns && cells.some(isDate);
    throw isCut ? new Refusal(`${counts}: the file is cut off.`) : new BadRow(`${counts}.`);
  }

  /** Calls `visit` with each row that holds anything. A bad row goes to `faults`, and a refusal gets its line. */
  function eachRow(visit: (cells: string[], line: number) => void, faults?: Faults) {
    let line = headerLine + 1;
    Papa.parse<string[]>(body, {
      delimiter: separator,
      newline: "\n",
      // The fast mode splits the whole text into lines at once.
      fastMode: false,
      step({ data, errors, meta }) {
        const cells = trimmed(data);
        try {
          if (errors.length > 0) throw new Refusal("a quotation mark is not closed.");
          if (isData(cells)) {
            check(cells, meta.cursor >= body.length && !body.endsWith("\n"));
            visit(cells, line);
          }
        } catch (error) {
          if (error instanceof BadRow) faults?.add(() => `Line ${line}: ${error.message}`);
          else throw error instanceof Refusal ? new Refusal(`Line ${line}: ${error.message}`) : error;
        }
        line++;
        for (const cell of data) if (cell.includes("\n")) line += cell.split("\n").length - 1;
      },
    });
  }
  /** Each column's cell in a row of units under the header, if there is one. */
  const units = hasUnits ? below.map((cell) => cell.replace(/^[([](.*)[)\]]$/, "$1").replace(/^-$/, "")) : [];
  return { header, units, separator, line: headerLine, above, eachRow };
}

/** The table under the first line that `isHeader` accepts, and the text above it. `text` starts at `firstLine`. */
export function findTable(text: string, isHeader: (cells: string[]) => boolean, firstLine = 1) {
  let start = 0;
  for (const [at, line] of text.split("\n", LINES_SEARCHED).entries()) {
    const splits = SEPARATORS.map((separator) => ({ separator, header: cellsOf(line, separator) }));
    const found = splits.find(({ header }) => header.length > 1 && !header.some(isDate) && isHeader(header));
    const end = start + line.length + 1;
    if (found) return tableOf(found.header, found.separator, firstLine + at, text.slice(0, start), text.slice(end));
    start = end;
  }
}

export type Table = ReturnType<typeof tableOf>;
