/** Has the browser keep the app's files. scripts/service-worker.mjs writes the worker, for a release build only. */
export function keepOfflineCopy() {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  // Where the browser refuses, the app works as long as it is online.
  navigator.serviceWorker.register("/service-worker.js").catch(() => undefined);
}
