import { create } from "zustand";

export interface Spot {
  pageX: number;
  pageY: number;
}

/** A press by keyboard or screen reader has no spot. */
export type Press = { nativeEvent: Partial<Spot>; timeStamp?: number } | undefined;

/** Where a tap may have changed what lies under the finger, nothing takes another for this long. */
export const REST_MS = 350;
/** Where a screen or a sheet has come or gone, a control that writes, shares or deletes waits this long. */
const WRITE_REST_MS = 800;
/** From the middle of the resting square to its edge. */
export const REACH = 24;

interface TapState {
  spot: Spot | null;
  isResting: boolean;
  hasScreenChanged: boolean;
}

export const useTapStore = create<TapState>(() => ({ spot: null, isResting: false, hasScreenChanged: false }));

let timers: ReturnType<typeof setTimeout>[] = [];
let touchedAt = NaN;

/** Call it for a tap that may change what lies under the finger. */
export function restSpot(press: Press) {
  const { pageX, pageY } = press?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  touchedAt = press?.timeStamp ?? NaN;
  useTapStore.setState({ spot: { pageX, pageY }, isResting: true, hasScreenChanged: false });
  timers.forEach(clearTimeout);
  timers = [
    setTimeout(() => useTapStore.setState({ isResting: false }), REST_MS),
    setTimeout(() => useTapStore.setState({ spot: null }), WRITE_REST_MS + 1),
  ];
}

export const noteScreenChange = () => useTapStore.setState({ hasScreenChanged: true });

/** Whether the press is the second half of a double tap. `writes` says that its control writes, shares or deletes. */
export function isSecondTap(press: Press, writes = false) {
  const { spot, isResting, hasScreenChanged } = useTapStore.getState();
  const { pageX, pageY } = press?.nativeEvent ?? {};
  if (!spot || !pageX || !pageY) return false;
  // Clear of the square's edge, so that a tap just outside it is never taken for one inside.
  if (Math.max(Math.abs(pageX - spot.pageX), Math.abs(pageY - spot.pageY)) >= REACH - 1) return false;
  // A busy phone hands a touch over late, so its own time counts where it has one.
  const gap = (press?.timeStamp ?? NaN) - touchedAt;
  return (Number.isNaN(gap) ? isResting : gap < REST_MS) || (writes && hasScreenChanged);
}
