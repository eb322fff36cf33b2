import Papa from "papaparse";
import { Refusal } from "../refusal";

const SEPARATORS = [",", ";", "\t", "|"];
const LINES_SEARCHED = 100;

export interface Table {
  header: string[];
  separator: string;
  /** Calls `visit` with each row that holds anything. A refusal that it throws gets the line's number. */
  eachRow(visit: (cells: string[], line: number) => void): void;
}

const trimmed = (cells: string[]) => cells.map((cell) => cell.trim());

/** Finds the header, below any title, as the line and separator to which `score` gives the most. */
export function findTable(content: string, score: (cells: string[]) => number): Table | undefined {
  const text = content.replace(/\r\n?/g, "\n");
  let best: { score: number; header: string[]; separator: string; line: number; end: number } | undefined;
  let end = 0;
  text.split("\n", LINES_SEARCHED).forEach((line, at) => {
    end += line.length + 1;
    for (const separator of SEPARATORS) {
      const header = trimmed(Papa.parse<string[]>(line, { delimiter: separator }).data[0] ?? []);
      const points = header.length > 1 ? score(header) : 0;
      if (points > (best?.score ?? 0)) best = { score: points, header, separator, line: at + 1, end };
    }
  });
  if (!best) return undefined;

  const { header, separator, line: headerLine } = best;
  const body = text.slice(best.end);
  const namedColumns = header.findLastIndex(Boolean) + 1;

  function check(cells: string[], errors: Papa.ParseError[]) {
    if (errors.length > 0) throw new Refusal("a quotation mark is not closed.");
    if (cells.length < namedColumns || cells.findLastIndex(Boolean) >= header.length) {
      throw new Refusal(`the header has ${namedColumns} columns, and this line has ${cells.length}.`);
    }
  }

  return {
    header,
    separator,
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
            if (cells.some(Boolean)) {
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
