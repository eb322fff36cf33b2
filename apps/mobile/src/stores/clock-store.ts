import { AppState } from "react-native";
import { create } from "zustand";
import { rereadTimeZone } from "~/lib/time-zone";
import { rereadConventions } from "./conventions-store";

const MINUTE_MS = 60_000;

/** What the app believes about the present. */
export const useClockStore = create(() => ({ now: new Date() }));

/** Reads the device's zone and time afresh. Whatever the system starts without a screen calls it first. */
export function rereadClock() {
  rereadTimeZone();
  useClockStore.setState({ now: new Date() });
}

/** Ticks on each minute, and when the app comes back, since timers stop in the background. */
export function startClock() {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick() {
    clearTimeout(timer);
    rereadClock();
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  function catchUp() {
    rereadConventions();
    tick();
  }
  catchUp();
  const subscription = AppState.addEventListener("change", catchUp);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
