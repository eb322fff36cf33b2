import { copyFileSync, statSync, truncateSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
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

  await loadGrid({ tp: variable("m", (hour) => hour / 1000) }, {}, "--column", "tp=precipMm", "--accumulated=run");
  expect((await day(45.1, 0, "2026-05-02")).precipMm).toBe(24);
});

describe("ECMWF's rain", () => {
  // Accra keeps UTC. One millimetre falls each hour of 1 May, none on 2 May, and 6 mm at noon on 3 May.
  const hourly = (hour) => (hour >= 1 && hour <= 24 ? 1 : hour === 60 ? 6 : 0);
  const total = (from, to) => steps(from + 1, 1, to - from).reduce((sum, hour) => sum + hourly(hour), 0);
  const sinceMidnight = (hour) => (hour === 0 ? 7 : total(Math.floor((hour - 1) / 24) * 24, hour));
  async function rainOf(times, millimetres, kind, attributes) {
    const tp = variable("m", (step) => millimetres(times[step]) / 1000, attributes);
    const grid = { lats: [5.6], lons: [-0.2], times, timeAttributes: { units: "hours since 2026-05-01" } };
    await loadGrid({ tp }, grid, "--column", "tp=precipMm", `--accumulated=${kind}`);
    return Promise.all([1, 2, 3].map(async (date) => (await day(5.6, -0.2, `2026-05-0${date}`))?.precipMm));
  }

  test.each([
    ["ERA5-Land's daily running total", steps(0, 1, 73), sinceMidnight, "day", [24, 0, 6]],
    ["the same from 01 UTC", steps(1, 1, 72), sinceMidnight, "day", [24, 0, 6]],
    ["the same every six hours", steps(0, 6, 13), sinceMidnight, "day", [24, 0, 6]],
    ["the same at 00 UTC alone", steps(0, 24, 4), sinceMidnight, "day", [24, 0, 6]],
    ["a forecast's running total", steps(0, 3, 25), (hour) => total(0, hour), "run", [24, 0, 6]],
    ["ERA5's hourly amounts", steps(0, 1, 72), hourly, "no", [23, 1, 6]],
  ])("as %s gives each day's", async (_, times, millimetres, kind, expected) => {
    expect(await rainOf(times, millimetres, kind)).toEqual(expected);
  });

  test("of single hours is refused where hours are skipped", async () => {
    await expect(rainOf(steps(0, 6, 13), hourly, "no", { GRIB_stepType: "accum" })).rejects.toThrow(/skips hours/);
  });
});

test("a stated run decides between files that cover the same hours", async () => {
  const run = (date, first) => ({
    times: steps(first, 1, 24),
    timeAttributes: { units: "hours", long_name: `FORECAST time from ${date}` },
  });
  await loadGrid({ gpg_conc: pollen(() => 5) }, run("20260502", 0));
  await loadGrid({ gpg_conc: pollen(() => 200), bpg_conc: pollen(() => 9) }, run("20260501", 24));
  expect((await day(45.1, 0, "2026-05-02")).counts).toMatchObject({ grass: 5, tree: 9 });
});

test("one hour leaves a whole day alone, and one impossible value is named and left out", async () => {
  const { notes } = await loadGrid({
    gpg_conc: pollen((hour, lat, lon) => (hour === 30 && lat > 45.2 && lon < 0.1 ? -50 : 20)),
  });
  expect(notes).toContainEqual(expect.stringMatching(/^Left out: "gpg_conc" at 45.25, 0.05, 2026-05-02T06:00/));
  for (const hour of [24, 44]) await loadGrid({ gpg_conc: pollen(() => 1) }, { times: [hour] });
  expect((await day(45.2, 0.1, "2026-05-02")).counts.grass).toBe(20);
});

test("undeclared codes are missing, and a daily value stamped at local midnight has the place's date", async () => {
  const gpg = { attributes: { units: "grains/m3" }, value: (step) => [20, -9998, -999.9][step] };
  await loadGrid({ gpg }, { times: [22, 46, 70] });
  const counts = [1, 2, 3, 4].map(async (date) => (await day(45.1, 0, `2026-05-0${date}`))?.counts.grass);
  expect(await Promise.all(counts)).toEqual([undefined, 20, undefined, undefined]);
});

test.each([
  [{ bpg_conc: pollen(() => 1), xpg_conc: pollen(() => 1) }, {}, /would leave out "xpg_conc"/],
  [{ rh: variable("", () => 0.6) }, {}, /"rh" seems to be in fraction/],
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
