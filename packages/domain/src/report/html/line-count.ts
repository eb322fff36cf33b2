const NARROW = /[ijlft.,:;!'|()]/;
const WIDE = /[mwжмфшщыюæœ]/;
const ORDINARY = /[a-z0-9à-ÿа-яё"?/+=-]/;
const CAPITAL = /[A-LN-VX-ZÀ-ÅÇ-Þ]/;

/** In ems, and no less than in Helvetica, Roboto or Arial. Other scripts and emoji count as the widest. */
function widthOf(character: string) {
  if (NARROW.test(character)) return 0.36;
  if (WIDE.test(character)) return 0.96;
  if (ORDINARY.test(character)) return 0.64;
  return CAPITAL.test(character) ? 0.8 : character < "\u0500" ? 1.05 : 1.4;
}

const SPACE = 0.3;

/** The most lines that `text` can take in a column `ems` wide. No layout engine is at hand to ask. */
export function lineCount(text: string, ems: number) {
  if (text.length * 1.4 <= ems) return text ? 1 : 0;
  let [lines, used] = [1, 0];
  for (const word of text.split(" ")) {
    const widths = [...word].map(widthOf);
    if (used > 0 && widths.reduce((sum, width) => sum + width, used) > ems) [lines, used] = [lines + 1, 0];
    for (const width of widths) {
      if (used + width > ems) [lines, used] = [lines + 1, 0];
      used += width;
    }
    used += SPACE;
  }
  return lines;
}
