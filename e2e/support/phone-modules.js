/**
 * Runs in the page before the app. Metro hands each module to the global `__d`, where two of the browser's device modules
 * are exchanged for ones that answer as a phone can. The screens and the build are the real ones.
 */
function exchangeModules() {
  const phone = () => JSON.parse(sessionStorage.phone ?? "{}");
  let openErrorModule;

  function exchanged(exports) {
    if ("checkOwner" in exports) return { __esModule: true, CAN_LOCK: true, checkOwner: async () => phone().owner };
    if ("openDeviceStorage" in exports && phone().failure) {
      const { OpenError } = globalThis.__r(openErrorModule);
      const openDeviceStorage = () => Promise.reject(new OpenError(phone().failure));
      return { __esModule: true, IS_ENCRYPTED: true, openDeviceStorage };
    }
    return exports;
  }

  let define;
  function defineExchanged(factory, id, dependencies) {
    if (String(factory).includes("The diary did not open: ")) openErrorModule = id;
    function load(...context) {
      factory(...context);
      const module = context[4];
      if (module.exports?.__esModule) module.exports = exchanged(module.exports);
    }
    define(load, id, dependencies);
  }
  Object.defineProperty(globalThis, "__d", {
    set(value) {
      define = value;
    },
    get: () => define && defineExchanged,
  });
}

/**
 * Opens `path` as a phone would show it. `owner` is the answer to the lock's prompt, and `failure` is why the diary does
 * not open.
 */
export async function openAsPhone({ page, backend }, path, phone) {
  if (!(await page.evaluate(() => sessionStorage.phone))) await page.addInitScript(exchangeModules);
  await page.evaluate((state) => (sessionStorage.phone = JSON.stringify(state)), phone);
  await page.goto(backend.url + path);
}
