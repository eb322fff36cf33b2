import { readSettings, startServer } from "@allergy-diary/server";
import { Ajv } from "ajv";
import addFormats from "ajv-formats";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { parse } from "yaml";
import { startStandIn } from "../../src/stand-in";

const contractFile = createRequire(import.meta.url).resolve("@allergy-diary/contract/openapi.yaml");
const ajv = addFormats(new Ajv({ strict: false })).addSchema(parse(readFileSync(contractFile, "utf8")), "api");

function expectShape(name, value) {
  const check = ajv.getSchema(`api#/components/schemas/${name}`);
  expect(check(value), ajv.errorsText(check.errors)).toBe(true);
}

const NOW = new Date("2026-03-28T22:30:00Z");
const folder = mkdtempSync(join(tmpdir(), "contract-"));
const webRoot = join(folder, "web");
const HASHED = "assets/.pnpm/sqlite.0123456789abcdef0123456789abcdef.wasm";
mkdirSync(join(webRoot, "assets/.pnpm"), { recursive: true });
writeFileSync(join(webRoot, "index.html"), "<title>Diary</title>");
writeFileSync(join(webRoot, HASHED), "wasm");
afterAll(() => rmSync(folder, { recursive: true }));

const BACKENDS = {
  server: () => startServer(readSettings({ PORT: "0", DATA_DIR: folder }), { webRoot, now: () => NOW, log() {} }),
  async standIn() {
    const standIn = await startStandIn({ webRoot });
    standIn.setNow(NOW);
    return standIn;
  },
};

const DAY = {
  offset: 0,
  severity: null,
  tags: ["own:1"],
  conditions: {
    pollen: { tree: 1, grass: 7, weed: 2, mould: null },
    aqi: null,
    source: { pollen: "forecast", weather: null, air: null },
  },
};
const BRIEF = { kind: "morning", language: "de", sensitivities: ["grass"], days: [DAY] };

describe.each(Object.keys(BACKENDS))("%s", (name) => {
  let backend;
  beforeAll(async () => (backend = await BACKENDS[name]()));
  afterAll(() => backend.close());

  const send = (path, options) => fetch(backend.url + path, options);
  const post = (body, type = "application/json") =>
    send("/briefs", { method: "POST", headers: { "content-type": type }, body });

  async function list(path, shape) {
    const response = await send(path);
    expect(response.status).toBe(200);
    const items = await response.json();
    for (const item of items) expectShape(shape, item);
    return items;
  }

  async function expectProblem(response, status, detail) {
    expect(response.status).toBe(status);
    expect(response.headers.get("content-type")).toContain("application/problem+json");
    const problem = await response.json();
    expectShape("Problem", problem);
    expect(problem.detail).toMatch(detail);
  }

  test("is healthy", async () => expect((await send("/health")).status).toBe(200));

  test("gives five consecutive days over a clock change, at the rounded point", async () => {
    const days = await list("/conditions?lat=49.6116&lon=6.1319", "Conditions");
    expect(days.map(({ date }) => date)).toEqual(
      ["03-28", "03-29", "03-30", "03-31", "04-01"].map((day) => `2026-${day}`),
    );
    expect(days[0]).toMatchObject({ lat: 49.6, lon: 6.1, fetchedAt: NOW.toISOString() });
  });

  test("starts on the place's own today", async () => {
    const [sydney] = await list("/conditions?lat=-33.9&lon=151.2&days=1", "Conditions");
    expect(sydney).toMatchObject({ date: "2026-03-29", timeZone: "Australia/Sydney" });
  });

  test("gives up to 400 days from a start", async () => {
    const days = await list("/conditions?lat=52.5&lon=13.4&days=400&start=2024-01-01", "Conditions");
    expect([days.length, days[59].date, days[399].date]).toEqual([400, "2024-02-29", "2025-02-03"]);
  });

  test("gives at most 2,500 cells, coarser for a larger box", async () => {
    const boxes = ["6,49,6.5,49.5", "-10,35,30,60", "-180,-90,180,90"];
    const answers = await Promise.all(boxes.map((box) => list(`/cells?bbox=${box}&date=2026-06-01`, "Cell")));
    for (const cells of answers) expect(cells.length).toBeLessThanOrEqual(2500);
    const [town, continent, world] = answers.map(([cell]) => cell.size);
    expect(town).toBe(0.1);
    expect(continent).toBeGreaterThan(town);
    expect(world).toBeGreaterThan(continent);
  });

  test("finds a town, and gives its twelve months", async () => {
    const [town] = await list("/places/search?q=sao%20paulo", "Place");
    expect(town).toMatchObject({ name: "São Paulo", country: "Brazil" });
    const season = await list(`/places/${town.providerId}/season`, "SeasonMonth");
    expect(season.map(({ month }) => month)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
    expect(await list("/places/search?q=qqxqqx", "Place")).toEqual([]);
    await expectProblem(await send("/places/nowhere/season"), 404, /providerId/);
  });

  test("writes a brief", async () => {
    const response = await post(JSON.stringify(BRIEF));
    expect(response.status).toBe(200);
    expectShape("BriefText", await response.json());
  });

  test.each([
    ["/conditions?lon=6", "lat"],
    ["/conditions?lat=91&lon=6", "lat"],
    ["/conditions?lat=&lon=6", "lat"],
    ["/conditions?lat=%20&lon=6", "lat"],
    ["/conditions?lat=1&lat=2&lon=6", "lat"],
    ["/conditions?lat=49&lon=6,1", "lon"],
    ["/conditions?lat=49&lon=NaN", "lon"],
    ["/conditions?lat=49&lon=6&days=0", "days"],
    ["/conditions?lat=49&lon=6&days=401", "days"],
    ["/conditions?lat=49&lon=6&days=1.5", "days"],
    ["/conditions?lat=49&lon=6&start=2026-02-30", "start"],
    ["/conditions?lat=49&lon=6&start=9999-12-31", "start"],
    ["/conditions?lat=49&lon=6&user=me", "user"],
    ["/cells", "bbox"],
    ["/cells?bbox=1,2,3", "bbox"],
    ["/cells?bbox=1,,3,4", "bbox"],
    ["/cells?bbox=1,4,3,2", "bbox"],
    ["/cells?bbox=1,2,181,4", "bbox"],
    ["/cells?bbox=1,2,3,4&date=tomorrow", "date"],
    ["/places/search?q=", "q"],
    [`/places/search?q=${"a".repeat(101)}`, "q"],
    ["/places/search?q=a&language=it", "language"],
  ])("refuses %s, naming %s", async (path, field) => expectProblem(await send(path), 400, new RegExp(`^${field} `)));

  test.each([
    [{ ...BRIEF, lat: 49.6 }, "lat"],
    [{ ...BRIEF, kind: null }, "kind"],
    [{ ...BRIEF, days: [{ ...DAY, note: "private" }] }, "days.0.note"],
    [{ ...BRIEF, days: [{ ...DAY, severity: "3" }] }, "days.0.severity"],
    [{ ...BRIEF, days: [{ ...DAY, offset: null }] }, "days.0.offset"],
    [[], "body"],
  ])("refuses a brief with a bad field (%#)", async (body, field) => {
    await expectProblem(await post(JSON.stringify(body)), 400, new RegExp(`^${field} `));
  });

  test("refuses a body that is missing, cut off or not JSON", async () => {
    await expectProblem(await send("/briefs", { method: "POST" }), 400, /body/);
    await expectProblem(await post('{"kind":'), 400, /JSON/);
    await expectProblem(await post(JSON.stringify(BRIEF), "text/plain"), 400, /body/);
  });

  test("lets a page on another origin send the app's headers", async () => {
    const { headers } = await send("/briefs", {
      method: "OPTIONS",
      headers: {
        origin: "http://localhost:8081",
        "access-control-request-method": "POST",
        "access-control-request-headers": "cache-control,content-type",
      },
    });
    expect(headers.get("access-control-allow-origin")).toBe("*");
    expect(headers.get("access-control-allow-headers")).toBe("cache-control,content-type");
  });

  test.each(["/", "/places", "/place?id=1", "/history"])("opens the app at %s", async (path) => {
    const response = await send(path, { headers: { accept: "text/html,*/*" } });
    expect([response.status, await response.text()]).toEqual([200, "<title>Diary</title>"]);
    expect(response.headers.get("cache-control")).toBe("no-cache");
    expect(response.headers.get("content-security-policy")).toContain("default-src 'self'");
    expect(response.headers.get("content-security-policy")).not.toContain("upgrade-insecure-requests");
  });

  test("serves hashed files for good, and no page in place of a missing one", async () => {
    const { headers } = await send(`/${HASHED}`);
    expect(headers.get("content-type")).toBe("application/wasm");
    expect(headers.get("cache-control")).toContain("immutable");
    await expectProblem(await send("/assets/missing.js"), 404, /nothing/);
  });
});
