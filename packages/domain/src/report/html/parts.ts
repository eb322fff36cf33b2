import { BOLD, lineCount } from "./line-count";
import { type Content, type Markup, markup } from "./markup";
import { BODY, CONTENT_WIDTH, FINE, HEADING_HEIGHT, LABEL_WIDTH, SECTION_GAP, TABLE_ROW_EDGES } from "./styles";

export interface Row {
  /** In pixels; never less than the row needs. */
  height: number;
  /** Called only for the pages that are wanted. */
  draw: () => Markup;
}

export const heading = (title: string, aside: Content = "") =>
  markup`<div class="heading spread"><h2>${title}</h2><small class="clipped">${aside}</small></div>`;

/** `widths` are the columns' in pixels; the one given as 0 takes what is left. */
export function table(widths: readonly number[], head: Content, rows: Content) {
  const columns = widths.map((width) => (width ? markup`<col style="width:${width}px">` : markup`<col>`));
  return markup`<table><colgroup>${columns}</colgroup>${head && markup`<thead><tr>${head}</tr></thead>`}<tbody>${rows}</tbody></table>`;
}

export const meter = (share: number, width: number, style = "") =>
  share > 0 && markup`<i class="bar ${style}" style="width:${Math.max(1, share * width)}px"></i>`;

export const heightOf = (rows: readonly Row[]) => rows.reduce((sum, { height }) => sum + height, 0);

export const drawAll = (rows: readonly Row[]) => rows.map((row) => row.draw());

/** The most that `text` can need, allowing for some of it being bold. */
export const textHeight = (text: string, { size, line }: typeof BODY, width = CONTENT_WIDTH) =>
  line * lineCount(text, width / size / BOLD);

export const BESIDE_LABEL = CONTENT_WIDTH - LABEL_WIDTH;

/** A line of small print under a table; nothing for no text. */
export const remark = (text: string, style = "quiet"): Row => ({
  height: text ? 3 + textHeight(text, FINE) : 0,
  draw: () => markup`${text && markup`<p class="fine after ${style}">${text}</p>`}`,
});

/** The width that `table` gives each column's text. */
export function textWidths(widths: readonly number[]) {
  const rest = widths.reduce((left, width) => left - width, CONTENT_WIDTH);
  return widths.map((width) => (width || rest) - 6);
}

/** A row of a table of class "lines", whose cells wrap. `heights` are what each cell's text needs. */
export const wrappingRow = (heights: readonly number[], cells: () => Content): Row => ({
  height: TABLE_ROW_EDGES + Math.max(BODY.line, ...heights),
  draw: () => markup`<tr>${cells()}</tr>`,
});

export const linesTable = (widths: readonly number[], rows: Content) =>
  markup`<div class="lines">${table(widths, null, rows)}</div>`;

/** Some rows under a heading; nothing without any. */
export function titled(title: string, aside: string, rows: readonly Row[]): Row[] {
  if (rows.length === 0) return [];
  const draw = () => markup`<section>${heading(title, aside)}${drawAll(rows)}</section>`;
  return [{ height: SECTION_GAP + HEADING_HEIGHT + heightOf(rows), draw }];
}
