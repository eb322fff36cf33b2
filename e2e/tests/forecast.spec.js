import { sampleProfile } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { expectAccessible } from "../support/look.js";
import { cacheHolds, searchFor } from "../support/places.js";

const risk = (app) => app.control("group", /^Your risk/);
const strip = (app) => app.control("radiogroup", "Five days").getByRole("radio");
const stripDates = (app) => strip(app).evaluateAll((days) => days.map((day) => day.ariaLabel.split(", ")[1]));
const withProfile = (changes) => ({ diary: { profile: sampleProfile(changes) } });

test("the score and five days are in view above the footer, and a tap shows another day", async ({
  app,
  page,
  backend,
}) => {
  backend.setConditions({ pollen: { grass: 8.6 }, source: { pollen: "estimate" } }, { date: "2026-07-02" });
  await app.open();
  await expect(strip(app)).toHaveCount(5);
  const [lastDay, footer] = [
    await strip(app).last().boundingBox(),
    await app.control("button", "Log now").boundingBox(),
  ];
  expect(lastDay.y + lastDay.height).toBeLessThan(footer.y);
  await expectAccessible(page);

  await app.tap("Thu, 2 Jul, 8.6, Very high, Estimated", "radio");
  await expect(risk(app)).toHaveAccessibleName(
    /on Thu,? 2 Jul, 8.6 out of 10, Very high, From grass pollen, Estimated/,
  );
});

test("missing pollen is no data and never low, and a real 0 is 0", async ({ app, backend }) => {
  backend.setConditions({ pollen: { grass: null, tree: null }, aqi: null }, { date: "2026-07-01" });
  backend.setConditions({ pollen: { grass: 0, tree: 0 } }, { date: "2026-07-02" });
  backend.setConditions({ pollen: { grass: null } }, { date: "2026-07-03" });
  await app.open("/", withProfile({ sensitivities: ["tree", "grass"] }));
  await expect(risk(app)).toHaveAccessibleName("Your risk today, No data, No reading for: Tree, Grass");
  await expect(app.control("group", /^Air \(US AQI\), No data/)).toBeVisible();
  await expect(strip(app).first()).toHaveAccessibleName("Today, 1 Jul, No data");

  await app.tap("Thu, 2 Jul, 0.0, Low", "radio");
  await expect(risk(app)).toHaveAccessibleName(/0.0 out of 10, Low, Your allergens are at 0/);
  await app.tap(/^Fri/, "radio");
  await expect(risk(app)).toHaveAccessibleName(/2.0 out of 10, Low, From tree pollen, No reading for: Grass/);
});

test("the cache outlives a restart, goes stale after six hours and moves on with the days", async ({
  app,
  page,
  backend,
}) => {
  backend.setConditions({ pollen: { grass: 9 } }, { date: "2026-07-01" });
  await app.open();
  await cacheHolds(page, "2026-07-05");
  backend.fail("/conditions");
  await page.reload();
  await expect(risk(app)).toHaveAccessibleName(/today, 9.0/);

  await app.travelTo("2026-07-01T17:55:00+02:00");
  await expect(page.getByText("Could not update")).toBeVisible();
  await expect(page.getByText("Stale")).toHaveCount(0);
  await app.travelTo("2026-07-01T18:10:00+02:00");
  await expect(page.getByText("Stale")).toBeVisible();

  await app.travelTo("2026-07-02T00:01:00+02:00");
  await expect(risk(app)).toHaveAccessibleName(/today, 5.0/);
  await expect(page.getByText(/Last updated 1 Jul, 12:0/)).toBeVisible();
  await expect(strip(app).last()).toHaveAccessibleName("Mon, 6 Jul, No data");

  await app.travelTo("2026-07-08T09:00:00+02:00");
  await expect(risk(app)).toHaveAccessibleName(/today, No data/);
  await app.control("button", "Update the forecast").waitFor();
  backend.recover();
  await app.tap("Update the forecast");
  await expect(risk(app)).toHaveAccessibleName(/today, 5.0/);
  await expect(page.getByText("Stale")).toHaveCount(0);
});

test("a withdrawn reading leaves the card, and weather without humidity says why dust mite has no data", async ({
  app,
  page,
  backend,
}) => {
  await app.open("/", withProfile({ sensitivities: ["grass", "dustMite"] }));
  await expect(risk(app)).toHaveAccessibleName(/5.0 out of 10, Moderate, From grass pollen$/);
  backend.setConditions({ pollen: { grass: 2 }, humidityPct: null, source: { pollen: "estimate" } });
  await app.tap("Update the forecast");
  await expect(risk(app)).toHaveAccessibleName(/2.0 out of 10, .*No reading for: Dust mite, Estimated$/);
  await expect(page.getByText(/Dust mite risk needs humidity/)).toBeVisible();
});

test("midnight brings a new fifth day by itself", async ({ app }) => {
  await app.open("/", { now: "2026-07-01T23:50:00+02:00" });
  await expect(strip(app).last()).toHaveAccessibleName(/5 Jul, 5.0/);
  await app.travelTo("2026-07-02T00:01:00+02:00");
  await expect(strip(app).last()).toHaveAccessibleName(/6 Jul, 5.0/);
});

for (const [now, dates] of [
  ["2026-03-27T23:30:00+01:00", ["27 Mar", "28 Mar", "29 Mar", "30 Mar", "31 Mar"]],
  ["2026-10-23T00:30:00+02:00", ["23 Oct", "24 Oct", "25 Oct", "26 Oct", "27 Oct"]],
]) {
  test(`the strip has five consecutive dates over the clock change after ${dates[0]}`, async ({ app }) => {
    await app.open("/", { now });
    await expect.poll(() => stripDates(app)).toEqual(dates);
  });
}

test("a first load that fails can be tried again", async ({ app, page }) => {
  // Until the tap, so that the app's own retries cannot be what loads it.
  // One of those can take the button from under a click, which Playwright then holds back and makes again.
  await page.addInitScript(() => {
    const note = ({ target }) => (window.wasTapped ||= target.closest('[aria-label="Try again"]') !== null);
    document.addEventListener("click", note, true);
  });
  await page.route("**/conditions?*", async (route) =>
    (await page.evaluate(() => window.wasTapped).catch(() => false))
      ? route.continue()
      : route.fulfill({ body: "garbage" }),
  );
  await app.open();
  const failure = page.getByText("The forecast could not be loaded.");
  await failure.locator("..").getByRole("button", { name: "Try again" }).click();
  await expect(risk(app)).toHaveAccessibleName(/5.0 out of 10/);
});

test("without sensitivities Home asks for them in place of a score", async ({ app }) => {
  await app.open("/", withProfile({ sensitivities: [] }));
  await expect(app.control("group", "Grass, 5.0, Moderate")).toBeVisible();
  await expect(risk(app)).toHaveCount(0);
  await app.tap("Choose sensitivities");
  await app.tap("Tree", "checkbox");
  await app.tap("Back");
  await expect(risk(app)).toHaveAccessibleName(/2.0 out of 10/);
});

test("Settings changes the home place, after a search that failed once", async ({ app, page, backend }) => {
  await app.open("/settings");
  await app.tap("Home place, Luxembourg");
  backend.fail("/places/search", { status: 500, times: 1 });
  await searchFor(page, "berl");
  await expect(page.getByText("The search did not work.")).toBeVisible();
  await app.tap("Try again");
  await app.control("button", /^Berlin/).waitFor();
  await expectAccessible(page);
  await app.tap(/^Berlin/);
  await app.tap(/^I have moved/);
  await expect(app.control("button", "Home place, Berlin")).toBeVisible();
});

test.describe("with location allowed, in Madrid", () => {
  test.use({ permissions: ["geolocation"], geolocation: { latitude: 40.41678, longitude: -3.70379 } });

  test("Home shows where the phone is, and sends only a rounded point", async ({ app, page, backend }) => {
    backend.setConditions({ pollen: { grass: 1.5 } }, { lat: 40.4, lon: -3.7 });
    await app.open();
    await expect(risk(app)).toHaveAccessibleName(/1.5 out of 10/);
    await expect(page.getByText("MadridWhere you are")).toBeVisible();
    expect(backend.requests.map(({ url }) => url).join()).not.toMatch(/40\.41|3\.70/);
  });

  test("Settings offers to follow the phone, and the brief names its place", async ({ app, page }) => {
    const brief = app.control("heading", "Morning brief").locator("..");
    // Location is refused until the test allows it.
    await page.addInitScript(() => {
      const query = navigator.permissions.query.bind(navigator.permissions);
      navigator.permissions.query = async (asked) => (window.mayAsk ? query(asked) : { state: "denied" });
    });
    await app.open();
    await expect(brief).toContainText("Luxembourg");
    await app.tap("Settings");
    await app.tap(/^Follow me/, "switch");
    await expect(page.getByText(/browser’s site settings/)).toBeVisible();
    await page.evaluate(() => (window.mayAsk = true));
    await app.tap(/^Follow me/, "switch");
    await expect(app.control("switch", /^Follow me/)).toBeChecked();
    await app.tap("Back");
    await expect(brief).toContainText("Madrid");
  });

  test("Home keeps to home while the conditions there have not come", async ({ app, page }) => {
    await page.route(/conditions\?.*lat=40\.4/, (route) => route.abort());
    const refused = page.waitForEvent("requestfailed", (request) => request.url().includes("lat=40.4"));
    await app.open();
    await refused;
    await expect(app.control("button", "Luxembourg, change home place")).toBeVisible();
    await expect(risk(app)).toHaveAccessibleName(/5.0 out of 10/);
  });

  test("the location becomes home, named after the nearest town", async ({ app }) => {
    await app.open("/home-place");
    await app.tap("Use my location");
    await app.tap(/^I have moved/);
    await expect(app.control("button", "Madrid, change home place")).toBeVisible();
  });
});
