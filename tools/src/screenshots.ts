// Writes docs/screens.png: the browser build against the real backend, with a simulated diary and no files loaded.
import { readSettings, startServer } from "@allergy-diary/server";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium } from "playwright-core";
import { PHONE_SCREEN, storeDiary, WEB_ROOT } from "./browser";
import { twoSeasons } from "./two-seasons";

const NOW = new Date("2026-10-12T07:40:00+02:00");
const SHOTS: (string | RegExp)[][] = [
  [],
  ["Log now", /^Severity 3/, /^Sneezing/, /^Sneezing/, /^Itchy eyes/, "Cat"],
  ["History", "All"],
  ["Insights"],
  ["History", "Export for doctor"],
];

const dataDir = mkdtempSync(join(tmpdir(), "screenshots-"));
const server = await startServer(readSettings({ PORT: "0", DATA_DIR: dataDir }), { webRoot: WEB_ROOT, now: () => NOW });
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({
  ...PHONE_SCREEN,
  locale: "en-GB",
  timezoneId: "Europe/Luxembourg",
  deviceScaleFactor: 2,
});
await page.clock.install({ time: NOW });
await storeDiary(page, server.url, twoSeasons());

const pictures: string[] = [];
for (const taps of SHOTS) {
  await page.goto(server.url);
  for (const name of taps) await page.getByLabel(name, { exact: true }).filter({ visible: true }).last().click();
  await page.waitForTimeout(2500);
  const png = (await page.screenshot()).toString("base64");
  pictures.push(
    `<img width="390" style="border-radius: 28px; outline: 1px solid #404040" src="data:image/png;base64,${png}">`,
  );
}

const board = await browser.newPage();
await board.setContent(`<main style="display: inline-flex; gap: 20px; padding: 2px">${pictures.join("")}</main>`);
await board.locator("main").screenshot({ path: "docs/screens.png", omitBackground: true });
await browser.close();
await server.close();
rmSync(dataDir, { recursive: true });
