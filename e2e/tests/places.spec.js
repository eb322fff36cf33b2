import { sampleProfile } from "@allergy-diary/tools/simulation";
import { TOWNS } from "@allergy-diary/tools/stand-in";
import { expect, test } from "../support/fixtures.js";
import { doubleTextSize, expectAccessible } from "../support/look.js";
import { cacheHolds, savedPlaces, searchFor } from "../support/places.js";
import { tapTwice } from "../support/tap-twice.js";

const withPlaces = (...ids) => ({ diary: { places: savedPlaces(...ids) } });

test("a place is found, read and saved once", async ({ app, page, backend }) => {
  await app.open("/places");
  await expect(app.control("heading", "No saved places yet")).toBeVisible();
  await searchFor(page, "atlantis");
  await expect(page.getByText(/No town by that name/)).toBeVisible();
  await searchFor(page, " são ");
  await app.tap("São Paulo, São Paulo, Brazil");
  await expect(app.control("group", /^Your risk today, 5.0 out of 10/)).toBeVisible();
  await expect(page.getByText("Easiest: April–September")).toBeVisible();
  await expect(page.getByText("Typical for the season")).toBeVisible();
  await app.tap("Tree", "radio");
  await expect(app.control("img", /October 7.0, High/)).toBeVisible();
  await expectAccessible(page);

  await app.tap("Save place");
  await app.tap("Back");
  await expect(app.control("button", "São Paulo, São Paulo, Brazil, 5.0 Moderate")).toBeVisible();
  await expectAccessible(page);
  await searchFor(page, "paulo");
  await app.tap("São Paulo, São Paulo, Brazil");
  await expect(app.control("button", "Delete saved place")).toBeVisible();
  expect(backend.requests.filter(({ status }) => status === 400)).toEqual([]);
});

test("Save place tapped twice stays saved", async ({ app, page }) => {
  await app.open("/places");
  await searchFor(page, "lisb");
  await app.tap(/^Lisbon/);
  await tapTwice(page, app.control("button", "Save place"), 400);
  await expect(app.control("button", "Delete saved place")).toBeVisible();
});

test("the eleventh place is refused with the reason", async ({ app, page }) => {
  await app.open("/places", withPlaces(...TOWNS.slice(0, 10).map(({ providerId }) => providerId)));
  await searchFor(page, "angeles");
  await app.tap(/^Los Angeles/);
  await app.tap("Save place");
  await expect(page.getByText("You can save up to 10 places. Delete one to make room.")).toBeVisible();
  await app.tap("Back");
  await expect(page.getByText("10 of 10")).toBeVisible();
});

test("a swipe deletes a place, and Undo brings it back", async ({ app, page }) => {
  await app.open("/places", withPlaces("lisbon", "tokyo"));
  const lisbon = app.control("button", /^Lisbon.*Moderate/);
  const { x, y, width } = await lisbon.boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText("1 of 10")).toBeVisible();
  await app.tap("Undo");
  await expect(lisbon).toBeVisible();
});

test("saved places open and compare offline after a restart, while search says why it cannot", async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.open("/places", withPlaces("lisbon", "tokyo"));
  for (const text of ['"season","lisbon"', '"season","tokyo"', "Europe/Lisbon", "Asia/Tokyo"])
    await cacheHolds(page, text);
  backend.fail("/", { reply: "drop" });
  await app.travelTo("2026-07-03T12:00:00+02:00");
  await page.goto(backend.url);
  await app.tap("Places");
  await context.setOffline(true);

  await app.tap("Lisbon, Lisbon, Portugal, 5.0 Moderate, Stale");
  await expect(app.control("radio", /^Today, 3 Jul, 5.0/)).toBeVisible();
  await expect(app.control("img", /June 7.0, High/)).toBeVisible();
  await app.tap("Back");
  await app.tap("Compare");
  await expect(app.control("img", /: Lisbon .*; Tokyo /)).toHaveCount(12);
  await app.tap("Back");

  await searchFor(page, "paris");
  await expect(page.getByText("Search needs a connection.")).toBeVisible();
  backend.recover();
  await context.setOffline(false);
  await expect(app.control("button", /^Paris/)).toBeVisible();
});

test("Compare takes two or three places, for my allergens or one type", async ({ app, page }) => {
  const profile = sampleProfile({ sensitivities: ["tree", "grass", "dustMite"] });
  await app.open("/compare", { diary: { profile, places: savedPlaces("lisbon", "sydney", "paris", "tokyo") } });
  await app.tap("Paris", "checkbox");
  await expect(app.control("img", "April: Lisbon ≈7.0, High; Sydney ≈5.0, Moderate; Paris ≈7.0, High")).toHaveText(
    "Apr≈7.0≈5.0≈7.0",
  );
  await expect(page.getByText("Easiest: January–February, August")).toHaveCount(2);
  await expect(page.getByText(/dust mite risk comes from outdoor weather/)).toBeVisible();
  await expectAccessible(page);
  await app.tap("Mould", "radio");
  await expect(app.control("img", "April: Lisbon ≈1.0, Low; Sydney ≈2.0, Low; Paris ≈1.0, Low")).toBeVisible();

  await app.tap("Tokyo", "checkbox");
  await expect(page.getByText(/Three places at most/)).toBeVisible();
  for (const name of ["Lisbon", "Paris"]) await app.tap(name, "checkbox");
  await expect(app.control("heading", "Pick at least two places")).toBeVisible();
});

test("Compare offers home beside a single saved place, and with all ten saved", async ({ app }) => {
  await app.open("/places", withPlaces("sydney"));
  await app.tap("Compare");
  await expect(app.control("img", "June: Sydney ≈0.0, Low; Luxembourg (home) ≈7.0, High")).toBeVisible();

  const away = TOWNS.filter(({ providerId }) => providerId !== "luxembourg").slice(0, 10);
  await app.open("/compare", withPlaces(...away.map(({ providerId }) => providerId)));
  await app.tap("Luxembourg (home)", "checkbox");
  await expect(app.control("img", /; Luxembourg \(home\) /)).toHaveCount(12);
});

test("a tap anywhere above a month gives its value beside home's", async ({ app, page }) => {
  await app.open("/places", withPlaces("sydney"));
  await app.tap(/^Sydney/);
  const [bars, reading] = [page.getByTestId("bar"), page.getByRole("status").filter({ hasText: "(home)" })];
  await expect(bars).toHaveCount(12);
  await page.getByText("Tap a month for its value.").scrollIntoViewIfNeeded();
  await page.waitForTimeout(1000);
  const { y } = await page.getByTestId("season-months").boundingBox();
  for (const [at, name] of [
    [0, "January"],
    [11, "December"],
    [5, "June"],
  ]) {
    const { x, width } = await bars.nth(at).boundingBox();
    for (const edge of [x, x + width]) {
      await page.touchscreen.tap(edge, y + 20);
      await expect(reading).toContainText(name);
    }
  }
  await expect(reading).toHaveText("JuneSydney · ≈0.0, LowLuxembourg (home) · ≈7.0, High");
  await app.tap("Dust mite", "radio");
  await expect(reading).toHaveText("JuneSydney · ≈4.0, ModerateLuxembourg (home) · ≈2.0, Low");
  await app.control("button", "Next month’s value").press("Enter");
  await expect(reading).toContainText("July");
});

test("the refresh button renews a place's season too", async ({ app, page }) => {
  await app.open("/places", withPlaces("sydney"));
  await app.tap(/^Sydney/);
  await page.getByText("Easiest: April–September").waitFor();
  const measured = (_, at) => ({
    month: at + 1,
    tree: 0,
    grass: Math.min(at, 10),
    weed: 0,
    mould: 0,
    dustMite: null,
    source: "measured",
  });
  await page.route("**/season", (route) => route.fulfill({ json: Array.from({ length: 12 }, measured) }));
  await app.tap("Update the forecast");
  await expect(page.getByText("Easiest: January", { exact: true })).toBeVisible();
});

test("no place is in an address or a title, so a reload leads to Places", async ({ app, page, backend }) => {
  await app.open("/places", withPlaces("lisbon"));
  await app.tap(/^Lisbon/);
  await expect(app.control("heading", "Lisbon")).toBeVisible();
  await expect(page).toHaveURL(`${backend.url}/place`);
  expect(await page.evaluate(() => document.title + JSON.stringify(history.state))).not.toMatch(/lisbon|38\.7/i);
  await page.reload();
  await expect(app.control("heading", "Places")).toBeVisible();
});

test("nothing runs off a small screen in Russian at double text size", async ({ app, page, backend }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await doubleTextSize(page);
  const places = savedPlaces("luxembourg", "los-angeles", "singapore");
  await app.open("/compare", { diary: { profile: sampleProfile({ language: "ru" }), places } });
  const overflowing = () =>
    page
      .locator("[dir=auto]")
      .evaluateAll((texts) =>
        texts.filter((text) => text.getBoundingClientRect().right > 360).map((text) => text.textContent),
      );
  await app.tap("Singapore", "checkbox");
  await expect(app.control("img", /Singapore/)).toHaveCount(12);
  expect(await overflowing()).toEqual([]);

  await page.goto(`${backend.url}/places`);
  await app.control("button", /^Luxembourg.*Умеренный/).waitFor();
  expect(await overflowing()).toEqual([]);
  await app.tap(/^Luxembourg/);
  await app.control("img", /январь/).waitFor();
  expect(await overflowing()).toEqual([]);
});

test.describe("on a phone in Toronto", () => {
  test.use({ timezoneId: "America/Toronto" });

  test("today in Sydney is Sydney's today", async ({ app, backend }) => {
    backend.setConditions({ pollen: { grass: 9 } }, { date: "2026-07-02" });
    await app.open("/places", { ...withPlaces("sydney"), now: "2026-07-01T18:00:00-04:00" });
    await app.tap(/^Sydney.*9.0 Very high/);
    await expect(app.control("group", /^Your risk today \(Thu,? 2 Jul there\), 9.0/)).toBeVisible();
    await expect(app.control("radio", "Today, 2 Jul, 9.0, Very high")).toBeChecked();
  });
});
