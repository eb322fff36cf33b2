import { type Content, markup } from "./markup";

export const heading = (title: string, aside: Content = "") =>
  markup`<div class="heading spread"><h2>${title}</h2><small class="clipped">${aside}</small></div>`;

/** `widths` are the columns' in pixels; the one given as 0 takes what is left. */
export function table(widths: readonly number[], head: Content, rows: Content) {
  const columns = widths.map((width) => (width ? markup`<col style="width:${width}px">` : markup`<col>`));
  return markup`<table><colgroup>${columns}</colgroup>${head && markup`<thead><tr>${head}</tr></thead>`}<tbody>${rows}</tbody></table>`;
}

export const meter = (share: number, width: number) =>
  share > 0 && markup`<i class="bar" style="width:${Math.max(1, share * width)}px"></i>`;
