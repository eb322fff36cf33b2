import { existsSync, readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { mobile, root, run } from "./run.mjs";

export const WEB_BUILD = "apps/mobile/dist/web";

const SOURCES = ["apps/mobile", "packages"];
const NOT_SOURCE = new Set(["node_modules", "dist", "test", ".expo", "ios", "android"]);

function lastChange(folder) {
  const times = readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.has(name))
    .map((item) =>
      item.isDirectory() ? lastChange(join(folder, item.name)) : statSync(join(folder, item.name)).mtimeMs,
    );
  return Math.max(0, ...times);
}

/** Builds the app for the browser, unless the last build is newer than every source file. */
export function buildWebIfNeeded() {
  const lastFile = join(root, WEB_BUILD, "service-worker.js");
  const changed = Math.max(
    statSync(join(root, "pnpm-lock.yaml")).mtimeMs,
    ...SOURCES.map((folder) => lastChange(join(root, folder))),
  );
  if (existsSync(lastFile) && statSync(lastFile).mtimeMs >= changed) return;
  run("expo export --platform web --output-dir dist/web", { cwd: mobile, env: { EXPO_OFFLINE: "1" } });
  run(`node scripts/service-worker.mjs ${WEB_BUILD}`);
}
