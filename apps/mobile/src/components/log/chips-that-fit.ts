const CHIP_PADDING = 32;
const CHARACTER_WIDTH = 7.8;

function rowsTaken(labels: string[], rowWidth: number, textScale: number) {
  let [rows, used] = [1, 0];
  for (const label of labels) {
    const width = CHIP_PADDING + label.length * CHARACTER_WIDTH * textScale;
    if (used > 0 && used + width > rowWidth) [rows, used] = [rows + 1, 0];
    used += width;
  }
  return rows;
}

/**
 * How many of the labels fit in two rows, with the `trailing` chips after them. It estimates from their length, since
 * measuring would move the chips after they have appeared.
 */
export function chipsThatFit(labels: string[], trailing: string[], rowWidth: number, textScale: number) {
  let count = 1;
  while (count < labels.length && rowsTaken([...labels.slice(0, count + 1), ...trailing], rowWidth, textScale) <= 2)
    count++;
  return count;
}
