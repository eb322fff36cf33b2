/** Runs in the page before the app. Metro hands each module to the global `__d`. */
function interceptModules() {
  if ("__d" in globalThis) return;
  let define;
  function defineHooked(factory, id, dependencies) {
    function load(...context) {
      factory(...context);
      const module = context[4];
      if (!module.exports?.__esModule) return;
      for (const hook of globalThis.moduleHooks ?? []) module.exports = hook(module.exports);
    }
    (globalThis.moduleFactories ??= new Map()).set(id, factory);
    define(load, id, dependencies);
  }
  Object.defineProperty(globalThis, "__d", {
    set(value) {
      define = value;
    },
    get: () => define && defineHooked,
  });
}

/** Each function in the page's `moduleHooks` is then handed every module's exports, and returns them or others. */
export const hookModules = (page) => page.addInitScript(interceptModules);
