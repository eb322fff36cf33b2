// Jest's fake timers cannot wait for the real database and backend. These run on the real clock, but can be skipped ahead.
const real = { setTimeout, clearTimeout, now: performance.now.bind(performance) };
const pending = new Map();
let skipped = 0;

performance.now = () => real.now() + skipped;

globalThis.setTimeout = (callback, delay = 0, ...args) => {
  function fire() {
    clearTimeout(handle);
    callback(...args);
  }
  const handle = real.setTimeout(fire, delay);
  pending.set(handle, { fire, due: performance.now() + delay, current: handle });
  return handle;
};

globalThis.clearTimeout = (handle) => {
  real.clearTimeout(pending.get(handle)?.current ?? handle);
  pending.delete(handle);
};

/** Brings every timer `ms` nearer. It resolves once those that fell due have fired. */
export function skipTimers(ms) {
  skipped += ms;
  for (const timer of [...pending.values()].sort((a, b) => a.due - b.due)) {
    real.clearTimeout(timer.current);
    timer.current = real.setTimeout(timer.fire, Math.max(0, timer.due - performance.now()));
  }
  return new Promise((resolve) => real.setTimeout(resolve, 2));
}

/** Timers that outlast a file's tests would keep its worker alive. */
export const dropTimers = () => [...pending.keys()].forEach(clearTimeout);
