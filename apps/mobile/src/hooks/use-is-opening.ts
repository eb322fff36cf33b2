import { useEffect, useState } from "react";

/**
 * True until the first frame is drawn, so that what lies out of view can wait for it. Not a deferred value: FlashList
 * changes itself in a render that may be dropped.
 */
export function useIsOpening() {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => setIsOpening(false)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isOpening;
}
