import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach } from "vitest";
import { loadFile } from "../../src/import/load-file";
import { parseImportArguments } from "../../src/import/options";
import { openStore } from "../../src/store";

/** A new folder and store for each test. */
export function useScratch() {
  const scratch = {
    path: (name) => join(scratch.folder, name),
    load: (path, ...args) => loadFile(scratch.store, path, parseImportArguments(args).options),
    loadText(text, ...args) {
      writeFileSync(scratch.path("file.csv"), text);
      return scratch.load(scratch.path("file.csv"), ...args);
    },
    day: async (lat, lon, date) => (await scratch.store.readDays({ lat, lon }, date, 1))[0],
  };
  beforeEach(async () => {
    scratch.folder = mkdtempSync(join(tmpdir(), "import-"));
    scratch.store = await openStore({ dataDir: scratch.folder });
  });
  afterEach(async () => {
    await scratch.store.close();
    rmSync(scratch.folder, { recursive: true });
  });
  return scratch;
}

export const lines = (count, line) => Array.from({ length: count }, (_, at) => line(at)).join("\n");
