import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { simulateDiary } from "../../../tools/src/simulation";
import { databaseWith } from "../../../tools/src/sqlite";
import { openDatabase } from "../src";
import { encrypted, holdingsOf } from "./encryption";

const folder = mkdtempSync(join(tmpdir(), "durability-"));
const beside = (name) => join(import.meta.dirname, name);
afterAll(() => rmSync(folder, { recursive: true }));

test.each(["save", "restore", "migration"])("a diary is whole after the app is killed during a %s", async (job) => {
  const path = join(folder, `${job}.db`);
  const before = await holdingsOf(await databaseWith(simulateDiary({ days: 400 }), await encrypted(path)));

  const { signal } = spawnSync(process.execPath, ["--import", "tsx", beside("interrupted-writer.js"), path, job]);
  expect([signal, existsSync(`${path}-journal`)]).toEqual(["SIGKILL", true]);

  expect(await holdingsOf(await openDatabase(await encrypted(path)))).toEqual(before);
});
