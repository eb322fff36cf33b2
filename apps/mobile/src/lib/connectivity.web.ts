// NetInfo follows the browser's estimate of the link, which need not change when the connection drops.
export function watchConnection(listener: (isOnline: boolean) => void) {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const event of ["online", "offline"]) window.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
