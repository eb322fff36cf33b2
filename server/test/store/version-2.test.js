import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { openStore } from "../../src/store";
import { BERN, row } from "./scratch-store";

// The version 1 fixture after its upgrade, with one station's birch added.
test("a version 2 store opens whole, and its taxa still combine with the next file's", async () => {
  const dataDir = mkdtempSync(join(tmpdir(), "store-"));
  copyFileSync(join(import.meta.dirname, "fixtures/cells-v2.sqlite"), join(dataDir, "cells.sqlite"));
  const store = await openStore({ dataDir });
  onTestFinished(() => store.close().finally(() => rmSync(dataDir, { recursive: true })));
  const treeOn = async (day) => (await store.readDays(BERN, day, 1))[0].counts.tree;

  expect([await treeOn("2026-05-01"), await treeOn("2026-06-01")]).toEqual([90, 60]);
  await store.write(["tree:olive"], [row(BERN, "2026-06-01", [30], { measured: true, station: 7 })]);
  expect(await treeOn("2026-06-01")).toBe(90);
});
