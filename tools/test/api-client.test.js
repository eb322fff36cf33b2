import { createApiClient, snapBox } from "@allergy-diary/data/api";
import fc from "fast-check";
import { createServer } from "node:http";
import { createRequire } from "node:module";
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { startStandIn } from "../src/stand-in";

const EXACT = { lat: 49.61167, lon: 6.13194 };
const BRIEF = { kind: "morning", language: "de", sensitivities: ["grass"], days: [] };
const day = (fields) => ({ offset: 0, severity: 3, tags: [], conditions: null, ...fields });

let standIn, api, reported;
const connect = (options) =>
  createApiClient({ baseUrl: standIn.url, onRequest: (request) => reported.push(request), ...options });

beforeAll(async () => void (standIn = await startStandIn()));
afterAll(() => standIn.close());
beforeEach(() => {
  standIn.reset();
  reported = [];
  api = connect();
});

describe("what leaves", () => {
  test("the five calls are rounded, keep to the contract, and are reported exactly as they arrive", async () => {
    const conditions = await api.conditions({ ...EXACT, name: "Home" }, { days: 2, start: "2026-06-01" });
    const cells = await api.cells({ west: 6.13, south: 49.58, east: 6.31, north: 49.71 }, undefined);
    const [town] = await api.searchPlaces(" São Paulo ", "pt");
    const season = await api.season(town.providerId);
    const brief = await api.brief(BRIEF);

    expect(conditions).toMatchObject([{ date: "2026-06-01", timeZone: "Europe/Luxembourg" }, { date: "2026-06-02" }]);
    expect([cells.length > 0, season.length, brief.writer]).toEqual([true, 12, "phrases"]);
    expect(standIn.requests.map(({ query }) => query)).toEqual([
      { lat: "49.6", lon: "6.1", days: "2", start: "2026-06-01" },
      { bbox: "6.1,49.5,6.4,49.8" },
      { q: "São Paulo", language: "pt" },
      {},
      {},
    ]);
    expect(reported).toEqual(
      standIn.requests.map(({ method, url, body }) => ({
        method,
        url: standIn.url + url,
        body: body ? JSON.stringify(body) : null,
      })),
    );
    for (const { headers } of standIn.requests) expect(headers["cache-control"]).toBe("no-store");
  });

  test("what is typed into a search stays one value", async () => {
    await api.searchPlaces("a&lat=1#b/?", "en");
    await api.searchPlaces("🤧".repeat(300), "en");
    expect(standIn.requests.map(({ query }) => query.q)).toEqual(["a&lat=1#b/?", "🤧".repeat(100)]);
  });

  test("a brief loses every field that the contract does not name", async () => {
    const [conditions] = await api.conditions(EXACT, { days: 1 });
    const findings = [{ kind: "tag", factor: "own:1", effect: 1.5, evidence: "hint", label: "Marta" }];
    await api.brief({
      ...BRIEF,
      ...EXACT,
      findings,
      days: [day({ note: "secret", tags: ["pets", "own:1"], conditions })],
    });
    expect(standIn.requests[1].status).toBe(200);
    expect(reported[1].body).not.toMatch(/secret|Marta|"lat"|"date"|fetchedAt|timeZone/);
  });

  test.each([
    { days: [day({ tags: ["Marta's cat"] })] },
    { findings: [{ kind: "tag", factor: "Marta", effect: 1, evidence: "hint" }] },
    { findings: [{ kind: "condition", factor: "Marta>3", effect: 1, evidence: "hint" }] },
  ])("a brief with free text is not sent: %j", async (fields) => {
    await expect(api.brief({ ...BRIEF, ...fields })).rejects.toMatchObject({ kind: "refused" });
    expect(standIn.requests).toEqual([]);
  });

  test("a build that insists on HTTPS sends nothing over HTTP", async () => {
    await expect(connect({ requireHttps: true }).season("paris")).rejects.toMatchObject({ kind: "refused" });
    expect([standIn.requests, reported]).toEqual([[], []]);
  });

  test("a redirect is not followed", async () => {
    const redirecting = createServer((request, reply) =>
      reply.writeHead(307, { location: standIn.url + request.url }).end(),
    );
    await new Promise((resolve) => redirecting.listen(0, "127.0.0.1", resolve));
    onTestFinished(() => void redirecting.close());
    const client = connect({ baseUrl: `http://127.0.0.1:${redirecting.address().port}` });
    await expect(client.brief(BRIEF)).rejects.toMatchObject({ kind: "unreachable" });
    expect(standIn.requests).toEqual([]);
  });
});

test("React Native's own Request keeps the address, the body and the safeguards", async () => {
  const reactNative = createRequire(new URL("../../apps/mobile/", import.meta.url)).resolve(
    "react-native/package.json",
  );
  const load = createRequire(reactNative);
  const { Request, Headers } = load("whatwg-fetch");
  const fetch = vi.fn(async () => Response.json({ text: "Hallo", writer: "model" }));
  const globals = { Request, Headers, fetch, AbortController: load("abort-controller").AbortController };
  for (const [name, value] of Object.entries(globals)) vi.stubGlobal(name, value);
  onTestFinished(() => void vi.unstubAllGlobals());

  expect(await connect().brief(BRIEF)).toEqual({ text: "Hallo", writer: "model" });
  const [[request]] = fetch.mock.calls;
  expect(request).toMatchObject({ url: `${standIn.url}/briefs`, credentials: "omit", redirect: "error" });
  expect([await request.text(), reported[0].body]).toEqual(Array(2).fill(JSON.stringify(BRIEF)));
});

describe("failures", () => {
  test.each([
    [{ status: 500 }, "server"],
    [{ status: 429 }, "server"],
    [{ status: 404 }, "refused"],
    [{ reply: "drop" }, "unreachable"],
    [{ reply: "garbage" }, "malformed"],
    [{ reply: "half" }, "malformed"],
  ])("%j is %s, and is not retried", async (fault, kind) => {
    standIn.fail("/", fault);
    await expect(api.conditions(EXACT, { days: 5 })).rejects.toMatchObject({ name: "ApiError", kind });
    expect(standIn.requests).toHaveLength(1);
  });

  test("a reading off the scale is malformed", async () => {
    standIn.setConditions({ pollen: { grass: 70 } });
    await expect(api.conditions(EXACT, { days: 1 })).rejects.toMatchObject({ kind: "malformed" });
  });

  test("a slow answer times out, and a brief is given longer", async () => {
    standIn.fail("/", { delayMs: 400 });
    const client = connect({ timeoutMs: 20 });
    await expect(client.season("paris")).rejects.toMatchObject({ kind: "timeout" });
    await expect(client.brief(BRIEF)).resolves.toMatchObject({ writer: "phrases" });
  });

  test("the caller can cancel, before or after the request leaves", async () => {
    standIn.fail("/", { delayMs: 3000 });
    const caller = new AbortController();
    const pending = api.season("paris", caller.signal);
    await vi.waitFor(() => expect(standIn.requests).toHaveLength(1));
    caller.abort();
    await expect(pending).rejects.toMatchObject({ kind: "unreachable" });
    await expect(api.season("paris", caller.signal)).rejects.toMatchObject({ kind: "unreachable" });
    expect(reported).toHaveLength(1);
  });
});

describe("snapping a box", () => {
  test.each([
    [
      [6.1, 49.6, 6.3, 49.7],
      [6.1, 49.6, 6.3, 49.7],
    ],
    [
      [-0.04, -0.04, -0.01, -0.01],
      [-0.1, -0.1, 0, 0],
    ],
    [
      [179.93, 0, -179.22, 1],
      [179.9, 0, -179.2, 1],
    ],
    [
      [170, 0, 190, 1],
      [170, 0, -170, 1],
    ],
    [
      [10.06, -95, 10.04, 95],
      [-180, -90, 180, 90],
    ],
    [
      [5, 90, 5, 90],
      [5, 89.9, 5.1, 90],
    ],
  ])("%j gives %j", ([west, south, east, north], expected) => {
    expect(Object.values(snapBox({ west, south, east, north }))).toEqual(expected);
  });

  test("any box ends on the grid, covers what it covered, and snaps to itself", () => {
    const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((value) => value / 1e5);
    const covers = ({ west, east }, lon) => (west <= east ? west <= lon && lon <= east : lon >= west || lon <= east);
    fc.assert(
      fc.property(degrees(179), degrees(179), degrees(179), degrees(90), degrees(90), (west, east, lon, a, b) => {
        const box = { west, east, south: Math.min(a, b), north: Math.max(a, b) };
        const snapped = snapBox(box);
        for (const edge of Object.values(snapped)) expect(String(edge)).toMatch(/^-?\d+(\.\d)?$/);
        for (const inside of [west, east, lon].filter((each) => covers(box, each)))
          expect(covers(snapped, inside)).toBe(true);
        expect(snapped.south <= box.south && snapped.north >= box.north).toBe(true);
        expect(snapBox(snapped)).toEqual(snapped);
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});
