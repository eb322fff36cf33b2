import { mapInSteps } from "../analysis";

/** Hears how much of the work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

export function mapWithProgress<Item, Result>(
  items: readonly Item[],
  change: (item: Item, index: number) => Result,
  onProgress?: OnProgress,
) {
  return mapInSteps([...items.entries()], ([index, item]) => {
    onProgress?.(index / items.length);
    return change(item, index);
  });
}
