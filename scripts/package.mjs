import { realpathSync } from "node:fs";
import { sep } from "node:path";
import { installIfNeeded, root, run } from "./run.mjs";
import { buildWebIfNeeded } from "./web-build.mjs";

// npm runs `prepare` both in a clone that it installs from a git URL and after any install in a checkout.
// Only the first needs a build, and only there was npm started somewhere else.
const preparing = process.argv.includes("--when-installed");
const startedHere = (realpathSync(process.env.INIT_CWD ?? root) + sep).startsWith(realpathSync(root) + sep);

if (!preparing || !startedHere) {
  // A clone holds the node_modules that npm made, which pnpm replaces unasked only in CI.
  if (preparing) process.env.CI = "true";
  installIfNeeded();
  buildWebIfNeeded();
  run("tsx server/src/commands/atlas.ts");
  await (await import("./packaging/bundle.mjs")).bundleBackend();
  if (!preparing) run("npm pack --loglevel warn");
}
