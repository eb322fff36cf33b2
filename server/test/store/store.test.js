import { dustMiteRisk } from "@allergy-diary/domain";
import fc from "fast-check";
import { afterEach, beforeEach, expect, test } from "vitest";
import { openStore, pollenIndex } from "../../src/store";
import { BERN, onEachDatabase, POSTGRES, row } from "./scratch-store";

function storeTests(scratch) {
  let place, store;
  beforeEach(async () => {
    place = await scratch();
    store = await openStore(place.settings);
  });
  afterEach(async () => {
    await store.close();
    await place.remove();
  });
  const mayDay = async (point = BERN) => (await store.readDays(point, "2026-05-01", 1))[0];

  test("gives a point's days in order, with gaps, and tells zero from missing", async () => {
    await store.write(["grass", "tempMinC"], [row(BERN, "2026-05-01", [0, -3.5]), row(BERN, "2026-05-03", [20, NaN])]);
    const [first, second, third] = await store.readDays({ lat: 46.94, lon: 7.44 }, "2026-05-01", 3);
    expect(first).toMatchObject({ pollen: { grass: 0, tree: null }, tempMinC: -3.5, aqi: null });
    expect(second).toBeUndefined();
    expect(third).toMatchObject({ pollen: { grass: 6 }, counts: { grass: 20 }, tempMinC: null });
    expect(third.source).toEqual({ pollen: "forecast", weather: null, air: null });
  });

  test("keeps measured over forecast field by field, and names a group's weakest source", async () => {
    await store.write(["grass", "aqi"], [row(BERN, "2026-05-01", [50, 30], { measured: true })]);
    await store.write(["tree", "grass", "aqi"], [row(BERN, "2026-05-01", [15, 5, 90])]);
    expect(await mayDay()).toMatchObject({
      counts: { tree: 15, grass: 50 },
      aqi: 30,
      source: { pollen: "forecast", air: "measured" },
    });
  });

  test("takes a later forecast, but not one of a few hours, and counts only real changes", async () => {
    const write = async (count, provenance) =>
      (await store.write(["tree"], [row(BERN, "2026-05-01", [count], provenance)])).changed;
    expect([await write(1), await write(2), await write(2), await write(3, { wholeDay: false })]).toEqual([1, 1, 0, 0]);
    expect((await mayDay()).counts.tree).toBe(2);
  });

  test("keeps the nearest station's value in whatever order they come", async () => {
    const stations = [12, 3, 20].map((km) =>
      row(BERN, "2026-05-01", [km], { measured: true, distanceKm: km, station: km }),
    );
    await store.write(["weed"], stations);
    expect((await mayDay()).counts.weed).toBe(3);
  });

  test("stores nothing of a write that fails late", async () => {
    function* failing() {
      for (let step = 0; step < 1200; step++) yield row({ lat: BERN.lat, lon: step / 10 }, "2026-05-01", [1]);
      throw new Error("bad line");
    }
    await expect(store.write(["tree"], failing())).rejects.toThrow("bad line");
    expect(await store.readCells([BERN], "2026-05-01")).toEqual([undefined]);
  });

  test("reads cells across the date line, with the humidity of the two days before", async () => {
    const points = Array.from({ length: 600 }, (_, step) => ({ lat: -17, lon: 150 + step / 10 }));
    const east = { lat: -17, lon: -179.9 };
    const humidities = { "2026-04-29": 61, "2026-04-30": 62, "2026-05-01": 63 };
    await store.write(
      ["humidityPct"],
      Object.entries(humidities).map(([date, humidity]) => row(east, date, [humidity])),
    );
    const cells = await store.readCells(points, "2026-05-01");
    expect(cells.filter(Boolean)).toHaveLength(1);
    expect(cells[301]).toMatchObject({ humidityPct: 63, humidityBefore: [61, 62] });
  });

  test("gives a coarse cell the highest pollen and AQI inside it, and the weather that suits dust mites best", async () => {
    const [a, b] = [
      { lat: 52.4, lon: 13.3 },
      { lat: 52.7, lon: 13.7 },
    ];
    await store.write(["humidityPct"], [row(b, "2026-04-30", [65])]);
    await store.write(
      ["grass", "aqi", "humidityPct", "tempMinC", "tempMaxC"],
      [
        row(a, "2026-05-01", [63, 120, 95, -2, 9], { measured: true }),
        row(b, "2026-05-01", [5, 30, 80, 18, 26]),
        row({ lat: 52.8, lon: 13.7 }, "2026-05-01", [900, NaN, NaN, NaN, NaN]),
      ],
    );
    const [inside, north, empty] = await store.readCells(
      [52.5, 53, 53.5].map((lat) => ({ lat, lon: 13.5 })),
      "2026-05-01",
      0.5,
    );
    expect(inside).toMatchObject({
      pollen: { grass: 7, tree: null },
      aqi: 120,
      humidityPct: 80,
      tempMinC: 18,
      humidityBefore: [null, 65],
    });
    expect(inside.source).toEqual({ pollen: "measured", weather: "forecast", air: "measured" });
    expect(north).toMatchObject({ counts: { grass: 900 }, source: { weather: null }, humidityBefore: [null, null] });
    expect(empty).toBeUndefined();
  });

  test("gives each coarse cell of a large area the highest of its fine cells, and lets other work run meanwhile", async () => {
    const points = Array.from({ length: 2500 }, (_, at) => ({ lat: Math.floor(at / 50) / 10, lon: (at % 50) / 10 }));
    const readings = fc.tuple(
      fc.nat(300),
      fc.integer({ min: 40, max: 72 }),
      fc.nat(17),
      fc.integer({ min: 17, max: 25 }),
    );
    for (const [seed, date] of ["2026-04-29", "2026-04-30", "2026-05-01"].entries()) {
      const values = fc.sample(readings, { seed, numRuns: points.length });
      const rows = points.map((point, at) => row(point, date, values[at]));
      await store.write(["aqi", "humidityPct", "tempMinC", "tempMaxC"], rows);
    }
    const riskOf = (cell) => dustMiteRisk(cell, cell.humidityBefore);
    const centres = Array.from({ length: 169 }, (_, at) => ({ lat: Math.floor(at / 13) * 0.4, lon: (at % 13) * 0.4 }));
    let turns = 0;
    let turn = setImmediate(function count() {
      turns++;
      turn = setImmediate(count);
    });
    const coarse = await store.readCells(centres, "2026-05-01", 0.4).finally(() => clearImmediate(turn));
    expect(turns).toBeGreaterThanOrEqual(5);

    const fine = await store.readCells(points, "2026-05-01");
    const square = (degrees) => Math.round(Math.round(degrees * 10) / 4);
    for (const [at, cell] of coarse.entries()) {
      const inside = fine.filter((_, n) => square(points[n].lat) * 13 + square(points[n].lon) === at);
      expect(cell.aqi).toBe(Math.max(...inside.map(({ aqi }) => aqi)));
      expect(riskOf(cell)).toBe(Math.max(...inside.map(riskOf)));
    }
  });

  test.each([2, 3, 8, 25, 60])("puts each cell into the nearest square of side %i, anywhere", async (side) => {
    const tenths = [
      [-171, 1799],
      [13, -1800],
      [525, 134],
      [-1, -2],
      [839, -711],
      [-630, 30],
    ];
    const cells = tenths.map(([lat, lon], at) => row({ lat: lat / 10, lon: lon / 10 }, "2026-05-01", [at]));
    await store.write(["aqi"], cells);
    for (const [at, point] of tenths.entries()) {
      const [lat, lon] = point.map((value) => (Math.round(value / side) * side) / 10);
      expect((await store.readCells([{ lat, lon }], "2026-05-01", side / 10))[0]?.aqi).toBe(at);
    }
  });

  test("gives a point's whole history", async () => {
    await store.write(["grass"], [row(BERN, "1970-01-03", [5]), row(BERN, "2026-06-01", [200])]);
    const history = await store.readHistory(BERN);
    expect([history.size, history.get(2).pollen.grass]).toEqual([2, 3]);
  });

  test("shows one copy's writes to another, and prunes old days", async () => {
    const other = await openStore(place.settings);
    await other.write(["aqi"], [row(BERN, "2026-04-30", [10]), row(BERN, "2026-05-01", [20])]);
    expect(await other.prune("2026-05-01")).toBe(1);
    await other.close();
    expect((await store.readDays(BERN, "2026-04-30", 2)).map((day) => day?.aqi)).toEqual([undefined, 20]);
  });
}

onEachDatabase(storeTests);
if (!POSTGRES) console.warn("The store's PostgreSQL tests are left out: TEST_DATABASE_URL is not set.");

test.each([
  ["tree", [0, 7.5, 15, 90, 1500, 7500, 1e6]],
  ["grass", [0, 2.5, 5, 20, 200, 1000, 1e6]],
  ["weed", [0, 5, 10, 50, 500, 2500, 1e6]],
  ["mould", [0, 3250, 6500, 13_000, 50_000, 250_000, 1e6]],
])("%s counts meet the index at the band edges", (type, counts) => {
  expect(counts.map((count) => pollenIndex(type, count))).toEqual([0, 1.5, 3, 6, 8, 10, 10]);
});

test("the index is logarithmic between edges", () => expect(pollenIndex("grass", 10)).toBe(4.5));
