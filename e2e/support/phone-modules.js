import { hookModules } from "./module-hooks.js";

/**
 * Runs in the page before the app, and exchanges two of the browser's device modules for ones that answer as a phone
 * can. The screens and the build are the real ones.
 */
function exchangeModules() {
  const phone = () => JSON.parse(sessionStorage.phone ?? "{}");

  function exchanged(exports) {
    if ("checkOwner" in exports) return { __esModule: true, CAN_LOCK: true, checkOwner: async () => phone().owner };
    if ("openDeviceStorage" in exports && phone().failure) {
      const [openErrorModule] = [...globalThis.moduleFactories].find(([, factory]) =>
        String(factory).includes("The diary did not open: "),
      );
      const { OpenError } = globalThis.__r(openErrorModule);
      const openDeviceStorage = () => Promise.reject(new OpenError(phone().failure));
      return { __esModule: true, IS_ENCRYPTED: true, openDeviceStorage };
    }
    return exports;
  }

  (globalThis.moduleHooks ??= []).push(exchanged);
}

/**
 * Opens `path` as a phone would show it. `owner` is the answer to the lock's prompt, and `failure` is why the diary does
 * not open.
 */
export async function openAsPhone({ page, backend }, path, phone) {
  if (!(await page.evaluate(() => sessionStorage.phone))) {
    await hookModules(page);
    await page.addInitScript(exchangeModules);
  }
  await page.evaluate((state) => (sessionStorage.phone = JSON.stringify(state)), phone);
  await page.goto(backend.url + path);
}
