import { WEB_ROOT } from "@allergy-diary/tools/browser";
import { sampleEntry } from "@allergy-diary/tools/simulation";
import { startStandIn } from "@allergy-diary/tools/stand-in";
import { execFileSync } from "node:child_process";
import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test as base, expect } from "../support/fixtures.js";

const test = base.extend({
  serviceWorkers: "allow",
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async backend({}, use, testInfo) {
    const webRoot = testInfo.outputPath("web");
    cpSync(WEB_ROOT, webRoot, { recursive: true });
    const standIn = await startStandIn({ webRoot });
    let closing;
    const close = () => (closing ??= standIn.close());
    await use({ ...standIn, webRoot, close });
    await close();
  },
});

const storedPaths = (page) =>
  page.evaluate(async () => {
    const lists = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return lists.flat().map(({ url }) => new URL(url).pathname);
  });
const storedPage = (page) =>
  page.evaluate(async () => (await caches.match("/index.html", { ignoreSearch: true }))?.text());

test("the app takes up a new release, keeps no answer of the API, and opens and exports without the backend", async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.open("/", { diary: { entries: [sampleEntry("2026-06-30T09:00:00+02:00", 4)] } });
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe("activated");
  const answer = await page.goto(`${backend.url}/places/search?q=Lisbon`);
  expect(answer.fromServiceWorker()).toBe(false);

  const index = join(backend.webRoot, "index.html");
  writeFileSync(index, readFileSync(index, "utf8").replace("<body>", '<body data-release="next">'));
  execFileSync(process.execPath, [join(import.meta.dirname, "../../scripts/service-worker.mjs"), backend.webRoot]);
  await page.goto(backend.url);
  await expect(page.locator("body")).toHaveAttribute("data-release", "next");
  await app.control("group", /^Your risk/).waitFor();
  await expect.poll(() => storedPage(page)).toContain("data-release");
  const others = (await storedPaths(page)).filter((path) => !/^\/(_expo|assets)\//.test(path));
  expect(others.sort()).toEqual(["/favicon.ico", "/index.html"]);

  await backend.close();
  await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
  await context.setOffline(true);
  await page.goto(`${backend.url}/history`);
  await expect(page.locator("body")).toHaveAttribute("data-release", "next");
  await app.tap("Export for doctor");
  await app.tap(/^CSV/, "radio");
  const download = page.waitForEvent("download");
  await app.tap(/^(Share|Download|Save) CSV/);
  expect(readFileSync(await (await download).path(), "utf8")).toContain("2026-06-30");
});
