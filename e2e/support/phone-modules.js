import { hookModules } from "./module-hooks.js";

/**
 * Runs in the page before the app, and exchanges some of the browser's device modules for ones that answer as a phone
 * can. The screens and the build are the real ones.
 */
function exchangeModules() {
  const phone = () => JSON.parse(sessionStorage.phone ?? "{}");

  function copyStorage() {
    const storeCopyKey = async (key) => sessionStorage.setItem("copyKey", JSON.stringify(key));
    return {
      __esModule: true,
      CAN_KEEP_COPY: true,
      hasCopy: () => "copy" in sessionStorage,
      copySize: () => sessionStorage.copy?.length ?? 0,
      readCopy: async () => new TextEncoder().encode(sessionStorage.copy),
      readCopyKey: async () => JSON.parse(sessionStorage.copyKey ?? "null"),
      storeCopyKey,
      async replaceCopy(text, newKey) {
        if (newKey) await storeCopyKey(newKey);
        sessionStorage.copy = text;
      },
      deleteCopy: async () => ["copy", "copyKey"].forEach((item) => sessionStorage.removeItem(item)),
    };
  }

  function exchanged(exports) {
    if ("CAN_KEEP_COPY" in exports) return copyStorage();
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
 * not open. `copy` is the text of a locked copy that has come from another phone.
 */
export async function openAsPhone({ page, backend }, path, { copy, ...phone } = {}) {
  if (copy) await page.evaluate((text) => (sessionStorage.copy = text), copy);
  if (!(await page.evaluate(() => sessionStorage.phone))) {
    await hookModules(page);
    await page.addInitScript(exchangeModules);
  }
  await page.evaluate((state) => (sessionStorage.phone = JSON.stringify(state)), phone);
  await page.goto(backend.url + path);
}
