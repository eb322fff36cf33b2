import { create } from "zustand";

const PAUSE_MS = 400;

export const useQuickLogStore = create(() => ({ isPaused: false }));

/** The form's buttons lie over Home's severity row, where the second half of a double tap would log an entry. */
export function pauseQuickLog() {
  useQuickLogStore.setState({ isPaused: true });
  setTimeout(() => useQuickLogStore.setState({ isPaused: false }), PAUSE_MS);
}
