import { hookModules } from "./module-hooks.js";

/** Runs in the page before the app, and keeps hold of the two modules that know its language and the phone's locale. */
function watchLanguageModules() {
  const found = {};
  let locale = navigator.language;
  Object.defineProperties(navigator, { language: { get: () => locale }, languages: { get: () => [locale] } });

  (globalThis.moduleHooks ??= []).push((exports) => {
    for (const name of ["i18n", "rereadConventions"]) if (name in exports) found[name] = exports;
    return exports;
  });

  globalThis.switchLanguage = async (language) => {
    if (language === found.i18n.i18n.language) return;
    locale = language === "en" ? "en-GB" : language;
    found.rereadConventions.rereadConventions();
    await found.i18n.i18n.changeLanguage(language);
  };
}

/** Call it before the app opens. It returns what shows the present screen as a phone in another language would. */
export async function allowLanguageSwitch(page) {
  await hookModules(page);
  await page.addInitScript(watchLanguageModules);
  return (language) => page.evaluate((chosen) => globalThis.switchLanguage(chosen), language);
}
