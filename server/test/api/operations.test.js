import Database from "better-sqlite3";
import { once } from "node:events";
import { readdirSync, readFileSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "../../src";
import { runningServer } from "./running-server";

const CONDITIONS = "/conditions?lat=47.3&lon=8.7";
const BRIEF = { kind: "morning", language: "en", sensitivities: ["grass"], days: [] };
const posting = (body) => ({
  method: "POST",
  headers: { "content-type": "application/json" },
  body: JSON.stringify(body),
});

async function serverWith(variables) {
  const server = await runningServer(variables);
  onTestFinished(server.close);
  return server;
}

async function statuses(count, send) {
  const seen = [];
  while (seen.length < count) seen.push((await send()).status);
  return seen;
}

test("a bad setting is named, and an empty one is unset", () => {
  expect(() => readSettings({ PORT: "eighty" })).toThrow(/^PORT/);
  expect(() => readSettings({ DATABASE_URL: "mysql://db" })).toThrow(/^DATABASE_URL/);
  expect(readSettings({ PORT: "", DATABASE_URL: "" })).toMatchObject({
    port: 8787,
    host: "127.0.0.1",
    databaseUrl: undefined,
  });
});

test("neither the log nor the data folder holds an address, a query or a body, even after a fault", async () => {
  const { send, log, settings } = await serverWith({ LOG_REQUESTS: "true" });
  await send("/places/search?q=markertown");
  await send("/places/markerplace/season");
  await send("/markerpath");
  await send(
    "/briefs",
    posting({ ...BRIEF, days: [{ offset: -1, severity: 3, tags: ["markertag"], conditions: null }] }),
  );
  await send("/briefs", posting({ ...BRIEF, markerfield: 1 }));
  new Database(join(settings.dataDir, "cells.sqlite")).exec("drop table cells").close();
  const failed = await send(CONDITIONS);
  expect(failed.status).toBe(503);

  expect(log.join("\n")).toMatch(/GET \/places\/:providerId\/season 404[^]*\/conditions failed: .*cells\.sqlite/);
  expect(log.join("\n")).not.toMatch(/marker|127\.0\.0\.1|lat=/);
  const files = readdirSync(settings.dataDir, { withFileTypes: true }).filter((entry) => entry.isFile());
  for (const { name } of files) expect(readFileSync(join(settings.dataDir, name), "latin1")).not.toContain("marker");
});

test("limits that are set hold for each call, and say when to come back", async () => {
  const { send } = await serverWith({ RATE_LIMIT: "2", BRIEF_RATE_LIMIT: "1", BODY_LIMIT_KB: "1" });
  expect((await send("/briefs", posting({ ...BRIEF, padding: "x".repeat(1024) }))).status).toBe(413);
  expect((await send("/briefs", posting(BRIEF))).status).toBe(429);
  expect(await statuses(3, () => send(CONDITIONS))).toEqual([200, 200, 429]);
  const { headers } = await send(CONDITIONS);
  expect(Number(headers.get("retry-after"))).toBeGreaterThan(0);
  expect(headers.get("content-type")).toContain("application/problem+json");
  expect(await statuses(3, () => send("/health"))).toEqual([200, 200, 200]);
});

test("the default limit on briefs holds for each caller behind a proxy, and for this machine too", async () => {
  const { send } = await serverWith();
  const briefWith = (headers) => {
    const options = posting(BRIEF);
    return send("/briefs", { ...options, headers: { ...options.headers, ...headers } });
  };
  expect((await statuses(61, () => briefWith({ "x-forwarded-for": "192.0.2.1" }))).slice(-2)).toEqual([200, 429]);
  expect((await briefWith({ "x-forwarded-for": "192.0.2.2" })).status).toBe(200);
  expect((await statuses(61, () => briefWith({}))).slice(-2)).toEqual([200, 429]);
});

test.each([
  ["IPv4 with a port", (n) => `192.0.2.1:${5000 + n}`, "192.0.2.2:5000"],
  ["IPv6 with a port", (n) => `[2001:db8::${n}]:${5000 + n}`, "[2001:db8:1::1]:5000"],
  ["no address", (n) => `_hidden${n}`, "192.0.2.2"],
])("a caller that a proxy names by %s is counted as one", async (_name, addressOf, another) => {
  const { send } = await serverWith({ RATE_LIMIT: "2" });
  const from = (address) => send(CONDITIONS, { headers: { "x-forwarded-for": address } });
  let sent = 0;
  expect(await statuses(3, () => from(addressOf(++sent)))).toEqual([200, 200, 429]);
  expect((await from(another)).status).toBe(200);
});

test("the default limit on reads spares this machine's scripts, but not a proxy without X-Forwarded-For", async () => {
  const { url } = await serverWith();
  async function limitWith(headers) {
    const [response] = await once(request(url + CONDITIONS, { headers }).end(), "response");
    return response.resume().headers["x-ratelimit-limit"];
  }
  expect(await limitWith({})).toBeUndefined();
  for (const sign of [{ host: "diary.example" }, { via: "1.1 proxy" }, { "x-forwarded-for": "127.0.0.1" }]) {
    expect(await limitWith(sign)).toBe("1200");
  }
});

test("/health is 503 while the store cannot be read, and only the log names its path", async () => {
  const { send, log, settings } = await serverWith();
  const file = join(settings.dataDir, "cells.sqlite");
  const rename = (from, to) => new Database(file).exec(`alter table ${from} rename to ${to}`).close();
  rename("cells", "away");
  const failed = await send("/health");
  expect(failed.status).toBe(503);
  expect(await failed.text()).not.toContain(settings.dataDir);
  expect(log.at(-1)).toContain(file);
  rename("away", "cells");
  expect((await send("/health")).status).toBe(200);
});

test("CORS can be kept to named origins", async () => {
  const { send } = await serverWith({ CORS_ORIGINS: "https://a.example, https://b.example" });
  const allowed = async (origin) =>
    (await send(CONDITIONS, { headers: { origin } })).headers.get("access-control-allow-origin");
  expect([await allowed("https://b.example"), await allowed("https://c.example")]).toEqual(["https://b.example", null]);
});

test("long replies are compressed, and only reads may be cached", async () => {
  const { send } = await serverWith();
  const cells = await send("/cells?bbox=5,45,9,49", { headers: { "accept-encoding": "gzip" } });
  expect([cells.headers.get("content-encoding"), cells.headers.get("cache-control")]).toEqual([
    "gzip",
    "public, max-age=60",
  ]);
  expect((await send("/briefs", posting(BRIEF))).headers.get("cache-control")).toBe("no-store");
  expect((await send("/conditions")).headers.get("cache-control")).toBe("no-store");
});

test.each([CONDITIONS, "/cells?bbox=7,46,7,46", "/places/search?q=bern", "/places/46.9,7.4/season"])(
  "%s is kept out of the cache of a caller who asks for that",
  async (path) => {
    const { send } = await serverWith();
    const { status, headers } = await send(path, { headers: { "cache-control": "no-store" } });
    expect([status, headers.get("cache-control")]).toEqual([200, "no-store"]);
    expect((await send(path)).headers.get("vary")).toMatch(/cache-control/i);
    const asking = { "access-control-request-method": "GET", "access-control-request-headers": "cache-control" };
    const preflight = await send(path, { method: "OPTIONS", headers: { ...asking, origin: "https://a.example" } });
    expect(preflight.headers.get("access-control-allow-headers")).toBe("cache-control");
  },
);
