import type { OnProgress } from "@allergy-diary/domain/backup";
import { useCallback, useRef, useState } from "react";
import { useProgress } from "./use-progress";

/** Runs one piece of slow work at a time, with its progress. It needs no query client, as the recovery screen has none. */
export function useTask<Name extends string>() {
  const { share, onProgress } = useProgress();
  const [state, setState] = useState<{ running?: Name; failed?: { name: Name; error: unknown } }>({});
  const isBusy = useRef(false);

  const run = useCallback(
    async (name: Name, work: (onProgress: OnProgress) => Promise<unknown>) => {
      if (isBusy.current) return;
      isBusy.current = true;
      setState({ running: name });
      try {
        onProgress(0);
        await work(onProgress);
        setState({});
      } catch (error) {
        setState({ failed: { name, error } });
      }
      isBusy.current = false;
    },
    [onProgress],
  );
  return { ...state, share, run };
}
