import Database from "better-sqlite3";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { request } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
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
  expect([failed.status, (await failed.json()).detail]).toEqual([500, "The server could not answer. Try again."]);

  expect(log.join("\n")).toMatch(/GET \/places\/:providerId\/season 404[^]*\/conditions failed: SQLITE_ERROR/);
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

test("the default limit holds for each caller behind a local proxy, and spares this machine", async () => {
  const { send } = await serverWith();
  const briefFrom = (address) => {
    const options = posting(BRIEF);
    return send("/briefs", { ...options, headers: { ...options.headers, "x-forwarded-for": address } });
  };
  expect((await statuses(61, () => briefFrom("192.0.2.1"))).slice(-2)).toEqual([200, 429]);
  expect((await briefFrom("192.0.2.2")).status).toBe(200);
  expect(await statuses(61, () => send("/briefs", posting(BRIEF)))).not.toContain(429);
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
  const etag = (await send("/places/search?q=bern")).headers.get("etag");
  expect((await send("/places/search?q=bern", { headers: { "if-none-match": etag } })).status).toBe(304);
  expect((await send("/briefs", posting(BRIEF))).headers.get("cache-control")).toBe("no-store");
  expect((await send("/conditions")).headers.get("cache-control")).toBe("no-store");
});

test("on SIGTERM it finishes the request under way and exits with 0", async () => {
  const dataDir = mkdtempSync(join(tmpdir(), "server-"));
  const child = spawn(process.execPath, ["--import", "tsx", join(import.meta.dirname, "../../src/commands/serve.ts")], {
    env: { ...process.env, PORT: "0", DATA_DIR: dataDir, DATABASE_URL: "" },
  });
  onTestFinished(() => {
    child.kill("SIGKILL");
    rmSync(dataDir, { recursive: true });
  });
  const exit = once(child, "exit");
  let url;
  for await (const line of createInterface(child.stdout)) if ((url = /http:\S+$/.exec(line)?.[0])) break;

  const { body, headers } = posting(BRIEF);
  const unfinished = request(`${url}/briefs`, { method: "POST", headers: { ...headers, expect: "100-continue" } });
  await once(unfinished, "continue");
  child.kill("SIGTERM");
  await sleep(200);
  const [response] = await once(unfinished.end(body), "response");
  expect(response.resume().statusCode).toBe(200);
  expect(await exit).toEqual([0, null]);
});
