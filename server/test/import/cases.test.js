import { join } from "node:path";
import { expect, test } from "vitest";
import { useScratch } from "./scratch";

// Made-up rows with the quirks of published files.
const { load, day } = useScratch();
const loadCase = (name, ...args) => load(join(import.meta.dirname, "fixtures/cases", name), ...args);
const AT = ["--lat", "48.2", "--lon", "16.4"];
const [VIENNA, LUXEMBOURG, HOUSTON, TOKYO] = [
  [48.2, 16.4],
  [49.6, 6.1],
  [29.7, -95.4],
  [35.7, 139.7],
];
const MAPPED = ["Temp. (°F) HIGH=tempMaxC", "Temp. (°F) LOW=tempMinC", "Wind (mph) AVG=windKph"];
const IMPERIAL = { tempMaxC: 10, tempMinC: 0, windKph: 16.1 };

test.each([
  [["birch.csv", "olive.csv"], [], LUXEMBOURG, "04-13", { pollen: { tree: 8 } }],
  [["four-letter-taxa.csv"], AT, VIENNA, "04-13", { pollen: { tree: 8, grass: 6, weed: 0 } }],
  [["unit-mid-header.csv"], [...AT, ...MAPPED.flatMap((pair) => ["--column", pair])], VIENNA, "01-13", IMPERIAL],
  [["unit-mid-header.csv"], AT, VIENNA, "01-13", IMPERIAL],
  [["long-unit-column.csv"], [], HOUSTON, "07-01", { aqi: 174 }],
  [["long-unit-column.csv"], [], HOUSTON, "07-02", { aqi: 174 }],
  [["long-unit-header.csv"], [], HOUSTON, "07-01", { aqi: 174 }],
  [["preamble-gmt.csv"], [], TOKYO, "05-14", { precipMm: 12 }],
  [["preamble-gmt.csv"], ["--lat=35.7", "--lon=139.7"], TOKYO, "05-14", { precipMm: 12 }],
  [["daily-utc-midnight.csv"], [], LUXEMBOURG, "05-13", { pollen: { grass: 8 } }],
  [
    ["corrected-1.csv", "corrected-2.csv"],
    ["--source=measured"],
    LUXEMBOURG,
    "05-13",
    { counts: { grass: null, tree: 10 } },
  ],
  [["corrected-1.csv", "corrected-2.csv"], ["--source=measured"], LUXEMBOURG, "05-31", { counts: { grass: 40 } }],
  [["run-0503.nc", "run-0501.nc"], [], LUXEMBOURG, "05-04", { counts: { grass: 5 } }],
  [["run-0501.nc", "run-0503.nc"], [], LUXEMBOURG, "05-04", { counts: { grass: 5 } }],
  [["run-0503.nc", "run-0501.nc"], [], LUXEMBOURG, "05-02", { counts: { grass: 200 } }],
  [["preamble-two-tables.csv"], [], VIENNA, "05-13", { tempMaxC: 20, tempMinC: 10, humidityPct: 60, precipMm: 4 }],
  [["preamble-rain.csv"], [], VIENNA, "05-13", { precipMm: 4 }],
  [["brackets-not-unit.csv"], AT, VIENNA, "07-13", { pollen: { grass: 6, weed: 3 } }],
  [["year-month-day.csv"], AT, VIENNA, "03-13", { pollen: { tree: 6 } }],
  [["two-digit-year.csv"], AT, VIENNA, "03-13", { pollen: { tree: 6 } }],
  [["timestamp-and-hour.csv"], AT, VIENNA, "03-13", { pollen: { tree: 6 } }],
  [["excel-1252.csv"], [], LUXEMBOURG, "05-13", { pollen: { grass: 6 }, tempMaxC: 21 }],
  [["utf16.csv"], [], LUXEMBOURG, "05-13", { pollen: { grass: 6 }, tempMaxC: 21 }],
  [
    ["whole-day.csv", "latest-hour.csv"],
    [...AT, "--source=measured"],
    VIENNA,
    "05-13",
    { precipMm: 11, pollen: { grass: 7.7 } },
  ],
  [["west-in-header.csv"], [], [42.4, -71.1], "05-13", { counts: { tree: 900 } }],
  [["type-and-species.csv"], [...AT, "--column=type=ignore"], VIENNA, "05-13", { counts: { tree: 100 } }],
  [["count-and-concentration.csv"], [...AT, "--column=count=ignore"], VIENNA, "05-13", { counts: { grass: 240 } }],
  [["unit-in-title.csv"], AT, VIENNA, "05-13", { precipMm: 12 }],
  [["wind-unstated.csv"], [...AT, "--unit=wind_speed=m/s"], VIENNA, "05-13", { windKph: 28.8 }],
])("%j with %j", async (names, args, place, date, expected) => {
  for (const name of names) await loadCase(name, ...args);
  expect(await day(...place, `2026-${date}`)).toMatchObject(expected);
});

test("unstated °F and a fraction are refused by name, and load once the units are given", async () => {
  await expect(loadCase("fahrenheit-unstated.csv")).rejects.toThrow(
    /"tmax" .* F; "tmin" .* F; "rh" .* fraction.*--unit/,
  );
  await loadCase("fahrenheit-unstated.csv", "--unit=tmax=F", "--unit=tmin=°F", "--unit=rh=fraction");
  expect(await day(42.4, -71.1, "2026-01-13")).toMatchObject({ tempMaxC: 14.4, tempMinC: 5, humidityPct: 65 });
});

test.each([
  ["west-in-words.csv", [], /--lat and --lon/],
  ["count-and-concentration.csv", AT, /"count", "concentration \(grains\/m3\)" could each be the value/],
  ["type-and-species.csv", AT, /"type", "species" could each be the taxon/],
  ["wind-unstated.csv", AT, /--unit "wind_speed=UNIT"/],
  ["no-year.csv", AT, /--year/],
])("%s is refused, naming what it lacks", async (name, args, cause) => {
  await expect(loadCase(name, ...args)).rejects.toThrow(cause);
});

test.each([
  ["missing-codes.csv", [], "03-01", { counts: { tree: 12 } }, 1],
  ["one-impossible-day.csv", [], "01-14", { tempMaxC: 8 }, 2],
  ["pecan-and-hickory.csv", [], "04-27", { counts: { tree: 85 } }, 1],
  ["no-year.csv", ["--year", "2025"], "04-14", { counts: { tree: 300 } }, 2],
])("%s with %j", async (name, args, date, expected, days) => {
  expect((await loadCase(name, ...AT, ...args)).days).toBe(days);
  expect(await day(...VIENNA, `2025-${date}`)).toMatchObject(expected);
});

test("a daily series with one day read twice keeps its four days", async () => {
  expect((await loadCase("daily-one-day-twice.csv", ...AT)).days).toBe(4);
  expect((await day(...VIENNA, "2026-05-13")).counts.grass).toBe(45);
});

test("32-bit grid points fill a cell each", async () => {
  expect((await loadCase("grid-x05-float32.csv")).cells).toBe(400);
});
