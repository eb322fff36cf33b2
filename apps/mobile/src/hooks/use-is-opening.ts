import { useEffect, useState } from "react";

/**
 * True until the first frame that `isReady` is drawn, so that what lies out of view can wait for it. Not a deferred value: FlashList
 * changes itself in a render that may be dropped.
 */
export function useIsOpening(isReady = true) {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    if (!isReady) return;
    const frame = requestAnimationFrame(() => setTimeout(() => setIsOpening(false)));
    return () => cancelAnimationFrame(frame);
  }, [isReady]);
  return isOpening;
}
