import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTextScale } from "~/lib/text-scale";

const GUTTERS = 40;
const WIDEST_PAGE = 560;
const CHIP_PADDING = 32;
const ROW_HEIGHT = 44;
/** The form without its tags and medicines, and without the rows that only some forms have. */
const REST_OF_FORM = 641;
const ROWS_WHEN_SCROLLING = 5;

/** How wide an icon makes a chip, as text. */
export const ICON = "++r";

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

/** The rows that tags and medicines can share if the form is not to scroll. Where it scrolls anyway, they get more. */
export function useSpareRows(optionalRows: number) {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - Math.max(0, bottom - 12);
  const rows = Math.floor((height - REST_OF_FORM) / ROW_HEIGHT);
  return useTextScale() > 1.1 || rows < 2 ? ROWS_WHEN_SCROLLING : Math.max(2, rows - optionalRows);
}

interface Offer {
  /** In the order that they are offered. */
  ids: string[];
  selected: string[];
  nameOf: (id: string) => string | undefined;
  /** The labels of the other chips in these rows, and of the one that shows the rest. */
  fixed: string[];
  more: string;
  rows: number;
}

/** As many chips as fit, and any that are selected. They are only ever appended, so none moves during a visit. */
export function useShownChips({ ids, selected, nameOf, fixed, more, rows }: Offer) {
  const countRows = useRowCounter();
  const [shown, setShown] = useState(() => {
    const all = [...new Set([...selected, ...ids])].filter(nameOf);
    const names = all.map((id) => nameOf(id) ?? "");
    if (countRows([...names, ...fixed]) <= rows) return all;
    let count = Math.max(1, selected.length);
    while (count < all.length && countRows([...names.slice(0, count + 1), more, ...fixed]) <= rows) count++;
    return all.slice(0, count);
  });
  const notShown = (some: string[]) => some.filter((id) => nameOf(id) && !shown.includes(id));
  if (notShown(selected).length > 0) setShown([...shown, ...notShown(selected)]);
  const hidden = notShown(ids);
  return { shown, showRest: hidden.length > 0 ? () => setShown([...shown, ...hidden]) : undefined };
}
