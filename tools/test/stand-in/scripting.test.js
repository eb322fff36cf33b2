import { afterAll, beforeEach, expect, test } from "vitest";
import { startStandIn } from "../../src/stand-in";

const standIn = await startStandIn();
beforeEach(standIn.reset);
afterAll(standIn.close);

const PATH = "/conditions?lat=49.6&lon=6.1&start=2026-06-01&days=3";
const send = (path = PATH) => fetch(standIn.url + path);
const read = async (path) => (await send(path)).json();

test("lays conditions over one another by day and place, and derives the rest", async () => {
  standIn.setConditions(
    { pollen: { tree: 9, mould: null }, humidityPct: 72, tempMaxC: 28, tempMinC: 20 },
    { from: "2026-06-01" },
  );
  standIn.setConditions({ aqi: 120 }, { date: "2026-06-02" });
  standIn.setConditions({ aqi: 300 }, { lat: -33.9, lon: 151.2 });
  const days = await read();
  expect(days.map(({ aqi, dustMiteRisk }) => [aqi, dustMiteRisk])).toEqual([
    [40, 8],
    [120, 8],
    [40, 10],
  ]);
  expect(days[0]).toMatchObject({ pollen: { tree: 9, grass: 5, mould: null }, dominant: "tree" });
});

test("answers 500 three times, and records each call", async () => {
  standIn.fail("/conditions", { status: 500, times: 3 });
  expect((await send("/places/search?q=berlin")).status).toBe(200);
  for (let call = 0; call < 4; call++) await send();
  expect(standIn.requests.map(({ status }) => status)).toEqual([200, 500, 500, 500, 200]);
  expect(standIn.requests[0]).toMatchObject({ method: "GET", path: "/places/search", query: { q: "berlin" } });
});

test.each(["drop", "garbage", "half"])("spoils replies until it recovers: %s", async (reply) => {
  standIn.fail("/", { reply });
  await expect(read()).rejects.toThrow();
  await expect(read()).rejects.toThrow();
  standIn.recover();
  expect(await read()).toHaveLength(3);
});

test("holds a reply back while others pass", async () => {
  standIn.fail("/conditions", { delayMs: 1000 });
  const [held, prompt] = [read(), read("/places/search?q=berlin")];
  expect(await Promise.race([held, prompt])).toHaveLength(1);
  expect(await held).toHaveLength(3);
});
