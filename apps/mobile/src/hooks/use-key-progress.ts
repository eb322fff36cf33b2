import { useEffect, useRef, useState } from "react";

const STEPS = 50;

/** Follows the slow turning of a passphrase into a key, and stops it when the screen is left. */
export function useKeyProgress() {
  const [share, setShare] = useState(0);
  const isShown = useRef(true);
  const lastStep = useRef(0);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  function onProgress(done: number) {
    if (!isShown.current) throw new Error("The screen was left");
    const step = Math.floor(done * STEPS);
    if (step !== lastStep.current) setShare(step / STEPS);
    lastStep.current = step;
  }
  return { share, onProgress, isShown: () => isShown.current };
}
