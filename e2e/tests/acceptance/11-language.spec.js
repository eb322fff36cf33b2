import { expect, test } from "../../support/fixtures.js";
import { untranslated } from "../../support/texts.js";

test("check 11: every label changes to German without a restart", async ({ app, page }) => {
  const englishLeft = () => untranslated(page, "de");
  await app.open();
  await app.tap("Settings");
  await page.evaluate(() => (window.notRestarted = true));
  expect(await englishLeft()).toContain("Language");

  await app.tap("Deutsch", "radio");
  await expect(app.control("heading", "Einstellungen")).toBeVisible();
  await expect.poll(englishLeft).toEqual([]);
  await app.tap("Zurück");
  await expect(app.control("heading", "Mittwoch, 1. Juli")).toBeVisible();
  await app.tap("Eintragen");
  await expect(app.control("checkbox", "Haustiere")).toBeVisible();
  expect(await englishLeft()).toEqual([]);
  expect(await page.evaluate(() => [window.notRestarted, document.documentElement.lang])).toEqual([true, "de"]);
});
