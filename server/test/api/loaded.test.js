import { eachDay } from "@allergy-diary/domain";
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { runningServer } from "./running-server";

const server = await runningServer();
afterAll(server.close);

const BERN = { lat: 46.9, lon: 7.4 };
const MUGGY = { humidityPct: 72, tempMaxC: 28, tempMinC: 20 };
const daysAt = ({ lat, lon }, start, days) =>
  server.get(`/conditions?lat=${lat}&lon=${lon}&start=${start}&days=${days}`);

test("loaded pollen is never topped up: 0 is 0, and what the file lacks is null", async () => {
  await server.load(BERN, ["2020-06-01"], { grass: 20, tree: 0 }, { measured: true });
  const [loaded, next] = await daysAt(BERN, "2020-06-01", 2);
  expect(loaded).toMatchObject({
    pollen: { tree: 0, grass: 6, weed: null, mould: null },
    dominant: "grass",
    aqi: null,
  });
  expect(loaded.source).toEqual({ pollen: "measured", weather: "estimate", air: null });
  expect(next.source.pollen).toBe("estimate");
});

test("loaded weather is never topped up either, and air quality stands alone", async () => {
  await server.load(BERN, ["2020-07-01"], { tempMaxC: 31, aqi: 120 });
  const [day] = await daysAt(BERN, "2020-07-01", 1);
  expect(day).toMatchObject({ tempMaxC: 31, tempMinC: null, humidityPct: null, dustMiteRisk: null, aqi: 120 });
  expect(day.source).toEqual({ pollen: "estimate", weather: "forecast", air: "forecast" });
});

test("the dust mite risk is 8 on the first muggy day and 10 on the third, wherever the request starts", async () => {
  await server.load(BERN, eachDay("2020-08-01", "2020-08-03"), MUGGY);
  expect((await daysAt(BERN, "2020-08-01", 3)).map(({ dustMiteRisk }) => dustMiteRisk)).toEqual([8, 8, 10]);
  expect((await daysAt(BERN, "2020-08-03", 1))[0].dustMiteRisk).toBe(10);
  expect((await server.get("/cells?bbox=7.4,46.9,7.4,46.9&date=2020-08-03"))[0].dustMiteRisk).toBe(10);
});

test("a cell agrees with the conditions there, and has counts only where a file gave them", async () => {
  await server.load(BERN, ["2020-05-01"], { tree: 90 });
  const cells = await server.get("/cells?bbox=7.4,46.9,7.5,46.9&date=2020-05-01");
  expect(cells.map(({ counts }) => counts)).toEqual([{ tree: 90, grass: null, weed: null, mould: null }, undefined]);
  for (const cell of cells) {
    const [{ pollen, dominant, aqi, dustMiteRisk, source }] = await daysAt(cell, "2020-05-01", 1);
    expect(cell).toMatchObject({ pollen, dominant, aqi, dustMiteRisk, source });
  }
});

test("the sea has a cell only where a file covers it", async () => {
  await server.load({ lat: 56, lon: 3 }, ["2020-05-01"], { tree: 15 });
  expect(await server.get("/cells?bbox=2.5,55.5,3.5,56.5&date=2020-05-01")).toMatchObject([{ lat: 56, lon: 3 }]);
});

test("a month with ten loaded days replaces the estimate, and a short forecast does not", async () => {
  const [oslo] = await server.get("/places/search?q=oslo");
  await server.load(oslo, eachDay("2020-06-01", "2020-06-10"), { grass: 20 }, { measured: true });
  await server.load(oslo, eachDay("2020-07-01", "2020-07-04"), { grass: 1000 });
  const season = await server.get(`/places/${oslo.providerId}/season`);
  expect(season[5]).toMatchObject({ month: 6, tree: null, grass: 6, weed: null, mould: null, source: "measured" });
  expect(season[5].dustMiteSource).toBe("estimate");
  expect(season[6].source).toBe("estimate");
});

test("a month's dust mite risk follows its loaded weather, and a point stands for a town", async () => {
  await server.load({ lat: 47.6, lon: 7.6 }, eachDay("2020-03-01", "2020-03-10"), MUGGY, { measured: true });
  const season = await server.get("/places/47.6,7.6/season");
  // Two days at 8, then eight at 10.
  expect(season[2]).toMatchObject({ dustMite: 9.6, dustMiteSource: "measured", source: "estimate" });
  const [basel] = await server.get("/places/search?q=basel");
  expect(await server.get(`/places/${basel.providerId}/season`)).toEqual(season);
  for (const id of ["91,0", "0,181", "47.6,", "1,2,3"])
    expect((await server.send(`/places/${id}/season`)).status).toBe(404);
});

test.each([0.5, 3, 7, 20, 35])(
  "a loaded town keeps its readings in a box that reaches %d° around it",
  async (reach) => {
    const berlin = { lat: 52.5, lon: 13.3 };
    await server.load(berlin, ["2020-10-01"], { grass: 63, aqi: 120 });
    const box = [berlin.lon - reach, berlin.lat - reach, berlin.lon + reach, berlin.lat + reach];
    const loaded = (await server.get(`/cells?bbox=${box}&date=2020-10-01`)).filter(({ aqi }) => aqi !== null);
    expect(loaded).toMatchObject([{ aqi: 120, pollen: { grass: 7 }, source: { pollen: "forecast", air: "forecast" } }]);
    const [{ lat, lon, size }] = loaded;
    expect(Math.max(Math.abs(lat - berlin.lat), Math.abs(lon - berlin.lon))).toBeLessThanOrEqual(size / 2 + 1e-9);
  },
);

test("a file dropped into the inbox is served", async () => {
  mkdirSync(server.settings.inboxDir, { recursive: true });
  writeFileSync(join(server.settings.inboxDir, "pollen.csv"), "date,lat,lon,weed\n2020-09-01,46.9,7.4,50\n");
  const weed = async () => (await daysAt(BERN, "2020-09-01", 1))[0].pollen.weed;
  await expect.poll(weed, { timeout: 45_000, interval: 250 }).toBe(6);
});
