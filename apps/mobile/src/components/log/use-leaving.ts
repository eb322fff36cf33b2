import { useEffect, useRef } from "react";
import { useDraftStore } from "~/stores/draft-store";

/**
 * Calls `onLeave` however the form is left without being stored: a swipe, Back, a tap outside. Returns a function to
 * call once it is stored.
 */
export function useLeaving(onLeave: () => void) {
  const leaving = useRef({ onLeave, isStored: false });
  useEffect(() => {
    leaving.current.onLeave = onLeave;
  });
  useEffect(() => {
    const state = leaving.current;
    useDraftStore.setState({ recovered: null });
    return () => void (state.isStored || state.onLeave());
  }, []);
  return () => void (leaving.current.isStored = true);
}
