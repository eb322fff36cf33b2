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

export const path = (style: string, data: string) => data && markup`<path class="${style}" d="${data}"/>`;

export const label = (text: string, height: number, strong = false) =>
  markup`<text class="${strong && "strong"}" y="${3.5 - height / 2}">${text}</text>`;

export const guide = ({ left, right }: TimeAxis, y: number, text: string | number) =>
  markup`<path class="grid" d="M${left} ${y}H${right}"/><text class="tick end" x="${left - 3}" y="${y + 3}">${text}</text>`;
