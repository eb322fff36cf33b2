import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTextScale } from "~/lib/text-scale";

// The last chip of a row has no gap after it.
const GUTTERS = 40 - 6;
const WIDEST_PAGE = 560;
const CHIP_PADDING = 32;
const ROW_HEIGHT = 44;
/** The form with two lines of a note, and without the rows of its symptoms, tags and medicines. */
const REST_OF_FORM = 437;
const MOST_ROWS = 2;

// Geist's letters at 14 px, by how wide they roughly are.
function widthOf(letter: string) {
  if ("ijl.,'’ ".includes(letter)) return 4;
  if ("frtгI-".includes(letter)) return 6;
  if ("mwMWжмфшщыюЖМФШЩЮ".includes(letter) || letter > "\u2000") return 12;
  return letter === letter.toLowerCase() ? 8.3 : 9.8;
}

const textWidth = (text: string) => [...text].reduce((width, letter) => width + widthOf(letter), 0);

/**
 * Counts the rows that chips take. It estimates from their labels' letters, since measuring would move the chips after
 * they have appeared.
 */
export function useRowCounter() {
  const rowWidth = Math.min(useWindowDimensions().width, WIDEST_PAGE) - GUTTERS;
  const textScale = useTextScale();
  return (labels: string[]) => {
    let [rows, used] = [1, 0];
    for (const label of labels) {
      const width = CHIP_PADDING + textWidth(label) * textScale;
      if (used > 0 && used + width > rowWidth) [rows, used] = [rows + 1, 0];
      used += width;
    }
    return rows;
  };
}

/**
 * The rows that tags and medicines get beside the symptoms', so that the form does not scroll. With large text it scrolls
 * anyway, and they get their most. `isRoomy` says that there is a row to spare.
 */
export function useListRows(symptomRows: number, medicineLabels: string[]) {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - Math.max(0, bottom - 12);
  const left = Math.floor((height - REST_OF_FORM) / ROW_HEIGHT) - symptomRows;
  const isTextLarge = useTextScale() > 1.1;
  const spare = isTextLarge ? 2 * MOST_ROWS : Math.max(2, left);
  const medicines = Math.min(useRowCounter()(medicineLabels), MOST_ROWS, Math.ceil(spare / 2));
  const tags = Math.min(MOST_ROWS, spare - medicines);
  return { medicines, tags, isRoomy: isTextLarge || spare > medicines + tags };
}

export interface Offer {
  /** The most used first. */
  offered: string[];
  selected: string[];
  nameOf: (id: string) => string | undefined;
}

/**
 * The chips that stand in `rows` rows beside those labelled `fixed`: all that is chosen, then the most used. A tap on
 * one of them moves none. Null where the chosen ones alone take more room.
 */
export function useShownChips({ offered, selected, nameOf }: Offer, fixed: string[], rows: number) {
  const countRows = useRowCounter();
  const [kept, setKept] = useState(selected);
  const inOrder = [...new Set([...offered, ...kept])].filter((id) => nameOf(id));
  const first = (count: number) => inOrder.filter((id, place) => place < count || kept.includes(id));
  const fits = (ids: string[]) => countRows([...ids.map((id) => nameOf(id) ?? ""), ...fixed]) <= rows;

  let count = 0;
  while (count < inOrder.length && fits(first(count + 1))) count += 1;
  const shown = fits(first(count)) || kept.length === 0 ? first(count) : null;
  const isOutdated = shown ? selected.some((id) => nameOf(id) && !shown.includes(id)) : selected !== kept;
  if (isOutdated) setKept(selected);
  return shown;
}
