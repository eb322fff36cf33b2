const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[\u2068\u2069]/, 0],
  [/[ijl.,:;!'’|·í\u00a0]/, 0.28],
  [/[frtI()/-]/, 0.35],
  [/[cksvxyzгзстух]/, 0.51],
  [/[mwжмфшщыюæœ]/, 0.88],
  [/[a-z0-9à-ÿ"“”„«»?+=<>–а-яё]/, 0.58],
  [/[A-LN-VX-ZÀ-ÅÇ-ÞА-ЕЗ-ЛН-УХ-ЧЬЭЯ]/, 0.78],
  [/[ -\u04ff]/, 1.05],
];
const WIDEST = 1.4;
const SPACE = 0.28;
/** Text with some words in bold is up to this much wider. */
export const BOLD = 1.03;

const known = new Map<string, number>();

/** In ems, and over a line no less than in Helvetica, Roboto or Arial. Other scripts and emoji count as the widest. */
function widthOf(character: string) {
  const width = known.get(character) ?? WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? WIDEST;
  known.set(character, width);
  return width;
}

/** The most lines that `text` can take in a column `ems` wide. No layout engine is at hand to ask. */
export function lineCount(text: string, ems: number) {
  if (text.length * WIDEST <= ems) return text ? 1 : 0;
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

/** As much of `text` as fits on one line `ems` wide. */
export function clipped(text: string, ems: number) {
  const characters = [...text];
  if (lineCount(text, ems) <= 1) return text;
  while (characters.length > 0 && lineCount(`${characters.join("")}…`, ems) > 1) characters.pop();
  return `${characters.join("").trimEnd()}…`;
}
