import { type Content, markup } from "./markup";
import type { TimeAxis } from "./time-axis";

/** One strip of the chart. */
export interface Lane {
  /** In pixels. The lane grows from the first towards the second as the page has room. */
  heights: readonly [least: number, most: number];
  /** Draws upwards from y = 0. */
  draw: (height: number) => Content;
}

export const MARK_HEIGHTS = [12, 15] as const;
export const NAMED_HEIGHTS = [20, 24] as const;
const TOTAL_OFFSET = 28;

export const path = (style: string, data: string) => data && markup`<path class="${style}" d="${data}"/>`;

export const label = (text: string, height: number, strong = false) =>
  markup`<text class="${strong && "strong"}" y="${3.5 - height / 2}">${text}</text>`;

/** A long name runs on above the marks, so it is never cut. */
export const nameAndKind = (name: string, kind: string, height: number, aside = "") =>
  markup`<text class="name" y="${9 - height + (height - NAMED_HEIGHTS[0]) / 3}">${name}<tspan class="tick" dx="5">${aside}</tspan></text><text class="kind" y="-2">${kind}</text>`;

export const guide = ({ left, right }: TimeAxis, y: number, text: string | number) =>
  markup`<path class="grid" d="M${left} ${y}H${right}"/><text class="tick end" x="${left - 3}" y="${y + 3}">${text}</text>`;

/** In the column of days at the chart's right. */
export const total = ({ right }: TimeAxis, y: number, text: string | number, style = "") =>
  markup`<text class="end ${style}" x="${right + TOTAL_OFFSET}" y="${y + 3}">${text}</text>`;

export const emptyLane = (name: string, remark: string, { left }: TimeAxis, strong = false): Lane => ({
  heights: MARK_HEIGHTS,
  draw: (height) => [
    label(name, height, strong),
    markup`<text class="tick" x="${left + 3}" y="${3.2 - height / 2}">${remark}</text>`,
  ],
});
