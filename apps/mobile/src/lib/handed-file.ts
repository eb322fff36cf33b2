import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

let handed: Uint8Array | null = null;

/** Passes a file that was picked on the wrong screen to the right one, which takes that screen's place. */
export function handOverFile(route: "/import" | "/restore", bytes: Uint8Array) {
  handed = bytes;
  router.replace(route);
}

/** Calls `onFile` as the screen opens, if a file was handed to it, and `otherwise` if none was. */
export function useHandedFile(onFile: (bytes: Uint8Array) => unknown, otherwise?: () => unknown) {
  const receive = useEffectEvent(() => {
    const bytes = handed;
    handed = null;
    if (bytes) onFile(bytes);
    else otherwise?.();
  });
  useEffect(() => receive(), []);
}
