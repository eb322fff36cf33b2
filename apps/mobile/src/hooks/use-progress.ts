import { useCallback, useEffect, useRef, useState } from "react";

const STEPS = 25;

/** Follows slow work, and stops it when the screen is left. */
export function useProgress() {
  const [share, setShare] = useState(0);
  const isShown = useRef(true);
  const lastStep = useRef(0);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  const onProgress = useCallback((done: number) => {
    if (!isShown.current) throw new Error("The screen was left");
    const step = Math.floor(done * STEPS);
    if (step !== lastStep.current) setShare(step / STEPS);
    lastStep.current = step;
  }, []);
  return { share, onProgress, isShown: () => isShown.current };
}
