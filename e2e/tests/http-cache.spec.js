import { test as base, expect } from "../support/fixtures.js";
import { startRealBackend } from "../support/real-backend.js";

// The stand-in forbids all caching, so only the real backend can show this.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async backend({}, use) {
    const backend = await startRealBackend("date,lat,lon,grass\n2026-07-01,49.6,6.1,20\n");
    await use(backend);
    await backend.close();
  },
});

test("no search, position or place is left in the browser's HTTP cache", async ({ app, page, backend }) => {
  test.slow();
  const asked = new Set();
  page.on(
    "requestfinished",
    (request) => /\/(conditions|cells|places\/)/.test(request.url()) && asked.add(request.url()),
  );
  const calls = () => [...new Set([...asked].map((url) => new URL(url).pathname.split("/").at(-1)))].sort();

  await app.open("/map");
  await expect.poll(calls).toContain("cells");
  await page.goto(`${backend.url}/places`);
  await app.control("textbox", "Search for a town").fill("Lisbon");
  await app
    .control("button", /^Lisbon/)
    .first()
    .click();
  await expect.poll(calls).toEqual(["cells", "conditions", "search", "season"]);

  const isCached = (url) =>
    page.evaluate(
      (address) =>
        fetch(address, { cache: "only-if-cached", mode: "same-origin" }).then(
          ({ ok }) => ok,
          () => false,
        ),
      url,
    );
  for (const url of [...asked]) expect(await isCached(url), url).toBe(false);

  // The probe does find what a caller that has not opted out leaves behind.
  const control = `${backend.url}/places/search?q=Oslo`;
  await page.evaluate((address) => fetch(address).then((answer) => answer.text()), control);
  expect(await isCached(control)).toBe(true);
});
