import { useEffect, useEffectEvent } from "react";
import type { UseBrowserInput } from "./use-browser-input";

/** A wheel has no end event, so a pause this long stands for one. */
const PAUSE_MS = 200;
const PIXELS_TO_DOUBLE = 250;
const PIXELS_PER_LINE = 33;

export const useBrowserInput: UseBrowserInput = (target, onZoom, onEnd) => {
  const zoom = useEffectEvent(onZoom);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    const element = target.current as unknown as HTMLElement;
    let pause: ReturnType<typeof setTimeout>;
    function turn(event: WheelEvent) {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      // A trackpad's pinch arrives as small steps with the control key.
      const pixels =
        event.deltaY * (event.deltaMode === event.DOM_DELTA_LINE ? PIXELS_PER_LINE : event.ctrlKey ? 4 : 1);
      zoom(2 ** (-pixels / PIXELS_TO_DOUBLE), {
        x: event.clientX - left - width / 2,
        y: event.clientY - top - height / 2,
      });
      clearTimeout(pause);
      pause = setTimeout(() => end(), PAUSE_MS);
    }
    // The click that a browser makes of a touch would land on the sheet that the touch has just opened, and close it.
    const stopClick = (event: TouchEvent) => event.cancelable && event.preventDefault();
    element.addEventListener("wheel", turn, { passive: false });
    element.addEventListener("touchend", stopClick);
    return () => {
      clearTimeout(pause);
      element.removeEventListener("wheel", turn);
      element.removeEventListener("touchend", stopClick);
    };
  }, [target]);
};
