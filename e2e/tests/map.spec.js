import { sampleProfile } from "@allergy-diary/tools/simulation";
import { expect, test } from "../support/fixtures.js";
import { expectAccessible } from "../support/look.js";

const boxes = (backend) =>
  backend.requests.filter(({ path }) => path === "/cells").map(({ query }) => query.bbox.split(",").map(Number));
const widthOf = ([west, , east]) => (east - west + 360) % 360;
const middleOf = ([west, south, east, north]) => ({ lon: (west + east) / 2, lat: (south + north) / 2 });

/** Opens the map, and resolves with its centre on the page once the cells are drawn. */
async function openMap({ app, page }, diary) {
  await app.open("/map", { diary });
  await page.getByTestId("cells-moderate").waitFor({ state: "attached" });
  const { x, y, width, height } = await app.control("img", "Map: Pollen").boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectOneMoreRequest({ page, backend }, action) {
  const before = boxes(backend).length;
  await Promise.all([page.waitForResponse(/\/cells/), action()]);
  await expect(page.getByRole("progressbar")).toBeHidden();
  await page.waitForTimeout(400);
  expect(boxes(backend)).toHaveLength(before + 1);
  return boxes(backend).at(-1);
}

test("opens on home, marks it and the saved places, and names towns", async ({ app, page, backend }) => {
  const trier = { id: "p", providerId: "trier", name: "Trier", lat: 49.8, lon: 6.6, createdAt: "2026-06-01T08:00:00Z" };
  const centre = await openMap({ app, page }, { places: [trier] });
  const home = await page.getByTestId("mark-home").boundingBox();
  expect(home.x + home.width / 2).toBeCloseTo(centre.x, -0.5);
  expect(home.y + home.height / 2).toBeCloseTo(centre.y, -0.5);
  expect((await page.getByTestId("mark-saved").boundingBox()).x - home.x).toBeCloseTo(80, 0);
  await expect(page.getByText("Metz")).toBeInViewport();
  expect(boxes(backend)).toHaveLength(1);
  await expectAccessible(page);
});

test("goes to the person's location, and sends only a box on the 0.1° grid", async ({
  app,
  page,
  context,
  backend,
}) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 52.51637, longitude: 13.37771 });
  await openMap({ app, page });
  await expect(app.control("button", /^Centre: .*Near Berlin/)).toBeVisible();
  for (const { query } of backend.requests.filter(({ path }) => path === "/cells")) {
    expect(query).toEqual({ bbox: expect.stringMatching(/^(-?\d+(\.\d)?(,|$)){4}$/) });
  }
});

test("a drag moves the drawing unchanged, and asks once when it ends", async ({ app, page, backend }) => {
  const { x, y } = await openMap({ app, page });
  const [cells, home] = [page.getByTestId("cells-moderate"), page.getByTestId("mark-home")];
  const [drawn, before] = [await cells.getAttribute("d"), await home.boundingBox()];
  await page.mouse.move(x + 80, y);
  await page.mouse.down();
  await page.mouse.move(x - 80, y + 100, { steps: 40 });
  await expect.poll(async () => (await home.boundingBox()).x).toBeLessThan(before.x - 140);
  const during = await home.boundingBox();
  expect(await cells.getAttribute("d")).toBe(drawn);
  expect(boxes(backend)).toHaveLength(1);

  const { lat, lon } = middleOf(await expectOneMoreRequest({ page, backend }, () => page.mouse.up()));
  expect(lon).toBeCloseTo(7.1, 0.6);
  expect(lat).toBeGreaterThan(49.8);
  expect((await home.boundingBox()).x).toBeCloseTo(during.x, -0.7);
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("buttons, the wheel and a pinch zoom, each with one request", async ({ app, page, context, backend }) => {
  const { x, y } = await openMap({ app, page });
  const widthAfter = async (action) => widthOf(await expectOneMoreRequest({ page, backend }, action));
  const first = widthOf(boxes(backend)[0]);
  expect(await widthAfter(() => app.tap("Zoom out"))).toBeCloseTo(2 * first, 0);

  await page.mouse.move(x, y);
  const turns = () =>
    app
      .control("img", "Map: Pollen")
      .evaluate((map, at) => [1, 2].forEach(() => map.dispatchEvent(new WheelEvent("wheel", { deltaY: 125, ...at }))), {
        clientX: x,
        clientY: y,
      });
  expect(await widthAfter(turns)).toBeCloseTo(4 * first, -0.3);

  const session = await context.newCDPSession(page);
  const touch = (type, ...offsets) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: offsets.map((dx, id) => ({ id, x: x + dx, y })) });
  async function pinch() {
    await touch("touchStart", -30, 30);
    for (let spread = 35; spread <= 150; spread += 5) await touch("touchMove", -spread, spread);
    await touch("touchEnd");
  }
  const pinched = await widthAfter(pinch);
  expect(pinched).toBeLessThan(2 * first);
  expect(await widthAfter(() => app.tap("Zoom in"))).toBeCloseTo(pinched / 2, 0);
});

test("each layer has its own colours, scale and source; a cell without data is blank", async ({
  app,
  page,
  backend,
}) => {
  backend.setConditions({ aqi: null, dustMiteRisk: 9, source: { weather: "estimate", air: null } });
  await openMap({ app, page });
  await expect(page.getByText(/1 Jul · Forecast/)).toBeVisible();

  await app.tap("Dust mite", "radio");
  await expect(page.getByTestId(/^cells-/)).toHaveAttribute("data-testid", "cells-veryHigh");
  await expect(page.getByText(/1 Jul · Typical for the season/)).toBeVisible();
  await expect(app.control("button", /^Centre: ≈9.0 Very high/)).toBeVisible();

  await app.tap("AQI", "radio");
  await expect(page.getByText("No air quality data for this area")).toBeVisible();
  await expect(page.getByTestId(/^cells-/)).toHaveCount(0);
  await expect(app.control("list", "Legend")).toContainText(/Good\s0–50[^]*Poor\s101–150/);
  expect(boxes(backend)).toHaveLength(1);
});

test("a tap opens the cell under it, across the date line too", async ({ app, page, backend }) => {
  backend.setConditions({ pollen: { tree: 8.5, mould: null }, aqi: 120 }, { lat: -16.8, lon: -179.8 });
  const profile = sampleProfile({ homeLat: -16.8, homeLon: 179.9, homeName: "Taveuni" });
  const { x, y } = await openMap({ app, page }, { profile });
  expect(boxes(backend)[0][0]).toBeGreaterThan(boxes(backend)[0][2]);

  await page.touchscreen.tap(x + 48, y);
  const sheet = page.getByRole("dialog");
  for (const text of ["Dominant allergen: Tree", "10 per m³", "8.5 Very high", /Mould.*No data/, "120 Poor"]) {
    await expect(sheet).toContainText(text);
  }
  await expectAccessible(page);
  await app.tap("Close");
  await app.tap(/^Centre: 5.0 Moderate/);
  await expect(sheet).toContainText("Dominant allergen: Grass");
});

test("tells being offline from a backend that fails, and comes back", async ({ app, page, context, backend }) => {
  await openMap({ app, page });
  const notice = app.control("heading", "Offline — map unavailable");
  await context.setOffline(true);
  await expect(notice).toBeVisible();
  await context.setOffline(false);

  backend.fail("/cells");
  await app.tap("Zoom in");
  await expect(app.control("heading", "The map could not be loaded")).toBeVisible();
  backend.recover();
  backend.fail("/cells", { reply: "drop" });
  await app.tap("Try again");
  await expect(notice).toBeVisible();
  backend.recover();
  await app.tap("Try again");
  await expect(app.control("button", /^Centre: 5.0 Moderate/)).toBeVisible();
});

test("moves to the new day at midnight, also when the backend's clock is behind", async ({ app, page, backend }) => {
  await app.open("/map", { now: "2026-07-01T23:58:00+02:00" });
  await expect(page.getByText(/1 Jul · Forecast/)).toBeVisible();
  backend.setNow("2026-07-01T23:59:50+02:00");
  await expectOneMoreRequest({ page, backend }, () => page.clock.fastForward("02:05"));
  await app.travelTo("2026-07-02T00:01:30+02:00");
  await expect(page.getByText(/2 Jul · Forecast/)).toBeVisible();
  await app.travelTo("2026-07-02T23:59:00+02:00");
  await app.travelTo("2026-07-03T00:00:05+02:00");
  await expect(page.getByText(/3 Jul · Forecast/)).toBeVisible();
});

test("without a home or a location it asks for one, and requests nothing", async ({ app, backend }) => {
  await app.open("/map", { diary: { profile: sampleProfile({ homeLat: null, homeLon: null, homeName: null }) } });
  await app.tap("Set home place");
  await expect(app.control("dialog", "Home place")).toBeVisible();
  expect(boxes(backend)).toEqual([]);
});
