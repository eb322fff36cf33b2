const QUIET_MS = 500;

let lastTouch = -Infinity;

/** Call it on every touch: long jobs then stand still until the tap has been answered. */
export function noteTouch() {
  lastTouch = performance.now();
}

/** Resolves once no finger has been on a control for half a second. */
export async function afterTouches() {
  for (let left; (left = lastTouch + QUIET_MS - performance.now()) > 0;)
    await new Promise((resolve) => setTimeout(resolve, left));
}
