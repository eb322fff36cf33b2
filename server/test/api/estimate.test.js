import { POLLEN_TYPES } from "@allergy-diary/domain";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { climateAt, climateWithoutOwnRegion, typicalPollen, typicalWeather } from "../../src/estimate";
import { gridOver } from "../../src/services/cell-grid";
import { runningServer } from "./running-server";

const server = await runningServer();
afterAll(server.close);

const yearAt = (lat, lon) => server.get(`/conditions?lat=${lat}&lon=${lon}&start=2026-01-01&days=365`);
const mean = (days, field) => days.reduce((sum, day) => sum + day[field], 0) / days.length;
const tenths = (least, most) => fc.integer({ min: least * 10, max: most * 10 }).map((value) => value / 10);

async function peakMonth(town, type) {
  const [{ providerId }] = await server.get(`/places/search?q=${town}`);
  const season = await server.get(`/places/${providerId}/season`);
  return season.reduce((peak, month) => (month[type] > peak[type] ? month : peak)).month;
}

test("is marked as an estimate, and has no air quality", async () => {
  for (const day of await yearAt(49.6, 6.1)) {
    expect(day).toMatchObject({ aqi: null, source: { pollen: "estimate", weather: "estimate", air: null } });
  }
});

test("Phoenix is dry and Singapore humid", async () => {
  const [phoenix, singapore] = [await yearAt(33.4, -112.1), await yearAt(1.3, 103.9)];
  expect(mean(phoenix, "humidityPct")).toBeLessThan(40);
  expect(mean(phoenix, "dustMiteRisk")).toBeLessThan(3);
  expect(mean(singapore, "humidityPct")).toBeGreaterThan(78);
  expect(mean(singapore, "dustMiteRisk")).toBe(10);
});

test.each([
  ["Sydney", "grass", [10, 11]],
  ["Johannesburg", "grass", [1, 2]],
  ["Nagoya", "tree", [3]],
  ["Helsinki", "tree", [5]],
  ["Cordoba Spain", "grass", [5]],
  ["Budapest", "weed", [8, 9]],
  ["Kansas City", "weed", [9]],
])("%s's %s peaks in its own season", async (town, type, months) => {
  expect(months).toContain(await peakMonth(town, type));
});

test("Madrid's dust mite season is the mean of its days: high in November, and low in summer", async () => {
  const [season, year] = [await server.get("/places/40.4,-3.7/season"), await yearAt(40.4, -3.7)];
  expect(season[10].dustMite).toBeGreaterThan(6);
  expect(season[6].dustMite).toBeLessThanOrEqual(3);
  for (const { month, dustMite } of season) {
    const days = year.filter(({ date }) => Number(date.slice(5, 7)) === month);
    expect(Math.abs(dustMite - mean(days, "dustMiteRisk"))).toBeLessThan(0.35);
  }
});

test("leaving out a place's own region takes its calendar out of the blend", () => {
  const madrid = { lat: 40.4, lon: -3.7 };
  const [own] = climateAt(madrid, 660).floras;
  expect(own.weight).toBeGreaterThan(0.99);
  expect(climateWithoutOwnRegion(madrid, 660).floras.map(({ calendar }) => calendar)).not.toContain(own.calendar);
});

test("the open sea has no pollen and no weather, and Antarctica no pollen", async () => {
  const none = { tree: 0, grass: 0, weed: 0, mould: 0 };
  for (const day of await yearAt(30, -40))
    expect(day).toMatchObject({ pollen: none, dominant: null, dustMiteRisk: null });
  for (const day of await yearAt(-80, 30)) expect(day.pollen).toEqual(none);
});

test.each([
  ["Malé", 4.2, 73.5],
  ["Key West", 24.6, -81.8],
  ["Venice", 45.4, 12.3],
  ["Chukotka, past the date line", 66.5, -175],
])("%s is land", async (_name, lat, lon) => expect((await yearAt(lat, lon))[0].source.weather).toBe("estimate"));

test.each([
  ["Bermuda", 32.3, -64.8, 18, 27],
  ["Lerwick", 60.2, -1.1, 4, 12],
  ["the Falklands", -51.7, -57.9, 10, 2],
  ["Unalaska", 53.9, -166.5, 0, 11],
  ["Ogasawara", 27.1, 142.2, 18, 28],
])("%s has an island's mild year, not the nearest mainland's", (_name, lat, lon, january, july) => {
  const { meanTempC } = climateAt({ lat, lon }, 20);
  expect(Math.max(Math.abs(meanTempC[0] - january), Math.abs(meanTempC[2] - july))).toBeLessThan(2.5);
});

test("a mountain town is cooler, and its grass later, than the plain nearby", async () => {
  const [davos, zurich] = [await yearAt(46.8, 9.8), await yearAt(47.4, 8.5)];
  const peakDay = (year) => year.findIndex(({ pollen }) => pollen.grass >= 4);
  expect(mean(zurich, "tempMaxC") - mean(davos, "tempMaxC")).toBeGreaterThan(4);
  expect(peakDay(davos) - peakDay(zurich)).toBeGreaterThan(14);
});

test("anywhere, values are in range and change little from one day or cell to the next", () => {
  const anywhere = [
    tenths(-89, 89),
    tenths(-180, 180),
    fc.integer({ min: 0, max: 5000 }),
    fc.integer({ min: -25_000, max: 80_000 }),
  ];
  const property = fc.property(...anywhere, (lat, lon, elevation, day) => {
    const climate = climateAt({ lat, lon }, elevation);
    const beside = climateAt({ lat: lat + 0.1, lon }, elevation);
    for (const type of POLLEN_TYPES) {
      const index = typicalPollen(climate, day)[type];
      expect(index >= 0 && index <= 10).toBe(true);
      expect(Math.abs(typicalPollen(climate, day + 1)[type] - index)).toBeLessThan(0.35);
      expect(Math.abs(typicalPollen(beside, day)[type] - index)).toBeLessThan(1);
    }
    const { tempMaxC, tempMinC, humidityPct, precipMm } = typicalWeather(climate, day);
    expect(tempMaxC > tempMinC && tempMaxC < 50 && humidityPct > 0 && humidityPct < 100 && precipMm >= 0).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("any box gets at most 2,500 distinct cells, in range", () => {
  const property = fc.property(
    tenths(-180, 180),
    tenths(0, 360),
    tenths(-90, 90),
    tenths(-90, 90),
    (west, width, a, b) => {
      const { centres } = gridOver({ west, east: west + width, south: Math.min(a, b), north: Math.max(a, b) });
      expect(centres.length).toBeLessThanOrEqual(2500);
      expect(new Set(centres.map(({ lat, lon }) => `${lat} ${lon}`)).size).toBe(centres.length);
      expect(centres.every(({ lat, lon }) => Math.abs(lat) <= 90 && lon >= -180 && lon < 180)).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("a box across the date line has cells on both sides", async () => {
  const longitudes = (await server.get("/cells?bbox=179.5,66.5,-179.5,67")).map(({ lon }) => lon);
  expect(longitudes).toEqual(expect.arrayContaining([179.5, -180, -179.5]));
  expect(longitudes.every((lon) => Math.abs(lon) >= 179.5)).toBe(true);
});
