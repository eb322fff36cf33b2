import { copyFileSync, readFileSync } from "node:fs";
import { join } from "node:path";
import pg from "pg";
import { afterEach, beforeEach, expect, test } from "vitest";
import { openStore, WITHDRAWN } from "../../src/store";
import { BERN, onEachDatabase, row } from "./scratch-store";

// Release 1.0.0 made both fixtures from the same three files: a station at Bern, a forecast grid and two lone hours.
const fixture = (ending) => join(import.meta.dirname, `fixtures/cells-v1.${ending}`);

async function restore({ dataDir, databaseUrl }) {
  if (!databaseUrl) return copyFileSync(fixture("sqlite"), join(dataDir, "cells.sqlite"));
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFileSync(fixture("sql"), "utf8")).finally(() => client.end());
}

onEachDatabase((scratch) => {
  let place, store;
  beforeEach(async () => {
    place = await scratch();
    await restore(place.settings);
    store = await openStore(place.settings);
  });
  afterEach(async () => {
    await store.close();
    await place.remove();
  });

  test("a version 1 store opens whole", async () => {
    const [first, second, third, fourth] = await store.readDays(BERN, "2026-05-01", 4);
    expect(first).toEqual({
      pollen: { tree: 6, grass: 6, weed: 3, mould: 3 },
      counts: { tree: 90, grass: 20, weed: 10, mould: 6500 },
      ...{ aqi: 120, tempMaxC: 24, tempMinC: -3.5, humidityPct: 72, precipMm: 0, windKph: 12.5 },
      source: { pollen: "forecast", weather: "measured", air: "measured" },
    });
    expect(second).toMatchObject({ counts: { tree: 15, grass: null }, source: { pollen: "measured" } });
    expect(third).toMatchObject({ counts: { tree: 90, weed: 50 }, aqi: 100, source: { air: "forecast" } });
    expect(fourth.counts.grass).toBe(5);
    expect((await store.readCells([{ lat: -17, lon: -179.9 }], "2026-05-03"))[0].counts.tree).toBe(0);
    expect(await store.prune("2027-01-01")).toBe(9);
  });

  test("its values keep their rank, and give way to their own source's next file", async () => {
    const station = { measured: true, station: 7 };
    await store.write(["tree", "aqi:o3"], [row(BERN, "2026-05-01", [1, 200]), row(BERN, "2026-05-03", [2, 40])]);
    await store.write(["grass", "mould:alternaria"], [row(BERN, "2026-05-01", [WITHDRAWN, 30], station)]);
    const [first, , third] = await store.readDays(BERN, "2026-05-01", 3);
    expect(first).toMatchObject({ counts: { tree: 90, grass: null, weed: 10, mould: 30 }, aqi: 120, tempMinC: -3.5 });
    expect(third).toMatchObject({ counts: { tree: 2, weed: 50 }, aqi: 40 });
  });
});
