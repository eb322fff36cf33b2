import { create } from "zustand";

export const TOAST_GAP = 4;
/** Between the toasts and what they stand on. */
export const TOAST_MARGIN = 8;

interface ToastRoom {
  /** For each open screen and sheet, the topmost last: the height that toasts stay above. */
  floors: ReadonlyMap<string, number>;
  /** Of each toast that shows. */
  heights: ReadonlyMap<string, number>;
}

export const useToastRoomStore = create<ToastRoom>(() => ({ floors: new Map(), heights: new Map() }));

/** An item keeps its place when its height changes. Null removes it. */
export function noteHeight(list: keyof ToastRoom, id: string, height: number | null) {
  const changed = new Map(useToastRoomStore.getState()[list]);
  if (height === null) changed.delete(id);
  else changed.set(id, height);
  useToastRoomStore.setState({ [list]: changed });
}

export const useToastFloor = () => useToastRoomStore(({ floors }) => [...floors.values()].at(-1) ?? 0);

/** The room that the toasts take, 0 without any. */
export const useToastsHeight = () =>
  useToastRoomStore(({ heights }) =>
    [...heights.values()].reduce((sum, height) => sum + height + TOAST_GAP, heights.size > 0 ? TOAST_MARGIN : 0),
  );
