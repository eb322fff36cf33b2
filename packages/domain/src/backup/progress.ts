import type { Steps } from "../analysis/steps";
import { LIST_NAMES, type ListName } from "../record-kinds";

/** Called with the share of the work that is done, from 0 to 1. Throwing from it stops the work. */
export type OnProgress = (share: number) => void;

/** Few enough for a slow phone to deal with between two frames. */
export const RECORDS_AT_A_TIME = 200;

/** The progress of a part of the work, which runs from `from` to `to` of the whole. */
export const partOf = (onProgress: OnProgress | undefined, from: number, to: number) => (share: number) =>
  onProgress?.(from + share * (to - from));

/** A function to call with each batch's size, which reports the share of all the lists' records. */
export function countUpTo(lists: Record<ListName, readonly unknown[]>, onProgress?: OnProgress) {
  const total = LIST_NAMES.reduce((sum, name) => sum + lists[name].length, 0);
  let done = 0;
  return (count: number) => onProgress?.((done += count) / total);
}

/** The start and end of each slice of `length` items. */
export const slicesOf = (length: number, size = RECORDS_AT_A_TIME) =>
  Array.from({ length: Math.ceil(length / size) }, (_, n) => [n * size, Math.min(length, (n + 1) * size)] as const);

export function* eachInSteps<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => unknown,
  count?: (size: number) => void,
): Steps<void> {
  for (const [start, end] of slicesOf(items.length)) {
    items.slice(start, end).forEach((item, offset) => visit(item, start + offset));
    count?.(end - start);
    yield;
  }
}
