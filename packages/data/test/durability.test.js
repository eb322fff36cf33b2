import { backupSchema } from "@allergy-diary/domain/backup";
import { spawnSync } from "node:child_process";
import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { simulateDiary } from "../../../tools/src/simulation";
import { databaseWith, nodeDriver } from "../../../tools/src/sqlite";
import { openDatabase } from "../src";
import { readHoldings } from "../src/backup";
import { KEY } from "./encryption";

const folder = mkdtempSync(join(tmpdir(), "durability-"));
const beside = (name) => join(import.meta.dirname, name);
afterAll(() => rmSync(folder, { recursive: true }));

async function encrypted(path) {
  const driver = nodeDriver(path);
  await driver.exec(KEY);
  return driver;
}

async function holdingsOf(db) {
  const holdings = await readHoldings(db);
  await db.close();
  return holdings;
}

test.each(["save", "restore", "migration"])("a diary is whole after the app is killed during a %s", async (job) => {
  const path = join(folder, `${job}.db`);
  const before = await holdingsOf(await databaseWith(simulateDiary({ days: 400 }), await encrypted(path)));

  const { signal } = spawnSync(process.execPath, ["--import", "tsx", beside("interrupted-writer.js"), path, job]);
  expect([signal, existsSync(`${path}-journal`)]).toEqual(["SIGKILL", true]);

  expect(await holdingsOf(await openDatabase(await encrypted(path)))).toEqual(before);
});

// Each released format has a pair of files here, which are never rewritten.
test.each([1])("a database and a backup of version %d still open whole", async (version) => {
  const path = join(folder, `v${version}.db`);
  copyFileSync(beside(`fixtures/diary-v${version}.db`), path);
  const backup = JSON.parse(readFileSync(beside(`fixtures/backup-v${version}.json`), "utf8"));
  const { profile, tags, entries, conditions, places, briefs } = backup;

  expect(backupSchema.parse(backup)).toMatchObject(backup);
  expect(await holdingsOf(await openDatabase(await encrypted(path)))).toMatchObject({
    profile,
    tags,
    entries,
    conditions,
    places,
    briefs,
  });
});
