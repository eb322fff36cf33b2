import Papa from "papaparse";
import { Refusal } from "../refusal";
import { isUnit } from "../units";

const SEPARATORS = [",", ";", "\t", "|"];
/** Further down, a header is looked for only after an empty line. */
const LINES_SEARCHED = 100;
const EMPTY_LINE = /^[\s,;|]*$/;
const HOLDS_A_DATE = /\d[-./]\d\d?[-./]\d|\d{8}/;

export interface Table {
  header: string[];
  /** Each column's cell in a row of units under the header, if there is one. */
  units: string[];
  separator: string;
  line: number;
  /** Calls `visit` with each row that holds anything. A refusal that it throws gets the line's number. */
  eachRow(visit: (cells: string[], line: number) => void): void;
}

const trimmed = (cells: string[]) => cells.map((cell) => cell.trim());
export const cellsOf = (line: string, delimiter: string) =>
  trimmed(Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
const isNumeric = (cell: string) => /^[-+−]?\d[\d\s.,:/tz+-]*$/i.test(cell);

const mayBeUnit = (cell: string) => isUnit(cell) || /^(iso|utc|gmt)/i.test(cell) || !/^[-+−]?\d|\d\d/.test(cell);

/** How much a line looks like a header: 0 for one without a date, and `complete` with readings too. */
export type Scorer = (cells: string[]) => { points: number; complete: boolean };

function asHeader(line: string, score: Scorer) {
  if (HOLDS_A_DATE.test(line)) return undefined;
  return SEPARATORS.map((separator) => ({ separator, header: cellsOf(line.replace(/^#\s*/, ""), separator) }))
    .filter(({ header }) => header.length > 1)
    .map((split) => ({ ...split, ...score(split.header) }))
    .filter(({ header, points, complete }) => complete || (points > 0 && !header.some(isNumeric)))
    .sort((a, b) => b.points - a.points)[0];
}

type Heading = NonNullable<ReturnType<typeof asHeader>> & { line: number; start: number; end: number };

function findHeadings(text: string, score: Scorer) {
  const headings: Heading[] = [];
  for (let [start, line, afterEmpty] = [0, 1, false]; start < text.length; line++) {
    const end = text.indexOf("\n", start) + 1 || text.length;
    const [content, above] = [text.slice(start, end), headings.at(-1)];
    const searched = afterEmpty || (line <= LINES_SEARCHED && !above?.complete);
    const found = searched ? asHeader(content.trimEnd(), score) : undefined;
    if (found && found.header.join() !== above?.header.join()) headings.push({ ...found, line, start, end });
    afterEmpty = EMPTY_LINE.test(content);
    start = end;
  }
  return headings;
}

function tableOf({ header, separator, line: headerLine }: Heading, body: string): Table {
  const namedColumns = header.findLastIndex(Boolean) + 1;
  const below = cellsOf(
    body
      .slice(0, body.indexOf("\n") + 1)
      .replace(/^#\s*/, "")
      .trimEnd(),
    separator,
  );
  const hasUnits = below.length > 1 && below.every(mayBeUnit);

  function check(cells: string[], errors: Papa.ParseError[]) {
    if (errors.length > 0) throw new Refusal("a quotation mark is not closed.");
    if (cells.length < namedColumns || cells.findLastIndex(Boolean) >= header.length) {
      throw new Refusal(`the header has ${namedColumns} columns, and this line has ${cells.length}.`);
    }
  }
  const isData = (cells: string[], line: number) =>
    cells.some(Boolean) &&
    !(hasUnits && line === headerLine + 1) &&
    !(cells[0]?.startsWith("#") && cells.length < namedColumns) &&
    !cells.every((cell, at) => cell === header[at]);

  return {
    header,
    units: hasUnits ? below.map((cell) => cell.replace(/^[([](.*)[)\]]$/, "$1").replace(/^-$/, "")) : [],
    separator,
    line: headerLine,
    eachRow(visit) {
      let line = headerLine + 1;
      try {
        Papa.parse<string[]>(body, {
          delimiter: separator,
          newline: "\n",
          // The fast mode splits the whole text into lines at once.
          fastMode: false,
          step({ data, errors }) {
            const cells = trimmed(data);
            if (isData(cells, line)) {
              check(cells, errors);
              visit(cells, line);
            }
            line++;
            for (const cell of data) if (cell.includes("\n")) line += cell.split("\n").length - 1;
          },
        });
      } catch (error) {
        throw error instanceof Refusal ? new Refusal(`Line ${line}: ${error.message}`) : error;
      }
    },
  };
}

/** The tables that hold readings, the headers of the others, and the lines above them all. */
export function findTables(text: string, score: Scorer) {
  const headings = findHeadings(text, score);
  const bodyOf = (at: number) => text.slice(headings[at]?.end, headings[at + 1]?.start);
  // A line such as "Date,June 1" among the details is no table.
  const hasRows = (at: number) => HOLDS_A_DATE.test(bodyOf(at).split("\n", 3).join()) || at === headings.length - 1;
  const real = headings.flatMap((heading, at) => (heading.complete || hasRows(at) ? [{ ...heading, at }] : []));
  return {
    tables: real.filter(({ complete }) => complete).map((heading) => tableOf(heading, bodyOf(heading.at))),
    otherHeaders: real.filter(({ complete }) => !complete).map(({ header }) => header),
    preamble: text.slice(0, real[0]?.start ?? 0).split("\n"),
  };
}
