import { describe, expect, test } from "vitest";
import { lines, useScratch } from "./scratch";

const { loadText, day } = useScratch();
const AT = ["--lat=48.2", "--lon=16.4"];
const MEASURED = [...AT, "--source=measured"];
const may = (date = 13) => day(48.2, 16.4, `2026-05-${date}`);
const load = (names, values, ...args) => loadText(`date,${names}\n2026-05-13,${values}`, ...args);

describe("taxa of several files", () => {
  test("are added up once each, however they are spelt", async () => {
    await load("Betula,Olea", "100,7", ...MEASURED);
    expect((await load("BETU,Quercus", "10,20", ...MEASURED)).combined).toBeGreaterThan(0);
    await load("count", "3", ...MEASURED, "--column=count=olive");
    expect((await may()).counts.tree).toBe(33);
  });

  test("do not lower a total, and give way to a later one", async () => {
    await load("tree", "100", ...MEASURED);
    await load("birch", "20", ...MEASURED);
    expect((await may()).counts.tree).toBe(100);
    await load("tree", "5", ...MEASURED);
    expect((await may()).counts.tree).toBe(5);
  });

  test("combine across forecasts, each from the nearest that has it", async () => {
    await load("lat,lon,birch", "48.2,16.4,100");
    await load("birch,olive", "900,7", "--lat=48.25", "--lon=16.4");
    expect((await may()).counts.tree).toBe(107);
  });

  test("are never added across stations, or to a forecast's", async () => {
    await load("Cupressaceae", "10", "--lat=48.2", "--lon=16.3", "--source=measured");
    await load("Juniperus", "30", "--lat=48.2", "--lon=16.5", "--source=measured");
    expect((await load("olive", "500", ...AT)).partial).toBeGreaterThan(0);
    expect(await may()).toMatchObject({ counts: { tree: 30 }, source: { pollen: "measured" } });
  });
});

test("each pollutant comes from its best source, and the index is their highest", async () => {
  await load("ozone (ppb),pm2.5", "70,200", ...AT);
  await load("pm2.5", "9", ...MEASURED);
  expect(await may()).toMatchObject({ aqi: 100, source: { air: "forecast" } });
  await load("pm10", "254", ...MEASURED);
  expect(await may()).toMatchObject({ aqi: 150, source: { air: "measured" } });
});

test.each([
  [
    "one hour at 700 ppb",
    `time,so2 (ppb)\n${lines(24, (hour) => `2026-05-13 ${hour}:00,${hour === 9 ? 700 : 5}`)}`,
    200,
  ],
  ["that hour alone", "time,so2 (ppb)\n2026-05-13 09:00,700", 200],
  ["a whole day at 700 ppb", `time,so2 (ppb)\n${lines(24, (hour) => `2026-05-13 ${hour}:00,700`)}`, 348],
])("sulphur dioxide: %s", async (_, file, aqi) => {
  await loadText(file, ...AT);
  expect((await may()).aqi).toBe(aqi);
});

describe("a sum", () => {
  test.each([
    ["Poa,Lolium perenne,Other grasses", { grass: 111 }],
    ["Maple,Box Elder,Oak", { tree: 111 }],
    ["GRAM,SECA,Corn", { grass: 111 }],
    ["CORY,Fraxinus (Esche),Birke", { tree: 111 }],
    ["Ambrosia spp.,Chenop.,Weed (other)", { weed: 111 }],
    ["Tree,Birch,Birch (other)", { tree: 110 }],
  ])("knows %s", async (names, counts) => {
    await load(names, "1,10,100", ...AT);
    expect((await may()).counts).toMatchObject(counts);
  });

  test("that may leave out pollen is refused until the operator says what the column is", async () => {
    const file = ["Acer,XBIR,Week,Total pollen,Pressure (hPa),Never seen,Note", "1,900,20,901,1013,0,dry", ...AT];
    await expect(load(...file)).rejects.toThrow('would leave out "XBIR", which may be pollen');
    await load(...file, "--column=*=ignore");
    expect((await may()).counts.tree).toBe(1);
    await load(...file, "--column=XBIR=tree");
    expect((await may()).counts.tree).toBe(901);
  });
});

describe("a missing value", () => {
  test.each(["-9998", "-999.9", "-9999.0", "-99", "-99.9", "-32768", "99999", "n/a", "M", "1e20"])(
    "may be %s",
    async (code) => {
      await load("grass,tmax (°F),pm10,tree", `${code},${code},${code},1`, ...AT);
      expect(await may()).toMatchObject({ counts: { grass: null, tree: 1 }, tempMaxC: null, aqi: null });
    },
  );

  test("may be 999.9, where real nines stay", async () => {
    await load("rain,windKph,rh,tmin,grass", "999.9,999.9,99.9,-9.9,999", ...AT);
    expect(await may()).toMatchObject({
      precipMm: null,
      windKph: null,
      humidityPct: 99.9,
      tempMinC: -9.9,
      counts: { grass: 999 },
    });
  });

  test("withdraws its own station's value, and the next best is served", async () => {
    await load("grass", "7", ...AT);
    await load("grass", "9999", ...MEASURED);
    await load("grass,tree", "NA,1", "--lat=48.25", "--lon=16.4", "--source=measured");
    expect((await may()).counts.grass).toBe(9999);
    expect((await load("grass", "NA", ...MEASURED)).changed).toBeGreaterThan(0);
    expect(await may()).toMatchObject({ counts: { grass: 7 }, source: { pollen: "forecast" } });
  });

  test("may be a cell that was emptied, but not a column that is empty throughout", async () => {
    await loadText("date,grass,tree\n2026-05-13,5,5\n2026-05-14,5,5", ...MEASURED);
    await loadText("date,grass,tree\n2026-05-13,,\n2026-05-14,6,", ...MEASURED);
    expect((await may()).counts).toMatchObject({ grass: null, tree: 5 });
  });

  test("leaves no cell behind, and stays withdrawn when the first file is tried again", async () => {
    await load("grass", "50", ...MEASURED, "--written=2026-05-13");
    await load("grass", "NA", ...MEASURED, "--written=2026-05-14");
    await load("grass", "50", ...MEASURED, "--written=2026-05-13");
    expect(await may()).toBeUndefined();
  });
});

describe("forecasts", () => {
  const run = (first, days, name, count) => `date,${name}\n${lines(days, (at) => `2026-05-${first + at},${count}`)}`;

  test.each([
    ["an earlier span is an older run", [run(13, 4, "grass", 5), run(11, 4, "grass", 200)], 5],
    ["a longer edition is a correction", [run(13, 2, "grass", 200), run(10, 9, "grass", 5)], 5],
    ["so is one day of it", [run(11, 4, "grass", 200), run(13, 1, "grass", 5)], 5],
    ["a newer run's taxa replace an older one's total", [run(11, 4, "grass", 200), run(13, 4, "Poaceae", 5)], 5],
    ["in either order", [run(13, 4, "Poaceae", 5), run(11, 4, "grass", 200)], 5],
  ])("%s", async (_, files, count) => {
    for (const file of files) await loadText(file, ...AT);
    expect((await may()).counts.grass).toBe(count);
  });

  test("follow a run that a column or the operator states", async () => {
    await loadText("issued,date,grass\n2026-05-12,2026-05-13,5\n2026-05-11,2026-05-13,200", ...AT);
    expect((await load("grass", "90", ...AT, "--run=2026-05-10")).outdated).toBeGreaterThan(0);
    expect((await may()).counts.grass).toBe(5);
  });
});
