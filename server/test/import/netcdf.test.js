import { copyFileSync, statSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { steps, writeGrid } from "../../../tools/src/netcdf-samples";
import { useScratch } from "./scratch";

const { path, load, day } = useScratch();
const fixture = (name) => join(import.meta.dirname, "fixtures", name);
const variable = (units, value, more) => ({ attributes: { units, _FillValue: -999, ...more }, value });
const pollen = (value) => variable("grains/m3", value);

function loadGrid(variables, changes, ...args) {
  writeGrid(path("grid.nc"), {
    lats: steps(45.25, -0.1, 3),
    lons: [359.85, 359.95, 0.05, 0.15],
    times: steps(0, 1, 49),
    timeAttributes: { units: "hours", long_name: "FORECAST time from 20260501" },
    variables,
    ...changes,
  });
  return load(path("grid.nc"), ...args);
}

test("a CAMS forecast becomes local days of pollen by type and US AQI", async () => {
  const variables = {
    apg_conc: pollen(() => 10),
    bpg_conc: pollen(() => 80),
    // 2 May starts at 22:00 UTC in France.
    gpg_conc: pollen((hour) => (hour >= 22 && hour < 46 ? 20 : 5)),
    rwpg_conc: pollen(() => -999),
    pm2p5_conc: variable("µg/m3", () => 35.4),
    pm10_conc: variable("µg/m3", () => 20),
    nh3_conc: variable("µg/m3", () => 1),
  };
  const summary = await loadGrid(variables);
  expect(summary).toMatchObject({ cells: 20, firstDay: "2026-05-01", lastDay: "2026-05-02" });
  expect(summary.notes).toContain('Variables left out: "nh3_conc".');
  expect((await day(45.1, 0, "2026-05-01")).counts.grass).toBe(5);
  expect(await day(45.1, -0.1, "2026-05-02")).toMatchObject({
    pollen: { tree: 6, grass: 6, weed: null, mould: null },
    aqi: 100,
    source: { pollen: "forecast", weather: null, air: "forecast" },
  });
  expect((await loadGrid(variables)).changed).toBe(0);
});

test("each value lands in the cell that its own position rounds to", async () => {
  await loadGrid({ gpg_conc: pollen((_, lat) => lat * 100), bpg_conc: pollen((_, __, lon) => lon * 100) });
  expect((await day(45.15, 0.05, "2026-05-01")).counts).toMatchObject({ grass: 4515, tree: 5 });
});

test("a grid too large for one band, across the date line, keeps every row in place", async () => {
  const grid = { lats: steps(-20, 0.1, 151), lons: steps(130, 0.1, 1000), times: [0] };
  expect((await loadGrid({ gpg_conc: pollen((_, lat, lon) => -lat * lon) }, grid)).cells).toBe(151_000);
  expect((await day(-5, -170, "2026-05-01")).counts.grass).toBe(950);
  expect((await day(-20, 130, "2026-05-01")).counts.grass).toBe(2600);
});

test.each(["weather-3.nc", "weather-4.nc"])("%s gives weather from CF names, units and packing", async (name) => {
  await load(fixture(name), "--source", "measured");
  expect(await day(36, 139.5, "2026-07-01")).toMatchObject({
    ...{ tempMinC: 20, tempMaxC: 30, windKph: 18, precipMm: 12, humidityPct: expect.closeTo(71.6, 0) },
    source: { weather: "measured" },
  });
  expect((await day(35.7, 140.1, "2026-07-01")).tempMinC).toBe(21.2);
  expect(await day(35.5, 140, "2026-07-01")).toBeUndefined();
});

test("daily values keep their dates west of Greenwich, and a running total of rain is taken apart", async () => {
  const tmax = variable("degC", (at) => 20 + at, { standard_name: "air_temperature", cell_methods: "time: maximum" });
  const timeAttributes = { units: "days since 2026-5-1 00:00:00" };
  await loadGrid({ t: tmax }, { lats: [40], lons: [260], times: [0, 1], timeAttributes });
  expect((await day(40, -100, "2026-05-02")).tempMaxC).toBe(21);

  await loadGrid({ tp: variable("m", (hour) => hour / 1000) }, {}, "--column", "tp=precipMm");
  expect((await day(45.1, 0, "2026-05-02")).precipMm).toBe(24);
});

test.each([
  [{ x: pollen(() => 1) }, {}, /unknown: "x"/],
  [{ o3_conc: variable("kg kg-1", () => 1) }, {}, /no unit of o3/],
  [{ gpg_conc: pollen((hour) => (hour === 48 ? -50 : 1)) }, {}, /"gpg_conc" at 45.25, 359.85, 2026-05-03T00:00 UTC/],
  [{ gpg_conc: pollen(() => 1) }, { timeAttributes: { units: "hours" } }, /Time is in "hours"/],
  [{ gpg_conc: pollen(() => 1) }, { lats: [1, 3, 2] }, /rise or fall steadily/],
  [{ gpg_conc: pollen(() => 1) }, { lats: [-45, 45], lons: [0, 120, 240], times: steps(0, 24, 9) }, /the limit is 40/],
])("a bad grid is refused whole (%#)", async (variables, changes, cause) => {
  await expect(loadGrid(variables, changes)).rejects.toThrow(cause);
  expect(await day(45.1, 0, "2026-05-01")).toBeUndefined();
});

test.each([
  ["weather-3.nc", 0.9],
  ["weather-3.nc", 0.02],
  ["weather-4.nc", 0.9],
])("%s cut to %f of its length is refused", async (name, share) => {
  copyFileSync(fixture(name), path(name));
  truncateSync(path(name), Math.floor(statSync(path(name)).size * share));
  await expect(load(path(name))).rejects.toThrow(/cut short/);
});
