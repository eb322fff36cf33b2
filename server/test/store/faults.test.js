import { once } from "node:events";
import { closeSync, openSync, rmSync, statSync, writeFileSync, writeSync } from "node:fs";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { openStore, StoreError } from "../../src/store";
import { storeError } from "../../src/store/failure";
import { BERN, POSTGRES, row, scratchPostgres, scratchSqlite } from "./scratch-store";

const manyRows = (count) =>
  Array.from({ length: count }, (_, at) =>
    row({ lat: Math.floor(at / 100) / 10, lon: (at % 100) / 10 }, "2026-05-01", [1]),
  );

async function emptySqlite() {
  const { settings, remove } = await scratchSqlite();
  onTestFinished(remove);
  return { settings, path: join(settings.dataDir, "cells.sqlite") };
}

test("a file that is no database is named with its path", async () => {
  const { settings, path } = await emptySqlite();
  writeFileSync(path, "not a database ".repeat(100));
  await expect(openStore(settings)).rejects.toThrow(`The store at ${path} is corrupt`);
});

test("the check fails once the file is gone", async () => {
  const { settings, path } = await emptySqlite();
  const store = await openStore(settings);
  await store.check();
  rmSync(path);
  await expect(store.check()).rejects.toThrow(path);
  await store.close();
});

test("the check fails for damage that only a read has met", async () => {
  const { settings, path } = await emptySqlite();
  const writer = await openStore(settings);
  await writer.write(["tree"], manyRows(5000)).finally(writer.close);
  const file = openSync(path, "r+");
  writeSync(file, Buffer.alloc(4096, 7), 0, 4096, statSync(path).size - 4096);
  closeSync(file);

  const store = await openStore(settings);
  await store.check();
  await expect(
    store.readCells(
      [
        { lat: 0, lon: 0 },
        { lat: 6, lon: 12 },
      ],
      "2026-05-01",
      6,
    ),
  ).rejects.toThrow(/is corrupt/);
  await expect(store.check()).rejects.toThrow(`The store at ${path} is corrupt`);
  await store.close();
});

test.each([
  ["SQLITE_FULL", "has run out of disk space"],
  ["53100", "has run out of disk space"],
  ["SQLITE_READONLY_DIRECTORY", "is read-only"],
])("%s is put in words", (code, words) => {
  expect(storeError("/data/cells.sqlite", { code }).message).toBe(
    `The store at /data/cells.sqlite ${words} (${code}).`,
  );
});

/** An empty database behind a relay that can freeze or drop its connections. */
async function relayedStore() {
  const { settings, remove } = await scratchPostgres();
  const address = new URL(settings.databaseUrl);
  const [port, sockets] = [Number(address.port || 5432), []];
  const relay = { frozen: false, drop: () => sockets.splice(0).forEach((socket) => socket.destroy()) };
  const host = address.hostname;
  const server = createServer((near) => {
    const far = connect(port, host);
    sockets.push(near, far);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on("data", (bytes) => relay.frozen || to.write(bytes)).on("error", () => {});
    }
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  Object.assign(address, { host: `127.0.0.1:${server.address().port}`, password: address.password || "secret" });
  const store = await openStore({ dataDir: "", databaseUrl: address.href });
  onTestFinished(async () => {
    await store.close();
    relay.drop();
    server.close();
    await remove();
  });
  return { store, relay, place: `${address.protocol}//${address.host}${address.pathname}` };
}

describe.skipIf(!POSTGRES)("PostgreSQL", () => {
  test("that freezes fails reads and the check, without its password, and then recovers", async () => {
    const { store, relay, place } = await relayedStore();
    relay.frozen = true;
    const waiting = Array.from({ length: 15 }, () => store.readDays(BERN, "2026-05-01", 1));
    for (const { reason } of await Promise.allSettled([...waiting, store.check()])) {
      expect(reason.message).toContain(`The store at ${place} failed`);
    }
    relay.frozen = false;
    await expect.poll(() => store.check().then(() => "well"), { timeout: 20_000 }).toBe("well");
  });

  test("that goes away during a write fails it, and nothing is stored", async () => {
    const { store, relay } = await relayedStore();
    function* interrupted() {
      yield* manyRows(2500);
      relay.drop();
    }
    await expect(store.write(["tree"], interrupted())).rejects.toThrow(StoreError);
    expect(await store.readDays({ lat: 0, lon: 0 }, "2026-05-01", 1)).toEqual([undefined]);
  });
});
