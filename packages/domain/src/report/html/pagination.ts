import { type Markup, markup } from "./markup";
import { drawAll, heading, heightOf, type Row } from "./parts";
import { CONTENT_HEIGHT, HEADING_HEIGHT, SECTION_GAP } from "./styles";

/** A list that may run over several pages. */
export interface Section {
  title: string;
  aside: string;
  rows: Row[];
  /** Puts one page's rows under the column headings, which take `frameHeight`. */
  frame: (rows: Markup[]) => Markup;
  frameHeight: number;
}

/** A section starts on a new page unless this much of it, or all of it, fits on the current one. */
const LEAST_START = 100;

/**
 * Breaks sections into pages, each with its headings again. WebKit, which prints on iOS, neither repeats a table's
 * head nor keeps a row whole, so the breaks are worked out here.
 */
export function paginate(sections: readonly Section[]): Row["draw"][][] {
  const pages: Row["draw"][][] = [];
  let room = 0;
  for (const { title, aside, rows, frame, frameHeight } of sections) {
    const overhead = HEADING_HEIGHT + frameHeight;
    const whole = heightOf(rows);
    const part: Row[] = [];
    const close = () => {
      const placed = part.splice(0);
      const draw = () => markup`<section>${heading(title, aside)}${frame(drawAll(placed))}</section>`;
      if (placed.length > 0) pages.at(-1)?.push(draw);
    };
    for (const row of rows) {
      const opens = row === rows[0];
      if (opens) room -= SECTION_GAP + overhead;
      if (room < Math.max(row.height, opens ? Math.min(whole, LEAST_START) : 0)) {
        close();
        pages.push([]);
        room = CONTENT_HEIGHT - overhead;
      }
      part.push(row);
      room -= row.height;
    }
    close();
  }
  return pages;
}
