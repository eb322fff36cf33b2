import { execFileSync, fork } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The real backend on an empty data folder, after `cells import` has loaded the CSV text into it, if there is one. */
export async function startRealBackend(csv) {
  const folder = mkdtempSync(join(tmpdir(), "backend-"));
  const options = {
    cwd: join(import.meta.dirname, "../.."),
    env: { ...process.env, DATA_DIR: folder, DATABASE_URL: "", PORT: "0" },
  };
  if (csv) {
    const file = join(folder, "station.csv");
    writeFileSync(file, csv);
    execFileSync("npm", ["run", "-s", "cells", "--", "import", "--source", "measured", file], options);
  }

  const child = fork(join(import.meta.dirname, "clocked-server.js"), { ...options, execArgv: ["--import", "tsx"] });
  const [url] = await once(child, "message");
  return {
    url,
    setNow: (moment) => child.send(moment),
    async close() {
      child.disconnect();
      await once(child, "exit");
      rmSync(folder, { recursive: true });
    },
  };
}
